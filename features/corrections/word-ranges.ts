import type { TextRange } from '~/utils/text-range';
import { PhraseMatcher } from './phrase-matcher';
import { listSpokenTokens, type Token } from './tokens';

/**
 * Returns the ranges that a long press selects, without the surrounding punctuation.
 * Hermes has no dictionary for scripts without spaces, so there a range extends to the next space, punctuation mark or Latin word.
 */
export function findWordRanges(text: string): TextRange[] {
    const ranges: TextRange[] = [];
    let previousToken: Token | undefined;
    for (const token of listSpokenTokens(text)) {
        const isContinuation = previousToken?.kind === token.kind && previousToken.endIndex === token.startIndex;
        if (isContinuation) ranges[ranges.length - 1].endIndex = token.endIndex;
        else ranges.push({ startIndex: token.startIndex, endIndex: token.endIndex });
        previousToken = token;
    }
    return ranges;
}

/** Finds phrase as whole words, ignoring case, by the same rules as an automatic correction. */
export function findOccurrences(text: string, phrase: string): TextRange[] {
    const matcher = new PhraseMatcher<string>();
    matcher.addPhrase(phrase, phrase);
    return matcher.findMatches(text).map(({ startIndex, endIndex }) => ({ startIndex, endIndex }));
}
