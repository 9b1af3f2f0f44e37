import { clamp, range, windowed } from 'es-toolkit';
import { SAMPLES_PER_MS } from './frame-levels';
import { encodeWav } from './wav';

/** Leaves 6 dB of headroom for peaks between the measured samples. */
const TARGET_PEAK = 0.5;
/** 40 dB. */
const MAX_GAIN = 100;
const SAMPLE_STRIDE = 7;
const BLOCK_SAMPLE_COUNT = 100 * SAMPLES_PER_MS;

/** A stretch that stays 18 dB below the window's peak for 2.5 s is too long for a pause inside a window, so it is a quieter speaker. */
const QUIET_PEAK_RATIO = 1 / 8;
const MIN_QUIET_BLOCK_COUNT = 25;

function measureBlockPeaks(samples: Float32Array): number[] {
    const peaks: number[] = [];
    for (let startIndex = 0; startIndex < samples.length; startIndex += BLOCK_SAMPLE_COUNT) {
        const endIndex = Math.min(samples.length, startIndex + BLOCK_SAMPLE_COUNT);
        let peakPower = 0;
        for (let index = startIndex; index < endIndex; index += SAMPLE_STRIDE) {
            const sample = samples[index];
            if (sample * sample > peakPower) peakPower = sample * sample;
        }
        peaks.push(Math.sqrt(peakPower));
    }
    return peaks;
}

function computeGain(peaks: number[]): number {
    return clamp(TARGET_PEAK / Math.max(0, ...peaks), 1, MAX_GAIN);
}

function findQuietBlockIndexes(peaks: number[]): number[] {
    const maxQuietPeak = Math.max(...peaks) * QUIET_PEAK_RATIO;
    const loudIndexes = range(peaks.length).filter(index => peaks[index] > maxQuietPeak);
    return windowed([-1, ...loudIndexes, peaks.length], 2)
        .filter(([loudIndex, nextLoudIndex]) => nextLoudIndex - loudIndex > MIN_QUIET_BLOCK_COUNT)
        .flatMap(([loudIndex, nextLoudIndex]) => range(loudIndex + 1, nextLoudIndex));
}

function amplifyBlocks(samples: Float32Array, blockIndexes: number[], gain: number): Float32Array {
    const amplifiedSamples = samples.slice();
    for (const blockIndex of blockIndexes) {
        const block = amplifiedSamples.subarray(blockIndex * BLOCK_SAMPLE_COUNT, (blockIndex + 1) * BLOCK_SAMPLE_COUNT);
        for (let index = 0; index < block.length; index++) block[index] *= gain;
    }
    return amplifiedSamples;
}

/** Encodes a window with quiet speech raised to a normal level, because a recognizer can treat it as silence. Never attenuates. */
export function encodeAmplifiedWav(samples: Float32Array): Uint8Array {
    const peaks = measureBlockPeaks(samples);
    const windowGain = computeGain(peaks);
    const quietIndexes = findQuietBlockIndexes(peaks);
    if (quietIndexes.length === 0) return encodeWav(samples, windowGain);
    const quietGain = computeGain(quietIndexes.map(index => peaks[index]));
    return encodeWav(amplifyBlocks(samples, quietIndexes, quietGain / windowGain), windowGain);
}
