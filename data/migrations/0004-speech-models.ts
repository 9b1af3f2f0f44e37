export const speechModelsMigration: string[] = [
    `CREATE TABLE speech_models (
        id TEXT PRIMARY KEY NOT NULL,
        state TEXT NOT NULL,
        progress INTEGER NOT NULL,
        path TEXT,
        error TEXT,
        requested_language TEXT,
        is_mobile_data_allowed INTEGER NOT NULL DEFAULT 0
    )`,
];
