import { DomainError } from '@trade-service/domain';
import type { LocalTransaction } from '../database/local-schema.ts';
import { restorePriorRows } from '../database/prior-rows.ts';
import { moveToSyncIssues, replayOutbox } from './outbox.ts';
import { pullChanges } from './pull-changes.ts';
import { pushOutbox } from './push-outbox.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

export const MAX_FAILURE_COUNT = 5;

/** Pushes, then pulls. Calls must not overlap: a pull asks about the mutations that were pending when it began. */
export async function syncOnce(dependencies: SyncDependencies): Promise<void> {
  const failedMutationId = await pushOutbox(dependencies);
  await pullChanges(dependencies);
  if (failedMutationId === null) return;

  // The pull succeeded, so the server is healthy and the fault lies with this mutation.
  await dependencies.database.write((transaction) => recordFailure(transaction, failedMutationId));
  throw new DomainError('internal_error', `The server failed to process mutation ${failedMutationId}`);
}

async function recordFailure(transaction: LocalTransaction, mutationId: string): Promise<void> {
  const entry = await transaction
    .updateTable('outbox')
    .set((expression) => ({ failureCount: expression('failureCount', '+', 1) }))
    .where('id', '=', mutationId)
    .returning('failureCount')
    .executeTakeFirst();
  if (!entry || entry.failureCount < MAX_FAILURE_COUNT) return;

  await restorePriorRows(transaction);
  await moveToSyncIssues(transaction, mutationId, 'internal_error');
  await replayOutbox(transaction);
}
