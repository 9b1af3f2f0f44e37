import { useEffect, useState } from 'react';
import type { Segment } from '~/data/tables/segments';
import { useServices } from '~/features/services-context';

interface TranscriptLoad {
    loadState: 'loading' | 'loaded' | 'failed';
    segments: Segment[];
}

export interface Transcript extends TranscriptLoad {
    retryLoad(): void;
}

export function useTranscript(recordingId: string): Transcript {
    const { transcripts } = useServices();
    const [load, setLoad] = useState<TranscriptLoad>({ loadState: 'loading', segments: [] });
    const [retryCount, setRetryCount] = useState(0);

    useEffect(
        () =>
            transcripts.subscribeToSegments(recordingId, {
                onSegments: segments => setLoad({ loadState: 'loaded', segments }),
                onError: () => setLoad({ loadState: 'failed', segments: [] }),
            }),
        [transcripts, recordingId, retryCount],
    );

    return { ...load, retryLoad: () => setRetryCount(count => count + 1) };
}
