import type { ModelErrorCode } from '~/data/tables/speech-models';
import type { CatalogModel } from '~/platform/model-runtime';
import type { CoreServices } from '../core-services';
import type { ModelPaths } from './model-paths';

type DownloadPhase = 'transferring' | 'verifying' | 'extracting';

export interface DownloadProgress {
    phase: DownloadPhase;
    /** Progress within the phase, from 0 to 1. */
    fraction: number;
    /** Estimated time until the transfer ends. */
    remainingMs?: number;
}

/** One run of a download. A run that is aborted leaves files from which the next run continues. */
export interface DownloadContext extends Pick<CoreServices, 'platform' | 'persistence' | 'nativeQueueMutex'> {
    model: CatalogModel;
    paths: ModelPaths;
    signal: AbortSignal;
    /** Aborts signal when the download may not use the current connection. */
    checkConnection(): Promise<void>;
    /** Aborts signal during a capture. */
    checkCapture(): void;
    reportProgress(progress: DownloadProgress): void;
}

export class ModelDownloadError extends Error {
    override readonly name = 'ModelDownloadError';

    constructor(
        readonly code: ModelErrorCode,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}

export async function getArchiveSize({ platform, paths }: DownloadContext): Promise<number> {
    return (await platform.files.getFileInfo(paths.archivePath))?.sizeBytes ?? 0;
}
