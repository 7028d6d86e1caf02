import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';
import { animateDismissal } from '../../../test/mock-modal.tsx';
import { fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

const BILLING_TITLE = 'Done. $308.00 to bill';
const ABSENCE_TIMEOUT_MS = 3000;

// Leaves the extra items of today's visit open, on a series that is billed per visit.
beforeEach(async () => {
  await renderDemoApp();
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen');
  await fillFields({ Title: 'Pool service' });
  await pressByText('Recurring', 'Call-out and first hour', 'Save job');
  await pressByLabel('Visit options');
  await pressByText('Add extras', 'Labour, per hour');
  await screen.findByLabelText('Extras $132.00');
});

test('Complete visit opens the billing sheet', async () => {
  await pressByText('Complete visit');

  expect(await screen.findByText(BILLING_TITLE)).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('the billing sheet does not open while the modal is closing', async () => {
    animateDismissal.mockImplementationOnce(noop);

    await pressByText('Complete visit');

    await expect(screen.findByText(BILLING_TITLE, {}, { timeout: ABSENCE_TIMEOUT_MS })).rejects.toThrow(
      'Unable to find',
    );
  });
}
