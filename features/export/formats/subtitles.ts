import { getTimeAtIndex } from '~/data/segment-operations';
import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import type { Formatters } from '~/i18n/formatters';
import { formatMinutesAndSeconds } from '~/utils/time-format';
import { toSingleLine } from './plain-text';

type Cue = Pick<Segment, 'startMs' | 'endMs' | 'speakerKey' | 'text'>;

const MS_PER_HOUR = 3_600_000;

/**
 * A cue has at most 84 characters, the customary two lines of 42.
 * In order of preference it ends with the text, after punctuation, before whitespace, or after any character.
 */
const CUE_TEXT = /\S.{0,83}$|\S.{30,82}(?:[.!?…,;:،؟।](?=\s)|[。！？、，])|\S.{0,83}(?=\s)|\S{1,84}\p{M}*/gsu;

/** The start of a tag, a style override, an escape sequence, an entity or a timing arrow. */
const SRT_MARKUP_START = /[<{\\]|&(?=#?\w+;)|--(?=>)/g;
const WORD_JOINER = '\u2060';

function splitIntoCues(segment: Segment): Cue[] {
    const matches = [...segment.text.matchAll(CUE_TEXT)];
    const startTimesMs = matches.map((match, cueIndex) => (cueIndex === 0 ? segment.startMs : getTimeAtIndex(segment, match.index)));
    return matches.map(([text], cueIndex) => ({
        startMs: startTimesMs[cueIndex],
        // Players drop a cue without a duration.
        endMs: Math.max(startTimesMs[cueIndex + 1] ?? segment.endMs, startTimesMs[cueIndex] + 1),
        speakerKey: segment.speakerKey,
        text,
    }));
}

function formatCueTime(timeMs: number, decimalSeparator: string): string {
    const hours = String(Math.floor(timeMs / MS_PER_HOUR)).padStart(2, '0');
    const milliseconds = String(Math.floor(timeMs % 1000)).padStart(3, '0');
    return `${hours}:${formatMinutesAndSeconds(timeMs % MS_PER_HOUR)}${decimalSeparator}${milliseconds}`;
}

function formatCueTiming({ startMs, endMs }: Cue, decimalSeparator: string): string {
    return `${formatCueTime(startMs, decimalSeparator)} --> ${formatCueTime(endMs, decimalSeparator)}`;
}

/** SRT has no escape syntax, so an invisible character breaks up each sequence that players would interpret. */
function escapeSrt(text: string): string {
    return toSingleLine(text).replace(SRT_MARKUP_START, `$&${WORD_JOINER}`);
}

function escapeWebVtt(text: string): string {
    return toSingleLine(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Names the speaker at each change of speaker, unless there is only one. */
export function formatSrt({ speakerNames }: Recording, segments: Segment[], { formatSpeakerName }: Formatters): string {
    const cues = segments.flatMap(splitIntoCues);
    const hasSeveralSpeakers = cues.some(cue => cue.speakerKey !== cues[0].speakerKey);
    const blocks = cues.map((cue, index) => {
        const hasLabel = hasSeveralSpeakers && cue.speakerKey !== cues[index - 1]?.speakerKey;
        const text = hasLabel ? `${formatSpeakerName(cue.speakerKey, speakerNames)}: ${cue.text}` : cue.text;
        return `${index + 1}\n${formatCueTiming(cue, ',')}\n${escapeSrt(text)}\n\n`;
    });
    return blocks.join('');
}

export function formatWebVtt({ speakerNames }: Recording, segments: Segment[], { formatSpeakerName }: Formatters): string {
    const blocks = segments.flatMap(splitIntoCues).map(cue => {
        const speakerName = escapeWebVtt(formatSpeakerName(cue.speakerKey, speakerNames));
        return `${formatCueTiming(cue, '.')}\n<v ${speakerName}>${escapeWebVtt(cue.text)}\n\n`;
    });
    return `WEBVTT\n\n${blocks.join('')}`;
}
