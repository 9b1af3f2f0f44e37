import { createTimedSegment } from '~/dev/testing/timed-segment';
import { listSpokenTokens } from '~/features/corrections/tokens';
import { getInitialSelection, getSplitIndex, listTokensWithPunctuation, toggleToken } from './word-selection';

const sliceText = (text, range) => text.slice(range.startIndex, range.endIndex);

describe('getInitialSelection', () => {
    test.each([
        ['“Ask José,” she said.', 1, 'José'],
        ['Спросите Ивана.', 1, 'Ивана'],
        ['قال محمد: نعم', 1, 'محمد'],
        ['我们去北京开会', 3, '北'],
        ['พรุ่งนี้', 1, 'รุ่'],
    ])('selects in %s the token at index %d as %s', (text, tokenIndex, expectedText) => {
        expect(sliceText(text, getInitialSelection(createTimedSegment(text), listSpokenTokens(text)[tokenIndex]))).toBe(expectedText);
    });

    test('selects a whole automatic replacement', () => {
        const segment = createTimedSegment('to New York now', { replacements: [{ startIndex: 3, endIndex: 11, originalText: 'Newark' }] });
        expect(getInitialSelection(segment, listSpokenTokens(segment.text)[2])).toEqual({ startIndex: 3, endIndex: 11 });
    });
});

describe('toggleToken', () => {
    const text = '我们去北京开会';
    const tokens = listSpokenTokens(text);

    test.each([
        ['extends the end', 6, '去北京开会'],
        ['extends the start', 1, '们去北京'],
        ['deselects the first token', 2, '北京'],
        ['deselects the last token', 4, '去北'],
        ['selects only an inner token', 3, '北'],
    ])('%s', (_title, tokenIndex, expectedText) => {
        expect(sliceText(text, toggleToken(tokens, { startIndex: 2, endIndex: 5 }, tokens[tokenIndex]))).toBe(expectedText);
    });

    test('keeps the only selected token', () => {
        expect(sliceText(text, toggleToken(tokens, tokens[3], tokens[3]))).toBe('北');
    });
});

test.each([
    ['He said "go now"', 2, '"go now"'],
    ['"Stop." Then silence', 1, 'Then silence'],
    ['Sí. ¿Cuándo?', 1, '¿Cuándo?'],
    ['他说：“走吧”', 2, '“走吧”'],
])('getSplitIndex splits %s at token %d before %s', (text, tokenIndex, expectedText) => {
    expect(text.slice(getSplitIndex(text, listSpokenTokens(text)[tokenIndex])).trim()).toBe(expectedText);
});

test('listTokensWithPunctuation includes trailing punctuation only', () => {
    const text = 'Yes. “Who called?”';
    expect(listTokensWithPunctuation(text).map(token => sliceText(text, token))).toEqual(['Yes.', 'Who', 'called?”']);
});
