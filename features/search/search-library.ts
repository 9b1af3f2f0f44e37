import { noop, sumBy } from 'es-toolkit';
import { countMatchingSegments, queryMatchingSegments, type MatchingSegment } from '~/data/search-queries';
import type { Recording } from '~/data/tables/recordings';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import { normalizeForSearch } from '~/utils/search-text';
import type { CoreServices } from '../core-services';
import { parseSearchTerms } from './search-terms';

const DEFAULT_SEGMENT_LIMIT = 3;

export interface SearchRequest {
    query: string;
    /** The number of recordings to return. The totals cover all of them. */
    recordingLimit: number;
    /** By recording id, the number of segments to return where it exceeds the default. */
    segmentLimits: Record<string, number>;
}

export interface SearchHit {
    recording: Recording;
    isTitleMatch: boolean;
    isNoteMatch: boolean;
    segmentMatchCount: number;
    segments: MatchingSegment[];
}

export interface SearchResult {
    terms: string[];
    matchCount: number;
    recordingCount: number;
    /** Newest recording first. */
    hits: SearchHit[];
}

/** Recordings are immutable, so an entry is valid for as long as its key exists. */
const normalizedFieldsCache = new WeakMap<Recording, Pick<Recording, 'title' | 'note'>>();

function getNormalizedFields(recording: Recording): Pick<Recording, 'title' | 'note'> {
    const cachedFields = normalizedFieldsCache.get(recording);
    if (cachedFields) return cachedFields;
    const fields = { title: normalizeForSearch(recording.title), note: normalizeForSearch(recording.note) };
    normalizedFieldsCache.set(recording, fields);
    return fields;
}

function matchRecording(recording: Recording, terms: string[], segmentMatchCount: number): Omit<SearchHit, 'segments'> {
    const { title, note } = getNormalizedFields(recording);
    return {
        recording,
        segmentMatchCount,
        isTitleMatch: terms.every(term => title.includes(term)),
        isNoteMatch: terms.every(term => note.includes(term)),
    };
}

function countMatches(hit: Omit<SearchHit, 'segments'>): number {
    return hit.segmentMatchCount + Number(hit.isTitleMatch) + Number(hit.isNoteMatch);
}

/** Finds the titles, notes and segments that contain every term of the query. */
export async function searchLibrary(
    { store, database, persistence }: Pick<CoreServices, 'store' | 'database' | 'persistence'>,
    { query, recordingLimit, segmentLimits }: SearchRequest,
): Promise<SearchResult> {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return { terms, matchCount: 0, recordingCount: 0, hits: [] };
    // The app already shows a failed commit, and the committed transcripts stay searchable meanwhile.
    if (persistence.getPendingSegmentChanges().length > 0) await persistence.waitForCommit().catch(noop);

    const segmentCounts = await countMatchingSegments(database, terms);
    const allHits = selectLibraryRecordings(store.getState())
        .map(recording => matchRecording(recording, terms, segmentCounts.get(recording.id) ?? 0))
        .filter(hit => countMatches(hit) > 0);
    const hits = await Promise.all(
        allHits.slice(0, recordingLimit).map(async hit => {
            const recordingId = hit.recording.id;
            const maxCount = Math.min(hit.segmentMatchCount, segmentLimits[recordingId] ?? DEFAULT_SEGMENT_LIMIT);
            return { ...hit, segments: maxCount > 0 ? await queryMatchingSegments(database, { recordingId, terms, maxCount }) : [] };
        }),
    );
    return { terms, matchCount: sumBy(allHits, countMatches), recordingCount: allHits.length, hits };
}
