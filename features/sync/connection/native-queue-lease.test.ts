import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
    addSyncedRecording,
    addThreeChunkRecording,
    createPairedApp,
    createSyncApp,
    listItems,
    pairDesktop,
    startTestDesktop,
    waitForConnection,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { CHUNK_BYTES, PING_INTERVAL_MS } from '~/protocol/limits';
import { LONG_WAIT_MS, TIME_SLICE_MS } from './native-queue-lease';

function readDurableOffset({ context: { partialDirectory } }) {
    const fileName = readdirSync(partialDirectory).find(name => name.endsWith('.offset'));
    return Number(readFileSync(join(partialDirectory, fileName), 'utf8'));
}

it('holds the mutex during every write of a pairing, transfer and ping', async () => {
    const desktop = await startTestDesktop();
    const app = await createSyncApp();
    const lockStates: boolean[] = [];
    app.platform.tcp.beforeWrite = () => lockStates.push(app.nativeQueueMutex.isLocked());

    await pairDesktop(app, desktop);
    await addSyncedRecording(app);
    const writeCount = lockStates.length;
    app.platform.clock.advance(PING_INTERVAL_MS);
    await waitUntil(() => lockStates.length > writeCount);

    expect(lockStates).not.toContain(false);
});

it('releases the mutex while the connection is idle', async () => {
    const { app } = await createPairedApp();

    await addSyncedRecording(app);
    await app.nativeQueueMutex.waitForUnlock();

    expect(app.platform.tcp.openSocketCount).toBe(1);
});

it('releases the mutex after 1 s of connecting to an absent desktop', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    const connectSpy = jest.spyOn(app.platform.tcp, 'openConnection').mockReturnValue(new Promise(() => {}));
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');
    app.sync.syncNewRecordings();
    await waitUntil(() => connectSpy.mock.calls.length > 0);

    app.platform.clock.advance(1000);

    expect(app.nativeQueueMutex.isLocked()).toBe(false);
});

it('writes nothing during an inference', async () => {
    const { app } = await createPairedApp();
    await app.nativeQueueMutex.acquire();
    app.platform.tcp.beforeWrite = jest.fn();

    await app.addRecording();
    app.platform.clock.advance(PING_INTERVAL_MS);
    await app.addRecording();

    expect(app.platform.tcp.beforeWrite).not.toHaveBeenCalled();
    expect(listItems(app)).toMatchObject([{ state: 'queued' }, { state: 'queued' }]);
});

it('consumes no attempt after an inference that outlasts the heartbeat timeout', async () => {
    const { app, desktop } = await createPairedApp();
    const finishInference = await app.nativeQueueMutex.acquire();
    app.platform.clock.advance(PING_INTERVAL_MS + LONG_WAIT_MS);

    await app.addRecording();
    desktop.dropConnections();
    finishInference();

    expect(await waitForItem(app, { state: 'done' })).toMatchObject({ attempts: 0 });
});

it('alternates between chunks and inferences of a minute without consuming an attempt', async () => {
    const { app, desktop } = await createPairedApp();
    const { clock, tcp } = app.platform;
    let inferenceCount = 0;
    async function runInference() {
        inferenceCount++;
        await waitUntil(() => readDurableOffset(desktop) === inferenceCount * CHUNK_BYTES);
        clock.advance(60_000);
    }
    tcp.beforeWrite = bytes => {
        if (bytes.length < CHUNK_BYTES) return;
        clock.advance(TIME_SLICE_MS);
        void app.nativeQueueMutex.runExclusive(runInference);
    };

    await addThreeChunkRecording(app);

    expect(await waitForItem(app, { state: 'done' })).toMatchObject({ attempts: 0 });
    expect(inferenceCount).toBe(2);
});
