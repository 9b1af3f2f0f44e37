/** Raw 32-byte X25519 keys. */
export interface KeyPair {
    publicKey: Uint8Array;
    privateKey: Uint8Array;
}

export interface AeadParameters {
    /** 32 bytes. */
    key: Uint8Array;
    /** 12 bytes. */
    nonce: Uint8Array;
    associatedData: Uint8Array;
}

export interface CryptoProvider {
    getRandomBytes(byteCount: number): Uint8Array;
    /** X25519. Any 32 bytes are a valid privateKey. */
    derivePublicKey(privateKey: Uint8Array): Uint8Array;
    /** X25519. Throws for a low-order publicKey. */
    deriveSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
    computeSha256(data: Uint8Array): Uint8Array;
    computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
    /** ChaCha20-Poly1305. Returns the ciphertext followed by the 16-byte tag. */
    encryptBytes(parameters: AeadParameters, plaintext: Uint8Array): Uint8Array;
    /** Throws when the tag is invalid. */
    decryptBytes(parameters: AeadParameters, ciphertext: Uint8Array): Uint8Array;
}

/** The system keychain. */
export interface SecretStore {
    /** Resolves to null when the key is absent, and rejects when the keychain fails. */
    readSecret(key: string): Promise<string | null>;
    writeSecret(key: string, value: string): Promise<void>;
}
