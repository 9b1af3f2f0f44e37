import { utf8ToBytes } from '@noble/ciphers/utils.js';
import type { CryptoProvider } from '~/platform/crypto-provider';
import { concatBytes } from '~/utils/bytes';

export const NONCE_BYTES = 32;

const CODE_DIGIT_COUNT = 6;
const CODE_SOURCE_BYTES = 6;

interface PairingCodeInput {
    handshakeHash: Uint8Array;
    phoneKey: Uint8Array;
    desktopKey: Uint8Array;
    phoneNonce: Uint8Array;
    desktopNonce: Uint8Array;
}

/** Binds the phone to phoneNonce before it sees desktopNonce, so that neither side can choose the code. */
export function computeCommitment(crypto: CryptoProvider, phoneNonce: Uint8Array, handshakeHash: Uint8Array): Uint8Array {
    return crypto.computeHmacSha256(phoneNonce, concatBytes([utf8ToBytes('commit'), handshakeHash]));
}

export function computePairingCode(crypto: CryptoProvider, input: PairingCodeInput): string {
    const { handshakeHash, phoneKey, desktopKey, phoneNonce, desktopNonce } = input;
    const digest = crypto.computeHmacSha256(
        handshakeHash,
        concatBytes([utf8ToBytes('code'), phoneKey, desktopKey, phoneNonce, desktopNonce]),
    );
    const bigEndianValue = digest.subarray(0, CODE_SOURCE_BYTES).reduce((value, byte) => value * 256 + byte, 0);
    return String(bigEndianValue % 10 ** CODE_DIGIT_COUNT).padStart(CODE_DIGIT_COUNT, '0');
}
