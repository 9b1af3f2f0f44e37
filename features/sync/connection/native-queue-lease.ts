import type { Mutex } from 'async-mutex';
import type { Clock } from '~/platform/clock';

/** How long a transfer holds the mutex before it lets one inference run. */
export const TIME_SLICE_MS = 10_000;
/** A ping starts waiting within PING_INTERVAL_MS of an inference, so this elapses before either side's RECEIVE_TIMEOUT_MS. */
export const LONG_WAIT_MS = 8000;
/** A desktop on the local network answers sooner. An absent one takes the whole connect timeout, at every search. */
const MAX_IDLE_HOLD_MS = 1000;

/** Holds nativeQueueMutex while any sync operation runs. Sync operations share the lease and do not block each other. */
export class NativeQueueLease {
    private holderCount = 0;
    private acquisition: Promise<void> | null = null;
    private sliceStartMs = 0;

    /** @param onLongWait Called when the mutex has been unavailable for LONG_WAIT_MS, during which no heartbeat can be sent. */
    constructor(
        private readonly mutex: Mutex,
        private readonly clock: Clock,
        private readonly onLongWait: () => void,
    ) {}

    async runWithLease<Result>(operation: () => Promise<Result>): Promise<Result> {
        await this.addHolder();
        try {
            return await operation();
        } finally {
            this.removeHolder();
        }
    }

    /** Call inside runWithLease. */
    async yieldAfterTimeSlice(): Promise<void> {
        if (this.clock.getMonotonicMs() - this.sliceStartMs < TIME_SLICE_MS) return;
        this.removeHolder();
        await this.addHolder();
    }

    /** Lets inferences run once operation has been pending for MAX_IDLE_HOLD_MS. Call inside runWithLease. */
    async yieldWhilePending<Result>(operation: Promise<Result>): Promise<Result> {
        let hasYielded = false;
        const cancelTimer = this.clock.startTimer(MAX_IDLE_HOLD_MS, () => {
            hasYielded = true;
            this.removeHolder();
        });
        try {
            return await operation;
        } finally {
            cancelTimer();
            if (hasYielded) await this.addHolder();
        }
    }

    private addHolder(): Promise<void> {
        this.holderCount++;
        this.acquisition ??= this.acquireMutex();
        return this.acquisition;
    }

    private removeHolder(): void {
        this.holderCount--;
        if (this.holderCount > 0) return;
        this.acquisition = null;
        this.mutex.release();
    }

    private async acquireMutex(): Promise<void> {
        const cancelTimer = this.clock.startTimer(LONG_WAIT_MS, this.onLongWait);
        await this.mutex.acquire();
        cancelTimer();
        this.sliceStartMs = this.clock.getMonotonicMs();
    }
}
