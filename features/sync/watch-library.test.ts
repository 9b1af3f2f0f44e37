import { recordAudio, restartAndRecover } from '~/dev/testing/capture-fixtures';
import { createPairedApp, listArchivedRecordings, listItems, waitForItem } from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';

const CAPTURE_DURATION_MS = 4000;

it('sends a capture and its transcript after Stop', async () => {
    const { app, desktop } = await createPairedApp();
    const recordingId = await recordAudio(app, CAPTURE_DURATION_MS);
    expect(listItems(app)).toEqual([]);

    await app.capture.stopRecording();
    await waitUntil(() => app.getRecording(recordingId).transcriptState === 'done');
    await waitForItem(app, { syncedRevision: app.getRecording(recordingId).revision });

    const [{ text }] = await app.transcripts.readSegments(recordingId);
    expect(listArchivedRecordings(desktop)).toMatchObject([{ recordingId, format: 'm4a', metadata: { segments: [{ text }] } }]);
});

it('queues no capture that was made local-only before Stop', async () => {
    const { app } = await createPairedApp();
    const recordingId = await recordAudio(app, CAPTURE_DURATION_MS);

    await app.capture.setLocalOnly(true);

    expect(await app.capture.stopRecording()).toBe(recordingId);
    expect(listItems(app)).toEqual([]);
});

it.each([
    [1, false],
    [0, true],
])('queues %i items for a recovered capture whose isLocalOnly is %s', async (expectedItemCount, isLocalOnly) => {
    const { app } = await createPairedApp();
    await recordAudio(app, CAPTURE_DURATION_MS);
    await app.capture.setLocalOnly(isLocalOnly);

    expect(await restartAndRecover(app)).toMatchObject([{ recState: 'saved' }]);
    expect(listItems(app)).toHaveLength(expectedItemCount);
});
