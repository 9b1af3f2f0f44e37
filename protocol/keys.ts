import { bytesToHex } from '@noble/ciphers/utils.js';
import type { CryptoProvider, KeyPair } from '~/platform/crypto-provider';

export const KEY_BYTES = 32;

/** Generates a random privateKey when none is given. */
export function createKeyPair(crypto: CryptoProvider, privateKey = crypto.getRandomBytes(KEY_BYTES)): KeyPair {
    return { privateKey, publicKey: crypto.derivePublicKey(privateKey) };
}

export function computeDeviceId(crypto: CryptoProvider, publicKey: Uint8Array): string {
    return bytesToHex(crypto.computeSha256(publicKey));
}
