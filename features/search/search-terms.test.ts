import { createSnippet, findTermRanges } from './search-terms';

test('merges the ranges of overlapping terms', () => {
    expect(findTermRanges('harbormaster', ['harbor', 'bormas'])).toEqual([{ startIndex: 0, endIndex: 9 }]);
});

test('returns a short text as its own snippet', () => {
    expect(createSnippet('Who pays for the dredging?', ['dredging'])).toBe('Who pays for the dredging?');
});

test('cuts a snippet at spaces around the first match', () => {
    const snippet = createSnippet(`${'before '.repeat(20)}dredging${' after'.repeat(20)}`, ['dredging']);
    expect(snippet).toMatch(/^…(before )+dredging( after)+…$/);
});

test('cuts a snippet without splitting a surrogate pair', () => {
    expect(createSnippet(`${'𠮷'.repeat(99)}会议${'𠮷'.repeat(99)}`, ['会议'])).toMatch(/^…𠮷+会议𠮷+…$/u);
});
