import { startRecordingProxy } from '~/dev/testing/recording-proxy';
import { createUnverifiedSession, createVerifiedSession } from '~/dev/testing/scripted-pairing';
import {
    addStalledRecording,
    addSyncedRecording,
    createPairedApp,
    createSyncApp,
    listArchivedRecordings,
    listArchivedTitles,
    listDevices,
    listItems,
    pairDesktop,
    readPhoneAudio,
    startTestDesktop,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { createNoise } from '~/dev/testing/synthetic-audio';
import { waitUntil } from '~/dev/testing/wait-until';
import { ConnectionLostError } from '~/protocol/errors';
import { recordingsRemoved } from '~/store/recordings-removed';
import { recordingUpdated } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';
import { readRecordingMetadata } from './transfer/recording-metadata';

/** Items are sent in order, so a recording that was wrongly queued earlier arrives before this one. */
function syncSentinel(app) {
    return addSyncedRecording(app, { title: 'Sentinel' });
}

it('shows a proxy no title, transcript, audio, result, name or static key', async () => {
    const desktop = await startTestDesktop();
    const proxy = await startRecordingProxy(desktop.address);
    const app = await createSyncApp();
    await pairDesktop(app, desktop, proxy.address);

    const recording = await addSyncedRecording(app, { title: 'Secret title', segments: ['Secret sentence'], audio: createNoise(2000) });
    desktop.sendResult(listArchivedRecordings(desktop)[0], { summary: 'Secret summary', actionItems: [], speakers: {} });
    await waitUntil(() => listArchivedRecordings(desktop)[0].result?.isAcknowledged);

    const audio = readPhoneAudio(app, recording);
    const traffic = Buffer.concat([proxy.getPhoneBytes(), proxy.getDesktopBytes()]);
    const secrets = ['Secret', recording.id, 'Studio desktop', audio.subarray(1000, 1016), desktop.context.keyPair.publicKey];
    expect(traffic.length).toBeGreaterThan(audio.length);
    expect(secrets.filter(secret => traffic.includes(secret))).toEqual([]);
});

it('sends nothing to a desktop whose code the phone has not confirmed', async () => {
    const { app, channel } = await createUnverifiedSession();
    const recording = await app.addRecording();

    app.sync.syncNewRecordings();
    app.sync.queue.enqueueRecordings([recording.id], listDevices(app)[0].id);
    await app.addRecording();
    expect(listItems(app)).toMatchObject([{ state: 'queued' }]);
    app.sync.pairing.closePairing();

    expect((await channel.receiveMessage()).type).toBe('unpair');
});

it.each([{ isLocalOnly: true }, { deletedAt: Number.MAX_SAFE_INTEGER }, { recState: 'recording' }, { recState: 'paused' }])(
    'does not send a recording with %j, even on request',
    async fields => {
        const { app, desktop, deviceId } = await createPairedApp();
        const recording = await app.addRecording(fields);

        app.sync.syncNewRecordings();
        app.sync.queue.enqueueRecordings([recording.id], deviceId);
        await syncSentinel(app);

        expect(listArchivedTitles(desktop)).toEqual(['Sentinel']);
    },
);

it.each([
    ['becomes local-only', id => recordingUpdated({ id, changes: { isLocalOnly: true } })],
    ['moves to Recently deleted', id => recordingUpdated({ id, changes: { deletedAt: Date.now() } })],
    ['is removed', id => recordingsRemoved([id])],
])('stops a transfer when its recording %s', async (_description, createAction) => {
    const { app, desktop } = await createPairedApp();
    const recording = await addStalledRecording(app, desktop);

    app.store.dispatch(createAction(recording.id));
    expect(listItems(app)).toEqual([]);
    await app.addRecording({ title: 'Sentinel' });
    await waitForItem(app, { state: 'sending' });
    desktop.context.transferCondition = 'normal';
    await waitForItem(app, { state: 'done' });

    expect(listArchivedTitles(desktop)).toEqual(['Sentinel']);
});

it('sends no offer when the recording becomes local-only while it is being hashed', async () => {
    const { app, channel } = await createVerifiedSession();
    app.platform.files.beforeOperation = ({ name }) => {
        if (name === 'computeSha256')
            app.store.dispatch(recordingUpdated({ id: listItems(app)[0].recordingId, changes: { isLocalOnly: true } }));
    };

    await app.addRecording();

    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);
});

it('sends nothing after unpair when the desktop is unpaired while a recording is being hashed', async () => {
    const { app, channel } = await createVerifiedSession();
    app.platform.files.beforeOperation = ({ name }) => {
        if (name === 'computeSha256') app.sync.unpairDevice(listDevices(app)[0].id);
    };

    await app.addRecording();

    expect((await channel.receiveMessage()).type).toBe('unpair');
    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);
});

it('sends no edit of a synced recording that has become local-only', async () => {
    const { app, desktop } = await createPairedApp();
    const recording = await addSyncedRecording(app, { title: 'Original' });
    const sentinel = await syncSentinel(app);

    app.store.dispatch(recordingUpdated({ id: recording.id, changes: { isLocalOnly: true, title: 'Private edit' } }));
    app.store.dispatch(recordingUpdated({ id: sentinel.id, changes: { title: 'Edited sentinel' } }));
    await waitUntil(() => listArchivedTitles(desktop).includes('Edited sentinel'));

    expect(listArchivedTitles(desktop)).toEqual(['Original', 'Edited sentinel']);
});

it('does not send the note', async () => {
    const { app } = await createVerifiedSession();
    const recording = await app.addRecording({ note: 'Off the record' });

    expect(JSON.stringify(await readRecordingMetadata(app, recording))).not.toContain('Off the record');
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
        await app.addRecording({ title: 'Manual' });
        return { app, desktop };
    }

    it('is not sent when automatic sync is turned on again', async () => {
        const { app, desktop } = await recordWithoutAutoSync();

        await app.restart({ settings: { isAutoSyncEnabled: true } });
        await app.restart();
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
