import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { createFakeContacts } from '../../../../../dev/fakes/device/fake-contacts.ts';
import { createTestDevice, pressByText, renderDemoApp } from '../../../test/render-app.tsx';
import type { PickedFile } from '../../services/file-picker.ts';

function buildFile(text: string, byteCount = text.length): PickedFile {
  return { name: 'clients.csv', byteCount, readBytes: jest.fn(() => Promise.resolve(new TextEncoder().encode(text))) };
}

test('calling a new lead opens the dialler and marks it contacted', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderDemoApp();

  await pressByText('New lead: Jack Wu', 'Call');

  expect(await screen.findByLabelText('Status: Contacted')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('tel:+61491572665');
});

test('denied access to contacts leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const device = createTestDevice();
  device.services.contacts = createFakeContacts({ answer: 'denied' });
  await renderDemoApp(device);
  await act(() => router.push('/clients/import/contacts'));

  await pressByText('Continue', 'Open Settings');

  expect(openSettings).toHaveBeenCalled();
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
