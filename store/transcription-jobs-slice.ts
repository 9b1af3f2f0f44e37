import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { TranscriptionJob } from '~/data/tables/transcription-jobs';
import { createEntityState, libraryLoaded } from './library-loaded';
import { findReferencingIds, recordingsRemoved } from './recordings-removed';
import type { RootState } from './store';

const adapter = createEntityAdapter<TranscriptionJob>();

export const transcriptionJobsSlice = createSlice({
    name: 'transcriptionJobs',
    initialState: adapter.getInitialState(),
    reducers: {
        transcriptionJobSaved: adapter.setOne,
        transcriptionJobUpdated: adapter.updateOne,
        transcriptionJobRemoved: adapter.removeOne,
    },
    extraReducers: builder =>
        builder
            .addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.transcriptionJobs))
            .addCase(recordingsRemoved, (state, { payload }) => adapter.removeMany(state, findReferencingIds(state, payload))),
});

export const { transcriptionJobSaved, transcriptionJobUpdated, transcriptionJobRemoved } = transcriptionJobsSlice.actions;

export function selectTranscriptionJob(state: RootState, recordingId: string): TranscriptionJob | undefined {
    return state.transcriptionJobs.entities[recordingId];
}
