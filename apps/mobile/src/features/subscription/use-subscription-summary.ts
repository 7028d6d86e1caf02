import { useBusiness, useNow } from '../../sync/account-context.ts';
import { describeSubscription, type SubscriptionSummary } from './describe-subscription.ts';
import { useSubscription } from './subscription-context.ts';

/** Returns null before the first read, and on a server that takes no subscriptions. */
export function useSubscriptionSummary(): SubscriptionSummary | null {
  const { cache } = useSubscription();
  const { timezone } = useBusiness();
  const now = useNow();
  return cache?.subscription.isBillingEnabled ? describeSubscription(cache.subscription, now, timezone) : null;
}
