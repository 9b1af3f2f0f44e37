import { selectAllBookmarks } from '~/store/bookmarks-slice';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

async function recordAudio(app: AppDriver, durationMs: number) {
    await app.launch('/record');
    await app.getButton('capture.start').click();
    await app.waitForPartDuration(durationMs);
}

test('a call on a locked phone pauses the capture and posts a notification', async ({ app }) => {
    await recordAudio(app, 1500);
    await app.setConditions({ isLocked: true });

    await app.endRecorderPart('interrupted');

    await expect.poll(async () => (await app.getDeviceLogs()).notifications).toMatchObject([{ title: 'Recording paused' }]);
    await app.setConditions({ isLocked: false });
    await expect(app.getByText('captureProblem.interrupted')).toBeVisible();
});

test('resuming after a call continues the same recording', async ({ app, page }) => {
    await recordAudio(app, 1500);
    await app.endRecorderPart('interrupted');

    await app.getButton('capture.resume').click();
    await app.getButton('capture.pause').waitFor();
    await app.waitForPartDuration(1500);
    await app.getButton('capture.stop').click();
    await page.getByTestId('recording-title').waitFor();

    const recordings = selectLibraryRecordings(await app.getState());
    expect(recordings).toMatchObject([{ interruptions: [{ cause: 'call' }] }]);
    expect(recordings[0].durationMs).toBeGreaterThanOrEqual(3000);
});

test('a relaunch during capture recovers the audio and its bookmark', async ({ app }) => {
    await recordAudio(app, 1000);
    await app.getButton('capture.mark').click();
    const [bookmark] = selectAllBookmarks(await app.getState());
    await app.waitForPartDuration(bookmark.offsetMs + 2000);

    await app.launch();

    await expect(app.getByText('captureProblem.recovered')).toBeVisible();
    const state = await app.getState();
    expect(selectAllBookmarks(state)).toEqual([bookmark]);
    expect(selectLibraryRecordings(state)[0].durationMs).toBeGreaterThanOrEqual(bookmark.offsetMs + 1000);
});
