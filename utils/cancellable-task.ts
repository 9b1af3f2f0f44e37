import { sum } from 'es-toolkit';
import type { SystemUi } from '~/platform/system';
import { ObservableValue } from './observable-value';

/** Takes a fraction from 0 to 1. Throws once the task is cancelled, so each call is a cancellation point. */
export type ReportProgress = (fraction: number) => void;

class CancellationError extends Error {
    override readonly name = 'CancellationError';
}

/** Maps the progress of one step to the range from startFraction to endFraction. */
export function scaleProgress(reportProgress: ReportProgress, startFraction: number, endFraction: number): ReportProgress {
    return fraction => reportProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Processes items in order. Each gets a share of the progress that is proportional to its byte count. */
export async function mapWithProgress<Item, Result>(
    items: Item[],
    { getByteCount, reportProgress }: { getByteCount(item: Item): number; reportProgress: ReportProgress },
    processItem: (item: Item, reportItemProgress: ReportProgress) => Promise<Result>,
): Promise<Result[]> {
    const weights = items.map(item => Math.max(1, getByteCount(item)));
    const totalWeight = sum(weights);
    const results: Result[] = [];
    let startFraction = 0;
    for (const [index, item] of items.entries()) {
        const endFraction = startFraction + weights[index] / totalWeight;
        results.push(await processItem(item, scaleProgress(reportProgress, startFraction, endFraction)));
        reportProgress(endFraction);
        startFraction = endFraction;
    }
    return results;
}

/** Tracks one long operation at a time. It keeps the screen on, because iOS suspends the app when the phone locks. */
export class CancellableTask {
    /** Null while no operation is running. */
    readonly percent = new ObservableValue<number | null>(null);
    private isCancelled = false;

    constructor(private readonly systemUi: SystemUi) {}

    /** Resolves to null when the operation has stopped at a cancellation point. */
    async runOperation<Result>(operation: (reportProgress: ReportProgress) => Promise<Result>): Promise<Result | null> {
        const allowScreenLock = this.systemUi.keepScreenAwake();
        this.isCancelled = false;
        this.percent.setValue(0);
        try {
            return await operation(fraction => this.reportProgress(fraction));
        } catch (error) {
            if (error instanceof CancellationError) return null;
            throw error;
        } finally {
            this.percent.setValue(null);
            allowScreenLock();
        }
    }

    cancelOperation(): void {
        this.isCancelled = true;
    }

    private reportProgress(fraction: number): void {
        if (this.isCancelled) throw new CancellationError('The operation was cancelled');
        this.percent.setValue(Math.round(100 * fraction));
    }
}
