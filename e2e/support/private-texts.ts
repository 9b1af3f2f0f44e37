import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';
import { DATABASE_PATH } from '~/data/paths';
import { NodeFileStorage } from '~/dev/fakes/node/node-file-storage';
import { NodeSqlite } from '~/dev/fakes/node/node-sqlite';

const KEYCHAIN_PATH = 'keychain.json';
/** A hexadecimal or Base64 value of at least 24 bytes. */
const KEY_PATTERN = /[\w+/=-]{32,}/g;
/** A shorter text, such as the segment "no", occurs in unrelated messages. */
const MIN_TEXT_LENGTH = 6;

async function readCommittedTexts(files: NodeFileStorage): Promise<string[]> {
    const database = await new NodeSqlite(files).openConnection(DATABASE_PATH);
    try {
        const tables = await database.runStatement({ sql: "SELECT 1 FROM sqlite_master WHERE name = 'segments'", params: [] });
        if (tables.length === 0) return [];
        const rows = await database.runStatement({ sql: 'SELECT title FROM recordings UNION SELECT text FROM segments', params: [] });
        return rows.flat().map(String);
    } finally {
        await database.close();
    }
}

function readStoreTexts(page: Page): Promise<string[]> {
    return page.evaluate(() => {
        const recordings = Object.values(window.previewControls?.services.store.getState().recordings.entities ?? {});
        return recordings.flatMap(({ title, previewText }) => [title, previewText]);
    });
}

async function readKeys(files: NodeFileStorage): Promise<string[]> {
    if (!(await files.getFileInfo(KEYCHAIN_PATH))) return [];
    return (await files.readText(KEYCHAIN_PATH)).match(KEY_PATTERN) ?? [];
}

/** Reads the titles, transcript segments and keys that the app holds now. */
export async function readPrivateTexts(page: Page, dataDirectory: string): Promise<string[]> {
    const files = new NodeFileStorage(dataDirectory);
    const texts = await Promise.all([readCommittedTexts(files), readStoreTexts(page), readKeys(files)]);
    return uniq(texts.flat()).filter(text => text.length >= MIN_TEXT_LENGTH);
}
