import { noop } from 'es-toolkit';
import type { Platform } from '~/platform/platform';
import type { CaptureStatus } from '~/store/capture-slice';
import { watchState } from '~/store/watch-state';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';
import type { EngineChoice } from '../models/engine-selection';
import type { EngineProvider } from './engine-provider';
import { ensureJob } from './job-state';
import { createLiveSource, type LiveAudioExtractor } from './pipeline/audio-sources';
import { waitForEvent } from './pipeline/cancellation';
import { transcribeAudio } from './pipeline/transcribe-audio';

/** 'unsupported' and 'failed' last until the capture ends. The recording is then transcribed from the checkpoint as usual. */
type LiveStatus = 'running' | 'unsupported' | 'failed';

interface LiveRun {
    recordingId: string;
    /** Abandons the current window. */
    signal: AbortSignal;
    /** Also aborted at Stop, which ends the reading of audio but lets the current window finish. */
    sourceSignal: AbortSignal;
}

/** The system ends the capture with the process when memory runs out, so the margin is far larger than for a saved recording. */
const MIN_MEMORY_TO_WEIGHT_RATIO = 16;

function canRunDuringCapture({ systemRecognizer, device }: Platform, choice: EngineChoice): boolean {
    if (choice.engine === 'system') return systemRecognizer.canRunDuringCapture;
    return choice.model.weightBytes * MIN_MEMORY_TO_WEIGHT_RATIO <= device.totalMemoryBytes;
}

/** Advances the job of the running capture. It leaves transcriptState to FileJobRunner, which continues the job after Stop. */
export class LiveJobRunner {
    /** Describes the latest capture that had a live job. */
    readonly state = new ObservableValue<{ recordingId: string; status: LiveStatus } | null>(null);

    constructor(
        private readonly core: CoreServices,
        private readonly engines: EngineProvider,
        private readonly capture: LiveAudioExtractor,
    ) {}

    canRunJob(recordingId: string): boolean {
        return (this.getStatus(recordingId) ?? 'running') === 'running';
    }

    /** Resolves once the capture is saved, the job is aborted, or it cannot continue. Never rejects. */
    async runJob(recordingId: string, signal: AbortSignal): Promise<void> {
        const sourceController = new AbortController();
        const abortSourceAfterStop = (): void => {
            if (!['recording', 'paused'].includes(this.getCaptureStatus())) sourceController.abort();
        };
        abortSourceAfterStop();
        const unsubscribe = this.core.store.subscribe(abortSourceAfterStop);
        signal.addEventListener('abort', () => sourceController.abort());
        const run = { recordingId, signal, sourceSignal: sourceController.signal };
        try {
            const job = await ensureJob(this.core, recordingId);
            await this.engines.runWithEngine(job, run.sourceSignal, choice => this.followCapture(run, choice));
        } catch {
            const status = this.getStatus(recordingId) === 'running' ? 'failed' : 'unsupported';
            if (!run.sourceSignal.aborted) this.state.setValue({ recordingId, status });
        }
        unsubscribe();
        // Keeps the queue busy, and so the model loaded, until the saved recording's job can start.
        await this.waitWhileCaptureStatus('saving', signal).catch(noop);
    }

    private async followCapture({ recordingId, signal, sourceSignal }: LiveRun, choice: EngineChoice): Promise<void> {
        const { platform } = this.core;
        const isSupported = canRunDuringCapture(platform, choice);
        this.state.setValue({ recordingId, status: isSupported ? 'running' : 'unsupported' });
        if (!isSupported) return;
        const recognizer = this.engines.getRecognizer(choice);
        const isPaused = (): boolean => this.getCaptureStatus() === 'paused';
        const readAudio = createLiveSource({ platform, capture: this.capture, recordingId, isPaused, signal: sourceSignal });
        while (!sourceSignal.aborted) {
            const job = await ensureJob(this.core, recordingId);
            await transcribeAudio(this.core, { job, readAudio, recognizer, language: choice.language, signal });
            await this.waitWhileCaptureStatus('paused', sourceSignal);
        }
    }

    private getStatus(recordingId: string): LiveStatus | null {
        const state = this.state.getValue();
        return state?.recordingId === recordingId ? state.status : null;
    }

    private getCaptureStatus(): CaptureStatus {
        return this.core.store.getState().capture.status;
    }

    private async waitWhileCaptureStatus(status: CaptureStatus, signal: AbortSignal): Promise<void> {
        if (this.getCaptureStatus() !== status) return;
        await waitForEvent(listener => watchState(this.core.store, state => state.capture.status, listener), signal);
    }
}
