import { noop, sum } from 'es-toolkit';
import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createTestApp } from '~/dev/testing/create-test-app';
import {
    createSyllables,
    queueRecording,
    SAMPLE_TEXTS,
    startStalledJob,
    waitForTexts,
    waitForTranscriptState,
} from '~/dev/testing/transcription-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { RecognitionError } from '~/platform/speech-recognizer';

const MODEL_ID = 'whisper-base';
const MODEL_FIELDS = { engine: 'model', modelId: MODEL_ID };
const UNAVAILABLE_ERROR = new RecognitionError('language-unavailable', 'language-not-supported');

let app;

beforeEach(async () => {
    app = await createTestApp();
});

describe('without a model', () => {
    test('fails with needs-model when the system recognizer does not list the language', async () => {
        const recordingId = await queueRecording(app, { language: 'sw' });
        expect((await waitForTranscriptState(app, recordingId, 'failed')).transcriptError).toBe('needs-model');
    });

    test('fails with needs-model when the system recognizer rejects a listed language', async () => {
        app.platform.systemRecognizer.defaultResponse = UNAVAILABLE_ERROR;
        const recordingId = await queueRecording(app);
        expect((await waitForTranscriptState(app, recordingId, 'failed')).transcriptError).toBe('needs-model');
    });

    test('tries a rejected system language again on retry', async () => {
        app.platform.systemRecognizer.queueResponses(UNAVAILABLE_ERROR);
        const recordingId = await queueRecording(app);
        await waitForTranscriptState(app, recordingId, 'failed');
        await app.transcription.queueRecording(recordingId);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('tries a rejected system language again on return to the foreground', async () => {
        app.platform.systemRecognizer.queueResponses(UNAVAILABLE_ERROR);
        const recordingId = await queueRecording(app);
        await waitForTranscriptState(app, recordingId, 'failed');
        app.platform.lifecycle.setForeground(false);
        app.platform.lifecycle.setForeground(true);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('requeues a waiting recording when a model for its language becomes ready', async () => {
        const recordingId = await queueRecording(app, { language: 'sw' });
        await waitForTranscriptState(app, recordingId, 'failed');
        await addReadyModel(app, MODEL_ID);
        expect(await waitForTranscriptState(app, recordingId, 'done')).toMatchObject(MODEL_FIELDS);
    });

    test('requeues a waiting recording when its language pack is installed', async () => {
        await app.restart({ configure: platform => (platform.systemRecognizer.languages = { installed: [], installable: ['en-US'] }) });
        const recordingId = await queueRecording(app);
        await waitForTranscriptState(app, recordingId, 'failed');
        await app.languagePacks.installLanguagePack('en-US');
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });
});

describe('with a ready model', () => {
    beforeEach(() => addReadyModel(app, MODEL_ID));

    test('falls back to the model when the system recognizer rejects the language', async () => {
        app.platform.systemRecognizer.defaultResponse = UNAVAILABLE_ERROR;
        const recordingId = await queueRecording(app);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
        expect(app.getRecording(recordingId)).toMatchObject(MODEL_FIELDS);
    });

    test('runs the model when the system recognizer never lists its languages', async () => {
        const listLanguages = jest.spyOn(app.platform.systemRecognizer, 'listLanguages').mockReturnValue(new Promise(noop));
        const recordingId = await queueRecording(app, MODEL_FIELDS);
        await waitUntil(() => listLanguages.mock.calls.length > 0);
        app.platform.clock.advance(60_000);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('keeps windows within the limit of the model', async () => {
        const { id, maxChunkSeconds } = app.platform.modelCatalog.find(model => model.modelType === 'moonshine_v2');
        await addReadyModel(app, id);
        app.platform.modelRecognizer.defaultResponse = { text: 'word', words: [] };
        await waitForTexts(app, await queueRecording(app, { engine: 'model', modelId: id, audio: createSyllables(25_000) }));
        const durationsMs = app.platform.modelRecognizer.requests.map(request => request.durationMs);
        expect(sum(durationsMs)).toBe(25_000);
        expect(Math.max(...durationsMs)).toBeLessThanOrEqual(maxChunkSeconds * 1000);
    });

    test('loads the model once for consecutive jobs and releases it when the queue is idle', async () => {
        const { lifecycle, modelRuntime } = app.platform;
        lifecycle.setForeground(false);
        const recordingIds = [await queueRecording(app, MODEL_FIELDS), await queueRecording(app, MODEL_FIELDS)];
        lifecycle.setForeground(true);
        for (const recordingId of recordingIds) await waitForTexts(app, recordingId);
        await waitUntil(() => modelRuntime.modelEvents.at(-1).type === 'release');
        expect(modelRuntime.modelEvents.map(event => event.type)).toEqual(['load', 'release']);
    });

    test('continues on the system recognizer when the model is deleted during the job', async () => {
        const { recordingId, request } = await startStalledJob(app, MODEL_FIELDS);
        await app.models.deleteModel(MODEL_ID);
        expect(request.signal.aborted).toBe(true);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('fails with needs-model and runs the next job when the only engine for the language is deleted', async () => {
        const { recordingId } = await startStalledJob(app, { ...MODEL_FIELDS, language: 'sw' });
        const nextRecordingId = await queueRecording(app, { source: 'imported' });
        await app.models.deleteModel(MODEL_ID);
        await waitForTranscriptState(app, nextRecordingId, 'done');
        expect(app.getRecording(recordingId).transcriptError).toBe('needs-model');
    });

    test('holds nativeQueueMutex during a model inference', async () => {
        await startStalledJob(app, MODEL_FIELDS);
        expect(app.nativeQueueMutex.isLocked()).toBe(true);
    });

    test('does not hold nativeQueueMutex for the system recognizer', async () => {
        await startStalledJob(app);
        expect(app.nativeQueueMutex.isLocked()).toBe(false);
    });

    test('does not count the wait for nativeQueueMutex toward the timeout', async () => {
        const releaseMutex = await app.nativeQueueMutex.acquire();
        const runExclusive = jest.spyOn(app.nativeQueueMutex, 'runExclusive');
        const recordingId = await queueRecording(app, MODEL_FIELDS);
        await waitUntil(() => runExclusive.mock.calls.length > 0);
        app.platform.clock.advance(3_600_000);
        // A frozen clock never ends a retry delay, so the job completes only when its first attempt does.
        app.platform.clock.freeze();
        releaseMutex();
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });
});
