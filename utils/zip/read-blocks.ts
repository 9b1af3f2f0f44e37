import type { FileStorage } from '~/platform/file-storage';
import type { ReportProgress } from '../cancellable-task';
import { ZipFormatError } from './zip-records';

interface BlockRequest {
    path: string;
    startOffset: number;
    byteCount: number;
    blockByteCount: number;
    reportProgress: ReportProgress;
}

/** Passes a range of a file to onBlock in order. Each read yields to the event loop. */
export async function readBlocks(
    files: Pick<FileStorage, 'readBytes'>,
    { path, startOffset, byteCount, blockByteCount, reportProgress }: BlockRequest,
    onBlock: (block: Uint8Array) => Promise<void> | void,
): Promise<void> {
    for (let readByteCount = 0; readByteCount < byteCount;) {
        const block = await files.readBytes(path, startOffset + readByteCount, Math.min(blockByteCount, byteCount - readByteCount));
        if (block.length === 0) throw new ZipFormatError(`The file ends after ${readByteCount} of byteCount ${byteCount}`);
        await onBlock(block);
        readByteCount += block.length;
        reportProgress(readByteCount / byteCount);
    }
}
