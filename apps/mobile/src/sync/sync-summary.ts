import type { LocalReader } from '../database/local-schema.ts';
import { getSyncState } from './pull-changes.ts';

export interface SyncSummary {
  /** Edits and files that the server has not confirmed. */
  pendingCount: number;
  issueCount: number;
  lastSyncedAt: string | null;
}

export async function getSyncSummary(reader: LocalReader): Promise<SyncSummary> {
  const countRows = async (table: 'outbox' | 'uploads' | 'syncIssues'): Promise<number> => {
    const { rowCount } = await reader
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('rowCount'))
      .executeTakeFirstOrThrow();
    return rowCount;
  };
  return {
    pendingCount: (await countRows('outbox')) + (await countRows('uploads')),
    issueCount: await countRows('syncIssues'),
    lastSyncedAt: (await getSyncState(reader)).lastSyncedAt,
  };
}
