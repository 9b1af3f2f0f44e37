/** AAC at 64 kbit/s, with its ADTS headers. */
export const AUDIO_BYTES_PER_SECOND = 8300;
export const MIN_FREE_BYTES_TO_START = 200_000_000;
/** A running capture warns below this. */
export const LOW_FREE_BYTES = 50_000_000;
/** A recorder error below this is reported as a full disk. */
export const EXHAUSTED_FREE_BYTES = 2_000_000;

/** An unknown amount of free space never prevents a recording. */
export function hasFreeBytes(freeBytes: number | null, requiredBytes: number): boolean {
    return freeBytes === null || freeBytes >= requiredBytes;
}

/** The parts and the merged file exist together for a moment, so a recording needs twice its size. */
export function estimateRecordableMs(freeBytes: number): number {
    return (freeBytes / (2 * AUDIO_BYTES_PER_SECOND)) * 1000;
}
