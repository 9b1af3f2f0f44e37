import { maxBy, sumBy, uniq } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { splitSegment } from '~/data/segment-operations';
import type { Segment } from '~/data/tables/segments';
import type { SpeakerTurn } from '~/protocol/messages';

type TimeRange = Pick<Segment, 'startMs' | 'endMs'>;

function getOverlapMs(first: TimeRange, second: TimeRange): number {
    return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
}

function filterOverlappingTurns(range: TimeRange, turns: SpeakerTurn[]): SpeakerTurn[] {
    return turns.filter(turn => getOverlapMs(range, turn) > 0);
}

/** Returns the speaker whose turns cover most of range, or undefined when no turn overlaps it. */
function findDominantSpeaker(range: TimeRange, turns: SpeakerTurn[]): string | undefined {
    const overlappingTurns = filterOverlappingTurns(range, turns);
    const getTotalOverlapMs = (speakerKey: string): number =>
        sumBy(overlappingTurns, turn => (turn.speakerKey === speakerKey ? getOverlapMs(range, turn) : 0));
    return maxBy(uniq(overlappingTurns.map(turn => turn.speakerKey)), getTotalOverlapMs);
}

function assignSpeaker(segment: Segment, speakerKey = segment.speakerKey): Segment {
    return speakerKey === segment.speakerKey ? segment : { ...segment, speakerKey };
}

/** Splits before each word of a new speaker. A word outside every turn stays with the word before it. */
function splitAtSpeakerChanges(segment: Segment, turns: SpeakerTurn[]): Segment[] {
    const wordSpeakers = segment.words.map(word => findDominantSpeaker(word, turns));
    const firstSpeaker = wordSpeakers.find(speakerKey => speakerKey !== undefined) ?? findDominantSpeaker(segment, turns);
    const changeIndex = wordSpeakers.findIndex(speakerKey => speakerKey !== undefined && speakerKey !== firstSpeaker);
    if (changeIndex === -1) return [assignSpeaker(segment, firstSpeaker)];
    const [firstPart, remainder] = splitSegment(segment, segment.words[changeIndex].startIndex, createUuid());
    return [assignSpeaker(firstPart, firstSpeaker), ...splitAtSpeakerChanges(remainder, turns)];
}

/** Reassigns segments by overlap, and splits those that have word times. Unchanged segments keep their identity. */
export function applySpeakerTurns(segments: Segment[], turns: SpeakerTurn[]): Segment[] {
    return segments.flatMap(segment => splitAtSpeakerChanges(segment, filterOverlappingTurns(segment, turns)));
}
