import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import type { Formatters } from '~/i18n/formatters';
import { formatMinutesAndSeconds } from '~/utils/time-format';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Returns the lines of text without their surrounding whitespace. */
export function splitLines(text: string): string[] {
    return text.split(LINE_BREAK).map(line => line.trim());
}

/** Joins the lines of text with spaces, so that it cannot start a new line, block or cue of an export. */
export function toSingleLine(text: string): string {
    return splitLines(text)
        .filter(line => line !== '')
        .join(' ');
}

/** The title, then "[mm:ss] Speaker: text" for each segment. */
export function formatPlainText({ title, speakerNames }: Recording, segments: Segment[], { formatSpeakerName }: Formatters): string {
    const segmentLines = segments.map(
        ({ startMs, speakerKey, text }) => `[${formatMinutesAndSeconds(startMs)}] ${formatSpeakerName(speakerKey, speakerNames)}: ${text}`,
    );
    return [title, ...segmentLines].map(line => `${toSingleLine(line)}\n`).join('');
}
