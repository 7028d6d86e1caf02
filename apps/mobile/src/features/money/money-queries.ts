import { addDays, toInstant, type DateOptions } from '@trade-service/domain';
import { sql } from 'kysely';
import type { LocalReader } from '../../database/local-schema.ts';
import { UNPAID_STATUSES } from '../invoices/invoice-queries.ts';

const CHART_MONTH_COUNT = 6;

export interface AmountsOwed {
  owedCents: number;
  overdueCents: number;
  overdueCount: number;
  /** Null unless `overdueCount` is 1. */
  onlyOverdueInvoiceId: string | null;
}

export function getAmountsOwed(reader: LocalReader, { today }: { today: string }): Promise<AmountsOwed> {
  const whereOverdue = sql`filter (where dueDate < ${today})`;
  return reader
    .selectFrom('invoices')
    .select([
      sql<number>`coalesce(sum(totalCents - paidCents - adjustedCents), 0)`.as('owedCents'),
      sql<number>`coalesce(sum(totalCents - paidCents - adjustedCents) ${whereOverdue}, 0)`.as('overdueCents'),
      sql<number>`count(*) ${whereOverdue}`.as('overdueCount'),
      sql<string | null>`iif(count(*) ${whereOverdue} = 1, min(id) ${whereOverdue}, null)`.as('onlyOverdueInvoiceId'),
    ])
    .where('status', 'in', UNPAID_STATUSES)
    .executeTakeFirstOrThrow();
}

export interface MonthlyTotal {
  firstDate: string;
  paidCents: number;
}

/** Returns the payments received in each of the last six months, oldest first. */
export async function listMonthlyPayments(
  reader: LocalReader,
  { today, timezone }: DateOptions,
): Promise<MonthlyTotal[]> {
  const totals: MonthlyTotal[] = [];
  let lastDate = today;
  while (totals.length < CHART_MONTH_COUNT) {
    const firstDate = `${lastDate.slice(0, 7)}-01`;
    const { paidCents } = await reader
      .selectFrom('payments')
      .select(sql<number>`coalesce(sum(amountCents), 0)`.as('paidCents'))
      .where('receivedAt', '>=', toInstant(firstDate, '00:00', timezone))
      .where('receivedAt', '<', toInstant(addDays(lastDate, 1), '00:00', timezone))
      .executeTakeFirstOrThrow();
    totals.unshift({ firstDate, paidCents });
    lastDate = addDays(firstDate, -1);
  }
  return totals;
}
