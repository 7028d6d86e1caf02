import {
  buildBillableVisits,
  getBalanceCents,
  isLateChargeDue,
  listUnpaidDeductedInvoices,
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

/** Returns what is unpaid of the deposit and progress invoices that the job's next invoice will deduct. */
export async function getEarlierBalanceCents(reader: LocalReader, { jobId }: { jobId: string }): Promise<number> {
  const deductions = await listJobDeductions(reader, { jobId });
  return sumBy(await listUnpaidDeductedInvoices(createSqliteReader(reader), { deductions }), getBalanceCents);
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
