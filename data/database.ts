import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { OpenSqlConnection, SqlConnection, SqlStatement, SqlValue } from '~/platform/sql-connection';
import { runMigrations } from './migrations/run-migrations';
import { DATABASE_PATH } from './paths';

const CONNECTION_PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON'];

/** The app's SQLite database. Calls are serialized, so a statement never runs inside another caller's transaction. */
export class Database {
    readonly orm: SqliteRemoteDatabase = drizzle(
        async (sql, params, method) => {
            const rows = await this.runStatement(sql, params);
            return { rows: method === 'get' ? rows[0] : rows };
        },
        // The driver reads casing only from its third parameter.
        undefined,
        { casing: 'snake_case' },
    );

    private readonly mutex = new Mutex();
    private connection: SqlConnection | null = null;

    constructor(private readonly openConnection: OpenSqlConnection) {}

    /** Opens and migrates the database. After a failure the data is unchanged and the call can be repeated. */
    async open(): Promise<void> {
        if (this.connection) return;
        const connection = await this.openConnection(DATABASE_PATH);
        try {
            for (const pragma of CONNECTION_PRAGMAS) await connection.runStatement({ sql: `PRAGMA ${pragma}`, params: [] });
            await runMigrations(connection);
        } catch (error) {
            await connection.close();
            throw error;
        }
        this.connection = connection;
    }

    runStatement(sql: string, params: SqlValue[] = []): Promise<SqlValue[][]> {
        return this.mutex.runExclusive(() => this.getConnection().runStatement({ sql, params }));
    }

    runTransaction(statements: SqlStatement[]): Promise<void> {
        return this.mutex.runExclusive(() => this.getConnection().runTransaction(statements));
    }

    private getConnection(): SqlConnection {
        if (!this.connection) throw new Error('Database is not open');
        return this.connection;
    }
}
