import { mean, minBy, range } from 'es-toolkit';
import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';

export const SAMPLES_PER_MS = DECODED_SAMPLE_RATE / 1000;
export const FRAME_MS = 20;
export const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;

const GROUP_SAMPLE_COUNT = 8;
/** -96 dBFS, below the quantization noise of 16-bit audio. Gives digital silence a finite level. */
const MIN_POWER = 2.5e-10;

/**
 * Returns the power of the differences between the means of consecutive sample groups.
 * That is a band-pass filter from about 300 to 1,200 Hz, which keeps vowels and rejects rumble and hiss.
 */
function measureVoicePower(samples: Float32Array, startIndex: number): number {
    const endIndex = startIndex + FRAME_SAMPLE_COUNT;
    let previousSum = 0;
    let energy = 0;
    for (let index = startIndex; index < endIndex; index += GROUP_SAMPLE_COUNT) {
        // Unrolled, because an inner loop doubles the cost on Hermes.
        const firstHalfSum = samples[index] + samples[index + 1] + samples[index + 2] + samples[index + 3];
        const sum = firstHalfSum + samples[index + 4] + samples[index + 5] + samples[index + 6] + samples[index + 7];
        if (index > startIndex) energy += (sum - previousSum) * (sum - previousSum);
        previousSum = sum;
    }
    return energy / (FRAME_SAMPLE_COUNT * GROUP_SAMPLE_COUNT);
}

/** Returns the level in dBFS of each complete frame of samples. */
export function measureFrameLevels(samples: Float32Array): number[] {
    const frameIndexes = range(Math.floor(samples.length / FRAME_SAMPLE_COUNT));
    return frameIndexes.map(frameIndex => 10 * Math.log10(measureVoicePower(samples, frameIndex * FRAME_SAMPLE_COUNT) + MIN_POWER));
}

/** 100 ms on each side. A quiet stretch of that length is a gap between words, and a shorter one can be a stop consonant. */
const CUT_NEIGHBOR_COUNT = 5;

/** Returns the index from startIndex up to endIndex at which a cut is least likely to split a word. */
export function findQuietestFrameIndex(levelsDb: number[], startIndex: number, endIndex: number): number {
    const getMeanLevelDb = (index: number): number =>
        mean(levelsDb.slice(Math.max(0, index - CUT_NEIGHBOR_COUNT), index + CUT_NEIGHBOR_COUNT));
    return minBy(range(startIndex, endIndex), getMeanLevelDb) ?? startIndex;
}
