import { DomainError, runMutation, type PushedMutation } from '@trade-service/domain';
import { sql } from 'kysely';
import { findBusiness } from '../database/find-business.ts';
import { parseJsonText, toJsonText } from '../database/json-text.ts';
import type { LocalTransaction } from '../database/local-schema.ts';
import { createSqliteStore } from '../database/sqlite-store.ts';

/** Runs a mutation on the phone and appends it to the outbox. If it throws, the caller's transaction rolls back. */
export async function enqueueMutation(transaction: LocalTransaction, mutation: PushedMutation): Promise<void> {
  // The first run uses the same JSON as a replay and the server, in which undefined fields are absent.
  const input = toJsonText(mutation.input);
  const writtenIds = await runLocally(transaction, { ...mutation, input: parseJsonText(input) });
  await transaction
    .insertInto('outbox')
    .values({ ...mutation, input, writtenIds: toJsonText(writtenIds) })
    .execute();
}

/** Runs the pending mutations again over the server's rows. One that is refused stays queued: the server decides. */
export async function replayOutbox(transaction: LocalTransaction): Promise<void> {
  const entries = await transaction.selectFrom('outbox').selectAll().orderBy('sequence').execute();
  for (const entry of entries) {
    await tryInSavepoint(transaction, () => runLocally(transaction, { ...entry, input: parseJsonText(entry.input) }));
  }
}

/** Runs `callback` and returns true. If it throws, undoes its writes and returns false. */
export async function tryInSavepoint(
  transaction: LocalTransaction,
  callback: () => Promise<unknown>,
): Promise<boolean> {
  await sql`savepoint attempt`.execute(transaction);
  let isApplied = true;
  try {
    await callback();
  } catch (error) {
    // A full disk is no refusal of this mutation, and may have ended the transaction.
    if (error instanceof DomainError && error.code === 'storage_full') throw error;
    if (!(error instanceof DomainError)) console.error('A queued mutation failed on the phone', error);
    await sql`rollback to attempt`.execute(transaction);
    isApplied = false;
  }
  await sql`release attempt`.execute(transaction);
  return isApplied;
}

/** Removes a mutation from the outbox, and keeps its input under Sync issues. */
export async function moveToSyncIssues(
  transaction: LocalTransaction,
  mutationId: string,
  errorCode: string,
): Promise<void> {
  const mutation = await transaction
    .deleteFrom('outbox')
    .where('id', '=', mutationId)
    .returning(['id', 'name', 'input', 'createdAt', 'writtenIds'])
    .executeTakeFirst();
  if (!mutation) return;
  await transaction
    .insertInto('syncIssues')
    .values({ ...mutation, errorCode })
    .execute();
}

async function runLocally(
  transaction: LocalTransaction,
  { name, input, createdAt }: PushedMutation,
): Promise<string[]> {
  const business = await findBusiness(transaction);
  if (!business) throw new DomainError('business_required', `Cannot run ${name} before the business has synced`);
  const writtenIds = new Set<string>();
  await runMutation(
    { store: createSqliteStore(transaction, writtenIds), business, createdAt, server: null },
    name,
    input,
  );
  return [...writtenIds];
}
