import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setAppState } from '../../../test/app-state.ts';
import {
  backUpForms,
  launchBackupDevice,
  relaunchApp,
  RESTORED_NOTICE,
  type BackupDevice,
} from '../../../test/backup-steps.ts';
import { fillFields, pressByText } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

/** Types a new client's name, and opens that form again after the system has ended the app. */
async function restoreNewClient(): Promise<BackupDevice> {
  const device = await launchBackupDevice();
  await act(() => router.push('/clients/new'));
  await fillFields({ Name: 'Sam Lee' });
  await backUpForms(device);
  await relaunchApp(device);
  await act(() => router.push('/clients/new'));
  await screen.findByText(RESTORED_NOTICE);
  return device;
}

test('a new client is restored after the app is ended in the background', async () => {
  await restoreNewClient();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Lee');
});

test('saving a restored form deletes its backup', async () => {
  const { listBackupKeys } = await restoreNewClient();

  await pressByText('Save client');

  await screen.findByText('Add address');
  expect(await listBackupKeys()).toEqual([]);
});

test('Discard resets a restored form and deletes its backup', async () => {
  const { listBackupKeys } = await restoreNewClient();

  await pressByText('Discard');

  await waitFor(() => expect(screen.queryByText(RESTORED_NOTICE)).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(await listBackupKeys()).toEqual([]);
});

test('closing a restored form asks, then deletes its backup', async () => {
  const { listBackupKeys, services } = await restoreNewClient();

  await act(() => router.back());

  await waitFor(() => expect(screen.queryByText(RESTORED_NOTICE)).toBeNull());
  expect(services.feedback.confirm).toHaveBeenCalledTimes(1);
  expect(await listBackupKeys()).toEqual([]);
});

test('a form whose edits were undone keeps no backup', async () => {
  const { listBackupKeys } = await restoreNewClient();
  await fillFields({ Name: '' });

  await setAppState('background');

  expect(await listBackupKeys()).toEqual([]);
});

test('a form that is being saved is not backed up', async () => {
  const { listBackupKeys } = await launchBackupDevice();
  await act(() => router.push('/leads/new'));
  await fillFields({ Name: 'Sam Lee', Phone: '0491 570 156' });
  await pressByText('Save lead');

  await setAppState('background');

  await waitFor(() => expect(screen.queryByText('Save lead')).toBeNull());
  expect(await listBackupKeys()).toEqual([]);
});
