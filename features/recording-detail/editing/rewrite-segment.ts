import { diffArrays } from 'diff';
import type { Replacement, Segment, WordTiming } from '~/data/tables/segments';
import { listSpokenTokens, type Token } from '~/features/corrections/tokens';
import { hasOverlap, shiftRange, type TextRange } from '~/utils/text-range';

/** A token of the old text and the range of the new text that took its position. */
interface TokenMapping {
    source: TextRange;
    target: TextRange;
    isUnchanged: boolean;
}

/** Pairs equally many tokens one by one. Otherwise every removed token maps to the whole added range. */
function mapReplacedTokens(removedTokens: Token[], addedTokens: Token[]): TokenMapping[] {
    const addedRange = { startIndex: addedTokens[0].startIndex, endIndex: addedTokens[addedTokens.length - 1].endIndex };
    const hasEqualCounts = removedTokens.length === addedTokens.length;
    return removedTokens.map((source, index) => ({ source, target: hasEqualCounts ? addedTokens[index] : addedRange, isUnchanged: false }));
}

function mapTokens(oldText: string, newText: string): TokenMapping[] {
    const oldTokens = listSpokenTokens(oldText);
    const newTokens = listSpokenTokens(newText);
    const changes = diffArrays(oldTokens, newTokens, { comparator: (first, second) => first.key === second.key });
    let removedTokens: Token[] = [];

    // diffArrays lists a removal before the addition that replaces it.
    return changes.flatMap(({ added, removed, count }) => {
        if (added) return mapReplacedTokens(removedTokens, newTokens.splice(0, count));
        const sources = oldTokens.splice(0, count);
        removedTokens = removed ? sources : [];
        return removed ? [] : newTokens.splice(0, count).map((target, index) => ({ source: sources[index], target, isUnchanged: true }));
    });
}

function mapWords(words: WordTiming[], mappings: TokenMapping[]): WordTiming[] {
    const mappedWords: WordTiming[] = [];
    for (const word of words) {
        const targets = mappings.filter(({ source }) => hasOverlap(source, word)).map(({ target }) => target);
        if (targets.length === 0) continue;
        const mappedWord = { ...word, startIndex: targets[0].startIndex, endIndex: targets[targets.length - 1].endIndex };
        const previousWord = mappedWords.at(-1);
        if (previousWord && hasOverlap(previousWord, mappedWord)) {
            previousWord.endIndex = mappedWord.endIndex;
            previousWord.endMs = mappedWord.endMs;
        } else {
            mappedWords.push(mappedWord);
        }
    }
    return mappedWords;
}

function mapReplacements(segment: Segment, newText: string, mappings: TokenMapping[]): Replacement[] {
    return segment.replacements.flatMap(replacement => {
        const overlappingMappings = mappings.filter(({ source }) => hasOverlap(source, replacement));
        if (overlappingMappings.length === 0 || !overlappingMappings.every(mapping => mapping.isUnchanged)) return [];
        const { source, target } = overlappingMappings[0];
        const shiftedReplacement = shiftRange(replacement, target.startIndex - source.startIndex);
        const replacedText = segment.text.slice(replacement.startIndex, replacement.endIndex);
        return newText.slice(shiftedReplacement.startIndex, shiftedReplacement.endIndex) === replacedText ? shiftedReplacement : [];
    });
}

/**
 * Replaces the whole text of segment. Words that differ at most in case or punctuation keep their times,
 * and a changed word takes the time of the words that it replaces.
 */
export function rewriteSegment(segment: Segment, text: string): Segment {
    if (text === segment.text) return segment;
    const mappings = mapTokens(segment.text, text);
    return {
        ...segment,
        text,
        edited: true,
        words: mapWords(segment.words, mappings),
        replacements: mapReplacements(segment, text, mappings),
    };
}
