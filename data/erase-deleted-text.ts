import type { Database } from './database';

/**
 * Removes the traces of deleted rows that secure_delete leaves: their trigrams in the search index, and their pages in the write-ahead log.
 * The time is proportional to the size of the library. The faster command 'optimize' can keep delete markers, which contain the trigrams.
 */
export async function eraseDeletedText(database: Database): Promise<void> {
    await database.runStatement("INSERT INTO segment_search (segment_search) VALUES ('rebuild')");
    await database.runStatement('PRAGMA wal_checkpoint(TRUNCATE)');
}
