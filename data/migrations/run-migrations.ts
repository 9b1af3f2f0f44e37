import type { SqlConnection } from '~/platform/sql-connection';
import { libraryMigration } from './0001-library';
import { transcriptionJobsMigration } from './0002-transcription-jobs';
import { searchIndexMigration } from './0003-search-index';
import { speechModelsMigration } from './0004-speech-models';
import { syncMigration } from './0005-sync';

/** The migration at index N upgrades schema version N to N + 1. A released migration never changes. */
export const MIGRATIONS: string[][] = [
    libraryMigration,
    transcriptionJobsMigration,
    searchIndexMigration,
    speechModelsMigration,
    syncMigration,
];

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {
    override readonly name = 'NewerSchemaError';
}

export async function runMigrations(connection: SqlConnection): Promise<void> {
    const [[userVersion]] = await connection.runStatement({ sql: 'PRAGMA user_version', params: [] });
    const schemaVersion = Number(userVersion);
    if (schemaVersion > MIGRATIONS.length) {
        throw new NewerSchemaError(`Database schemaVersion ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`);
    }
    for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
        const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
        await connection.runTransaction(statements.map(sql => ({ sql, params: [] })));
    }
}
