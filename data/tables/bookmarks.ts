import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const bookmarks = sqliteTable('bookmarks', {
    id: text().primaryKey(),
    recordingId: text().notNull(),
    offsetMs: integer().notNull(),
    comment: text().notNull(),
    createdAt: integer().notNull(),
});

export type Bookmark = typeof bookmarks.$inferSelect;
