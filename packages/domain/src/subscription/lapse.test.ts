import { describe, expect, test } from 'vitest';
import { findCreationBlock, getSubscriptionPhase, isLapsed, isQueuedCreationAccepted } from './lapse.ts';
import type { Subscription } from './subscription.ts';

const trial: Subscription = {
  subscriptionState: 'trial',
  trialEndsAt: '2027-01-10T00:00:00.000Z',
  subscriptionEndsAt: null,
  subscriptionRenewsAt: null,
  isSubscriptionPastDue: false,
  isBillingEnabled: true,
};
const active: Subscription = { ...trial, subscriptionState: 'active' };
const cancelling: Subscription = { ...active, subscriptionEndsAt: '2027-03-01T00:00:00.000Z' };

describe('getSubscriptionPhase', () => {
  test.for([
    ['a trial in its last millisecond', trial, '2027-01-09T23:59:59.999Z', 'trial'],
    ['a trial at its end', trial, trial.trialEndsAt, 'expired'],
    ['a subscription after the trial', active, '2028-01-01T00:00:00.000Z', 'active'],
    ['a failed payment', { ...active, isSubscriptionPastDue: true }, '2027-02-01T00:00:00.000Z', 'pastDue'],
    ['a cancellation before its end', cancelling, '2027-02-28T23:59:59.999Z', 'cancelling'],
    ['a cancellation at its end', cancelling, '2027-03-01T00:00:00.000Z', 'expired'],
    [
      'a subscription that ended within the trial',
      { ...active, subscriptionEndsAt: '2027-01-05T00:00:00.000Z' },
      '2027-01-06T00:00:00.000Z',
      'trial',
    ],
  ] as const)('%s', ([, subscription, now, expectedPhase]) => {
    expect(getSubscriptionPhase(subscription, now)).toBe(expectedPhase);
  });
});

test('nothing lapses on a server without billing', () => {
  expect(isLapsed({ ...trial, isBillingEnabled: false }, '2028-01-01T00:00:00.000Z')).toBe(false);
});

describe('findCreationBlock', () => {
  const readAt = '2027-02-01T00:00:00.000Z';

  test('trusts an active state for 3 days', () => {
    expect(findCreationBlock({ subscription: active, readAt }, '2027-02-03T23:59:59.999Z')).toBeNull();
  });

  test('needs a connection after 3 days', () => {
    const block = findCreationBlock({ subscription: active, readAt }, '2027-02-04T00:00:00.000Z');
    expect(block).toBe('subscription_unverified');
  });

  test('ends a cached trial on time', () => {
    const cache = { subscription: trial, readAt: '2027-01-09T00:00:00.000Z' };
    expect(findCreationBlock(cache, trial.trialEndsAt)).toBe('subscription_lapsed');
  });

  test("keeps an expired state when the phone's clock is set back", () => {
    const cache = { subscription: { ...trial, subscriptionState: 'expired' as const }, readAt };
    expect(findCreationBlock(cache, '2027-01-05T00:00:00.000Z')).toBe('subscription_lapsed');
  });

  test('never blocks against a server without billing', () => {
    const cache = { subscription: { ...trial, isBillingEnabled: false }, readAt };
    expect(findCreationBlock(cache, '2028-01-01T00:00:00.000Z')).toBeNull();
  });
});

describe('isQueuedCreationAccepted', () => {
  const now = '2027-06-01T00:00:00.000Z';

  test.for([
    ['before the end of the trial', trial, '2027-01-09T23:59:59.999Z', true],
    ['at the end of the trial', trial, trial.trialEndsAt, false],
    ['within 3 days of the end of a subscription', cancelling, '2027-03-03T23:59:59.999Z', true],
    ['3 days after the end of a subscription', cancelling, '2027-03-04T00:00:00.000Z', false],
    ['during a lapse that a subscription has since lifted', active, '2027-01-20T00:00:00.000Z', true],
  ] as const)('a creation %s', ([, subscription, createdAt, isExpectedToPass]) => {
    expect(isQueuedCreationAccepted(subscription, { createdAt, now })).toBe(isExpectedToPass);
  });

  test('refuses a creation when the state was set to expired before the end of the trial', () => {
    const times = { createdAt: '2027-01-05T00:00:00.000Z', now: '2027-01-05T00:00:01.000Z' };
    expect(isQueuedCreationAccepted({ ...trial, subscriptionState: 'expired' }, times)).toBe(false);
  });
});
