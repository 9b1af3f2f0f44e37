import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { encodeWav } from '~/audio/wav';
import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import type { RecordingContent } from '../samples/insert-recording';
import { createSilence } from './synthetic-audio';

const SEGMENT_INTERVAL_MS = 5000;
const SEGMENT_DURATION_MS = 3000;
const DEFAULT_DURATION_MS = 1000;
/** Keeps a fixture with a durationMs of hours from writing hundreds of megabytes. */
const MAX_DEFAULT_AUDIO_MS = 120_000;

export interface RecordingFixture extends Partial<Recording> {
    /** A string is a segment's text. By default, the segment at index N lasts from N * 5 s to N * 5 s + 3 s. */
    segments?: (string | (Pick<Segment, 'text'> & Partial<Segment>))[];
    bookmarks?: RecordingContent['bookmarks'];
    /** 16 kHz samples, or null for no file. Defaults to silence of durationMs, up to 2 minutes. */
    audio?: Float32Array | null;
}

export function buildRecordingContent({ segments = [], bookmarks = [], audio, ...fields }: RecordingFixture): RecordingContent {
    const timedSegments = segments.map((segment, index) => {
        const segmentFields = typeof segment === 'string' ? { text: segment } : segment;
        const startMs = segmentFields.startMs ?? index * SEGMENT_INTERVAL_MS;
        return { startMs, endMs: startMs + SEGMENT_DURATION_MS, ...segmentFields };
    });
    const contentDurationMs = audio ? Math.round(audio.length / SAMPLES_PER_MS) : (timedSegments.at(-1)?.endMs ?? DEFAULT_DURATION_MS);
    const durationMs = fields.durationMs ?? contentDurationMs;
    const hasAudioFile = audio !== null && fields.audioPath === undefined && !fields.localAudioRemoved;
    const audioFile = hasAudioFile
        ? { bytes: encodeWav(audio ?? createSilence(Math.min(durationMs, MAX_DEFAULT_AUDIO_MS))), extension: 'wav' }
        : null;
    return { title: 'Test recording', durationMs, audioFile, segments: timedSegments, bookmarks, ...fields };
}
