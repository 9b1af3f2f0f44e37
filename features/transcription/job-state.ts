import type { UnknownAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import type { Recording, TranscriptError } from '~/data/tables/recordings';
import { createTranscriptionJob, type TranscriptionJob } from '~/data/tables/transcription-jobs';
import { recordingUpdated, selectAllRecordings, selectRecording } from '~/store/recordings-slice';
import type { AppStore } from '~/store/store';
import {
    selectTranscriptionJob,
    transcriptionJobRemoved,
    transcriptionJobSaved,
    transcriptionJobUpdated,
} from '~/store/transcription-jobs-slice';
import type { CoreServices } from '../core-services';

export type JobOptions = Pick<TranscriptionJob, 'language' | 'engine' | 'modelId'>;

const MAX_CRASH_COUNT = 2;

export function createStateAction(
    recordingId: string,
    transcriptState: Exclude<Recording['transcriptState'], 'failed'>,
    otherChanges: Partial<Recording> = {},
): UnknownAction {
    return recordingUpdated({ id: recordingId, changes: { transcriptState, transcriptError: null, ...otherChanges } });
}

export function createFailureAction(recordingId: string, transcriptError: TranscriptError): UnknownAction {
    return recordingUpdated({ id: recordingId, changes: { transcriptState: 'failed', transcriptError } });
}

export function requireRecording(store: AppStore, recordingId: string): Recording {
    const recording = selectRecording(store.getState(), recordingId);
    if (!recording) throw new Error(`The store has no recording with id ${recordingId}`);
    return recording;
}

/** Resolves to the recording's job. A new job starts after the existing segments, such as those of a restored backup. */
export async function ensureJob({ store, transcripts }: CoreServices, recordingId: string): Promise<TranscriptionJob> {
    const existingJob = selectTranscriptionJob(store.getState(), recordingId);
    if (existingJob) return existingJob;
    const checkpointMs = (await transcripts.readSegments(recordingId)).at(-1)?.endMs ?? 0;
    const options = pick(requireRecording(store, recordingId), ['language', 'engine', 'modelId']);
    const job = createTranscriptionJob({ recordingId, ...options, checkpointMs });
    store.dispatch(transcriptionJobSaved(job));
    return job;
}

/** Called at launch. A job leaves the state 'running' before the app enters the background, so one found in it ended with a crash. */
export function recoverCrashedJobs(store: AppStore): void {
    for (const { id } of selectAllRecordings(store.getState()).filter(recording => recording.transcriptState === 'running')) {
        const crashCount = (selectTranscriptionJob(store.getState(), id)?.crashCount ?? 0) + 1;
        store.dispatch(transcriptionJobUpdated({ id, changes: { crashCount } }));
        store.dispatch(crashCount >= MAX_CRASH_COUNT ? createFailureAction(id, 'repeated-crash') : createStateAction(id, 'queued'));
    }
}

/** A first transcription keeps its segments and checkpoint, so it can continue later. A retranscription is discarded. */
export async function cancelJob({ store, transcripts }: CoreServices, recordingId: string): Promise<void> {
    const job = selectTranscriptionJob(store.getState(), recordingId);
    if (job?.isRetranscription) {
        const transcriptProgress = job.stateAfterCancel === 'done' ? 100 : 0;
        const actions = [createStateAction(recordingId, job.stateAfterCancel, { transcriptProgress }), transcriptionJobRemoved(job.id)];
        await transcripts.discardDraft(recordingId, actions);
    } else if (selectRecording(store.getState(), recordingId)?.transcriptState !== 'done') {
        store.dispatch(createStateAction(recordingId, 'none'));
    }
}

/** Queues a job from the start of the audio. It writes a draft when there is a transcript to keep meanwhile. */
export async function replaceJob({ store, transcripts }: CoreServices, recordingId: string, options: JobOptions): Promise<void> {
    const isRetranscription = (await transcripts.readSegments(recordingId)).length > 0;
    const previousJob = selectTranscriptionJob(store.getState(), recordingId);
    const isComplete = requireRecording(store, recordingId).transcriptState === 'done' || previousJob?.stateAfterCancel === 'done';
    const job = createTranscriptionJob({ recordingId, ...options, isRetranscription, stateAfterCancel: isComplete ? 'done' : 'none' });
    const changes = isRetranscription ? { transcriptProgress: 0 } : { transcriptProgress: 0, ...options };
    await transcripts.discardDraft(recordingId, [transcriptionJobSaved(job), createStateAction(recordingId, 'queued', changes)]);
}
