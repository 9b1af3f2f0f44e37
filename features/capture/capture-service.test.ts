import {
    createCaptureApp,
    getBookmarkOffsets,
    getCaptureState,
    listCaptureFiles,
    recordAudio,
    waitForCaptureCleanup,
} from '~/dev/testing/capture-fixtures';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { selectAllRecordings, selectLibraryRecordings } from '~/store/recordings-slice';

describe('start', () => {
    test('adds a recording that the library does not list yet', async () => {
        const app = await createCaptureApp();

        const recordingId = await recordAudio(app, 1000);

        expect(app.getRecording(recordingId).recState).toBe('recording');
        expect(selectLibraryRecordings(app.store.getState())).toEqual([]);
    });

    test('takes the language from the settings', async () => {
        const app = await createCaptureApp({ settings: { transcriptLanguage: 'de-DE' } });

        expect(app.getRecording(await recordAudio(app, 0)).language).toBe('de-DE');
    });

    test('records once the user accepts the microphone prompt', async () => {
        const app = await createCaptureApp();
        app.platform.permissions.microphoneStatus = 'undetermined';

        await app.capture.startRecording();

        expect(getCaptureState(app).status).toBe('recording');
    });

    test('does not record without the microphone permission', async () => {
        const app = await createCaptureApp();
        app.platform.permissions.microphoneStatus = 'denied';

        await app.capture.startRecording();

        expect(getCaptureState(app)).toMatchObject({ status: 'idle', microphonePermission: 'denied' });
    });

    test.each([
        [199_999_999, 'idle'],
        [200_000_000, 'recording'],
    ])('with %d free bytes ends in status %s', async (freeBytes, expectedStatus) => {
        const app = await createCaptureApp();
        app.platform.files.freeBytes = freeBytes;

        await app.capture.startRecording();

        expect(getCaptureState(app).status).toBe(expectedStatus);
    });

    test('records while the notification prompt is unanswered', async () => {
        const app = await createCaptureApp();
        app.platform.notifier.requestPermission = () => new Promise(() => {});

        await app.capture.startRecording();

        expect(app.platform.recorder.getStatus().isRecording).toBe(true);
    });

    test('releases the player and its lock-screen controls', async () => {
        const app = await createCaptureApp();
        await app.platform.player.loadFile((await app.addRecording()).audioPath!);
        app.platform.player.showLockScreenControls('Interview');

        await app.capture.startRecording();

        expect(app.platform.player).toMatchObject({ loadedPath: null, lockScreenTitle: null });
    });
});

describe('default title', () => {
    test.each([
        [4, 'Night recording, Jan 8'],
        [5, 'Morning recording, Jan 8'],
        [12, 'Afternoon recording, Jan 8'],
        [18, 'Evening recording, Jan 8'],
    ])('at hour %d is "%s"', async (hour, expectedTitle) => {
        const app = await createCaptureApp();
        app.platform.clock.setEpochMs(new Date(2027, 0, 8, hour).getTime());

        expect(app.getRecording(await recordAudio(app, 0)).title).toBe(expectedTitle);
    });

    test('gets a number when another recording has the same title', async () => {
        const app = await createCaptureApp();
        app.platform.clock.setEpochMs(new Date(2027, 0, 8, 9).getTime());
        await app.addRecording({ title: 'Morning recording, Jan 8' });

        expect(app.getRecording(await recordAudio(app, 0)).title).toBe('Morning recording, Jan 8 (2)');
    });
});

describe('stop', () => {
    test('saves a decodable file of the recorded duration', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 3000);

        const recording = app.getRecording((await app.capture.stopRecording())!);

        expect(recording).toMatchObject({ recState: 'saved', durationMs: expect.closeTo(3000, -2), interruptions: [] });
        expect(await app.platform.decoder.readDurationMs(recording.audioPath!)).toBeCloseTo(recording.durationMs, -2);
    });

    test('deletes the parts and the manifest', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 1000);

        await app.capture.stopRecording();
        await waitForCaptureCleanup(app);

        expect(await listCaptureFiles(app)).toEqual([]);
    });

    test('returns the audio session to playback', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 1000);

        await app.capture.stopRecording();

        expect(app.platform.recorder.audioModes).toEqual(['recording', 'playback']);
    });

    test('keeps a recording shorter than 1000 ms', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 400);

        expect(await app.capture.stopRecording()).toBe(recordingId);
    });

    test('reports a capture without audio instead of saving it', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 0);

        await app.capture.stopRecording();

        expect(selectAllRecordings(app.store.getState())).toEqual([]);
        expect(getNoticeMessages(app)).toEqual([app.i18n.t('captureProblem.nothingRecorded')]);
    });

    test('saves and commits in the background, where timers are suspended', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 10_000);
        app.platform.lifecycle.setForeground(false);
        app.platform.clock.advance(30_000);

        await app.capture.stopRecording();
        await waitForCaptureCleanup(app);
        await app.restart();

        expect(app.getRecording(recordingId)).toMatchObject({ recState: 'saved', durationMs: expect.closeTo(40_000, -2) });
    });
});

describe('pause', () => {
    test('excludes the paused time from the elapsed time', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);

        await app.capture.pauseRecording();
        app.platform.clock.advance(5000);
        await app.capture.resumeRecording();
        app.platform.clock.advance(1000);

        expect(app.capture.meter.getValue().elapsedMs).toBeCloseTo(3000, -2);
    });

    test('keeps the duration and bookmarks aligned with the audio over 50 cycles', async () => {
        const app = await createCaptureApp();
        const { clock, recorder } = app.platform;
        const recordingId = await recordAudio(app, 0);
        const expectedOffsetsMs: number[] = [];

        for (let cycleIndex = 0; cycleIndex < 50; cycleIndex++) {
            expectedOffsetsMs.push(Math.round(recorder.writtenDurationMs + 60));
            clock.advance(60);
            app.capture.addBookmark();
            clock.advance(75);
            await app.capture.pauseRecording();
            await app.capture.resumeRecording();
        }
        await app.capture.stopRecording();

        expect(app.getRecording(recordingId).durationMs).toBe(Math.round(recorder.writtenDurationMs));
        expect(getBookmarkOffsets(app, recordingId)).toEqual(expectedOffsetsMs);
    });
});

describe('bookmark', () => {
    test('plays the mark haptic', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 1000);

        app.capture.addBookmark();

        expect(app.platform.haptics.patterns).toEqual(['start', 'mark']);
    });

    test('is ignored while paused', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 1000);
        await app.capture.pauseRecording();

        app.capture.addBookmark();

        expect(getBookmarkOffsets(app, recordingId)).toEqual([]);
    });
});

test('a double tap on every control produces one recording', async () => {
    const { capture, platform, store } = await createCaptureApp();

    await Promise.all([capture.startRecording(), capture.startRecording()]);
    platform.clock.advance(1000);
    await Promise.all([capture.pauseRecording(), capture.pauseRecording()]);
    await Promise.all([capture.resumeRecording(), capture.resumeRecording()]);
    platform.clock.advance(1000);
    await Promise.all([capture.stopRecording(), capture.stopRecording()]);

    expect(selectAllRecordings(store.getState())).toMatchObject([{ recState: 'saved', durationMs: expect.closeTo(2000, -2) }]);
});

test('a second startApp call leaves the running capture untouched', async () => {
    const app = await createCaptureApp();
    await recordAudio(app, 1000);

    await app.startApp();
    app.platform.clock.advance(1000);
    await app.capture.stopRecording();

    expect(selectAllRecordings(app.store.getState())).toMatchObject([{ durationMs: expect.closeTo(2000, -2), interruptions: [] }]);
});
