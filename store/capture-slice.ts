import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '~/platform/system';
import type { RootState } from './store';

export type CaptureStatus = 'idle' | 'starting' | 'recording' | 'paused' | 'failed' | 'saving';

/** Conditions under which the recorder keeps running. */
export type CaptureWarning = 'no-sound' | 'stalled' | 'low-storage';

export type CaptureProblem = CaptureWarning | 'interrupted' | 'recorder-failed' | 'storage-full';

/** A stopped capture whose parts are not merged yet, so the library does not list it. */
export interface UnsavedCapture {
    recordingId: string;
    status: 'saving' | 'storage-full' | 'failed';
}

export interface CaptureState {
    status: CaptureStatus;
    recordingId: string | null;
    problem: CaptureProblem | null;
    /** Applies to the running capture, or to the next one while idle. */
    isLocalOnly: boolean;
    microphonePermission: PermissionStatus;
    /** Null when unknown. */
    freeBytes: number | null;
    unsavedCaptures: Record<string, UnsavedCapture>;
}

const initialState: CaptureState = {
    status: 'idle',
    recordingId: null,
    problem: null,
    isLocalOnly: false,
    microphonePermission: 'undetermined',
    freeBytes: null,
    unsavedCaptures: {},
};

export const captureSlice = createSlice({
    name: 'capture',
    initialState,
    reducers: {
        captureChanged(state, { payload: changes }: PayloadAction<Partial<CaptureState>>) {
            Object.assign(state, changes);
        },
        unsavedCaptureChanged(state, { payload: capture }: PayloadAction<UnsavedCapture>) {
            state.unsavedCaptures[capture.recordingId] = capture;
        },
        unsavedCaptureRemoved(state, { payload: recordingId }: PayloadAction<string>) {
            delete state.unsavedCaptures[recordingId];
        },
    },
});

export const { captureChanged, unsavedCaptureChanged, unsavedCaptureRemoved } = captureSlice.actions;

/** The recording that is being captured, paused or saved. Null when capture is idle. */
export function selectCaptureRecordingId(state: RootState): string | null {
    return state.capture.recordingId;
}

export interface ActiveCapture {
    recordingId: string;
    status: Exclude<CaptureStatus, 'idle' | 'starting'>;
    problem: CaptureProblem | null;
}

export const selectActiveCapture = createSelector(
    (state: RootState) => state.capture,
    ({ recordingId, status, problem }): ActiveCapture | null =>
        recordingId === null || status === 'idle' || status === 'starting' ? null : { recordingId, status, problem },
);
