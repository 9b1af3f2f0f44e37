import type { AeadParameters, CryptoProvider } from '~/platform/crypto-provider';
import { ProtocolError } from './errors';

export const TAG_BYTES = 16;
export const EMPTY_BYTES: Uint8Array = new Uint8Array(0);

/** Noise's CipherState: the key and the message counter of one direction. */
export class CipherState {
    private counter = 0;

    constructor(
        private readonly crypto: CryptoProvider,
        private readonly key: Uint8Array,
    ) {}

    encryptBytes(plaintext: Uint8Array, associatedData = EMPTY_BYTES): Uint8Array {
        return this.crypto.encryptBytes(this.takeNextParameters(associatedData), plaintext);
    }

    decryptBytes(ciphertext: Uint8Array, associatedData = EMPTY_BYTES): Uint8Array {
        if (ciphertext.length < TAG_BYTES) throw new ProtocolError(`Ciphertext length ${ciphertext.length} is below the tag length`);
        try {
            return this.crypto.decryptBytes(this.takeNextParameters(associatedData), ciphertext);
        } catch (cause) {
            throw new ProtocolError('Authentication tag is invalid', { cause });
        }
    }

    /** The nonce is four zero bytes followed by the counter as a little-endian uint64. */
    private takeNextParameters(associatedData: Uint8Array): AeadParameters {
        const nonce = new Uint8Array(12);
        const view = new DataView(nonce.buffer);
        view.setUint32(4, this.counter % 2 ** 32, true);
        view.setUint32(8, Math.floor(this.counter / 2 ** 32), true);
        this.counter++;
        return { key: this.key, nonce, associatedData };
    }
}
