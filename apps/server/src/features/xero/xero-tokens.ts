import { addMinutes } from '@trade-service/domain';
import type { Database, DatabaseSchema } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getXeroGateway } from '../../services/optional-services.ts';
import { XeroError, type XeroTokens } from '../../services/xero-gateway.ts';
import { writeBusiness } from '../../sync/write-business.ts';

type TokenRow = DatabaseSchema['xeroTokens'];

/** An access token is replaced this long before it expires. */
const EXPIRY_MARGIN_MINUTES = 2;

/**
 * Runs `request` with the business's access token, and once more with a new one if Xero refuses that.
 * If Xero refuses the new one or the refresh token, the connection is marked `expired`.
 */
export async function withAccessToken<Result>(
  dependencies: Dependencies,
  businessId: string,
  request: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  try {
    const accessToken = await getAccessToken(dependencies, businessId, null);
    return await request(accessToken).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) throw error;
      return request(await getAccessToken(dependencies, businessId, accessToken));
    });
  } catch (error) {
    if (isUnauthorized(error)) await markExpired(dependencies, businessId);
    throw error;
  }
}

export async function saveTokens(dependencies: Dependencies, businessId: string, tokens: XeroTokens): Promise<void> {
  const fields = await encryptTokens(dependencies, tokens);
  await dependencies.database
    .insertInto('xeroTokens')
    .values({ ...fields, businessId })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet(fields))
    .execute();
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof XeroError && error.reason === 'unauthorized';
}

/** Each refresh replaces the refresh token, so it happens under the row's lock, and a process that waited reuses it. */
function getAccessToken(dependencies: Dependencies, businessId: string, refusedToken: string | null): Promise<string> {
  const { database, rowLockMutex, tokenCipher, clock } = dependencies;
  async function readOrRefreshToken(transaction: Database): Promise<string> {
    const row = await lockTokens(transaction, businessId);
    const accessToken = await tokenCipher.decrypt(row.encryptedAccessToken);
    const isFresh = row.accessExpiresAt > addMinutes(clock.now(), EXPIRY_MARGIN_MINUTES);
    if (isFresh && accessToken !== refusedToken) return accessToken;

    const refreshToken = await tokenCipher.decrypt(row.encryptedRefreshToken);
    const tokens = await getXeroGateway(dependencies).refreshTokens(refreshToken);
    await transaction
      .updateTable('xeroTokens')
      .set(await encryptTokens(dependencies, tokens))
      .where('businessId', '=', businessId)
      .execute();
    return tokens.accessToken;
  }
  return rowLockMutex.runExclusive(`xeroTokens ${businessId}`, () =>
    database.transaction().execute(readOrRefreshToken),
  );
}

function lockTokens(transaction: Database, businessId: string): Promise<TokenRow> {
  return transaction
    .selectFrom('xeroTokens')
    .selectAll()
    .where('businessId', '=', businessId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new XeroError('unauthorized', `Business ${businessId} has no Xero tokens`));
}

async function encryptTokens(
  { tokenCipher, clock }: Dependencies,
  { accessToken, refreshToken, expiresInSeconds }: XeroTokens,
): Promise<Omit<TokenRow, 'businessId'>> {
  return {
    encryptedAccessToken: await tokenCipher.encrypt(accessToken),
    encryptedRefreshToken: await tokenCipher.encrypt(refreshToken),
    accessExpiresAt: addMinutes(clock.now(), expiresInSeconds / 60),
    refreshedAt: clock.now(),
  };
}

function markExpired(dependencies: Dependencies, businessId: string): Promise<void> {
  return writeBusiness(dependencies, businessId, async ({ store }) => {
    if (await store.find('xeroConnections', businessId)) {
      await store.update('xeroConnections', businessId, { status: 'expired', delay: null });
    }
  });
}
