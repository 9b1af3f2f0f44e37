export type SqlValue = string | number | null;

export interface SqlStatement {
    sql: string;
    params: SqlValue[];
}

export interface SqlConnection {
    /** Runs one statement and returns its rows as positional arrays. */
    runStatement(statement: SqlStatement): Promise<SqlValue[][]>;
    /** Runs the statements in one transaction, and rolls it back when one fails. Calls must not overlap. */
    runTransaction(statements: SqlStatement[]): Promise<void>;
    close(): Promise<void>;
}

/** Opens the SQLite file at a FileStorage path, creating it when missing. */
export type OpenSqlConnection = (path: string) => Promise<SqlConnection>;
