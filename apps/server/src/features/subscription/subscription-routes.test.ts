import { expect, vi } from 'vitest';
import {
  changeSubscription,
  requestCheckout,
  requestSubscription,
  subscribeOwner,
  test,
  TRIAL_END,
} from '../../../../../dev/testing/subscription-test.ts';
import { readSubscription } from './read-subscription.ts';
import { startSubscription } from './start-subscription.ts';

test('a new business is on its trial', async ({ owner }) => {
  expect(await requestSubscription(owner)).toEqual({
    subscriptionState: 'trial',
    trialEndsAt: TRIAL_END,
    subscriptionEndsAt: null,
    subscriptionRenewsAt: null,
    isSubscriptionPastDue: false,
    isBillingEnabled: true,
  });
});

test('a trial that has run out reads as expired, though no task has run', async ({ server, owner }) => {
  server.time.now = TRIAL_END;

  expect(await requestSubscription(owner)).toMatchObject({ subscriptionState: 'expired' });
});

test("the plan has Stripe's price", async ({ server, owner }) => {
  server.stripe.billing.price.unit_amount = 3450;

  const response = await owner.request('POST', '/api/subscription/plan');

  expect(await response.json()).toEqual({ amountCents: 3450, interval: 'month', intervalCount: 1 });
});

test('a price in another currency is not shown as dollars', async ({ server, owner, onTestFinished }) => {
  server.stripe.billing.price.currency = 'eur';
  onTestFinished(() => void (server.stripe.billing.price.currency = 'aud'));

  expect((await owner.request('POST', '/api/subscription/plan')).status).toBe(500);
});

test.for([
  ['7 days', '2027-01-11T22:00:00.000Z', TRIAL_END],
  ['48 hours', '2027-01-16T22:00:00.000Z', TRIAL_END],
  ['30 hours', '2027-01-17T16:00:00.000Z', '2027-01-19T16:00:00.000Z'],
  ['1 minute', '2027-01-18T21:59:00.000Z', '2027-01-19T21:59:00.000Z'],
] as const)('subscribing with %s of trial left loses none of it', async ([, now, firstChargeAt], { server, owner }) => {
  server.time.now = now;

  await subscribeOwner(owner);

  expect(await owner.store.get('businesses', owner.businessId)).toMatchObject({
    subscriptionState: 'active',
    subscriptionRenewsAt: firstChargeAt,
  });
});

test('subscribing after the trial starts no second trial', async ({ server, owner }) => {
  server.time.now = TRIAL_END;

  expect(await subscribeOwner(owner)).toMatchObject({ status: 'active' });
});

test('a second checkout expires the first', async ({ server, owner }) => {
  const urls = [await requestCheckout(owner), await requestCheckout(owner)];

  expect(urls.map((url) => server.stripe.billing.getCheckout(url).status)).toEqual(['expired', 'open']);
});

test('concurrent requests leave one customer with one open checkout', async ({ server, owner }) => {
  const { billing } = server.stripe;

  await Promise.all([1, 2, 3, 4].map(() => requestCheckout(owner)));

  const customerIds = [...billing.businessIdsByCustomer].filter(([, id]) => id === owner.businessId).map(([id]) => id);
  const checkouts = [...billing.checkouts.values()].filter(({ customer }) => customerIds.includes(customer));
  expect(customerIds).toHaveLength(1);
  expect(checkouts.filter(({ status }) => status === 'open')).toHaveLength(1);
});

test('an owner whose webhook has not arrived cannot subscribe twice', async ({ server, owner }) => {
  const { billing } = server.stripe;
  const { subscription } = billing.completeCheckout(billing.getCheckout(await requestCheckout(owner)));

  const response = await owner.request('POST', '/api/subscription/checkout');

  expect(await response.json()).toMatchObject({ code: 'already_subscribed' });
  const checkouts = [...billing.checkouts.values()].filter(({ customer }) => customer === subscription.customer);
  expect(checkouts.map(({ status }) => status)).toEqual(['complete', 'expired']);
});

test('a checkout that completes just before its expiry prevents another', async ({ server, owner }) => {
  const { billing } = server.stripe;
  const gateway = vi.mockObject(server.dependencies.subscriptionGateway, { spy: true });
  const firstCheckout = billing.getCheckout(await requestCheckout(owner));
  gateway?.expireCheckout.mockImplementationOnce(async (checkoutId) => {
    billing.completeCheckout(firstCheckout);
    await server.dependencies.subscriptionGateway?.expireCheckout(checkoutId);
  });

  const result = startSubscription(
    { ...server.dependencies, subscriptionGateway: gateway },
    owner.businessId,
    server.url,
  );

  await expect(result).rejects.toMatchObject({ code: 'already_subscribed' });
});

test('subscribing again cancels an unpaid subscription', async ({ server, owner }) => {
  const unpaidSubscription = await subscribeOwner(owner);
  await changeSubscription(owner, unpaidSubscription, { status: 'unpaid' });

  const subscription = await subscribeOwner(owner);

  expect(server.stripe.billing.listSubscriptions(subscription.customer)).toEqual([subscription]);
});

test('a read finds a subscription whose webhook was lost', async ({ server, owner }) => {
  const { billing } = server.stripe;
  billing.completeCheckout(billing.getCheckout(await requestCheckout(owner)));

  expect(await requestSubscription(owner)).toMatchObject({ subscriptionState: 'active' });
});

test('a read during an outage returns the stored state', async ({ server, owner }) => {
  await subscribeOwner(owner);
  server.time.now = '2027-02-01T00:00:00.000Z';
  server.stripe.isDown = true;

  expect(await requestSubscription(owner)).toMatchObject({ subscriptionState: 'active' });
});

test('a checkout during an outage gets a 503', async ({ server, owner }) => {
  server.stripe.isDown = true;

  expect((await owner.request('POST', '/api/subscription/checkout')).status).toBe(503);
});

test("the portal is for the owner's own customer", async ({ server, owner, otherOwner }) => {
  const { customer } = await subscribeOwner(owner);
  await subscribeOwner(otherOwner);

  await owner.request('POST', '/api/subscription/portal');

  expect([...server.stripe.billing.portalSessions.values()].at(-1)).toEqual({
    customer,
    returnUrl: `${server.url}/subscription/return`,
  });
});

test('there is no portal before a first checkout', async ({ owner }) => {
  const response = await owner.request('POST', '/api/subscription/portal');

  expect(await response.json()).toMatchObject({ code: 'never_subscribed' });
});

test('a server without a gateway says that billing is off', async ({ server, owner }) => {
  const subscription = await readSubscription({ ...server.dependencies, subscriptionGateway: null }, owner.businessId);

  expect(subscription.isBillingEnabled).toBe(false);
});

test('a server without a gateway refuses a checkout', async ({ server, owner }) => {
  const result = startSubscription({ ...server.dependencies, subscriptionGateway: null }, owner.businessId, server.url);

  await expect(result).rejects.toMatchObject({ code: 'billing_unavailable' });
});
