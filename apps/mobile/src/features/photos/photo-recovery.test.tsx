import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { router } from 'expo-router';
import { openSearchResult } from '../../../test/demo-steps.ts';
import {
  createSignedInDevice,
  pressByLabel,
  pressByText,
  renderApp,
  type TestDevice,
} from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

/** Launches the app offline, with a camera and a gallery that never return. */
async function launchApp(): Promise<TestDevice> {
  const device = await createSignedInDevice();
  const openPicker = jest.fn(() => new Promise<never>(noop));
  Object.assign(device.services.imagePicker, { takePhoto: openPicker, pickFromLibrary: openPicker });
  device.setOnline(false);
  await renderApp(device);
  await screen.findByText('Needs you');
  return device;
}

/** Unmounts the app once its picker is open, and launches it again with the picker's result pending. */
async function restartWithPendingImage(device: TestDevice): Promise<void> {
  const { imagePicker } = device.services;
  await waitFor(() => expect(imagePicker.takePhoto).toHaveBeenCalled());
  await cleanup();
  imagePicker.takePendingImages = () => Promise.resolve([new Uint8Array(1)]);
  await renderApp(device);
}

test('an interrupted job photo is added to its job', async () => {
  const device = await launchApp();
  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Photo');

  await restartWithPendingImage(device);

  expect(await screen.findByLabelText('View photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Backflow test' })).toBeOnTheScreen();
});

test('an interrupted form photo is added to its answer', async () => {
  const device = await launchApp();
  await pressByText('Hot water replacement', 'Completion sign-off');
  await pressByLabel(/^Add to /);
  await pressByText('Take a photo');

  await restartWithPendingImage(device);

  expect(await screen.findByLabelText('View photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Complete form')).toBeOnTheScreen();
});

test('an interrupted scan is read into a new expense for the same job', async () => {
  const device = await launchApp();
  device.services.textRecognizer.recognizeText = () => Promise.resolve(['TOTAL $55.00']);
  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Receipt');

  await restartWithPendingImage(device);

  expect(await screen.findByDisplayValue('$55.00')).toBeOnTheScreen();
  expect(await screen.findByText(/Backflow test/)).toBeOnTheScreen();
});

test('an interrupted receipt is attached to its saved expense', async () => {
  const device = await launchApp();
  await openSearchResult('Southern Mobile', 'Expenses');
  await pressByText('Scan receipt');

  await restartWithPendingImage(device);

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
});

test('an interrupted logo is saved to the business', async () => {
  const device = await launchApp();
  await pressByLabel('Settings');
  await pressByText('Harbour Plumbing');
  await pressByLabel('Remove logo');
  await pressByText('Save');
  await screen.findByText('Price book');
  await pressByText('Harbour Plumbing');
  await pressByLabel('Add logo');

  await restartWithPendingImage(device);

  await screen.findByText('Price book');
  await pressByText('Harbour Plumbing');
  expect(await screen.findByLabelText('Remove logo')).toBeOnTheScreen();
});

test("an interrupted website photo is added to the website's other photos", async () => {
  const device = await launchApp();
  device.services.imagePicker.pickFromLibrary = () => Promise.resolve([new Uint8Array(2)]);
  await act(() => router.push('/settings/website'));
  await pressByLabel('Add photo');
  await pressByText('Choose from gallery');
  await screen.findByLabelText('View photo 1 of 1');
  await pressByLabel('Add photo');
  await pressByText('Take a photo');

  await restartWithPendingImage(device);

  expect(await screen.findByLabelText('View photo 2 of 2')).toBeOnTheScreen();
});
