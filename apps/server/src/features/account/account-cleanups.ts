import type { Selectable } from 'kysely';
import type { AccountTables, CleanupKind } from '../../database/account-tables.ts';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSubscriptionGateway, getXeroGateway } from '../../services/optional-services.ts';
import { XeroError } from '../../services/xero-gateway.ts';

export const ACCOUNT_CLEANUP_CRON = '*/5 * * * *';

export type Cleanup = Selectable<AccountTables['accountCleanups']>;

/** Each is idempotent, because a retry can repeat or overlap an earlier attempt. */
const cleanupHandlers: Record<CleanupKind, (dependencies: Dependencies, reference: string) => Promise<void>> = {
  files: ({ fileStorage }, businessId) => fileStorage.deleteBusiness(businessId),

  async stripeCustomer(dependencies, customerId) {
    const gateway = getSubscriptionGateway(dependencies);
    for (const { id } of await gateway.listOpenCheckouts(customerId)) await gateway.expireCheckout(id);
    await gateway.deleteCustomer(customerId);
  },

  async xeroToken(dependencies, ciphertext) {
    try {
      await getXeroGateway(dependencies).revokeToken(await dependencies.tokenCipher.decrypt(ciphertext));
    } catch (error) {
      // A token that Xero refuses gives no access.
      if (!(error instanceof XeroError && error.reason === 'unauthorized')) throw error;
    }
  },

  async appleToken({ appleTokenClient, tokenCipher }, ciphertext) {
    if (!appleTokenClient) throw new Error('appleTokenClient is not configured');
    await appleTokenClient.revokeToken(await tokenCipher.decrypt(ciphertext));
  },
};

export function insertCleanup(transaction: Database, kind: CleanupKind, reference: string): Promise<Cleanup> {
  return transaction.insertInto('accountCleanups').values({ kind, reference }).returningAll().executeTakeFirstOrThrow();
}

/** A cleanup that fails keeps its row, and holds up no other. */
export async function runCleanups(dependencies: Dependencies, cleanups: Cleanup[]): Promise<void> {
  await Promise.all(cleanups.map((cleanup) => runCleanup(dependencies, cleanup)));
}

/** Runs the cleanups that an outage or a crash left. There is no retry limit, so a subscription is never left running. */
export async function retryCleanups(dependencies: Dependencies): Promise<void> {
  const cleanups = await dependencies.database.selectFrom('accountCleanups').selectAll().execute();
  for (const cleanup of cleanups) await runCleanup(dependencies, cleanup);
}

async function runCleanup(dependencies: Dependencies, { id, kind, reference }: Cleanup): Promise<void> {
  try {
    await cleanupHandlers[kind](dependencies, reference);
    await dependencies.database.deleteFrom('accountCleanups').where('id', '=', id).execute();
  } catch (error) {
    dependencies.logger.warn({ err: error, cleanupId: id, kind }, 'Account cleanup failed');
  }
}
