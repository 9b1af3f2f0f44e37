import type * as ExpoSqlite from 'expo-sqlite';
import type { SqlConnection, SqlStatement, SqlValue } from '../sql-connection';

async function runStatement(database: ExpoSqlite.SQLiteDatabase, { sql, params }: SqlStatement): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql);
    try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
    } finally {
        await statement.finalizeAsync();
    }
}

/** SQLite rolls back by itself on a full disk, and withTransactionAsync would replace that error with the one from its own ROLLBACK. */
async function runTransaction(database: ExpoSqlite.SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
    await database.execAsync('BEGIN IMMEDIATE');
    try {
        for (const { sql, params } of statements) await database.runAsync(sql, params);
        await database.execAsync('COMMIT');
    } catch (error) {
        if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
        throw error;
    }
}

export async function openSqlConnection(
    sqlite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>,
    absolutePath: string,
): Promise<SqlConnection> {
    const separatorIndex = absolutePath.lastIndexOf('/');
    const database = await sqlite.openDatabaseAsync(
        absolutePath.slice(separatorIndex + 1),
        // The default finalizes FTS5's internal statements, which SQLite then finalizes again.
        { finalizeUnusedStatementsBeforeClosing: false },
        absolutePath.slice(0, separatorIndex),
    );
    return {
        runStatement: statement => runStatement(database, statement),
        runTransaction: statements => runTransaction(database, statements),
        close: () => database.closeAsync(),
    };
}
