import { ConnectionLostError } from '~/protocol/errors';
import { PING_INTERVAL_MS } from '~/protocol/limits';
import { requestPairing } from '~/protocol/pairing-exchange';
import { nodeCryptoProvider as crypto } from '../fakes/node/node-crypto-provider';
import { createFrozenClock } from '../testing/frozen-clock';
import { connectScriptedPhone, openSocket, receiveMessage } from '../testing/scripted-peers';
import { connectAdmittedPhone, PHONE_KEY_PAIR } from '../testing/scripted-phone';
import { startTestDesktop } from '../testing/sync-fixture';
import { waitUntil } from '../testing/wait-until';

const HELLO = { type: 'hello', name: 'Phone', features: [] };

async function startDesktopWithClock() {
    const clock = createFrozenClock();
    return { desktop: await startTestDesktop({ clock }), clock };
}

async function showCode(desktop) {
    const channel = await connectScriptedPhone(desktop.address, PHONE_KEY_PAIR);
    const { code } = await requestPairing({ channel, crypto, name: 'Phone', publicKey: PHONE_KEY_PAIR.publicKey });
    await waitUntil(() => desktop.pairing.getPrompt());
    return { channel, code };
}

/** Reveals a nonce that does not match the commitment, and resolves when the desktop has closed the connection. */
async function sendInvalidReveal(desktop) {
    const channel = await connectScriptedPhone(desktop.address);
    await channel.sendMessage({ type: 'pair_commit', name: 'Phone', commitment: '0'.repeat(64) });
    await receiveMessage(channel, 'pair_nonce');
    await channel.sendMessage({ type: 'pair_reveal', phoneNonce: '1'.repeat(64) });
    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);
}

async function startLimitedDesktop() {
    const { desktop, clock } = await startDesktopWithClock();
    for (let index = 0; index < 5; index++) await sendInvalidReveal(desktop);
    return { desktop, clock };
}

it('shows no code after an invalid commitment', async () => {
    const desktop = await startTestDesktop();

    await sendInvalidReveal(desktop);

    expect(desktop.pairing.getPrompt()).toBeNull();
});

it('answers the hello of an unknown phone with not_paired', async () => {
    const channel = await connectScriptedPhone((await startTestDesktop()).address);

    await channel.sendMessage(HELLO);

    expect((await channel.receiveMessage()).type).toBe('not_paired');
});

it('closes after a hello before the confirmation', async () => {
    const { channel } = await showCode(await startTestDesktop());

    await channel.sendMessage(HELLO);

    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);
});

it('removes the phone when pair_decline crosses pair_confirm', async () => {
    const desktop = await startTestDesktop();
    const { channel, code } = await showCode(desktop);

    channel.postMessage({ type: 'pair_decline' });
    desktop.confirmPairing(code);
    await receiveMessage(channel, 'pair_confirm');
    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);

    expect(desktop.context.phones.listPhones()).toEqual([]);
});

it('removes the phone when pair_decline follows the hellos', async () => {
    const desktop = await startTestDesktop();
    const channel = await connectAdmittedPhone(desktop);

    await channel.sendMessage({ type: 'pair_decline' });
    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);

    expect(desktop.context.phones.listPhones()).toEqual([]);
});

it('answers a first message that arrives 15 s after the handshake', async () => {
    const { desktop, clock } = await startDesktopWithClock();
    const timerSpy = jest.spyOn(clock, 'startTimer');
    const channel = await connectScriptedPhone(desktop.address);
    await waitUntil(() => timerSpy.mock.calls.some(([delayMs]) => delayMs === PING_INTERVAL_MS));

    clock.advance(15_000);
    await channel.sendMessage(HELLO);

    expect((await channel.receiveMessage()).type).toBe('not_paired');
});

it('refuses a confirmation after 120 s', async () => {
    const { desktop, clock } = await startDesktopWithClock();
    const { code } = await showCode(desktop);

    clock.advance(120_000);

    expect(() => desktop.confirmPairing(code)).toThrow(RangeError);
});

it('refuses the confirmation of another code', async () => {
    const desktop = await startTestDesktop();
    const { code } = await showCode(desktop);

    expect(() => desktop.confirmPairing(code === '000000' ? '000001' : '000000')).toThrow(RangeError);
});

it('allows one pending pairing', async () => {
    const desktop = await startTestDesktop();
    await showCode(desktop);

    await expect(showCode(desktop)).rejects.toMatchObject({ code: 'pairing_unavailable' });
});

it('refuses a sixth pairing after five that never showed a code', async () => {
    const { desktop } = await startLimitedDesktop();

    await expect(showCode(desktop)).rejects.toMatchObject({ code: 'pairing_unavailable' });
});

it('allows pairing again after ten minutes', async () => {
    const { desktop, clock } = await startLimitedDesktop();

    clock.advance(600_000);

    expect((await showCode(desktop)).code).toMatch(/^\d{6}$/);
});

it('allows pairing again after the user resets the limit', async () => {
    const { desktop } = await startLimitedDesktop();

    desktop.pairing.rateLimiter.clearEvents();

    expect((await showCode(desktop)).code).toMatch(/^\d{6}$/);
});

it('closes a ninth unauthenticated connection', async () => {
    const { desktop } = await startDesktopWithClock();
    for (let index = 0; index < 8; index++) await connectScriptedPhone(desktop.address);

    expect(await openSocket(desktop.address).readBytes()).toBeNull();
});

it('withdraws an invitation after 120 s', async () => {
    const { desktop, clock } = await startDesktopWithClock();
    const listTxtRecords = () => desktop.advertisements.getValue().map(service => service.txt);
    desktop.advertiser.startInvitation();
    expect(listTxtRecords()).toContainEqual({ v: '1', name: 'Studio desktop', invite: '1' });

    clock.advance(120_000);

    expect(listTxtRecords()).toEqual([{ v: '1', name: 'Studio desktop' }]);
});
