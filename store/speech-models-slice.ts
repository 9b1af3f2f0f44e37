import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { SpeechModel } from '~/data/tables/speech-models';
import { createEntityState, libraryLoaded } from './library-loaded';
import type { RootState } from './store';

const adapter = createEntityAdapter<SpeechModel>();

export const speechModelsSlice = createSlice({
    name: 'speechModels',
    initialState: adapter.getInitialState(),
    reducers: {
        speechModelSaved: adapter.setOne,
        speechModelUpdated: adapter.updateOne,
        speechModelRemoved: adapter.removeOne,
    },
    extraReducers: builder => builder.addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.speechModels)),
});

export const { speechModelSaved, speechModelUpdated, speechModelRemoved } = speechModelsSlice.actions;

export const { selectAll: selectAllSpeechModels } = adapter.getSelectors((state: RootState) => state.speechModels);

export function selectSpeechModel(state: RootState, modelId: string): SpeechModel | undefined {
    return state.speechModels.entities[modelId];
}
