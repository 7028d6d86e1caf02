import type { Dependencies } from '../../dependencies.ts';
import { XeroError } from '../../services/xero-gateway.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { deleteProblems } from './save-report.ts';

/**
 * Deletes the business's tokens and revokes them. It succeeds if Xero is unreachable, since the tokens are gone either way.
 * The links to Xero's records are kept, so reconnecting to the same organisation sends nothing twice.
 */
export async function disconnectXero(dependencies: Dependencies, businessId: string): Promise<void> {
  const { database, xeroGateway, tokenCipher, logger } = dependencies;
  // This waits for a refresh that is under way, so it happens outside the business's lock.
  const tokens = await database
    .deleteFrom('xeroTokens')
    .where('businessId', '=', businessId)
    .returning('encryptedRefreshToken')
    .executeTakeFirst();

  await writeBusiness(dependencies, businessId, async (context, transaction) => {
    await transaction.deleteFrom('xeroAuthorizations').where('businessId', '=', businessId).execute();
    await deleteProblems(context, transaction);
    await context.store.delete('xeroConnections', businessId);
  });
  if (!tokens) return;

  try {
    await xeroGateway?.revokeToken(await tokenCipher.decrypt(tokens.encryptedRefreshToken));
  } catch (error) {
    if (!(error instanceof XeroError)) throw error;
    logger.warn({ err: error, businessId }, 'Xero token revocation failed');
  }
}
