import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { PartEndReason } from '~/platform/audio-recorder';
import { captureChanged, type CaptureProblem, type CaptureState, type CaptureStatus, type CaptureWarning } from '~/store/capture-slice';
import { recordingUpdated } from '~/store/recordings-slice';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';
import { dismissAlerts, showPausedAlert, showWarningAlert } from './capture-alerts';
import { refreshFreeBytes, refreshReadiness, requestReadiness } from './capture-readiness';
import { CaptureRecovery } from './capture-recovery';
import { CaptureSession } from './capture-session';
import { advanceMeterReading, EMPTY_METER_READING } from './level-meter';
import type { LiveAudio, LiveAudioRequest } from './live-audio';
import { PartMonitor } from './part-monitor';
import { saveCapture } from './save-capture';
import { EXHAUSTED_FREE_BYTES, hasFreeBytes } from './storage-limits';

/** A capture that fails with less audio than this is discarded. */
const MIN_PARTIAL_DURATION_MS = 1000;

/**
 * The capture state machine: idle → starting → recording ⇄ paused or failed → saving → idle.
 * Commands run one at a time, do nothing in a status that does not allow them, and report failures through the store instead of rejecting.
 * None waits for a timer, because Android suspends timers in the background.
 */
export class CaptureService {
    readonly meter = new ObservableValue(EMPTY_METER_READING);
    private readonly recovery: CaptureRecovery;
    private readonly commandMutex = new Mutex();
    private session: CaptureSession | null = null;
    private monitor: PartMonitor | null = null;

    constructor(private readonly core: CoreServices) {
        this.recovery = new CaptureRecovery(core);
    }

    /** Recovers unfinished captures, adopts unknown audio files and subscribes to events. Called once. */
    async start(): Promise<void> {
        const { recorder, lifecycle } = this.core.platform;
        await this.recovery.start();
        recorder.subscribeToPartEnd(reason => this.handlePartEnd(reason));
        lifecycle.subscribeToForeground(isForeground => {
            // The user may have freed space or granted the permission in another app.
            if (isForeground && this.canStartRecording()) void this.retryUnsavedCaptures();
        });
    }

    async startRecording(): Promise<void> {
        if (!this.canStartRecording()) return;
        this.updateState({ status: 'starting', problem: null });
        await this.commandMutex.runExclusive(async () => {
            const session = new CaptureSession(this.core);
            try {
                if (!(await requestReadiness(this.core))) return this.updateState({ status: 'idle' });
                await this.core.audioSession.acquireForCapture();
                await session.createRecording(this.getState().isLocalOnly);
                await this.openPart(session);
            } catch {
                return this.failCapture(session);
            }
            // Requested after the start, so that the prompt neither delays nor prevents the recording.
            this.core.platform.notifier.requestPermission().catch(noop);
        });
    }

    async pauseRecording(): Promise<void> {
        await this.runCommand(['recording'], session => this.pauseCapture(session, null));
    }

    /** Continues a paused or failed capture in a new part. */
    async resumeRecording(): Promise<void> {
        await this.runCommand(['paused', 'failed'], session => this.openPart(session).catch(() => this.failCapture(session)));
    }

    /** Resolves to the id of the recording, or to null when none was saved. */
    stopRecording(): Promise<string | null> {
        return this.runCommand(['recording', 'paused', 'failed'], async session => {
            this.monitor?.stop();
            this.updateState({ status: 'saving', problem: null });
            dismissAlerts(this.core);
            await session.stopRecorder();
            this.core.platform.haptics.playPattern('stop');
            const isSaved = await this.saveSession(session);
            await this.endSession({ status: 'idle', isLocalOnly: false });
            return isSaved ? session.recordingId : null;
        });
    }

    addBookmark(): void {
        if (this.session?.addBookmark()) this.core.platform.haptics.playPattern('mark');
    }

    /** Applies to the running capture, or to the next one while idle. */
    async setLocalOnly(isLocalOnly: boolean): Promise<void> {
        this.updateState({ isLocalOnly });
        if (this.getState().status === 'starting') await this.commandMutex.waitForUnlock();
        await this.session?.setLocalOnly(isLocalOnly);
    }

    async retryUnsavedCaptures(): Promise<void> {
        await this.recovery.saveUnsavedCaptures();
        await refreshReadiness(this.core);
    }

