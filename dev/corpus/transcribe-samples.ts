import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { v4 as createUuid } from 'uuid';
import { encodeWav } from '~/audio/wav';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import type { Segment } from '~/data/tables/segments';
import type { Services } from '~/features/services-context';
import { requireRecording } from '~/features/transcription/job-state';
import { waitForEvent } from '~/features/transcription/pipeline/cancellation';
import type { AudioRange } from '~/platform/part-container';
import { selectTranscriptionJob } from '~/store/transcription-jobs-slice';
import { watchState } from '~/store/watch-state';
import type { NodePlatform } from '../fakes/node/node-platform';
import { insertRecording } from '../samples/insert-recording';
import { buildRecordingContent } from '../testing/recording-fixture';

export type NodeApp = Services & { platform: NodePlatform };

export function joinSegmentTexts(segments: Segment[]): string {
    return segments.map(segment => segment.text).join(' ');
}

/** Resolves to the segments once the recording's job is done, and rejects when it fails. */
export async function waitForTranscript({ store, transcripts }: Services, recordingId: string): Promise<Segment[]> {
    const { signal } = new AbortController();
    for (;;) {
        const { transcriptState, transcriptError } = requireRecording(store, recordingId);
        if (transcriptState === 'done') return transcripts.readSegments(recordingId);
        if (transcriptState === 'failed') throw new Error(`The job failed with transcriptError ${transcriptError}`);
        await waitForEvent(store.subscribe, signal);
    }
}

/** Transcribes samples through the app's queue. windows lists the audio that reached the system recognizer. */
export async function transcribeSamples(app: NodeApp, samples: Float32Array): Promise<{ segments: Segment[]; windows: AudioRange[] }> {
    const id = createUuid();
    const windows: AudioRange[] = [];
    // The first checkpoint after a request is the end of its window.
    const unsubscribe = watchState(
        app.store,
        state => selectTranscriptionJob(state, id)?.checkpointMs ?? 0,
        endMs => {
            const request = app.platform.systemRecognizer.requests.splice(0).at(0);
            if (request) windows.push({ startMs: endMs - request.durationMs, endMs });
        },
    );
    await insertRecording(app, buildRecordingContent({ id, audio: samples, transcriptState: 'queued' }));
    const segments = await waitForTranscript(app, id).finally(unsubscribe);
    return { segments, windows };
}

/** The baseline: PocketSphinx with its own pause detection, on the whole file. */
export async function recognizeContinuously({ files }: NodePlatform, samples: Float32Array): Promise<string> {
    const wavPath = `${TEMPORARY_DIRECTORY}/baseline.wav`;
    await files.writeFile(wavPath, encodeWav(samples));
    const programArguments = ['-infile', files.getAbsolutePath(wavPath), '-logfn', '/dev/null'];
    return (await promisify(execFile)('pocketsphinx_continuous', programArguments)).stdout;
}
