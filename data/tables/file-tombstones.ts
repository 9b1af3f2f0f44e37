import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Files that are deleted from the library and may still exist on disk. */
export const fileTombstones = sqliteTable('file_tombstones', {
    /** The FileStorage path. */
    id: text().primaryKey(),
});

export type FileTombstone = typeof fileTombstones.$inferSelect;
