import { createTestApp } from '~/dev/testing/create-test-app';
import { queueRecording, readTexts, SAMPLE_TEXTS, startStalledJob, waitForTexts } from '~/dev/testing/transcription-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectAllRecordings } from '~/store/recordings-slice';
import { watchState } from '~/store/watch-state';

let app;
let recognizer;

beforeEach(async () => {
    app = await createTestApp({ configure: platform => platform.systemRecognizer.languages.installed.push('de-DE') });
    recognizer = app.platform.systemRecognizer;
});

function collectValues(selectValue) {
    const values = [];
    watchState(
        app.store,
        state => selectValue(selectAllRecordings(state)),
        value => values.push(value),
    );
    return values;
}

test('moves transcriptState through queued, running and done', async () => {
    const states = collectValues(([recording]) => recording?.transcriptState);
    expect(await waitForTexts(app, await queueRecording(app))).toEqual(SAMPLE_TEXTS);
    expect(states).toEqual(['queued', 'running', 'done']);
});

test('reports segments and progress while the job is running', async () => {
    const { recordingId } = await startStalledJob(app);
    expect(await readTexts(app, recordingId)).toEqual([SAMPLE_TEXTS[0]]);
    expect(app.getRecording(recordingId)).toMatchObject({ transcriptState: 'running', transcriptProgress: expect.closeTo(16, -1) });
});

test('estimates the remaining time from the speed so far', async () => {
    app.platform.clock.freeze();
    recognizer.defaultResponse = request => {
        app.platform.clock.advance(request.durationMs * 2);
        return recognizer.recognizeAudio(request);
    };
    const { recordingId } = await startStalledJob(app);
    const remainingAudioMs = app.getRecording(recordingId).durationMs - recognizer.requests[0].durationMs;
    expect(app.transcription.remainingMs.getValue()).toBe(remainingAudioMs * 2);
});

test('passes the language of the recording with every window', async () => {
    await waitForTexts(app, await queueRecording(app, { language: 'de' }));
    expect(recognizer.requests.map(request => request.language)).toEqual(['de-DE', 'de-DE', 'de-DE']);
});

test('runs one job at a time, a new recording before the imports in their order', async () => {
    const runningTitles = collectValues(recordings =>
        recordings
            .filter(recording => recording.transcriptState === 'running')
            .map(recording => recording.title)
            .join(),
    );
    await startStalledJob(app, { title: 'first import', source: 'imported' });
    const lastRecordingId = await queueRecording(app, { title: 'second import', source: 'imported' });
    await queueRecording(app, { title: 'recording' });
    await waitForTexts(app, lastRecordingId);
    expect(runningTitles.filter(Boolean)).toEqual(['first import', 'recording', 'first import', 'second import']);
});

test('starts a job without a checkpoint after the existing segments', async () => {
    const recordingId = await queueRecording(app, { segments: [{ text: 'Restored.', startMs: 400, endMs: 1500 }] });
    expect(await waitForTexts(app, recordingId)).toEqual(['Restored.', ...SAMPLE_TEXTS.slice(1)]);
});

describe('foreground', () => {
    test('aborts the inference when the app enters the background', async () => {
        const { recordingId, request } = await startStalledJob(app);
        app.platform.lifecycle.setForeground(false);
        expect(request.signal.aborted).toBe(true);
        expect(app.getRecording(recordingId).transcriptState).toBe('queued');
    });

    test('starts a job that was queued in the background on return to the foreground', async () => {
        app.platform.lifecycle.setForeground(false);
        const recordingId = await queueRecording(app);
        await readTexts(app, recordingId);
        expect(app.store.getState().transcriptionJobs.ids).toEqual([]);
        app.platform.lifecycle.setForeground(true);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('keeps the screen awake only while a job runs', async () => {
        const { recordingId } = await startStalledJob(app);
        expect(app.platform.systemUi.isScreenKeptAwake).toBe(true);
        await app.transcription.cancelTranscription(recordingId);
        expect(app.platform.systemUi.isScreenKeptAwake).toBe(false);
    });
});

describe('cancellation and deletion', () => {
    test('keeps the finished segments of a cancelled job', async () => {
        const { recordingId } = await startStalledJob(app);
        await app.transcription.cancelTranscription(recordingId);
        expect(app.getRecording(recordingId).transcriptState).toBe('none');
        expect(await readTexts(app, recordingId)).toEqual([SAMPLE_TEXTS[0]]);
    });

    test('continues a cancelled job from its checkpoint', async () => {
        const { recordingId } = await startStalledJob(app);
        await app.transcription.cancelTranscription(recordingId);
        await app.transcription.queueRecording(recordingId);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
        expect(recognizer.requests).toHaveLength(4);
    });

    test.each(['moveToRecentlyDeleted', 'deletePermanently'])('stops the job and runs the next one after %s', async methodName => {
        const { recordingId, request } = await startStalledJob(app);
        const nextRecordingId = await queueRecording(app, { source: 'imported' });
        await app.deletion[methodName]([recordingId]);
        expect(request.signal.aborted).toBe(true);
        expect(await waitForTexts(app, nextRecordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('continues after a restore from Recently deleted', async () => {
        const { recordingId } = await startStalledJob(app);
        app.deletion.moveToRecentlyDeleted([recordingId]);
        await waitUntil(() => !app.platform.systemUi.isScreenKeptAwake);
        app.deletion.restoreRecordings([recordingId]);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });
});
