import { omit, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { concatenateAudio, createNoise, createSilence, createTone } from '~/dev/testing/synthetic-audio';
import { createSyllables } from '~/dev/testing/transcription-fixtures';
import { SAMPLES_PER_MS } from './frame-levels';
import { SpeechWindower, splitWindow } from './speech-windower';

function findWindows(samples, { startMs = 0, maxWindowMs = 30_000, blockSampleCount = 16_000 } = {}) {
    const windower = new SpeechWindower(startMs, maxWindowMs);
    const windows = [];
    for (let index = windower.inputStartMs * SAMPLES_PER_MS; index < samples.length; index += blockSampleCount) {
        windows.push(...windower.addSamples(samples.subarray(index, index + blockSampleCount)));
    }
    return [...windows, ...windower.flushWindows()];
}

const getBounds = windows => windows.map(window => omit(window, ['samples']));
const getSpeechRanges = windows => windows.map(window => [window.speechStartMs, window.speechEndMs]);
const toBuffer = samples => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);

function addNoise(samples, amplitude) {
    const noise = createNoise(samples.length / SAMPLES_PER_MS, { amplitude });
    return samples.map((sample, index) => sample + noise[index]);
}

test.each([
    ['empty audio', createSilence(0)],
    ['digital silence', createSilence(20_000)],
    ['steady noise', createNoise(20_000, { amplitude: 0.2 })],
    ['mains hum', addNoise(createTone(20_000, { frequencyHz: 60 }), 0.001)],
    ['an isolated click', concatenateAudio(createSilence(2000), createTone(40), createSilence(2000))],
])('finds no window in %s', (_name, samples) => {
    expect(findWindows(samples)).toEqual([]);
});

test('pads speech by 500 ms on each side', () => {
    const samples = concatenateAudio(createSilence(3000), createSyllables(2000), createSilence(3000));
    expect(getBounds(findWindows(samples))).toEqual([{ startMs: 2500, speechStartMs: 3000, speechEndMs: 5000, endMs: 5500 }]);
});

test('keeps a pause of 1000 ms inside a short window', () => {
    const samples = concatenateAudio(createSyllables(1000), createSilence(1000), createSyllables(1000));
    expect(getSpeechRanges(findWindows(samples))).toEqual([[0, 3000]]);
});

test('finds a pause in background noise', () => {
    const speech = concatenateAudio(createSilence(1000), createSyllables(2000), createSilence(2000), createSyllables(2000));
    expect(getSpeechRanges(findWindows(addNoise(speech, 0.1)))).toEqual([
        [1000, 3000],
        [5000, 7000],
    ]);
});

test('finds speech that is 30 dB quieter than the speech directly before it', () => {
    const speech = concatenateAudio(createSilence(1000), createSyllables(2000, 0.6), createSyllables(2000, 0.019), createSilence(1000));
    expect(getSpeechRanges(findWindows(addNoise(speech, 0.002)))).toEqual([[1000, 5000]]);
});

test('cuts speech that exceeds maxWindowMs at its longest gap', () => {
    const samples = concatenateAudio(createSilence(500), createSyllables(5500), createSilence(200), createSyllables(5000));
    expect(findWindows(samples, { maxWindowMs: 8000 })[0].endMs).toBe(6100);
});

test('advances pendingStartMs through silence', () => {
    const windower = new SpeechWindower(0, 30_000);
    windower.addSamples(createSilence(60_000));
    expect(windower.getPendingStartMs()).toBe(58_500);
});

test('buffers no more samples after three hours than after ten minutes', () => {
    const windower = new SpeechWindower(0, 30_000);
    const block = createSyllables(1000);
    const getMaxBufferBytes = secondCount =>
        Math.max(...range(secondCount).flatMap(() => windower.addSamples(block).map(window => window.samples.buffer.byteLength)));
    const tenMinuteBytes = getMaxBufferBytes(600);
    expect(tenMinuteBytes).toBeGreaterThan(0);
    expect(getMaxBufferBytes(3 * 3600)).toBeLessThanOrEqual(tenMinuteBytes * 1.2);
});

