const INSERT_INDEX_ROW = 'INSERT INTO segment_search (rowid, search_text) VALUES (new.row_id, new.search_text);';
const DELETE_INDEX_ROW = "INSERT INTO segment_search (segment_search, rowid, search_text) VALUES ('delete', old.row_id, old.search_text);";

/** Trigrams match inside words, which scripts without spaces need. search_text is already case-folded. */
export const searchIndexMigration: string[] = [
    `CREATE VIRTUAL TABLE segment_search USING fts5 (
        search_text, content = 'segments', content_rowid = 'row_id', tokenize = 'trigram case_sensitive 1', detail = none
    )`,
    `CREATE TRIGGER segments_after_insert AFTER INSERT ON segments BEGIN ${INSERT_INDEX_ROW} END`,
    `CREATE TRIGGER segments_after_delete AFTER DELETE ON segments BEGIN ${DELETE_INDEX_ROW} END`,
    `CREATE TRIGGER segments_after_update AFTER UPDATE OF search_text ON segments WHEN old.search_text <> new.search_text
        BEGIN ${DELETE_INDEX_ROW} ${INSERT_INDEX_ROW} END`,
];
