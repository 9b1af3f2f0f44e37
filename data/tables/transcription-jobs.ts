import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Engine } from './recordings';

/** The resumable state of an unfinished transcription. A recording has at most one. */
export const transcriptionJobs = sqliteTable('transcription_jobs', {
    /** Equals recordingId. */
    id: text().primaryKey(),
    recordingId: text().notNull(),
    language: text().notNull(),
    engine: text().$type<Engine>().notNull(),
    modelId: text(),
    /** True when the job writes draft segments, which replace the transcript on completion. */
    isRetranscription: integer({ mode: 'boolean' }).notNull(),
    /** Audio before this offset is transcribed. */
    checkpointMs: integer().notNull(),
    /** Process terminations during the job since checkpointMs last advanced. */
    crashCount: integer().notNull(),
});

export type TranscriptionJob = typeof transcriptionJobs.$inferSelect;
