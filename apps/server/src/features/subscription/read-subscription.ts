import { getErrorCode, getSubscriptionPhase, type Business, type Subscription } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSubscription } from '../../sync/enforce-subscription.ts';
import { findCustomerId } from './billing-customers.ts';
import { reconcileSubscription } from './reconcile-subscription.ts';

/** Returns the state at the server's time. Stripe is asked first wherever a lost webhook could have left it out of date. */
export async function readSubscription(dependencies: Dependencies, businessId: string): Promise<Subscription> {
  const store = createPostgresReader(dependencies.database, businessId);
  const now = dependencies.clock.now();
  if (!isInPaidPeriod(await store.get('businesses', businessId), now)) await tryToReconcile(dependencies, businessId);

  const subscription = getSubscription(dependencies, await store.get('businesses', businessId));
  const hasExpired = getSubscriptionPhase(subscription, now) === 'expired';
  return hasExpired ? { ...subscription, subscriptionState: 'expired' } : subscription;
}

function isInPaidPeriod(business: Business, now: string): boolean {
  const { subscriptionRenewsAt } = business;
  return (
    getSubscriptionPhase(business, now) === 'active' && subscriptionRenewsAt !== null && now < subscriptionRenewsAt
  );
}

async function tryToReconcile(dependencies: Dependencies, businessId: string): Promise<void> {
  const customerId = await findCustomerId(dependencies.database, businessId);
  if (customerId === null || !dependencies.subscriptionGateway) return;
  try {
    await reconcileSubscription(dependencies, customerId);
  } catch (error) {
    if (getErrorCode(error) !== 'stripe_unavailable') throw error;
    dependencies.logger.warn({ err: error, businessId }, 'Subscription not read from Stripe');
  }
}
