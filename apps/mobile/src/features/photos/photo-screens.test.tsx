import { screen } from '@testing-library/react-native';
import { openSearchResult } from '../../../test/demo-steps.ts';
import { createTestDevice, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';
import type { PermissionStatus } from '../../services/services.ts';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

async function takeJobPhoto(permission: PermissionStatus): Promise<void> {
  const device = createTestDevice();
  device.services.imagePicker.requestCameraPermission = () => Promise.resolve(permission);
  device.services.imagePicker.takePhoto = () => Promise.resolve(new Uint8Array(1));
  await renderDemoApp(device);
  await openSearchResult('Backflow test', 'Jobs');
  await pressByLabel('Add photo');
  await pressByText('Take a photo');
}

test('a photo that was just taken opens in the viewer', async () => {
  await takeJobPhoto('granted');

  await pressByLabel('View photo 1 of 1');

  expect(await screen.findByLabelText('Close photo')).toBeOnTheScreen();
});

test('a denied camera offers the gallery and Settings', async () => {
  await takeJobPhoto('denied');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();
});
