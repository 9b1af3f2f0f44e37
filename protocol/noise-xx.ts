import type { CryptoProvider, KeyPair } from '~/platform/crypto-provider';
import { concatBytes } from '~/utils/bytes';
import { EMPTY_BYTES, TAG_BYTES, type CipherState } from './cipher-state';
import { ProtocolError, UnknownKeyError } from './errors';
import { KEY_BYTES } from './keys';
import { SymmetricState } from './symmetric-state';

const ENCRYPTED_KEY_BYTES = KEY_BYTES + TAG_BYTES;
/** The length of each handshake message without its payload: 32, 96 and 64 bytes. */
const MESSAGE_OVERHEAD_BYTES = [KEY_BYTES, KEY_BYTES + ENCRYPTED_KEY_BYTES + TAG_BYTES, ENCRYPTED_KEY_BYTES + TAG_BYTES];

export interface NoiseOptions {
    crypto: CryptoProvider;
    prologue: Uint8Array;
    staticKeyPair: KeyPair;
    ephemeralKeyPair: KeyPair;
    /** The payloads of the three messages. They are empty in the sync protocol, and not in the public test vectors. */
    payloads?: Uint8Array[];
    writeMessage(message: Uint8Array): Promise<void>;
    readMessage(): Promise<Uint8Array>;
}

export interface NoiseSession {
    sendCipher: CipherState;
    receiveCipher: CipherState;
    handshakeHash: Uint8Array;
    remotePublicKey: Uint8Array;
}

function getPayload({ payloads }: NoiseOptions, messageIndex: number): Uint8Array {
    return payloads?.[messageIndex] ?? EMPTY_BYTES;
}

async function readHandshakeMessage(options: NoiseOptions, messageIndex: number): Promise<Uint8Array> {
    const message = await options.readMessage();
    const expectedLength = MESSAGE_OVERHEAD_BYTES[messageIndex] + getPayload(options, messageIndex).length;
    if (message.length !== expectedLength) {
        throw new ProtocolError(`Handshake message length ${message.length} does not match expectedLength ${expectedLength}`);
    }
    return message;
}

/** Throws UnknownKeyError, before the initiator's static key is sent, when isKeyAccepted rejects the responder's. */
export async function runInitiatorHandshake(
    options: NoiseOptions,
    isKeyAccepted: (publicKey: Uint8Array) => boolean,
): Promise<NoiseSession> {
    const { crypto, prologue, staticKeyPair, ephemeralKeyPair, writeMessage } = options;
    const state = new SymmetricState(crypto, prologue);

    // -> e
    state.mixHash(ephemeralKeyPair.publicKey);
    await writeMessage(concatBytes([ephemeralKeyPair.publicKey, state.encryptAndHash(getPayload(options, 0))]));

    // <- e, ee, s, es
    const message = await readHandshakeMessage(options, 1);
    const remoteEphemeralKey = message.subarray(0, KEY_BYTES);
    state.mixHash(remoteEphemeralKey);
    state.mixSharedSecret(ephemeralKeyPair.privateKey, remoteEphemeralKey);
    const remotePublicKey = state.decryptAndHash(message.subarray(KEY_BYTES, KEY_BYTES + ENCRYPTED_KEY_BYTES));
    state.mixSharedSecret(ephemeralKeyPair.privateKey, remotePublicKey);
    state.decryptAndHash(message.subarray(KEY_BYTES + ENCRYPTED_KEY_BYTES));
    if (!isKeyAccepted(remotePublicKey)) throw new UnknownKeyError('The static key of the responder is not admitted');

    // -> s, se
    const encryptedStaticKey = state.encryptAndHash(staticKeyPair.publicKey);
    state.mixSharedSecret(staticKeyPair.privateKey, remoteEphemeralKey);
    await writeMessage(concatBytes([encryptedStaticKey, state.encryptAndHash(getPayload(options, 2))]));

    const { initiatorCipher, responderCipher } = state.splitCiphers();
    return { sendCipher: initiatorCipher, receiveCipher: responderCipher, handshakeHash: state.handshakeHash, remotePublicKey };
}

export async function runResponderHandshake(options: NoiseOptions): Promise<NoiseSession> {
    const { crypto, prologue, staticKeyPair, ephemeralKeyPair, writeMessage } = options;
    const state = new SymmetricState(crypto, prologue);

    // -> e
    const firstMessage = await readHandshakeMessage(options, 0);
    const remoteEphemeralKey = firstMessage.subarray(0, KEY_BYTES);
    state.mixHash(remoteEphemeralKey);
    state.decryptAndHash(firstMessage.subarray(KEY_BYTES));

    // <- e, ee, s, es
    state.mixHash(ephemeralKeyPair.publicKey);
    state.mixSharedSecret(ephemeralKeyPair.privateKey, remoteEphemeralKey);
    const encryptedStaticKey = state.encryptAndHash(staticKeyPair.publicKey);
    state.mixSharedSecret(staticKeyPair.privateKey, remoteEphemeralKey);
    await writeMessage(concatBytes([ephemeralKeyPair.publicKey, encryptedStaticKey, state.encryptAndHash(getPayload(options, 1))]));

    // -> s, se
    const lastMessage = await readHandshakeMessage(options, 2);
    const remotePublicKey = state.decryptAndHash(lastMessage.subarray(0, ENCRYPTED_KEY_BYTES));
    state.mixSharedSecret(ephemeralKeyPair.privateKey, remotePublicKey);
    state.decryptAndHash(lastMessage.subarray(ENCRYPTED_KEY_BYTES));

    const { initiatorCipher, responderCipher } = state.splitCiphers();
    return { sendCipher: responderCipher, receiveCipher: initiatorCipher, handshakeHash: state.handshakeHash, remotePublicKey };
}
