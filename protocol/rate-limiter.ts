import type { Clock } from '~/platform/clock';
import { RATE_LIMIT_PERIOD_MS } from './limits';

/** Allows maxEventCount events in any period of RATE_LIMIT_PERIOD_MS. */
export class RateLimiter {
    private eventTimesMs: number[] = [];

    constructor(
        private readonly clock: Clock,
        private readonly maxEventCount: number,
    ) {}

    isLimitReached(): boolean {
        const periodStartMs = this.clock.getMonotonicMs() - RATE_LIMIT_PERIOD_MS;
        return this.eventTimesMs.filter(timeMs => timeMs > periodStartMs).length >= this.maxEventCount;
    }

    recordEvent(): void {
        this.eventTimesMs = [...this.eventTimesMs, this.clock.getMonotonicMs()].slice(-this.maxEventCount);
    }

    clearEvents(): void {
        this.eventTimesMs = [];
    }
}
