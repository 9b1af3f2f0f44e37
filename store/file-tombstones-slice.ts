import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { FileTombstone } from '~/data/tables/file-tombstones';
import { createEntityState, libraryLoaded } from './library-loaded';
import type { RootState } from './store';

const adapter = createEntityAdapter<FileTombstone>();

export const fileTombstonesSlice = createSlice({
    name: 'fileTombstones',
    initialState: adapter.getInitialState(),
    reducers: {
        fileTombstonesAdded: adapter.addMany,
        fileTombstoneRemoved: adapter.removeOne,
    },
    extraReducers: builder => builder.addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.fileTombstones)),
});

export const { fileTombstonesAdded, fileTombstoneRemoved } = fileTombstonesSlice.actions;

export const { selectAll: selectAllFileTombstones } = adapter.getSelectors((state: RootState) => state.fileTombstones);
