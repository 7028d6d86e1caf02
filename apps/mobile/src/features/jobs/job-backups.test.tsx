import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backUpForms, launchBackupDevice, relaunchApp } from '../../../test/backup-steps.ts';
import { openSearchResult } from '../../../test/demo-steps.ts';
import { fillFields, pressByText } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

test('a new job is restored together with the item that was open', async () => {
  const device = await launchBackupDevice();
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

test('a new job is not restored at another time of the calendar', async () => {
  const device = await launchBackupDevice();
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
  const device = await launchBackupDevice();
  const openScheduleEditor = async (): Promise<void> => fireEvent.press(await screen.findByText(/^Schedule /));
  await openScheduleEditor();
  await pressByText('Recurring');
  await backUpForms(device);
  await relaunchApp(device);

  await openScheduleEditor();

  expect(await screen.findByText('Items for each visit')).toBeOnTheScreen();
});

test("a job's new item is not restored as a material", async () => {
  const device = await launchBackupDevice();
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
