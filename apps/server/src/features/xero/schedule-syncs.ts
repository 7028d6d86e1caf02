import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { sql } from 'kysely';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { syncXero } from './sync-xero.ts';
import { isUnauthorized, withAccessToken } from './xero-tokens.ts';

export const XERO_SYNC_CRON = '* * * * *';

/** Edits made within this long of a sync wait for the next, which sends them in one batch. */
const MIN_INTERVAL_MINUTES = 0.5;

/** Xero expires a refresh token that is unused for 60 days. An active connection uses its own at every poll. */
const KEEP_ALIVE_MINUTES = 7 * MINUTES_PER_DAY;

export async function enqueueXeroSyncs(dependencies: Dependencies): Promise<void> {
  const { database, taskQueue, xeroGateway } = dependencies;
  if (!xeroGateway) return;
  for (const businessId of await listDueBusinessIds(dependencies)) {
    await taskQueue.enqueue(database, businessId, { name: 'syncXero' });
  }
}

/** Does nothing unless the business is still due, so a task that was enqueued twice costs one query. */
export async function syncXeroIfDue(dependencies: Dependencies, { businessId }: { businessId: string }): Promise<void> {
  if ((await listDueBusinessIds(dependencies, businessId)).length === 0) return;
  const connection = await createPostgresReader(dependencies.database, businessId).find('xeroConnections', businessId);
  if (connection?.status !== 'setup') return syncXero(dependencies, businessId, { isRequestedByOwner: false });

  await withAccessToken(dependencies, businessId, () => Promise.resolve()).catch((error: unknown) => {
    // The connection now shows Reconnect.
    if (!isUnauthorized(error)) throw error;
  });
}

/** Returns the businesses that have unscanned writes, a poll or retry that is due, or a token to keep alive. */
export async function listDueBusinessIds({ database, clock }: Dependencies, businessId?: string): Promise<string[]> {
  const now = clock.now();
  const changeChecks = ['clients', 'invoices', 'expenses', 'tombstones'].map(
    (table) => sql`exists (
      select from ${sql.table(table)} as changed
      where changed.business_id = state.business_id and changed.version > state.scanned_version
    )`,
  );
  const { rows } = await sql<{ businessId: string }>`
    select connection.business_id
    from xero_connections as connection
    join xero_tokens as tokens on tokens.business_id = connection.business_id
    left join xero_sync_states as state
      on state.business_id = connection.business_id and state.organisation_id = connection.organisation ->> 'id'
    where ${businessId === undefined ? sql`true` : sql`connection.business_id = ${businessId}`} and (
      state.next_sync_at <= ${now}
      or (state.started_at <= ${addMinutes(now, -MIN_INTERVAL_MINUTES)} and (${sql.join(changeChecks, sql` or `)}))
      or (connection.status = 'setup' and tokens.refreshed_at <= ${addMinutes(now, -KEEP_ALIVE_MINUTES)})
    )
  `.execute(database);
  return rows.map((row) => row.businessId);
}
