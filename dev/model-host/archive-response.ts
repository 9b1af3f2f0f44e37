import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { readArchiveRange, type GeneratedArchive } from './generated-archive';

export interface ModelHostBehavior {
    /** 'truncate' closes the connection at the middle of the archive, and 'stall' stops sending there. */
    fault: 'none' | 'unavailable' | 'login-page' | 'wrong-size' | 'ignore-range' | 'truncate' | 'stall' | 'corrupt';
    /** Null sends at full speed. */
    bytesPerSecond: number | null;
}

async function* applyBehavior(chunks: Iterable<Uint8Array>, behavior: ModelHostBehavior): AsyncGenerator<Uint8Array> {
    for (const chunk of chunks) {
        if (behavior.bytesPerSecond !== null) await sleep((chunk.length / behavior.bytesPerSecond) * 1000, undefined, { ref: false });
        yield behavior.fault === 'corrupt' ? new Uint8Array(chunk.length) : chunk;
    }
}

export async function sendArchive(
    request: Request,
    response: Response,
    archive: GeneratedArchive,
    behavior: ModelHostBehavior,
): Promise<void> {
    const { fault } = behavior;
    const sizeBytes = archive.catalogFields.sizeBytes - (fault === 'wrong-size' ? 1 : 0);
    const ranges = fault === 'ignore-range' ? undefined : request.range(sizeBytes);
    if (typeof ranges === 'number') {
        response.sendStatus(416);
        return;
    }

    const { start, end } = ranges?.[0] ?? { start: 0, end: sizeBytes - 1 };
    if (ranges) response.status(206).set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
    response.set({ 'Content-Type': 'application/octet-stream', 'Content-Length': end + 1 - start }).flushHeaders();
    if (request.method === 'HEAD') {
        response.end();
        return;
    }

    const faultOffset = fault === 'truncate' || fault === 'stall' ? Math.floor(sizeBytes / 2) : Infinity;
    const isComplete = end < faultOffset;
    const chunks = readArchiveRange(archive, start, Math.min(end + 1, faultOffset));
    await pipeline(applyBehavior(chunks, behavior), response, { end: isComplete }).catch(() => response.destroy());
    if (!isComplete && fault === 'truncate') response.socket?.end();
}
