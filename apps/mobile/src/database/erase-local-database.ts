import { tableNames } from '@trade-service/domain';
import type { LocalTransaction } from './local-schema.ts';

export async function eraseLocalDatabase(transaction: LocalTransaction): Promise<void> {
  for (const table of [...tableNames, 'outbox', 'syncIssues', 'priorRows', 'stagedPages', 'uploads'] as const) {
    await transaction.deleteFrom(table).execute();
  }
  await transaction
    .updateTable('syncState')
    .set({ cursor: null, subscription: null, lastSyncedAt: null, firstSyncVersion: null })
    .execute();
}
