import { createTimedSegment } from '~/dev/testing/timed-segment';
import { buildTextSpans } from './text-spans';

const sliceText = (text, range) => text.slice(range.startIndex, range.endIndex);

test.each(['“Ask Jon,” she said.', '我叫Jon。', '🙂 ok 🙂', '…'])('covers all of %s', text => {
    const spans = buildTextSpans(createTimedSegment(text), []);
    expect(spans.map(span => sliceText(text, span)).join('')).toBe(text);
});

test('assigns punctuation and spaces to the preceding token', () => {
    const segment = createTimedSegment('Yes, Jon.', { words: [] });
    expect(buildTextSpans(segment, []).map(span => sliceText(segment.text, span.token))).toEqual(['Yes', 'Yes', 'Jon', 'Jon']);
});

test('splits a word at the end of a search match', () => {
    expect(buildTextSpans(createTimedSegment('dredging'), [{ startIndex: 0, endIndex: 5 }])).toMatchObject([
        { endIndex: 5, isMatch: true },
        { endIndex: 8, isMatch: false },
    ]);
});
