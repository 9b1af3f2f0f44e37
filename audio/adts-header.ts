/** The ADTS header of ISO/IEC 14496-3, which precedes every AAC frame and makes a truncated stream readable. */
export const ADTS_HEADER_BYTE_COUNT = 7;
export const MAX_ADTS_FRAME_BYTE_COUNT = 8191;
export const SAMPLES_PER_AAC_FRAME = 1024;

const CRC_BYTE_COUNT = 2;
const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000, 7350];

export interface AdtsHeader {
    /** The 16-bit AudioSpecificConfig: object type (5 bits), sample rate index (4), channel configuration (4) and 3 zero bits. */
    audioConfig: number;
    headerByteCount: number;
    /** Includes the header. */
    frameByteCount: number;
}

/** Returns null unless the bytes at offset are the header of a frame that MP4 can store as one sample. */
export function parseAdtsHeader(bytes: Uint8Array, offset: number): AdtsHeader | null {
    const hasSyncWord = bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0;
    if (!hasSyncWord || offset + ADTS_HEADER_BYTE_COUNT > bytes.length) return null;

    const hasCrc = (bytes[offset + 1] & 0x01) === 0;
    const objectType = (bytes[offset + 2] >> 6) + 1;
    const sampleRateIndex = (bytes[offset + 2] >> 2) & 0x0f;
    const channelConfiguration = ((bytes[offset + 2] & 0x01) << 2) | (bytes[offset + 3] >> 6);
    const frameByteCount = ((bytes[offset + 3] & 0x03) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5);
    const dataBlockCount = (bytes[offset + 6] & 0x03) + 1;
    const headerByteCount = ADTS_HEADER_BYTE_COUNT + (hasCrc ? CRC_BYTE_COUNT : 0);

    const isSupported = sampleRateIndex < SAMPLE_RATES.length && channelConfiguration > 0 && dataBlockCount === 1;
    if (!isSupported || frameByteCount <= headerByteCount) return null;
    return { audioConfig: (objectType << 11) | (sampleRateIndex << 7) | (channelConfiguration << 3), headerByteCount, frameByteCount };
}

export function getSampleRate(audioConfig: number): number {
    return SAMPLE_RATES[(audioConfig >> 7) & 0x0f];
}

export function getChannelCount(audioConfig: number): number {
    const channelConfiguration = (audioConfig >> 3) & 0x0f;
    // Configuration 7 is the 7.1 layout.
    return channelConfiguration === 7 ? 8 : channelConfiguration;
}

export function getAacDurationMs(audioConfig: number, frameCount: number): number {
    return (frameCount * SAMPLES_PER_AAC_FRAME * 1000) / getSampleRate(audioConfig);
}
