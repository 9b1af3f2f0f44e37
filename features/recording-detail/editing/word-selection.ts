import type { Segment } from '~/data/tables/segments';
import { listSpokenTokens, type Token } from '~/features/corrections/tokens';
import { findWordRanges } from '~/features/corrections/word-ranges';
import { hasOverlap, type TextRange } from '~/utils/text-range';

/** Returns the range that a long press on token selects: the automatic replacement or word that contains it. */
export function getInitialSelection(segment: Segment, token: Token): TextRange {
    const candidates = [...segment.replacements, ...(token.kind === 'word' ? findWordRanges(segment.text) : [])];
    const { startIndex, endIndex } = candidates.find(range => hasOverlap(range, token)) ?? token;
    return { startIndex, endIndex };
}

/** Applies a tap on token. Outside the selection it extends the range, at an edge it deselects, and elsewhere it selects only token. */
export function toggleToken(tokens: TextRange[], selection: TextRange, token: TextRange): TextRange {
    if (!hasOverlap(selection, token)) {
        return { startIndex: Math.min(selection.startIndex, token.startIndex), endIndex: Math.max(selection.endIndex, token.endIndex) };
    }
    const otherTokens = tokens.filter(candidate => hasOverlap(candidate, selection) && !hasOverlap(candidate, token));
    const isAtEdge = token.startIndex <= selection.startIndex || token.endIndex >= selection.endIndex;
    const selectedTokens = isAtEdge && otherTokens.length > 0 ? otherTokens : [token];
    return { startIndex: selectedTokens[0].startIndex, endIndex: selectedTokens[selectedTokens.length - 1].endIndex };
}

/** Extends each token over the punctuation that follows it, which shows where a sentence ends. */
export function listTokensWithPunctuation(text: string): Token[] {
    return listSpokenTokens(text).map((token, index, tokens) => {
        const [punctuation] = text.slice(token.endIndex, tokens.at(index + 1)?.startIndex).split(/\s/);
        return { ...token, endIndex: token.endIndex + punctuation.length };
    });
}

/** Returns the index at which a segment splits so that token starts the second part. An opening quotation mark stays with token. */
export function getSplitIndex(text: string, token: TextRange): number {
    const precedingText = text.slice(0, token.startIndex);
    return precedingText.replace(/\s["'“‘«„([¿¡$€£#@]+$|[“‘「『（《]+$/, '').length;
}
