import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';
import { noop } from 'es-toolkit/function';
import { router } from 'expo-router';
import { setAppState } from '../../../test/app-state.ts';
import { openSearchResult } from '../../../test/demo-steps.ts';
import {
  createSignedInDevice,
  createTestDevice,
  fillFields,
  pressByLabel,
  pressByText,
  renderApp,
  type TestDevice,
} from '../../../test/render-app.tsx';
import type { SqlConnection } from '../../database/sql-connection.ts';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

const NOTICE = 'We kept your unsaved changes';

interface BackupDevice extends TestDevice {
  /** Returns the keys of the stored backups, once the app's queued statements have run. */
  listBackupKeys: () => Promise<string[]>;
}

/** Launches the demo business offline. */
async function launchApp(): Promise<BackupDevice> {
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

async function relaunchApp(device: TestDevice): Promise<void> {
  await cleanup();
  await setAppState('active');
  await renderApp(device);
  await screen.findByText('Needs you');
}

async function backUpForms({ listBackupKeys }: BackupDevice, expectedCount = 1): Promise<void> {
  await setAppState('background');
  expect(await listBackupKeys()).toHaveLength(expectedCount);
}

async function openNewClient(): Promise<void> {
  await act(() => router.push('/clients/new'));
}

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

/** Types the supplier of a new expense for the job "Backflow test", and relaunches the app. */
async function interruptJobExpense(): Promise<BackupDevice> {
  const device = await launchApp();
  device.services.imagePicker.takePhoto = jest.fn(() => new Promise<never>(noop));
  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Add expense');
  await fillFields({ Supplier: 'Timber Yard' });
  await backUpForms(device);
  await relaunchApp(device);
  return device;
}

/** Types a new client's name, and opens that form again after the system has ended the app. */
async function restoreNewClient(): Promise<BackupDevice> {
  const device = await launchApp();
  await openNewClient();
  await fillFields({ Name: 'Sam Lee' });
  await backUpForms(device);
  await relaunchApp(device);
  await openNewClient();
  await screen.findByText(NOTICE);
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

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(await listBackupKeys()).toEqual([]);
});

test('closing a restored form asks, then deletes its backup', async () => {
  const { listBackupKeys, services } = await restoreNewClient();

  await act(() => router.back());

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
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
  const { listBackupKeys } = await launchApp();
  await act(() => router.push('/leads/new'));
  await fillFields({ Name: 'Sam Lee', Phone: '0491 570 156' });
  await pressByText('Save lead');

  await setAppState('background');

  await waitFor(() => expect(screen.queryByText('Save lead')).toBeNull());
  expect(await listBackupKeys()).toEqual([]);
});

test('an address is not restored for another client', async () => {
  const device = await launchApp();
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

test('a new job is restored together with the item that was open', async () => {
  const device = await launchApp();
  const openNewJob = async (): Promise<void> => {
    await act(() => router.push('/jobs/new'));
    await pressByText('19 Bourne St, Petersham');
  };
  await openNewJob();
  await fillFields({ Title: 'Leaking cistern' });
  await pressByText('Add item');
  await fillFields({ Description: 'Inlet valve' });
  await backUpForms(device, 2);
  await relaunchApp(device);

  await openNewJob();
  await screen.findByDisplayValue('Leaking cistern');
  await pressByText('Add item');

  expect(await screen.findByDisplayValue('Inlet valve')).toBeOnTheScreen();
});

test('a restored expense keeps the date on which it was typed', async () => {
  const device = await launchApp();
  await act(() => router.push('/expenses/new'));
  await fillFields({ Supplier: 'Timber Yard' });
  await backUpForms(device);
  device.services.clock = { now: () => addMinutes(TEST_NOW, 2 * MINUTES_PER_DAY) };
  await relaunchApp(device);

  await act(() => router.push('/expenses/new'));

  await screen.findByText(NOTICE);
  expect(screen.getByLabelText('Date: 12 Jan 2027')).toBeOnTheScreen();
});

test('a recovered receipt joins what was typed in the new expense', async () => {
  const device = await launchApp();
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

test('a new client is not restored over a search for someone else', async () => {
  const device = await launchApp();
  await openNewClient();
  await fillFields({ Name: 'Sam Lee', Phone: '0491 579 212' });
  await backUpForms(device);
  await relaunchApp(device);

  await openSearchedClient('Nora Bell');

  expect(await device.listBackupKeys()).toHaveLength(1);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Bell');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
});

test('a restored client keeps the name that came from a search', async () => {
  const device = await launchApp();
  await openSearchedClient('Nora Bell');
  await fillFields({ Phone: '0491 579 212' });
  await backUpForms(device);
  await relaunchApp(device);

  await openSearchedClient('nora');

  await screen.findByText(NOTICE);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Bell');
});

test('a new job is not restored at another time of the calendar', async () => {
  const device = await launchApp();
  const openNewJob = async (date: string): Promise<void> => {
    await act(() => router.push({ pathname: '/jobs/new', params: { date, time: '09:00' } }));
    await pressByText('19 Bourne St, Petersham');
  };
  await openNewJob('2027-01-14');
  await pressByText('Recurring');
  await backUpForms(device);
  await relaunchApp(device);

  await openNewJob('2027-01-21');

  await screen.findByText('Save job');
  expect(await device.listBackupKeys()).toHaveLength(1);
  expect(screen.queryByText('Items for each visit')).toBeNull();
});

test('Schedule job restores its edited schedule in place of the suggested one', async () => {
  const device = await launchApp();
  const openScheduleEditor = async (): Promise<void> => fireEvent.press(await screen.findByText(/^Schedule /));
  await openScheduleEditor();
  await pressByText('Recurring');
  await backUpForms(device);
  await relaunchApp(device);

  await openScheduleEditor();

  expect(await screen.findByText('Items for each visit')).toBeOnTheScreen();
});

test("a job's new item is not restored as a material", async () => {
  const device = await launchApp();
  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Edit', 'Add item');
  await fillFields({ Description: 'Extra hour' });
  await backUpForms(device);
  await relaunchApp(device);

  await openSearchResult('Backflow test', 'Jobs');
  await pressByText('Add material');

  expect(await device.listBackupKeys()).toHaveLength(1);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});
