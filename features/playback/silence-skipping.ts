import type { Segment } from '~/data/tables/segments';

/** Audio kept on each side of a segment, because recognizer times are approximate. */
const SEGMENT_MARGIN_MS = 400;
/** A shorter skip saves less time than the seek takes. */
const MIN_SKIP_MS = 500;

/**
 * Returns the position at which playback continues when positionMs is in a gap between segments, otherwise null.
 * Audio after the last segment is never skipped, because it may not be transcribed yet.
 */
export function findSkipTargetMs(segments: Pick<Segment, 'startMs' | 'endMs'>[], positionMs: number): number | null {
    const nextSegment = segments.find(segment => segment.endMs + SEGMENT_MARGIN_MS > positionMs);
    if (!nextSegment) return null;
    const targetMs = nextSegment.startMs - SEGMENT_MARGIN_MS;
    return targetMs - positionMs >= MIN_SKIP_MS ? targetMs : null;
}
