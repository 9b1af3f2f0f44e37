import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { SecretStore } from '~/platform/crypto-provider';
import { ProcessLifetime } from './process-lifetime';

/** Keeps development secrets unencrypted in a JSON file that only its owner can read. */
export class FileSecretStore implements SecretStore {
    /** While set, every call rejects with this error. */
    keychainError: Error | null = null;

    constructor(
        private readonly absolutePath: string,
        private readonly lifetime = new ProcessLifetime(),
    ) {}

    readSecret(key: string): Promise<string | null> {
        return this.lifetime.runNativeCall(() => this.loadSecrets().get(key) ?? null);
    }

    writeSecret(key: string, value: string): Promise<void> {
        return this.lifetime.runNativeCall(() => {
            writeFileSync(this.absolutePath, JSON.stringify([...this.loadSecrets().set(key, value)]), { mode: 0o600 });
        });
    }

    private loadSecrets(): Map<string, string> {
        if (this.keychainError) throw this.keychainError;
        return new Map(existsSync(this.absolutePath) ? JSON.parse(readFileSync(this.absolutePath, 'utf8')) : []);
    }
}
