import { maxBy } from 'es-toolkit';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import { PENDING_RESPONSE } from '~/dev/fakes/fake-system-recognizer';
import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createTestApp } from '~/dev/testing/create-test-app';
import { advanceCaptureInBackground, readTexts, SAMPLE_TEXTS, startStalledJob, waitForTexts } from '~/dev/testing/transcription-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { RecognitionError } from '~/platform/speech-recognizer';
import { settingsChanged } from '~/store/settings-slice';
import { watchState } from '~/store/watch-state';
import { LIVE_POLL_INTERVAL_MS } from './pipeline/audio-sources';

/** At these times the last sample line has just ended, so its window is still open. */
const THREE_LINES_MS = 12_000;
const EIGHT_LINES_MS = 39_000;

let app;

beforeEach(async () => {
    app = await createTestApp({ configure: platform => platform.clock.freeze() });
});

async function captureSampleLines() {
    await app.capture.startRecording();
    advanceCaptureInBackground(app, THREE_LINES_MS);
    return app.store.getState().capture.recordingId;
}

const getSampleTexts = lineCount => SAMPLE_CONVERSATION.lines.slice(0, lineCount).map(line => line.text);
const waitForSegmentCount = (recordingId, count) => waitUntil(async () => (await readTexts(app, recordingId)).length >= count);
const waitForLiveStatus = status => waitUntil(() => app.transcription.liveState.getValue()?.status === status);

function advanceUntilRequestCount(requestCount) {
    return waitUntil(() => {
        app.platform.clock.advance(LIVE_POLL_INTERVAL_MS);
        return app.platform.systemRecognizer.requests.length >= requestCount;
    });
}

async function pauseAndFlushWindow(recordingId) {
    await app.capture.pauseRecording();
    await waitForSegmentCount(recordingId, 2);
    await advanceUntilRequestCount(3);
    await waitForSegmentCount(recordingId, 3);
}

async function selectModel(modelId) {
    await addReadyModel(app, modelId);
    app.store.dispatch(settingsChanged({ engine: 'model', modelId }));
}

test('continues from the live checkpoint through queued, running and done at Stop', async () => {
    const recordingId = await captureSampleLines();
    await waitForSegmentCount(recordingId, 2);
    const states = [];
    watchState(
        app.store,
        state => state.recordings.entities[recordingId].transcriptState,
        state => states.push(state),
    );
    await app.capture.stopRecording();
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    expect(states).toEqual(['queued', 'running', 'done']);
    expect(app.platform.systemRecognizer.requests).toHaveLength(3);
});

test('finishes the window that is in progress at Stop', async () => {
    const { systemRecognizer } = app.platform;
    systemRecognizer.queueResponses(request => app.capture.stopRecording().then(() => systemRecognizer.recognizeAudio(request)));
    expect(await waitForTexts(app, await captureSampleLines())).toEqual(SAMPLE_TEXTS);
    expect(systemRecognizer.requests).toHaveLength(3);
});

test('transcribes the open window at a pause, and continues after it', async () => {
    const recordingId = await captureSampleLines();
    await pauseAndFlushWindow(recordingId);
    await app.capture.resumeRecording();
    await advanceUntilRequestCount(4);
    await waitForSegmentCount(recordingId, 4);
    expect((await readTexts(app, recordingId)).slice(0, 4)).toEqual(getSampleTexts(4));
});

