import { randomUUID } from 'node:crypto';
import type { SecureStoreOptions } from 'expo-secure-store';
import { expect, test, vi } from 'vitest';
import { nativeSecureStorage } from './native-secure-storage.ts';

const { keychain, files } = vi.hoisted(() => ({
  keychain: new Map<string, string>(),
  files: new Map<string, string>(),
}));
vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: (key: string, options: SecureStoreOptions) => keychain.get(`${options.keychainService}/${key}`) ?? null,
  setItemAsync: (key: string, value: string, options: SecureStoreOptions) =>
    keychain.set(`${options.keychainService}/${key}`, value),
}));
vi.mock('expo-file-system', () => ({
  Paths: {},
  File: vi.fn(function (_directory: unknown, name: string) {
    return {
      exists: files.has(name),
      create: () => files.set(name, ''),
      writeSync: (text: string) => files.set(name, text),
      textSync: () => files.get(name),
    };
  }),
}));

test('get returns a value that this installation set', async () => {
  await nativeSecureStorage.set('session', 'token');

  expect(await nativeSecureStorage.get('session')).toBe('token');
});

test("get returns null after a reinstall, which deletes the app's files but not its keychain items", async () => {
  await nativeSecureStorage.set('session', 'token');

  files.clear();

  expect(await nativeSecureStorage.get('session')).toBeNull();
});
