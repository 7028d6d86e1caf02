import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';
import { openNewSeriesVisit } from '../../../test/demo-steps.ts';
import { animateDismissal } from '../../../test/mock-modal.tsx';
import { pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

const BILLING_TITLE = 'Done. $308.00 to bill';

beforeEach(async () => {
  await renderDemoApp();
  await openNewSeriesVisit();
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

    // The test database is synchronous, so a completion would have rendered the sheet within the press.
    expect(screen.queryByText(BILLING_TITLE)).toBeNull();
  });
}
