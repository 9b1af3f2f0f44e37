import { and, eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { segments, type Segment } from './tables/segments';

export type MatchingSegment = Pick<Segment, 'id' | 'startMs' | 'text'>;

/** GLOB uses the trigram index from three characters and scans for shorter terms, which MATCH would miss. */
function toGlobPattern(term: string): string {
    return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

/** Counts, per recording id, the segments that contain every normalized term. */
export async function countMatchingSegments(database: Database, terms: string[]): Promise<Map<string, number>> {
    const conditions = terms.map(term => sql`segment_search.search_text GLOB ${toGlobPattern(term)}`);
    // CROSS JOIN fixes the join order, so that the planner starts from the index.
    const rows = await database.orm.values<[string, number]>(sql`
        SELECT recording_id, count(*) FROM segment_search CROSS JOIN segments ON segments.row_id = segment_search.rowid
        WHERE ${and(...conditions)} AND NOT is_draft GROUP BY recording_id`);
    return new Map(rows);
}

/** Reads the first maxCount segments of a recording that contain every normalized term. */
export function queryMatchingSegments(
    database: Database,
    { recordingId, terms, maxCount }: { recordingId: string; terms: string[]; maxCount: number },
): Promise<MatchingSegment[]> {
    const conditions = terms.map(term => sql`instr(${segments.searchText}, ${term}) > 0`);
    return database.orm
        .select({ id: segments.id, startMs: segments.startMs, text: segments.text })
        .from(segments)
        .where(and(eq(segments.recordingId, recordingId), eq(segments.isDraft, false), ...conditions))
        .orderBy(segments.startMs)
        .limit(maxCount)
        .all();
}
