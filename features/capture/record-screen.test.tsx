import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createCaptureApp, getBookmarkOffsets, getCaptureState, recordAudio } from '~/dev/testing/capture-fixtures';
import type { TestApp } from '~/dev/testing/create-test-app';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';

async function renderRecordScreen(prepareApp?: (app: TestApp) => unknown, url = '/record') {
    const app = await createCaptureApp();
    await prepareApp?.(app);
    renderApp(app, url);
    return app;
}

async function renderRunningCapture(url = '/record') {
    const app = await renderRecordScreen(preparedApp => recordAudio(preparedApp, 5100), url);
    await screen.findByRole('button', { name: 'Mark' });
    return { app, recordingId: getCaptureState(app).recordingId! };
}

describe('idle', () => {
    test('starts recording with one tap', async () => {
        const app = await renderRecordScreen();

        await pressControl('button', 'Start recording');
        await screen.findByRole('button', { name: 'Stop' });

        expect(app.platform.recorder.getStatus().isRecording).toBe(true);
    });

    test('replaces the record button with a link to the system settings when the microphone is denied', async () => {
        const app = await renderRecordScreen(({ platform }) => (platform.permissions.microphoneStatus = 'denied'));

        await pressControl('button', 'Open Settings');

        expect(app.platform.permissions.settingsOpenCount).toBe(1);
        expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
    });

    test('shows the record button when the user returns with the permission granted', async () => {
        const { platform } = await renderRecordScreen(app => (app.platform.permissions.microphoneStatus = 'denied'));
        await screen.findByText('Microphone is off');

        platform.lifecycle.setForeground(false);
        platform.permissions.microphoneStatus = 'granted';
        platform.lifecycle.setForeground(true);

        expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
    });

    test('shows the required and the free space below 200 MB', async () => {
        await renderRecordScreen(({ platform }) => (platform.files.freeBytes = 150_000_000));

        expect(await screen.findByText(/needs 200 MB of free space, and this phone has 150 MB/)).toBeOnTheScreen();
    });

    test('offers Retry after a failed start', async () => {
        const app = await renderRecordScreen(({ platform }) => (platform.recorder.startError = new Error('Microphone is busy')));
        await pressControl('button', 'Start recording');
        await screen.findByText(app.i18n.t('captureProblem.startFailed'));

        app.platform.recorder.startError = null;
        await pressControl('button', 'Retry');

        expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    });
});

describe('running capture', () => {
    test('shows the elapsed time', async () => {
        const { app } = await renderRunningCapture();

        act(() => app.platform.clock.advance(2000));

        expect(screen.getByRole('timer')).toHaveTextContent('00:07');
    });

    test('counts the bookmarks on the Mark button', async () => {
        await renderRunningCapture();

        await pressControl('button', 'Mark');
        await pressControl('button', 'Mark');

        expect(screen.getByRole('button', { name: 'Mark' })).toHaveTextContent(/2$/);
    });

    test('replaces Pause and Mark with Resume while paused', async () => {
        await renderRunningCapture();

        await pressControl('button', 'Pause');

        expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^(Pause|Mark)$/ })).toBeNull();
    });

    test('shows how much is saved after a call', async () => {
        const { app } = await renderRunningCapture();

        app.platform.recorder.endPart('interrupted');

        expect(await screen.findByText('Paused for a call. Everything up to 00:05 is saved.')).toBeOnTheScreen();
    });

    test('continues the same recording on Retry', async () => {
        const { app, recordingId } = await renderRunningCapture();
        app.platform.recorder.endPart('error');

        await pressControl('button', 'Retry');
        await screen.findByRole('button', { name: 'Pause' });

        expect(getCaptureState(app).recordingId).toBe(recordingId);
    });

    test('opens the recording on Stop', async () => {
        const { recordingId } = await renderRunningCapture();

        await pressControl('button', 'Stop');
        await screen.findByTestId('recording-title');

        expect(screen).toHavePathname(`/recording/${recordingId}`);
    });

    test('lists audio that could not be merged until Retry saves it', async () => {
        const { app, recordingId } = await renderRunningCapture();
        app.platform.files.isDiskFull = true;
        await pressControl('button', 'Stop');
        await screen.findByText(/The audio is safe, but there is no room/);

        app.platform.files.isDiskFull = false;
        await pressControl('button', 'Retry');
        await screen.findByText('A recording was recovered and is in your library.');

        expect(app.getRecording(recordingId).recState).toBe('saved');
    });
});

test('announces the start and the stop to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await renderRecordScreen();

    await pressControl('button', 'Start recording');
    await pressControl('button', 'Stop');
    await screen.findByRole('button', { name: 'Start recording' });

    expect(announce.mock.calls.slice(0, 2)).toEqual([['Recording started'], ['Recording stopped']]);
});

describe('recording bar', () => {
    test('leads back from a screen above the tabs', async () => {
        await renderRunningCapture('/recently-deleted');

        await pressControl('button', /Return to the recording/);
        await screen.findByRole('button', { name: 'Stop' });

        expect(screen).toHavePathname('/record');
    });

    test('adds a bookmark from the library', async () => {
        const { app, recordingId } = await renderRunningCapture('/');

        await pressControl('button', 'Mark');

        expect(getBookmarkOffsets(app, recordingId)).toEqual([5100]);
    });
});

describe('entry points', () => {
    test('a launch from the app icon shortcut starts recording', async () => {
        await renderRecordScreen(({ platform }) => platform.recordShortcut.activateShortcut(), '/');

        expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    });

    test('a link does not start the microphone', async () => {
        const app = await renderRecordScreen(undefined, '/record?start=true&autostart=1&action=record');
        await screen.findByText(/room for/);

        expect(getCaptureState(app).status).toBe('idle');
    });
});
