import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { bookmarks } from './tables/bookmarks';
import { collections } from './tables/collections';
import { corrections } from './tables/corrections';
import { fileTombstones } from './tables/file-tombstones';
import { recordings } from './tables/recordings';
import { DEFAULT_SETTINGS, settings, type Settings } from './tables/settings';
import { speechModels } from './tables/speech-models';
import { desktopResults, pairedDevices, syncItems } from './tables/sync';
import { transcriptionJobs } from './tables/transcription-jobs';

/** The tables that the store mirrors, keyed by slice name. recordings is first because other tables reference it. */
export const LIBRARY_TABLES = {
    recordings,
    bookmarks,
    collections,
    corrections,
    transcriptionJobs,
    speechModels,
    pairedDevices,
    syncItems,
    desktopResults,
    fileTombstones,
};

export type LibraryTableName = keyof typeof LIBRARY_TABLES;

export type LibrarySnapshot = { [Name in LibraryTableName]: (typeof LIBRARY_TABLES)[Name]['$inferSelect'][] } & { settings: Settings };

async function readSettings(database: Database): Promise<Settings> {
    const rows = await database.orm.select().from(settings);
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(row => [row.id, JSON.parse(row.valueJson)])) };
}

/** Reads everything except segments and waveforms. Rows are in insertion order. */
export async function readLibrary(database: Database): Promise<LibrarySnapshot> {
    const tableEntries = await Promise.all(
        Object.entries(LIBRARY_TABLES).map(async ([name, table]) => [
            name,
            await database.orm
                .select()
                .from(table)
                .orderBy(sql`rowid`),
        ]),
    );
    return { ...Object.fromEntries(tableEntries), settings: await readSettings(database) };
}
