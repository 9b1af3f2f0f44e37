import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExternalFile } from '~/platform/file-storage';

export type RejectionCause =
    'too-large' | 'empty' | 'unsupported' | 'no-audio' | 'duplicate' | 'undecodable' | 'unreadable' | 'storage-full' | 'save-failed';

export interface ImportItem {
    id: string;
    file: ExternalFile;
    /** True for a file from another app, false for one from the picker. */
    isShared: boolean;
    /** The transcription language when the file was queued. The user can change the setting for the next batch meanwhile. */
    language: string;
}

export interface ImportRejection extends ImportItem {
    cause: RejectionCause;
    /** For the cause 'duplicate', the recording that has the same audio. */
    duplicateId: string | null;
}

interface ImportsState {
    /** In import order. */
    pendingItems: ImportItem[];
    /** Items that have finished since pendingItems was last empty. */
    finishedCount: number;
    rejections: ImportRejection[];
    /** The recordings that a running restore is adding. They are not new, so automatic sync ignores them. */
    restoringRecordingIds: string[];
}

const initialState: ImportsState = { pendingItems: [], finishedCount: 0, rejections: [], restoringRecordingIds: [] };

export const importsSlice = createSlice({
    name: 'imports',
    initialState,
    reducers: {
        /** Replaces an earlier rejection of the same file. */
        importsQueued(state, { payload: items }: PayloadAction<ImportItem[]>) {
            state.pendingItems.push(...items);
            state.rejections = state.rejections.filter(rejection => !items.some(item => item.file.uri === rejection.file.uri));
        },
        importRejected(state, { payload: rejection }: PayloadAction<ImportRejection>) {
            state.rejections.push(rejection);
        },
        importFinished(state, { payload: itemId }: PayloadAction<string>) {
            state.pendingItems = state.pendingItems.filter(item => item.id !== itemId);
            state.finishedCount = state.pendingItems.length > 0 ? state.finishedCount + 1 : 0;
        },
        importsCancelled(state) {
            state.pendingItems = [];
            state.finishedCount = 0;
        },
        importRejectionsDismissed(state, { payload: itemIds }: PayloadAction<string[]>) {
            state.rejections = state.rejections.filter(rejection => !itemIds.includes(rejection.id));
        },
        restoringRecordingsChanged(state, { payload: recordingIds }: PayloadAction<string[]>) {
            state.restoringRecordingIds = recordingIds;
        },
    },
});

export const { importsQueued, importRejected, importFinished, importsCancelled, importRejectionsDismissed, restoringRecordingsChanged } =
    importsSlice.actions;
