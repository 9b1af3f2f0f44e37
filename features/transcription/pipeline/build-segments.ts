import { v4 as createUuid } from 'uuid';
import { SEGMENT_PAUSE_MS } from '~/audio/window-planner';
import { mergeSegments } from '~/data/segment-operations';
import type { TranscriptKey } from '~/data/segment-queries';
import { createSegment, type Segment } from '~/data/tables/segments';
import type { Vocabulary } from '~/features/corrections/vocabulary';
import { LEADING_CONSONANT_MS, type Phrase } from './phrase';

/** Fluent speech can run for minutes without a pause, so a segment of this length is not extended. */
const MAX_EXTENDABLE_SEGMENT_MS = 45_000;

interface SegmentRequest {
    key: TranscriptKey;
    lastSegment: Segment | null;
    phrases: Phrase[];
    vocabulary: Vocabulary;
}

function isContinuation(segment: Segment, phrase: Phrase): boolean {
    return phrase.startMs - segment.endMs < SEGMENT_PAUSE_MS && segment.endMs - segment.startMs < MAX_EXTENDABLE_SEGMENT_MS;
}

/** Without word times the segment starts early, so that playback from its start includes the whole first word. */
function getSegmentStartMs(phrase: Phrase, previousSegment: Segment | undefined): number {
    return phrase.words.length > 0 ? phrase.startMs : Math.max(previousSegment?.endMs ?? 0, phrase.startMs - LEADING_CONSONANT_MS);
}

/** Returns the corrected segments to save. The first has the id of lastSegment when the first phrase continues it. */
export function buildSegments({ key, lastSegment, phrases, vocabulary }: SegmentRequest): Segment[] {
    const segments = lastSegment ? [lastSegment] : [];
    for (const phrase of phrases) {
        const previousSegment = segments.at(-1);
        const segment = createSegment({ id: createUuid(), ...key, ...phrase, startMs: getSegmentStartMs(phrase, previousSegment) });
        if (previousSegment && isContinuation(previousSegment, phrase)) {
            segments[segments.length - 1] = vocabulary.correctSegment(mergeSegments(previousSegment, segment), previousSegment.text.length);
        } else {
            segments.push(vocabulary.correctSegment(segment));
        }
    }
    return segments.filter(segment => segment !== lastSegment);
}
