export type CancelTimer = () => void;

export interface Clock {
    /** Milliseconds since the Unix epoch. Jumps when the user changes the system time. */
    getEpochMs(): number;
    /** Milliseconds since an arbitrary origin. Never decreases. */
    getMonotonicMs(): number;
    /** Android suspends timers while the app is in the background, even with a delayMs of 0. */
    startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    startTimer(delayMs, callback) {
        const timerId = setTimeout(callback, delayMs);
        return () => clearTimeout(timerId);
    },
};
