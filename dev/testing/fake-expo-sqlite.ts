import Database from 'libsql';
import type { SqlValue } from '~/platform/sql-connection';

/** The part of expo-sqlite that the phone adapter calls, on an in-memory database. */
export async function openDatabaseAsync(): Promise<object> {
    const database = new Database(':memory:');

    function runSql(sql: string, params: SqlValue[]): unknown[] {
        const statement = database.prepare(sql);
        if (statement.columns().length > 0) return statement.raw().all(params);
        statement.run(params);
        return [];
    }

    return {
        execAsync: async (sql: string) => void database.exec(sql),
        runAsync: async (sql: string, params: SqlValue[]) => void runSql(sql, params),
        prepareAsync: async (sql: string) => ({
            executeForRawResultAsync: async (params: SqlValue[]) => ({ getAllAsync: async () => runSql(sql, params) }),
            finalizeAsync: async () => undefined,
        }),
        isInTransactionAsync: async () => database.inTransaction,
        closeAsync: async () => void database.close(),
    };
}
