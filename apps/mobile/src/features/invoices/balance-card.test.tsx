import { screen } from '@testing-library/react-native';
import { fillFields, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

beforeEach(() => renderDemoApp());

test('an overdue invoice shows the days since its due date', async () => {
  await pressByText('2 invoices overdue', 'Mia Chen');

  expect(await screen.findByText('12 days late')).toBeOnTheScreen();
});

test('a partially paid invoice shows the amount paid', async () => {
  await pressByText('2 invoices overdue', 'Mia Chen', 'Record payment');
  await fillFields({ Amount: '100' });

  await pressByText('Save payment');

  expect(await screen.findByText('$100.00 paid so far')).toBeOnTheScreen();
});
