export const transcriptionJobsMigration: string[] = [
    `CREATE TABLE transcription_jobs (
        id TEXT PRIMARY KEY NOT NULL,
        recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
        language TEXT NOT NULL,
        engine TEXT NOT NULL,
        model_id TEXT,
        is_retranscription INTEGER NOT NULL,
        state_after_cancel TEXT NOT NULL,
        checkpoint_ms INTEGER NOT NULL,
        crash_count INTEGER NOT NULL
    )`,
];
