import { splitIntoTokens } from './tokens';

test.each([
    ['Khmer', 'ខ្មែរ', ['ខ្មែ', 'រ']],
    ['Myanmar', 'ကမ္ဘာ', ['က', 'မ္ဘာ']],
])('keeps a %s subscript consonant in the token of its base', (_script, text, expectedKeys) => {
    expect(splitIntoTokens(text).map(token => token.key)).toEqual(expectedKeys);
});
