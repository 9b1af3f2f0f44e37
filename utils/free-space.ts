import { StorageFullError, type FileStorage } from '~/platform/file-storage';

/** Left free for the database and a running capture. */
export const RESERVED_BYTES = 50_000_000;

/** Thrown before a write that would not fit. */
export class InsufficientSpaceError extends StorageFullError {
    constructor(readonly missingBytes: number) {
        super(`Free space is insufficient by missingBytes ${missingBytes}`);
    }
}

export async function requireFreeBytes(files: FileStorage, requiredBytes: number): Promise<void> {
    const missingBytes = requiredBytes + RESERVED_BYTES - (await files.getFreeBytes());
    if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
