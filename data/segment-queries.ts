import { and, desc, eq, getTableColumns, lt, notInArray, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { SqlStatement } from '~/platform/sql-connection';
import { normalizeForSearch } from '~/utils/search-text';
import type { Database } from './database';
import { segments, type Segment } from './tables/segments';
import { buildDeletes, buildUpserts } from './write-statements';

/** Identifies a recording's transcript, or the draft that will replace it. */
export interface TranscriptKey {
    recordingId: string;
    isDraft: boolean;
}

export interface SegmentChange {
    upserted: Segment[];
    deletedIds: string[];
}

const segmentColumns = omit(getTableColumns(segments), ['searchText']);

function matchTranscript({ recordingId, isDraft }: TranscriptKey): SQL | undefined {
    return and(eq(segments.recordingId, recordingId), eq(segments.isDraft, isDraft));
}

export function querySegments(database: Database, key: TranscriptKey): Promise<Segment[]> {
    return database.orm.select(segmentColumns).from(segments).where(matchTranscript(key)).orderBy(segments.startMs).all();
}

export function queryLeadingSegments(database: Database, key: TranscriptKey, endMs: number): Promise<Segment[]> {
    return database.orm
        .select(segmentColumns)
        .from(segments)
        .where(and(matchTranscript(key), lt(segments.startMs, endMs)))
        .orderBy(segments.startMs)
        .all();
}

/** Resolves to a list of at most one segment. */
export function queryLastSegment(database: Database, key: TranscriptKey, excludedIds: string[]): Promise<Segment[]> {
    return database.orm
        .select(segmentColumns)
        .from(segments)
        .where(and(matchTranscript(key), notInArray(segments.id, excludedIds)))
        .orderBy(desc(segments.startMs))
        .limit(1)
        .all();
}

export function buildSegmentStatements(database: Database, { upserted, deletedIds }: SegmentChange): SqlStatement[] {
    const rows = upserted.map(segment => ({ ...segment, searchText: normalizeForSearch(segment.text) }));
    return [...buildDeletes(database, segments, deletedIds), ...buildUpserts(database, segments, rows)];
}
