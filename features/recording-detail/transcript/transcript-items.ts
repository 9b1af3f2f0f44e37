import type { Bookmark } from '~/data/tables/bookmarks';
import type { Interruption } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';

export interface SegmentItem {
    kind: 'segment';
    key: string;
    startMs: number;
    /** The segment is active from its startMs until this time, which includes the pause after it. */
    activeUntilMs: number;
    hasBookmark: boolean;
    segment: Segment;
}

interface InterruptionItem {
    kind: 'interruption';
    key: string;
    startMs: number;
    interruption: Interruption;
}

export type TranscriptItem = SegmentItem | InterruptionItem;

/** Returns the rows of the transcript list, ordered by time. */
export function buildTranscriptItems(
    segments: Segment[],
    bookmarks: Pick<Bookmark, 'offsetMs'>[],
    interruptions: Interruption[],
): TranscriptItem[] {
    const segmentItems = segments.map((segment, index): SegmentItem => {
        const activeUntilMs = segments.at(index + 1)?.startMs ?? Infinity;
        const hasBookmark = bookmarks.some(({ offsetMs }) => (index === 0 || offsetMs >= segment.startMs) && offsetMs < activeUntilMs);
        return { kind: 'segment', key: segment.id, startMs: segment.startMs, activeUntilMs, hasBookmark, segment };
    });
    const interruptionItems = interruptions.map((interruption, index): InterruptionItem => ({
        kind: 'interruption',
        key: `interruption-${index}`,
        startMs: interruption.offsetMs,
        interruption,
    }));
    return [...interruptionItems, ...segmentItems].sort((first, second) => first.startMs - second.startMs);
}

/** Returns -1 before the first segment. */
export function findActiveItemIndex(items: TranscriptItem[], positionMs: number): number {
    return items.findIndex(item => item.kind === 'segment' && item.startMs <= positionMs && positionMs < item.activeUntilMs);
}
