import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from './database';
import { segments, type Segment } from './tables/segments';

export type MatchingSegment = Pick<Segment, 'id' | 'startMs' | 'text'>;

export interface TranscriptMatch {
    recordingId: string;
    segmentCount: number;
    firstStartMs: number;
}

/** GLOB uses the trigram index from three characters and scans for shorter terms, which MATCH would miss. */
function toGlobPattern(term: string): string {
    return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

/** Finds the transcripts with a segment that contains every normalized term, keyed by recording id. */
export async function queryTranscriptMatches(database: Database, terms: string[]): Promise<Map<string, TranscriptMatch>> {
    const conditions = terms.map(term => sql`segment_search.search_text GLOB ${toGlobPattern(term)}`);
    // CROSS JOIN fixes the join order, so that the planner starts from the index.
    const rows = await database.orm.values<[string, number, number]>(sql`
        SELECT recording_id, count(*), min(start_ms) FROM segment_search CROSS JOIN segments ON segments.row_id = segment_search.rowid
        WHERE ${and(...conditions)} AND NOT is_draft GROUP BY recording_id`);
    return new Map(rows.map(([recordingId, segmentCount, firstStartMs]) => [recordingId, { recordingId, segmentCount, firstStartMs }]));
}

/** Reads the first maxCount segments of a match. */
export function queryMatchingSegments(
    database: Database,
    match: TranscriptMatch,
    terms: string[],
    maxCount: number,
): Promise<MatchingSegment[]> {
    const conditions = terms.map(term => sql`instr(${segments.searchText}, ${term}) > 0`);
    return database.orm
        .select({ id: segments.id, startMs: segments.startMs, text: segments.text })
        .from(segments)
        .where(
            and(
                eq(segments.recordingId, match.recordingId),
                eq(segments.isDraft, false),
                gte(segments.startMs, match.firstStartMs),
                ...conditions,
            ),
        )
        .orderBy(segments.startMs)
        .limit(Math.min(match.segmentCount, maxCount))
        .all();
}
