import { ADTS_HEADER_BYTE_COUNT } from '~/audio/adts-header';
import { concatBytes } from '~/utils/bytes';

const SAMPLE_RATE_INDEXES = { 44_100: 4, 16_000: 8 };

export const FRAME_DURATION_MS = 1_024_000 / 44_100;

interface FrameOptions {
    sampleRate?: keyof typeof SAMPLE_RATE_INDEXES;
    hasCrc?: boolean;
}

/** Wraps arbitrary bytes in the header of a mono AAC-LC frame. */
export function createAdtsFrame(payload: Uint8Array, { sampleRate = 44_100, hasCrc = false }: FrameOptions = {}): Uint8Array {
    const crc = new Uint8Array(hasCrc ? 2 : 0);
    const byteCount = ADTS_HEADER_BYTE_COUNT + crc.length + payload.length;
    const formatBytes = [0xff, hasCrc ? 0xf0 : 0xf1, 0x40 | (SAMPLE_RATE_INDEXES[sampleRate] << 2)];
    const lengthBytes = [0x40 | (byteCount >> 11), (byteCount >> 3) & 0xff, ((byteCount & 0x07) << 5) | 0x1f, 0xfc];
    return concatBytes([Uint8Array.of(...formatBytes, ...lengthBytes), crc, payload]);
}

/** Returns frames of the size that 64 kbit/s produces. Every payload byte of frame n is n modulo 200. */
export function createAdtsStream(frameCount: number, options?: FrameOptions): Uint8Array {
    return concatBytes(Array.from({ length: frameCount }, (_, index) => createAdtsFrame(new Uint8Array(186).fill(index % 200), options)));
}

export function createId3Tag(content: Uint8Array): Uint8Array {
    const sizeBytes = [21, 14, 7, 0].map(shift => (content.length >> shift) & 0x7f);
    return concatBytes([Uint8Array.of(0x49, 0x44, 0x33, 4, 0, 0, ...sizeBytes), content]);
}
