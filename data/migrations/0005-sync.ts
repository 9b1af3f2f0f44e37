export const syncMigration: string[] = [
    `CREATE TABLE paired_devices (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL,
        public_key TEXT NOT NULL,
        state TEXT NOT NULL,
        is_code_verified INTEGER NOT NULL,
        paired_at INTEGER NOT NULL,
        last_seen_at INTEGER NOT NULL,
        host TEXT NOT NULL,
        port INTEGER NOT NULL
    )`,
    `CREATE TABLE sync_items (
        id TEXT PRIMARY KEY NOT NULL,
        recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
        device_id TEXT NOT NULL,
        bytes_sent INTEGER NOT NULL,
        total_bytes INTEGER NOT NULL,
        state TEXT NOT NULL,
        error TEXT,
        attempts INTEGER NOT NULL,
        synced_revision INTEGER NOT NULL,
        is_automatic INTEGER NOT NULL
    )`,
    'CREATE INDEX sync_items_by_recording ON sync_items (recording_id)',
    `CREATE TABLE desktop_results (
        id TEXT PRIMARY KEY NOT NULL,
        recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
        summary TEXT NOT NULL,
        action_items TEXT NOT NULL,
        completed_action_items TEXT NOT NULL,
        speakers TEXT NOT NULL,
        speaker_turns TEXT NOT NULL,
        device_name TEXT NOT NULL,
        revision INTEGER NOT NULL,
        received_at INTEGER NOT NULL
    )`,
    'CREATE INDEX desktop_results_by_recording ON desktop_results (recording_id)',
];
