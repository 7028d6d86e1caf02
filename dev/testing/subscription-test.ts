import type { FakeSubscription } from '../fakes/stripe/fake-stripe-billing.ts';
import { test as serverTest } from './server-test.ts';
import { TestOwner } from './test-owner.ts';
import { billingPageResponseSchema, subscriptionSchema, type Subscription } from '@trade-service/domain';

/** The end of a trial that starts at `TEST_NOW`. */
export const TRIAL_END = '2027-01-18T22:00:00.000Z';

/** The server test, whose `owner` is on the free trial. */
export const test = serverTest.extend<{ owner: TestOwner }>({
  owner: async ({ server }, provide) => provide(await TestOwner.createOnTrial(server)),
});

/** Returns the address of a new checkout page. */
export async function requestCheckout(owner: TestOwner): Promise<string> {
  return billingPageResponseSchema.parse(await (await owner.request('POST', '/api/subscription/checkout')).json()).url;
}

/** Completes a checkout on the fake Stripe, and delivers its event. */
export async function subscribeOwner(owner: TestOwner): Promise<FakeSubscription> {
  const { billing } = owner.server.stripe;
  const { subscription, event } = billing.completeCheckout(billing.getCheckout(await requestCheckout(owner)));
  await billing.deliverEvent(event);
  return subscription;
}

export async function changeSubscription(
  { server }: TestOwner,
  subscription: FakeSubscription,
  changes: Partial<FakeSubscription>,
): Promise<void> {
  await server.stripe.billing.deliverEvent(server.stripe.billing.updateSubscription(subscription, changes));
}

/** Reads the subscription as the app does. */
export async function requestSubscription(owner: TestOwner): Promise<Subscription> {
  return subscriptionSchema.parse(await (await owner.request('POST', '/api/subscription')).json());
}
