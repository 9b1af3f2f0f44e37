import { settingsChanged } from '~/store/settings-slice';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

/** Covers the first line of the sample conversation, "Good morning Jon." */
const FIRST_LINE_DURATION_MS = 3000;
/** One segment a second, so that playback crosses many of them quickly. */
const NUMBERED_SEGMENTS = Array.from({ length: 120 }, (_, index) => ({
    text: `Line ${index}.`,
    startMs: index * 1000,
    endMs: index * 1000 + 900,
}));
/** The fixture starts a segment every 5 s. */
const THREE_HOUR_SEGMENTS = Array.from({ length: 2160 }, (_, index) => `Line ${index}.`);

async function recordFirstLine(app: AppDriver) {
    await app.getByRole('tab', 'tabs.record').click();
    await app.getButton('capture.start').click();
    await app.waitForPartDuration(FIRST_LINE_DURATION_MS);
    await app.getButton('capture.stop').click();
}

function getSegment(app: AppDriver, text: string) {
    return app.page.getByRole('button', { name: text, exact: true });
}

test('applies a corrected word to the next recording', async ({ app }) => {
    await app.launch();
    await recordFirstLine(app);
    await app.longPress(getSegment(app, 'Good morning Jon.').getByText('Jon', { exact: true }));
    await app.getByRole('textbox', 'wordCorrection.field').fill('Joan');
    await app.getButton('actions.save').click();
    await expect(getSegment(app, 'Good morning Joan.')).toBeVisible();
    await app.getButton('actions.back').click();

    await recordFirstLine(app);

    await expect(getSegment(app, 'Good morning Joan.').getByText('Joan', { exact: true })).toHaveCSS('text-decoration-line', 'underline');
});

test('turns a recording into an attributed quote', async ({ app, page }) => {
    async function saveText(text: string) {
        await page.getByRole('dialog').getByRole('textbox').fill(text);
        await app.getButton('actions.save').click();
    }

    await app.launch();
    await recordFirstLine(app);
    await getSegment(app, 'Good morning Jon.').click();
    await page.getByTestId('recording-title').click();
    await saveText('Harbor interview');
    await app.getButton('common.speaker').first().click();
    await app.getButton('speakers.rename').click();
    await saveText('Ana');
    await page.getByRole('radio', { name: 'Ana' }).click();
    await app.longPress(app.getButton('player.playFrom').first());
    await app.getButton('segment.edit').click();
    await saveText('Good morning, Captain.');
    await app.longPress(app.getButton('player.playFrom').first());
    await app.getButton('segment.copyQuote').click();

    await expect(app.getByText('segment.quoteCopied')).toBeVisible();
    expect((await app.getDeviceLogs()).clipboardText).toBe('“Good morning, Captain.” — Ana, Harbor interview [00:00]');
    const sharedFile = await app.readSharedFile(app.getButton('detail.shareTranscript'));
    expect(sharedFile.text).toMatch(/^Harbor interview\n+\[00:00\] Ana: Good morning, Captain\./);
});

test('seeks to where a drag on the scrubber ends', async ({ app, page }) => {
    await app.launch();
    await app.navigate(`/recording/${await app.addRecording({ durationMs: 120_000, segments: NUMBERED_SEGMENTS })}`);
    await expect(getSegment(app, 'Line 0.')).toBeVisible();
    const { x, y, width, height } = (await app.getByRole('slider', 'player.position').boundingBox())!;

    await page.mouse.move(x + 10, y + height - 10);
    await page.mouse.down();
    await page.mouse.move(x + (width * 90.5) / 120, y + height - 10, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByTestId('elapsed-time')).toHaveText('01:30');
    await expect(getSegment(app, 'Line 90.')).toBeInViewport();
});

test('follows playback until the user scrolls away', async ({ app, page }) => {
    await app.launch();
    await app.dispatch(settingsChanged({ playbackRate: 2 }));
    await app.navigate(`/recording/${await app.addRecording({ segments: NUMBERED_SEGMENTS })}?positionMs=40000`);
    await expect(getSegment(app, 'Line 40.')).toBeInViewport();
    await getSegment(app, 'Line 46.').click();
    await expect(getSegment(app, 'Line 46.')).not.toBeInViewport();
    await expect(page.getByTestId('active-segment')).toBeInViewport();

    await expect(async () => {
        await page.mouse.wheel(0, -10_000);
        await expect(app.getButton('detail.followPlayback')).toBeVisible({ timeout: 2000 });
    }).toPass();
    await expect(getSegment(app, 'Line 0.')).toBeInViewport();

    await app.getButton('detail.followPlayback').click();
    await expect(page.getByTestId('active-segment')).toBeInViewport();
});

test('finds the last segment of a 3-hour transcript', async ({ app }) => {
    await app.launch();
    await app.navigate(`/recording/${await app.addRecording({ segments: THREE_HOUR_SEGMENTS })}`);
    await app.getButton('detail.find').click();

    await app.getByRole('searchbox', 'detail.find').pressSequentially('line 2159');

    await expect(getSegment(app, 'Line 2159.')).toBeInViewport();
});

test('opens a 3-hour transcript at positionMs', async ({ app }) => {
    await app.launch();

    await app.navigate(`/recording/${await app.addRecording({ segments: THREE_HOUR_SEGMENTS })}?positionMs=7500000`);

    await expect(getSegment(app, 'Line 1500.')).toBeInViewport();
});
