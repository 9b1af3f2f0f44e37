import { utf8ToBytes } from '@noble/ciphers/utils.js';
import type { CryptoProvider } from '~/platform/crypto-provider';
import { concatBytes } from '~/utils/bytes';
import { CipherState, EMPTY_BYTES } from './cipher-state';
import { ProtocolError } from './errors';

/** Exactly 32 bytes, so it is the initial hash without padding. */
const PROTOCOL_NAME = 'Noise_XX_25519_ChaChaPoly_SHA256';

/** Noise's SymmetricState: the chaining key and the hash of the handshake so far. */
export class SymmetricState {
    handshakeHash: Uint8Array = utf8ToBytes(PROTOCOL_NAME);
    private chainingKey = this.handshakeHash;
    private cipher: CipherState | null = null;

    constructor(
        private readonly crypto: CryptoProvider,
        prologue: Uint8Array,
    ) {
        this.mixHash(prologue);
    }

    mixHash(data: Uint8Array): void {
        this.handshakeHash = this.crypto.computeSha256(concatBytes([this.handshakeHash, data]));
    }

    /** MixKey(DH(privateKey, publicKey)). */
    mixSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): void {
        const [chainingKey, cipherKey] = this.deriveKeys(this.deriveSharedSecret(privateKey, publicKey));
        this.chainingKey = chainingKey;
        this.cipher = new CipherState(this.crypto, cipherKey);
    }

    encryptAndHash(plaintext: Uint8Array): Uint8Array {
        const ciphertext = this.cipher ? this.cipher.encryptBytes(plaintext, this.handshakeHash) : plaintext;
        this.mixHash(ciphertext);
        return ciphertext;
    }

    decryptAndHash(ciphertext: Uint8Array): Uint8Array {
        const plaintext = this.cipher ? this.cipher.decryptBytes(ciphertext, this.handshakeHash) : ciphertext;
        this.mixHash(ciphertext);
        return plaintext;
    }

    /** Each cipher is named after the side that sends with it. */
    splitCiphers(): { initiatorCipher: CipherState; responderCipher: CipherState } {
        const [initiatorKey, responderKey] = this.deriveKeys(EMPTY_BYTES);
        return { initiatorCipher: new CipherState(this.crypto, initiatorKey), responderCipher: new CipherState(this.crypto, responderKey) };
    }

    private deriveSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array {
        try {
            return this.crypto.deriveSharedSecret(privateKey, publicKey);
        } catch (cause) {
            throw new ProtocolError('Remote publicKey is invalid', { cause });
        }
    }

    /** HKDF with two outputs and chainingKey as the salt. */
    private deriveKeys(inputKeyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
        const pseudorandomKey = this.crypto.computeHmacSha256(this.chainingKey, inputKeyMaterial);
        const firstKey = this.crypto.computeHmacSha256(pseudorandomKey, Uint8Array.of(1));
        return [firstKey, this.crypto.computeHmacSha256(pseudorandomKey, concatBytes([firstKey, Uint8Array.of(2)]))];
    }
}
