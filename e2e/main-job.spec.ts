import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { SAMPLE_RECORDINGS } from '~/dev/samples/sample-recordings';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

/** Covers one block of the recorder, and rounding. */
const AUDIO_TOLERANCE_MS = 100;

async function startRecording(app: AppDriver) {
    await app.launch();
    await app.getByRole('tab', 'tabs.record').tap();
    await app.getButton('capture.start').tap();
    await app.getButton('capture.stop').waitFor();
}

async function stopRecording(app: AppDriver) {
    await app.getButton('capture.stop').tap();
    await app.page.getByTestId('recording-title').waitFor();
    return selectLibraryRecordings(await app.getState())[0];
}

/** Resolves to the range of recorded time in which the tap happened. */
async function tapMarkAfter(app: AppDriver, earliestMs: number) {
    await app.waitForPartDuration(earliestMs);
    await app.getButton('capture.mark').tap();
    return { earliestMs, latestMs: await app.evaluate(({ platform }) => platform.recorder.getStatus().partDurationMs) };
}

test('a fresh install shows the empty library without a sign-in prompt', async ({ app, page }) => {
    await app.launch();

    await expect(page.getByText('No recordings yet')).toBeVisible();
    await expect(page.getByText(/(sign|log)[ -]?(in|up)\b|password/i)).toHaveCount(0);
});

test('a recording of 10 s unlocked and 30 s locked lasts about 40 s and is listed under today', async ({ app, page }) => {
    const testStartMs = performance.now();
    await startRecording(app);
    await app.waitForPartDuration(10_000);

    await app.setConditions({ isLocked: true });
    await app.waitForPartDuration(40_000);
    await app.setConditions({ isLocked: false });
    const recording = await stopRecording(app);

    expect(recording.durationMs).toBeGreaterThanOrEqual(40_000);
    expect(recording.durationMs).toBeLessThan(performance.now() - testStartMs);
    await app.getButton('actions.back').tap();
    await app.getByRole('tab', 'tabs.library').tap();
    await expect(page.getByRole('heading')).toHaveText(['Library', 'Today']);
    await expect(page.getByRole('button', { name: recording.title })).toContainText(/00:4\d/);
});

test('each tap on Mark plays a haptic', async ({ app }) => {
    await startRecording(app);

    await tapMarkAfter(app, 500);
    await tapMarkAfter(app, 1500);

    expect((await app.getDeviceLogs()).haptics).toEqual(['start', 'mark', 'mark']);
});

test('two taps on Mark put two ticks on the scrubber at their offsets', async ({ app, page }) => {
    await startRecording(app);
    const taps = [await tapMarkAfter(app, 1000), await tapMarkAfter(app, 3000)];
    await app.waitForPartDuration(taps[1].latestMs + 1000);

    const { durationMs } = await stopRecording(app);

    const ticks = page.getByTestId('bookmark-tick');
    await expect(ticks).toHaveCount(2);
    const scrubberBox = (await app.getByRole('slider', 'player.position').boundingBox())!;
    for (const [index, { earliestMs, latestMs }] of taps.entries()) {
        const tickX = await ticks.nth(index).evaluate(tick => tick.getBoundingClientRect().x);
        const tickOffsetMs = ((tickX - scrubberBox.x) / scrubberBox.width) * durationMs;
        expect(tickOffsetMs).toBeGreaterThan(earliestMs - AUDIO_TOLERANCE_MS);
        expect(tickOffsetMs).toBeLessThan(latestMs + AUDIO_TOLERANCE_MS);
    }
});

test.describe('without a live transcript', () => {
    test.use({ initialConditions: { canRecognizeDuringCapture: false } });

    test('Stop moves transcriptState through queued, running and done', async ({ app, page }) => {
        await startRecording(app);
        await app.waitForPartDuration(SAMPLE_CONVERSATION.lines[0].endMs);
        const observedStates = await page.evaluateHandle(() => {
            const { store } = window.previewControls!.services;
            const states = new Set<string>();
            store.subscribe(() => {
                const [recording] = Object.values(store.getState().recordings.entities);
                if (recording?.recState === 'saved') states.add(recording.transcriptState);
            });
            return states;
        });

        await stopRecording(app);

        await expect.poll(() => observedStates.evaluate(states => [...states])).toEqual(['queued', 'running', 'done']);
    });
});

test('the transcript shows each spoken line with its timestamp', async ({ app, page }) => {
    const [firstLine, secondLine] = SAMPLE_CONVERSATION.lines;
    await startRecording(app);
    await app.waitForPartDuration(secondLine.endMs);

    await stopRecording(app);

    await expect(page.getByTestId('segment-text')).toContainText([firstLine.text, secondLine.text]);
    await expect(app.getButton('player.playFrom')).toContainText(['00:00', '00:03']);
});

test('a tap on the third segment plays from its startMs', async ({ app, page }) => {
    const { title, sample } = SAMPLE_RECORDINGS.ferryInterview;
    const thirdLine = sample.lines[2];
    await app.launch();
    await app.loadSampleLibrary();
    await page.getByRole('button', { name: title }).tap();

    await page.getByTestId('segment-text').filter({ hasText: thirdLine.text }).tap();

    await expect(app.getButton('player.pause')).toBeVisible();
    await expect.poll(async () => (await app.getDeviceLogs()).seekPositionsMs.at(-1)).toBe(thirdLine.words[0].startMs);
});
