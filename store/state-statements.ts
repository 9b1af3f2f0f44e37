import type { EntityState } from '@reduxjs/toolkit';
import type { Database } from '~/data/database';
import { LIBRARY_TABLES, type LibraryTableName } from '~/data/library-queries';
import { settings, type Settings } from '~/data/tables/settings';
import { buildDeletes, buildUpserts, type EntityTable } from '~/data/write-statements';
import type { SqlStatement } from '~/platform/sql-connection';
import type { RootState } from './store';

type TableState = EntityState<{ id: string; recordingId?: string }, string>;

const TABLE_NAMES = Object.keys(LIBRARY_TABLES) as LibraryTableName[];

export function hasPersistentChanges(previousState: RootState, state: RootState): boolean {
    return state.settings !== previousState.settings || TABLE_NAMES.some(name => state[name] !== previousState[name]);
}

function buildSettingsStatements(database: Database, previousSettings: Settings, currentSettings: Settings): SqlStatement[] {
    const rows = Object.entries(currentSettings)
        .filter(([name, value]) => value !== previousSettings[name as keyof Settings])
        .map(([name, value]) => ({ id: name, valueJson: JSON.stringify(value) }));
    return buildUpserts(database, settings, rows);
}

/** Builds the statements that take the database from previousState to state. Rows are immutable, so they are compared by reference. */
export function buildStateStatements(database: Database, previousState: RootState, state: RootState): SqlStatement[] {
    const tableStatements = TABLE_NAMES.filter(name => state[name] !== previousState[name]).flatMap(name => {
        const table: EntityTable = LIBRARY_TABLES[name];
        const previous: TableState = previousState[name];
        const current: TableState = state[name];
        const deletedIds = previous.ids.filter(id => !current.entities[id]);
        const changedRows = current.ids
            .filter(id => current.entities[id] !== previous.entities[id])
            .map(id => current.entities[id])
            // A row that arrived after its recording was removed would fail the foreign key in every retry.
            .filter(row => row.recordingId === undefined || row.recordingId in state.recordings.entities);
        return [...buildDeletes(database, table, deletedIds), ...buildUpserts(database, table, changedRows)];
    });
    return [...tableStatements, ...buildSettingsStatements(database, previousState.settings, state.settings)];
}
