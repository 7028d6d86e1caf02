import { sql } from 'kysely';
import type { Database } from './database-schema.ts';

/** Per business and kind of document. It exceeds what the daily message limits let a business send. */
const SKIPPED_NUMBERS_PER_DAY = 2000;

/**
 * Prepares a database that was restored from a backup `backupAgeDays` old. Returns the number of businesses.
 * A new epoch makes each phone replace its rows, and numbering skips whatever was issued after the backup.
 */
export async function finishRestore(database: Database, backupAgeDays: number): Promise<number> {
  const skippedCount = Math.ceil(backupAgeDays) * SKIPPED_NUMBERS_PER_DAY;
  const { numUpdatedRows } = await database
    .updateTable('businesses')
    .set((expression) => ({
      epoch: sql`gen_random_uuid()`,
      nextInvoiceNo: expression('nextInvoiceNo', '+', skippedCount),
      nextQuoteNo: expression('nextQuoteNo', '+', skippedCount),
      nextAdjustmentNoteNo: expression('nextAdjustmentNoteNo', '+', skippedCount),
    }))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
