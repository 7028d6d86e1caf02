import { act, screen, waitFor } from '@testing-library/react-native';
import type { Subscription } from '@trade-service/domain';
import { router } from 'expo-router';
import { createFakeBilling } from '../../../../../dev/fakes/device/fake-billing.ts';
import {
  createTestDevice,
  pressByText,
  pressByLabel,
  renderDemoApp,
  type TestDevice,
} from '../../../test/render-app.tsx';
import { openUserDatabase } from '../../sync/account.ts';
import { readStoredSession } from '../auth/stored-session.ts';

function renderWithSubscription(overrides: Partial<Subscription>): Promise<TestDevice> {
  const device = createTestDevice();
  device.services.billing = createFakeBilling(overrides);
  return renderDemoApp(device);
}

test('a link to a creation screen shows the prompt while lapsed, and the screen after subscribing', async () => {
  await renderWithSubscription({ subscriptionState: 'expired' });
  await screen.findByText('Your free trial has ended');
  await act(() => router.push('/clients/new'));
  await screen.findByText('$29.00 a month');
  expect(screen.queryByText('Save client')).toBeNull();

  await pressByText('Subscribe');

  expect(await screen.findByText('Save client')).toBeOnTheScreen();
});

test('On My Way shows the prompt as a sheet while lapsed', async () => {
  await renderWithSubscription({ subscriptionState: 'expired' });
  await screen.findByText('Your free trial has ended');

  await pressByText('On My Way');

  expect(await screen.findByText('$29.00 a month')).toBeOnTheScreen();
});

test('a server without billing says so, and blocks nothing', async () => {
  await renderWithSubscription({ subscriptionState: 'expired', isBillingEnabled: false });
  await pressByLabel('Settings');
  await pressByText('Subscription');
  await screen.findByText('Subscribing is unavailable');

  await act(() => router.push('/clients/new'));

  expect(await screen.findByText('Save client')).toBeOnTheScreen();
});

test("deleting the account erases the phone's copy and its session", async () => {
  const { services } = await renderDemoApp();
  const session = await readStoredSession(services.secureStorage);
  await pressByLabel('Settings');

  await pressByText('Delete account', 'Delete my account');

  await screen.findByText('Your account has been deleted.');
  await waitFor(async () => expect(await readStoredSession(services.secureStorage)).toBeNull());
  const { reader } = await openUserDatabase(services, String(session?.userId));
  expect(await reader.selectFrom('clients').select('id').execute()).toEqual([]);
});
