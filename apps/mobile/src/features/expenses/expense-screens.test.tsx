import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openSearchResult } from '../../../test/demo-steps.ts';
import {
  createTestDevice,
  fillFields,
  pressByText,
  renderDemoApp,
  type TestDevice,
} from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

const RECEIPT_LINES = ['HARBOUR FUEL', '10/01/27', 'TOTAL $70.40', 'GST $6.40'];

function renderWithCamera(recognizeText: () => Promise<string[]>): Promise<TestDevice> {
  const device = createTestDevice();
  device.services.imagePicker.takePhoto = () => Promise.resolve(new Uint8Array(1));
  device.services.textRecognizer = { recognizeText };
  return renderDemoApp(device);
}

test("a scanned receipt takes its supplier's last category", async () => {
  await renderWithCamera(() => Promise.resolve(RECEIPT_LINES));

  await act(() => router.push('/expenses/new?scan=true'));

  expect(await screen.findByRole('radio', { name: 'Fuel', checked: true })).toBeOnTheScreen();
});

test('an amount typed while the receipt is being read is kept', async () => {
  const recognition = Promise.withResolvers<string[]>();
  await renderWithCamera(() => recognition.promise);
  await act(() => router.push('/expenses/new?scan=true'));
  await screen.findByText('Reading your receipt…');
  await fillFields({ Amount: '55' });

  await act(() => recognition.resolve(RECEIPT_LINES));

  expect(await screen.findByLabelText('Supplier was read from the receipt')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('55');
});

test('a receipt stays attached when text recognition fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await renderWithCamera(() => Promise.reject(new Error('The model is not downloaded')));

  await act(() => router.push('/expenses/new?scan=true'));

  expect(await screen.findByText("We couldn't read this one. Type the details in.")).toBeOnTheScreen();
  expect(screen.getByLabelText('View receipt')).toBeOnTheScreen();
});

test('Cancel asks before discarding a scanned receipt', async () => {
  const { services } = await renderWithCamera(() => Promise.resolve([]));
  await act(() => router.push('/expenses/new?scan=true'));
  await screen.findByText("We couldn't read this one. Type the details in.");

  await pressByText('Cancel');

  expect(services.feedback.confirm).toHaveBeenCalledWith(expect.objectContaining({ title: 'Discard your changes?' }));
});

test("an edited expense's GST follows its new amount", async () => {
  await renderDemoApp();
  await openSearchResult('Southern Mobile', 'Expenses');
  await pressByText('Edit');

  await fillFields({ Amount: '77' });
  await pressByText('Save expense');

  expect(await screen.findByLabelText('GST $7.00')).toBeOnTheScreen();
});

test("the job and the date chosen in their pickers show on the expense's form", async () => {
  await renderDemoApp();
  await act(() => router.push('/expenses/new'));

  await pressByText('Job or project');
  await fillFields({ 'Job, project or client': 'Plant room' });
  await pressByText('Plant room upgrade', '12 Jan 2027', 'Yesterday');

  expect(await screen.findByText('Bay Strata · Project')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Date: 11 Jan 2027')).toBeOnTheScreen();
});

test("Export shares a period's expenses as a CSV", async () => {
  const { services } = await renderDemoApp();

  await pressByText('Money', 'Expenses', 'Export', 'Last quarter');

  const fileName = 'Harbour-Plumbing-expenses-2026-10-01-2026-12-31.csv';
  await waitFor(() => expect(services.fileSharer.share).toHaveBeenCalledWith(expect.stringContaining(fileName), 'csv'));
});

test('a new note shows on its job with its date', async () => {
  await renderDemoApp();
  await openSearchResult('Backflow test', 'Jobs');

  await pressByText('Add note');
  await fillFields({ Note: 'Valve passed at 35 kPa' });
  await pressByText('Save note');

  expect(await screen.findByRole('button', { name: /Tue 12 Jan, 9:00 am\s*Valve passed at 35 kPa/ })).toBeOnTheScreen();
});
