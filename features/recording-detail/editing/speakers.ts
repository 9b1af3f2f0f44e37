import { uniq } from 'es-toolkit';
import type { Segment } from '~/data/tables/segments';

/** Returns the keys that have a segment or a name, in the order S1, S2, …, S10. */
export function listSpeakerKeys(segments: Segment[], speakerNames: Record<string, string>): string[] {
    const speakerKeys = uniq([...segments.map(segment => segment.speakerKey), ...Object.keys(speakerNames)]);
    return speakerKeys.sort((first, second) => first.length - second.length || (first < second ? -1 : 1));
}

/** Returns the first of S1, S2, … that is not in speakerKeys. */
export function createSpeakerKey(speakerKeys: string[]): string {
    let speakerNumber = 1;
    while (speakerKeys.includes(`S${speakerNumber}`)) speakerNumber++;
    return `S${speakerNumber}`;
}
