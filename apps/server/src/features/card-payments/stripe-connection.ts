import { randomBytes } from 'node:crypto';
import { addMinutes, DomainError } from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPaymentGateway } from '../../services/optional-services.ts';
import type { AccountStatus } from '../../services/payment-gateway.ts';
import { writeBusiness } from '../../sync/write-business.ts';

export const ONBOARDING_PATH = '/stripe-setup';

/** How long the links that Stripe sends the owner back to keep working. They need no sign-in. */
const ONBOARDING_MINUTES = 120;

/**
 * Creates the business's Stripe account, or reconnects the one that it has kept.
 * Returns the URL of the onboarding form, or of the return page if Stripe needs no more details.
 */
export async function startOnboarding(dependencies: Dependencies, businessId: string): Promise<string> {
  const { database, clock } = dependencies;
  const onboarding = {
    onboardingToken: randomBytes(16).toString('base64url'),
    onboardingExpiresAt: addMinutes(clock.now(), ONBOARDING_MINUTES),
  };
  const connection = await database
    .insertInto('stripeConnections')
    .values({ ...onboarding, businessId })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet(onboarding))
    .returning(['accountId', 'idempotencyKey'])
    .executeTakeFirstOrThrow();

  if (connection.accountId !== null) {
    const status = await reconnectAccount(dependencies, businessId);
    if (status !== 'onboarding') return getReturnUrl(dependencies, onboarding.onboardingToken);
  }
  const accountId = connection.accountId ?? (await createAccount(dependencies, businessId, connection.idempotencyKey));
  return createOnboardingLink(dependencies, accountId, onboarding.onboardingToken);
}

export function createOnboardingLink(dependencies: Dependencies, accountId: string, token: string): Promise<string> {
  const returnUrl = getReturnUrl(dependencies, token);
  return getPaymentGateway(dependencies).createOnboardingLink({
    accountId,
    returnUrl,
    refreshUrl: `${returnUrl}/refresh`,
  });
}

export async function getOnboarding(
  { database, clock }: Dependencies,
  token: string,
): Promise<{ businessId: string; accountId: string }> {
  const connection = await database
    .selectFrom('stripeConnections')
    .select(['businessId', 'accountId'])
    .where('onboardingToken', '=', token)
    .where('onboardingExpiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!connection?.accountId) throw new DomainError('not_found', 'No unexpired onboarding has this token');
  return { businessId: connection.businessId, accountId: connection.accountId };
}

/** Copies the account's state from Stripe to the business. Returns null if the business has no account. */
export async function refreshAccountStatus(
  dependencies: Dependencies,
  businessId: string,
): Promise<AccountStatus | null> {
  const accountId = await findAccountId(dependencies.database, businessId);
  if (accountId === null) return null;
  const cardPaymentStatus = await getPaymentGateway(dependencies).getAccountStatus(accountId);

  return writeBusiness(dependencies, businessId, async ({ store, business }, transaction) => {
    // The owner may have disconnected during the request.
    if ((await findAccountId(transaction, businessId)) !== accountId) return null;
    if (business.cardPaymentStatus !== cardPaymentStatus)
      await store.update('businesses', businessId, { cardPaymentStatus });
    return cardPaymentStatus;
  });
}

/**
 * Turns card payments off. A payment that is under way is still recorded.
 * With `shouldKeepAccount` the next `startOnboarding` reconnects this account; otherwise it creates another.
 */
export function disconnectAccount(
  dependencies: Dependencies,
  businessId: string,
  { shouldKeepAccount } = { shouldKeepAccount: false },
): Promise<void> {
  return writeBusiness(dependencies, businessId, async ({ store }, transaction) => {
    if (!shouldKeepAccount)
      await transaction.deleteFrom('stripeConnections').where('businessId', '=', businessId).execute();
    await store.update('businesses', businessId, { cardPaymentStatus: 'disconnected' });
  });
}

/** Returns null while the business is disconnected, even if it has kept its account. */
export async function findAccountId(database: Database, businessId: string): Promise<string | null> {
  const connection = await database
    .selectFrom('stripeConnections')
    .innerJoin('businesses', 'businesses.id', 'stripeConnections.businessId')
    .select('accountId')
    .where('businesses.id', '=', businessId)
    .where('cardPaymentStatus', '!=', 'disconnected')
    .executeTakeFirst();
  return connection?.accountId ?? null;
}

function getReturnUrl({ publicUrl }: Dependencies, token: string): string {
  return `${publicUrl}${ONBOARDING_PATH}/${token}`;
}

/** Leaves `disconnected` before it asks Stripe, so that the owner can still remove an account that Stripe has closed. */
async function reconnectAccount(dependencies: Dependencies, businessId: string): Promise<AccountStatus | null> {
  await writeBusiness(dependencies, businessId, async ({ store, business }) => {
    if (business.cardPaymentStatus === 'disconnected')
      await store.update('businesses', businessId, { cardPaymentStatus: 'onboarding' });
  });
  return refreshAccountStatus(dependencies, businessId);
}

async function createAccount(dependencies: Dependencies, businessId: string, idempotencyKey: string): Promise<string> {
  const { database } = dependencies;
  const paymentGateway = getPaymentGateway(dependencies);
  const business = await createPostgresReader(database, businessId).get('businesses', businessId);
  const accountId = await paymentGateway.createAccount(business, idempotencyKey).catch(async (error: unknown) => {
    // Stripe replays a key's failure too, so the next attempt needs a new row.
    await database
      .deleteFrom('stripeConnections')
      .where('businessId', '=', businessId)
      .where('accountId', 'is', null)
      .execute();
    throw error;
  });

  await writeBusiness(dependencies, businessId, async ({ store }, transaction) => {
    await transaction
      .updateTable('stripeConnections')
      .set({ accountId })
      .where('businessId', '=', businessId)
      .returning('businessId')
      .executeTakeFirstOrThrow();
    await store.update('businesses', businessId, { cardPaymentStatus: 'onboarding' });
  });
  return accountId;
}
