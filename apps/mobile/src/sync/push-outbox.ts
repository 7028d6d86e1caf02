import { countJsonBytes, limits, pushResponseSchema, type PushedMutation } from '@trade-service/domain';
import { parseJsonText } from '../database/json-text.ts';
import type { LocalReader } from '../database/local-schema.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

// Far below the request limit, so that a batch finishes within the timeout on weak reception.
const BATCH_BYTES = 200_000;

/**
 * Pushes the outbox in order. Nothing is removed here: a mutation leaves the outbox with the pull that includes it.
 * Returns the id of the mutation that the server failed on, if any.
 */
export async function pushOutbox({ database, api }: SyncDependencies): Promise<string | null> {
  for (;;) {
    const mutations = await readBatch(database.reader);
    if (mutations.length === 0) return null;

    const { results, failedMutationId } = await api.post('/api/sync/push', { mutations }, pushResponseSchema);
    const pushedIds = results.map(({ id }) => id);
    await database.write((transaction) =>
      transaction.updateTable('outbox').set({ isPushed: 1 }).where('id', 'in', pushedIds).execute(),
    );
    if (failedMutationId !== null) return failedMutationId;
  }
}

async function readBatch(reader: LocalReader): Promise<PushedMutation[]> {
  const entries = await reader
    .selectFrom('outbox')
    .select(['id', 'name', 'input', 'createdAt'])
    .where('isPushed', '=', 0)
    .orderBy('sequence')
    .limit(limits.pushMutationCount)
    .execute();

  const batch: PushedMutation[] = [];
  let byteCount = 0;
  for (const entry of entries) {
    const mutation = { ...entry, input: parseJsonText(entry.input) };
    byteCount += countJsonBytes(mutation);
    if (byteCount > BATCH_BYTES && batch.length > 0) break;
    batch.push(mutation);
  }
  return batch;
}
