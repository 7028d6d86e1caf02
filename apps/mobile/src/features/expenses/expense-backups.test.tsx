import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';
import { noop } from 'es-toolkit/function';
import { router } from 'expo-router';
import { setAppState } from '../../../test/app-state.ts';
import {
  backUpForms,
  launchBackupDevice,
  relaunchApp,
  RESTORED_NOTICE,
  type BackupDevice,
} from '../../../test/backup-steps.ts';
import { openSearchResult } from '../../../test/demo-steps.ts';
import { fillFields, pressByLabel, pressByText, renderApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

/** Types the supplier of a new expense for the job "Backflow test", and relaunches the app. */
async function interruptJobExpense(): Promise<BackupDevice> {
  const device = await launchBackupDevice();
  device.services.imagePicker.takePhoto = jest.fn(() => new Promise<never>(noop));
  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Add expense');
  await fillFields({ Supplier: 'Timber Yard' });
  await backUpForms(device);
  await relaunchApp(device);
  return device;
}

test('a restored expense keeps the date on which it was typed', async () => {
  const device = await launchBackupDevice();
  await act(() => router.push('/expenses/new'));
  await fillFields({ Supplier: 'Timber Yard' });
  await backUpForms(device);
  device.services.clock = { now: () => addMinutes(TEST_NOW, 2 * MINUTES_PER_DAY) };
  await relaunchApp(device);

  await act(() => router.push('/expenses/new'));

  await screen.findByText(RESTORED_NOTICE);
  expect(screen.getByLabelText('Date: 12 Jan 2027')).toBeOnTheScreen();
});

test('a recovered receipt joins what was typed in the new expense', async () => {
  const device = await launchBackupDevice();
  const { imagePicker, textRecognizer } = device.services;
  imagePicker.takePhoto = jest.fn(() => new Promise<never>(noop));
  textRecognizer.recognizeText = () => Promise.resolve(['Pipe & Valve Co', 'TOTAL $55.00']);
  await act(() => router.push('/expenses/new'));
  await fillFields({ Supplier: 'Timber Yard' });
  await pressByLabel('Scan receipt');
  await waitFor(() => expect(imagePicker.takePhoto).toHaveBeenCalled());
  await backUpForms(device);
  await cleanup();
  await setAppState('active');
  imagePicker.takePendingImages = () => Promise.resolve([new Uint8Array(1)]);

  await renderApp(device);

  expect(await screen.findByDisplayValue('$55.00')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Timber Yard')).toBeOnTheScreen();
  expect(screen.getByText('Retake')).toBeOnTheScreen();
});

test("a job's new expense is not restored for another job", async () => {
  const { listBackupKeys } = await interruptJobExpense();

  await openSearchResult('Hot water replacement', 'Jobs');
  await pressByText('Add expense');

  expect(await listBackupKeys()).toHaveLength(1);
  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('');
});

test('Receipt shows a restored expense without opening the camera', async () => {
  const { services } = await interruptJobExpense();

  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Receipt');

  expect(await screen.findByDisplayValue('Timber Yard')).toBeOnTheScreen();
  expect(services.imagePicker.takePhoto).not.toHaveBeenCalled();
});

test('Receipt opens the camera once the restored expense is discarded', async () => {
  const { services } = await interruptJobExpense();
  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Receipt');

  await pressByText('Discard');

  await waitFor(() => expect(services.imagePicker.takePhoto).toHaveBeenCalledTimes(1));
});
