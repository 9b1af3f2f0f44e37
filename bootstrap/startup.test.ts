import { DATABASE_PATH, TEMPORARY_DIRECTORY } from '~/data/paths';
import { createTestApp, type TestApp } from '~/dev/testing/create-test-app';

function getStartupState(app: TestApp) {
    return app.store.getState().app.startupState;
}

it('reads no segment', async () => {
    const app = await createTestApp();
    await app.addRecording({ segments: ['First line'] });
    const statements: string[] = [];
    await app.restart({ configure: platform => (platform.sqlite.beforeStatement = ({ sql }) => statements.push(sql)) });
    expect(statements).toContainEqual(expect.stringContaining('"recordings"'));
    expect(statements).not.toContainEqual(expect.stringContaining('segment'));
});

it('runs no step again when startApp is called twice', async () => {
    const app = await createTestApp();
    app.platform.sqlite.beforeStatement = jest.fn();
    await app.startApp();
    expect(app.platform.sqlite.beforeStatement).not.toHaveBeenCalled();
});

it('empties the temporary directory', async () => {
    const app = await createTestApp({ configure: platform => platform.files.writeFile(`${TEMPORARY_DIRECTORY}/window.wav`, 'audio') });
    expect(await app.platform.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

it('opens the unchanged library on a retry after the database failed to open', async () => {
    const app = await createTestApp();
    const recording = await app.addRecording();
    await app.restart({ configure: platform => (platform.sqlite.openError = new Error('SQLITE_CANTOPEN')) });
    expect(getStartupState(app)).toBe('failed');
    app.platform.sqlite.openError = null;
    await app.startApp();
    expect(app.getRecording(recording.id)).toEqual(recording);
});

it('leaves a corrupt database file unchanged', async () => {
    const content = 'not a database '.repeat(100);
    const app = await createTestApp({ configure: platform => platform.files.writeFile(DATABASE_PATH, content) });
    expect(getStartupState(app)).toBe('failed');
    expect(await app.platform.files.readText(DATABASE_PATH)).toBe(content);
});

it('refuses a database of a later release and keeps its rows', async () => {
    const app = await createTestApp();
    await app.addRecording({ title: 'Interview' });
    await app.database.runStatement('PRAGMA user_version = 999');
    await app.restart();
    const connection = await app.platform.openSqlConnection(DATABASE_PATH);
    expect(getStartupState(app)).toBe('newer-database');
    expect(await connection.runStatement({ sql: 'SELECT title FROM recordings', params: [] })).toEqual([['Interview']]);
});
