import { startRecordingProxy } from '~/dev/testing/recording-proxy';
import { startLoopbackServer } from '~/dev/testing/scripted-peers';
import {
    addSyncedRecording,
    createPairedApp,
    listArchivedTitles,
    listDevices,
    listItems,
    startTestDesktop,
    waitForConnection,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { pairedDeviceUpdated } from '~/store/paired-devices-slice';
import { selectUnpairedDesktops } from '../sync-selectors';

/** Disconnects the desktop, and makes address its last known one. */
async function replaceLastAddress({ app, desktop, deviceId }, address) {
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');
    app.store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: address }));
}

it('reconnects after a restart to a desktop that discovery does not find', async () => {
    const { app, desktop } = await createPairedApp();

    await app.restart();
    await addSyncedRecording(app, { title: 'In the office' });

    expect(listArchivedTitles(desktop)).toEqual(['In the office']);
});

it('finds a paired desktop at a new address while another tab is open', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    app.sync.discovery.setSyncTabVisible(false);
    await replaceLastAddress({ app, desktop, deviceId }, await startLoopbackServer(socket => socket.destroy()));

    app.platform.discovery.setServices(desktop.advertisements.getValue());
    await waitForConnection(app, deviceId, 'connected');

    expect(listDevices(app)).toMatchObject([desktop.address]);
});

it('finds a paired desktop that is advertised after eight others with its name', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    const [service] = desktop.advertisements.getValue();
    const otherAddresses = await Promise.all(Array.from({ length: 8 }, () => startLoopbackServer(socket => socket.destroy())));
    await replaceLastAddress({ app, desktop, deviceId }, otherAddresses[0]);

    app.platform.discovery.setServices([...otherAddresses.map(({ port }) => ({ ...service, instanceName: `${port}`, port })), service]);
    await waitUntil(() => {
        if (app.platform.tcp.openSocketCount === 0) app.platform.clock.advance(30_000);
        return app.store.getState().sync.connections[deviceId] === 'connected' || app.platform.tcp.connectionAttempts.length > 200;
    });

    expect(listDevices(app)).toMatchObject([desktop.address]);
});

it('reconnects 5 s after an idle connection drops', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');

    app.platform.clock.advance(5000);
    await waitForConnection(app, deviceId, 'connected');

    expect(app.platform.tcp.connectionAttempts).toHaveLength(2);
});

it('consumes no attempt while the desktop is absent', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    await replaceLastAddress({ app, desktop, deviceId }, await startLoopbackServer(socket => socket.destroy()));

    await app.addRecording();
    await waitUntil(() => {
        app.platform.clock.advance(30_000);
        return app.platform.tcp.connectionAttempts.length > 6;
    });

    expect(listItems(app)).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

it('fails queued items with an explanation at a version mismatch', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    await replaceLastAddress({ app, desktop, deviceId }, await startLoopbackServer(socket => socket.write('KSD\x02')));

    await app.addRecording();
    await waitForItem(app, { state: 'failed' });
    app.platform.clock.advance(600_000);

    expect(listItems(app)).toMatchObject([{ state: 'failed', error: 'version-mismatch' }]);
});

describe('a desktop with the paired name and address but another key', () => {
    async function connectToOtherDesktop() {
        const { app, desktop, deviceId } = await createPairedApp();
        const otherDesktop = await startTestDesktop();
        const proxy = await startRecordingProxy(otherDesktop.address);
        await replaceLastAddress({ app, desktop, deviceId }, proxy.address);
        await app.addRecording();
        await waitForConnection(app, deviceId, 'address-taken');
        await waitUntil(() => app.platform.tcp.openSocketCount === 0);
        return { app, proxy, otherDesktop, deviceId };
    }

    it('receives only the preamble and an ephemeral key', async () => {
        const { proxy } = await connectToOtherDesktop();

        expect(proxy.getPhoneBytes()).toHaveLength(4 + 2 + 32);
    });

    it('is listed as unpaired beside the existing pairing', async () => {
        const { app, proxy, otherDesktop, deviceId } = await connectToOtherDesktop();

        app.platform.discovery.setServices([{ ...otherDesktop.advertisements.getValue()[0], port: proxy.address.port }]);

        expect(selectUnpairedDesktops(app.store.getState())).toMatchObject([{ name: 'Studio desktop' }]);
        expect(listDevices(app)).toMatchObject([{ id: deviceId, state: 'admitted' }]);
    });
});

describe('unpairing', () => {
    it('removes the keys on both devices', async () => {
        const { app, desktop, deviceId } = await createPairedApp();

        app.sync.unpairDevice(deviceId);

        expect(listDevices(app)).toEqual([]);
        await waitUntil(() => desktop.context.phones.listPhones().length === 0);
    });

    it('returns a synced recording to the local state', async () => {
        const { app, deviceId } = await createPairedApp();
        const { id } = await addSyncedRecording(app);

        app.sync.unpairDevice(deviceId);

        expect(app.getRecording(id).syncState).toBe('local');
    });

    it('marks the desktop removed when it sends unpair', async () => {
        const { app, desktop, deviceId } = await createPairedApp();

        desktop.unpairPhone(desktop.context.phones.listPhones()[0].id);
        await waitForConnection(app, deviceId, 'away');

        expect(listDevices(app)).toMatchObject([{ state: 'removed' }]);
    });

    it('stops connecting after not_paired', async () => {
        const { app, desktop } = await createPairedApp();
        desktop.context.phones.removePhone(desktop.context.phones.listPhones()[0].id);

        await app.restart();
        await waitUntil(() => listDevices(app)[0].state === 'removed');
        app.platform.clock.advance(600_000);
        await app.addRecording();

        expect(app.platform.tcp.connectionAttempts).toHaveLength(1);
    });
});
