import { createPhrases } from './phrase';

const WINDOW = { startMs: 10_000, speechStartMs: 10_500, speechEndMs: 19_500, endMs: 20_000 };

function createTimedPhrases(text, words) {
    return createPhrases({ text, words: words.map(([wordText, startMs, endMs]) => ({ text: wordText, startMs, endMs })) }, WINDOW);
}

const listTimedWords = phrase => phrase.words.map(word => [phrase.text.slice(word.startIndex, word.endIndex), word.startMs]);

test('uses the speech range of the window without word times', () => {
    expect(createTimedPhrases(' Good\n morning. ', [])).toEqual([{ text: 'Good morning.', words: [], startMs: 10_500, endMs: 19_500 }]);
});

test('returns no phrase for punctuation alone', () => {
    expect(createTimedPhrases(' ... ', [])).toEqual([]);
});

test.each(['[BLANK_AUDIO]', '(door closes)', '[Music] [Music]', '*Klopfen*', '（拍手）。'])(
    'returns no phrase for the sound label %s',
    text => {
        expect(createTimedPhrases(text, [])).toEqual([]);
    },
);

test.each(['(laughs) No.', '(We never agreed to that, he said.)'])('keeps the speech in %s', text => {
    expect(createTimedPhrases(text, [])).toMatchObject([{ text }]);
});

test('aligns words to text that differs in case and punctuation', () => {
    const [phrase] = createTimedPhrases('“No, it’s Jon.”', [
        ['no', 600, 900],
        ["it's", 1000, 1200],
        ['jon.', 1300, 1700],
    ]);
    expect(listTimedWords(phrase)).toEqual([
        ['No', 10_600],
        ['it’s', 11_000],
        ['Jon', 11_300],
    ]);
});

test('skips words that the text spells as digits', () => {
    const [phrase] = createTimedPhrases('25 boats', [
        ['twenty', 600, 900],
        ['five', 900, 1200],
        ['boats', 1200, 1700],
    ]);
    expect(listTimedWords(phrase)).toEqual([['boats', 11_200]]);
    expect(phrase.startMs).toBe(WINDOW.speechStartMs);
});

test('aligns words in a script without spaces', () => {
    const [phrase] = createTimedPhrases('我在北京。', [
        ['我在', 600, 900],
        ['北京', 900, 1400],
    ]);
    expect(listTimedWords(phrase)).toEqual([
        ['我在', 10_600],
        ['北京', 10_900],
    ]);
});

test.each([
    ['are all zero', ['one', 0, 0], ['two', 0, 0]],
    ['exceed the window', ['one', 60_000, 60_300], ['two', 60_300, 60_600]],
    ['decrease', ['one', 3000, 3300], ['two', 100, 400]],
])('discards word times that %s', (_description, firstWord, secondWord) => {
    expect(createTimedPhrases('one two', [firstWord, secondWord])).toMatchObject([{ text: 'one two', words: [] }]);
});

test('splits at a gap of 1500 ms between words', () => {
    const phrases = createTimedPhrases('Stop. “Why?”', [
        ['stop', 600, 1000],
        ['why', 2500, 2900],
    ]);
    expect(phrases).toMatchObject([
        { text: 'Stop.', startMs: 10_600, endMs: 11_000 },
        { text: '“Why?”', startMs: 12_500, endMs: 12_900, words: [{ startIndex: 1, endIndex: 4 }] },
    ]);
});
