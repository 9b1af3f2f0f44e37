import { noop, range } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { RecognitionRequest } from '~/platform/speech-recognizer';
import type { FakeSystemRecognizer } from '../fakes/fake-system-recognizer';
import { SAMPLE_CONVERSATION } from '../samples/sample-audio';
import type { TestApp } from './create-test-app';
import type { RecordingFixture } from './recording-fixture';
import { concatenateAudio, createSilence, createTone, readSampleSpeech } from './synthetic-audio';
import { waitUntil } from './wait-until';

/** The transcript of the audio that queueRecording uses by default. Each line is one window and one segment. */
export const SAMPLE_TEXTS = SAMPLE_CONVERSATION.lines.slice(0, 3).map(line => line.text);

const SYLLABLE_MS = 250;
const SYLLABLE_GAP_MS = 60;

/** Tone bursts in the rhythm of fluent speech. The audio starts and ends with a burst. durationMs is a multiple of 250. */
export function createSyllables(durationMs: number, amplitude = 0.3): Float32Array {
    const syllable = concatenateAudio(createTone(SYLLABLE_MS - SYLLABLE_GAP_MS, { amplitude }), createSilence(SYLLABLE_GAP_MS));
    return concatenateAudio(...range(durationMs / SYLLABLE_MS - 1).map(() => syllable), createTone(SYLLABLE_MS, { amplitude }));
}

/** Adds a queued recording and resolves to its id. */
export async function queueRecording(app: TestApp, fixture: RecordingFixture = {}): Promise<string> {
    const audio = await readSampleSpeech(0, SAMPLE_CONVERSATION.lines[2].endMs + 500);
    return (await app.addRecording({ audio, transcriptState: 'queued', ...fixture })).id;
}

export async function waitForTranscriptState(app: TestApp, recordingId: string, state: Recording['transcriptState']): Promise<Recording> {
    await waitUntil(() => app.getRecording(recordingId).transcriptState === state);
    return app.getRecording(recordingId);
}

export async function readTexts(app: TestApp, recordingId: string): Promise<string[]> {
    return (await app.transcripts.readSegments(recordingId)).map(segment => segment.text);
}

/** Resolves to the segment texts once the job is done. */
export async function waitForTexts(app: TestApp, recordingId: string): Promise<string[]> {
    await waitForTranscriptState(app, recordingId, 'done');
    return readTexts(app, recordingId);
}

/** Lets requestCount requests succeed and keeps the next one pending. Resolves to that request when it arrives. */
export function stallAfterRequests(recognizer: FakeSystemRecognizer, requestCount: number): Promise<RecognitionRequest> {
    return new Promise(resolve => {
        recognizer.queueResponses(...range(requestCount).map(() => recognizer.defaultResponse), request => {
            resolve(request);
            return new Promise(noop);
        });
    });
}

/** Queues a recording, and resolves once its first window is committed and the request for its second window is pending. */
export async function startStalledJob(
    app: TestApp,
    fixture: RecordingFixture = {},
): Promise<{ recordingId: string; request: RecognitionRequest }> {
    const { systemRecognizer, modelRecognizer } = app.platform;
    const stalledRequest = stallAfterRequests(fixture.engine === 'model' ? modelRecognizer : systemRecognizer, 1);
    const [recordingId, request] = await Promise.all([queueRecording(app, fixture), stalledRequest]);
    await app.persistence.waitForCommit();
    return { recordingId, request };
}

/** Records durationMs on a frozen clock. The live job restarts and reads the audio at once, since its poll timer would never fire. */
export function advanceCaptureInBackground({ platform }: TestApp, durationMs: number): void {
    platform.lifecycle.setForeground(false);
    platform.clock.advance(durationMs);
    platform.lifecycle.setForeground(true);
}
