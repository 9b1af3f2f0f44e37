import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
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

/** A recording's results: one per desktop that has sent any. */
export const selectDesktopResults = createSelector(
    [selectAllDesktopResults, (_state: RootState, recordingId: string) => recordingId],
    (results, recordingId) => results.filter(result => result.recordingId === recordingId),
);
