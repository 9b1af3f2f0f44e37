import { orderBy, sortBy, uniq } from 'es-toolkit';
import { replaceTextRange } from '~/data/segment-operations';
import type { Correction } from '~/data/tables/corrections';
import type { Segment } from '~/data/tables/segments';
import { getPrimarySubtag } from '~/utils/language-tag';
import { shiftRange } from '~/utils/text-range';
import { PhraseMatcher, type PhraseMatch } from './phrase-matcher';
import { getReplacementText } from './replacement-case';
import { findOccurrences } from './word-ranges';

/** The most contextual strings that Apple's recognizer accepts. */
const MAX_HINT_COUNT = 100;

function isExpansion({ originalText, replacementText }: Correction): boolean {
    return findOccurrences(replacementText, originalText).length > 0;
}

function replaceMatch(segment: Segment, match: PhraseMatch<Correction>): Segment {
    const { startIndex } = match;
    const originalText = segment.text.slice(startIndex, match.endIndex);
    const replacementText = getReplacementText(match.value, originalText);
    if (replacementText === originalText) return segment;
    const correctedSegment = replaceTextRange(segment, match, replacementText);
    const replacement = { startIndex, endIndex: startIndex + replacementText.length, originalText };
    return { ...correctedSegment, replacements: sortBy([...correctedSegment.replacements, replacement], ['startIndex']) };
}

/** The corrections of one language. */
export class Vocabulary {
    /** Corrected terms for the recognizer, most used first. */
    readonly hints: string[];
    private readonly matcher = new PhraseMatcher<Correction>();

    constructor(allCorrections: Correction[], language: string) {
        const primarySubtag = getPrimarySubtag(language);
        // Oldest first, so the newest correction of a phrase wins.
        const corrections = sortBy(allCorrections, ['updatedAt']).filter(correction => correction.language === primarySubtag);
        // With Jon → Jon Smith, a recognized "Jon Smith" must match as a whole, or it would become "Jon Smith Smith".
        for (const correction of corrections.filter(isExpansion)) this.matcher.addPhrase(correction.replacementText, correction);
        for (const correction of corrections) this.matcher.addPhrase(correction.originalText, correction);
        const rankedCorrections = orderBy(corrections, ['count', 'updatedAt'], ['desc', 'desc']);
        this.hints = uniq(rankedCorrections.map(correction => correction.replacementText)).slice(0, MAX_HINT_COUNT);
    }

    /**
     * Replaces matches in one pass, so a replacement is never corrected again, and lists them in Segment.replacements.
     * @param newTextIndex The text before this index was corrected earlier. It only takes part in a phrase that ends after the index.
     */
    correctSegment(segment: Segment, newTextIndex = 0): Segment {
        const searchStartIndex = Math.max(0, ...segment.replacements.map(replacement => replacement.endIndex));
        return this.matcher
            .findMatches(segment.text.slice(searchStartIndex))
            .map(match => shiftRange(match, searchStartIndex))
            .filter(match => match.endIndex > newTextIndex)
            .reduceRight(replaceMatch, segment);
    }
}
