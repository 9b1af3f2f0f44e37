import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls in real time, and resolves to the first truthy result of predicate. */
export async function waitUntil<Result>(
    predicate: () => Promise<Result> | Result,
    timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Result>> {
    const deadlineMs = performance.now() + timeoutMs;
    for (;;) {
        const result = await predicate();
        if (result) return result;
        if (performance.now() > deadlineMs) throw new Error(`predicate was not met within timeoutMs ${timeoutMs}: ${predicate}`);
        await setTimeout(POLL_INTERVAL_MS);
    }
}
