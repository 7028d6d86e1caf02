import { subscriptionFieldsSchema, type Business, type SubscriptionFields } from '@trade-service/domain';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { getSubscriptionGateway } from '../../services/optional-services.ts';
import type { GatewaySubscription } from '../../services/subscription-gateway.ts';
import { writeBusiness } from '../../sync/write-business.ts';

/**
 * Copies the customer's current state from Stripe to their business, and returns their subscriptions. Nothing else
 * writes the subscription fields. No event's contents are used, so events may repeat and arrive in any order.
 */
export async function reconcileSubscription(
  dependencies: Dependencies,
  customerId: string,
): Promise<GatewaySubscription[]> {
  const customer = await dependencies.database
    .updateTable('billingCustomers')
    .set({ startedReadNumber: sql`started_read_number + 1` })
    .where('customerId', '=', customerId)
    .returning(['businessId', 'startedReadNumber as readNumber'])
    .executeTakeFirst();
  if (!customer) return [];

  const { businessId, readNumber } = customer;
  const subscriptions = await getSubscriptionGateway(dependencies).listSubscriptions(customerId);
  await writeBusiness(dependencies, businessId, async ({ store, business, createdAt }, transaction) => {
    // A slow read must not overwrite the result of one that started after it.
    const { numUpdatedRows } = await transaction
      .updateTable('billingCustomers')
      .set({ appliedReadNumber: readNumber })
      .where('businessId', '=', businessId)
      .where('appliedReadNumber', '<', readNumber)
      .executeTakeFirstOrThrow();
    const fields = getSubscriptionFields(business, subscriptions.find(givesAccess), createdAt);
    const hasChanged = !isEqual(fields, subscriptionFieldsSchema.parse(business));
    if (numUpdatedRows && hasChanged) await store.update('businesses', businessId, fields);
  });
  return subscriptions;
}

export function givesAccess({ status }: GatewaySubscription): boolean {
  return status !== 'suspended';
}

function getSubscriptionFields(
  business: Business,
  subscription: GatewaySubscription | undefined,
  now: string,
): SubscriptionFields {
  const { trialEndsAt } = business;
  if (!subscription) {
    return {
      subscriptionState: now < trialEndsAt ? 'trial' : 'expired',
      trialEndsAt,
      subscriptionEndsAt: getEndTime(business, now),
      subscriptionRenewsAt: null,
      isSubscriptionPastDue: false,
    };
  }
  return {
    subscriptionState: 'active',
    trialEndsAt,
    subscriptionEndsAt: subscription.cancelsAt,
    subscriptionRenewsAt: subscription.cancelsAt === null ? subscription.periodEndsAt : null,
    isSubscriptionPastDue: subscription.status === 'pastDue',
  };
}

/** Access ended at its scheduled time if that has passed, and otherwise ends now, when the server learns of it. */
function getEndTime({ subscriptionState, subscriptionEndsAt }: Business, now: string): string | null {
  if (subscriptionState !== 'active') return subscriptionEndsAt;
  return subscriptionEndsAt !== null && subscriptionEndsAt < now ? subscriptionEndsAt : now;
}
