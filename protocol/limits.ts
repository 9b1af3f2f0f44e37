export const PROTOCOL_VERSION = 1;

export const CHUNK_BYTES = 1024 * 1024;
export const MAX_UNACKNOWLEDGED_CHUNKS = 4;

/** Limits on the size of a reassembled message. */
export const MAX_UNADMITTED_MESSAGE_BYTES = 4 * 1024;
export const MAX_MESSAGE_BYTES_TO_DESKTOP = 16 * 1024 * 1024;
export const MAX_MESSAGE_BYTES_TO_PHONE = 256 * 1024;

export const CONNECT_TIMEOUT_MS = 5000;
export const HANDSHAKE_TIMEOUT_MS = 10_000;
export const PING_INTERVAL_MS = 5000;
export const RECEIVE_TIMEOUT_MS = 20_000;
export const PAIRING_TIMEOUT_MS = 120_000;

/** The period of both pairing limits. */
export const RATE_LIMIT_PERIOD_MS = 600_000;
export const MAX_PAIRINGS_PER_PERIOD = 5;
export const MAX_INVITATIONS_PER_PERIOD = 3;
