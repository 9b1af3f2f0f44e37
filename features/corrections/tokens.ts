import type { TextRange } from '~/utils/text-range';
import { isUnspacedCharacter } from '~/utils/unspaced-scripts';

/** The unit of phrase matching: a word, a clitic, a punctuation mark, or one character of a script without spaces. */
export interface Token extends TextRange {
    /** The text without case. Accents are kept, because they distinguish words. */
    key: string;
    kind: 'word' | 'unspaced' | 'symbol';
}

const LETTER_RUN_OR_SYMBOL = /([\p{L}\p{N}][\p{L}\p{N}\p{M}\u200c\u200d]*)|\S/gu;
const CHARACTER_WITH_MARKS = /.\p{M}*/gu;

/** French and Italian articles and conjunctions that attach to the next word: l'Anne, dell'Aquila. */
const ELIDED_PREFIX = /^(?:[cdjlmnst]|qu|un|(?:a|da|de|ne|su)ll)$/;
/** English suffixes that leave the preceding word intact: Jon's, Jon'll. */
const CLITIC_SUFFIX = /^(?:s|d|ll|re|ve)$/;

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

function splitAtSymbols(text: string): Token[] {
    return [...text.matchAll(LETTER_RUN_OR_SYMBOL)].flatMap(({ 0: matchedText, 1: letterRun, index }) => {
        if (!letterRun) return createToken(matchedText, index, 'symbol');
        return isUnspacedCharacter(letterRun) ? splitUnspacedRun(letterRun, index) : createToken(letterRun, index, 'word');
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
