import { difference } from 'es-toolkit';
import type { FileStorage } from '~/platform/file-storage';
import { listRequiredPaths, type CatalogModel } from '~/platform/model-runtime';
import { throwIfAborted } from '~/utils/throw-if-aborted';
import { MIN_FREE_BYTES_TO_START } from '../capture/storage-limits';
import { transferArchive } from './archive-transfer';
import { getArchiveSize, ModelDownloadError, type DownloadContext } from './download-context';
import { getModelPaths } from './model-paths';

/** The archive and its extracted files exist at the same time, and a recording must still be able to start. */
export function getRequiredFreeBytes(model: CatalogModel): number {
    return model.sizeBytes + model.weightBytes + model.unusedBytes + MIN_FREE_BYTES_TO_START;
}

async function listFilePaths(files: FileStorage, directory: string): Promise<string[]> {
    return (await files.listFiles(directory)).map(file => file.path);
}

export async function isModelInstalled(files: FileStorage, model: CatalogModel): Promise<boolean> {
    const { installedDirectory } = getModelPaths(model.id);
    return difference(listRequiredPaths(model, installedDirectory), await listFilePaths(files, installedDirectory)).length === 0;
}

async function checkFreeSpace(context: DownloadContext): Promise<void> {
    const requiredBytes = getRequiredFreeBytes(context.model) - (await getArchiveSize(context));
    const freeBytes = await context.platform.files.getFreeBytes();
    if (freeBytes < requiredBytes)
        throw new ModelDownloadError('storage-full', `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`);
}

/** Files without a committed row are deleted at the next start. */
async function commitModelRow(context: DownloadContext): Promise<void> {
    try {
        await context.persistence.waitForCommit();
    } catch (error) {
        // A full disk also fails the transaction.
        await checkFreeSpace(context);
        throw error;
    }
}

async function verifyChecksum({ platform, model, paths, reportProgress }: DownloadContext): Promise<void> {
    reportProgress({ phase: 'verifying', fraction: 0 });
    const sha256 = await platform.files.computeSha256(paths.archivePath);
    if (sha256 === model.sha256) return;
    await platform.files.deletePath(paths.archivePath);
    throw new ModelDownloadError('checksum-mismatch', `SHA-256 ${sha256} does not match the catalog's ${model.sha256}`);
}

async function extractArchive(context: DownloadContext): Promise<void> {
    const { platform, nativeQueueMutex, paths, signal, reportProgress } = context;
    const onProgress = (percent: number): void => reportProgress({ phase: 'extracting', fraction: percent / 100 });
    onProgress(0);
    // On iOS, extraction blocks the native queue just as inference does.
    await nativeQueueMutex.runExclusive(() => {
        throwIfAborted(context.signal);
        return platform.modelRuntime.extractArchive({
            archivePath: paths.archivePath,
            outputDirectory: paths.stagingDirectory,
            signal,
            onProgress,
        });
    });
}

/** Keeps the required files and the license. Archives also contain sample audio and unquantized weights. */
async function pruneExtractedFiles({ platform: { files }, model, paths }: DownloadContext): Promise<void> {
    const requiredPaths = listRequiredPaths(model, paths.stagingDirectory);
    const extractedPaths = await listFilePaths(files, paths.stagingDirectory);
    const missingPaths = difference(requiredPaths, extractedPaths);
    if (missingPaths.length > 0) throw new Error(`The archive lacks requiredFiles ${missingPaths.join(', ')}`);
    for (const path of difference(extractedPaths, requiredPaths)) {
        if (!path.endsWith('/LICENSE')) await files.deletePath(path);
    }
}

async function installArchive(context: DownloadContext): Promise<void> {
    const { platform, paths } = context;
    try {
        await extractArchive(context);
        await pruneExtractedFiles(context);
        await platform.files.movePath(paths.stagingDirectory, paths.installedDirectory);
    } catch (error) {
        await platform.files.deletePath(paths.stagingDirectory);
        // The native extractor has no error code for a full disk.
        await checkFreeSpace(context);
        throw error;
    }
}

/** Downloads, verifies and extracts a model, continuing from the files of an earlier run that ended at any point. */
export async function installModel(context: DownloadContext): Promise<void> {
    const { model, paths } = context;
    const { files } = context.platform;
    await commitModelRow(context);
    if (!(await isModelInstalled(files, model))) {
        await files.deletePath(paths.stagingDirectory);
        await files.deletePath(paths.installedDirectory);
        await checkFreeSpace(context);
        await transferArchive(context);
        // A capture keeps the app running in the background, where iOS terminates it for sustained CPU use.
        context.checkCapture();
        throwIfAborted(context.signal);
        await verifyChecksum(context);
        await installArchive(context);
    }
    await files.deletePath(paths.archivePath);
}
