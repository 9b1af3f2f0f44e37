import { createSelector } from '@reduxjs/toolkit';
import { maxBy } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import { isInLibrary, selectAllRecordings } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';

export interface SelectedJob {
    recordingId: string;
    isLive: boolean;
}

function isPending(recording: Recording): boolean {
    return (recording.transcriptState === 'queued' || recording.transcriptState === 'running') && isInLibrary(recording);
}

/** The newest capture goes first, because the user is waiting for it. Imports follow in the order in which they were added. */
const selectFirstPendingRecording = createSelector(selectAllRecordings, recordings => {
    const pendingRecordings = recordings.filter(isPending);
    const capturedRecordings = pendingRecordings.filter(recording => recording.source === 'recorded');
    return maxBy(capturedRecordings, recording => recording.createdAt) ?? pendingRecordings.at(0);
});

export function selectIsCaptureActive({ capture }: RootState): boolean {
    return capture.status !== 'idle' && capture.status !== 'failed';
}

/** Returns the job that should be running now. During a capture that is its live job or none. */
export function selectCurrentJob(state: RootState): SelectedJob | null {
    if (selectIsCaptureActive(state)) {
        const { recordingId, status } = state.capture;
        return recordingId !== null && status !== 'starting' && state.settings.isLiveTranscriptEnabled
            ? { recordingId, isLive: true }
            : null;
    }
    const recording = selectFirstPendingRecording(state);
    return recording ? { recordingId: recording.id, isLive: false } : null;
}
