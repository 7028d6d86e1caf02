import { act, cleanup, screen } from '@testing-library/react-native';
import type { SqlConnection } from '../src/database/sql-connection.ts';
import { setAppState } from './app-state.ts';
import { createSignedInDevice, createTestDevice, renderApp, type TestDevice } from './render-app.tsx';

export const RESTORED_NOTICE = 'We kept your unsaved changes';

export interface BackupDevice extends TestDevice {
  /** Returns the keys of the stored backups, once the app's queued statements have run. */
  listBackupKeys: () => Promise<string[]>;
}

/** Launches the demo business offline. */
export async function launchBackupDevice(): Promise<BackupDevice> {
  const device = createTestDevice();
  const { openDatabase } = device.services;
  let connection: SqlConnection | undefined;
  device.services.openDatabase = async (name) => (connection = await openDatabase(name));
  await createSignedInDevice(device);
  device.setOnline(false);
  await relaunchApp(device);

  async function listBackupKeys(): Promise<string[]> {
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    const rows = await connection?.query<{ key: string }>('select key from editBackups order by key', []);
    return rows?.map(({ key }) => key) ?? [];
  }
  return { ...device, listBackupKeys };
}

export async function relaunchApp(device: TestDevice): Promise<void> {
  await cleanup();
  await setAppState('active');
  await renderApp(device);
  await screen.findByText('Needs you');
}

export async function backUpForms({ listBackupKeys }: BackupDevice, expectedCount = 1): Promise<void> {
  await setAppState('background');
  expect(await listBackupKeys()).toHaveLength(expectedCount);
}
