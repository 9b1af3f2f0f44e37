import { uniq } from 'es-toolkit';
import { SAMPLES } from './sample-audio';
import { createSeededRandom } from './seeded-random';

const INVENTED_WORD_COUNT = 20_000;
const CONSONANTS = 'bcdfghklmnprstvw';
const VOWELS = 'aeiou';

/** Returns a generator of words whose frequencies follow Zipf's law. The common words are English and the rare ones are invented. */
export function createWordGenerator(seed: number): () => string {
    const getRandom = createSeededRandom(seed);
    const pickLetter = (letters: string): string => letters[Math.floor(getRandom() * letters.length)];
    const inventWord = (syllableCount: number): string =>
        Array.from({ length: syllableCount }, () => pickLetter(CONSONANTS) + pickLetter(VOWELS)).join('');

    const englishWords = [SAMPLES.conversation, SAMPLES.ferryInterview, SAMPLES.budgetHearing]
        .flatMap(sample => sample.lines)
        .flatMap(line => line.text.toLowerCase().match(/[a-z]+/g) ?? []);
    const inventedWords = Array.from({ length: INVENTED_WORD_COUNT }, (_, index) => inventWord(2 + (index % 3)));
    const vocabulary = uniq(['the', 'and', 'to', 'of', 'a', 'that', 'in', 'we', ...englishWords, ...inventedWords]);
    return () => vocabulary[Math.floor(vocabulary.length ** getRandom()) - 1];
}
