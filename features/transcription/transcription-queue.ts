import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { selectAllSpeechModels } from '~/store/speech-models-slice';
import type { RootState } from '~/store/store';
import { transcriptionJobUpdated } from '~/store/transcription-jobs-slice';
import { watchState } from '~/store/watch-state';
import type { CoreServices } from '../core-services';
import { EngineProvider } from './engine-provider';
import { FileJobRunner } from './file-job-runner';
import { selectCurrentJob, type SelectedJob } from './job-selection';
import { cancelJob, createStateAction, recoverCrashedJobs, replaceJob, requireRecording, type JobOptions } from './job-state';
import { LiveJobRunner } from './live-job-runner';
import type { LiveAudioExtractor } from './pipeline/audio-sources';
import { requeueForEngine, requeueForPermission } from './requeue-waiting-recordings';

function selectReadyModelCount(state: RootState): number {
    return selectAllSpeechModels(state).filter(model => model.state === 'ready').length;
}

/** Runs one transcription job at a time, in the foreground only. The commands show their own errors. */
export class TranscriptionQueue {
    readonly remainingMs: FileJobRunner['remainingMs'];
    readonly liveState: LiveJobRunner['state'];

    private readonly engines: EngineProvider;
    private readonly fileRunner: FileJobRunner;
    private readonly liveRunner: LiveJobRunner;
    /** No job starts while a command holds it. */
    private readonly commandMutex = new Mutex();
    private activeRun: { recordingId: string; controller: AbortController } | null = null;
    private runCompletion = Promise.resolve();

    constructor(
        private readonly core: CoreServices,
        capture: LiveAudioExtractor,
    ) {
        this.engines = new EngineProvider(core);
        this.fileRunner = new FileJobRunner(core, this.engines);
        this.liveRunner = new LiveJobRunner(core, this.engines, capture);
        this.remainingMs = this.fileRunner.remainingMs;
        this.liveState = this.liveRunner.state;
    }

    /** Runs every recording whose transcriptState is or becomes 'queued'. */
    start(): void {
        const { store, platform } = this.core;
        recoverCrashedJobs(store);
        store.subscribe(() => this.scheduleJobs());
        platform.lifecycle.subscribeToForeground(isForeground => {
            if (isForeground) {
                this.engines.clearUnavailableSystemTags();
                this.requeueWaitingRecordings();
            }
            this.scheduleJobs();
        });
        watchState(store, selectReadyModelCount, () => this.requeueWaitingRecordings());
        this.requeueWaitingRecordings();
        this.scheduleJobs();
    }

    /** Queues a recording that is not transcribed, or whose job failed or was cancelled. The job continues from its checkpoint. */
    queueRecording(recordingId: string): Promise<void> {
        const { store } = this.core;
        return this.runCommand(async () => {
            if (!['none', 'failed'].includes(requireRecording(store, recordingId).transcriptState)) return;
            this.engines.clearUnavailableSystemTags();
            store.dispatch(transcriptionJobUpdated({ id: recordingId, changes: { crashCount: 0 } }));
            store.dispatch(createStateAction(recordingId, 'queued'));
        });
    }

    cancelTranscription(recordingId: string): Promise<void> {
        return this.runCommand(async () => {
            await this.stopRun(recordingId);
            await cancelJob(this.core, recordingId);
        });
    }

    /** Transcribes again from the start. The current transcript stays until the new one is complete. */
    retranscribe(recordingId: string, options: JobOptions): Promise<void> {
        return this.runCommand(async () => {
            await this.stopRun(recordingId);
            this.engines.clearUnavailableSystemTags();
            await replaceJob(this.core, recordingId, options);
        });
    }

    /** Asks for the microphone permission, or opens the system settings when the system no longer asks. */
    requestRecognizerPermission(): Promise<void> {
        const { permissions } = this.core.platform;
        return this.runCommand(async () => {
            if ((await permissions.getMicrophonePermission()) === 'denied') await permissions.openSystemSettings();
            else await permissions.requestMicrophonePermission();
            await requeueForPermission(this.core);
        });
    }

    /** Queues the failed recordings whose missing model, language pack or permission is now available. */
    requeueWaitingRecordings(): void {
        // After a rejection the recordings keep their error message and its button.
        Promise.all([requeueForEngine(this.core, this.engines), requeueForPermission(this.core)]).catch(noop);
    }

    private async runCommand(command: () => Promise<void>): Promise<void> {
        const { notices, i18n } = this.core;
        await this.commandMutex.runExclusive(command).catch(() => notices.showNotice({ message: i18n.t('transcription.commandFailed') }));
        this.scheduleJobs();
    }

    private getRunnableJob(): SelectedJob | null {
        const { store, platform } = this.core;
        // iOS can terminate a background app for CPU use, and a capture with it.
        const job = platform.lifecycle.isForeground() ? selectCurrentJob(store.getState()) : null;
        return job?.isLive && !this.liveRunner.canRunJob(job.recordingId) ? null : job;
    }

    /** Aborts a run that should no longer be running. Without a run, it starts the next one. */
    private scheduleJobs(): void {
        const job = this.getRunnableJob();
        const isModelDeleted = this.engines.isLoadedModelDeleted();
        if (this.activeRun) {
            if (job?.recordingId !== this.activeRun.recordingId || isModelDeleted) this.activeRun.controller.abort();
            return;
        }
        if (!job || isModelDeleted) this.engines.releaseModel();
        if (job && !this.commandMutex.isLocked()) this.runCompletion = this.runJob(job);
    }

    private async runJob({ recordingId, isLive }: SelectedJob): Promise<void> {
        const controller = new AbortController();
        this.activeRun = { recordingId, controller };
        await (isLive ? this.liveRunner : this.fileRunner).runJob(recordingId, controller.signal);
        this.activeRun = null;
        this.scheduleJobs();
    }

    private async stopRun(recordingId: string): Promise<void> {
        if (this.activeRun?.recordingId !== recordingId) return;
        this.activeRun.controller.abort();
        await this.runCompletion;
    }
}
