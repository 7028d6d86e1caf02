import { screen } from '@testing-library/react-native';
import { fillFields, pressByText, pressByLabel, renderDemoApp } from '../../../test/render-app.tsx';

beforeEach(() => renderDemoApp());

test.each([
  [['Calendar'], 'Tue 12 Jan'],
  [['Work', 'Dev Patel'], 'Quote Q-0033'],
  [['Work', 'Jobs', 'Backflow test'], 'Key safe beside the bin room.'],
  [['Money'], '$4,334.00'],
  [['Money', 'Part paid', 'Record payment'], 'INV-0140 · $2,640.00 owing'],
  [['Clients', 'Bay Strata'], '12 Evans St, Rozelle'],
  [['Schedule Lena Kovač'], '1 h · 11:00 am'],
  [['On My Way'], "Tell Priya Raman you're on the way"],
  [['Backflow test'], 'Skip this visit'],
  [['Pick another'], 'Move visit'],
  [['Schedule Lena Kovač', 'Recurring'], 'Every week on Tuesday'],
  [['Schedule Lena Kovač', 'Multi-day'], '2 days chosen'],
  [['Money', 'Monthly billing'], 'Send 2 invoices'],
  [['2 invoices overdue'], 'INV-0138 · 12 days late'],
])('pressing %j shows "%s"', async (texts, expected) => {
  await pressByText(...texts);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Harbour Plumbing', 'Licence'],
  ['Bank details', 'PayID'],
  ['GST and invoicing', 'Next quote number'],
  ['Sync', 'Sync issues'],
  ['Notifications', 'Lena Kovač accepted your quote'],
])('the setting %s shows "%s"', async (row, expected) => {
  await pressByLabel('Settings');

  await pressByText(row);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('search finds an invoice by its number', async () => {
  await pressByLabel('Search');

  await fillFields({ 'Search everything': 'inv-0139' });

  expect(await screen.findByText('INV-0139 · 9 days late')).toBeOnTheScreen();
});

test('Undo reverses taking a requested time', async () => {
  await pressByText('Accept time');
  await screen.findByText('Moved to Thu 14 Jan, 9:00 am');

  await pressByText('Undo');

  expect(await screen.findByText('Mia Chen asked to reschedule')).toBeOnTheScreen();
});

test('a discount is typed without a minus key, and lowers the total', async () => {
  await pressByText('Send quote to Sam O’Brien', 'Add item', 'Discount');

  await fillFields({ Description: 'Neighbour', 'Amount off ex GST': '20' });
  await pressByText('Save item');

  expect(await screen.findByLabelText('Total $2,530.00')).toBeOnTheScreen();
});

test('a discount above the total is refused beside its field', async () => {
  await pressByText('Send quote to Sam O’Brien', 'Add item', 'Discount');

  await fillFields({ Description: 'Neighbour', 'Amount off ex GST': '5000' });
  await pressByText('Save item');

  expect(await screen.findByText("The total can't be less than $0.")).toBeOnTheScreen();
});
