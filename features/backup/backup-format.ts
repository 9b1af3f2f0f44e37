import * as v from 'valibot';
import { recordings } from '~/data/tables/recordings';
import { AUDIO_MIME_TYPES } from '~/utils/audio-formats';
import { countSchema, hex32BytesSchema, nonEmptyStringSchema, timeMsSchema, uuidSchema } from '~/utils/schemas';

export const FORMAT_NAME = 'keepsaid-backup';
/** Increment when an older app would lose or misread data of a newer backup. */
export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = `${FORMAT_NAME}.json`;
/** A JSON file is parsed in memory. One hour of transcript with word times takes about 0.7 MB. */
export const MAX_JSON_BYTES = 64_000_000;

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const id = nonEmptyStringSchema;
const timestamp = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));
const speakerNames = v.record(v.string(), v.string());
const textRange = { startIndex: countSchema, endIndex: countSchema };
const timeRange = { startMs: timeMsSchema, endMs: timeMsSchema };

/** A restore finds the entry by sizeBytes and crc32, because archivers re-encode names and add parent directories. */
const fileReferenceSchema = v.object({ name: v.string(), sizeBytes: countSchema, crc32: countSchema, sha256: hex32BytesSchema });

const manifestItemSchema = v.object({
    details: fileReferenceSchema,
    audio: v.nullable(v.object({ ...fileReferenceSchema.entries, extension: v.picklist(Object.keys(AUDIO_MIME_TYPES)) })),
});

/** The fields that every version has. */
export const manifestHeaderSchema = v.object({ format: v.literal(FORMAT_NAME), version: v.pipe(countSchema, v.minValue(1)) });

export const manifestSchema = v.object({
    ...manifestHeaderSchema.entries,
    createdAt: timestamp,
    recordings: v.array(manifestItemSchema),
    collections: v.array(v.object({ id, name: v.string(), createdAt: timestamp })),
    corrections: v.array(
        v.object({
            id,
            originalText: nonEmptyStringSchema,
            replacementText: nonEmptyStringSchema,
            language: v.string(),
            count: countSchema,
            updatedAt: timestamp,
        }),
    ),
});

/** Omits the paths and sync state, which belong to one phone. */
const recordingSchema = v.object({
    // The id becomes a file name.
    id: uuidSchema,
    title: v.string(),
    createdAt: timestamp,
    durationMs: timeMsSchema,
    source: v.picklist(recordings.source.enumValues),
    language: nonEmptyStringSchema,
    transcriptState: v.picklist(['none', 'queued', 'done']),
    transcriptProgress: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
    engine: v.picklist(['system', 'model']),
    modelId: v.nullable(v.string()),
    localAudioRemoved: v.boolean(),
    isLocalOnly: v.boolean(),
    note: v.string(),
    speakerNames,
    interruptions: v.array(v.object({ offsetMs: timeMsSchema, cause: v.picklist(['call', 'crash', 'error']) })),
    playbackPositionMs: timeMsSchema,
    isFavorite: v.boolean(),
    collectionId: v.nullable(id),
});

const segmentSchema = v.object({
    id,
    ...timeRange,
    speakerKey: nonEmptyStringSchema,
    text: v.string(),
    edited: v.boolean(),
    words: v.array(v.object({ ...textRange, ...timeRange })),
    replacements: v.array(v.object({ ...textRange, originalText: v.string() })),
});

const desktopResultSchema = v.object({
    id,
    summary: v.string(),
    actionItems: v.array(v.string()),
    completedActionItems: v.array(v.string()),
    speakers: speakerNames,
    speakerTurns: v.array(v.object({ ...timeRange, speakerKey: nonEmptyStringSchema })),
    deviceName: v.string(),
    revision: countSchema,
    receivedAt: timestamp,
});

/** Everything about one recording except its audio. */
export const detailsSchema = v.object({
    recording: recordingSchema,
    segments: v.array(segmentSchema),
    bookmarks: v.array(v.object({ id, offsetMs: timeMsSchema, comment: v.string(), createdAt: timestamp })),
    desktopResults: v.array(desktopResultSchema),
});

export type FileReference = v.InferOutput<typeof fileReferenceSchema>;
export type ManifestItem = v.InferOutput<typeof manifestItemSchema>;
export type Manifest = v.InferOutput<typeof manifestSchema>;
export type RecordingDetails = v.InferOutput<typeof detailsSchema>;
