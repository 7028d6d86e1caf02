import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';
import { animateDismissal } from '../../../test/mock-modal.tsx';
import { fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

const BILLING_TITLE = 'Done. $176.00 to bill';
const ABSENCE_TIMEOUT_MS = 3000;

// Removes the demo's bank details, and leaves the modal open from the sheet of a completed visit.
beforeEach(async () => {
  await renderDemoApp();
  await pressByLabel('Settings');
  await pressByText('Bank details');
  await fillFields({ BSB: '', 'Account number': '', PayID: '' });
  await pressByText('Save');
  await waitFor(() => expect(screen.queryByLabelText('BSB')).toBeNull());
  await pressByText('Back', 'Leaking tap', 'Complete', 'Add bank details first');
  await fillFields({ PayID: 'pay@example.com' });
});

test('saving reopens the sheet without the offer', async () => {
  await pressByText('Save and continue');

  expect(await screen.findByText(BILLING_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Add bank details first')).toBeNull();
});

if (Platform.OS === 'ios') {
  test('the sheet does not reopen while the modal is closing', async () => {
    animateDismissal.mockImplementationOnce(noop);

    await pressByText('Save and continue');

    await expect(screen.findByText(BILLING_TITLE, {}, { timeout: ABSENCE_TIMEOUT_MS })).rejects.toThrow(
      'Unable to find',
    );
  });
}
