import { range, sortBy, sumBy, windowed } from 'es-toolkit';
import type { AudioRange } from '~/platform/part-container';

function listNormalizedWords(text: string): string[] {
    return text.toLowerCase().match(/[a-z0-9]+(?:'[a-z]+)?/g) ?? [];
}

/** Returns the substitutions, deletions and insertions as a percentage of the reference words. Ignores case and punctuation. */
export function computeWordErrorPercent(referenceText: string, recognizedText: string): number {
    const referenceWords = listNormalizedWords(referenceText);
    const recognizedWords = listNormalizedWords(recognizedText);
    let distances = range(recognizedWords.length + 1);
    for (const referenceWord of referenceWords) {
        const nextDistances = [distances[0] + 1];
        recognizedWords.forEach((word, index) => {
            nextDistances.push(
                Math.min(distances[index] + Number(word !== referenceWord), distances[index + 1] + 1, nextDistances[index] + 1),
            );
        });
        distances = nextDistances;
    }
    return (100 * distances[recognizedWords.length]) / referenceWords.length;
}

function mergeRanges(ranges: AudioRange[]): AudioRange[] {
    const mergedRanges: AudioRange[] = [];
    for (const { startMs, endMs } of sortBy(ranges, ['startMs'])) {
        const lastRange = mergedRanges.at(-1);
        if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs);
        else mergedRanges.push({ startMs, endMs });
    }
    return mergedRanges;
}

function listGaps(sortedRanges: AudioRange[]): AudioRange[] {
    return windowed(sortedRanges, 2).map(([first, second]) => ({ startMs: first.endMs, endMs: second.startMs }));
}

function getOverlapMs(first: AudioRange, second: AudioRange): number {
    return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Returns the percentage of the reference speech that lies inside a window, over all recordings. */
export function computeCoveragePercent(recordings: { turns: AudioRange[]; windows: AudioRange[] }[]): number {
    const speechRanges = recordings.flatMap(({ turns, windows }) => mergeRanges(turns).map(speech => ({ speech, windows })));
    const coveredMs = sumBy(speechRanges, ({ speech, windows }) => sumBy(windows, window => getOverlapMs(speech, window)));
    return (100 * coveredMs) / sumBy(speechRanges, ({ speech }) => speech.endMs - speech.startMs);
}

/** For each reference pause of at least minPauseMs, returns whether it overlaps a gap between two segments. */
export function matchPausesToBoundaries(turns: AudioRange[], segments: AudioRange[], minPauseMs: number): boolean[] {
    return listGaps(mergeRanges(turns))
        .filter(pause => pause.endMs - pause.startMs >= minPauseMs)
        .map(pause => listGaps(segments).some(gap => getOverlapMs(pause, gap) > 0));
}
