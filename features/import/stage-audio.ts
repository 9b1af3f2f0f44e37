import { createAdtsContainer } from '~/audio/adts-container';
import { StorageFullError, type ExternalFile, type FileStorage } from '~/platform/file-storage';
import type { Platform } from '~/platform/platform';
import { requireFreeBytes } from '~/utils/free-space';
import { throwIfAborted } from '~/utils/throw-if-aborted';
import { detectFormat } from './detect-format';
import { ImportError } from './import-error';
import { measureDurationMs } from './measure-duration';

const MAX_FILE_BYTES = 2_000_000_000;

/** A playable file that is ready to be renamed into the audio directory. */
export interface StagedAudio {
    path: string;
    sizeBytes: number;
    sha256: string;
    durationMs: number;
}

async function getSizeBytes(files: FileStorage, path: string): Promise<number> {
    return (await files.getFileInfo(path))?.sizeBytes ?? 0;
}

async function copyWithinLimits(files: FileStorage, file: ExternalFile, copyPath: string): Promise<void> {
    const reportedBytes = file.sizeBytes ?? 0;
    if (reportedBytes > MAX_FILE_BYTES) throw new ImportError('too-large');
    await requireFreeBytes(files, reportedBytes);
    await files.copyExternalFile(file, copyPath);

    // A provider can report a wrong size, or none.
    const copiedBytes = await getSizeBytes(files, copyPath);
    if (copiedBytes > MAX_FILE_BYTES) throw new ImportError('too-large');
    if (copiedBytes === 0) throw new ImportError('empty');
}

/** Android cannot seek in ADTS. */
async function remuxAdts(files: FileStorage, adtsPath: string, outputPath: string): Promise<void> {
    await requireFreeBytes(files, await getSizeBytes(files, adtsPath));
    try {
        await createAdtsContainer(files).mergeParts([adtsPath], outputPath);
    } catch (error) {
        throw error instanceof StorageFullError ? error : new ImportError('undecodable');
    }
}

/** Copies file into stagingDirectory and verifies that it is playable. The caller deletes stagingDirectory. */
export async function stageAudio(
    { files, decoder }: Platform,
    file: ExternalFile,
    stagingDirectory: string,
    signal: AbortSignal,
): Promise<StagedAudio> {
    const copyPath = `${stagingDirectory}/copy`;
    await copyWithinLimits(files, file, copyPath);
    throwIfAborted(signal);
    const format = await detectFormat(files, copyPath);
    if (format === null) throw new ImportError('unsupported');

    // iOS selects the demuxer by the file extension.
    const path = `${stagingDirectory}/audio.${format === 'adts' ? 'm4a' : format}`;
    if (format === 'adts') await remuxAdts(files, copyPath, path);
    else await files.movePath(copyPath, path);

    const durationMs = await measureDurationMs(decoder, path, signal);
    throwIfAborted(signal);
    return { path, durationMs, sizeBytes: await getSizeBytes(files, path), sha256: await files.computeSha256(path) };
}
