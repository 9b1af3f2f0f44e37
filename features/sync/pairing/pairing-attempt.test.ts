import { createUnverifiedSession } from '~/dev/testing/scripted-pairing';
import { startLoopbackServer } from '~/dev/testing/scripted-peers';
import {
    createPairedApp,
    createSyncApp,
    listDevices,
    startPairing,
    startTestDesktop,
    waitForConnection,
    waitForPairing,
} from '~/dev/testing/sync-fixture';
import { createTemporaryDirectory } from '~/dev/testing/test-cleanup';
import { waitUntil } from '~/dev/testing/wait-until';
import { RECEIVE_TIMEOUT_MS } from '~/protocol/limits';

async function showCode() {
    const desktop = await startTestDesktop();
    const app = await createSyncApp();
    return { app, desktop, code: await startPairing(app, desktop) };
}

async function admitWithoutVerification() {
    const { app, desktop, code } = await showCode();
    desktop.confirmPairing(code);
    const device = await waitUntil(() => listDevices(app)[0]);
    await waitForConnection(app, device.id, 'connected');
    return { app, desktop, code };
}

it('shows the same six digits on both devices', async () => {
    const { desktop, code } = await showCode();

    expect(code).toMatch(/^\d{6}$/);
    expect(desktop.pairing.getPrompt()?.code).toBe(code);
});

it('admits the desktop at its confirmation', async () => {
    const { app } = await admitWithoutVerification();

    expect(listDevices(app)).toMatchObject([{ name: 'Studio desktop', state: 'admitted', isCodeVerified: false }]);
});

it('keeps showing the code on both devices after admission', async () => {
    const { app, desktop, code } = await admitWithoutVerification();

    expect([app.store.getState().sync.pairing, desktop.pairing.getPrompt()]).toMatchObject([{ code }, { code }]);
});

it('verifies the desktop when the phone confirms second', async () => {
    const { app } = await admitWithoutVerification();

    app.sync.pairing.confirmCode();

    expect(listDevices(app)).toMatchObject([{ isCodeVerified: true }]);
});

it('verifies the desktop when the phone confirms first', async () => {
    const { app, desktop, code } = await showCode();

    app.sync.pairing.confirmCode();
    expect(listDevices(app)).toEqual([]);
    desktop.confirmPairing(code);
    await waitForPairing(app, 'paired');

    expect(listDevices(app)).toMatchObject([{ state: 'admitted', isCodeVerified: true }]);
});

it('admits nothing when the desktop declines', async () => {
    const { app, desktop } = await showCode();

    desktop.pairing.declineRequest();

    expect((await waitForPairing(app, 'failed')).failure).toBe('declined');
    expect(listDevices(app)).toEqual([]);
});

it('ignores a confirmation that arrives after the phone has declined', async () => {
    const { app, desktop, code } = await showCode();

    app.sync.pairing.closePairing();
    desktop.confirmPairing(code);
    await waitUntil(() => app.platform.tcp.openSocketCount === 0);

    expect(listDevices(app)).toEqual([]);
});

it('unpairs on both devices when the phone declines after admission', async () => {
    const { app, desktop } = await admitWithoutVerification();

    app.sync.pairing.closePairing();

    expect(listDevices(app)).toEqual([]);
    await waitUntil(() => desktop.context.phones.listPhones().length === 0);
});

it('reports a pair_decline after admission as declined', async () => {
    const { app, channel } = await createUnverifiedSession();

    await channel.sendMessage({ type: 'pair_decline' });

    expect((await waitForPairing(app, 'failed')).failure).toBe('declined');
});

it('expires after 120 s on a connection that stays open', async () => {
    const { app, channel } = await createUnverifiedSession();
    const timerSpy = jest.spyOn(app.platform.clock, 'startTimer');

    for (let elapsedMs = 0; elapsedMs < 120_000; elapsedMs += 10_000) {
        expect(listDevices(app)).toHaveLength(1);
        timerSpy.mockClear();
        await channel.sendMessage({ type: 'ping' });
        await waitUntil(() => timerSpy.mock.calls.some(([delayMs]) => delayMs === RECEIVE_TIMEOUT_MS));
        app.platform.clock.advance(10_000);
    }

    expect(app.store.getState().sync.pairing).toEqual({ phase: 'failed', failure: 'expired' });
    expect((await channel.receiveMessage()).type).toBe('unpair');
    expect(listDevices(app)).toEqual([]);
});

it('refuses a code that expired while timers were suspended', async () => {
    const { app } = await admitWithoutVerification();
    app.platform.lifecycle.setForeground(false);
    app.platform.clock.advance(120_000);

    app.sync.pairing.confirmCode();

    expect(listDevices(app)).toEqual([]);
});

it('unpairs an unverified desktop at a disconnection, and does not reconnect', async () => {
    const { app, desktop } = await admitWithoutVerification();

    desktop.dropConnections();
    expect((await waitForPairing(app, 'failed')).failure).toBe('disconnected');
    app.platform.clock.advance(600_000);
    await app.persistence.waitForCommit();

    expect(listDevices(app)).toEqual([]);
    expect(app.platform.tcp.connectionAttempts).toHaveLength(1);
});

it('forgets an unverified desktop at a restart', async () => {
    const { app } = await admitWithoutVerification();
    await app.persistence.waitForCommit();

    await app.restart();

    expect(listDevices(app)).toEqual([]);
});

it('starts one attempt after a double tap', async () => {
    const desktop = await startTestDesktop();
    const app = await createSyncApp();

    await Promise.all([startPairing(app, desktop), startPairing(app, desktop)]);

    expect(app.platform.tcp.connectionAttempts).toHaveLength(1);
});

it('reports a desktop that is pairing with another phone as busy', async () => {
    const { desktop } = await showCode();
    const app = await createSyncApp();

    app.sync.pairing.startPairing({ name: 'Desktop', addresses: [desktop.address] });

    expect((await waitForPairing(app, 'failed')).failure).toBe('busy');
});

it.each([
    ['unreachable', socket => socket.destroy()],
    ['incompatible', socket => socket.write('KSD\x02')],
])('reports an %s desktop', async (expectedFailure, handleSocket) => {
    const app = await createSyncApp();

    app.sync.pairing.startPairing({ name: 'Desktop', addresses: [await startLoopbackServer(handleSocket)] });

    expect((await waitForPairing(app, 'failed')).failure).toBe(expectedFailure);
});

it('reconnects without a code to a paired desktop at a newly typed address', async () => {
    const dataDirectory = createTemporaryDirectory();
    const { app, desktop, deviceId } = await createPairedApp({ dataDirectory });
    const movedDesktop = await startTestDesktop({ dataDirectory });
    desktop.dropConnections();
    await waitForConnection(app, deviceId, 'away');

    app.sync.pairing.startPairing({ name: 'Desktop', addresses: [movedDesktop.address] });
    await waitForConnection(app, deviceId, 'connected');

    expect(listDevices(app)).toMatchObject([movedDesktop.address]);
});
