import { openDatabaseAsync } from '~/dev/testing/fake-expo-sqlite';
import { openSqlConnection } from './sql-connection';

const SELECT_NOTES = { sql: 'SELECT id, text FROM notes', params: [] };
const createInsert = (id, text) => ({ sql: 'INSERT INTO notes VALUES (?, ?)', params: [id, text] });

async function openNotes() {
    const connection = await openSqlConnection({ openDatabaseAsync }, '/documents/database/keepsaid.db');
    await connection.runStatement({ sql: 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)', params: [] });
    return connection;
}

test('passes the file name and the directory separately', async () => {
    const sqlite = { openDatabaseAsync: jest.fn() };
    await openSqlConnection(sqlite, '/documents/database/keepsaid.db');
    expect(sqlite.openDatabaseAsync).toHaveBeenCalledWith('keepsaid.db', expect.anything(), '/documents/database');
});

test('returns committed rows as positional arrays', async () => {
    const connection = await openNotes();
    await connection.runTransaction([createInsert(1, 'first')]);
    expect(await connection.runStatement(SELECT_NOTES)).toEqual([[1, 'first']]);
});

test('rolls back when a statement fails', async () => {
    const connection = await openNotes();
    await expect(connection.runTransaction([createInsert(1, 'first'), createInsert(1, 'second')])).rejects.toBeDefined();
    expect(await connection.runStatement(SELECT_NOTES)).toEqual([]);
});

test('reports a full disk after the automatic rollback', async () => {
    const connection = await openNotes();
    await connection.runStatement({ sql: 'PRAGMA max_page_count = 2', params: [] });
    await expect(connection.runTransaction([createInsert(1, 'x'.repeat(100_000))])).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});