    /** Copies captured audio into a temporary file that the caller deletes. Null when no audio follows startMs or the capture has stopped. */
    async extractLiveAudio(request: LiveAudioRequest): Promise<LiveAudio | null> {
        return this.session?.recordingId === request.recordingId ? this.session.liveAudio.extractAudio(request) : null;
    }

    private canStartRecording(): boolean {
        return this.session === null && this.getState().status !== 'starting';
    }

    private runCommand<Result>(statuses: CaptureStatus[], command: (session: CaptureSession) => Promise<Result>): Promise<Result | null> {
        return this.commandMutex.runExclusive(() =>
            this.session && statuses.includes(this.getState().status) ? command(this.session) : null,
        );
    }

    private handlePartEnd(reason: PartEndReason): void {
        const endedPartPath = this.session?.manifest.getPartPaths().at(-1);
        void this.runCommand(['recording'], async session => {
            // The event waited behind commands that have since opened another part.
            if (endedPartPath && endedPartPath !== session.manifest.getPartPaths().at(-1)) return;
            showPausedAlert(this.core);
            if (reason === 'error') await this.failCapture(session);
            else await this.pauseCapture(session, reason === 'interrupted' ? 'interrupted' : null);
        });
    }

    private async openPart(session: CaptureSession): Promise<void> {
        const partPath = await session.openPart();
        this.session = session;
        this.enterStatus(session, 'recording', null);
        this.core.platform.haptics.playPattern('start');
        dismissAlerts(this.core);
        this.monitor = new PartMonitor(this.core.platform, partPath, {
            onLevel: levelDb => this.meter.setValue(advanceMeterReading(this.meter.getValue(), session.getElapsedMs(), levelDb)),
            onWarning: warning => this.showWarning(warning),
            onPartEnd: reason => this.handlePartEnd(reason),
        });
        this.monitor.start();
    }

    private async pauseCapture(session: CaptureSession, problem: 'interrupted' | null): Promise<void> {
        this.monitor?.stop();
        this.enterStatus(session, 'paused', problem);
        await session.closePart(problem ? 'call' : null);
        this.publishElapsedTime(session);
    }

    private async failCapture(session: CaptureSession): Promise<void> {
        this.monitor?.stop();
        await session.closePart('error');
        const problem = hasFreeBytes(await refreshFreeBytes(this.core), EXHAUSTED_FREE_BYTES) ? 'recorder-failed' : 'storage-full';
        if (session.getElapsedMs() >= MIN_PARTIAL_DURATION_MS) return this.enterStatus(session, 'failed', problem);
        session.liveAudio.close();
        await saveCapture(this.core, session.manifest, MIN_PARTIAL_DURATION_MS).catch(error =>
            this.recovery.keepUnsavedCapture(session.manifest, error),
        );
        await this.endSession({ status: 'failed', problem });
    }

    private async saveSession({ manifest }: CaptureSession): Promise<boolean> {
        try {
            const hasAudio = await saveCapture(this.core, manifest);
            if (!hasAudio) this.core.notices.showNotice({ message: this.core.i18n.t('captureProblem.nothingRecorded') });
            return hasAudio;
        } catch (error) {
            this.recovery.keepUnsavedCapture(manifest, error);
            return false;
        }
    }

    private async endSession(changes: Partial<CaptureState>): Promise<void> {
        // After a failure, AudioSession applies the playback mode again when playback needs it.
        await this.core.audioSession.releaseFromCapture().catch(noop);
        this.session = null;
        this.updateState({ recordingId: null, ...changes });
        this.meter.setValue(EMPTY_METER_READING);
    }

    private showWarning(warning: CaptureWarning | null): void {
        this.updateState({ problem: warning });
        if (warning) showWarningAlert(this.core, warning);
        else dismissAlerts(this.core);
    }

    private enterStatus(session: CaptureSession, status: 'recording' | 'paused' | 'failed', problem: CaptureProblem | null): void {
        this.publishElapsedTime(session);
        this.core.store.dispatch(recordingUpdated({ id: session.recordingId, changes: { recState: status } }));
        this.updateState({ status, problem, recordingId: session.recordingId });
    }

    private publishElapsedTime(session: CaptureSession): void {
        this.meter.setValue({ ...this.meter.getValue(), elapsedMs: session.getElapsedMs() });
    }

    private getState(): CaptureState {
        return this.core.store.getState().capture;
    }

    private updateState(changes: Partial<CaptureState>): void {
        this.core.store.dispatch(captureChanged(changes));
    }
}
