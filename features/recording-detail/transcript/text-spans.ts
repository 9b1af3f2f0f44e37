import { uniq } from 'es-toolkit';
import type { Segment } from '~/data/tables/segments';
import { listSpokenTokens, type Token } from '~/features/corrections/tokens';
import { hasOverlap, type TextRange } from '~/utils/text-range';

/** A run of a segment's text that lies within at most one token, timed word, replacement and search match. */
export interface TextSpan extends TextRange {
    /** The token that a long press selects. Spaces and punctuation belong to the preceding token. */
    token: Token | undefined;
    isReplacement: boolean;
    isMatch: boolean;
}

/** Returns consecutive spans that cover the whole text. */
export function buildTextSpans(segment: Segment, matches: TextRange[]): TextSpan[] {
    const tokens = listSpokenTokens(segment.text);
    const ranges = [...tokens, ...segment.words, ...segment.replacements, ...matches];
    const boundaries = uniq([0, segment.text.length, ...ranges.flatMap(range => [range.startIndex, range.endIndex])]);
    boundaries.sort((first, second) => first - second);

    let tokenIndex = 0;
    return boundaries.slice(1).map((endIndex, index) => {
        const range = { startIndex: boundaries[index], endIndex };
        if (tokens.at(tokenIndex + 1)?.startIndex === range.startIndex) tokenIndex++;
        return {
            ...range,
            token: tokens.at(tokenIndex),
            isReplacement: segment.replacements.some(replacement => hasOverlap(replacement, range)),
            isMatch: matches.some(match => hasOverlap(match, range)),
        };
    });
}
