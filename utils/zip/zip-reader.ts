import { noop } from 'es-toolkit';
import { Inflate } from 'fflate';
import { concatBytes } from '../bytes';
import type { ReportProgress } from '../cancellable-task';
import { readBlocks } from './read-blocks';
import { readRange, ZipLimitError, type ZipEntry, type ZipSource } from './zip-directory';
import { DEFLATE_METHOD, LOCAL_HEADER, STORED_METHOD, ZipFormatError } from './zip-records';

const STORED_BLOCK_BYTE_COUNT = 1024 * 1024;
/** Deflate expands by at most 1,032 times, which bounds the output of one block to 34 MB. */
const DEFLATE_BLOCK_BYTE_COUNT = 32 * 1024;

interface BlockDecoder {
    blockByteCount: number;
    decodeBlock(block: Uint8Array): Uint8Array;
}

function createBlockDecoder(method: number): BlockDecoder {
    if (method === STORED_METHOD) return { blockByteCount: STORED_BLOCK_BYTE_COUNT, decodeBlock: block => block };
    if (method !== DEFLATE_METHOD) throw new ZipFormatError(`Compression method ${method} is not supported`);

    const outputChunks: Uint8Array[] = [];
    const inflate = new Inflate(outputChunk => outputChunks.push(outputChunk));
    return {
        blockByteCount: DEFLATE_BLOCK_BYTE_COUNT,
        decodeBlock(block) {
            try {
                inflate.push(block);
            } catch (cause) {
                throw new ZipFormatError('The deflate stream is invalid', { cause });
            }
            return concatBytes(outputChunks.splice(0));
        },
    };
}

export async function hasZipSignature({ files, path }: ZipSource): Promise<boolean> {
    return LOCAL_HEADER.matchesAt(await files.readBytes(path, 0, LOCAL_HEADER.byteCount), 0);
}

/** Passes exactly entry.sizeBytes of content to onBlock, or rejects with ZipFormatError. The caller verifies the content. */
export async function streamZipEntry(
    source: ZipSource,
    entry: ZipEntry,
    { onBlock, reportProgress }: { onBlock(block: Uint8Array): Promise<void> | void; reportProgress: ReportProgress },
): Promise<void> {
    const { nameBytes, extraBytes } = LOCAL_HEADER.decodeFields(await readRange(source, entry.headerOffset, LOCAL_HEADER.byteCount));
    const startOffset = entry.headerOffset + LOCAL_HEADER.byteCount + nameBytes + extraBytes;
    const { blockByteCount, decodeBlock } = createBlockDecoder(entry.method);
    let contentBytes = 0;
    await readBlocks(
        source.files,
        { path: source.path, startOffset, byteCount: entry.compressedBytes, blockByteCount, reportProgress },
        block => {
            const content = decodeBlock(block);
            contentBytes += content.length;
            if (contentBytes > entry.sizeBytes) throw new ZipFormatError(`The entry's content exceeds its sizeBytes ${entry.sizeBytes}`);
            return onBlock(content);
        },
    );
    if (contentBytes < entry.sizeBytes) throw new ZipFormatError(`contentBytes ${contentBytes} is less than sizeBytes ${entry.sizeBytes}`);
}

/** Reads an entry into memory. Rejects with ZipLimitError when it is larger than maxBytes. */
export async function readZipEntry(source: ZipSource, entry: ZipEntry, maxBytes: number): Promise<Uint8Array> {
    if (entry.sizeBytes > maxBytes) throw new ZipLimitError(`Entry sizeBytes ${entry.sizeBytes} exceeds maxBytes ${maxBytes}`);
    const blocks: Uint8Array[] = [];
    await streamZipEntry(source, entry, { onBlock: block => void blocks.push(block), reportProgress: noop });
    return concatBytes(blocks);
}
