import { clamp } from 'es-toolkit';
import { hasOverlap, shiftRange, type TextRange } from '~/utils/text-range';
import { getPhraseSeparator } from '~/utils/unspaced-scripts';
import type { Segment, WordTiming } from './tables/segments';

/** Removes the ranges that overlap editedRange, puts insertedRanges there, and shifts the later ranges by lengthChange. */
function spliceRanges<Range extends TextRange>(
    ranges: Range[],
    editedRange: TextRange,
    lengthChange: number,
    insertedRanges: Range[],
): Range[] {
    return [
        ...ranges.filter(range => range.endIndex <= editedRange.startIndex),
        ...insertedRanges,
        ...ranges.filter(range => range.startIndex >= editedRange.endIndex).map(range => shiftRange(range, lengthChange)),
    ];
}

/** Returns one timing that spans the words overlapping editedRange after the edit, or none when no text of theirs remains. */
function combineEditedWords(words: WordTiming[], editedRange: TextRange, lengthChange: number): WordTiming[] {
    const editedWords = words.filter(word => hasOverlap(word, editedRange));
    if (editedWords.length === 0) return [];
    const firstWord = editedWords[0];
    const lastWord = editedWords[editedWords.length - 1];
    const startIndex = Math.min(firstWord.startIndex, editedRange.startIndex);
    const endIndex = Math.max(lastWord.endIndex, editedRange.endIndex) + lengthChange;
    return endIndex > startIndex ? [{ startIndex, endIndex, startMs: firstWord.startMs, endMs: lastWord.endMs }] : [];
}

/** Replaces a range of the text. newText takes the time of the words that it replaces. Does not set edited. */
export function replaceTextRange(segment: Segment, range: TextRange, newText: string): Segment {
    const lengthChange = newText.length - (range.endIndex - range.startIndex);
    return {
        ...segment,
        text: segment.text.slice(0, range.startIndex) + newText + segment.text.slice(range.endIndex),
        words: spliceRanges(segment.words, range, lengthChange, combineEditedWords(segment.words, range, lengthChange)),
        replacements: spliceRanges(segment.replacements, range, lengthChange, []),
    };
}

/** Appends second to first. The result keeps the id and speakerKey of first. */
export function mergeSegments(first: Segment, second: Segment): Segment {
    const prefix = first.text + getPhraseSeparator(first.text, second.text);
    return {
        ...first,
        endMs: Math.max(first.endMs, second.endMs),
        text: prefix + second.text,
        edited: first.edited || second.edited,
        words: [...first.words, ...second.words.map(word => shiftRange(word, prefix.length))],
        replacements: [...first.replacements, ...second.replacements.map(replacement => shiftRange(replacement, prefix.length))],
    };
}

/** Returns the time at which the text at characterIndex is spoken. Without word times it is interpolated. */
export function getTimeAtIndex(segment: Segment, characterIndex: number): number {
    const word = segment.words.find(({ endIndex }) => endIndex > characterIndex);
    return (
        word?.startMs ??
        Math.round(segment.startMs + ((segment.endMs - segment.startMs) * characterIndex) / Math.max(1, segment.text.length))
    );
}

function sliceContent(segment: Segment, slice: TextRange): Pick<Segment, 'text' | 'words' | 'replacements'> {
    const isInsideSlice = (range: TextRange): boolean => range.startIndex >= slice.startIndex && range.endIndex <= slice.endIndex;
    return {
        text: segment.text.slice(slice.startIndex, slice.endIndex),
        words: segment.words.filter(isInsideSlice).map(word => shiftRange(word, -slice.startIndex)),
        replacements: segment.replacements.filter(isInsideSlice).map(replacement => shiftRange(replacement, -slice.startIndex)),
    };
}

/** Splits before characterIndex, which must have text on both sides. The second segment starts later, because startMs orders a transcript. */
export function splitSegment(segment: Segment, characterIndex: number, secondSegmentId: string): [Segment, Segment] {
    const { text } = segment;
    const firstSlice = { startIndex: 0, endIndex: text.slice(0, characterIndex).trimEnd().length };
    const secondSlice = { startIndex: text.length - text.slice(characterIndex).trimStart().length, endIndex: text.length };
    const splitMs = clamp(
        getTimeAtIndex(segment, secondSlice.startIndex),
        segment.startMs + 1,
        Math.max(segment.startMs + 1, segment.endMs - 1),
    );
    return [
        { ...segment, ...sliceContent(segment, firstSlice), endMs: splitMs },
        {
            ...segment,
            ...sliceContent(segment, secondSlice),
            id: secondSegmentId,
            startMs: splitMs,
            endMs: Math.max(splitMs, segment.endMs),
        },
    ];
}
