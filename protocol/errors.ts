/** The peer sent an invalid tag, length, schema or offset, or a message that is invalid in the current state. */
export class ProtocolError extends Error {
    override readonly name = 'ProtocolError';
}

/** The connection closed or timed out. */
export class ConnectionLostError extends Error {
    override readonly name = 'ConnectionLostError';
}

export class VersionMismatchError extends Error {
    override readonly name = 'VersionMismatchError';
}

/** The responder's static key is not one that the initiator accepts. */
export class UnknownKeyError extends Error {
    override readonly name = 'UnknownKeyError';
}

/** The codes that this implementation sends in an error message. A peer can send any other. */
export type ErrorCode = 'hash_mismatch' | 'disk_full' | 'pairing_unavailable' | 'internal_error';

/** The peer sent an error message. */
export class PeerError extends Error {
    override readonly name = 'PeerError';

    constructor(readonly code: string) {
        super(`Peer reported error code ${code}`);
    }
}
