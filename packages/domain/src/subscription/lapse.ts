import { addMinutes, MINUTES_PER_DAY } from '../time/local-time.ts';
import type { Subscription, SubscriptionFields } from './subscription.ts';

/** How long a phone trusts the subscription that it last read from the server. */
const CACHE_LIFETIME_MINUTES = 3 * MINUTES_PER_DAY;

export type SubscriptionPhase = 'trial' | 'active' | 'pastDue' | 'cancelling' | 'expired';

export interface CachedSubscription {
  subscription: Subscription;
  /** The phone's time at the read. */
  readAt: string;
}

/** The error code of the reason why a phone may not create or send. */
export type CreationBlock = 'subscription_lapsed' | 'subscription_unverified';

/** The one rule for whether creating and sending are blocked at `now`. */
export function isLapsed(subscription: Subscription, now: string): boolean {
  return subscription.isBillingEnabled && getSubscriptionPhase(subscription, now) === 'expired';
}

export function getSubscriptionPhase(fields: SubscriptionFields, now: string): SubscriptionPhase {
  const { subscriptionState, subscriptionEndsAt } = fields;
  if (subscriptionState === 'expired') return 'expired';
  const hasEnded = subscriptionEndsAt !== null && subscriptionEndsAt <= now;
  if (subscriptionState === 'trial' || hasEnded) return now < fields.trialEndsAt ? 'trial' : 'expired';
  if (fields.isSubscriptionPastDue) return 'pastDue';
  return subscriptionEndsAt === null ? 'active' : 'cancelling';
}

/** Returns the end of the trial or of the subscription, whichever is later. */
function getLapseTime({ trialEndsAt, subscriptionEndsAt }: SubscriptionFields): string {
  return subscriptionEndsAt !== null && subscriptionEndsAt > trialEndsAt ? subscriptionEndsAt : trialEndsAt;
}

/** The phone's rule. Before its first read `cache` is null, and the server alone decides. */
export function findCreationBlock(cache: CachedSubscription | null, now: string): CreationBlock | null {
  if (!cache?.subscription.isBillingEnabled) return null;
  if (isLapsed(cache.subscription, now)) return 'subscription_lapsed';
  return now < addMinutes(cache.readAt, CACHE_LIFETIME_MINUTES) ? null : 'subscription_unverified';
}

/**
 * The server's rule for a creation that a phone queued at `createdAt`. A phone always knows when the trial ends, but
 * can hold a subscription as active for the cache's lifetime after it has ended.
 */
export function isQueuedCreationAccepted(
  subscription: Subscription,
  { createdAt, now }: { createdAt: string; now: string },
): boolean {
  if (!isLapsed(subscription, now)) return true;
  const lapseTime = getLapseTime(subscription);
  // An operator has set the state to `expired`, at a time that is not on record.
  if (lapseTime > now) return false;
  const graceMinutes = lapseTime === subscription.trialEndsAt ? 0 : CACHE_LIFETIME_MINUTES;
  return createdAt < addMinutes(lapseTime, graceMinutes);
}
