import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const corrections = sqliteTable('corrections', {
    id: text().primaryKey(),
    originalText: text().notNull(),
    replacementText: text().notNull(),
    /** BCP-47 primary subtag. */
    language: text().notNull(),
    /** How often the user has made this correction. */
    count: integer().notNull(),
    updatedAt: integer().notNull(),
});

export type Correction = typeof corrections.$inferSelect;
