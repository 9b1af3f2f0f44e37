import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const collections = sqliteTable('collections', {
    id: text().primaryKey(),
    name: text().notNull(),
    createdAt: integer().notNull(),
});

export type Collection = typeof collections.$inferSelect;
