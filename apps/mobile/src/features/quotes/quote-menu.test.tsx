import { screen } from '@testing-library/react-native';
import { pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

beforeEach(async () => {
  await renderDemoApp();
  await pressByText('Work', 'Quotes', 'Q-0033 · Two toilets and a laundry tub');
  await pressByLabel('More');
});

test('Mark declined shows in the badge and the timeline', async () => {
  await pressByText('Mark declined');

  expect(await screen.findAllByText('Declined')).toHaveLength(2);
});

test("Duplicate opens an editor with the quote's title", async () => {
  await pressByText('Duplicate');

  expect(await screen.findByDisplayValue('Two toilets and a laundry tub')).toBeOnTheScreen();
});

test('Create invoice opens a new invoice', async () => {
  await pressByText('Create invoice');

  expect(await screen.findByText('Tax Invoice')).toBeOnTheScreen();
});
