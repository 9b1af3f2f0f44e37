import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { Mutex } from 'async-mutex';
import type { CoreServices } from '~/features/core-services';
import type { KeyPair } from '~/platform/crypto-provider';
import { createKeyPair } from '~/protocol/keys';
import { settingsChanged } from '~/store/settings-slice';

const SECRET_KEY = 'sync-private-key';

export class KeychainError extends Error {
    override readonly name = 'KeychainError';
}

/** The phone's static key pair, whose private key is in the keychain. */
export class SyncIdentity {
    private readonly mutex = new Mutex();
    private keyPair: KeyPair | null = null;

    /** @param onKeyCreated Called after a new key is stored. No earlier pairing is valid for it. */
    constructor(
        private readonly core: CoreServices,
        private readonly onKeyCreated: () => void,
    ) {}

    /** Rejects with KeychainError when the keychain fails, and never replaces the key in that case. */
    getKeyPair(): Promise<KeyPair> {
        return this.mutex.runExclusive(async () => {
            try {
                this.keyPair ??= (await this.readKeyPair()) ?? (await this.storeNewKeyPair());
                return this.keyPair;
            } catch (cause) {
                throw new KeychainError(`Keychain access to ${SECRET_KEY} failed`, { cause });
            }
        });
    }

    private async readKeyPair(): Promise<KeyPair | null> {
        const { platform, store } = this.core;
        if (!store.getState().settings.hasSyncIdentity) return null;
        const privateKeyHex = await platform.secrets.readSecret(SECRET_KEY);
        return privateKeyHex === null ? null : createKeyPair(platform.crypto, hexToBytes(privateKeyHex));
    }

    private async storeNewKeyPair(): Promise<KeyPair> {
        const { platform, store } = this.core;
        const keyPair = createKeyPair(platform.crypto);
        await platform.secrets.writeSecret(SECRET_KEY, bytesToHex(keyPair.privateKey));
        store.dispatch(settingsChanged({ hasSyncIdentity: true }));
        this.onKeyCreated();
        return keyPair;
    }
}
