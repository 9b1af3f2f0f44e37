import LibsqlDatabase from 'libsql';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { OpenSqlConnection, SqlConnection, SqlStatement, SqlValue } from '~/platform/sql-connection';
import type { NodeFileStorage } from './node-file-storage';
import { ProcessLifetime } from './process-lifetime';

/** SQLite through libsql, which binds every number as REAL. A column of type INTEGER converts the value back. */
export class NodeSqlite {
    /** While set, openConnection rejects with this error. */
    openError: Error | null = null;
    /** While set, runTransaction rejects with this error. */
    writeError: Error | null = null;
    /** Runs before each statement. An error that it throws fails the statement. */
    beforeStatement: ((statement: SqlStatement) => void) | null = null;
    /** The number of committed transactions, including migrations. */
    transactionCount = 0;

    constructor(
        private readonly files: NodeFileStorage,
        private readonly lifetime = new ProcessLifetime(),
    ) {}

    readonly openConnection: OpenSqlConnection = path =>
        this.lifetime.runNativeCall(() => {
            if (this.openError) throw this.openError;
            const absolutePath = this.files.getAbsolutePath(path);
            mkdirSync(dirname(absolutePath), { recursive: true });
            return this.createConnection(new LibsqlDatabase(absolutePath));
        });

    /** After close, libsql keeps the files open, without a transaction, until its statements are garbage-collected. */
    private createConnection(database: LibsqlDatabase.Database): SqlConnection {
        const { lifetime } = this;
        const unsubscribe = lifetime.subscribeToTermination(() => {
            if (database.inTransaction) database.exec('ROLLBACK');
            database.close();
        });
        return {
            runStatement: statement => lifetime.runNativeCall(() => this.executeStatement(database, statement)),
            runTransaction: statements => lifetime.runNativeCall(() => this.executeTransaction(database, statements)),
            close: () =>
                lifetime.runNativeCall(() => {
                    unsubscribe();
                    database.close();
                }),
        };
    }

    private executeStatement(database: LibsqlDatabase.Database, statement: SqlStatement): SqlValue[][] {
        this.beforeStatement?.(statement);
        const preparedStatement = database.prepare(statement.sql);
        if (preparedStatement.columns().length > 0) return preparedStatement.raw().all(statement.params) as SqlValue[][];
        preparedStatement.run(statement.params);
        return [];
    }

    private executeTransaction(database: LibsqlDatabase.Database, statements: SqlStatement[]): void {
        if (this.writeError) throw this.writeError;
        if (this.files.isDiskFull) throw new Error('SQLITE_FULL: database or disk is full');
        database.transaction(() => {
            for (const statement of statements) this.executeStatement(database, statement);
        })();
        this.transactionCount++;
    }
}
