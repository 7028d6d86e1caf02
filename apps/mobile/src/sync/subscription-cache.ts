import {
  DomainError,
  findCreationBlock,
  isCreation,
  type CachedSubscription,
  type PushedMutation,
} from '@trade-service/domain';
import { parseJsonText, toJsonText } from '../database/json-text.ts';
import type { LocalReader, LocalTransaction } from '../database/local-schema.ts';
import { createSqliteReader } from '../database/sqlite-store.ts';

export async function findCachedSubscription(reader: LocalReader): Promise<CachedSubscription | null> {
  const { subscription } = await reader.selectFrom('syncState').select('subscription').executeTakeFirstOrThrow();
  return parseJsonText(subscription);
}

export async function cacheSubscription(transaction: LocalTransaction, cache: CachedSubscription): Promise<void> {
  await transaction
    .updateTable('syncState')
    .set({ subscription: toJsonText(cache) })
    .execute();
}

/** Refuses a creation at once, whichever screen asked for it, so that it never has to be reverted. */
export async function assertMutationAllowed(reader: LocalReader, mutation: PushedMutation): Promise<void> {
  const block = findCreationBlock(await findCachedSubscription(reader), mutation.createdAt);
  if (block !== null && (await isCreation(createSqliteReader(reader), mutation))) {
    throw new DomainError(block, `${mutation.name} needs a trial or a subscription, read in the last 3 days`);
  }
}
