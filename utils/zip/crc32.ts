import { buf as computeSignedCrc32 } from 'crc-32';

/** Returns the unsigned CRC-32 of bytes, continuing from the checksum of the bytes before them. */
export function computeCrc32(bytes: Uint8Array, previousCrc32 = 0): number {
    return computeSignedCrc32(bytes, previousCrc32) >>> 0;
}
