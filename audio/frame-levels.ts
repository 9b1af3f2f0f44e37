import { mean, minBy, range } from 'es-toolkit';
import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';

export const SAMPLES_PER_MS = DECODED_SAMPLE_RATE / 1000;
export const FRAME_MS = 20;
export const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;

/** The difference of samples this far apart peaks at 1 kHz, which favors vowels over rumble and removes a DC offset. */
const SAMPLE_STRIDE = 8;
/** -90 dBFS, the quantization noise of 16-bit audio. Gives digital silence a finite level. */
const MIN_POWER = 1e-9;

/** Returns the level in dBFS of each complete frame of samples. */
export function measureFrameLevels(samples: Float32Array): number[] {
    const levelsDb: number[] = [];
    for (let endIndex = FRAME_SAMPLE_COUNT; endIndex <= samples.length; endIndex += FRAME_SAMPLE_COUNT) {
        const startIndex = endIndex - FRAME_SAMPLE_COUNT;
        let previousSample = samples[startIndex];
        let energy = 0;
        for (let index = startIndex + SAMPLE_STRIDE; index < endIndex; index += SAMPLE_STRIDE) {
            const sample = samples[index];
            const difference = sample - previousSample;
            energy += difference * difference;
            previousSample = sample;
        }
        levelsDb.push(10 * Math.log10((energy * SAMPLE_STRIDE) / FRAME_SAMPLE_COUNT + MIN_POWER));
    }
    return levelsDb;
}

/** 100 ms on each side. A quiet stretch of that length is a gap between words, and a shorter one can be a stop consonant. */
const CUT_NEIGHBOR_COUNT = 5;

/** Returns the index from startIndex up to endIndex at which a cut is least likely to split a word. */
export function findQuietestFrameIndex(levelsDb: number[], startIndex: number, endIndex: number): number {
    const getMeanLevelDb = (index: number): number =>
        mean(levelsDb.slice(Math.max(0, index - CUT_NEIGHBOR_COUNT), index + CUT_NEIGHBOR_COUNT));
    return minBy(range(startIndex, endIndex), getMeanLevelDb) ?? startIndex;
}
