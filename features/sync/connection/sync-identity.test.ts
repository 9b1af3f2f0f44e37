import {
    createPairedApp,
    createSyncApp,
    listDevices,
    pairDesktop,
    startTestDesktop,
    waitForConnection,
    waitForPairing,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';

it('keeps its key after a keychain failure', async () => {
    const { app, deviceId } = await createPairedApp();
    await app.restart({ configure: platform => (platform.secrets.keychainError = new Error('Keychain is locked')) });
    await waitForConnection(app, deviceId, 'keychain-failed');

    app.platform.secrets.keychainError = null;
    app.sync.syncNewRecordings();
    await waitForConnection(app, deviceId, 'connected');

    expect(listDevices(app)).toMatchObject([{ state: 'admitted' }]);
});

it('reports a keychain failure during pairing', async () => {
    const desktop = await startTestDesktop();
    const app = await createSyncApp();
    app.platform.secrets.keychainError = new Error('Keychain is locked');

    app.sync.pairing.startPairing({ name: 'Desktop', addresses: [desktop.address] });

    expect((await waitForPairing(app, 'failed')).failure).toBe('keychain');
});

it('marks pairings removed when the keychain has no key', async () => {
    const { app } = await createPairedApp();

    await app.restart({ overrides: { secrets: { readSecret: async () => null, writeSecret: async () => {} } } });
    await waitUntil(() => listDevices(app)[0].state !== 'admitted');

    expect(listDevices(app)).toMatchObject([{ state: 'removed' }]);
});

it('creates a new key for a new database, although the keychain has one', async () => {
    const { app, desktop } = await createPairedApp();
    const reinstalledApp = await createSyncApp({ overrides: { secrets: app.platform.secrets } });

    await pairDesktop(reinstalledApp, desktop);

    expect(desktop.context.phones.listPhones()).toHaveLength(2);
});
