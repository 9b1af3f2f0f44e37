import { findSkipTargetMs } from './silence-skipping';

const SEGMENTS = [
    { startMs: 3000, endMs: 5000 },
    { startMs: 15_000, endMs: 18_000 },
];

test.each([
    ['skips the audio before the first segment', 0, 2600],
    ['plays inside a segment', 4000, null],
    ['plays the margin after a segment', 5300, null],
    ['skips a gap up to the margin before the next segment', 5400, 14_600],
    ['does not skip again just before its target', 14_580, null],
    ['plays the audio after the last segment', 20_000, null],
])('%s', (_title, positionMs, expectedTargetMs) => {
    expect(findSkipTargetMs(SEGMENTS, positionMs)).toBe(expectedTargetMs);
});
