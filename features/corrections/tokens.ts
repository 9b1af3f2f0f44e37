import type { TextRange } from '~/utils/text-range';
import { isUnspacedCharacter } from '~/utils/unspaced-scripts';

/** The unit of phrase matching: a word, a clitic, a punctuation mark, or one character of a script without spaces. */
export interface Token extends TextRange {
    /** The text without case. Accents are kept, because they distinguish words. */
    key: string;
    kind: 'word' | 'unspaced' | 'symbol';
}

const LETTER_RUN_OR_SYMBOL = /([\p{L}\p{N}][\p{L}\p{N}\p{M}\u200c\u200d]*)|\S/gu;
/** Includes the subscript consonants of Myanmar and Khmer, which Android cannot shape in a text span of their own. */
const CHARACTER_WITH_MARKS = /.(?:\u1039\p{L}|\u17d2\p{L}|\p{M})*/gu;

/** French and Italian articles and conjunctions that attach to the next word: l'Anne, dell'Aquila. */
const ELIDED_PREFIX = /^(?:[cdjlmnst]|qu|un|(?:a|da|de|ne|su)ll)$/;
/** English suffixes that leave the preceding word intact: Jon's, Jon'll. */
const CLITIC_SUFFIX = /^(?:s|d|ll|re|ve)$/;
/**
 * A Korean word of at least two syllables with a particle or honorific: 민수는, 민수에게.
 * Particles such as 가, 이 and 도 are omitted, because many nouns end in those syllables.
 */
const KOREAN_STEM_AND_SUFFIX =
    /^([가-힣]{2,}?)([은는을를]|(?:에게|한테|께서|에서)[는도]?|[씨님](?:[이가은는을를의도와과]|에게|한테|께서|께)?)$/;

function createToken(text: string, startIndex: number, kind: Token['kind']): Token {
    const key = text.normalize('NFC').replaceAll('İ', 'i').toLowerCase().replaceAll('’', "'");
    return { key, kind, startIndex, endIndex: startIndex + text.length };
}

function extendToken(token: Token, nextToken: Token): void {
    token.key += nextToken.key;
    token.endIndex = nextToken.endIndex;
}

/** Splits a run of letters such as 我叫Jon into one token per unspaced character and one per embedded word. */
function splitUnspacedRun(run: string, runStartIndex: number): Token[] {
    const tokens: Token[] = [];
    for (const { 0: character, index } of run.matchAll(CHARACTER_WITH_MARKS)) {
        const token = createToken(character, runStartIndex + index, isUnspacedCharacter(character) ? 'unspaced' : 'word');
        const previousToken = tokens[tokens.length - 1];
        if (token.kind === 'word' && previousToken?.kind === 'word') extendToken(previousToken, token);
        else tokens.push(token);
    }
    return tokens;
}

function splitKoreanSuffix(word: string, startIndex: number): Token[] {
    const match = KOREAN_STEM_AND_SUFFIX.exec(word);
    if (!match) return [createToken(word, startIndex, 'word')];
    const [, stem, suffix] = match;
    return [createToken(stem, startIndex, 'word'), createToken(suffix, startIndex + stem.length, 'word')];
}

function splitAtSymbols(text: string): Token[] {
    return [...text.matchAll(LETTER_RUN_OR_SYMBOL)].flatMap(({ 0: matchedText, 1: letterRun, index }) => {
        if (!letterRun) return createToken(matchedText, index, 'symbol');
        return isUnspacedCharacter(letterRun) ? splitUnspacedRun(letterRun, index) : splitKoreanSuffix(letterRun, index);
    });
}

/** Returns whether symbol joins the words on its two sides into one: don't, O'Neil, Node.js, AT&T, 1,500. */
function isConnector(leftKey: string, symbol: string, rightKey: string): boolean {
    if (symbol === "'") return !ELIDED_PREFIX.test(leftKey) && !CLITIC_SUFFIX.test(rightKey);
    if (symbol === ',' || symbol === ':') return /\d$/.test(leftKey) && /^\d/.test(rightKey);
    return '.&_@'.includes(symbol);
}

export function splitIntoTokens(text: string): Token[] {
    const parts = splitAtSymbols(text);
    const tokens: Token[] = [];
    for (let index = 0; index < parts.length; index++) {
        const part = parts[index];
        const left = tokens[tokens.length - 1];
        const right = parts[index + 1];
        const isAfterWord = part.kind === 'symbol' && left?.kind === 'word' && left.endIndex === part.startIndex;
        const isBetweenWords = isAfterWord && right?.kind === 'word' && right.startIndex === part.endIndex;
        if (isBetweenWords && isConnector(left.key, part.key, right.key)) {
            extendToken(left, part);
            extendToken(left, parts[++index]);
        } else if (isBetweenWords && part.key === "'" && CLITIC_SUFFIX.test(right.key)) {
            extendToken(part, parts[++index]);
            tokens.push({ ...part, kind: 'word' });
        } else if (isBetweenWords ? part.key === "'" : isAfterWord && '+#'.includes(part.key)) {
            // The apostrophe of an elided prefix, or the end of a name such as C++ or C#.
            extendToken(left, part);
        } else {
            tokens.push(part);
        }
    }
    return tokens;
}

/** Returns the tokens of text without its punctuation and symbols. */
export function listSpokenTokens(text: string): Token[] {
    return splitIntoTokens(text).filter(token => token.kind !== 'symbol');
}
