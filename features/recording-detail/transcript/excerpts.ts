import { getTimeAtIndex } from '~/data/segment-operations';
import type { Segment } from '~/data/tables/segments';
import { listSpokenTokens } from '~/features/corrections/tokens';
import { shiftRange, type TextRange } from '~/utils/text-range';

/** A user taps Mark after hearing something, so a bookmark's excerpt starts well before its offset. */
const BOOKMARK_LEAD_MS = 4000;
const BOOKMARK_TAIL_MS = 3000;

const LISTEN_MARGIN_MS = 1200;
/** Wider, because times are interpolated in a segment without word times. */
const UNTIMED_LISTEN_MARGIN_MS = 3000;

const CONTEXT_CHARACTER_COUNT = 18;

/** Returns the text of range, with an ellipsis on each side where text continues. */
function sliceWithEllipses(text: string, { startIndex, endIndex }: TextRange): string {
    return `${startIndex > 0 ? '…' : ''}${text.slice(startIndex, endIndex)}${endIndex < text.length ? '…' : ''}`;
}

/** Returns the range from the first to the last matching token. It includes the punctuation at either end of text. */
function findTokenRange(text: string, isIncluded: (token: TextRange) => boolean): TextRange | null {
    const tokens = listSpokenTokens(text);
    const firstIndex = tokens.findIndex(isIncluded);
    const lastIndex = tokens.findLastIndex(isIncluded);
    if (firstIndex === -1) return null;
    return {
        startIndex: firstIndex === 0 ? 0 : tokens[firstIndex].startIndex,
        endIndex: lastIndex === tokens.length - 1 ? text.length : tokens[lastIndex].endIndex,
    };
}

/** Returns the words spoken around offsetMs, or an empty string when nothing was transcribed there. */
export function getSpokenExcerpt(segments: Segment[], offsetMs: number): string {
    const startMs = offsetMs - BOOKMARK_LEAD_MS;
    const endMs = offsetMs + BOOKMARK_TAIL_MS;
    const nearbySegments = segments.filter(segment => segment.endMs > startMs && segment.startMs < endMs);
    const segment = nearbySegments.findLast(candidate => candidate.startMs <= offsetMs) ?? nearbySegments.at(0);
    if (!segment) return '';

    const firstWordMs = Math.min(offsetMs, segment.endMs) - BOOKMARK_LEAD_MS;
    const lastWordMs = Math.max(offsetMs, segment.startMs) + BOOKMARK_TAIL_MS;
    const range = findTokenRange(segment.text, token => {
        const timeMs = getTimeAtIndex(segment, token.startIndex);
        return timeMs >= firstWordMs && timeMs <= lastWordMs;
    });
    return range ? sliceWithEllipses(segment.text, range) : segment.text;
}

/** Returns selection with a few whole words on each side, and its range within that text. */
export function getSelectionContext(text: string, selection: TextRange): { text: string; selection: TextRange } {
    const isNearSelection = (token: TextRange): boolean =>
        token.startIndex >= selection.startIndex - CONTEXT_CHARACTER_COUNT &&
        token.endIndex <= selection.endIndex + CONTEXT_CHARACTER_COUNT;
    const range = findTokenRange(text, isNearSelection) ?? selection;
    const ellipsisLength = range.startIndex > 0 ? 1 : 0;
    return { text: sliceWithEllipses(text, range), selection: shiftRange(selection, ellipsisLength - range.startIndex) };
}

/** Returns the time range that Listen plays for selection. */
export function getListenRange(segment: Segment, selection: TextRange): { startMs: number; endMs: number } {
    const marginMs = segment.words.length > 0 ? LISTEN_MARGIN_MS : UNTIMED_LISTEN_MARGIN_MS;
    return {
        startMs: Math.max(segment.startMs, getTimeAtIndex(segment, selection.startIndex) - marginMs),
        endMs: Math.min(segment.endMs, getTimeAtIndex(segment, selection.endIndex) + marginMs),
    };
}
