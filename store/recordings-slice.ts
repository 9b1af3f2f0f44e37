import { createEntityAdapter, createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Recording } from '~/data/tables/recordings';
import { bookmarkRemoved, bookmarkSaved } from './bookmarks-slice';
import { collectionRemoved } from './collections-slice';
import { createEntityState, libraryLoaded } from './library-loaded';
import { recordingsRemoved } from './recordings-removed';
import type { RootState } from './store';

/** A change to one of these fields increments revision, as does a change to a segment or bookmark. */
const SYNCED_FIELDS = ['title', 'durationMs', 'language', 'speakerNames'] as const;

const adapter = createEntityAdapter<Recording>();

export const recordingsSlice = createSlice({
    name: 'recordings',
    initialState: adapter.getInitialState(),
    reducers: {
        recordingAdded: adapter.addOne,
        /** Does nothing when the recording no longer exists. */
        recordingUpdated(state, { payload: { id, changes } }: PayloadAction<{ id: string; changes: Partial<Recording> }>) {
            const recording = state.entities[id];
            if (!recording) return;
            if (SYNCED_FIELDS.some(field => field in changes && changes[field] !== recording[field])) recording.revision++;
            Object.assign(recording, changes);
        },
        /** For fields that sync does not send. */
        recordingsUpdated: adapter.updateMany,
        transcriptChanged(state, { payload: { id, previewText } }: PayloadAction<{ id: string; previewText: string }>) {
            const recording = state.entities[id];
            if (!recording) return;
            recording.previewText = previewText;
            recording.revision++;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.recordings))
            .addCase(recordingsRemoved, adapter.removeMany)
            .addCase(collectionRemoved, (state, { payload: collectionId }) => {
                for (const recording of Object.values(state.entities)) {
                    if (recording.collectionId === collectionId) recording.collectionId = null;
                }
            })
            .addMatcher(isAnyOf(bookmarkSaved, bookmarkRemoved), (state, { payload: bookmark }) => {
                const recording = state.entities[bookmark.recordingId];
                if (recording) recording.revision++;
            }),
});

export const { recordingAdded, recordingUpdated, recordingsUpdated, transcriptChanged } = recordingsSlice.actions;

/** Every recording in insertion order, including a running capture and Recently deleted. */
export const { selectAll: selectAllRecordings } = adapter.getSelectors((state: RootState) => state.recordings);

export function selectRecording(state: RootState, recordingId: string): Recording | undefined {
    return state.recordings.entities[recordingId];
}

export function isInLibrary(recording: Recording): boolean {
    return recording.recState === 'saved' && recording.deletedAt === null;
}

/** The recordings that the Library tab lists, newest first. */
export const selectLibraryRecordings = createSelector(selectAllRecordings, recordings =>
    recordings.filter(isInLibrary).sort((first, second) => second.createdAt - first.createdAt),
);

export type DeletedRecording = Recording & { deletedAt: number };

/** The recordings in Recently deleted, most recently deleted first. */
export const selectDeletedRecordings = createSelector(selectAllRecordings, recordings =>
    recordings
        .filter((recording): recording is DeletedRecording => recording.deletedAt !== null)
        .sort((first, second) => second.deletedAt - first.deletedAt),
);
