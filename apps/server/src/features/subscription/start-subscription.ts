import { DomainError } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSubscriptionGateway } from '../../services/optional-services.ts';
import { ensureCustomer } from './billing-customers.ts';
import { givesAccess, reconcileSubscription } from './reconcile-subscription.ts';

/**
 * Returns the address of a checkout page. The order of the steps rules out a second subscription, also under concurrent
 * requests: every other checkout is expired before the subscriptions are read, and only then is an address revealed.
 */
export async function startSubscription(
  dependencies: Dependencies,
  businessId: string,
  returnUrl: string,
): Promise<string> {
  const gateway = getSubscriptionGateway(dependencies);
  const business = await createPostgresReader(dependencies.database, businessId).get('businesses', businessId);
  const customerId = await ensureCustomer(dependencies, business);

  const { trialEndsAt } = business;
  await gateway.createCheckout({ customerId, businessId, trialEndsAt, now: dependencies.clock.now(), returnUrl });
  const [newestCheckout, ...olderCheckouts] = await gateway.listOpenCheckouts(customerId);
  for (const { id } of olderCheckouts) await gateway.expireCheckout(id);

  const subscriptions = await reconcileSubscription(dependencies, customerId);
  if (subscriptions.some(givesAccess)) {
    if (newestCheckout) await gateway.expireCheckout(newestCheckout.id);
    throw new DomainError('already_subscribed', `Business ${businessId} has a subscription`);
  }
  // Paying its open invoice would reactivate a suspended subscription beside the new one.
  for (const { id } of subscriptions) await gateway.cancelSubscription(id);
  if (!newestCheckout) throw new DomainError('stripe_unavailable', `Customer ${customerId} has no open checkout`);
  return newestCheckout.url;
}
