import type { SubscriptionFields } from '@trade-service/domain';
import { expect, test } from 'vitest';
import { describeSubscription, formatPlanPrice } from './describe-subscription.ts';

const TIMEZONE = 'Australia/Sydney';

const trial: SubscriptionFields = {
  subscriptionState: 'trial',
  // 9:00 am on 19 January in Sydney.
  trialEndsAt: '2027-01-18T22:00:00.000Z',
  subscriptionEndsAt: null,
  subscriptionRenewsAt: null,
  isSubscriptionPastDue: false,
};

test.for([
  ['2027-01-11T22:00:00.000Z', '7 days left'],
  ['2027-01-18T12:59:00.000Z', '1 day left'],
  ['2027-01-18T13:00:00.000Z', 'Ends today'],
  ['2027-01-18T22:00:00.000Z', 'Your free trial has ended'],
] as const)('at %s the trial says "%s"', ([now, expectedHeadline]) => {
  expect(describeSubscription(trial, now, TIMEZONE).headline).toBe(expectedHeadline);
});

test("the next payment's date is in the business's time zone", () => {
  const fields = { ...trial, subscriptionState: 'active' as const, subscriptionRenewsAt: '2027-02-18T22:00:00.000Z' };

  expect(describeSubscription(fields, trial.trialEndsAt, TIMEZONE).detail).toBe('Next payment on 19 Feb 2027.');
});

test('a former subscriber is not told that a trial has ended', () => {
  const fields = { ...trial, subscriptionState: 'expired' as const, subscriptionEndsAt: '2027-02-18T22:00:00.000Z' };

  expect(describeSubscription(fields, '2027-03-01T00:00:00.000Z', TIMEZONE).headline).toBe(
    'Your subscription has ended',
  );
});

test.for([
  [1, '$29.00 a month'],
  [3, '$29.00 every 3 months'],
] as const)('a price for %i months reads "%s"', ([intervalCount, expectedText]) => {
  expect(formatPlanPrice({ amountCents: 2900, interval: 'month', intervalCount })).toBe(expectedText);
});
