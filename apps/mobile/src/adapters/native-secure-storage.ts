import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { SecureStorage } from '../services/services.ts';

export const nativeSecureStorage: SecureStorage = {
  get: async (key) => getItemAsync(key, getOptions()),
  set: async (key, value) => setItemAsync(key, value, getOptions()),
  delete: async (key) => deleteItemAsync(key, getOptions()),
};

/** iOS keeps keychain items when the app is deleted. With a service for each installation, a reinstall is signed out. */
function getOptions(): SecureStoreOptions {
  const installationIdFile = new File(Paths.document, 'installation-id');
  if (!installationIdFile.exists || installationIdFile.textSync() === '') {
    installationIdFile.create({ overwrite: true });
    installationIdFile.writeSync(randomUUID());
  }
  return { keychainService: installationIdFile.textSync(), keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
}
