import { getTableColumns, inArray, sql, type Query } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, mapValues } from 'es-toolkit';
import type { SqlStatement, SqlValue } from '~/platform/sql-connection';
import type { Database } from './database';

/** Keeps a statement on the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

export type EntityTable = SQLiteTable & { id: SQLiteColumn };

function toStatement(query: Query): SqlStatement {
    return { sql: query.sql, params: query.params as SqlValue[] };
}

/** Uses ON CONFLICT DO UPDATE, because INSERT OR REPLACE on a recording would cascade to its segments. */
export function buildUpserts<Table extends EntityTable>(database: Database, table: Table, rows: Table['$inferInsert'][]): SqlStatement[] {
    const updatedColumns = mapValues(getTableColumns<EntityTable>(table), column => sql.raw(`excluded."${toSnakeCase(column.name)}"`));
    return chunk(rows, ROWS_PER_STATEMENT).map(values =>
        toStatement(
            database.orm.insert<EntityTable>(table).values(values).onConflictDoUpdate({ target: table.id, set: updatedColumns }).toSQL(),
        ),
    );
}

export function buildDeletes(database: Database, table: EntityTable, ids: string[]): SqlStatement[] {
    return chunk(ids, ROWS_PER_STATEMENT).map(values => toStatement(database.orm.delete(table).where(inArray(table.id, values)).toSQL()));
}
