import type { HttpRequest, HttpResponse } from '~/platform/network';
import { concatBytes } from '~/utils/bytes';
import { throwIfAborted } from '~/utils/throw-if-aborted';
import { ModelDownloadError, type DownloadContext } from './download-context';

export const STALL_TIMEOUT_MS = 30_000;
/** Bounds memory use, because expo/fetch on Android buffers a response without backpressure. */
export const MAX_RANGE_BYTES = 8 * 1024 * 1024;
/** Network chunks can be as small as 8 KiB, and each append opens the file. */
const MIN_WRITE_BYTES = 128 * 1024;

/** Requests the catalog URL each time, because the URL that it redirects to expires. Closes the connection after handleResponse. */
async function sendArchiveRequest(
    context: DownloadContext,
    { method, headers }: Pick<HttpRequest, 'method' | 'headers'>,
    handleResponse: (response: HttpResponse) => Promise<void> | void,
): Promise<void> {
    await context.checkConnection();
    throwIfAborted(context.signal);
    const { platform, model, signal } = context;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();

    async function awaitWithTimeout<Result>(operation: Promise<Result>): Promise<Result> {
        const cancelTimer = platform.clock.startTimer(STALL_TIMEOUT_MS, abortRequest);
        try {
            return await operation;
        } catch (cause) {
            throw new ModelDownloadError('unreachable', `${method} ${model.url} failed or timed out`, { cause });
        } finally {
            cancelTimer();
        }
    }

    signal.addEventListener('abort', abortRequest);
    try {
        const request = { url: model.url, method, headers: { ...headers, 'Accept-Encoding': 'identity' }, signal: controller.signal };
        const response = await awaitWithTimeout(platform.http.sendRequest(request));
        await handleResponse({
            status: response.status,
            headers: response.headers,
            readChunk: () => awaitWithTimeout(response.readChunk()),
        });
    } finally {
        signal.removeEventListener('abort', abortRequest);
        abortRequest();
    }
}

/** Throws unless the headers describe the archive, or its range at offset. */
function validateResponse({ status, headers }: HttpResponse, sizeBytes: number, offset: number): void {
    const isHtml = headers['content-type']?.startsWith('text/html');
    if (status === 511 || (status === 200 && isHtml)) throw new ModelDownloadError('login-page', `Status ${status} returned a login page`);
    if (status !== 200 && status !== 206) throw new ModelDownloadError('unreachable', `Unexpected status ${status}`);

    const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers['content-range'] ?? '');
    if (status === 206 && Number(range?.[1]) !== offset) {
        throw new ModelDownloadError('unreachable', `Content-Range ${headers['content-range']} does not start at offset ${offset}`);
    }
    const reportedSize = status === 206 ? range?.[2] : headers['content-length'];
    if (reportedSize !== undefined && Number(reportedSize) !== sizeBytes) {
        throw new ModelDownloadError('size-mismatch', `Reported size ${reportedSize} does not match sizeBytes ${sizeBytes}`);
    }
}

async function appendBody(
    context: DownloadContext,
    response: HttpResponse,
    startOffset: number,
    onWrite: (offset: number) => void,
): Promise<void> {
    const { platform, model, paths } = context;
    const pendingChunks: Uint8Array[] = [];
    let writtenOffset = startOffset;
    let receivedOffset = startOffset;

    async function writePendingChunks(): Promise<void> {
        if (pendingChunks.length === 0) return;
        await platform.files.appendFile(paths.archivePath, concatBytes(pendingChunks.splice(0)));
        writtenOffset = receivedOffset;
        onWrite(writtenOffset);
    }

    try {
        for (let chunk = await response.readChunk(); chunk; chunk = await response.readChunk()) {
            if (receivedOffset + chunk.length > model.sizeBytes) {
                throw new ModelDownloadError('size-mismatch', `Response body exceeds sizeBytes ${model.sizeBytes}`);
            }
            pendingChunks.push(chunk);
            receivedOffset += chunk.length;
            if (receivedOffset - writtenOffset >= MIN_WRITE_BYTES) await writePendingChunks();
        }
    } finally {
        await writePendingChunks();
    }
}

export function checkRemoteSize(context: DownloadContext): Promise<void> {
    return sendArchiveRequest(context, { method: 'HEAD', headers: {} }, response => validateResponse(response, context.model.sizeBytes, 0));
}

/** Appends the range at offset to the archive. When the server ignores Range, its whole body replaces the archive. */
export function appendRange(context: DownloadContext, offset: number, onWrite: (offset: number) => void): Promise<void> {
    const { platform, model, paths } = context;
    const lastOffset = Math.min(offset + MAX_RANGE_BYTES, model.sizeBytes) - 1;
    return sendArchiveRequest(context, { method: 'GET', headers: { Range: `bytes=${offset}-${lastOffset}` } }, async response => {
        validateResponse(response, model.sizeBytes, offset);
        const isWholeArchive = response.status === 200;
        if (isWholeArchive) await platform.files.deletePath(paths.archivePath);
        await appendBody(context, response, isWholeArchive ? 0 : offset, onWrite);
    });
}
