import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '~/platform/crypto-provider';

/** Web Crypto cannot implement CryptoProvider, whose methods are synchronous. */
export const nobleCryptoProvider: CryptoProvider = {
    getRandomBytes: byteCount => randomBytes(byteCount),
    derivePublicKey: privateKey => x25519.getPublicKey(privateKey),
    deriveSharedSecret: (privateKey, publicKey) => x25519.getSharedSecret(privateKey, publicKey),
    computeSha256: data => sha256(data),
    computeHmacSha256: (key, data) => hmac(sha256, key, data),
    encryptBytes: ({ key, nonce, associatedData }, plaintext) => chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
    decryptBytes: ({ key, nonce, associatedData }, ciphertext) => chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
};