test('holds no wake lock and no temporary file while the capture is paused', async () => {
    await pauseAndFlushWindow(await captureSampleLines());
    await waitUntil(() => !app.platform.systemUi.isScreenKeptAwake);
    expect(await app.platform.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('catches up after time in the background', async () => {
    await app.capture.startRecording();
    app.platform.lifecycle.setForeground(false);
    app.platform.clock.advance(EIGHT_LINES_MS);
    const { recordingId } = app.store.getState().capture;
    expect(await readTexts(app, recordingId)).toEqual([]);
    app.platform.lifecycle.setForeground(true);
    await waitForSegmentCount(recordingId, 7);
    expect(await readTexts(app, recordingId)).toEqual(getSampleTexts(7));
});

test('loses and repeats no line around a call that arrives in the background', async () => {
    const { lifecycle, recorder } = app.platform;
    const recordingId = await captureSampleLines();
    await waitForSegmentCount(recordingId, 1);
    lifecycle.setForeground(false);
    recorder.endPart('interrupted');
    await waitUntil(() => app.store.getState().capture.status === 'paused');
    lifecycle.setForeground(true);
    await app.capture.resumeRecording();
    advanceCaptureInBackground(app, EIGHT_LINES_MS - THREE_LINES_MS);
    await waitForSegmentCount(recordingId, 5);
    await app.capture.stopRecording();
    expect(await waitForTexts(app, recordingId)).toEqual(getSampleTexts(8));
});

test('continues from the live checkpoint after a crash during the capture', async () => {
    const recordingId = await captureSampleLines();
    await waitForSegmentCount(recordingId, 2);
    await app.persistence.waitForCommit();
    await app.restart();
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    expect(app.platform.systemRecognizer.requests).toHaveLength(1);
});

test.each([true, false])('suspends another job until Stop when isLiveTranscriptEnabled is %s', async isLiveTranscriptEnabled => {
    app.store.dispatch(settingsChanged({ isLiveTranscriptEnabled }));
    const { recordingId, request } = await startStalledJob(app);
    await app.capture.startRecording();
    expect(request.signal.aborted).toBe(true);
    expect(app.getRecording(recordingId).transcriptState).toBe('queued');
    await app.capture.stopRecording();
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
});

test('saves all audio at Stop while the recognizer hangs', async () => {
    app.platform.systemRecognizer.defaultResponse = PENDING_RESPONSE;
    const recordingId = await captureSampleLines();
    await waitUntil(() => app.platform.systemRecognizer.requests.length > 0);
    await app.capture.stopRecording();
    expect(app.getRecording(recordingId)).toMatchObject({ recState: 'saved', durationMs: expect.closeTo(THREE_LINES_MS, -2) });
});

test('transcribes after Stop when the live job has failed', async () => {
    app.platform.systemRecognizer.queueResponses(new RecognitionError('permission-denied', 'not-allowed'));
    const recordingId = await captureSampleLines();
    await waitForLiveStatus('failed');
    expect(app.store.getState().capture.status).toBe('recording');
    await app.capture.stopRecording();
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
});

test('keeps the model loaded from the live job to the job after Stop', async () => {
    await selectModel('whisper-base');
    const recordingId = await captureSampleLines();
    await waitForSegmentCount(recordingId, 2);
    await app.capture.stopRecording();
    await waitForTexts(app, recordingId);
    expect(app.platform.modelRuntime.modelEvents.filter(event => event.type === 'load')).toHaveLength(1);
});

test('runs no live job on a system recognizer that can take the microphone', async () => {
    app.platform.systemRecognizer.canRunDuringCapture = false;
    await captureSampleLines();
    await waitForLiveStatus('unsupported');
    expect(app.platform.systemRecognizer.requests).toEqual([]);
});

test('runs no live job on a model that could exhaust memory', async () => {
    await selectModel(maxBy(app.platform.modelCatalog, model => model.weightBytes).id);
    await captureSampleLines();
    await waitForLiveStatus('unsupported');
    expect(app.platform.modelRuntime.modelEvents).toEqual([]);
});

test('runs no live job when isLiveTranscriptEnabled is false', async () => {
    app.store.dispatch(settingsChanged({ isLiveTranscriptEnabled: false }));
    const recordingId = await captureSampleLines();
    await app.capture.stopRecording();
    await waitForTexts(app, recordingId);
    expect(app.transcription.liveState.getValue()).toBeNull();
});
