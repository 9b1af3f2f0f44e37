import { createAction, type EntityState } from '@reduxjs/toolkit';
import { keyBy } from 'es-toolkit';
import type { LibrarySnapshot } from '~/data/library-queries';

/** Dispatched once at start-up with every table that the store mirrors. */
export const libraryLoaded = createAction<LibrarySnapshot>('library/loaded');

/** Builds a slice's state directly, because the adapter's setAll routes every row through an Immer draft. */
export function createEntityState<Row extends { id: string }>(rows: Row[]): EntityState<Row, string> {
    return { ids: rows.map(row => row.id), entities: keyBy(rows, row => row.id) };
}
