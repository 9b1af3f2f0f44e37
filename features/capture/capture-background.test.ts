import { createCaptureApp, getCaptureState, recordAudio, restartAndRecover } from '~/dev/testing/capture-fixtures';
import type { TestApp } from '~/dev/testing/create-test-app';
import { waitUntil } from '~/dev/testing/wait-until';

async function recordInBackground() {
    const app = await createCaptureApp();
    await recordAudio(app, 0);
    app.platform.lifecycle.setForeground(false);
    app.platform.clock.advance(2000);
    return app;
}

describe('while timers are suspended', () => {
    test.each([
        ['noSound', ({ platform }: TestApp) => (platform.recorder.isSilenced = true)],
        ['stalled', ({ platform }: TestApp) => (platform.recorder.isStalled = true)],
        ['lowStorage', ({ platform }: TestApp) => (platform.files.freeBytes = 40_000_000)],
    ] as const)('posts the warning %s', async (messageKey, injectFault) => {
        const app = await recordInBackground();

        injectFault(app);
        const notification = await waitUntil(() => {
            app.platform.clock.advance(1000);
            return app.platform.notifier.notifications[0];
        });

        expect(notification.body).toBe(app.i18n.t(`captureProblem.${messageKey}`));
    });

    test('fails the capture and posts a notification when the recorder does not report a full disk', async () => {
        const app = await recordInBackground();

        app.platform.recorder.reportsWriteErrors = false;
        app.platform.files.isDiskFull = true;
        await waitUntil(() => {
            app.platform.clock.advance(1000);
            return getCaptureState(app).status === 'failed';
        });

        expect(getCaptureState(app).problem).toBe('storage-full');
        expect(app.platform.notifier.notifications.at(-1)?.title).toBe(app.i18n.t('captureNotification.paused'));
    });
});

test('a merge that is suspended in the background continues in the foreground without a second merge', async () => {
    const app = await createCaptureApp();
    const recordingId = await recordAudio(app, 2000);
    const { partContainer, lifecycle } = app.platform;
    const { mergeParts } = partContainer;
    partContainer.mergeParts = jest.fn(async (partPaths, outputPath) => {
        lifecycle.setForeground(false);
        app.platform.clock.advance(3_600_000);
        lifecycle.setForeground(true);
        await mergeParts(partPaths, outputPath);
    });

    await app.capture.stopRecording();
    await app.persistence.waitForCommit();

    expect(partContainer.mergeParts).toHaveBeenCalledTimes(1);
    expect(await restartAndRecover(app)).toMatchObject([{ id: recordingId, recState: 'saved', durationMs: expect.closeTo(2000, -2) }]);
});
