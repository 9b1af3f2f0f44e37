import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { MIGRATIONS, runMigrations } from './run-migrations';

async function openDatabase() {
    const platform = createTestPlatform();
    const connection = await platform.openSqlConnection('test.db');
    const runSql = (sql: string) => connection.runStatement({ sql, params: [] });
    return { platform, connection, runSql };
}

it('sets user_version to the number of migrations', async () => {
    const { connection, runSql } = await openDatabase();
    await runMigrations(connection);
    expect(await runSql('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
});

it('keeps the rows of an earlier schema version', async () => {
    const { connection, runSql } = await openDatabase();
    for (const sql of [...MIGRATIONS[0], 'PRAGMA user_version = 1', "INSERT INTO collections VALUES ('id', 'Interviews', 0)"])
        await runSql(sql);
    await runMigrations(connection);
    expect(await runSql('SELECT name FROM collections')).toEqual([['Interviews']]);
});

it('rolls back a migration that fails', async () => {
    const { platform, connection, runSql } = await openDatabase();
    platform.sqlite.beforeStatement = ({ sql }) => {
        if (sql === 'PRAGMA user_version = 1') throw new Error('SQLITE_FULL');
    };
    await expect(runMigrations(connection)).rejects.toThrow('SQLITE_FULL');
    expect(await runSql('SELECT name FROM sqlite_schema')).toEqual([]);
});
