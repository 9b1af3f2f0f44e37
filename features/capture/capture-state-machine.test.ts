import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { AUDIO_DIRECTORY } from '~/data/paths';
import { createCaptureApp, getCaptureState, restartAndRecover, waitForCaptureCleanup } from '~/dev/testing/capture-fixtures';
import type { TestApp } from '~/dev/testing/create-test-app';
import { waitUntil } from '~/dev/testing/wait-until';
import type { PartEndReason } from '~/platform/audio-recorder';
import { selectAllBookmarks } from '~/store/bookmarks-slice';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 15 };
/** Above the duration that a failure may discard. */
const STEP_DURATION_MS = 1250;

function endPart({ platform: { recorder } }: TestApp, reason: PartEndReason) {
    if (recorder.getStatus().isRecording) recorder.endPart(reason);
}

const COMMANDS = {
    start: (app: TestApp) => app.capture.startRecording(),
    pause: (app: TestApp) => app.capture.pauseRecording(),
    resume: (app: TestApp) => app.capture.resumeRecording(),
    stop: (app: TestApp) => app.capture.stopRecording(),
    mark: (app: TestApp) => app.capture.addBookmark(),
    call: (app: TestApp) => endPart(app, 'interrupted'),
    error: (app: TestApp) => endPart(app, 'error'),
    headset: (app: TestApp) => app.platform.recorder.connectHeadset(),
    background: (app: TestApp) => app.platform.lifecycle.setForeground(false),
    foreground: (app: TestApp) => app.platform.lifecycle.setForeground(true),
};

type CommandName = keyof typeof COMMANDS;

const batchArbitrary = fc.array(fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[])), { minLength: 1, maxLength: 4 });
const stepArbitrary = fc.oneof({ arbitrary: batchArbitrary, weight: 9 }, { arbitrary: fc.constant('crash' as const), weight: 1 });

/** Issues the commands concurrently, waits for the service to settle, and lets time pass. */
async function runBatch(app: TestApp, commandNames: CommandName[]) {
    await Promise.all(commandNames.map(name => COMMANDS[name](app)));
    await waitUntil(() => (getCaptureState(app).status === 'recording') === app.platform.recorder.getStatus().isRecording);
    app.platform.clock.advance(STEP_DURATION_MS);
}

test('any sequence of commands holds the audio session exactly while a capture exists', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(batchArbitrary, { minLength: 10, maxLength: 20 }), async batches => {
            const app = await createCaptureApp();
            for (const batch of [['start' as const], ...batches]) {
                await runBatch(app, batch);
                expect(app.audioSession.isHeldByCapture.getValue()).toBe(getCaptureState(app).recordingId !== null);
            }
            app.platform.terminate();
        }),
        PROPERTY_OPTIONS,
    );
});

test('any sequence of commands and crashes saves each written frame and each confirmed bookmark once', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }), async steps => {
            const app = await createCaptureApp();
            const platforms = [app.platform];
            for (const step of [['start' as const], ...steps]) {
                if (step === 'crash') platforms.push((await app.restart()).platform);
                else await runBatch(app, step);
            }
            const recordings = await restartAndRecover(app);
            await waitForCaptureCleanup(app);

            const expectedDurationMs = sumBy(platforms, ({ recorder }) => recorder.writtenDurationMs);
            const markHaptics = platforms.flatMap(({ haptics }) => haptics.patterns).filter(pattern => pattern === 'mark');
            expect(sumBy(recordings, recording => recording.durationMs)).toBeCloseTo(expectedDurationMs, -1);
            expect(selectAllBookmarks(app.store.getState())).toHaveLength(markHaptics.length);
            expect(await app.platform.files.listFiles(AUDIO_DIRECTORY)).toHaveLength(recordings.length);
            app.platform.terminate();
        }),
        PROPERTY_OPTIONS,
    );
});
