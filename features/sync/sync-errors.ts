import type { SyncError } from '~/data/tables/sync';
import { ConnectionLostError, isPeerError, PeerError, ProtocolError } from '~/protocol/errors';

/** The phone closed the connection for a reason of its own. This consumes no attempt. */
export class InterruptedError extends Error {
    override readonly name = 'InterruptedError';
}

/** The desktop sent unpair or not_paired. */
export class UnpairedError extends Error {
    override readonly name = 'UnpairedError';
}

/** An error that comes from neither the network nor the desktop is a failure to read the recording. */
export function classifyTransferError(error: unknown): SyncError {
    if (error instanceof ConnectionLostError) return 'connection-lost';
    if (isPeerError(error, 'disk_full')) return 'disk-full';
    return error instanceof PeerError || error instanceof ProtocolError ? 'transfer-failed' : 'source-missing';
}
