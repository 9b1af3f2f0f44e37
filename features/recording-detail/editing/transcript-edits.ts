import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { mergeSegments, replaceTextRange, splitSegment } from '~/data/segment-operations';
import type { Segment } from '~/data/tables/segments';
import { getReplacementText } from '~/features/corrections/replacement-case';
import { findOccurrences } from '~/features/corrections/word-ranges';
import { hasOverlap, type TextRange } from '~/utils/text-range';
import { rewriteSegment } from './rewrite-segment';

/*
 * Each edit takes the current transcript and a snapshot, which is the segment as the user saw it, and returns the new transcript.
 * A retranscription or a desktop result can replace that segment while its sheet is open. The edit then throws.
 */

/** A running job may have appended text since the snapshot, which leaves the snapshot's character indexes valid. */
export function findCurrentSegment(segments: Segment[], snapshot: Segment): Segment | undefined {
    return segments.find(segment => segment.id === snapshot.id && segment.text.startsWith(snapshot.text));
}

function getCurrentSegment(segments: Segment[], snapshot: Segment): Segment {
    const segment = findCurrentSegment(segments, snapshot);
    if (!segment) throw new Error(`Segment ${snapshot.id} no longer matches its snapshot`);
    return segment;
}

function replaceSegment(segments: Segment[], snapshot: Segment, transformSegment: (segment: Segment) => Segment | Segment[]): Segment[] {
    const currentSegment = getCurrentSegment(segments, snapshot);
    return segments.flatMap(segment => (segment === currentSegment ? transformSegment(segment) : segment));
}

export function replaceSelection(segments: Segment[], snapshot: Segment, selection: TextRange, newText: string): Segment[] {
    return replaceSegment(segments, snapshot, segment => replaceTextRange({ ...segment, edited: true }, selection, newText));
}

function isStrictlyInside(inner: TextRange, outer: TextRange): boolean {
    const isInside = inner.startIndex >= outer.startIndex && inner.endIndex <= outer.endIndex;
    return isInside && inner.endIndex - inner.startIndex < outer.endIndex - outer.startIndex;
}

/**
 * Returns the ranges of segment that equal the selected text, except those that are already part of newText, like Jon in Jon Smith.
 * The selection itself always counts.
 */
export function findSelectionOccurrences(segment: Segment, snapshot: Segment, selection: TextRange, newText: string): TextRange[] {
    const occurrences = findOccurrences(segment.text, snapshot.text.slice(selection.startIndex, selection.endIndex)).filter(
        range => !findOccurrences(segment.text, newText).some(newTextRange => isStrictlyInside(range, newTextRange)),
    );
    return segment.id === snapshot.id ? [selection, ...occurrences.filter(range => !hasOverlap(range, selection))] : occurrences;
}

export function replaceAllOccurrences(segments: Segment[], snapshot: Segment, selection: TextRange, newText: string): Segment[] {
    const currentSegment = getCurrentSegment(segments, snapshot);
    const correction = { originalText: snapshot.text.slice(selection.startIndex, selection.endIndex), replacementText: newText };

    function replaceOccurrence(segment: Segment, range: TextRange): Segment {
        const replacementText = getReplacementText(correction, segment.text.slice(range.startIndex, range.endIndex));
        return replaceTextRange({ ...segment, edited: true }, range, replacementText);
    }

    return segments.map(segment => {
        const occurrences = findSelectionOccurrences(segment, currentSegment, selection, newText);
        // Last to first, so that the earlier indexes stay valid.
        return sortBy(occurrences, ['startIndex']).reduceRight(replaceOccurrence, segment);
    });
}

export function setSegmentText(segments: Segment[], snapshot: Segment, text: string): Segment[] {
    return replaceSegment(segments, snapshot, segment => rewriteSegment(segment, text + segment.text.slice(snapshot.text.length)));
}

export function assignSpeaker(segments: Segment[], snapshot: Segment, speakerKey: string): Segment[] {
    return replaceSegment(segments, snapshot, segment =>
        segment.speakerKey === speakerKey ? segment : { ...segment, speakerKey, edited: true },
    );
}

export function splitAtIndex(segments: Segment[], snapshot: Segment, characterIndex: number): Segment[] {
    return replaceSegment(segments, snapshot, segment => splitSegment({ ...segment, edited: true }, characterIndex, createUuid()));
}

export function mergePair(segments: Segment[], firstSnapshot: Segment, secondSnapshot: Segment): Segment[] {
    const second = getCurrentSegment(segments, secondSnapshot);
    const remainingSegments = segments.filter(segment => segment !== second);
    return replaceSegment(remainingSegments, firstSnapshot, first => ({ ...mergeSegments(first, second), edited: true }));
}

/** Undoes mergePair. Throws when the merged text has changed since, because restoring the snapshots would drop that change. */
export function restorePair(segments: Segment[], firstSnapshot: Segment, secondSnapshot: Segment): Segment[] {
    const mergedSnapshot = mergeSegments(firstSnapshot, secondSnapshot);
    return replaceSegment(segments, mergedSnapshot, segment => {
        if (segment.text !== mergedSnapshot.text) throw new Error(`Segment ${segment.id} changed after the merge`);
        return assignSpeaker([firstSnapshot, secondSnapshot], firstSnapshot, segment.speakerKey);
    });
}
