import { setImmediate } from 'node:timers/promises';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { AudioDecodeError, DECODED_SAMPLE_RATE, type DecodeRequest } from '~/platform/audio-decoder';
import type { FileInfo, FileStorage } from '~/platform/file-storage';

export async function requireAudioFile(files: FileStorage, path: string): Promise<FileInfo> {
    const fileInfo = await files.getFileInfo(path);
    if (!fileInfo) throw new AudioDecodeError('file-missing', `No file exists at path ${path}`);
    return fileInfo;
}

async function* splitIntoBlocks(chunks: AsyncIterable<Float32Array>, startIndex: number, endIndex: number): AsyncGenerator<Float32Array> {
    const block = new Float32Array(DECODED_SAMPLE_RATE);
    let blockLength = 0;
    let chunkStartIndex = 0;
    for await (const chunk of chunks) {
        let samples = chunk.subarray(Math.max(0, startIndex - chunkStartIndex), endIndex - chunkStartIndex);
        while (blockLength + samples.length >= block.length) {
            block.set(samples.subarray(0, block.length - blockLength), blockLength);
            samples = samples.subarray(block.length - blockLength);
            blockLength = 0;
            yield block.slice();
        }
        block.set(samples, blockLength);
        blockLength += samples.length;
        chunkStartIndex += chunk.length;
        if (chunkStartIndex >= endIndex) break;
    }
    if (blockLength > 0) yield block.slice(0, blockLength);
}

/**
 * Passes the requested range to request.onBlock in blocks of 1 s.
 * @param chunks Consecutive 16 kHz samples, of which the first is at chunksStartMs in the file.
 */
export async function deliverBlocks(chunks: AsyncIterable<Float32Array>, chunksStartMs: number, request: DecodeRequest): Promise<void> {
    const toSampleIndex = (timeMs: number): number => Math.round((timeMs - chunksStartMs) * SAMPLES_PER_MS);
    for await (const block of splitIntoBlocks(chunks, toSampleIndex(request.startMs), toSampleIndex(request.endMs ?? Infinity))) {
        // A native decoder delivers each block in its own turn of the event loop.
        await setImmediate();
        if (request.signal?.aborted) return;
        await request.onBlock(block);
    }
}
