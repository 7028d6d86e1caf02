import {
  buildBillableVisits,
  calculateTotals,
  getBalanceCents,
  isLateChargeDue,
  listUnpaidDeductedInvoices,
  type Deduction,
  type Invoice,
} from '@trade-service/domain';
import { sumBy } from 'es-toolkit/math';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import { listJobDeductions } from '../invoices/invoice-queries.ts';

/** True for a just-completed visit that is billed by itself, or that finishes a job which has no invoice. */
export async function isReadyToBill(reader: LocalReader, visitId: string): Promise<boolean> {
  const store = createSqliteReader(reader);
  const visit = await store.get('visits', visitId);
  const job = await store.get('jobs', visit.jobId);
  if (job.scheduleType !== 'recurring') {
    return job.status === 'completed' && (await findJobInvoice(reader, job.id)) === null;
  }
  if (job.billing !== 'per_visit') return false;
  const extraItems = await store.list('extraItems', 'visitId', visitId);
  return visit.invoiceId === null || isLateChargeDue(buildBillableVisits({ job, visits: [visit], extraItems }));
}

/** A job's deposit and progress invoices. */
export interface StageBilling {
  /** What the job's next invoice will deduct. */
  deductions: Deduction[];
  /** What is unpaid of the invoices in `deductions`. */
  balanceCents: number;
  /** Those that are not issued, and so not deducted. */
  drafts: { stage: NonNullable<Invoice['stage']>; totalCents: number }[];
}

export async function getStageBilling(
  reader: LocalReader,
  { jobId, gstRegistered }: { jobId: string; gstRegistered: boolean },
): Promise<StageBilling> {
  const store = createSqliteReader(reader);
  const deductions = await listJobDeductions(reader, { jobId });
  const invoices = await store.list('invoices', 'jobId', jobId);
  return {
    deductions,
    balanceCents: sumBy(await listUnpaidDeductedInvoices(store, { deductions }), getBalanceCents),
    drafts: invoices.flatMap(({ stage, status, items, taxMode }) =>
      stage !== null && status === 'draft'
        ? [{ stage, totalCents: calculateTotals({ items, taxMode, gstRegistered }).totalCents }]
        : [],
    ),
  };
}

/** Returns the job's latest invoice that is not void, a deposit or a progress invoice. */
export async function findJobInvoice(reader: LocalReader, jobId: string): Promise<Invoice | null> {
  const row = await reader
    .selectFrom('invoices')
    .select('data')
    .where('jobId', '=', jobId)
    .where('status', '!=', 'void')
    .where('stage', 'is', null)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return parseJsonText(row?.data ?? null);
}
