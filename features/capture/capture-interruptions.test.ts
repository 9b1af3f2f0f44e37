import { createCaptureApp, getBookmarkOffsets, getCaptureState, recordAudio, waitForStatus } from '~/dev/testing/capture-fixtures';
import type { TestApp } from '~/dev/testing/create-test-app';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectAllRecordings } from '~/store/recordings-slice';

async function resumeAndStop(app: TestApp, durationMs: number) {
    await app.capture.resumeRecording();
    app.platform.clock.advance(durationMs);
    await app.capture.stopRecording();
    return selectAllRecordings(app.store.getState());
}

test.each(['interrupted', 'paused', 'error'] as const)('posts a notification when a part ends in the background as %s', async reason => {
    const app = await createCaptureApp();
    await recordAudio(app, 2000);
    app.platform.lifecycle.setForeground(false);

    app.platform.recorder.endPart(reason);

    expect(await waitUntil(() => app.platform.notifier.notifications[0])).toMatchObject({ title: 'Recording paused' });
});

describe('phone call', () => {
    test('pauses the capture', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);

        app.platform.recorder.endPart('interrupted');
        await waitForStatus(app, 'paused');

        expect(getCaptureState(app).problem).toBe('interrupted');
    });

    test('is stored at its offset, with the audio on both sides', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 0);
        app.platform.lifecycle.setForeground(false);
        app.platform.clock.advance(2000);

        app.platform.recorder.endPart('interrupted');
        app.platform.lifecycle.setForeground(true);

        expect(await resumeAndStop(app, 1000)).toMatchObject([
            { durationMs: expect.closeTo(3000, -2), interruptions: [{ cause: 'call', offsetMs: expect.closeTo(2000, -2) }] },
        ]);
    });

    test('has its notification dismissed on resume', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);
        app.platform.recorder.endPart('interrupted');

        await app.capture.resumeRecording();

        expect(app.platform.notifier.notifications).toEqual([]);
    });

    test('does not pause a part that was opened after it', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 1000);

        const commands = [app.capture.pauseRecording(), app.capture.resumeRecording()];
        app.platform.recorder.endPart('interrupted');
        await Promise.all(commands);

        expect(await resumeAndStop(app, 1000)).toMatchObject([{ interruptions: [] }]);
    });

    test('is detected when the recorder stops without an event', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 500);

        await app.platform.recorder.stopPart();
        app.platform.clock.advance(1000);

        expect(await waitUntil(() => getCaptureState(app).problem)).toBe('interrupted');
    });
});

describe('recorder error', () => {
    test('keeps partial audio of at least 1000 ms, and Retry continues in a new part', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 1100);

        app.platform.recorder.endPart('error');
        await waitForStatus(app, 'failed');

        expect(await resumeAndStop(app, 1000)).toMatchObject([
            { durationMs: expect.closeTo(2100, -2), interruptions: [{ cause: 'error', offsetMs: expect.closeTo(1100, -2) }] },
        ]);
    });

    test('discards partial audio below 1000 ms', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 900);

        app.platform.recorder.endPart('error');
        await waitForStatus(app, 'failed');

        expect(selectAllRecordings(app.store.getState())).toEqual([]);
    });

    test('allows Stop to save the partial audio', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 2000);

        app.platform.recorder.endPart('error');

        expect(await app.capture.stopRecording()).toBe(recordingId);
    });

    test('at the start releases the audio session', async () => {
        const app = await createCaptureApp();
        app.platform.recorder.startError = new Error('Microphone is busy');

        await app.capture.startRecording();

        expect(getCaptureState(app)).toMatchObject({ status: 'failed', recordingId: null });
        expect(app.audioSession.isHeldByCapture.getValue()).toBe(false);
    });

    test('in setAudioMode leaves no unsaved capture', async () => {
        const app = await createCaptureApp({ overrides: { setAudioMode: () => Promise.reject(new Error('Session is in use')) } });

        await app.capture.startRecording();

        expect(getCaptureState(app).status).toBe('failed');
        expect(getCaptureState(app).unsavedCaptures).toEqual({});
    });

    test('at the start allows another start', async () => {
        const app = await createCaptureApp();
        app.platform.recorder.startError = new Error('Microphone is busy');
        await app.capture.startRecording();
        app.platform.recorder.startError = null;

        await app.capture.startRecording();

        expect(getCaptureState(app)).toMatchObject({ status: 'recording', problem: null });
    });

    test('on resume keeps the earlier audio', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);
        await app.capture.pauseRecording();

        app.platform.recorder.startError = new Error('Microphone is busy');

        expect(await resumeAndStop(app, 1000)).toMatchObject([{ recState: 'saved', durationMs: expect.closeTo(2000, -2) }]);
    });
});

