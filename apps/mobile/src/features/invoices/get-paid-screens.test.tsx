import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillFields, pressByText, pressByLabel, renderDemoApp } from '../../../test/render-app.tsx';

/** Opens a route below the current record's. A menu row would wait for the native sheet, which never closes here. */
async function openSubpage(name: string): Promise<void> {
  await screen.findByLabelText('More');
  await act(() => router.push(`./${name}`, { relativeToDirectory: true }));
}

beforeEach(() => renderDemoApp());

test('a new saved item appears in the price book', async () => {
  await pressByLabel('Settings');
  await pressByText('Price book', 'New saved item');

  await fillFields({ Description: 'Camera inspection', 'Price ex GST': '275' });
  await pressByText('Save item');

  expect(await screen.findByText('$275.00 ex GST')).toBeOnTheScreen();
});

test('picking a suggestion while typing a description fills in its price', async () => {
  await pressByText('Send quote to Sam O’Brien', 'Add item');

  await fillFields({ Description: 'temper' });
  await pressByText('Tempering valve');

  expect(await screen.findByDisplayValue('95.00')).toBeOnTheScreen();
});

test('an item can be saved to the price book from a quote', async () => {
  await pressByText('Send quote to Sam O’Brien', 'Pipe and fittings');
  await fireEvent(await screen.findByLabelText('Save to price book'), 'valueChange', true);
  await pressByText('Save item');

  await fillFields({ 'Search saved items': 'fittings' });

  expect(await screen.findByText('$640.00 ex GST · Material')).toBeOnTheScreen();
});

test('moving a line up changes the order', async () => {
  await pressByText('Send quote to Sam O’Brien', 'Reorder');

  await pressByLabel('Move Pipe and fittings up');

  expect(await screen.findByLabelText('Move Labour up')).toBeOnTheScreen();
});

test('the Integrations screen offers to connect Stripe', async () => {
  await pressByLabel('Settings');

  await pressByText('Integrations');

  expect(await screen.findByText('Connect Stripe')).toBeOnTheScreen();
});

test("a deposit is a percentage of the job's total", async () => {
  await pressByText('Work', 'Jobs', 'Backflow test');
  await openSubpage('deposit');

  await fillFields({ 'Percentage of the job': '25' });

  expect(await screen.findByLabelText('This invoice $44.00')).toBeOnTheScreen();
});

test('an adjustment above the invoice is refused beside its field', async () => {
  await pressByText('Money', 'Part paid');
  await openSubpage('adjustment');

  await fillFields({ 'Amount off inc GST': '4000', Reason: 'Pump returned' });
  await pressByText('Issue adjustment note');

  expect(await screen.findByText("You can't take off more than you invoiced.")).toBeOnTheScreen();
});

test("the Send sheet offers the client's email address", async () => {
  await pressByText('Send quote to Sam O’Brien');

  await pressByText('Send');

  expect(await screen.findByText(/@example\.com$/)).toBeOnTheScreen();
});

test("an editor's client row opens the client picker", async () => {
  await pressByText('Send quote to Sam O’Brien', 'Sam O’Brien');

  expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
});

test("an unpaid invoice's menu offers to void it", async () => {
  await pressByText('2 invoices overdue', 'Mia Chen');

  await pressByLabel('More');

  expect(await screen.findByText('Void invoice')).toBeOnTheScreen();
});

test('Remind asks for an email address when the client has no contact details', async () => {
  await pressByText('2 invoices overdue', 'Mia Chen');
  await screen.findByText('Remind');
  await pressByText('Mia Chen', 'Edit');
  await fillFields({ Email: '', Phone: '' });
  await pressByText('Save client');
  await waitFor(() => expect(screen.queryByText('Edit client')).toBeNull());
  await act(() => router.back());

  await pressByText('Remind');

  expect(await screen.findByText('Saved to Mia Chen for next time.')).toBeOnTheScreen();
});

test('an overpayment offers to record its refund', async () => {
  await pressByText('2 invoices overdue', 'Mia Chen', 'Record payment');
  await fillFields({ Amount: '450' });
  await pressByText('Save payment');

  await pressByText('Record refund');

  expect(await screen.findByText('How did you refund $10.00?')).toBeOnTheScreen();
});

test("an adjustment note's sheet offers its PDF", async () => {
  await pressByText('2 invoices overdue', 'Mia Chen');
  await openSubpage('adjustment');
  await fillFields({ 'Amount off inc GST': '40', Reason: 'Late arrival' });
  await pressByText('Issue adjustment note');

  await pressByText('$40.00 off');

  expect(await screen.findByText('Share PDF')).toBeOnTheScreen();
});
