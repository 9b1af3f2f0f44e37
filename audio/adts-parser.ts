import type { FileStorage } from '~/platform/file-storage';
import { ADTS_HEADER_BYTE_COUNT, MAX_ADTS_FRAME_BYTE_COUNT, parseAdtsHeader } from './adts-header';

/** Each read yields to the event loop. */
const BLOCK_BYTE_COUNT = 256 * 1024;
/** A frame and the header after it. */
const LOOKAHEAD_BYTE_COUNT = MAX_ADTS_FRAME_BYTE_COUNT + ADTS_HEADER_BYTE_COUNT;
const ID3_HEADER_BYTE_COUNT = 10;

export interface AdtsFrame {
    audioConfig: number;
    /** File offset of the first byte after the frame. */
    endOffset: number;
    /** The AAC data without the header. */
    payload: Uint8Array;
}

/** A byte range of an ADTS file. startOffset is 0 or the endOffset of a frame. */
export interface AdtsSource {
    path: string;
    startOffset: number;
    endOffset: number;
}

/** Returns the size of the ID3v2 tag at offset, or 0 when there is none. */
export function getId3TagByteCount(bytes: Uint8Array, offset: number): number {
    const hasSignature = bytes[offset] === 0x49 && bytes[offset + 1] === 0x44 && bytes[offset + 2] === 0x33;
    if (!hasSignature) return 0;
    const sizeBytes = bytes.subarray(offset + 6, offset + ID3_HEADER_BYTE_COUNT);
    if (sizeBytes.some(byte => byte > 0x7f)) return 0;
    const hasFooter = (bytes[offset + 5] & 0x10) !== 0;
    return ID3_HEADER_BYTE_COUNT * (hasFooter ? 2 : 1) + sizeBytes.reduce((size, byte) => (size << 7) | byte, 0);
}

class AdtsParser {
    /** False while the parser is skipping invalid bytes. */
    private isSynchronized = true;
    private previousAudioConfig: number | null = null;

    /** @param offset The file offset at which the next block must start. */
    constructor(public offset: number) {}

    parseBlock(block: Uint8Array, isLastBlock: boolean): AdtsFrame[] {
        const frames: AdtsFrame[] = [];
        const blockOffset = this.offset;
        const endOffset = blockOffset + block.length - (isLastBlock ? 0 : LOOKAHEAD_BYTE_COUNT);
        while (this.offset < endOffset) {
            const frame = this.parseFrame(block, this.offset - blockOffset);
            if (frame) frames.push(frame);
            else this.skipTagOrByte(block, this.offset - blockOffset);
        }
        return frames;
    }

    private parseFrame(block: Uint8Array, index: number): AdtsFrame | null {
        const header = parseAdtsHeader(block, index);
        if (!header || index + header.frameByteCount > block.length) return null;
        const { audioConfig, headerByteCount, frameByteCount } = header;

        // Arbitrary bytes can contain the sync word, so an unexpected header counts only when a matching header follows its frame.
        const isExpected = this.isSynchronized && audioConfig === (this.previousAudioConfig ?? audioConfig);
        if (!isExpected && parseAdtsHeader(block, index + frameByteCount)?.audioConfig !== audioConfig) return null;

        this.offset += frameByteCount;
        this.isSynchronized = true;
        this.previousAudioConfig = audioConfig;
        return { audioConfig, endOffset: this.offset, payload: block.subarray(index + headerByteCount, index + frameByteCount) };
    }

    private skipTagOrByte(block: Uint8Array, index: number): void {
        const tagByteCount = this.isSynchronized ? getId3TagByteCount(block, index) : 0;
        this.isSynchronized = tagByteCount > 0;
        this.offset += Math.max(tagByteCount, 1);
    }
}

/** Returns the bytes that the file has now, from startOffset. A missing file has none. */
export async function getAdtsSource(files: FileStorage, path: string, startOffset = 0): Promise<AdtsSource> {
    const fileInfo = await files.getFileInfo(path);
    return { path, startOffset, endOffset: fileInfo?.sizeBytes ?? 0 };
}

/** Passes the complete frames of source to onFrames, one block at a time. Skips ID3 tags, invalid bytes and a truncated last frame. */
export async function readAdtsFrames(
    files: FileStorage,
    source: AdtsSource,
    onFrames: (frames: AdtsFrame[]) => Promise<void> | void,
): Promise<void> {
    const parser = new AdtsParser(source.startOffset);
    let isLastBlock = false;
    while (!isLastBlock && parser.offset < source.endOffset) {
        const block = await files.readBytes(source.path, parser.offset, Math.min(BLOCK_BYTE_COUNT, source.endOffset - parser.offset));
        isLastBlock = block.length < BLOCK_BYTE_COUNT;
        await onFrames(parser.parseBlock(block, isLastBlock));
    }
}