describe('change of sample rate', () => {
    async function recordWithHeadset(app: TestApp) {
        await recordAudio(app, 2000);
        await app.capture.pauseRecording();
        app.platform.recorder.connectHeadset();
        await app.capture.resumeRecording();
        app.platform.clock.advance(1000);
        app.capture.addBookmark();
        app.platform.clock.advance(2200);
        await app.capture.stopRecording();
        return selectAllRecordings(app.store.getState());
    }

    test('saves one recording per rate, each with its own duration', async () => {
        const app = await createCaptureApp();

        const recordings = await recordWithHeadset(app);

        const durationsMs = await Promise.all(recordings.map(({ audioPath }) => app.platform.decoder.readDurationMs(audioPath!)));
        expect(durationsMs).toEqual([expect.closeTo(2000, -2.5), expect.closeTo(3200, -2.5)]);
    });

    test('moves a bookmark to the recording that contains it', async () => {
        const app = await createCaptureApp();

        const recordings = await recordWithHeadset(app);

        expect(recordings.map(({ id }) => getBookmarkOffsets(app, id))).toEqual([[], [1000]]);
    });

    test('is explained in a notice', async () => {
        const app = await createCaptureApp();

        await recordWithHeadset(app);

        expect(getNoticeMessages(app)).toEqual([expect.stringContaining('separate recordings')]);
    });

    test('keeps every recording local-only', async () => {
        const app = await createCaptureApp();
        await app.capture.setLocalOnly(true);

        expect(await recordWithHeadset(app)).toMatchObject([{ isLocalOnly: true }, { isLocalOnly: true }]);
    });
});

describe('warning', () => {
    test.each([
        ['no-sound', (app: TestApp) => (app.platform.recorder.isSilenced = true)],
        ['stalled', (app: TestApp) => (app.platform.recorder.isStalled = true)],
        ['low-storage', (app: TestApp) => (app.platform.files.freeBytes = 40_000_000)],
    ])('%s is shown with one vibration while the capture continues', async (expectedProblem, injectFault) => {
        const app = await createCaptureApp();
        await recordAudio(app, 0);

        injectFault(app);
        app.platform.clock.advance(12_000);
        await waitUntil(() => getCaptureState(app).problem);

        expect(getCaptureState(app)).toMatchObject({ status: 'recording', problem: expectedProblem });
        expect(app.platform.haptics.patterns).toEqual(['start', 'warning']);
    });

    test('no-sound does not replace another warning before 10 s of silence', async () => {
        const app = await createCaptureApp();
        app.platform.recorder.isSilenced = true;
        await recordAudio(app, 0);

        app.platform.files.freeBytes = 40_000_000;
        app.platform.clock.advance(9500);

        expect(await waitUntil(() => getCaptureState(app).problem)).toBe('low-storage');
    });

    test('is cleared when sound returns', async () => {
        const app = await createCaptureApp();
        app.platform.recorder.isSilenced = true;
        await recordAudio(app, 11_000);
        await waitUntil(() => getCaptureState(app).problem === 'no-sound');

        app.platform.recorder.isSilenced = false;
        app.platform.clock.advance(1000);
        await waitUntil(() => getCaptureState(app).problem === null);

        expect(app.platform.notifier.notifications).toEqual([]);
    });
});
