import { TEMPORARY_DIRECTORY } from '~/data/paths';
import { PENDING_RESPONSE } from '~/dev/fakes/fake-system-recognizer';
import { createTestApp } from '~/dev/testing/create-test-app';
import { concatenateAudio, createSilence } from '~/dev/testing/synthetic-audio';
import { createSyllables, queueRecording, readTexts } from '~/dev/testing/transcription-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { RecognitionError } from '~/platform/speech-recognizer';

const LOOPED_TEXT = 'thank you '.repeat(30);

let app;
let recognizer;

beforeEach(async () => {
    app = await createTestApp();
    recognizer = app.platform.systemRecognizer;
});

const createResult = text => ({ text, words: [] });
const createPartialError = text => new RecognitionError('failed', 'The service disconnected', createResult(text));

/** Transcribes one window. Each poll advances the clock by clockStepMs, which skips the retry delays. */
async function transcribeWindow(speechMs, clockStepMs = 100) {
    const recordingId = await queueRecording(app, { audio: concatenateAudio(createSilence(1000), createSyllables(speechMs)) });
    await waitUntil(() => {
        app.platform.clock.advance(clockStepMs);
        return ['done', 'failed'].includes(app.getRecording(recordingId).transcriptState);
    });
    return { ...app.getRecording(recordingId), texts: await readTexts(app, recordingId) };
}

test('retries a window in halves after a repetition loop', async () => {
    recognizer.queueResponses(...[LOOPED_TEXT, 'first half', 'second half'].map(createResult));
    expect((await transcribeWindow(8000)).texts).toEqual(['first half second half']);
    const [wholeMs, firstHalfMs, secondHalfMs] = recognizer.requests.map(request => request.durationMs);
    expect(firstHalfMs + secondHalfMs).toBe(wholeMs);
});

test('shortens a loop in a window that is too short to split', async () => {
    recognizer.defaultResponse = createResult(LOOPED_TEXT);
    expect((await transcribeWindow(2000)).texts).toEqual(['thank you thank you thank you']);
});

test('keeps a spoken repetition', async () => {
    recognizer.queueResponses(createResult('No, no, no.'));
    expect((await transcribeWindow(8000)).texts).toEqual(['No, no, no.']);
});

test('replaces a partial result with the result of the retry', async () => {
    recognizer.queueResponses(createPartialError('good'), createResult('good morning'));
    expect((await transcribeWindow(2000)).texts).toEqual(['good morning']);
});

test('retries in halves when every attempt ends with an error after a partial result', async () => {
    recognizer.queueResponses(...['one', 'one', 'one'].map(createPartialError), createResult('one two'), createResult('three'));
    expect((await transcribeWindow(8000)).texts).toEqual(['one two three']);
});

test('marks the missing end of the longest partial result of a window that is too short to split', async () => {
    recognizer.queueResponses(...['good', 'good morning', ''].map(createPartialError));
    expect((await transcribeWindow(2000)).texts).toEqual(['good morning […]']);
});

test('retries while the recognizer is busy', async () => {
    const busyError = new RecognitionError('busy', 'Another request is running');
    recognizer.queueResponses(busyError, busyError, createResult('good morning'));
    expect((await transcribeWindow(2000)).texts).toEqual(['good morning']);
});

test('fails after three timeouts when the recognizer never ends', async () => {
    recognizer.defaultResponse = PENDING_RESPONSE;
    expect(await transcribeWindow(2000, 30_000)).toMatchObject({ transcriptState: 'failed', transcriptError: 'engine-failed' });
    expect(recognizer.requests.map(request => request.signal.aborted)).toEqual([true, true, true]);
});

test('deletes the WAV file of a window after a failure', async () => {
    recognizer.defaultResponse = createPartialError('');
    expect((await transcribeWindow(2000)).transcriptState).toBe('failed');
    expect(await app.platform.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});
