import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { replaceTextRange } from '~/data/segment-operations';
import { createSegment } from '~/data/tables/segments';
import { Vocabulary } from './vocabulary';

function createVocabulary(pairs, language = 'en-US') {
    const corrections = pairs.map(([originalText, replacementText, count = 1], index) => {
        return { id: String(index), originalText, replacementText, language: 'en', count, updatedAt: index };
    });
    return new Vocabulary(corrections, language);
}

const correctText = (pairs, text) => createVocabulary(pairs).correctSegment(createSegment({ text }));

test.each([
    ['José', 'Josué', 'Ask JOSÉ today', 'Ask Josué today'],
    ['José', 'Josué', 'Ask Jose\u0301 today', 'Ask Josué today'],
    ['Иван', 'Иоанн', 'Вчера иван ушёл', 'Вчера Иоанн ушёл'],
    ['محمد', 'محمود', 'قال محمد، نعم', 'قال محمود، نعم'],
    ['北京', '背景', '我在北京工作', '我在背景工作'],
    ['สมชาย', 'สมชัย', 'คุณสมชายมาแล้ว', 'คุณสมชัยมาแล้ว'],
    ['istanbul', 'İzmir', 'Bugün İstanbul sıcak', 'Bugün İzmir sıcak'],
    ['Jon', 'Joan', '我叫Jon。', '我叫Joan。'],
    ['Jon', 'Joan', "Jon's boat and Jon’s oar", "Joan's boat and Joan’s oar"],
    ["Jon's", 'Jones', 'Jon’s boat, said Jon', 'Jones boat, said Jon'],
    ['Anne', 'Ann', "le bateau d'Anne", "le bateau d'Ann"],
    ['C++', 'Rust', 'We use c++, not C.', 'We use Rust, not C.'],
    ['new work', 'Newark', 'Fly to New  Work now', 'Fly to Newark now'],
    ['their', 'there', 'Their it is, over their', 'There it is, over there'],
    ['York', 'New York', 'From new york to York', 'From New York to New York'],
    ['ジョン', 'ジョアン', 'ジョンとジョンソン', 'ジョアンとジョンソン'],
    ['민수', '민서', '민수는 민수에게 말했다', '민서는 민서에게 말했다'],
    ['cost', '$& $1', 'the cost', 'the $& $1'],
])('replaces %s with %s in "%s"', (originalText, replacementText, text, expectedText) => {
    expect(correctText([[originalText, replacementText]], text).text).toBe(expectedText);
});

test.each([
    ['Jon', 'Jonás, Jonathan and Dijon'],
    ['Jose', 'José'],
    ['C', 'C++ and C#'],
    ['don', "I don't know"],
    ['Neil', "O'Neil"],
    ['3', '3.5 or 3,000'],
    ['new work', 'It is new. Work starts'],
    ['กา', 'ไปเกาหลี'],
    ['สม', 'เป็นสมาชิก'],
    ['전문', '전문가'],
    ['가', '가을'],
    ['.*', 'any text'],
])('does not replace %s in "%s"', (originalText, text) => {
    expect(correctText([[originalText, 'X']], text)).toMatchObject({ text, replacements: [] });
});

test.each([
    ['Jon', 'Jon Smith', 'Ask Jon Smith'],
    ['Dr', 'Dr.', 'Ask Dr. Lee'],
    ['北京', '北京大学', '我在北京大学'],
])('does not expand %s inside its replacement %s', (originalText, replacementText, text) => {
    expect(correctText([[originalText, replacementText]], text)).toMatchObject({ text, replacements: [] });
});

test('does not chain corrections', () => {
    const pairs = [
        ['Ann', 'Bea'],
        ['Bea', 'Cy'],
    ];
    expect(correctText(pairs, 'Ann and Bea').text).toBe('Bea and Cy');
});

test('prefers the longest phrase at a position', () => {
    const pairs = [
        ['Jon Smith', 'John Smyth'],
        ['Jon', 'Joan'],
    ];
    expect(correctText(pairs, 'Jon Smith and Jon').text).toBe('John Smyth and Joan');
});

test('prefers the newest correction of a phrase', () => {
    const pairs = [
        ['Jon', 'Joan', 5],
        ['jon', 'John'],
    ];
    expect(correctText(pairs, 'Jon').text).toBe('John');
});

test('ignores the corrections of another language', () => {
    expect(createVocabulary([['Jon', 'Joan']], 'de').correctSegment(createSegment({ text: 'Jon' })).text).toBe('Jon');
});

test('does not mark text that already equals its replacement', () => {
    expect(correctText([['nasa', 'NASA']], 'NASA and nasa').replacements).toEqual([{ startIndex: 9, endIndex: 13, originalText: 'nasa' }]);
});

test('keeps word times aligned with the corrected text', () => {
    const words = [
        { startIndex: 0, endIndex: 3, startMs: 0, endMs: 300 },
        { startIndex: 4, endIndex: 8, startMs: 300, endMs: 600 },
        { startIndex: 9, endIndex: 12, startMs: 600, endMs: 900 },
    ];
    expect(createVocabulary([['new work', 'Newark']]).correctSegment(createSegment({ text: 'new work now', words })).words).toEqual([
        { startIndex: 0, endIndex: 6, startMs: 0, endMs: 600 },
        { startIndex: 7, endIndex: 10, startMs: 600, endMs: 900 },
    ]);
});

test('offers the 100 most used replacements as hints', () => {
    const { hints } = createVocabulary(range(150).map(index => [`original${index}`, `term${index}`, 150 - index]));
    expect(hints).toEqual(range(100).map(index => `term${index}`));
});

describe('for any text and corrections', () => {
    const SEEDED_RUNS = { seed: 1, numRuns: 500 };
    const fragmentArbitrary = fc.constantFrom(
        'Jon',
        'jon',
        'é',
        'e\u0301',
        'İ',
        'ß',
        '北',
        '京',
        'ก่',
        '𠮷',
        '🙂',
        "'",
        "'s",
        '+',
        '.',
        ' ',
        ' ',
    );
    const phraseArbitrary = fc.string({ unit: fragmentArbitrary, minLength: 1, maxLength: 2 });

    test('restores the original text when every replacement is reverted', () => {
        const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 40, size: 'max' });
        const property = fc.property(fc.array(fc.tuple(phraseArbitrary, phraseArbitrary)), textArbitrary, (pairs, text) => {
            const segment = correctText(pairs, text);
            const revertReplacement = (current, replacement) => replaceTextRange(current, replacement, replacement.originalText);
            expect(segment.replacements.reduceRight(revertReplacement, segment).text).toBe(text);
        });
        fc.assert(property, SEEDED_RUNS);
    });

    test('equals a word-by-word lookup for single words', () => {
        const wordArbitrary = fc.string({ unit: fc.constantFrom('a', 'é', 'ж', 'م'), minLength: 1, maxLength: 2 });
        const property = fc.property(fc.array(fc.tuple(wordArbitrary, wordArbitrary)), fc.array(wordArbitrary), (pairs, words) => {
            const replacementByWord = new Map(pairs);
            expect(correctText(pairs, words.join(' ')).text).toBe(words.map(word => replacementByWord.get(word) ?? word).join(' '));
        });
        fc.assert(property, SEEDED_RUNS);
    });
});
