import { pairedDeviceSaved } from '~/store/paired-devices-slice';
import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';
import { defineScenario } from './scenario';

// The waveform scrolls only without reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Records until the waveform is full. */
async function recordWithBookmarks(app: AppDriver, { hasLiveTranscript = false } = {}) {
    await app.setConditions({ canRecognizeDuringCapture: hasLiveTranscript });
    await app.navigate('/record');
    await app.getButton('capture.start').click();
    for (const offsetMs of hasLiveTranscript ? [9000, 11_500] : [1500, 3500]) {
        await app.waitForPartDuration(offsetMs);
        await app.getButton('capture.mark').click();
    }
    await app.waitForPartDuration(hasLiveTranscript ? 12_000 : 4200);
}

defineScenario('idle', async ({ app }) => {
    await app.navigate('/record');
    await app.getByText('capture.staysOnPhone').waitFor();
});

defineScenario('permission-denied', async ({ app }) => {
    await app.setConditions({ microphonePermission: 'denied' });
    await app.navigate('/record');
    await app.getButton('actions.openSettings').waitFor();
});

defineScenario('low-storage', async ({ app }) => {
    await app.setConditions({ storage: 'low' });
    await app.navigate('/record');
    await app.getButton('capture.manageStorage').waitFor();
});

defineScenario('recognizer-unavailable', async ({ app }) => {
    await app.setConditions({ languagePack: 'unavailable' });
    await app.launch('/record');
    await app.getByText('capture.staysOnPhone').waitFor();
});

defineScenario('recording', ({ app }) => recordWithBookmarks(app));

defineScenario('recording-live-transcript', ({ app }) => recordWithBookmarks(app, { hasLiveTranscript: true }));

defineScenario('recording-local-only', async ({ app, server }) => {
    const desktop = { id: 'studio', name: 'Studio desktop', publicKey: '', pairedAt: 0, lastSeenAt: 0, ...server.desktop.address };
    await app.dispatch(pairedDeviceSaved({ ...desktop, state: 'admitted', isCodeVerified: true }));
    await recordWithBookmarks(app);
    await app.getByRole('checkbox', 'syncActions.keepLocal').click();
});

defineScenario('recording-reduced-motion', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch();
    await recordWithBookmarks(app);
});

defineScenario('no-sound', async ({ app }) => {
    await app.setConditions({ isMicrophoneSilent: true });
    await recordWithBookmarks(app);
    await app.getByText('captureProblem.noSound').waitFor();
});

defineScenario('paused', async ({ app }) => {
    await recordWithBookmarks(app);
    await app.getButton('capture.pause').click();
    await app.getButton('capture.resume').waitFor();
});

defineScenario('interrupted', async ({ app }) => {
    await recordWithBookmarks(app, { hasLiveTranscript: true });
    await app.endRecorderPart('interrupted');
    await app.getByText('captureProblem.interrupted').waitFor();
});

defineScenario('failed', async ({ app }) => {
    await recordWithBookmarks(app);
    await app.endRecorderPart('error');
    await app.getButton('actions.retry').waitFor();
});

defineScenario('saving', async ({ app }) => {
    await recordWithBookmarks(app);
    await app.evaluate(({ platform }) => void (platform.partContainer.mergeParts = () => new Promise(() => {})));
    await app.getButton('capture.stop').click();
    await app.getByText('capture.addingToLibrary').waitFor();
});

defineScenario('unsaved', async ({ app }) => {
    await recordWithBookmarks(app);
    await app.setConditions({ storage: 'full' });
    await app.getButton('capture.stop').click();
    await app.getByText('captureProblem.noRoomTitle').waitFor();
});

defineScenario('recovered', async ({ app }) => {
    await recordWithBookmarks(app);
    await app.launch();
    await app.getByText('captureProblem.recovered').waitFor();
});

defineScenario('bar-paused', async ({ app }) => {
    await app.loadSampleLibrary();
    await recordWithBookmarks(app);
    await app.navigate('/');
    await app.endRecorderPart('interrupted');
    await app.getButton('capture.resume').waitFor();
});
