import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

function getInstallationId(): string {
  const file = new File(Paths.document, 'installation-id');
  if (!file.exists) {
    file.writeSync(randomUUID());
  }
  return file.textSync();
}

export function createSecureStorage(): SecureStorage {
  const options = {
    // Readable when iOS launches the app in the background, and never restored to another device.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // The iOS keychain outlives the app. A new installation must not start with the session of a deleted one.
    keychainService: getInstallationId(),
  };
  return {
    get: (key) => SecureStore.getItemAsync(key, options),
    set: (key, value) => SecureStore.setItemAsync(key, value, options),
    delete: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
