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
    syncSentinel,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { createNoise } from '~/dev/testing/synthetic-audio';
import { waitUntil } from '~/dev/testing/wait-until';
import { ConnectionLostError } from '~/protocol/errors';
import { recordingsRemoved } from '~/store/recordings-removed';
import { recordingUpdated } from '~/store/recordings-slice';
import { selectPendingItems } from './sync-selectors';
import { readRecordingMetadata } from './transfer/recording-metadata';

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
    expect(selectPendingItems(app.store.getState())).toEqual([]);
    const sentinel = await app.addRecording({ title: 'Sentinel' });
    await waitForItem(app, { recordingId: sentinel.id, state: 'sending' });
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

describe('a queued recording that became local-only without a commit', () => {
    async function setUncommittedLocalOnly() {
        const { app, desktop } = await createPairedApp();
        app.platform.lifecycle.setForeground(false);
        const { id } = await app.addRecording({ title: 'Private' });
        await app.persistence.waitForCommit();
        app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
        app.store.dispatch(recordingUpdated({ id, changes: { isLocalOnly: true } }));
        await waitUntil(() => app.store.getState().app.hasCommitFailed);
        return { app, desktop, id };
    }

    it('is not sent after a crash', async () => {
        const { app, desktop } = await setUncommittedLocalOnly();

        await app.restart();
        await syncSentinel(app);

        expect(listArchivedTitles(desktop)).toEqual(['Sentinel']);
    });

    it('is sent after a crash when syncing was allowed again', async () => {
        const { app, desktop, id } = await setUncommittedLocalOnly();
        app.store.dispatch(recordingUpdated({ id, changes: { isLocalOnly: false } }));
        await expect(app.persistence.waitForCommit()).rejects.toThrow();

        await app.restart();
        await syncSentinel(app);

        expect(listArchivedTitles(desktop)).toEqual(['Private', 'Sentinel']);
    });
});
