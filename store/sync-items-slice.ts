import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { SyncItem } from '~/data/tables/sync';
import { createEntityState, libraryLoaded } from './library-loaded';
import { findReferencingIds, recordingsRemoved } from './recordings-removed';
import type { RootState } from './store';

const adapter = createEntityAdapter<SyncItem>();

export const syncItemsSlice = createSlice({
    name: 'syncItems',
    initialState: adapter.getInitialState(),
    reducers: {
        syncItemsSaved: adapter.setMany,
        syncItemsRemoved: adapter.removeMany,
    },
    extraReducers: builder =>
        builder
            .addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.syncItems))
            .addCase(recordingsRemoved, (state, { payload }) => adapter.removeMany(state, findReferencingIds(state, payload))),
});

export const { syncItemsSaved, syncItemsRemoved } = syncItemsSlice.actions;

export const { selectAll: selectAllSyncItems } = adapter.getSelectors((state: RootState) => state.syncItems);

export function selectSyncItem(state: RootState, itemId: string): SyncItem | undefined {
    return state.syncItems.entities[itemId];
}
