import { clamp } from 'es-toolkit';

/** Leaves 6 dB of headroom for peaks between the measured samples. */
const TARGET_PEAK = 0.5;
/** 40 dB. */
const MAX_GAIN = 100;
const SAMPLE_STRIDE = 7;

/** Returns the factor that raises quiet speech to a normal level, because system recognizers treat it as silence. Never attenuates. */
export function computeSpeechGain(samples: Float32Array): number {
    const sampleCount = samples.length;
    let peakPower = 0;
    for (let index = 0; index < sampleCount; index += SAMPLE_STRIDE) {
        const sample = samples[index];
        if (sample * sample > peakPower) peakPower = sample * sample;
    }
    return clamp(TARGET_PEAK / Math.sqrt(peakPower), 1, MAX_GAIN);
}
