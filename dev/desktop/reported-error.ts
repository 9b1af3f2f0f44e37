import { ConnectionLostError, PeerError, ProtocolError, type ErrorCode } from '~/protocol/errors';
import { PairingDeclinedError } from '~/protocol/pairing-exchange';

/** A failure that the desktop reports to the phone in an error message. */
export class ReportedError extends Error {
    override readonly name = 'ReportedError';

    constructor(readonly code: ErrorCode) {
        super(`Request failed with error code ${code}`);
    }
}

/** Returns null for a failure after which the desktop closes the connection without a message. */
export function getErrorCode(error: unknown): ErrorCode | null {
    if (error instanceof ReportedError) return error.code;
    if ([ConnectionLostError, PeerError, ProtocolError, PairingDeclinedError].some(errorClass => error instanceof errorClass)) return null;
    return (error as NodeJS.ErrnoException).code === 'ENOSPC' ? 'disk_full' : 'internal_error';
}
