import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type ModelErrorCode = 'unreachable' | 'login-page' | 'size-mismatch' | 'checksum-mismatch' | 'storage-full' | 'install-failed';

/** The installation state of a catalog model. A model without a row is absent. */
export const speechModels = sqliteTable('speech_models', {
    /** The id in the model catalog, which holds the name, size and languages. */
    id: text().primaryKey(),
    state: text({ enum: ['downloading', 'ready', 'failed'] }).notNull(),
    /** Percent of the transfer, verification and extraction together. */
    progress: integer().notNull(),
    /** The modelDirectory for ModelRuntime.createRecognizer. Null until the model is ready. */
    path: text(),
    error: text().$type<ModelErrorCode>(),
    /** The language for which the user started the download. */
    requestedLanguage: text(),
    /** The user's consent for this download, persisted so that it applies after a restart. */
    isMobileDataAllowed: integer({ mode: 'boolean' }).notNull().default(false),
});

export type SpeechModel = typeof speechModels.$inferSelect;

export function createSpeechModel(fields: Pick<SpeechModel, 'id' | 'state'> & Partial<SpeechModel>): SpeechModel {
    return { progress: 0, path: null, error: null, requestedLanguage: null, isMobileDataAllowed: false, ...fields };
}
