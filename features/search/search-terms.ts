import { uniq } from 'es-toolkit';
import { findMatchRanges, normalizeForSearch } from '~/utils/search-text';
import type { TextRange } from '~/utils/text-range';

const LEADING_CONTEXT_LENGTH = 28;
const TRAILING_CONTEXT_LENGTH = 48;
/** A snippet's edge moves at most this far to reach a space. */
const MAX_EDGE_SHIFT = 14;

/** Splits a query into normalized words. Text in double quotation marks stays one term. */
export function parseSearchTerms(query: string): string[] {
    const parts = normalizeForSearch(query)
        .replace(/[\s\0]+/g, ' ')
        .split(/["“”„«»]/);
    const terms = parts.flatMap((part, index) => (index % 2 === 1 ? [part.trim()] : part.split(' ')));
    return uniq(terms.filter(term => term !== ''));
}

/** Returns the ranges of all terms in order, with overlapping ones merged. */
export function findTermRanges(text: string, terms: string[]): TextRange[] {
    const ranges = terms.flatMap(term => findMatchRanges(text, term)).sort((first, second) => first.startIndex - second.startIndex);
    const mergedRanges: TextRange[] = [];
    for (const range of ranges) {
        const previousRange = mergedRanges.at(-1);
        if (previousRange && range.startIndex <= previousRange.endIndex)
            previousRange.endIndex = Math.max(previousRange.endIndex, range.endIndex);
        else mergedRanges.push(range);
    }
    return mergedRanges;
}

function truncateStart(text: string): string {
    const characters = [...text];
    if (characters.length <= LEADING_CONTEXT_LENGTH) return text;
    const context = characters.slice(-LEADING_CONTEXT_LENGTH).join('');
    const spaceIndex = context.indexOf(' ');
    return `…${spaceIndex < MAX_EDGE_SHIFT ? context.slice(spaceIndex + 1) : context}`;
}

function truncateEnd(text: string): string {
    const characters = [...text];
    if (characters.length <= TRAILING_CONTEXT_LENGTH) return text;
    const context = characters.slice(0, TRAILING_CONTEXT_LENGTH).join('');
    const spaceIndex = context.lastIndexOf(' ');
    return `${spaceIndex > context.length - MAX_EDGE_SHIFT ? context.slice(0, spaceIndex) : context}…`;
}

/** Cuts text down to about two lines around its first match. */
export function createSnippet(text: string, terms: string[]): string {
    const singleLineText = text.replace(/\s+/g, ' ');
    const { startIndex, endIndex } = findTermRanges(singleLineText, terms).at(0) ?? { startIndex: 0, endIndex: 0 };
    return (
        truncateStart(singleLineText.slice(0, startIndex)) +
        singleLineText.slice(startIndex, endIndex) +
        truncateEnd(singleLineText.slice(endIndex))
    );
}
