import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { createFakeContacts } from '../../../../../dev/fakes/device/fake-contacts.ts';
import { createTestDevice, fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';
import type { PickedFile } from '../../services/file-picker.ts';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

function buildFile(text: string, byteCount = text.length): PickedFile {
  return { name: 'clients.csv', byteCount, readBytes: jest.fn(() => Promise.resolve(new TextEncoder().encode(text))) };
}

/** Opens Dev Patel, who has invoices. */
async function openClient(): Promise<void> {
  await act(() => router.push('/clients'));
  await pressByText('19 Bourne St, Petersham');
}

test('an address is added to a client', async () => {
  await renderDemoApp();
  await openClient();

  await pressByText('Add address');
  await fillFields({ Address: '9 Park Rd, Tempe NSW 2044' });
  await pressByText('Save address');

  expect(await screen.findByText('9 Park Rd, Tempe')).toBeOnTheScreen();
});

test('an archived client with invoices is not offered Archive in place of Delete', async () => {
  const { feedback } = (await renderDemoApp()).services;
  await openClient();
  await pressByLabel('More');
  await pressByText('Archive client');
  await screen.findByText('Hidden from your client list');

  await pressByLabel('More');
  await pressByText('Delete client');

  await waitFor(() =>
    expect(feedback.showToast).toHaveBeenCalledWith(expect.stringContaining("can't be deleted"), 'error'),
  );
  expect(feedback.confirm).not.toHaveBeenCalled();
});

test('a phone number that finds no client starts the new client', async () => {
  await renderDemoApp();
  await act(() => router.push('/jobs/new'));
  await fillFields({ 'Name, phone or address': '0491 574 118' });

  await pressByText('New client');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('0491 574 118');
});

test('sharing more contacts keeps the selection', async () => {
  const device = createTestDevice();
  device.services.contacts = createFakeContacts({ answer: 'limited' });
  await renderDemoApp(device);
  await act(() => router.push('/clients/import/contacts'));
  await pressByText('Continue', 'Grace Okafor');

  await pressByText('Share more contacts');

  await screen.findByText('Zoë Müller');
  expect(screen.getByText('Import 1 client')).toBeOnTheScreen();
});

test('denied access to contacts leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const device = createTestDevice();
  device.services.contacts = createFakeContacts({ answer: 'denied' });
  await renderDemoApp(device);
  await act(() => router.push('/clients'));

  await pressByText('Import', 'From your contacts', 'Continue', 'Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('a typed name is kept when an invalid field stops the use of a matching client', async () => {
  await renderDemoApp();
  await act(() => router.push('/clients/new'));
  await fillFields({ Name: 'Raj Raman', Phone: '04', Email: 'priya@example.com' });

  await pressByLabel('Use Priya Raman');

  await screen.findByText('Enter a mobile number, or a landline with its area code.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raj Raman');
});

test('a file over 10 MB is refused without being read', async () => {
  const device = createTestDevice();
  const file = buildFile('', 10_000_001);
  device.services.filePicker = { pickFile: () => Promise.resolve(file) };
  await renderDemoApp(device);
  await act(() => router.push('/clients/import/csv'));

  await pressByText('Choose a file');

  expect(await screen.findByText(/bigger than 10 MB/)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('an import that loses its connection can be finished', async () => {
  const device = createTestDevice();
  const { fetch, feedback } = device.services;
  const failures = [new TypeError('Network request failed')];
  device.services.filePicker = { pickFile: () => Promise.resolve(buildFile('Name\nJo Wu')) };
  device.services.fetch = (url, options) => {
    const failure = url.endsWith('/api/clients/import') ? failures.pop() : undefined;
    return failure ? Promise.reject(failure) : fetch(url, options);
  };
  await renderDemoApp(device);
  await act(() => router.push('/clients/import/csv'));

  await pressByText('Choose a file', 'Import 1 client', 'Import the rest');

  await waitFor(() => expect(feedback.showToast).toHaveBeenLastCalledWith('1 client imported', 'success'));
});
