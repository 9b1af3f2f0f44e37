import type { CancelTimer } from '~/platform/clock';
import type { Platform } from '~/platform/platform';
import type { CaptureWarning } from '~/store/capture-slice';
import { BAR_DURATION_MS } from './level-meter';
import { hasFreeBytes, LOW_FREE_BYTES } from './storage-limits';

const BACKGROUND_POLL_INTERVAL_MS = 1000;
const HEALTH_CHECK_INTERVAL_MS = 1000;
const WARNING_DELAY_MS = 10_000;
/** Below the noise of any microphone. iOS reports digital silence as -120 or -160 dBFS. */
const DIGITAL_SILENCE_DB = -110;

export interface PartObserver {
    onLevel(levelDb: number): void;
    /** Called when the warning changes. */
    onWarning(warning: CaptureWarning | null): void;
    /** The recorder stopped without an event. */
    onRecorderStopped(): void;
}

/** Polls the recorder and its open part. It only observes, so capture is unaffected when Android suspends timers. */
export class PartMonitor {
    private cancelTimer: CancelTimer | null = null;
    private warning: CaptureWarning | null = null;
    private partBytes = 0;
    private lastGrowthMs: number;
    private lastHealthCheckMs: number;
    private silenceStartMs: number | null = null;

    constructor(
        private readonly platform: Platform,
        private readonly partPath: string,
        private readonly observer: PartObserver,
    ) {
        this.lastGrowthMs = platform.clock.getMonotonicMs();
        this.lastHealthCheckMs = this.lastGrowthMs;
    }

    start(): void {
        const { clock, lifecycle } = this.platform;
        this.cancelTimer = clock.startTimer(lifecycle.isForeground() ? BAR_DURATION_MS : BACKGROUND_POLL_INTERVAL_MS, () => {
            this.start();
            this.pollRecorder();
        });
    }

    stop(): void {
        this.cancelTimer?.();
        this.cancelTimer = null;
    }

    private pollRecorder(): void {
        const { levelDb } = this.platform.recorder.getStatus();
        const nowMs = this.platform.clock.getMonotonicMs();
        this.silenceStartMs = levelDb > DIGITAL_SILENCE_DB ? null : (this.silenceStartMs ?? nowMs);
        this.observer.onLevel(levelDb);
        if (nowMs - this.lastHealthCheckMs < HEALTH_CHECK_INTERVAL_MS) return;
        this.lastHealthCheckMs = nowMs;
        void this.checkHealth(nowMs);
    }

    private async checkHealth(nowMs: number): Promise<void> {
        const { files, recorder } = this.platform;
        // An unreadable part counts as one that has stopped growing.
        const partFile = await files.getFileInfo(this.partPath).catch(() => null);
        const freeBytes = await files.getFreeBytes().catch(() => null);
        if (!this.cancelTimer) return;
        if (!recorder.getStatus().isRecording) return this.observer.onRecorderStopped();

        if (partFile && partFile.sizeBytes > this.partBytes) {
            this.partBytes = partFile.sizeBytes;
            this.lastGrowthMs = this.platform.clock.getMonotonicMs();
        }
        const warning = this.findWarning(nowMs, freeBytes);
        if (warning === this.warning) return;
        this.warning = warning;
        this.observer.onWarning(warning);
    }

    private findWarning(nowMs: number, freeBytes: number | null): CaptureWarning | null {
        if (nowMs - this.lastGrowthMs >= WARNING_DELAY_MS) return 'stalled';
        if (nowMs - (this.silenceStartMs ?? nowMs) >= WARNING_DELAY_MS) return 'no-sound';
        return hasFreeBytes(freeBytes, LOW_FREE_BYTES) ? null : 'low-storage';
    }
}
