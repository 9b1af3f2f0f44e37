import type * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../crypto-provider';

export function createSecretStore(secureStore: typeof SecureStore): SecretStore {
    // Overwriting an item never changes its accessibility. This value excludes the item from backups to another device.
    const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    return {
        readSecret: key => secureStore.getItemAsync(key, options),
        writeSecret: (key, value) => secureStore.setItemAsync(key, value, options),
    };
}
