import {
  countJsonBytes,
  getErrorCode,
  limits,
  pushResponseSchema,
  type ErrorCode,
  type PushedMutation,
  type PushResponse,
} from '@trade-service/domain';
import { parseJsonText } from '../database/json-text.ts';
import type { LocalReader } from '../database/local-schema.ts';
import type { ApiClient } from './api-client.ts';
import { enqueueUpload, listFilesToRestore } from './files.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

// Far below the request limit, so that a batch finishes within the timeout on weak reception.
const BATCH_BYTES = 200_000;

/** Refusals of a whole request, which sending the same batch again would only repeat. */
const REFUSAL_CODES: ErrorCode[] = ['invalid_input', 'too_large'];

/**
 * Pushes the outbox in order. Nothing is removed here: a mutation leaves the outbox with the pull that includes it.
 * Returns the id of the mutation that the server failed on, if any.
 */
export async function pushOutbox(dependencies: SyncDependencies): Promise<string | null> {
  const { database, api } = dependencies;
  for (;;) {
    const mutations = await readBatch(database.reader);
    if (mutations.length === 0) return null;

    const { results, failedMutationId } = await pushBatch(api, mutations);
    const pushedIds = results.map(({ id }) => id);
    const fileIds = await listFilesToRestore(dependencies, mutations);
    await database.write(async (transaction) => {
      await transaction.updateTable('outbox').set({ isPushed: 1 }).where('id', 'in', pushedIds).execute();
      for (const fileId of fileIds) await enqueueUpload(transaction, fileId);
    });
    if (failedMutationId !== null) return failedMutationId;
  }
}

/** If the whole request is refused, pushes the mutations one at a time to find the one at fault. */
async function pushBatch(api: ApiClient, mutations: PushedMutation[]): Promise<PushResponse> {
  const response = await postUnlessRefused(api, mutations);
  if (response) return response;

  const results: PushResponse['results'] = [];
  for (const mutation of mutations) {
    const singleResponse = mutations.length > 1 ? await postUnlessRefused(api, [mutation]) : null;
    if (singleResponse?.failedMutationId !== null) return { results, failedMutationId: mutation.id };
    results.push(...singleResponse.results);
  }
  return { results, failedMutationId: null };
}

async function postUnlessRefused(api: ApiClient, mutations: PushedMutation[]): Promise<PushResponse | null> {
  try {
    return await api.post('/api/sync/push', { mutations }, pushResponseSchema);
  } catch (error) {
    if (REFUSAL_CODES.includes(getErrorCode(error))) return null;
    throw error;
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
