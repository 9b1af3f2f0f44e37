import { recordAudio, restartAndRecover } from '~/dev/testing/capture-fixtures';
import {
    createPairedApp,
    createSyncApp,
    listArchivedRecordings,
    listArchivedTitles,
    listItems,
    pairDesktop,
    startTestDesktop,
    syncSentinel,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { recordingUpdated } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';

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

describe('a recording made before the pairing', () => {
    async function pairAfterRecording() {
        const desktop = await startTestDesktop();
        const app = await createSyncApp();
        const recording = await app.addRecording({ title: 'Earlier' });
        app.platform.clock.advance(1);
        return { app, desktop, recording, deviceId: await pairDesktop(app, desktop) };
    }

    it('is not sent automatically or by Sync now', async () => {
        const { app, desktop } = await pairAfterRecording();

        await app.restart();
        app.sync.syncNewRecordings();
        await syncSentinel(app);

        expect(listArchivedTitles(desktop)).toEqual(['Sentinel']);
    });

    it('is sent on request', async () => {
        const { app, desktop, recording, deviceId } = await pairAfterRecording();

        app.sync.queue.enqueueRecordings([recording.id], deviceId);
        await waitForItem(app, { state: 'done' });

        expect(listArchivedTitles(desktop)).toEqual(['Earlier']);
    });
});

describe('a recording made while automatic sync is off', () => {
    async function recordWithoutAutoSync() {
        const { app, desktop } = await createPairedApp();
        app.store.dispatch(settingsChanged({ isAutoSyncEnabled: false }));
        return { app, desktop, recording: await app.addRecording({ title: 'Manual' }) };
    }

    it('is not sent when automatic sync is turned on again', async () => {
        const { app, desktop } = await recordWithoutAutoSync();

        await app.restart({ settings: { isAutoSyncEnabled: true } });
        await app.restart();
        await syncSentinel(app);

        expect(listArchivedTitles(desktop)).toEqual(['Sentinel']);
    });

    it('is not sent when it returns from Recently deleted', async () => {
        const { app, desktop, recording } = await recordWithoutAutoSync();
        app.store.dispatch(recordingUpdated({ id: recording.id, changes: { deletedAt: app.platform.clock.getEpochMs() } }));
        app.store.dispatch(settingsChanged({ isAutoSyncEnabled: true }));

        app.store.dispatch(recordingUpdated({ id: recording.id, changes: { deletedAt: null } }));
        await syncSentinel(app);

        expect(listArchivedTitles(desktop)).toEqual(['Sentinel']);
    });

    it('is sent by Sync now', async () => {
        const { app, desktop } = await recordWithoutAutoSync();

        app.sync.syncNewRecordings();
        await waitForItem(app, { state: 'done' });

        expect(listArchivedTitles(desktop)).toEqual(['Manual']);
    });
});

describe('a recording that was queued automatically', () => {
    async function queueInBackground() {
        const { app, desktop } = await createPairedApp();
        app.platform.lifecycle.setForeground(false);
        return { app, desktop, recording: await app.addRecording({ title: 'Queued' }) };
    }

    it('leaves the queue when automatic sync is turned off', async () => {
        const { app } = await queueInBackground();

        app.store.dispatch(settingsChanged({ isAutoSyncEnabled: false }));

        expect(listItems(app)).toEqual([]);
    });

    it('stays queued when automatic sync is turned off after Sync now', async () => {
        const { app } = await queueInBackground();

        app.sync.syncNewRecordings();
        app.store.dispatch(settingsChanged({ isAutoSyncEnabled: false }));

        expect(listItems(app)).toMatchObject([{ state: 'queued' }]);
    });

    it('is sent when it returns from Recently deleted', async () => {
        const { app, desktop, recording } = await queueInBackground();
        app.store.dispatch(recordingUpdated({ id: recording.id, changes: { deletedAt: app.platform.clock.getEpochMs() } }));
        app.platform.lifecycle.setForeground(true);
        await syncSentinel(app);

        app.store.dispatch(recordingUpdated({ id: recording.id, changes: { deletedAt: null } }));
        await waitForItem(app, { recordingId: recording.id, state: 'done' });

        expect(listArchivedTitles(desktop)).toEqual(['Sentinel', 'Queued']);
    });
});
