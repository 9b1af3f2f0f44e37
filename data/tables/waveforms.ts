import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A cache that is read on demand rather than at start-up. */
export const waveforms = sqliteTable('waveforms', {
    /** The recording's id. */
    id: text().primaryKey(),
    peaks: text({ mode: 'json' }).$type<number[]>().notNull(),
});
