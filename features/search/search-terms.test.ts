import { createSnippet, findTermRanges } from './search-terms';

it('merges the ranges of overlapping terms', () => {
    expect(findTermRanges('harbormaster', ['harbor', 'bormas'])).toEqual([{ startIndex: 0, endIndex: 9 }]);
});

it('returns a short text as its own snippet', () => {
    expect(createSnippet('Who pays for the dredging?', ['dredging'])).toBe('Who pays for the dredging?');
});

it('cuts a snippet at spaces around the first match', () => {
    const snippet = createSnippet(`${'before '.repeat(20)}dredging${' after'.repeat(20)}`, ['dredging']);
    expect(snippet).toMatch(/^…(before )+dredging( after)+…$/);
});

it('cuts a snippet without splitting a surrogate pair', () => {
    expect(createSnippet(`${'𠮷'.repeat(99)}会议${'𠮷'.repeat(99)}`, ['会议'])).toMatch(/^…𠮷+会议𠮷+…$/u);
});
