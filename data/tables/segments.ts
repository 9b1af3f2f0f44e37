import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TextRange } from '~/utils/text-range';

export const DEFAULT_SPEAKER_KEY = 'S1';

/** A word of a segment's text, with its time in the recording. */
export interface WordTiming extends TextRange {
    startMs: number;
    endMs: number;
}

/** A part of a segment's text that a correction replaced automatically. */
export interface Replacement extends TextRange {
    originalText: string;
}

export const segments = sqliteTable('segments', {
    id: text().primaryKey(),
    recordingId: text().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    speakerKey: text().notNull(),
    text: text().notNull(),
    edited: integer({ mode: 'boolean' }).notNull(),
    /** Empty when the engine has no word times. */
    words: text({ mode: 'json' }).$type<WordTiming[]>().notNull(),
    replacements: text({ mode: 'json' }).$type<Replacement[]>().notNull(),
    /** True for the output of an unfinished retranscription, which is not shown, searched, exported or synced. */
    isDraft: integer({ mode: 'boolean' }).notNull(),
    /** The text after normalizeForSearch. */
    searchText: text().notNull(),
});

export type Segment = Omit<typeof segments.$inferSelect, 'searchText'>;

type RequiredSegmentFields = Pick<Segment, 'id' | 'recordingId' | 'startMs' | 'endMs' | 'text'>;

export function createSegment(fields: RequiredSegmentFields & Partial<Segment>): Segment {
    return { speakerKey: DEFAULT_SPEAKER_KEY, edited: false, words: [], replacements: [], isDraft: false, ...fields };
}
