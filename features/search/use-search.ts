import { createSelector } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAppSelector } from '~/store/hooks';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import { useServices } from '../services-context';
import { searchLibrary, type SearchHit, type SearchRequest, type SearchResult } from './search-library';

const PAGE_SIZE = 20;

interface Search {
    /** The latest finished result, which stays while the next query runs. Null before the first one. */
    result: SearchResult | 'failed' | null;
    showMoreRecordings(): void;
    showMoreSegments(hit: SearchHit): void;
    retrySearch(): void;
}

function createRequest(query: string): SearchRequest {
    return { query, recordingLimit: PAGE_SIZE, segmentLimits: {} };
}

/** Changes when a recording is added, deleted, renamed or transcribed, but not with progress. */
const selectRevisionSum = createSelector(selectLibraryRecordings, recordings => sumBy(recordings, recording => recording.revision));

/** Runs one query at a time, and skips those that the user has typed past meanwhile. */
export function useSearch(query: string): Search {
    const services = useServices();
    const isFocused = useIsFocused();
    const revisionSum = useAppSelector(selectRevisionSum);
    const [mutex] = useState(() => new Mutex());
    const [request, setRequest] = useState(() => createRequest(query));
    const [result, setResult] = useState<Search['result']>(null);
    if (request.query !== query) setRequest(createRequest(query));

    useEffect(() => {
        let isCurrent = isFocused;
        void mutex.runExclusive(async () => {
            if (isCurrent) setResult(await searchLibrary(services, request).catch(() => 'failed' as const));
        });
        return () => {
            isCurrent = false;
        };
    }, [services, mutex, request, isFocused, revisionSum]);

    return {
        result,
        showMoreRecordings: () => setRequest({ ...request, recordingLimit: request.recordingLimit * 2 }),
        showMoreSegments: ({ recording, segments }) =>
            setRequest({ ...request, segmentLimits: { ...request.segmentLimits, [recording.id]: segments.length + PAGE_SIZE } }),
        retrySearch: () => setRequest({ ...request }),
    };
}
