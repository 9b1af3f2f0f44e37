import type { SyncError } from '~/data/tables/sync';
import { ConnectionLostError, PeerError, ProtocolError } from '~/protocol/errors';

/** Matches disk_full and its likely spellings in other implementations. */
const DISK_FULL_CODE_PATTERN = /full|space|enospc/i;

/** The phone closed the connection for a reason of its own. This consumes no attempt. */
export class InterruptedError extends Error {
    override readonly name = 'InterruptedError';
}

/** The desktop sent unpair, not_paired or, after admission, pair_decline. */
export class UnpairedError extends Error {
    override readonly name = 'UnpairedError';
}

/** An error that comes from neither the network nor the desktop is a failure to read the recording. */
export function classifyTransferError(error: unknown): SyncError {
    if (error instanceof ConnectionLostError) return 'connection-lost';
    if (error instanceof PeerError && DISK_FULL_CODE_PATTERN.test(error.code)) return 'disk-full';
    return error instanceof PeerError || error instanceof ProtocolError ? 'transfer-failed' : 'source-missing';
}
