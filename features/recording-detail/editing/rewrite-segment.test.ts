import { array, assert, constantFrom, property } from 'fast-check';
import { createTimedSegment, describeWords } from '~/dev/testing/timed-segment';
import { rewriteSegment } from './rewrite-segment';

test.each([
    ['keeps the times around an inserted word', 'we really ran aground', ['we 0-800', 'ran 1000-1800', 'aground 2000-2800']],
    ['keeps the times around a deleted word', 'we aground', ['we 0-800', 'aground 2000-2800']],
    ['keeps the times through changes of case and punctuation', '“We ran, aground!”', ['We 0-800', 'ran 1000-1800', 'aground 2000-2800']],
    ['keeps the time of a word between two changes', 'they ran ashore', ['they 0-800', 'ran 1000-1800', 'ashore 2000-2800']],
    ['pairs equally many replaced words', 'we went ashore', ['we 0-800', 'went 1000-1800', 'ashore 2000-2800']],
    ['gives one word the time of the two that it replaces', 'we grounded', ['we 0-800', 'grounded 1000-2800']],
    ['gives two words the time of the one that they replace', 'we ran a round', ['we 0-800', 'ran 1000-1800', 'a round 2000-2800']],
])('%s', (_title, text, expectedWords) => {
    expect(describeWords(rewriteSegment(createTimedSegment('we ran aground'), text))).toEqual(expectedWords);
});

test('keeps the times of Chinese words', () => {
    expect(describeWords(rewriteSegment(createTimedSegment('我们 去 背景 开会'), '我们明天去北京开会'))).toEqual([
        '我们 0-800',
        '去 1000-1800',
        '北京 2000-2800',
        '开会 3000-3800',
    ]);
});

test('returns the same segment for unchanged text', () => {
    const segment = createTimedSegment('we ran aground');
    expect(rewriteSegment(segment, segment.text)).toBe(segment);
});

test.each([
    ['keeps the replacement of an unchanged word', 'please ask Joan', [{ startIndex: 11, endIndex: 15, originalText: 'Jon' }]],
    ['drops the replacement of a changed word', 'ask Joanna', []],
])('%s', (_title, text, expectedReplacements) => {
    const segment = createTimedSegment('ask Joan', { replacements: [{ startIndex: 4, endIndex: 8, originalText: 'Jon' }] });
    expect(rewriteSegment(segment, text).replacements).toEqual(expectedReplacements);
});

test('keeps words ordered and inside the text for any edit', () => {
    const textArbitrary = array(constantFrom('no', 'No,', 'Jon’s', '北京', 'well-known', '🙂', '—'), { minLength: 1 }).map(words =>
        words.join(' '),
    );
    assert(
        property(textArbitrary, textArbitrary, (oldText, newText) => {
            const { words } = rewriteSegment(createTimedSegment(oldText), newText);
            const indexes = [0, ...words.flatMap(word => [word.startIndex, word.endIndex]), newText.length];
            const times = words.flatMap(word => [word.startMs, word.endMs]);
            expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
            expect(times).toEqual([...times].sort((first, second) => first - second));
        }),
        { seed: 1, numRuns: 500 },
    );
});
