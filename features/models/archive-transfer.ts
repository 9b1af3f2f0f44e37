import { throwIfAborted } from '~/utils/throw-if-aborted';
import { appendRange, checkRemoteSize } from './archive-requests';
import { getArchiveSize, ModelDownloadError, type DownloadContext } from './download-context';

/** Delays after consecutive requests that made no progress. The download fails when they are used up. */
const RETRY_DELAYS_MS = [1000, 3000];
const MIN_ESTIMATE_INTERVAL_MS = 1000;

function createProgressReporter({ platform, model, reportProgress }: DownloadContext, startOffset: number): (offset: number) => void {
    const startMs = platform.clock.getMonotonicMs();
    return offset => {
        const elapsedMs = platform.clock.getMonotonicMs() - startMs;
        const canEstimate = elapsedMs >= MIN_ESTIMATE_INTERVAL_MS && offset > startOffset;
        const remainingMs = canEstimate ? (elapsedMs * (model.sizeBytes - offset)) / (offset - startOffset) : undefined;
        reportProgress({ phase: 'transferring', fraction: offset / model.sizeBytes, remainingMs });
    };
}

/** Resolves early when the download is aborted. */
function waitForRetry({ platform, signal }: DownloadContext, delayMs: number): Promise<void> {
    return new Promise(resolve => {
        const cancelTimer = platform.clock.startTimer(delayMs, finishWaiting);
        signal.addEventListener('abort', finishWaiting);
        function finishWaiting(): void {
            cancelTimer();
            signal.removeEventListener('abort', finishWaiting);
            resolve();
        }
    });
}

/** Extends the archive file to model.sizeBytes. Makes no request when it is already complete. */
export async function transferArchive(context: DownloadContext): Promise<void> {
    let offset = await getArchiveSize(context);
    const reportOffset = createProgressReporter(context, offset);
    // A server that ignores Range restarts the file, so only a new maximum counts as progress.
    let maxOffset = offset;
    let retryCount = 0;
    let isSizeChecked = false;

    reportOffset(offset);
    while (offset < context.model.sizeBytes) {
        try {
            if (!isSizeChecked) await checkRemoteSize(context);
            isSizeChecked = true;
            await appendRange(context, offset, reportOffset);
        } catch (error) {
            const isRetryable = error instanceof ModelDownloadError && error.code === 'unreachable';
            if (!isRetryable) throw error;
        }
        offset = await getArchiveSize(context);
        throwIfAborted(context.signal);
        if (offset > maxOffset) {
            maxOffset = offset;
            retryCount = 0;
        } else if (retryCount < RETRY_DELAYS_MS.length) {
            await waitForRetry(context, RETRY_DELAYS_MS[retryCount++]);
        } else {
            throw new ModelDownloadError('unreachable', `No progress beyond offset ${maxOffset} after ${retryCount} retries`);
        }
    }
}
