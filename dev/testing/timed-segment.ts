import { createSegment, type Segment } from '~/data/tables/segments';

const WORD_INTERVAL_MS = 1000;
const WORD_DURATION_MS = 800;

/** Creates a segment whose space-separated words start one second apart. Its id is derived from startMs. */
export function createTimedSegment(text: string, { startMs = 0, ...fields }: Partial<Segment> = {}): Segment {
    const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }, wordIndex) => ({
        startIndex: index,
        endIndex: index + word.length,
        startMs: startMs + wordIndex * WORD_INTERVAL_MS,
        endMs: startMs + wordIndex * WORD_INTERVAL_MS + WORD_DURATION_MS,
    }));
    const endMs = words[words.length - 1].endMs;
    return createSegment({ id: `segment-${startMs}`, recordingId: 'recording', startMs, endMs, text, words, ...fields });
}

/** Describes each timed word as "TEXT START_MS-END_MS". */
export function describeWords({ text, words }: Segment): string[] {
    return words.map(word => `${text.slice(word.startIndex, word.endIndex)} ${word.startMs}-${word.endMs}`);
}
