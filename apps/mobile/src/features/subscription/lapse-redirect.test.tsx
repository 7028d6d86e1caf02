import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../../dev/fakes/device/fake-billing.ts';
import { typeNewClientName } from '../../../test/demo-steps.ts';
import { pressByText, renderDemoApp, type TestDevice } from '../../../test/render-app.tsx';

/** Returns a phone whose subscription has lapsed while a new client was being typed in a modal. */
async function expireTrialWhileTyping(): Promise<TestDevice> {
  const device = await renderDemoApp();
  await typeNewClientName('Ada');

  Object.assign(device.services.billing, createFakeBilling({ subscriptionState: 'expired' }));
  // Reconnecting reads the subscription again.
  await act(() => device.setOnline(false));
  await act(() => device.setOnline(true));
  await screen.findByText('Your free trial has ended', { includeHiddenElements: true });
  return device;
}

test('a save that the lapse refuses closes its modal and shows Subscribe', async () => {
  await expireTrialWhileTyping();

  await pressByText('Save client');

  expect(await screen.findByText('$29.00 a month')).toBeOnTheScreen();
  expect(screen.queryByText('Save client', { includeHiddenElements: true })).toBeNull();
});

test('a save that the lapse refuses keeps typed text if the user keeps editing', async () => {
  const { services } = await expireTrialWhileTyping();
  const confirm = jest.mocked(services.feedback.confirm).mockResolvedValue(false);

  await pressByText('Save client');

  await waitFor(() => expect(confirm.mock.lastCall?.[0].title).toBe('Discard your changes and subscribe?'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});
