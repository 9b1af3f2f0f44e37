import { createTestApp } from '~/dev/testing/create-test-app';
import { addSyncedRecording, createPairedApp, createSyncApp, listArchivedTitles, waitForConnection } from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectInvitations, selectIsOffline, selectUnpairedDesktops } from '../sync-selectors';

/** No test connects to this service. */
function createService(instanceName, txt = {}, hosts = ['127.0.0.1']) {
    return { instanceName, hosts, port: 1, txt: { v: '1', name: instanceName, ...txt } };
}

function advertiseInvitation(app, instanceName) {
    app.platform.discovery.setServices([createService(instanceName, { invite: '1' })]);
    return selectInvitations(app.store.getState()).map(invitation => invitation.name);
}

it('does not use the local network before the first visit to the Sync tab', async () => {
    const app = await createTestApp();
    const { discovery, lifecycle, network, tcp } = app.platform;

    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
    network.setConnectionType('cellular');
    await app.addRecording();

    expect([discovery.permissionRequestCount, discovery.scanCount, tcp.connectionAttempts.length]).toEqual([0, 0, 0]);
});

it('stops scanning outside the Sync tab while no desktop is paired', async () => {
    const app = await createSyncApp();
    expect(app.platform.discovery.isScanning).toBe(true);

    app.sync.discovery.setSyncTabVisible(false);

    expect(app.platform.discovery.isScanning).toBe(false);
});

it('scans after the permission is granted in the system settings', async () => {
    const app = await createSyncApp({ configure: platform => (platform.discovery.isPermitted = false) });
    expect(app.platform.discovery.isScanning).toBe(false);

    app.platform.lifecycle.setForeground(false);
    app.platform.discovery.isPermitted = true;
    app.platform.lifecycle.setForeground(true);

    await waitUntil(() => app.platform.discovery.isScanning);
});

it('omits a service whose addresses are outside the address policy', async () => {
    const app = await createSyncApp();

    app.platform.discovery.setServices([createService('Allowed'), createService('Disallowed', {}, ['203.0.113.5'])]);

    expect(selectUnpairedDesktops(app.store.getState())).toMatchObject([{ name: 'Allowed' }]);
});

it('does not offer a paired desktop for pairing after a disconnection', async () => {
    const { app, desktop, deviceId } = await createPairedApp();
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');

    app.platform.discovery.setServices(desktop.advertisements.getValue());

    expect(selectUnpairedDesktops(app.store.getState())).toEqual([]);
});

it('syncs on a network that reports cellular', async () => {
    const { app, desktop } = await createPairedApp();
    app.platform.network.setConnectionType('cellular');

    await addSyncedRecording(app, { title: 'On a hotspot' });

    expect(listArchivedTitles(desktop)).toEqual(['On a hotspot']);
    expect(selectIsOffline(app.store.getState())).toBe(false);
});

describe('invitations', () => {
    it('does not show a declined invitation again', async () => {
        const app = await createSyncApp();
        expect(advertiseInvitation(app, 'First')).toEqual(['First']);

        app.sync.invitations.dismissInvitation('First');

        expect(advertiseInvitation(app, 'First')).toEqual([]);
    });

    it('hides an invitation after 120 s', async () => {
        const app = await createSyncApp();
        advertiseInvitation(app, 'First');

        app.platform.clock.advance(120_000);

        expect(selectInvitations(app.store.getState())).toEqual([]);
    });

    it('shows three invitations per ten minutes', async () => {
        const app = await createSyncApp();

        expect(['A', 'B', 'C', 'D'].flatMap(name => advertiseInvitation(app, name))).toEqual(['A', 'B', 'C']);
        app.platform.clock.advance(600_000);
        expect(advertiseInvitation(app, 'E')).toEqual(['E']);
    });
});
