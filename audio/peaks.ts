import { range, round } from 'es-toolkit';
import { DECODED_SAMPLE_RATE, type AudioDecoder } from '~/platform/audio-decoder';

export const PEAK_COUNT = 60;
/** The most audio that is decoded for one peak. It bounds the cost of a waveform regardless of the duration. */
export const MAX_PROBE_DURATION_MS = 500;

/** Peaks are scaled to this quantile rather than to the maximum, so that one transient does not flatten the speech. */
const REFERENCE_QUANTILE = 0.95;
/** -46 dBFS. Keeps the noise floor of a silent file from being scaled to full height. */
const MIN_REFERENCE_AMPLITUDE = 0.005;

interface PeakRequest {
    decoder: AudioDecoder;
    path: string;
    durationMs: number;
}

/** Uses comparisons, because a Math call per sample is many times slower on Hermes. */
function getMaxAmplitude(samples: Float32Array): number {
    const sampleCount = samples.length;
    let maxAmplitude = 0;
    for (let index = 0; index < sampleCount; index++) {
        const sample = samples[index];
        if (sample > maxAmplitude) maxAmplitude = sample;
        else if (-sample > maxAmplitude) maxAmplitude = -sample;
    }
    return maxAmplitude;
}

/** Resolves to the maximum amplitude in each of bucketCount equal parts of the range from startMs to endMs. */
async function measureAmplitudes({ decoder, path }: PeakRequest, startMs: number, endMs: number, bucketCount: number): Promise<number[]> {
    const amplitudes = new Array<number>(bucketCount).fill(0);
    const samplesPerBucket = Math.ceil(((endMs - startMs) * DECODED_SAMPLE_RATE) / 1000 / bucketCount);
    let blockOffset = 0;

    function measureBlock(samples: Float32Array): void {
        for (const bucketIndex of range(bucketCount)) {
            const startIndex = bucketIndex * samplesPerBucket - blockOffset;
            const bucketSamples = samples.subarray(Math.max(0, startIndex), Math.max(0, startIndex + samplesPerBucket));
            amplitudes[bucketIndex] = Math.max(amplitudes[bucketIndex], getMaxAmplitude(bucketSamples));
        }
        blockOffset += samples.length;
    }

    if (endMs > startMs) await decoder.decodeFile({ path, startMs, endMs, onBlock: measureBlock });
    return amplitudes;
}

async function probeAmplitudes(request: PeakRequest): Promise<number[]> {
    const amplitudes: number[] = [];
    for (const peakIndex of range(PEAK_COUNT)) {
        const startMs = Math.floor((request.durationMs * (peakIndex + 0.5)) / PEAK_COUNT - MAX_PROBE_DURATION_MS / 2);
        amplitudes.push(...(await measureAmplitudes(request, startMs, startMs + MAX_PROBE_DURATION_MS, 1)));
    }
    return amplitudes;
}

function normalizeAmplitudes(amplitudes: number[]): number[] {
    const sortedAmplitudes = [...amplitudes].sort((first, second) => first - second);
    const quantileAmplitude = sortedAmplitudes[Math.floor((amplitudes.length - 1) * REFERENCE_QUANTILE)];
    const referenceAmplitude = Math.max(quantileAmplitude, MIN_REFERENCE_AMPLITUDE);
    return amplitudes.map(amplitude => round(Math.min(1, amplitude / referenceAmplitude), 2));
}

/** Resolves to PEAK_COUNT levels from 0 to 1. A short file is decoded completely, and a long file is sampled at equal intervals. */
export async function computePeaks(request: PeakRequest): Promise<number[]> {
    const isShortFile = request.durationMs <= PEAK_COUNT * MAX_PROBE_DURATION_MS;
    const amplitudes = isShortFile ? await measureAmplitudes(request, 0, request.durationMs, PEAK_COUNT) : await probeAmplitudes(request);
    return normalizeAmplitudes(amplitudes);
}
