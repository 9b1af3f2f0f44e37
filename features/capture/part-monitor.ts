import { noop } from 'es-toolkit';
import type { PartEndReason } from '~/platform/audio-recorder';
import type { CancelTimer } from '~/platform/clock';
import type { Platform } from '~/platform/platform';
import type { Unsubscribe } from '~/platform/unsubscribe';
import type { CaptureWarning } from '~/store/capture-slice';
import { BAR_DURATION_MS } from './level-meter';
import { EXHAUSTED_FREE_BYTES, hasFreeBytes, LOW_FREE_BYTES } from './storage-limits';

const BACKGROUND_POLL_INTERVAL_MS = 1000;
const HEALTH_CHECK_INTERVAL_MS = 1000;
const WARNING_DELAY_MS = 10_000;
/** Below the noise of any microphone. iOS reports digital silence as -120 or -160 dBFS. */
const DIGITAL_SILENCE_DB = -110;

export interface PartObserver {
    onLevel(levelDb: number): void;
    /** Called when the warning changes. */
    onWarning(warning: CaptureWarning | null): void;
    /** The recorder stopped, or can no longer write, without an event. */
    onPartEnd(reason: PartEndReason): void;
}

/** Polls the recorder and its open part from a timer, and from the recorder's heartbeat while Android suspends timers. */
export class PartMonitor {
    private cancelTimer: CancelTimer = noop;
    private unsubscribeFromHeartbeat: Unsubscribe = noop;
    private isStopped = false;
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
        this.schedulePoll();
        this.unsubscribeFromHeartbeat = this.platform.recorder.subscribeToHeartbeat(() => {
            if (this.isHealthCheckDue()) this.pollRecorder();
        });
    }

    stop(): void {
        this.isStopped = true;
        this.cancelTimer();
        this.unsubscribeFromHeartbeat();
    }

    private schedulePoll(): void {
        const { clock, lifecycle } = this.platform;
        this.cancelTimer = clock.startTimer(lifecycle.isForeground() ? BAR_DURATION_MS : BACKGROUND_POLL_INTERVAL_MS, () => {
            this.schedulePoll();
            this.pollRecorder();
        });
    }

    private isHealthCheckDue(): boolean {
        return this.platform.clock.getMonotonicMs() - this.lastHealthCheckMs >= HEALTH_CHECK_INTERVAL_MS;
    }

    private pollRecorder(): void {
        const { levelDb } = this.platform.recorder.getStatus();
        const nowMs = this.platform.clock.getMonotonicMs();
        this.silenceStartMs = levelDb > DIGITAL_SILENCE_DB ? null : (this.silenceStartMs ?? nowMs);
        this.observer.onLevel(levelDb);
        if (!this.isHealthCheckDue()) return;
        this.lastHealthCheckMs = nowMs;
        void this.checkHealth(nowMs);
    }

    private async checkHealth(nowMs: number): Promise<void> {
        const { files, recorder } = this.platform;
        // An unreadable part counts as one that has stopped growing.
        const partFile = await files.getFileInfo(this.partPath).catch(() => null);
        const freeBytes = await files.getFreeBytes().catch(() => null);
        if (this.isStopped) return;
        const hasGrown = partFile !== null && partFile.sizeBytes > this.partBytes;
        if (!hasGrown && !hasFreeBytes(freeBytes, EXHAUSTED_FREE_BYTES)) return this.observer.onPartEnd('error');
        if (!recorder.getStatus().isRecording) return this.observer.onPartEnd('interrupted');

        if (hasGrown) {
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
