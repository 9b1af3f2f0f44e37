import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';
import { computePeaks, MAX_PROBE_DURATION_MS, PEAK_COUNT } from './peaks';

const HOUR_MS = 3_600_000;
const BLOCK_MS = 100;

/** Computes the peaks of a signal whose amplitude at each time is getAmplitude(timeMs). */
async function measureSignal(durationMs, getAmplitude) {
    let decodedMs = 0;
    const decoder = {
        async decodeFile({ startMs, endMs, onBlock }) {
            for (let timeMs = startMs; timeMs < endMs; timeMs += BLOCK_MS) {
                decodedMs += BLOCK_MS;
                await onBlock(new Float32Array((BLOCK_MS * DECODED_SAMPLE_RATE) / 1000).fill(-getAmplitude(timeMs)));
            }
        },
    };
    const peaks = await computePeaks({ decoder, path: 'audio/test.wav', durationMs });
    return { peaks, decodedMs };
}

test.each([6000, 3 * HOUR_MS])('locates a loud second half in %d ms of audio', async durationMs => {
    const { peaks } = await measureSignal(durationMs, timeMs => (timeMs < durationMs / 2 ? 0.05 : 0.5));
    expect(peaks).toEqual([...Array(PEAK_COUNT / 2).fill(0.1), ...Array(PEAK_COUNT / 2).fill(1)]);
});

test.each([60_000, 3 * HOUR_MS])('decodes a fixed amount of %d ms of audio', async durationMs => {
    const { decodedMs } = await measureSignal(durationMs, () => 0.2);
    expect(decodedMs).toBe(PEAK_COUNT * MAX_PROBE_DURATION_MS);
});

test('keeps quiet speech at full height beside one loud transient', async () => {
    const { peaks } = await measureSignal(6000, timeMs => (timeMs === 0 ? 1 : 0.02));
    expect(peaks).toEqual(Array(PEAK_COUNT).fill(1));
});

test('does not scale a noise floor to full height', async () => {
    const { peaks } = await measureSignal(6000, () => 0.0005);
    expect(Math.max(...peaks)).toBe(0.1);
});

test('returns a flat waveform for a durationMs of 0', async () => {
    const { peaks } = await measureSignal(0, () => 1);
    expect(peaks).toEqual(Array(PEAK_COUNT).fill(0));
});
