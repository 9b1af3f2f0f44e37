import { copyFileSync } from 'node:fs';
import { insertRecording } from '../../samples/insert-recording';
import { buildSegmentContent } from '../../samples/sample-segments';
import { getSharedPath } from '../../testing/transfer-fixtures';
import { waitUntil } from '../../testing/wait-until';
import { BACKUP_FIXTURES, getFixtureIds, LIBRARY_FIXTURES, UNTRANSCRIBED_FIXTURE, type FixtureRecording } from '../fixture-recordings';
import type { ChildApp } from './child-app';

async function insertFixtures(app: ChildApp, fixtures: FixtureRecording[]): Promise<void> {
    for (const { id, title, audioFile, lines, bookmarkId } of fixtures) {
        const segments = id === UNTRANSCRIBED_FIXTURE.id ? [] : lines.map(line => buildSegmentContent(line.words));
        const durationMs = lines.at(-1)?.endMs ?? 1000;
        await insertRecording(app, { id, title, audioFile, durationMs, segments, bookmarks: [{ id: bookmarkId, offsetMs: 500 }] });
    }
}

/** The parent process confirms the code on the desktop. */
async function pairDesktop({ sync, store, request }: ChildApp): Promise<void> {
    sync.discovery.setSyncTabVisible(true);
    await waitUntil(() => store.getState().sync.permission === 'granted');
    sync.pairing.startPairing({ name: 'Desktop', addresses: [request.desktopAddress] });
    const code = await waitUntil(() => {
        const { pairing } = store.getState().sync;
        return pairing?.phase === 'comparing' ? pairing.code : null;
    });
    process.send?.(code);
    sync.pairing.confirmCode();
    await waitUntil(() => store.getState().sync.pairing?.phase === 'paired');
}

/** Creates the state from which every operation starts: LIBRARY_FIXTURES, a backup of BACKUP_FIXTURES and a paired desktop. */
export async function prepareLibrary(app: ChildApp): Promise<void> {
    await insertFixtures(app, BACKUP_FIXTURES);
    await app.exporter.shareLibraryBackup();
    copyFileSync(getSharedPath(app), app.request.backupPath);
    await app.deletion.deletePermanently(getFixtureIds(BACKUP_FIXTURES));
    await insertFixtures(app, LIBRARY_FIXTURES);
    await pairDesktop(app);
    await app.persistence.waitForCommit();
}
