import type { CryptoProvider } from './crypto-provider';

const CIPHER_NAME = 'chacha20-poly1305';
const CIPHER_OPTIONS = { authTagLength: 16 };
const KEY_BYTE_COUNT = 32;
/** The DER bytes that precede a raw X25519 key (RFC 8410). */
const PKCS8_PREFIX = [0x30, 0x2e, 0x02, 0x01, 0x00, 0x30, 0x05, 0x06, 0x03, 0x2b, 0x65, 0x6e, 0x04, 0x22, 0x04, 0x20];
const SPKI_PREFIX = [0x30, 0x2a, 0x30, 0x05, 0x06, 0x03, 0x2b, 0x65, 0x6e, 0x03, 0x21, 0x00];

interface Digest<Bytes> {
    update(data: Bytes): { digest(): Uint8Array };
}

interface Cipher<Bytes> {
    setAAD(data: Bytes, options: { plaintextLength: number }): unknown;
    update(data: Bytes): Uint8Array;
    final(): Uint8Array;
}

interface ExportableKey {
    export(options: { format: 'der'; type: 'spki' }): Uint8Array;
}

type CipherArguments<Bytes> = [algorithm: typeof CIPHER_NAME, key: Bytes, nonce: Bytes, options: typeof CIPHER_OPTIONS];

/** The subset of the node:crypto API that this provider calls. react-native-quick-crypto implements it too. */
interface CryptoModule<Bytes, PrivateKey, PublicKey> {
    randomBytes(byteCount: number): Uint8Array;
    createHash(algorithm: 'sha256'): Digest<Bytes>;
    createHmac(algorithm: 'sha256', key: Bytes): Digest<Bytes>;
    createPrivateKey(input: { key: Bytes; format: 'der'; type: 'pkcs8' }): PrivateKey;
    createPublicKey(input: NoInfer<PrivateKey> | { key: Bytes; format: 'der'; type: 'spki' }): PublicKey;
    diffieHellman(keys: { privateKey: NoInfer<PrivateKey>; publicKey: NoInfer<PublicKey> }): Uint8Array | void;
    createCipheriv(...args: CipherArguments<Bytes>): Cipher<Bytes> & { getAuthTag(): Uint8Array };
    createDecipheriv(...args: CipherArguments<Bytes>): Cipher<Bytes> & { setAuthTag(tag: Bytes): unknown };
}

interface BufferFactory<Bytes> {
    concat(parts: Uint8Array[]): Bytes;
}

/** Returns a plain view, because Buffer overrides slice and other Uint8Array methods. */
function toUint8Array(bytes: Uint8Array): Uint8Array {
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** @param BufferClass The Buffer implementation that cryptoModule accepts. */
export function createOpenSslCryptoProvider<Bytes extends Uint8Array, PrivateKey, PublicKey extends ExportableKey>(
    cryptoModule: CryptoModule<NoInfer<Bytes>, PrivateKey, PublicKey>,
    BufferClass: BufferFactory<Bytes>,
): CryptoProvider {
    const toBuffer = (...parts: Uint8Array[]): Bytes => BufferClass.concat(parts);

    function encodeKey(derPrefix: number[], key: Uint8Array): Bytes {
        if (key.length !== KEY_BYTE_COUNT) throw new RangeError(`Key length ${key.length} does not equal ${KEY_BYTE_COUNT}`);
        return toBuffer(Uint8Array.from(derPrefix), key);
    }

    function importPrivateKey(privateKey: Uint8Array): PrivateKey {
        return cryptoModule.createPrivateKey({ key: encodeKey(PKCS8_PREFIX, privateKey), format: 'der', type: 'pkcs8' });
    }

    return {
        getRandomBytes: byteCount => toUint8Array(cryptoModule.randomBytes(byteCount)),
        computeSha256: data => toUint8Array(cryptoModule.createHash('sha256').update(toBuffer(data)).digest()),
        computeHmacSha256: (key, data) => toUint8Array(cryptoModule.createHmac('sha256', toBuffer(key)).update(toBuffer(data)).digest()),

        derivePublicKey(privateKey) {
            const derBytes = cryptoModule.createPublicKey(importPrivateKey(privateKey)).export({ format: 'der', type: 'spki' });
            return toUint8Array(derBytes).slice(SPKI_PREFIX.length);
        },

        deriveSharedSecret(privateKey, publicKey) {
            const sharedSecret = cryptoModule.diffieHellman({
                privateKey: importPrivateKey(privateKey),
                publicKey: cryptoModule.createPublicKey({ key: encodeKey(SPKI_PREFIX, publicKey), format: 'der', type: 'spki' }),
            });
            if (!sharedSecret || sharedSecret.every(byte => byte === 0)) throw new Error('publicKey is a low-order point');
            return toUint8Array(sharedSecret);
        },

        encryptBytes({ key, nonce, associatedData }, plaintext) {
            const cipher = cryptoModule.createCipheriv(CIPHER_NAME, toBuffer(key), toBuffer(nonce), CIPHER_OPTIONS);
            cipher.setAAD(toBuffer(associatedData), { plaintextLength: plaintext.length });
            return toUint8Array(toBuffer(cipher.update(toBuffer(plaintext)), cipher.final(), cipher.getAuthTag()));
        },

        decryptBytes({ key, nonce, associatedData }, ciphertext) {
            const plaintextLength = ciphertext.length - CIPHER_OPTIONS.authTagLength;
            if (plaintextLength < 0) throw new RangeError(`ciphertext length ${ciphertext.length} is less than the tag length`);
            const decipher = cryptoModule.createDecipheriv(CIPHER_NAME, toBuffer(key), toBuffer(nonce), CIPHER_OPTIONS);
            decipher.setAAD(toBuffer(associatedData), { plaintextLength });
            decipher.setAuthTag(toBuffer(ciphertext.subarray(plaintextLength)));
            return toUint8Array(toBuffer(decipher.update(toBuffer(ciphertext.subarray(0, plaintextLength))), decipher.final()));
        },
    };
}
