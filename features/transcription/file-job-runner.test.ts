import { createTestApp } from '~/dev/testing/create-test-app';
import {
    queueRecording,
    readTexts,
    SAMPLE_TEXTS,
    stallAfterRequests,
    startStalledJob,
    waitForTexts,
    waitForTranscriptState,
} from '~/dev/testing/transcription-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { AudioDecodeError } from '~/platform/audio-decoder';
import { RecognitionError } from '~/platform/speech-recognizer';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

/** Calls injectFault during the second window. */
function queueRecordingWithFault(injectFault) {
    const { systemRecognizer } = app.platform;
    systemRecognizer.queueResponses(systemRecognizer.defaultResponse, request => {
        injectFault();
        return systemRecognizer.recognizeAudio(request);
    });
    return queueRecording(app);
}

describe('process termination', () => {
    async function restartAndStall(completedRequestCount) {
        let stalledRequest;
        await app.restart({
            configure: platform => void (stalledRequest = stallAfterRequests(platform.systemRecognizer, completedRequestCount)),
        });
        await stalledRequest;
        await app.persistence.waitForCommit();
    }

    test('resumes from the checkpoint', async () => {
        const { recordingId } = await startStalledJob(app);
        await app.restart();
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
        expect(app.platform.systemRecognizer.requests).toHaveLength(2);
    });

    test('fails after two crashes at one checkpoint, and completes on retry', async () => {
        const { recordingId } = await startStalledJob(app);
        await restartAndStall(0);
        await app.restart();
        expect(app.store.getState().app.startupState).toBe('ready');
        expect(app.getRecording(recordingId)).toMatchObject({ transcriptState: 'failed', transcriptError: 'repeated-crash' });
        await app.transcription.queueRecording(recordingId);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('continues after two crashes at different checkpoints', async () => {
        const { recordingId } = await startStalledJob(app);
        await restartAndStall(1);
        await app.restart();
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('does not count a termination in the background as a crash', async () => {
        const { recordingId } = await startStalledJob(app);
        await restartAndStall(0);
        app.platform.lifecycle.setForeground(false);
        await app.persistence.waitForCommit();
        await app.restart();
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });
});

describe('storage faults', () => {
    const waitForCommitRecovery = () => waitUntil(() => !app.store.getState().app.hasCommitFailed);

    test('fails with storage-full on a full disk, and completes on retry', async () => {
        const recordingId = await queueRecordingWithFault(() => (app.platform.files.isDiskFull = true));
        expect((await waitForTranscriptState(app, recordingId, 'failed')).transcriptError).toBe('storage-full');
        app.platform.files.isDiskFull = false;
        await waitForCommitRecovery();
        await app.transcription.queueRecording(recordingId);
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('reports a failing database write, and saves every segment once writes succeed', async () => {
        const recordingId = await queueRecordingWithFault(() => (app.platform.sqlite.writeError = new Error('SQLITE_IOERR')));
        await waitForTranscriptState(app, recordingId, 'done');
        expect(app.store.getState().app.hasCommitFailed).toBe(true);
        app.platform.sqlite.writeError = null;
        await waitForCommitRecovery();
        await app.restart();
        expect(await readTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    });

    test('repeats only the uncommitted windows after a termination with failing database writes', async () => {
        const recordingId = await queueRecordingWithFault(() => (app.platform.sqlite.writeError = new Error('SQLITE_IOERR')));
        await waitForTranscriptState(app, recordingId, 'done');
        await app.restart();
        expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
        expect(app.platform.systemRecognizer.requests).toHaveLength(2);
    });

    test('runs no inference when the state running cannot be committed', async () => {
        const recordingId = await queueRecording(app, { transcriptState: 'none' });
        app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
        await app.transcription.queueRecording(recordingId);
        expect((await waitForTranscriptState(app, recordingId, 'failed')).transcriptError).toBe('storage-full');
        expect(app.platform.systemRecognizer.requests).toEqual([]);
    });
});

test('fails with audio-unreadable when the file is missing', async () => {
    const recordingId = await queueRecording(app, { audioPath: 'audio/missing.m4a' });
    expect((await waitForTranscriptState(app, recordingId, 'failed')).transcriptError).toBe('audio-unreadable');
});

test('transcribes the speech before a decoder error', async () => {
    const { decoder } = app.platform;
    const decodeFile = decoder.decodeFile.bind(decoder);
    decoder.decodeFile = async request => {
        await decodeFile({ ...request, endMs: 6500 });
        throw new AudioDecodeError('decode-failed', 'Invalid frame at 6500 ms');
    };
    const recordingId = await queueRecording(app);
    await waitForTranscriptState(app, recordingId, 'failed');
    expect(await readTexts(app, recordingId)).toEqual(SAMPLE_TEXTS.slice(0, 2));
});

test('requeues a job that lacked the microphone permission once it is granted in the system settings', async () => {
    const { permissions, lifecycle, systemRecognizer } = app.platform;
    permissions.microphoneStatus = 'denied';
    systemRecognizer.queueResponses(new RecognitionError('permission-denied', 'not-allowed'));
    const recordingId = await queueRecording(app);
    expect((await waitForTranscriptState(app, recordingId, 'failed')).transcriptError).toBe('permission-denied');
    lifecycle.setForeground(false);
    permissions.microphoneStatus = 'granted';
    lifecycle.setForeground(true);
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
});
