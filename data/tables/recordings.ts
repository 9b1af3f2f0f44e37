import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const MAX_TITLE_LENGTH = 300;

export type Engine = 'system' | 'model';

export type TranscriptError =
    'needs-model' | 'permission-denied' | 'audio-unreadable' | 'storage-full' | 'repeated-crash' | 'engine-failed';

/** A point at which capture stopped without the user's request. */
export interface Interruption {
    offsetMs: number;
    cause: 'call' | 'crash' | 'error';
}

/** Columns whose name ends in At hold epoch milliseconds, in every table. */
export const recordings = sqliteTable('recordings', {
    id: text().primaryKey(),
    title: text().notNull(),
    createdAt: integer().notNull(),
    durationMs: integer().notNull(),
    source: text({ enum: ['recorded', 'imported'] }).notNull(),
    /** Null during capture and after the local audio is removed. */
    audioPath: text(),
    audioBytes: integer().notNull(),
    /** Cached digest of the audio file. Null until import, sync or backup needs it. */
    audioSha256: text(),
    /** BCP-47 tag. */
    language: text().notNull(),
    recState: text({ enum: ['recording', 'paused', 'saved', 'failed'] }).notNull(),
    transcriptState: text({ enum: ['none', 'queued', 'running', 'done', 'failed'] }).notNull(),
    transcriptProgress: integer().notNull(),
    transcriptError: text().$type<TranscriptError>(),
    engine: text().$type<Engine>().notNull(),
    modelId: text(),
    syncState: text({ enum: ['local', 'queued', 'sending', 'synced', 'failed'] }).notNull(),
    localAudioRemoved: integer({ mode: 'boolean' }).notNull(),
    /** True when the recording must not be sent to any desktop. */
    isLocalOnly: integer({ mode: 'boolean' }).notNull(),
    /** Incremented on each change to the metadata that sync sends. */
    revision: integer().notNull(),
    /** The start of the transcript, so that the library reads no segment. */
    previewText: text().notNull(),
    note: text().notNull(),
    /** Maps a segment's speakerKey to a name. */
    speakerNames: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
    interruptions: text({ mode: 'json' }).$type<Interruption[]>().notNull(),
    playbackPositionMs: integer().notNull(),
    isFavorite: integer({ mode: 'boolean' }).notNull(),
    collectionId: text(),
    /** Set while the recording is in Recently deleted. */
    deletedAt: integer(),
});

export type Recording = typeof recordings.$inferSelect;

type RequiredRecordingFields = Pick<Recording, 'id' | 'title' | 'createdAt' | 'source' | 'language'>;

export function createRecording(fields: RequiredRecordingFields & Partial<Recording>): Recording {
    return {
        durationMs: 0,
        audioPath: null,
        audioBytes: 0,
        audioSha256: null,
        recState: 'saved',
        transcriptState: 'none',
        transcriptProgress: 0,
        transcriptError: null,
        engine: 'system',
        modelId: null,
        syncState: 'local',
        localAudioRemoved: false,
        isLocalOnly: false,
        revision: 1,
        previewText: '',
        note: '',
        speakerNames: {},
        interruptions: [],
        playbackPositionMs: 0,
        isFavorite: false,
        collectionId: null,
        deletedAt: null,
        ...fields,
    };
}
