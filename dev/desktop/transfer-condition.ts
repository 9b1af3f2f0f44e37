import { delay } from 'es-toolkit';
import { ReportedError } from './reported-error';

export const TRANSFER_CONDITIONS = ['normal', 'slow', 'stall-halfway', 'disk-full'] as const;

/** A simulated state of the network or disk. */
export type TransferCondition = (typeof TRANSFER_CONDITIONS)[number];

const SLOW_BYTES_PER_SECOND = 500_000;
const STALL_POLL_INTERVAL_MS = 20;

interface IncomingChunk {
    offset: number;
    byteCount: number;
    totalBytes: number;
    isConnectionOpen(): boolean;
}

/** Delays or rejects a chunk before it is written. */
export async function applyTransferCondition(getCondition: () => TransferCondition, chunk: IncomingChunk): Promise<void> {
    const isPastHalf = chunk.offset + chunk.byteCount > chunk.totalBytes / 2;
    while (getCondition() === 'stall-halfway' && isPastHalf && chunk.isConnectionOpen()) await delay(STALL_POLL_INTERVAL_MS);
    if (getCondition() === 'slow') await delay((1000 * chunk.byteCount) / SLOW_BYTES_PER_SECOND);
    if (getCondition() === 'disk-full') throw new ReportedError('disk_full');
}
