import { z } from 'zod';
import { recordings } from '~/data/tables/recordings';
import { AUDIO_MIME_TYPES } from '~/utils/audio-formats';

export const FORMAT_NAME = 'keepsaid-backup';
/** Increment when an older app would lose or misread data of a newer backup. */
export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = `${FORMAT_NAME}.json`;
/** A JSON file is parsed in memory. One hour of transcript with word times takes about 0.7 MB. */
export const MAX_JSON_BYTES = 64_000_000;

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const id = z.string().min(1);
const count = z.int().nonnegative();
const timeMs = z.number().nonnegative();
const timestamp = z.number().min(0).max(MAX_TIMESTAMP);
const speakerNames = z.record(z.string(), z.string());
const textRange = { startIndex: count, endIndex: count };
const timeRange = { startMs: timeMs, endMs: timeMs };

/** A restore finds the entry by sizeBytes and crc32, because archivers re-encode names and add parent directories. */
const fileReferenceSchema = z.object({ name: z.string(), sizeBytes: count, crc32: count, sha256: z.hash('sha256') });

const manifestItemSchema = z.object({
    details: fileReferenceSchema,
    audio: fileReferenceSchema.extend({ extension: z.enum(Object.keys(AUDIO_MIME_TYPES)) }).nullable(),
});

/** The fields that every version has. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

export const manifestSchema = manifestHeaderSchema.extend({
    createdAt: timestamp,
    recordings: z.array(manifestItemSchema),
    collections: z.array(z.object({ id, name: z.string(), createdAt: timestamp })),
    corrections: z.array(
        z.object({
            id,
            originalText: z.string().min(1),
            replacementText: z.string().min(1),
            language: z.string(),
            count,
            updatedAt: timestamp,
        }),
    ),
});

/** Omits the paths and sync state, which belong to one phone. */
const recordingSchema = z.object({
    // The id becomes a file name.
    id: z.guid(),
    title: z.string(),
    createdAt: timestamp,
    durationMs: timeMs,
    source: z.enum(recordings.source.enumValues),
    language: z.string().min(1),
    transcriptState: z.enum(['none', 'queued', 'done']),
    transcriptProgress: z.number().min(0).max(100),
    engine: z.enum(['system', 'model']),
    modelId: z.string().nullable(),
    localAudioRemoved: z.boolean(),
    isLocalOnly: z.boolean(),
    note: z.string(),
    speakerNames,
    interruptions: z.array(z.object({ offsetMs: timeMs, cause: z.enum(['call', 'crash', 'error']) })),
    playbackPositionMs: timeMs,
    isFavorite: z.boolean(),
    collectionId: id.nullable(),
});

const segmentSchema = z.object({
    id,
    ...timeRange,
    speakerKey: z.string().min(1),
    text: z.string(),
    edited: z.boolean(),
    words: z.array(z.object({ ...textRange, ...timeRange })),
    replacements: z.array(z.object({ ...textRange, originalText: z.string() })),
});

const desktopResultSchema = z.object({
    id,
    summary: z.string(),
    actionItems: z.array(z.string()),
    completedActionItems: z.array(z.string()),
    speakers: speakerNames,
    speakerTurns: z.array(z.object({ ...timeRange, speakerKey: z.string().min(1) })),
    deviceName: z.string(),
    revision: count,
    receivedAt: timestamp,
});

/** Everything about one recording except its audio. */
export const detailsSchema = z.object({
    recording: recordingSchema,
    segments: z.array(segmentSchema),
    bookmarks: z.array(z.object({ id, offsetMs: timeMs, comment: z.string(), createdAt: timestamp })),
    desktopResults: z.array(desktopResultSchema),
});

export type FileReference = z.infer<typeof fileReferenceSchema>;
export type ManifestItem = z.infer<typeof manifestItemSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type RecordingDetails = z.infer<typeof detailsSchema>;
