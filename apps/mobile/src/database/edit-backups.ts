import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { parseJsonText, toJsonText } from './json-text.ts';
import type { FieldEdits, LocalReader, LocalTransaction } from './local-schema.ts';

const LIFETIME_MINUTES = 7 * MINUTES_PER_DAY;

/** Returns null if the form `key` has no backup, or its backup has expired. */
export async function findEditBackup(reader: LocalReader, key: string, now: string): Promise<FieldEdits | null> {
  const backup = await reader
    .selectFrom('editBackups')
    .select('edits')
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return parseJsonText(backup?.edits ?? null);
}

/** Replaces the backup of the form `key`, and deletes every expired one. */
export async function writeEditBackup(
  transaction: LocalTransaction,
  { key, edits, now }: { key: string; edits: FieldEdits; now: string },
): Promise<void> {
  await transaction.deleteFrom('editBackups').where('expiresAt', '<=', now).execute();
  await transaction
    .replaceInto('editBackups')
    .values({ key, edits: toJsonText(edits), expiresAt: addMinutes(now, LIFETIME_MINUTES) })
    .execute();
}

export async function deleteEditBackup(transaction: LocalTransaction, key: string): Promise<void> {
  await transaction.deleteFrom('editBackups').where('key', '=', key).execute();
}
