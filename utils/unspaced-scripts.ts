/** Thai, Lao, Tibetan, Myanmar, Khmer, CJK punctuation, kana, Han and full-width forms, and the high surrogates of supplementary Han. */
const UNSPACED_CHARACTER = /[\u0e00-\u109f\u1780-\u17ff\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f\ud840-\ud888]/;

/** Returns whether character belongs to a script that is written without spaces between words. */
export function isUnspacedCharacter(character: string): boolean {
    return UNSPACED_CHARACTER.test(character);
}

const CJK_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]/;

/** Returns the separator for joining two phrases: a space, except between Chinese or Japanese characters. */
export function getPhraseSeparator(firstText: string, secondText: string): string {
    return CJK_CHARACTER.test(firstText.slice(-1)) && CJK_CHARACTER.test(secondText.slice(0, 1)) ? '' : ' ';
}
