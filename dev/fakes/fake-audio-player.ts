import { clamp } from 'es-toolkit';
import type { AudioPlayer, PlayerStatus } from '~/platform/audio-player';
import type { CancelTimer, Clock } from '~/platform/clock';
import { Emitter } from './emitter';

const STATUS_INTERVAL_MS = 100;

/** A silent player whose position follows a clock. */
export class FakeAudioPlayer implements AudioPlayer {
    loadedPath: string | null = null;
    state: PlayerStatus['state'] = 'paused';
    rate = 1;
    /** Null while the lock screen has no controls. */
    lockScreenTitle: string | null = null;
    readonly seekPositionsMs: number[] = [];

    private readonly statuses = new Emitter<PlayerStatus>();
    readonly subscribeToStatus = this.statuses.subscribe;
    private durationMs = 0;
    private reportedPositionMs = 0;
    private reportedAtMs = 0;
    private cancelTimer: CancelTimer | null = null;

    /** @param readDurationMs Rejects for a file that cannot be played. */
    constructor(
        private readonly clock: Clock,
        private readonly readDurationMs: (path: string) => Promise<number | null>,
    ) {}

    get positionMs(): number {
        const elapsedMs = this.state === 'playing' ? this.clock.getMonotonicMs() - this.reportedAtMs : 0;
        return Math.min(this.durationMs, this.reportedPositionMs + elapsedMs * this.rate);
    }

    async loadFile(path: string): Promise<void> {
        this.durationMs = (await this.readDurationMs(path)) ?? Infinity;
        this.loadedPath = path;
        this.reportStatus('paused', 0);
    }

    play(): void {
        if (this.loadedPath !== null) this.reportStatus('playing');
    }

    pause(): void {
        if (this.state === 'playing') this.reportStatus('paused');
    }

    async seekTo(positionMs: number): Promise<void> {
        if (this.loadedPath === null) return;
        this.seekPositionsMs.push(positionMs);
        this.reportStatus(this.state === 'ended' ? 'paused' : this.state, clamp(positionMs, 0, this.durationMs));
    }

    setRate(rate: number): void {
        if (!(rate >= 0.5 && rate <= 2)) throw new RangeError(`rate ${rate} is outside the range from 0.5 to 2`);
        if (this.state === 'playing') this.reportStatus('playing');
        this.rate = rate;
    }

    showLockScreenControls(title: string): void {
        if (this.loadedPath !== null) this.lockScreenTitle = title;
    }

    releaseFile(): void {
        this.cancelTimer?.();
        this.loadedPath = null;
        this.lockScreenTitle = null;
        this.state = 'paused';
        this.reportedPositionMs = 0;
    }

    failPlayback(): void {
        this.reportStatus('failed');
    }

    private reportStatus(state: PlayerStatus['state'], positionMs = this.positionMs): void {
        this.state = state === 'playing' && positionMs >= this.durationMs ? 'ended' : state;
        this.reportedPositionMs = positionMs;
        this.reportedAtMs = this.clock.getMonotonicMs();
        this.cancelTimer?.();
        if (this.state === 'playing') this.cancelTimer = this.clock.startTimer(STATUS_INTERVAL_MS, () => this.reportStatus('playing'));
        this.statuses.emit({ state: this.state, positionMs });
    }
}
