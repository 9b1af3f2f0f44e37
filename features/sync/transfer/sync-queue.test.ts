import {
    addStalledRecording,
    addSyncedRecording,
    addThreeChunkRecording,
    createPairedApp,
    listArchivedRecordings,
    listDevices,
    listItems,
    waitForConnection,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { CHUNK_BYTES } from '~/protocol/limits';

async function dropTransfer(app, desktop) {
    await waitForItem(app, { state: 'sending' });
    desktop.dropConnections();
    await waitForConnection(app, listDevices(app)[0].id, 'away');
    return waitForItem(app, { state: 'failed' });
}

function countWrittenBytes(platform) {
    const counter = { byteCount: 0 };
    platform.tcp.beforeWrite = bytes => (counter.byteCount += bytes.length);
    return counter;
}

it('retries after 5, 20 and 60 s, and then waits for the user', async () => {
    const { app, desktop } = await createPairedApp();
    await addStalledRecording(app, desktop);

    for (const delayMs of [5000, 20_000, 60_000]) {
        await dropTransfer(app, desktop);
        app.platform.clock.advance(delayMs - 1);
        expect(listItems(app)[0].state).toBe('failed');
        app.platform.clock.advance(1);
        expect(listItems(app)[0].state).toBe('queued');
    }
    await dropTransfer(app, desktop);
    app.platform.clock.advance(3_600_000);

    expect(listItems(app)).toMatchObject([{ state: 'failed', error: 'connection-lost', attempts: 4 }]);
});

it('resumes from the acknowledged offset at a manual retry', async () => {
    const { app, desktop } = await createPairedApp();
    const recording = await addStalledRecording(app, desktop);
    await dropTransfer(app, desktop);
    desktop.context.transferCondition = 'normal';
    const counter = countWrittenBytes(app.platform);

    app.sync.queue.retryItems(() => true);
    await waitForItem(app, { state: 'done' });

    expect(counter.byteCount).toBeLessThan(recording.audioBytes - CHUNK_BYTES + 4096);
});

it('resumes from the offset of the desktop after a crash that lost an ack', async () => {
    const { app, desktop } = await createPairedApp();
    await addStalledRecording(app, desktop);
    app.sync.queue.updateItem(listItems(app)[0].id, { bytesSent: 0 });
    await app.persistence.waitForCommit();
    let readSpy;

    await app.restart({ configure: platform => (readSpy = jest.spyOn(platform.files, 'readBytes')) });
    const [, firstOffset] = await waitUntil(() => readSpy.mock.calls.find(([, , byteCount]) => byteCount === CHUNK_BYTES));

    expect(firstOffset).toBe(CHUNK_BYTES);
});

it('keeps the automatic retry across a restart', async () => {
    const { app, desktop } = await createPairedApp();
    await addStalledRecording(app, desktop);
    await dropTransfer(app, desktop);
    await app.persistence.waitForCommit();

    await app.restart();
    app.platform.clock.advance(5000);

    expect(listItems(app)).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

it('consumes no attempt when the app goes to the background', async () => {
    const { app, desktop } = await createPairedApp();
    await addStalledRecording(app, desktop);

    app.platform.lifecycle.setForeground(false);
    await waitForItem(app, { state: 'queued' });
    desktop.context.transferCondition = 'normal';
    app.platform.lifecycle.setForeground(true);

    expect(await waitForItem(app, { state: 'done' })).toMatchObject({ attempts: 0 });
});

it('rehashes the source and restarts from zero after a hash mismatch', async () => {
    const { app } = await createPairedApp();

    const { id } = await app.addRecording({ audioSha256: 'a'.repeat(64) });
    expect(await waitForItem(app, { state: 'failed' })).toMatchObject({ error: 'transfer-failed', attempts: 1, bytesSent: 0 });
    app.platform.clock.advance(5000);
    await waitForItem(app, { state: 'done' });

    expect(app.getRecording(id).audioSha256).not.toBe('a'.repeat(64));
});

it('waits for a manual retry when the disk of the desktop is full', async () => {
    const { app, desktop } = await createPairedApp();
    desktop.context.transferCondition = 'disk-full';

    await addThreeChunkRecording(app);
    await waitForItem(app, { state: 'failed' });
    app.platform.clock.advance(600_000);

    expect(listItems(app)).toMatchObject([{ state: 'failed', error: 'disk-full' }]);
});

it('fails a recording whose file is missing, and continues with the next', async () => {
    const { app } = await createPairedApp();

    await app.addRecording({ audioPath: 'audio/missing.m4a' });
    await addSyncedRecording(app);
    app.platform.clock.advance(5000);

    expect(listItems(app)).toMatchObject([{ state: 'failed', error: 'source-missing' }, { state: 'done' }]);
});

describe.each([
    ['the disk of the phone is full', platform => (platform.files.isDiskFull = true)],
    ['database writes fail', platform => (platform.sqlite.writeError = new Error('SQLITE_IOERR'))],
])('while %s', (_description, injectFault) => {
    async function finishTransferWithFault() {
        const { app, desktop } = await createPairedApp();
        await addStalledRecording(app, desktop);
        injectFault(app.platform);
        desktop.context.transferCondition = 'normal';
        await waitForItem(app, { state: 'done' });
        return { app, desktop };
    }

    it('finishes the transfer and reports the failed commit', async () => {
        const { app, desktop } = await finishTransferWithFault();

        await waitUntil(() => app.store.getState().app.hasCommitFailed);
        expect(listArchivedRecordings(desktop)).toHaveLength(1);
    });

    it('recovers the lost complete after a restart without sending the audio again', async () => {
        const { app } = await finishTransferWithFault();
        let counter;

        await app.restart({ configure: platform => (counter = countWrittenBytes(platform)) });
        await waitForItem(app, { state: 'done' });

        expect(counter.byteCount).toBeGreaterThan(0);
        expect(counter.byteCount).toBeLessThan(4096);
    });
});
