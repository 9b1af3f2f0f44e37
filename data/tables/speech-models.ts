import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The installation state of a catalog model. A model without a row is absent. */
export const speechModels = sqliteTable('speech_models', {
    /** The id in the model catalog, which holds the name, size and languages. */
    id: text().primaryKey(),
    state: text({ enum: ['downloading', 'ready', 'failed'] }).notNull(),
    progress: integer().notNull(),
    /** The modelDirectory for ModelRuntime.createRecognizer. Null until the model is ready. */
    path: text(),
    error: text(),
});

export type SpeechModel = typeof speechModels.$inferSelect;
