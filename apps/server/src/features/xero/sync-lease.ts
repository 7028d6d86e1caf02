import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { DatabaseSchema } from '../../database/database-schema.ts';
import type { OrganisationKey } from '../../database/xero-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { XeroError, type XeroAuthorizer } from '../../services/xero-gateway.ts';
import { withAccessToken } from './xero-tokens.ts';

type SyncState = DatabaseSchema['xeroSyncStates'];

const ACQUIRE_INTERVAL_MS = 250;

// Longer than a request with its token refreshes can take, and than Xero keeps an Idempotency-Key.
// It uses the database's clock, which every process shares.
const leaseExpiry = sql<string>`now() + interval '7 minutes'`;

/** The right to sync one business with one organisation. It expires if its process stops. */
export interface SyncLease {
  state: Selectable<SyncState>;
  /** Renews the lease before each request, and refuses the request if another process has taken it. */
  authorizer: XeroAuthorizer;
  savePolledAt(polledAt: string): Promise<void>;
  release(changes: Updateable<SyncState>): Promise<void>;
}

/** Returns null if another sync still holds the lease after `timeoutMs`. */
export async function acquireLease(
  dependencies: Dependencies,
  key: OrganisationKey,
  timeoutMs: number,
): Promise<SyncLease | null> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const lease = await tryAcquireLease(dependencies, key);
    if (lease || performance.now() >= deadlineMs) return lease;
    await setTimeout(ACQUIRE_INTERVAL_MS);
  }
}

async function tryAcquireLease(dependencies: Dependencies, key: OrganisationKey): Promise<SyncLease | null> {
  const { database, clock } = dependencies;
  const leaseId = randomUUID();
  const state = await database
    .updateTable('xeroSyncStates')
    .set({ leaseId, leaseExpiresAt: leaseExpiry, startedAt: clock.now() })
    .where(({ and }) => and(key))
    .where(sql<boolean>`(lease_expires_at is null or lease_expires_at < now())`)
    .returningAll()
    .executeTakeFirst();
  if (!state) return null;

  const leaseQuery = database.updateTable('xeroSyncStates').where(({ and }) => and({ ...key, leaseId }));
  let { idempotencySeed } = state;

  return {
    state,

    authorizer: {
      async authorize(request) {
        await leaseQuery
          .set({ leaseExpiresAt: leaseExpiry })
          .returning('leaseId')
          .executeTakeFirstOrThrow(() => new XeroError('outage', `Lease ${leaseId} is no longer held`));
        return withAccessToken(dependencies, key.businessId, request);
      },

      async withIdempotencySeed(request) {
        // Xero replays a key's rejection too, so a request that follows an answer needs a new key.
        const result = await request(idempotencySeed);
        idempotencySeed = randomUUID();
        return result;
      },
    },

    async savePolledAt(polledAt) {
      await leaseQuery.set({ polledAt }).execute();
      state.polledAt = polledAt;
    },

    async release(changes) {
      await leaseQuery.set({ ...changes, idempotencySeed, leaseId: null, leaseExpiresAt: null }).execute();
    },
  };
}
