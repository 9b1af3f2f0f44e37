import { AudioDecodeError } from '~/platform/audio-decoder';
import { StorageFullError } from '~/platform/file-storage';
import type { ImportItem, ImportRejection, RejectionCause } from '~/store/imports-slice';
import { CommitError } from '~/store/persistence';

/** Includes 'undecodable', because both systems can invalidate a decoder while the app is in the background. */
const RETRYABLE_CAUSES: RejectionCause[] = ['undecodable', 'unreadable', 'storage-full', 'save-failed'];

export class ImportError extends Error {
    override readonly name = 'ImportError';

    constructor(
        readonly code: RejectionCause,
        readonly duplicateId: string | null = null,
    ) {
        super(`The file was rejected with code ${code}`);
    }
}

function classifyError(error: unknown): RejectionCause {
    if (error instanceof ImportError) return error.code;
    if (error instanceof StorageFullError) return 'storage-full';
    if (error instanceof CommitError) return 'save-failed';
    if (error instanceof AudioDecodeError) return error.code === 'no-audio-track' ? 'no-audio' : 'undecodable';
    return 'unreadable';
}

export function createRejection(item: ImportItem, error: unknown): ImportRejection {
    return { ...item, cause: classifyError(error), duplicateId: error instanceof ImportError ? error.duplicateId : null };
}

export function isRetryable(rejection: ImportRejection): boolean {
    return RETRYABLE_CAUSES.includes(rejection.cause);
}
