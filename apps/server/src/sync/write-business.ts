import { randomBytes, randomUUID } from 'node:crypto';
import { createNotFoundError, type Business, type MutationContext } from '@trade-service/domain';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/database-schema.ts';
import { createPostgresStore, getRowColumns } from '../database/postgres-store.ts';
import type { Dependencies } from '../dependencies.ts';
import { CHANGE_CHANNEL } from './change-listener.ts';

/**
 * Runs `write` in a transaction that holds the business's row lock, so versions commit in order and a pull misses none.
 * Every write to a synced table goes through here. `write` must not call a network service or render a PDF.
 */
export async function writeBusiness<Result>(
  { database, rowLockMutex, taskQueue, clock }: Dependencies,
  businessId: string,
  write: (context: MutationContext, transaction: Database) => Promise<Result>,
): Promise<Result> {
  async function writeUnderLock(transaction: Database): Promise<Result> {
    const { business, version } = await lockBusiness(transaction, businessId);
    const context: MutationContext = {
      store: createPostgresStore(transaction, businessId, version),
      business,
      createdAt: clock.now(),
      server: {
        createId: randomUUID,
        createPublicToken,
        enqueueTask: (task) => taskQueue.enqueue(transaction, businessId, task),
      },
    };
    return write(context, transaction);
  }
  return rowLockMutex.runExclusive(`businesses ${businessId}`, () => database.transaction().execute(writeUnderLock));
}

export function createPublicToken(): string {
  return randomBytes(16).toString('base64url');
}

/** Increments the change counter, and queues a notification that PostgreSQL delivers on commit. */
async function lockBusiness(
  transaction: Database,
  businessId: string,
): Promise<{ business: Business; version: number }> {
  const { rows } = await sql<Business & { changeCounter: number; pgNotify: string }>`
    update businesses set change_counter = change_counter + 1 where id = ${businessId}
    returning change_counter, pg_notify(${CHANGE_CHANNEL}, id::text), ${getRowColumns('businesses')}
  `.execute(transaction);
  if (!rows[0]) throw createNotFoundError('businesses', businessId);
  const { changeCounter, ...business } = omit(rows[0], ['pgNotify']);
  return { business, version: changeCounter };
}