test('splits a window at a gap near its middle', () => {
    const [window] = findWindows(concatenateAudio(createSilence(500), createSyllables(2500), createSilence(200), createSyllables(3500)));
    expect(splitWindow(window).map(half => [half.startMs, half.samples.length / SAMPLES_PER_MS])).toEqual([
        [0, 3100],
        [3100, 3600],
    ]);
});

describe('for any sequence of speech and pauses', () => {
    const fluentSpeech = createSyllables(12_000);
    const turnArbitrary = fc.record({ pauseMs: fc.integer({ min: 0, max: 4000 }), syllableCount: fc.integer({ min: 1, max: 48 }) });
    const maxWindowArbitrary = fc.constantFrom(8000, 9010, 29_500);

    function buildAudio(turns) {
        const parts = [];
        const syllableTimesMs = [];
        let offsetMs = 0;
        for (const { pauseMs, syllableCount } of turns) {
            parts.push(createSilence(pauseMs), fluentSpeech.subarray(0, syllableCount * 250 * SAMPLES_PER_MS));
            for (let index = 0; index < syllableCount; index++) syllableTimesMs.push(offsetMs + pauseMs + index * 250 + 100);
            offsetMs += pauseMs + syllableCount * 250;
        }
        return { samples: concatenateAudio(...parts), syllableTimesMs };
    }

    function checkWindows(assertProperty) {
        const property = fc.property(
            fc.array(turnArbitrary, { minLength: 1, maxLength: 8 }),
            maxWindowArbitrary,
            fc.nat(),
            (turns, maxWindowMs, randomInteger) => {
                const audio = buildAudio(turns);
                assertProperty({ ...audio, maxWindowMs, randomInteger, windows: findWindows(audio.samples, { maxWindowMs }) });
            },
        );
        fc.assert(property, { seed: 1, numRuns: 40 });
    }

    test('puts each syllable in exactly one window', () => {
        checkWindows(({ windows, syllableTimesMs }) => {
            const countWindows = timeMs => windows.filter(window => window.startMs <= timeMs && timeMs < window.endMs).length;
            expect(syllableTimesMs.filter(timeMs => countWindows(timeMs) !== 1)).toEqual([]);
        });
    });

    test('returns ordered windows within maxWindowMs', () => {
        checkWindows(({ windows, maxWindowMs }) => {
            const timesMs = windows.flatMap(window => [window.startMs, window.speechStartMs, window.speechEndMs, window.endMs]);
            expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
            expect(Math.max(...windows.map(window => window.endMs - window.startMs))).toBeLessThanOrEqual(maxWindowMs);
        });
    });

    test('returns the samples of each window unchanged', () => {
        checkWindows(({ windows, samples }) => {
            for (const window of windows) {
                const expectedSamples = samples.subarray(window.startMs * SAMPLES_PER_MS, window.endMs * SAMPLES_PER_MS);
                expect(toBuffer(window.samples).equals(toBuffer(expectedSamples))).toBe(true);
            }
        });
    });

    test('returns the same windows for every block size', () => {
        checkWindows(({ windows, samples, maxWindowMs, randomInteger }) => {
            const blockSampleCount = 100 + (randomInteger % 100_000);
            expect(getBounds(findWindows(samples, { maxWindowMs, blockSampleCount }))).toEqual(getBounds(windows));
        });
    });

    test('returns the same remaining windows after a restart at the end of any window', () => {
        checkWindows(({ windows, samples, maxWindowMs, randomInteger }) => {
            const windowIndex = randomInteger % windows.length;
            const resumedWindows = findWindows(samples, { maxWindowMs, startMs: windows[windowIndex].endMs });
            expect(getBounds(resumedWindows)).toEqual(getBounds(windows.slice(windowIndex + 1)));
        });
    });
});
