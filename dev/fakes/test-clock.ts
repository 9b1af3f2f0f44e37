import { minBy } from 'es-toolkit';
import { systemClock, type CancelTimer, type Clock } from '~/platform/clock';
import type { AppLifecycle } from '~/platform/system';

interface Timer {
    dueMs: number;
    callback(): void;
    runsInBackground: boolean;
}

/** Follows real time and can jump ahead. Like Android, it suspends timers while the app is in the background. */
export class TestClock implements Clock {
    private readonly timers = new Set<Timer>();
    private readonly realOriginMs = systemClock.getMonotonicMs();
    private epochOriginMs = systemClock.getEpochMs();
    private advancedMs = 0;
    private frozenElapsedMs: number | null = null;
    private isDisposed = false;
    private cancelRealTimer: CancelTimer | null = null;

    constructor(private readonly lifecycle: AppLifecycle) {
        lifecycle.subscribeToForeground(() => this.scheduleRealTimer());
    }

    /** The number of startTimer calls that have neither fired nor been cancelled. */
    get pendingTimerCount(): number {
        return [...this.timers].filter(timer => !timer.runsInBackground).length;
    }

    readonly getEpochMs = (): number => this.epochOriginMs + this.getMonotonicMs();

    readonly getMonotonicMs = (): number => this.getRealElapsedMs() + this.advancedMs;

    readonly startTimer = (delayMs: number, callback: () => void): CancelTimer => this.addTimer(delayMs, callback, false);

    /** Starts a timer that also runs in the background, for stand-ins of native code. */
    startNativeTimer(delayMs: number, callback: () => void): CancelTimer {
        return this.addTimer(delayMs, callback, true);
    }

    /** Jumps ahead and fires the due timers synchronously, in order. Promise callbacks run only after it returns. */
    advance(durationMs: number): void {
        const targetMs = this.getMonotonicMs() + durationMs;
        for (let timer = this.findNextTimer(); timer && timer.dueMs <= targetMs; timer = this.findNextTimer()) {
            this.timers.delete(timer);
            this.jumpTo(timer.dueMs);
            timer.callback();
        }
        this.jumpTo(targetMs);
        this.scheduleRealTimer();
    }

    /** Stops following real time, so that only advance moves the clock. */
    freeze(): void {
        this.frozenElapsedMs = this.getRealElapsedMs();
    }

    /** Changes the system time without affecting timers. */
    setEpochMs(epochMs: number): void {
        this.epochOriginMs = epochMs - this.getMonotonicMs();
    }

    /** No timer fires after this call, including timers that start later. */
    dispose(): void {
        this.isDisposed = true;
        this.scheduleRealTimer();
    }

    private getRealElapsedMs(): number {
        return this.frozenElapsedMs ?? Math.floor(systemClock.getMonotonicMs() - this.realOriginMs);
    }

    private jumpTo(monotonicMs: number): void {
        this.advancedMs += Math.max(0, monotonicMs - this.getMonotonicMs());
    }

    private addTimer(delayMs: number, callback: () => void, runsInBackground: boolean): CancelTimer {
        const timer = { dueMs: this.getMonotonicMs() + Math.ceil(delayMs), callback, runsInBackground };
        this.timers.add(timer);
        this.scheduleRealTimer();
        return () => {
            this.timers.delete(timer);
            this.scheduleRealTimer();
        };
    }

    private findNextTimer(): Timer | undefined {
        if (this.isDisposed) return undefined;
        const runnableTimers = [...this.timers].filter(timer => timer.runsInBackground || this.lifecycle.isForeground());
        return minBy(runnableTimers, timer => timer.dueMs);
    }

    private scheduleRealTimer(): void {
        this.cancelRealTimer?.();
        const timer = this.findNextTimer();
        this.cancelRealTimer = timer
            ? systemClock.startTimer(Math.max(0, timer.dueMs - this.getMonotonicMs()), () => this.advance(0))
            : null;
    }
}
