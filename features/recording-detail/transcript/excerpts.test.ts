import { createTimedSegment } from '~/dev/testing/timed-segment';
import { getListenRange, getSelectionContext, getSpokenExcerpt } from './excerpts';

const segment = createTimedSegment('zero one two three four five six seven eight nine ten eleven.', { startMs: 10_000 });
const SIX_RANGE = { startIndex: 29, endIndex: 32 };

describe('getSpokenExcerpt', () => {
    test.each([
        ['the words from 4 s before to 3 s after offsetMs', 16_000, '…two three four five six seven eight nine…'],
        ['the end of a segment that has just ended', 24_000, '…eight nine ten eleven.'],
        ['the start of a segment that is about to begin', 8000, 'zero one two three…'],
        ['no text far from any segment', 40_000, ''],
    ])('returns %s', (_title, offsetMs, expectedExcerpt) => {
        expect(getSpokenExcerpt([segment], offsetMs)).toBe(expectedExcerpt);
    });
});

test('getSelectionContext locates the selection among whole neighboring words', () => {
    expect(getSelectionContext(segment.text, SIX_RANGE)).toEqual({
        text: '…three four five six seven eight nine…',
        selection: { startIndex: 17, endIndex: 20 },
    });
});

describe('getListenRange', () => {
    test('adds a margin around the selection', () => {
        expect(getListenRange(segment, SIX_RANGE)).toEqual({ startMs: 14_800, endMs: 18_200 });
    });

    test('stays inside the segment', () => {
        expect(getListenRange(createTimedSegment('Jon', { startMs: 5000 }), { startIndex: 0, endIndex: 3 })).toEqual({
            startMs: 5000,
            endMs: 5800,
        });
    });
});
