import * as v from 'valibot';
import type { ResultContent, SpeakerTurn } from '~/protocol/messages';

const SPEAKER_PATTERN = /^([^\s=]+)\s*=\s*(.*)$/;
const TURN_PATTERN = /^(\d+):(\d\d(?:\.\d+)?)\s*-\s*(\d+):(\d\d(?:\.\d+)?)\s+(\S+)$/;

const formSchema = v.object({ summary: v.string(), actionItems: v.string(), speakers: v.string(), speakerTurns: v.string() });

function splitLines(text: string): string[] {
    return text
        .split('\n')
        .map(line => line.trim())
        .filter(line => line !== '');
}

function parseSpeaker(line: string): [speakerKey: string, name: string] {
    const match = SPEAKER_PATTERN.exec(line);
    if (!match) throw new RangeError(`Speaker line "${line}" does not match the format "S1 = Name"`);
    return [match[1], match[2]];
}

function parseTimeMs(minutes: string, seconds: string): number {
    return Math.round((Number(minutes) * 60 + Number(seconds)) * 1000);
}

function parseTurn(line: string): SpeakerTurn {
    const match = TURN_PATTERN.exec(line);
    if (!match) throw new RangeError(`Turn line "${line}" does not match the format "00:00-00:12 S1"`);
    const turn = { startMs: parseTimeMs(match[1], match[2]), endMs: parseTimeMs(match[3], match[4]), speakerKey: match[5] };
    if (turn.endMs <= turn.startMs) throw new RangeError(`Turn line "${line}" does not end after its start`);
    return turn;
}

/** Parses the text fields of the page's result form. Throws RangeError for a malformed line. */
export function parseResultForm(form: unknown): ResultContent {
    const { summary, actionItems, speakers, speakerTurns } = v.parse(formSchema, form);
    const namedSpeakers = splitLines(speakers)
        .map(parseSpeaker)
        .filter(([, name]) => name !== '');
    return {
        summary: summary.trim(),
        actionItems: splitLines(actionItems),
        speakers: Object.fromEntries(namedSpeakers),
        speakerTurns: splitLines(speakerTurns).map(parseTurn),
    };
}
