import { answerPairing } from '~/protocol/pairing-exchange';
import type { SecureChannel } from '~/protocol/secure-channel';
import { nodeCryptoProvider as crypto } from '../fakes/node/node-crypto-provider';
import type { TestApp } from './create-test-app';
import { receiveMessage, startScriptedDesktop, type ScriptedDesktop } from './scripted-peers';
import { createSyncApp, listDevices, waitForConnection } from './sync-fixture';

const DESKTOP_NAME = 'Scripted desktop';

interface ScriptedSession {
    app: TestApp;
    desktop: ScriptedDesktop;
    channel: SecureChannel;
}

export async function answerHello(channel: SecureChannel): Promise<void> {
    await receiveMessage(channel, 'hello');
    channel.setMaxMessageBytes(Infinity);
    await channel.sendMessage({ type: 'hello', name: DESKTOP_NAME, features: [] });
}

/** A new app, admitted by a scripted desktop. The phone's user has not confirmed the code. */
export async function createUnverifiedSession(): Promise<ScriptedSession> {
    const desktop = await startScriptedDesktop();
    const app = await createSyncApp();
    app.sync.pairing.startPairing({ name: DESKTOP_NAME, addresses: [desktop.address] });
    const channel = await desktop.acceptNextChannel();
    const { commitment } = await receiveMessage(channel, 'pair_commit');
    await answerPairing({ channel, crypto, name: DESKTOP_NAME, publicKey: desktop.publicKey }, commitment);
    await channel.sendMessage({ type: 'pair_confirm' });
    await answerHello(channel);
    await waitForConnection(app, listDevices(app)[0].id, 'connected');
    return { app, desktop, channel };
}

export async function createVerifiedSession(): Promise<ScriptedSession> {
    const session = await createUnverifiedSession();
    session.app.sync.pairing.confirmCode();
    return session;
}
