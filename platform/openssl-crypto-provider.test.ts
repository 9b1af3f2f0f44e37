import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { nodeCryptoProvider as provider } from '~/dev/fakes/node/node-crypto-provider';

const key = new Uint8Array(32).fill(1);
const parameters = { key, nonce: new Uint8Array(12).fill(2), associatedData: Uint8Array.of(3, 4) };
const plaintext = Uint8Array.of(5, 6, 7);

test('derives the same public key as an independent implementation', () => {
    expect(provider.derivePublicKey(key)).toEqual(x25519.getPublicKey(key));
});

test('derives the same shared secret as an independent implementation', () => {
    const publicKey = x25519.getPublicKey(new Uint8Array(32).fill(9));

    expect(provider.deriveSharedSecret(key, publicKey)).toEqual(x25519.getSharedSecret(key, publicKey));
});

test('throws for a low-order public key', () => {
    expect(() => provider.deriveSharedSecret(key, new Uint8Array(32))).toThrow();
});

test('throws for a public key with trailing bytes', () => {
    expect(() => provider.deriveSharedSecret(key, new Uint8Array(33).fill(9))).toThrow('Key length 33');
});

test('computes the same HMAC as an independent implementation', () => {
    expect(provider.computeHmacSha256(key, plaintext)).toEqual(hmac(sha256, key, plaintext));
});

test('encrypts like an independent implementation', () => {
    const expectedCiphertext = chacha20poly1305(key, parameters.nonce, parameters.associatedData).encrypt(plaintext);

    expect(provider.encryptBytes(parameters, plaintext)).toEqual(expectedCiphertext);
});

test.each([0, 3])('decrypts a plaintext of %i bytes', byteCount => {
    const ciphertext = provider.encryptBytes(parameters, plaintext.subarray(0, byteCount));

    expect(provider.decryptBytes(parameters, ciphertext)).toEqual(plaintext.slice(0, byteCount));
});

test('throws for a modified ciphertext', () => {
    const ciphertext = provider.encryptBytes(parameters, plaintext);
    ciphertext[0] ^= 1;

    expect(() => provider.decryptBytes(parameters, ciphertext)).toThrow();
});
