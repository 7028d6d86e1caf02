import type { Business } from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSubscriptionGateway } from '../../services/optional-services.ts';

export async function findCustomerId(database: Database, businessId: string): Promise<string | null> {
  const customer = await database
    .selectFrom('billingCustomers')
    .select('customerId')
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  return customer?.customerId ?? null;
}

/** Returns the id of the business's one Stripe customer, which the first call creates. */
export async function ensureCustomer(dependencies: Dependencies, business: Business): Promise<string> {
  const { database } = dependencies;
  const existingId = await findCustomerId(database, business.id);
  if (existingId !== null) return existingId;

  const gateway = getSubscriptionGateway(dependencies);
  const createdId = await gateway.createCustomer(business);
  let storedId: string | null = null;
  try {
    ({ customerId: storedId } = await database
      .insertInto('billingCustomers')
      .values({ businessId: business.id, customerId: createdId })
      // The empty update makes the statement return the row of a concurrent request.
      .onConflict((conflict) => conflict.column('businessId').doUpdateSet({ businessId: business.id }))
      .returning('customerId')
      .executeTakeFirstOrThrow());
    return storedId;
  } finally {
    if (storedId !== createdId) await gateway.deleteCustomer(createdId);
  }
}
