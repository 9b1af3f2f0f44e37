import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import type { DesktopResult } from '~/data/tables/sync';
import { createEntityState, libraryLoaded } from './library-loaded';
import { findReferencingIds, recordingsRemoved } from './recordings-removed';
import type { RootState } from './store';

const adapter = createEntityAdapter<DesktopResult>();

export const desktopResultsSlice = createSlice({
    name: 'desktopResults',
    initialState: adapter.getInitialState(),
    reducers: {
        desktopResultSaved: adapter.setOne,
        desktopResultUpdated: adapter.updateOne,
    },
    extraReducers: builder =>
        builder
            .addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.desktopResults))
            .addCase(recordingsRemoved, (state, { payload }) => adapter.removeMany(state, findReferencingIds(state, payload))),
});

export const { desktopResultSaved, desktopResultUpdated } = desktopResultsSlice.actions;

export const { selectAll: selectAllDesktopResults } = adapter.getSelectors((state: RootState) => state.desktopResults);

const NO_RESULTS: DesktopResult[] = [];

const selectResultsByRecordingId = createSelector(selectAllDesktopResults, results => groupBy(results, result => result.recordingId));

/** A recording's results: one per desktop that has sent any. */
export function selectDesktopResults(state: RootState, recordingId: string): DesktopResult[] {
    return selectResultsByRecordingId(state)[recordingId] ?? NO_RESULTS;
}
