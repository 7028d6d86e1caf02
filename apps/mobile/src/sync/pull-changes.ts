import {
  assertKnownEnumValues,
  isTableName,
  pullResponseSchema,
  tableNames,
  type Cursor,
  type MutationResult,
  type PullPage,
} from '@trade-service/domain';
import { parseJsonText, toJsonText } from '../database/json-text.ts';
import type { LocalReader, LocalTransaction } from '../database/local-schema.ts';
import { restorePriorRows } from '../database/prior-rows.ts';
import { deleteRow, upsertTables } from '../database/synced-rows.ts';
import { fetchCurrentWork } from './first-sync.ts';
import { moveToSyncIssues, replayOutbox } from './outbox.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

/** Pulls pages until the phone is current. They are staged and applied together, so screens never see half a sync. */
export async function pullChanges({ database, api }: SyncDependencies): Promise<void> {
  for (let hasMore = true; hasMore;) {
    await fetchCurrentWork({ database, api });
    const { cursor, lastSyncedAt } = await getSyncState(database.reader);
    const pendingMutations = await database.reader.selectFrom('outbox').select('id').execute();
    const pendingMutationIds = pendingMutations.map(({ id }) => id);
    const request = { cursor, pendingMutationIds };
    const { features, serverTime, ...page } = await api.post('/api/sync/pull', request, pullResponseSchema);
    assertKnownEnumValues(page.rowsByTable);
    hasMore = page.hasMore;

    await database.write(async (transaction) => {
      // A first sync has no earlier state to keep consistent, so it applies each page as it arrives.
      if (page.hasMore && lastSyncedAt !== null) await stagePage(transaction, page);
      else await applyPages(transaction, page);
      await transaction
        .updateTable('syncState')
        .set({
          cursor: toJsonText(page.cursor),
          features: toJsonText(features),
          lastSyncedAt: page.hasMore ? lastSyncedAt : serverTime,
          ...(page.isReset && { firstSyncVersion: null }),
        })
        .execute();
    });
  }
}

export async function getSyncState(
  reader: LocalReader,
): Promise<{ cursor: Cursor | null; lastSyncedAt: string | null }> {
  const { cursor, lastSyncedAt } = await reader.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
  return { cursor: parseJsonText(cursor), lastSyncedAt };
}

async function stagePage(transaction: LocalTransaction, page: PullPage): Promise<void> {
  await transaction
    .insertInto('stagedPages')
    .values({ page: toJsonText(page) })
    .execute();
}

/** Restores the server's rows, writes the staged pages and `lastPage` over them, and replays what is still pending. */
async function applyPages(transaction: LocalTransaction, lastPage: PullPage): Promise<void> {
  await restorePriorRows(transaction);

  for (let page = await takeStagedPage(transaction); page; page = await takeStagedPage(transaction)) {
    await writePage(transaction, page);
  }
  await writePage(transaction, lastPage);

  await removeProcessedMutations(transaction, lastPage.results);
  // A pushed mutation without a result was lost in a restore of the server, and is pushed again.
  await transaction.updateTable('outbox').set({ isPushed: 0 }).where('isPushed', '=', 1).execute();
  await replayOutbox(transaction);
}

async function removeProcessedMutations(transaction: LocalTransaction, results: MutationResult[]): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  // Sync issues keep the outbox's order, which a retry relies on.
  for (const { id } of await transaction.selectFrom('outbox').select('id').orderBy('sequence').execute()) {
    const result = resultsById.get(id);
    if (result?.rejection) await moveToSyncIssues(transaction, id, result.rejection.code);
    else if (result) await transaction.deleteFrom('outbox').where('id', '=', id).execute();
  }
}

async function takeStagedPage(transaction: LocalTransaction): Promise<PullPage | null> {
  const row = await transaction
    .deleteFrom('stagedPages')
    .where('sequence', '=', transaction.selectFrom('stagedPages').select('sequence').orderBy('sequence').limit(1))
    .returning('page')
    .executeTakeFirst();
  return parseJsonText(row?.page ?? null);
}

async function writePage(transaction: LocalTransaction, { isReset, deletions, rowsByTable }: PullPage): Promise<void> {
  if (isReset) {
    for (const table of tableNames) await transaction.deleteFrom(table).execute();
  }
  // Deletions go first: a row that is present was inserted again after its tombstone.
  for (const { tableName, id } of deletions) {
    if (isTableName(tableName)) await deleteRow(transaction, tableName, id);
  }
  await upsertTables(transaction, rowsByTable);
}
