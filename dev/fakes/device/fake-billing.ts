import type { Subscription } from '@trade-service/domain';
import type { Billing } from '@trade-service/mobile/src/services/billing.ts';

const ACTIVE_SUBSCRIPTION: Subscription = {
  subscriptionState: 'active',
  trialEndsAt: '2027-01-01T00:00:00.000Z',
  subscriptionEndsAt: null,
  subscriptionRenewsAt: '2027-02-01T00:00:00.000Z',
  isSubscriptionPastDue: false,
  isBillingEnabled: true,
};

/** Reports an active subscription with `overrides` applied, until a checkout or the portal makes it simply active. */
export function createFakeBilling(overrides: Partial<Subscription> = {}): Billing {
  let subscription = { ...ACTIVE_SUBSCRIPTION, ...overrides };
  const activateSubscription = (): Promise<void> => {
    subscription = ACTIVE_SUBSCRIPTION;
    return Promise.resolve();
  };
  return {
    getSubscription: () => Promise.resolve(subscription),
    getPlan: () => Promise.resolve({ amountCents: 2900, interval: 'month', intervalCount: 1 }),
    openCheckout: activateSubscription,
    openPortal: activateSubscription,
  };
}
