import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backUpForms, launchBackupDevice, relaunchApp, RESTORED_NOTICE } from '../../../test/backup-steps.ts';
import { fillFields, pressByText } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

async function openClient(address: string): Promise<void> {
  await act(() => router.push('/clients'));
  await pressByText(address);
}

/** Opens the new-client form from the client picker, after searching for `search`. */
async function openSearchedClient(search: string): Promise<void> {
  await act(() => router.push('/jobs/new'));
  await fillFields({ 'Name, phone or address': search });
  await pressByText('New client');
}

test('an address is not restored for another client', async () => {
  const device = await launchBackupDevice();
  await openClient('19 Bourne St, Petersham');
  await pressByText('Add address');
  await fillFields({ 'Access notes': 'Side gate' });
  await backUpForms(device);
  await relaunchApp(device);

  await act(() => router.push('/clients'));
  await pressByText('Tom Nguyen', 'Add address');

  expect(await device.listBackupKeys()).toHaveLength(1);
  expect(screen.getByLabelText('Access notes')).toHaveDisplayValue('');
});

test('a new client is not restored over a search for someone else', async () => {
  const device = await launchBackupDevice();
  await act(() => router.push('/clients/new'));
  await fillFields({ Name: 'Sam Lee', Phone: '0491 579 212' });
  await backUpForms(device);
  await relaunchApp(device);

  await openSearchedClient('Nora Bell');

  expect(await device.listBackupKeys()).toHaveLength(1);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Bell');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
});

test('a restored client keeps the name that came from a search', async () => {
  const device = await launchBackupDevice();
  await openSearchedClient('Nora Bell');
  await fillFields({ Phone: '0491 579 212' });
  await backUpForms(device);
  await relaunchApp(device);

  await openSearchedClient('nora');

  await screen.findByText(RESTORED_NOTICE);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Bell');
});
