import { readFileSync } from 'node:fs';
import { getAacDurationMs, parseAdtsHeader } from '~/audio/adts-header';

/** The end of the header of an 11-byte frame, then an AAC-LC mono block without spectral data. */
const SILENT_FRAME_SUFFIX = [0x40, 0x01, 0x7f, 0xfc, 0x01, 0x18, 0x20, 0x07];

/** The frames of a mono ADTS file, repeated without end. */
export class LoopingAdtsSource {
    readonly frameDurationMs: number;
    readonly silentFrame: Uint8Array;
    private readonly frames: Uint8Array[] = [];
    private readFrameCount = 0;

    constructor(absolutePath: string) {
        const bytes = readFileSync(absolutePath);
        let header = parseAdtsHeader(bytes, 0);
        if (!header) throw new Error(`The file at absolutePath ${absolutePath} does not start with an ADTS frame`);
        this.frameDurationMs = getAacDurationMs(header.audioConfig, 1);
        this.silentFrame = Uint8Array.of(...bytes.subarray(0, 3), ...SILENT_FRAME_SUFFIX);
        for (let offset = 0; header; header = parseAdtsHeader(bytes, offset)) {
            this.frames.push(bytes.subarray(offset, offset + header.frameByteCount));
            offset += header.frameByteCount;
        }
    }

    readNextFrame(): Uint8Array {
        return this.frames[this.readFrameCount++ % this.frames.length];
    }
}
