import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { noop, sumBy } from 'es-toolkit';
import { queryMatchingSegments, queryTranscriptMatches, type MatchingSegment } from '~/data/search-queries';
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

const normalizeRecording = weakMapMemoize((recording: Recording) => ({
    recording,
    title: normalizeForSearch(recording.title),
    note: normalizeForSearch(recording.note),
}));

const selectNormalizedRecordings = createSelector(selectLibraryRecordings, recordings =>
    recordings.map(recording => normalizeRecording(recording)),
);

/** Finds the titles, notes and segments that contain every term of the query. */
export async function searchLibrary(
    { store, database, persistence }: Pick<CoreServices, 'store' | 'database' | 'persistence'>,
    { query, recordingLimit, segmentLimits }: SearchRequest,
): Promise<SearchResult> {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return { terms, matchCount: 0, recordingCount: 0, hits: [] };
    // The app already shows a failed commit, and the committed transcripts stay searchable meanwhile.
    if (persistence.getPendingSegmentChanges().length > 0) await persistence.waitForCommit().catch(noop);

    const transcriptMatches = await queryTranscriptMatches(database, terms);
    const containsTerms = (text: string): boolean => terms.every(term => text.includes(term));
    const allHits = selectNormalizedRecordings(store.getState())
        .filter(({ recording, title, note }) => transcriptMatches.has(recording.id) || containsTerms(title) || containsTerms(note))
        .map(({ recording, title, note }) => ({
            recording,
            isTitleMatch: containsTerms(title),
            isNoteMatch: containsTerms(note),
            segmentMatchCount: transcriptMatches.get(recording.id)?.segmentCount ?? 0,
        }));
    const hits = await Promise.all(
        allHits.slice(0, recordingLimit).map(async hit => {
            const match = transcriptMatches.get(hit.recording.id);
            const maxCount = segmentLimits[hit.recording.id] ?? DEFAULT_SEGMENT_LIMIT;
            return { ...hit, segments: match ? await queryMatchingSegments(database, match, terms, maxCount) : [] };
        }),
    );
    const matchCount = sumBy(allHits, hit => hit.segmentMatchCount + Number(hit.isTitleMatch) + Number(hit.isNoteMatch));
    return { terms, matchCount, recordingCount: allHits.length, hits };
}
