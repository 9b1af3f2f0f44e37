import { useEffect, useState } from 'react';
import type { Segment } from '~/data/tables/segments';
import { useServices } from '~/features/services-context';

interface LatestSegments {
    segments: Segment[];
    hasLoadFailed: boolean;
}

/** Subscribes to the last maxCount segments of a transcript. */
export function useLatestSegments(recordingId: string, maxCount: number): LatestSegments {
    const { transcripts } = useServices();
    const [latestSegments, setLatestSegments] = useState<LatestSegments>({ segments: [], hasLoadFailed: false });
    useEffect(
        () =>
            transcripts.subscribeToSegments(recordingId, {
                onSegments: segments => setLatestSegments({ segments: segments.slice(-maxCount), hasLoadFailed: false }),
                onError: () => setLatestSegments({ segments: [], hasLoadFailed: true }),
            }),
        [transcripts, recordingId, maxCount],
    );
    return latestSegments;
}
