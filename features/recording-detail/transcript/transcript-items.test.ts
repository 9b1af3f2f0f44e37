import { createTimedSegment } from '~/dev/testing/timed-segment';
import { buildTranscriptItems, findActiveItemIndex } from './transcript-items';

const segments = [2000, 10_000].map(startMs => createTimedSegment('two words', { startMs }));

test('orders an interruption before a segment that starts at its offsetMs', () => {
    const items = buildTranscriptItems(segments, [], [{ offsetMs: 10_000, cause: 'call' }]);
    expect(items.map(item => item.kind)).toEqual(['segment', 'interruption', 'segment']);
});

test.each([
    ['before the first segment to that segment', 500, [true, false]],
    ['in a pause to the preceding segment', 9000, [true, false]],
    ['after the last segment to that segment', 60_000, [false, true]],
])('attaches a bookmark %s', (_title, offsetMs, expectedFlags) => {
    expect(buildTranscriptItems(segments, [{ offsetMs }], []).map(item => item.hasBookmark)).toEqual(expectedFlags);
});

test.each([
    [1999, -1],
    [2000, 0],
    [9999, 0],
    [10_000, 2],
])('finds for %d ms the active item at index %d', (positionMs, expectedIndex) => {
    const items = buildTranscriptItems(segments, [], [{ offsetMs: 6000, cause: 'call' }]);
    expect(findActiveItemIndex(items, positionMs)).toBe(expectedIndex);
});
