import { SAMPLES_PER_MS } from '~/audio/frame-levels';

/** Interval between the envelope values that are stored with each sample line. */
export const LINE_ENVELOPE_STEP_MS = 20;

const FRAME_SAMPLE_COUNT = 40 * SAMPLES_PER_MS;

/** Returns the RMS amplitude of a 40 ms frame at every stepMs of 16 kHz audio. */
export function computeEnergyEnvelope(samples: Float32Array, stepMs: number): number[] {
    const envelope: number[] = [];
    for (let startIndex = 0; startIndex + FRAME_SAMPLE_COUNT <= samples.length; startIndex += stepMs * SAMPLES_PER_MS) {
        let squareSum = 0;
        for (let index = startIndex; index < startIndex + FRAME_SAMPLE_COUNT; index++) squareSum += samples[index] * samples[index];
        envelope.push(Math.sqrt(squareSum / FRAME_SAMPLE_COUNT));
    }
    return envelope;
}
