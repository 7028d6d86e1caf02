import { DomainError, type DeleteAccountResponse } from '@trade-service/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { CHANGE_CHANNEL } from '../../sync/change-listener.ts';
import { findCustomerId } from '../subscription/billing-customers.ts';
import { insertCleanup, runCleanups, type Cleanup } from './account-cleanups.ts';

/** Deletes the user and their business, if they have one. A provider's outage delays only that provider's cleanup. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<DeleteAccountResponse> {
  const { cleanups, ...response } = await deleteAccountRows(dependencies, userId);
  await runCleanups(dependencies, cleanups);
  return response;
}

/** One transaction deletes every row and records what is left outside the database, so a crash loses neither. */
export function deleteAccountRows(
  dependencies: Dependencies,
  userId: string,
): Promise<DeleteAccountResponse & { cleanups: Cleanup[] }> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // This lock blocks the insertion of a session or a business.
    const user = await transaction
      .selectFrom('users')
      .select(['provider', 'appleTokenCiphertext'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) throw new DomainError('account_deleted', `User ${userId} has already been deleted`);
    const business = await transaction
      .selectFrom('businesses')
      .select('id')
      .where('ownerUid', '=', userId)
      .executeTakeFirst();

    const cleanups = business ? await prepareBusinessDeletion(dependencies, transaction, business.id) : [];
    if (user.appleTokenCiphertext !== null) {
      cleanups.push(await insertCleanup(transaction, 'appleToken', user.appleTokenCiphertext));
    }
    await transaction
      .insertInto('deletedSessions')
      .columns(['tokenHash'])
      .expression(transaction.selectFrom('sessions').select('tokenHash').where('userId', '=', userId))
      .execute();
    await deleteRateLimits(transaction, userId);
    // Every other table's rows follow by `on delete cascade`.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();

    return { cleanups, hasUnrevokedAppleAccess: user.provider === 'apple' && user.appleTokenCiphertext === null };
  });
}

/** Deletes what no foreign key ties to the business, and returns its cleanups. */
async function prepareBusinessDeletion(
  { taskQueue }: Dependencies,
  transaction: Database,
  businessId: string,
): Promise<Cleanup[]> {
  // This waits for a token refresh that is under way, so it comes before the business's lock.
  const xeroTokens = await transaction
    .deleteFrom('xeroTokens')
    .where('businessId', '=', businessId)
    .returning('encryptedRefreshToken')
    .executeTakeFirst();
  await transaction.selectFrom('businesses').select('id').where('id', '=', businessId).forUpdate().execute();
  await taskQueue.deleteBusinessTasks(transaction, businessId);
  await deleteRateLimits(transaction, businessId);
  // Completes the long polls of the owner's other phones.
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${businessId})`.execute(transaction);

  const cleanups = [await insertCleanup(transaction, 'files', businessId)];
  const customerId = await findCustomerId(transaction, businessId);
  if (customerId !== null) cleanups.push(await insertCleanup(transaction, 'stripeCustomer', customerId));
  if (xeroTokens) cleanups.push(await insertCleanup(transaction, 'xeroToken', xeroTokens.encryptedRefreshToken));
  return cleanups;
}

async function deleteRateLimits(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('rateLimits').where('key', 'like', `%${id}%`).execute();
}
