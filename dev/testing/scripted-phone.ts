import type { KeyPair } from '~/platform/crypto-provider';
import { computeDeviceId, createKeyPair } from '~/protocol/keys';
import type { SecureChannel } from '~/protocol/secure-channel';
import type { Desktop } from '../desktop/desktop';
import { nodeCryptoProvider as crypto } from '../fakes/node/node-crypto-provider';
import { connectScriptedPhone, receiveMessage } from './scripted-peers';

export const PHONE_KEY_PAIR: KeyPair = createKeyPair(crypto);
export const PHONE_ID: string = computeDeviceId(crypto, PHONE_KEY_PAIR.publicKey);

/** Admits PHONE_ID without pairing, connects, and exchanges the hellos. */
export async function connectAdmittedPhone(desktop: Desktop): Promise<SecureChannel> {
    desktop.context.phones.admitPhone({ id: PHONE_ID, name: 'Phone' });
    const channel = await connectScriptedPhone(desktop.address, PHONE_KEY_PAIR);
    await channel.sendMessage({ type: 'hello', name: 'Phone', features: [] });
    await receiveMessage(channel, 'hello');
    return channel;
}
