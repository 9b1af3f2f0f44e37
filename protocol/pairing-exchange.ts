import { bytesToHex, equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import type { CryptoProvider } from '~/platform/crypto-provider';
import { ProtocolError } from './errors';
import { requireMessageType, type Message, type MessageType } from './messages';
import { computeCommitment, computePairingCode, NONCE_BYTES } from './pairing-code';
import type { SecureChannel } from './secure-channel';

export class PairingDeclinedError extends Error {
    override readonly name = 'PairingDeclinedError';
}

/** The local side of a pairing. */
interface PairingParticipant {
    channel: SecureChannel;
    crypto: CryptoProvider;
    name: string;
    publicKey: Uint8Array;
}

/** Throws PairingDeclinedError when the peer sends pair_decline in place of expectedType. */
export async function receivePairingMessage<Type extends MessageType>(channel: SecureChannel, expectedType: Type): Promise<Message<Type>> {
    const message = await channel.receiveMessage();
    if (message.type === 'pair_decline') throw new PairingDeclinedError('Peer sent pair_decline');
    return requireMessageType(message, expectedType);
}

/** The phone's side of the nonce exchange. */
export async function requestPairing({
    channel,
    crypto,
    name,
    publicKey,
}: PairingParticipant): Promise<{ code: string; desktopName: string }> {
    const { handshakeHash, remotePublicKey: desktopKey } = channel;
    const phoneNonce = crypto.getRandomBytes(NONCE_BYTES);
    await channel.sendMessage({ type: 'pair_commit', name, commitment: bytesToHex(computeCommitment(crypto, phoneNonce, handshakeHash)) });
    const reply = await receivePairingMessage(channel, 'pair_nonce');
    await channel.sendMessage({ type: 'pair_reveal', phoneNonce: bytesToHex(phoneNonce) });
    const desktopNonce = hexToBytes(reply.desktopNonce);
    const code = computePairingCode(crypto, { handshakeHash, phoneKey: publicKey, desktopKey, phoneNonce, desktopNonce });
    return { code, desktopName: reply.name };
}

/** The desktop's side of the nonce exchange, after pair_commit. Resolves to the code. */
export async function answerPairing({ channel, crypto, name, publicKey }: PairingParticipant, commitment: string): Promise<string> {
    const { handshakeHash, remotePublicKey: phoneKey } = channel;
    const desktopNonce = crypto.getRandomBytes(NONCE_BYTES);
    await channel.sendMessage({ type: 'pair_nonce', name, desktopNonce: bytesToHex(desktopNonce) });
    const phoneNonce = hexToBytes((await receivePairingMessage(channel, 'pair_reveal')).phoneNonce);
    if (!equalBytes(computeCommitment(crypto, phoneNonce, handshakeHash), hexToBytes(commitment))) {
        throw new ProtocolError('phoneNonce does not match the commitment');
    }
    return computePairingCode(crypto, { handshakeHash, phoneKey, desktopKey: publicKey, phoneNonce, desktopNonce });
}
