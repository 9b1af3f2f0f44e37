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
    /** The recording's transcriptState after a cancellation: 'done' when the job was to replace a complete transcript. */
    stateAfterCancel: text({ enum: ['none', 'done'] }).notNull(),
    /** Audio before this offset is transcribed. */
    checkpointMs: integer().notNull(),
    /** Process terminations during the job since checkpointMs last advanced. */
    crashCount: integer().notNull(),
});

export type TranscriptionJob = typeof transcriptionJobs.$inferSelect;

type RequiredJobFields = Pick<TranscriptionJob, 'recordingId' | 'language' | 'engine' | 'modelId'>;

export function createTranscriptionJob(fields: RequiredJobFields & Partial<TranscriptionJob>): TranscriptionJob {
    return { id: fields.recordingId, isRetranscription: false, stateAfterCancel: 'none', checkpointMs: 0, crashCount: 0, ...fields };
}
