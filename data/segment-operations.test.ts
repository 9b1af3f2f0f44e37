import { createTimedSegment, describeWords } from '~/dev/testing/timed-segment';
import { getTimeAtIndex, mergeSegments, replaceTextRange, splitSegment } from './segment-operations';

const JOAN_REPLACEMENT = { startIndex: 4, endIndex: 8, originalText: 'Jon' };

describe('replaceTextRange', () => {
    test('gives newText the time of the replaced word and shifts the later words', () => {
        const segment = replaceTextRange(createTimedSegment('ask Jon today'), { startIndex: 4, endIndex: 7 }, 'Joanna');
        expect(describeWords(segment)).toEqual(['ask 0-800', 'Joanna 1000-1800', 'today 2000-2800']);
    });

    test('combines the times of several replaced words', () => {
        const segment = replaceTextRange(createTimedSegment('ask Jo Anne'), { startIndex: 4, endIndex: 11 }, 'Joanne');
        expect(describeWords(segment)).toEqual(['ask 0-800', 'Joanne 1000-2800']);
    });

    test('drops a replacement that overlaps the range', () => {
        const segment = createTimedSegment('ask Joan', { replacements: [JOAN_REPLACEMENT] });
        expect(replaceTextRange(segment, JOAN_REPLACEMENT, 'Jon').replacements).toEqual([]);
    });

    test('shifts a replacement after the range', () => {
        const segment = createTimedSegment('ask Joan', { replacements: [JOAN_REPLACEMENT] });
        expect(replaceTextRange(segment, { startIndex: 0, endIndex: 3 }, 'thank').replacements).toMatchObject([
            { startIndex: 6, endIndex: 10 },
        ]);
    });
});

describe('mergeSegments', () => {
    test('keeps the word times of both segments', () => {
        const segment = mergeSegments(createTimedSegment('Hello.'), createTimedSegment('Come in.', { startMs: 5000 }));
        expect(describeWords(segment)).toEqual(['Hello. 0-800', 'Come 5000-5800', 'in. 6000-6800']);
    });

    test('joins Chinese text without a space', () => {
        expect(mergeSegments(createTimedSegment('你好。'), createTimedSegment('请进。', { startMs: 5000 })).text).toBe('你好。请进。');
    });
});

describe('splitSegment', () => {
    test('splits at the start time of the first word of the second part', () => {
        expect(splitSegment(createTimedSegment('Yes. Who called?'), 5, 'second')).toMatchObject([
            { text: 'Yes.', startMs: 0, endMs: 1000 },
            { id: 'second', text: 'Who called?', startMs: 1000, endMs: 2800 },
        ]);
    });

    test('is undone by mergeSegments', () => {
        const segment = createTimedSegment('ask Joan today', { replacements: [JOAN_REPLACEMENT] });
        expect(mergeSegments(...splitSegment(segment, 4, 'second'))).toEqual(segment);
    });

    test('orders the parts of a segment without duration', () => {
        const [, second] = splitSegment(createTimedSegment('a b', { startMs: 500, endMs: 500, words: [] }), 2, 'second');
        expect(second).toMatchObject({ startMs: 501, endMs: 501 });
    });
});

test('getTimeAtIndex interpolates without word times', () => {
    expect(getTimeAtIndex(createTimedSegment('abcd efghi', { startMs: 1000, endMs: 3000, words: [] }), 5)).toBe(2000);
});
