import { setImmediate } from 'node:timers/promises';
import { createVerifiedSession } from '~/dev/testing/scripted-pairing';
import { receiveMessage } from '~/dev/testing/scripted-peers';
import { listItems, waitForItem } from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { recordingUpdated } from '~/store/recordings-slice';

async function syncToScriptedDesktop() {
    const { app, channel } = await createVerifiedSession();
    await app.addRecording();
    const { recordingId, totalBytes, sha256 } = await receiveMessage(channel, 'offer');
    await channel.sendMessage({ type: 'accept', recordingId, offset: totalBytes });
    await channel.sendMessage({ type: 'complete', recordingId, sha256 });
    await waitForItem(app, { state: 'done' });
    await app.persistence.waitForCommit();
    return { app, channel, recordingId };
}

function renameAndReceiveUpdate({ app, channel, recordingId }) {
    app.store.dispatch(recordingUpdated({ id: recordingId, changes: { title: 'Renamed' } }));
    return receiveMessage(channel, 'update');
}

it('sends a revision only after its commit', async () => {
    const { app, channel, recordingId } = await syncToScriptedDesktop();
    const events: string[] = [];
    const runTransaction = app.database.runTransaction.bind(app.database);
    jest.spyOn(app.database, 'runTransaction').mockImplementation(async statements => {
        await setImmediate();
        await runTransaction(statements);
        events.push('commit');
    });
    app.platform.tcp.beforeWrite = () => events.push('write');

    await renameAndReceiveUpdate({ app, channel, recordingId });

    expect(events).toEqual(['commit', 'write']);
});

it('keeps an update due after an update_ack with a lower revision', async () => {
    const { app, channel, recordingId } = await syncToScriptedDesktop();
    const [syncedItem] = listItems(app);
    const { revision } = await renameAndReceiveUpdate({ app, channel, recordingId });

    await channel.sendMessage({ type: 'update_ack', recordingId, revision: revision - 1 });
    await waitUntil(() => listItems(app)[0] !== syncedItem);

    expect(listItems(app)[0].syncedRevision).toBeLessThan(revision);
});
