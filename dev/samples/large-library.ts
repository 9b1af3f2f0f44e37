import { capitalize, chunk, range } from 'es-toolkit';
import { Database } from '~/data/database';
import { getAudioPath } from '~/data/paths';
import { createRecording, recordings, type Recording } from '~/data/tables/recordings';
import { createSegment, type Segment } from '~/data/tables/segments';
import { buildUpserts } from '~/data/write-statements';
import type { SqlStatement } from '~/platform/sql-connection';
import { normalizeForSearch } from '~/utils/search-text';
import { createNodePlatform } from '../fakes/node/node-platform';
import { createWordGenerator } from './random-text';
import { SAMPLES } from './sample-audio';
import { readSampleFile } from './sample-files';
import { buildSegmentContent } from './sample-segments';

const WORDS_PER_SEGMENT = 12;
const WORD_DURATION_MS = 330;
const SEGMENT_INTERVAL_MS = 6000;
const RECORDING_INTERVAL_MS = 7 * 60 * 60 * 1000;
const NEWEST_CREATED_AT = Date.UTC(2027, 0, 1);
const RECORDINGS_PER_TRANSACTION = 100;

/** Occurs once in a generated library, at the end of the long transcript. */
export const UNIQUE_WORD = 'quizzical';

interface LargeLibraryOptions {
    dataDirectory: string;
    /** Includes the long recording. */
    recordingCount?: number;
    /** Includes the segments of the long recording. */
    segmentCount?: number;
    longDurationMs?: number;
    seed?: number;
}

/** Index 0 within a recording identifies the recording itself. */
function formatUuid(recordingIndex: number, itemIndex: number): string {
    return `${String(recordingIndex).padStart(8, '0')}-0000-4000-8000-${String(itemIndex).padStart(12, '0')}`;
}

/** The newest recording, whose transcript lasts longDurationMs. */
export const LONG_RECORDING_ID = formatUuid(0, 0);

function generateSegments(recordingIndex: number, segmentCount: number, generateWord: () => string): Segment[] {
    const recordingId = formatUuid(recordingIndex, 0);
    return range(segmentCount).map(segmentIndex => {
        const words = range(WORDS_PER_SEGMENT).map(wordIndex => {
            const startMs = segmentIndex * SEGMENT_INTERVAL_MS + wordIndex * WORD_DURATION_MS;
            return { text: generateWord(), startMs, endMs: startMs + WORD_DURATION_MS };
        });
        if (recordingId === LONG_RECORDING_ID && segmentIndex === segmentCount - 1) words[WORDS_PER_SEGMENT - 1].text = UNIQUE_WORD;
        const id = formatUuid(recordingIndex, segmentIndex + 1);
        return createSegment({ id, recordingId, speakerKey: `S${(segmentIndex % 2) + 1}`, ...buildSegmentContent(words) });
    });
}

function generateRecording(recordingIndex: number, segments: Segment[], audioBytes: number, generateWord: () => string): Recording {
    const id = formatUuid(recordingIndex, 0);
    return createRecording({
        id,
        title: capitalize(range(3).map(generateWord).join(' ')),
        createdAt: NEWEST_CREATED_AT - recordingIndex * RECORDING_INTERVAL_MS,
        source: 'recorded',
        language: 'en-US',
        durationMs: segments.length * SEGMENT_INTERVAL_MS,
        audioPath: getAudioPath(id, 'm4a'),
        audioBytes,
        transcriptState: 'done',
        transcriptProgress: 100,
        previewText: segments[0].text,
    });
}

/** Binds all rows as one JSON parameter, which is much faster than the query builder for this many rows. */
function buildSegmentInsert(segments: Segment[]): SqlStatement {
    const rows = segments.map(({ id, recordingId, startMs, endMs, speakerKey, text, words }) => [
        id,
        recordingId,
        startMs,
        endMs,
        speakerKey,
        text,
        normalizeForSearch(text),
        words,
    ]);
    return {
        sql: `INSERT INTO segments (id, recording_id, start_ms, end_ms, speaker_key, text, search_text, words, replacements, edited, is_draft)
            SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7, '[]', 0, 0
            FROM json_each(?)`,
        params: [JSON.stringify(rows)],
    };
}

/** Returns the segment count of each recording, starting with the long one. */
function distributeSegments(recordingCount: number, segmentCount: number, longDurationMs: number): number[] {
    const longSegmentCount = Math.ceil(longDurationMs / SEGMENT_INTERVAL_MS);
    const remainingCount = segmentCount - longSegmentCount;
    const shortRecordingCount = recordingCount - 1;
    if (remainingCount < shortRecordingCount) {
        throw new RangeError(`segmentCount ${segmentCount} is less than the minimum of ${longSegmentCount + shortRecordingCount}`);
    }
    return [longSegmentCount, ...range(shortRecordingCount).map(index => Math.floor((remainingCount + index) / shortRecordingCount))];
}

/** Writes a library that is equal for equal options. Every audio file is the same 7 s sample, whatever the recording's durationMs. */
export async function writeLargeLibrary(options: LargeLibraryOptions): Promise<void> {
    const { dataDirectory, recordingCount = 2000, segmentCount = 200_000, longDurationMs = 3 * 60 * 60 * 1000, seed = 1 } = options;
    const segmentCounts = distributeSegments(recordingCount, segmentCount, longDurationMs);
    const generateWord = createWordGenerator(seed);
    const audio = await readSampleFile(SAMPLES.storyIdeas.fileName);
    const platform = createNodePlatform({ dataDirectory });
    const database = new Database(platform.openSqlConnection);
    try {
        await database.open();
        for (const recordingIndexes of chunk(range(recordingCount), RECORDINGS_PER_TRANSACTION)) {
            const transcripts = recordingIndexes.map(index => generateSegments(index, segmentCounts[index], generateWord));
            const rows = transcripts.map((segments, index) =>
                generateRecording(recordingIndexes[index], segments, audio.length, generateWord),
            );
            await Promise.all(rows.map(({ id }) => platform.files.writeFile(getAudioPath(id, 'm4a'), audio)));
            await database.runTransaction([...buildUpserts(database, recordings, rows), buildSegmentInsert(transcripts.flat())]);
        }
        await database.runStatement('PRAGMA wal_checkpoint(TRUNCATE)');
    } finally {
        platform.terminate();
    }
}
