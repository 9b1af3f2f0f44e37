import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeCryptoProvider as crypto } from '~/dev/fakes/node/node-crypto-provider';
import { createKeyPair } from './keys';
import { runInitiatorHandshake, runResponderHandshake } from './noise-xx';
import { computePairingCode } from './pairing-code';

const { vectors } = JSON.parse(readFileSync(join(process.env.TEST_DATA_DIRECTORY!, 'noise-vectors.json'), 'utf8'));
const vector = vectors.find(({ protocol_name }) => protocol_name === 'Noise_XX_25519_ChaChaPoly_SHA256');
const payloads = vector.messages.map(message => hexToBytes(message.payload));
const ciphertexts = vector.messages.map(message => message.ciphertext);

/** Runs one side against the other side's messages in the vector. */
async function runHandshake(side: 'init' | 'resp') {
    const incomingMessages = side === 'init' ? [ciphertexts[1]] : [ciphertexts[0], ciphertexts[2]];
    const sentMessages: string[] = [];
    const options = {
        crypto,
        payloads,
        prologue: hexToBytes(vector[`${side}_prologue`]),
        staticKeyPair: createKeyPair(crypto, hexToBytes(vector[`${side}_static`])),
        ephemeralKeyPair: createKeyPair(crypto, hexToBytes(vector[`${side}_ephemeral`])),
        writeMessage: async message => void sentMessages.push(bytesToHex(message)),
        readMessage: async () => hexToBytes(incomingMessages.shift()),
    };
    const session = await (side === 'init' ? runInitiatorHandshake(options, () => true) : runResponderHandshake(options));
    return { ...session, sentMessages, publicKey: options.staticKeyPair.publicKey };
}

it('reproduces the three handshake messages', async () => {
    expect((await runHandshake('init')).sentMessages).toEqual([ciphertexts[0], ciphertexts[2]]);
    expect((await runHandshake('resp')).sentMessages).toEqual([ciphertexts[1]]);
});

it.each(['init', 'resp'] as const)('reproduces the handshake hash on the %s side', async side => {
    expect(bytesToHex((await runHandshake(side)).handshakeHash)).toBe(vector.handshake_hash);
});

it('reproduces the three transport messages', async () => {
    const initiator = await runHandshake('init');
    const responder = await runHandshake('resp');

    const sentMessages = [responder, initiator, responder].map((sender, index) =>
        bytesToHex(sender.sendCipher.encryptBytes(payloads[3 + index])),
    );

    expect(sentMessages).toEqual(ciphertexts.slice(3));
});

it('derives the pairing code 849968', async () => {
    const { handshakeHash, publicKey: phoneKey, remotePublicKey: desktopKey } = await runHandshake('init');
    const nonces = { phoneNonce: new Uint8Array(32).fill(1), desktopNonce: new Uint8Array(32).fill(2) };

    expect(computePairingCode(crypto, { handshakeHash, phoneKey, desktopKey, ...nonces })).toBe('849968');
});
