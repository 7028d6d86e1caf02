import { expect, vi } from 'vitest';
import { buildEvent } from '../../../../../dev/fakes/stripe/fake-events.ts';
import { toEpochSeconds } from '../../../../../dev/fakes/stripe/stripe-objects.ts';
import {
  changeSubscription,
  requestCheckout,
  subscribeOwner,
  test,
  TRIAL_END,
} from '../../../../../dev/testing/subscription-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { reconcileSubscription } from './reconcile-subscription.ts';

const AFTER_TRIAL = '2027-02-01T00:00:00.000Z';

const getBusiness = (owner: TestOwner) => owner.store.get('businesses', owner.businessId);

test('a failed payment keeps the subscription active, and is flagged', async ({ owner }) => {
  await changeSubscription(owner, await subscribeOwner(owner), { status: 'past_due' });

  expect(await getBusiness(owner)).toMatchObject({ subscriptionState: 'active', isSubscriptionPastDue: true });
});

test.for([
  ['cancel_at_period_end', { cancel_at_period_end: true }, TRIAL_END],
  ['cancel_at', { cancel_at: toEpochSeconds(AFTER_TRIAL) }, AFTER_TRIAL],
] as const)('%s sets the end time', async ([, changes, subscriptionEndsAt], { owner }) => {
  await changeSubscription(owner, await subscribeOwner(owner), changes);

  expect(await getBusiness(owner)).toMatchObject({
    subscriptionState: 'active',
    subscriptionEndsAt,
    subscriptionRenewsAt: null,
  });
});

test('withdrawing a cancellation clears the end time', async ({ owner }) => {
  const subscription = await subscribeOwner(owner);
  await changeSubscription(owner, subscription, { cancel_at_period_end: true });

  await changeSubscription(owner, subscription, { cancel_at_period_end: false });

  expect(await getBusiness(owner)).toMatchObject({ subscriptionEndsAt: null, subscriptionRenewsAt: TRIAL_END });
});

test.for(['canceled', 'unpaid'] as const)('the status %s ends the subscription', async (status, { server, owner }) => {
  const subscription = await subscribeOwner(owner);
  server.time.now = AFTER_TRIAL;

  await changeSubscription(owner, subscription, { status });

  expect(await getBusiness(owner)).toMatchObject({ subscriptionState: 'expired', subscriptionEndsAt: AFTER_TRIAL });
});

test('a subscription that ends within the trial leaves the trial', async ({ owner }) => {
  await changeSubscription(owner, await subscribeOwner(owner), { status: 'canceled' });

  expect(await getBusiness(owner)).toMatchObject({ subscriptionState: 'trial', trialEndsAt: TRIAL_END });
});

test('a repeated event does not move the end time', async ({ server, owner }) => {
  const { billing } = server.stripe;
  const event = billing.updateSubscription(await subscribeOwner(owner), { status: 'canceled' });
  server.time.now = AFTER_TRIAL;
  await billing.deliverEvent(event);
  server.time.now = '2027-02-03T00:00:00.000Z';

  await billing.deliverEvent(event);

  expect(await getBusiness(owner)).toMatchObject({ subscriptionEndsAt: AFTER_TRIAL });
});

test('a late event does not reactivate an ended subscription', async ({ server, owner }) => {
  const { billing } = server.stripe;
  const subscription = await subscribeOwner(owner);
  const lateEvent = billing.updateSubscription(subscription, { status: 'active' });
  server.time.now = AFTER_TRIAL;
  await changeSubscription(owner, subscription, { status: 'canceled' });

  await billing.deliverEvent(lateEvent);

  expect(await getBusiness(owner)).toMatchObject({ subscriptionState: 'expired' });
});

test('a late event about an earlier subscription does not end the current one', async ({ server, owner }) => {
  const { billing } = server.stripe;
  const lateEvent = billing.updateSubscription(await subscribeOwner(owner), { status: 'canceled' });
  await subscribeOwner(owner);

  await billing.deliverEvent(lateEvent);

  expect(await getBusiness(owner)).toMatchObject({ subscriptionState: 'active' });
});

test('a slow read from Stripe does not overwrite a later one', async ({ server, owner }) => {
  const subscription = await subscribeOwner(owner);
  const gateway = vi.mockObject(server.dependencies.subscriptionGateway, { spy: true });
  gateway?.listSubscriptions.mockImplementationOnce(async (customerId) => {
    const staleSubscriptions = await server.dependencies.subscriptionGateway?.listSubscriptions(customerId);
    await changeSubscription(owner, subscription, { status: 'past_due' });
    return staleSubscriptions ?? [];
  });

  await reconcileSubscription({ ...server.dependencies, subscriptionGateway: gateway }, subscription.customer);

  expect(await getBusiness(owner)).toMatchObject({ isSubscriptionPastDue: true });
});

test("an event's contents alone grant nothing", async ({ server, owner }) => {
  const { billing } = server.stripe;
  const { customer } = billing.getCheckout(await requestCheckout(owner));

  await billing.deliverEvent(buildEvent('customer.subscription.created', undefined, { customer, status: 'active' }));

  expect(await getBusiness(owner)).toMatchObject({ subscriptionState: 'trial' });
});

test('an event with the wrong signature gets a 401', async ({ server }) => {
  const event = buildEvent('invoice.paid', undefined, { customer: 'cus_unknown' });

  expect(await server.stripe.billing.deliverEvent(event, 'whsec_wrong')).toBe(401);
});

test('an event about an unknown customer is acknowledged', async ({ server }) => {
  const event = buildEvent('invoice.paid', undefined, { customer: 'cus_unknown' });

  expect(await server.stripe.billing.deliverEvent(event)).toBe(204);
});

test('an event that arrives during an outage gets a 503, so that Stripe repeats it', async ({ server, owner }) => {
  const event = server.stripe.billing.updateSubscription(await subscribeOwner(owner), { status: 'past_due' });
  server.stripe.isDown = true;

  expect(await server.stripe.billing.deliverEvent(event)).toBe(503);
});
