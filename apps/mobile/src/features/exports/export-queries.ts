import { getInstantRange, type DateRange } from '@trade-service/domain';
import { sql } from 'kysely';
import type { LocalReader } from '../../database/local-schema.ts';

export interface PeriodCounts {
  invoiceCount: number;
  adjustmentNoteCount: number;
  paymentCount: number;
  expenseCount: number;
  receiptCount: number;
}

/** Counts the records that the accountant's archive of `range` will hold. */
export async function countPeriodRecords(
  reader: LocalReader,
  { range, timezone }: { range: DateRange; timezone: string },
): Promise<PeriodCounts> {
  const { startAt, endAt } = getInstantRange(range, timezone);
  const rowCount = sql<number>`count(*)`;
  const isIssuedInRange = sql<boolean>`issueDate between ${range.firstDate} and ${range.lastDate}`;
  return {
    ...(await reader
      .selectFrom('invoices')
      .select(rowCount.as('invoiceCount'))
      .where(isIssuedInRange)
      .executeTakeFirstOrThrow()),
    ...(await reader
      .selectFrom('adjustmentNotes')
      .select(rowCount.as('adjustmentNoteCount'))
      .where(isIssuedInRange)
      .executeTakeFirstOrThrow()),
    ...(await reader
      .selectFrom('payments')
      .select(rowCount.as('paymentCount'))
      .where('receivedAt', '>=', startAt)
      .where('receivedAt', '<', endAt)
      .executeTakeFirstOrThrow()),
    ...(await reader
      .selectFrom('expenses')
      .select([rowCount.as('expenseCount'), sql<number>`count(data ->> 'receiptFileId')`.as('receiptCount')])
      .where('date', '>=', range.firstDate)
      .where('date', '<=', range.lastDate)
      .executeTakeFirstOrThrow()),
  };
}
