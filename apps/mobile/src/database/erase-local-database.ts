import { tableNames } from '@trade-service/domain';
import type { LocalTransaction } from './local-schema.ts';

const LOCAL_TABLE_NAMES = ['outbox', 'syncIssues', 'priorRows', 'stagedPages', 'uploads', 'editBackups'] as const;

export async function eraseLocalDatabase(transaction: LocalTransaction): Promise<void> {
  for (const table of [...tableNames, ...LOCAL_TABLE_NAMES]) {
    await transaction.deleteFrom(table).execute();
  }
  await transaction
    .updateTable('syncState')
    .set({ cursor: null, subscription: null, lastSyncedAt: null, firstSyncVersion: null })
    .execute();
}
