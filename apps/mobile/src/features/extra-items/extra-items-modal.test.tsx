import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

const ITEM_DESCRIPTION = 'Labour, per hour';

// Adds one hour of labour, at $132.00 with GST, to a visit of $154.00.
beforeEach(async () => {
  await renderDemoApp();
  await pressByText('Work', 'Jobs', 'Grease trap service');
  await pressByLabel('Visit options');
  await pressByText('Add extras', ITEM_DESCRIPTION);
  await screen.findByLabelText('Extras $132.00');
});

test("the plus button adds to the quantity and to the visit's total", async () => {
  await pressByLabel(`One more ${ITEM_DESCRIPTION}`);

  expect(await screen.findByLabelText('This visit, inc GST $418.00')).toBeOnTheScreen();
});

test('the minus button removes an item whose quantity is 1', async () => {
  await pressByLabel(`One less ${ITEM_DESCRIPTION}`);

  await waitFor(() => expect(screen.queryByLabelText(`One less ${ITEM_DESCRIPTION}`)).toBeNull());
});

test('the item editor sets a fractional quantity', async () => {
  await pressByText('1 × $120.00');
  await fillFields({ Quantity: '0.5' });

  await pressByText('Save item');

  expect(await screen.findByLabelText('Extras $66.00')).toBeOnTheScreen();
});
