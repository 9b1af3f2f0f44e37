import { useEffect, useState } from 'react';
import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import { useServices } from '~/features/services-context';

/** Enough audio after the playback position for its segments to fill a screen. */
const LEADING_DURATION_MS = 180_000;

interface TranscriptLoad {
    /** In the state 'partial', segments is a prefix of the transcript. */
    loadState: 'loading' | 'partial' | 'loaded' | 'failed';
    segments: Segment[];
}

export interface Transcript extends TranscriptLoad {
    retryLoad(): void;
}

const FAILED_LOAD: TranscriptLoad = { loadState: 'failed', segments: [] };

/** Subscribes to a transcript. A long recording first renders its leading segments, so that opening it does not wait for the rest. */
export function useTranscript({ id: recordingId, durationMs }: Recording): Transcript {
    const { playback, transcripts } = useServices();
    const [load, setLoad] = useState<TranscriptLoad>({ loadState: 'loading', segments: [] });
    const [retryCount, setRetryCount] = useState(0);
    const needsLeadingSegments = load.loadState === 'loading' && durationMs > LEADING_DURATION_MS;

    useEffect(() => {
        if (needsLeadingSegments) {
            const endMs = playback.positions.getPosition(recordingId).getValue() + LEADING_DURATION_MS;
            transcripts.readLeadingSegments(recordingId, endMs).then(
                segments => setLoad({ loadState: 'partial', segments }),
                () => setLoad(FAILED_LOAD),
            );
            return;
        }
        return transcripts.subscribeToSegments(recordingId, {
            onSegments: segments => setLoad({ loadState: 'loaded', segments }),
            onError: () => setLoad(FAILED_LOAD),
        });
    }, [playback, transcripts, recordingId, needsLeadingSegments, retryCount]);

    return { ...load, retryLoad: () => setRetryCount(count => count + 1) };
}
