import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Correction } from '~/data/tables/corrections';
import { createEntityState, libraryLoaded } from './library-loaded';
import type { RootState } from './store';

const adapter = createEntityAdapter<Correction>();

export const correctionsSlice = createSlice({
    name: 'corrections',
    initialState: adapter.getInitialState(),
    reducers: {
        correctionSaved: adapter.setOne,
        correctionRemoved: adapter.removeOne,
    },
    extraReducers: builder => builder.addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.corrections)),
});

export const { correctionSaved, correctionRemoved } = correctionsSlice.actions;

export const { selectAll: selectAllCorrections } = adapter.getSelectors((state: RootState) => state.corrections);
