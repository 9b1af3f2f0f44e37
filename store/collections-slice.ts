import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection } from '~/data/tables/collections';
import { createEntityState, libraryLoaded } from './library-loaded';
import type { RootState } from './store';

const adapter = createEntityAdapter<Collection>();

export const collectionsSlice = createSlice({
    name: 'collections',
    initialState: adapter.getInitialState(),
    reducers: {
        collectionSaved: adapter.setOne,
        collectionRemoved: (state, { payload: collectionId }: PayloadAction<string>) => adapter.removeOne(state, collectionId),
    },
    extraReducers: builder => builder.addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.collections)),
});

export const { collectionSaved, collectionRemoved } = collectionsSlice.actions;

export const { selectAll: selectAllCollections } = adapter.getSelectors((state: RootState) => state.collections);
