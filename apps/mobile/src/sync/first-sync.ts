import { assertKnownEnumValues, currentWorkSchema } from '@trade-service/domain';
import { parseJsonText } from '../database/json-text.ts';
import type { LocalReader } from '../database/local-schema.ts';
import { restorePriorRows } from '../database/prior-rows.ts';
import { upsertTables } from '../database/synced-rows.ts';
import { replayOutbox } from './outbox.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

/**
 * Fetches the business and the coming week's visits once, after the first of a first sync's several pages.
 * The cursor stays, so later pages deliver these rows again, or their tombstones.
 */
export async function fetchCurrentWork({ database, api }: Pick<SyncDependencies, 'database' | 'api'>): Promise<void> {
  const state = await database.reader.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
  if (state.cursor === null || state.lastSyncedAt !== null || state.firstSyncVersion !== null) return;

  const { rowsByTable, latestVersion } = await api.post('/api/sync/current-work', {}, currentWorkSchema);
  assertKnownEnumValues(rowsByTable);
  await database.write(async (transaction) => {
    await restorePriorRows(transaction);
    await upsertTables(transaction, rowsByTable);
    await replayOutbox(transaction);
    await transaction.updateTable('syncState').set({ firstSyncVersion: latestVersion }).execute();
  });
}

/** Returns how much of the first sync has arrived, from 0 to 99, or null once it has ended. */
export async function findFirstSyncPercent(reader: LocalReader): Promise<number | null> {
  const state = await reader.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
  if (state.lastSyncedAt !== null) return null;
  const cursor = parseJsonText(state.cursor);
  if (cursor === null || state.firstSyncVersion === null) return 0;
  // The server's version can pass firstSyncVersion while the pages arrive.
  return Math.min(Math.floor((100 * cursor.version) / state.firstSyncVersion), 99);
}
