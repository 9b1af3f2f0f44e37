import { assert, property, string } from 'fast-check';
import { findMatchRanges } from './search-text';

function findMatchedTexts(text: string, query: string) {
    return findMatchRanges(text, query).map(range => text.slice(range.startIndex, range.endIndex));
}

test('maps a match back across a character that expands', () => {
    expect(findMatchedTexts('Straße am Café', 'cafe')).toEqual(['Café']);
});

test('includes a trailing combining accent in the match', () => {
    expect(findMatchedTexts('Jose\u0301 spoke', 'jose')).toEqual(['Jose\u0301']);
});

test('finds nothing for a blank query', () => {
    expect(findMatchRanges('two words', ' ')).toEqual([]);
});

test('finds the exact range of a word after arbitrary Unicode text', () => {
    const hasExactRange = (prefix: string) => findMatchedTexts(`${prefix} Dredging`, 'dredging').join() === 'Dredging';
    assert(property(string({ unit: 'binary' }), hasExactRange), { seed: 1, numRuns: 500 });
});
