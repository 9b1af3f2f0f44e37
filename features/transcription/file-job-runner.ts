import type { TranscriptError } from '~/data/tables/recordings';
import { AudioDecodeError } from '~/platform/audio-decoder';
import { StorageFullError } from '~/platform/file-storage';
import { RecognitionError } from '~/platform/speech-recognizer';
import { CommitError } from '~/store/persistence';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';
import type { EngineChoice } from '../models/engine-selection';
import { completeJob } from './complete-job';
import type { EngineProvider } from './engine-provider';
import { cancelJob, createFailureAction, createStateAction, ensureJob, requireRecording } from './job-state';
import { createFileSource } from './pipeline/audio-sources';
import { rejectOnAbort, throwIfAborted } from './pipeline/cancellation';
import { transcribeAudio } from './pipeline/transcribe-audio';

function classifyError(error: unknown): TranscriptError {
    if (error instanceof AudioDecodeError) return 'audio-unreadable';
    if (error instanceof StorageFullError || error instanceof CommitError) return 'storage-full';
    if (error instanceof RecognitionError && error.code === 'language-unavailable') return 'needs-model';
    if (error instanceof RecognitionError && error.code === 'permission-denied') return 'permission-denied';
    return 'engine-failed';
}

/** Stays below 100 until the job is done, because a file can be longer than its declared duration. */
function getProgressPercent(checkpointMs: number, durationMs: number): number {
    return Math.min(99, Math.floor((100 * checkpointMs) / Math.max(1, durationMs)));
}

/** Transcribes the audio file of a saved recording. */
export class FileJobRunner {
    /** The estimated time until the running job is done. Null before its first checkpoint. */
    readonly remainingMs = new ObservableValue<number | null>(null);

    constructor(
        private readonly core: CoreServices,
        private readonly engines: EngineProvider,
    ) {}

    /** Takes transcriptState through 'running' to 'done' or 'failed'. An abort returns it to 'queued' synchronously. Never rejects. */
    async runJob(recordingId: string, signal: AbortSignal): Promise<void> {
        const { store } = this.core;
        signal.addEventListener('abort', () => {
            const isRunning = selectRecording(store.getState(), recordingId)?.transcriptState === 'running';
            if (isRunning) store.dispatch(createStateAction(recordingId, 'queued'));
        });
        try {
            const { audioPath } = requireRecording(store, recordingId);
            if (audioPath === null) return await cancelJob(this.core, recordingId);
            const job = await ensureJob(this.core, recordingId);
            const lastChoice = await this.engines.runWithEngine(job, signal, choice =>
                this.transcribeFile(recordingId, audioPath, choice, signal),
            );
            throwIfAborted(signal);
            await completeJob(this.core, job, lastChoice);
        } catch (error) {
            if (!signal.aborted) store.dispatch(createFailureAction(recordingId, classifyError(error)));
        } finally {
            this.remainingMs.setValue(null);
        }
    }

    private async transcribeFile(recordingId: string, audioPath: string, choice: EngineChoice, signal: AbortSignal): Promise<void> {
        const { platform, store, persistence } = this.core;
        const job = await ensureJob(this.core, recordingId);
        const { durationMs } = requireRecording(store, recordingId);
        throwIfAborted(signal);
        const recognizer = this.engines.getRecognizer(choice);
        store.dispatch(createStateAction(recordingId, 'running', { transcriptProgress: getProgressPercent(job.checkpointMs, durationMs) }));
        // A crash is counted only when the state 'running' was durable before it.
        await rejectOnAbort(persistence.waitForCommit(), signal);

        const startedAtMs = platform.clock.getMonotonicMs();
        const reportProgress = (checkpointMs: number): void => {
            const elapsedMsPerAudioMs = (platform.clock.getMonotonicMs() - startedAtMs) / (checkpointMs - job.checkpointMs);
            this.remainingMs.setValue(Math.max(0, durationMs - checkpointMs) * elapsedMsPerAudioMs);
            const transcriptProgress = getProgressPercent(checkpointMs, durationMs);
            store.dispatch(recordingUpdated({ id: recordingId, changes: { transcriptProgress } }));
        };
        const readAudio = createFileSource(platform.decoder, audioPath, signal);
        await transcribeAudio(this.core, { job, readAudio, recognizer, language: choice.language, signal, onCheckpoint: reportProgress });
    }
}
