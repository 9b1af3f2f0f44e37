import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { startLoopbackServer } from '~/dev/testing/scripted-peers';
import {
    addSyncedRecording,
    createPairedApp,
    listArchivedRecordings,
    listArchivedTitles,
    readPhoneAudio,
    waitForConnection,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { pairedDeviceUpdated } from '~/store/paired-devices-slice';
import { recordingUpdated } from '~/store/recordings-slice';

async function createSyncedRecording() {
    const pairedApp = await createPairedApp();
    const { app, desktop } = pairedApp;
    const recording = await addSyncedRecording(app, { segments: ['Kept.'] });
    return { ...pairedApp, recording, desktopAudioPath: desktop.context.archive.getAudioPath(listArchivedRecordings(desktop)[0]) };
}

function hasAudioFile(app, recording) {
    return existsSync(app.platform.files.getAbsolutePath(recording.audioPath));
}

it('deletes the file and keeps the transcript', async () => {
    const { app, recording } = await createSyncedRecording();

    await app.sync.audioRemover.removeLocalAudio([recording.id]);

    expect(hasAudioFile(app, recording)).toBe(false);
    expect(app.getRecording(recording.id)).toMatchObject({ audioPath: null, localAudioRemoved: true, syncState: 'synced' });
    expect(await app.transcripts.readSegments(recording.id)).toMatchObject([{ text: 'Kept.' }]);
});

it('removes only the verified recordings of a batch', async () => {
    const { app, recording: damagedRecording, desktopAudioPath } = await createSyncedRecording();
    const recordings = [damagedRecording, await addSyncedRecording(app), await app.addRecording({ createdAt: 0 })];
    writeFileSync(desktopAudioPath, 'damaged');

    await app.sync.audioRemover.removeLocalAudio(recordings.map(recording => recording.id));

    expect(recordings.map(recording => hasAudioFile(app, recording))).toEqual([true, false, true]);
});

it.each([
    ['damaged', path => writeFileSync(path, 'damaged')],
    ['missing', path => rmSync(path)],
])('replaces a %s desktop copy', async (_description, changeCopy) => {
    const { app, recording, desktopAudioPath } = await createSyncedRecording();
    changeCopy(desktopAudioPath);

    await app.sync.audioRemover.removeLocalAudio([recording.id]);
    await waitForItem(app, { state: 'done' });

    expect(getNoticeMessages(app)).toEqual([app.i18n.t('audioRemoval.mismatch')]);
    expect(readFileSync(desktopAudioPath).equals(readPhoneAudio(app, recording))).toBe(true);
});

it('keeps the audio when the desktop is unreachable', async () => {
    const { app, desktop, deviceId, recording } = await createSyncedRecording();
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');
    app.store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: await startLoopbackServer(socket => socket.destroy()) }));

    await app.sync.audioRemover.removeLocalAudio([recording.id]);

    expect(hasAudioFile(app, recording)).toBe(true);
    expect(getNoticeMessages(app)).toEqual([app.i18n.t('audioRemoval.unreachable')]);
});

it('reconnects without waiting for the backoff', async () => {
    const { app, desktop, deviceId, recording } = await createSyncedRecording();
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');

    await app.sync.audioRemover.removeLocalAudio([recording.id]);

    expect(hasAudioFile(app, recording)).toBe(false);
});

it('keeps the audio of a recording that becomes local-only during the verification', async () => {
    const { app, recording } = await createSyncedRecording();
    app.platform.tcp.beforeWrite = () => app.store.dispatch(recordingUpdated({ id: recording.id, changes: { isLocalOnly: true } }));

    await app.sync.audioRemover.removeLocalAudio([recording.id]);

    expect(hasAudioFile(app, recording)).toBe(true);
});

it('keeps the audio when the removal cannot be committed', async () => {
    const { app, recording } = await createSyncedRecording();
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');

    await app.sync.audioRemover.removeLocalAudio([recording.id]);
    expect(getNoticeMessages(app)).toContain(app.i18n.t('audioRemoval.failed'));
    await app.restart();

    expect(hasAudioFile(app, app.getRecording(recording.id))).toBe(true);
});

it('still sends edits after the audio is removed', async () => {
    const { app, desktop, recording } = await createSyncedRecording();
    await app.sync.audioRemover.removeLocalAudio([recording.id]);

    app.store.dispatch(recordingUpdated({ id: recording.id, changes: { title: 'Renamed' } }));
    await waitForItem(app, { syncedRevision: app.getRecording(recording.id).revision });

    expect(listArchivedTitles(desktop)).toEqual(['Renamed']);
});
