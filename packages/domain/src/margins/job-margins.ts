import { groupBy, keyBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Business } from '../business/business.ts';
import type { Expense } from '../expenses/expense.ts';
import type { ExtraItem } from '../extra-items/extra-item.ts';
import type { AdjustmentNote } from '../invoices/adjustment-note.ts';
import { isInForce, type Invoice } from '../invoices/invoice.ts';
import type { Job } from '../jobs/job.ts';
import type { Visit } from '../jobs/visit.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { splitInvoiceByJob, type InvoiceShare } from './invoice-shares.ts';
import { calculateMargin, type Margin } from './margin.ts';
import { listMaterialUses, priceMaterialUses } from './material-costs.ts';

/** The rows behind the margins of `jobs`. Rows of other jobs, drafts and void invoices are ignored. */
export interface MarginRecords {
  jobs: Job[];
  /** The other jobs that are on a monthly invoice with one of `jobs`. */
  otherJobs: Job[];
  /** The done or invoiced visits of each series in `jobs`, and every visit of an invoice that has no `jobId`. */
  visits: Visit[];
  /** Those of `jobs`, and those of each invoice that has no `jobId`. */
  extraItems: ExtraItem[];
  invoices: Invoice[];
  adjustmentNotes: AdjustmentNote[];
  expenses: Expense[];
}

export interface JobMargin extends Margin {
  job: Job;
}

/** Returns the margin of each of `records.jobs`, in that order. */
export function calculateJobMargins(records: MarginRecords, business: Business): JobMargin[] {
  const sharesByJob = groupBy(listInvoiceShares(records, business), ({ jobId }) => jobId);
  const visitsByJob = groupBy(records.visits, ({ jobId }) => jobId);
  const extraItemsByJob = groupBy(records.extraItems, ({ jobId }) => jobId);
  const expensesByJob = groupBy(records.expenses, ({ jobId }) => jobId ?? '');

  return records.jobs.map((job) => {
    const invoiceShares = sharesByJob[job.id] ?? [];
    const expenses = expensesByJob[job.id] ?? [];
    const uses = listMaterialUses({
      job,
      visits: visitsByJob[job.id] ?? [],
      extraItems: extraItemsByJob[job.id] ?? [],
      shares: invoiceShares,
    });
    const materials = priceMaterialUses(uses, expenses);
    const unbilledCents = calculateUnbilledCents(job, invoiceShares, business);
    return { ...calculateMargin({ invoiceShares, materials, expenses, unbilledCents }), job };
  });
}

/** Returns the subtotal of the job's final invoice until that is issued. A series has no final invoice. */
function calculateUnbilledCents(job: Job, shares: InvoiceShare[], { gstRegistered }: Business): number {
  if (job.scheduleType === 'recurring' || job.status === 'cancelled') return 0;
  const jobShares = shares.filter(({ invoice }) => invoice.extraJobId === null);
  if (jobShares.some(({ invoice }) => invoice.stage === null)) return 0;
  const { subtotalCents } = calculateTotals({ items: job.items, taxMode: job.taxMode, gstRegistered });
  return Math.max(0, subtotalCents - sumBy(jobShares, ({ incomeCents }) => incomeCents));
}

function listInvoiceShares(records: MarginRecords, business: Business): InvoiceShare[] {
  const jobsById = keyBy([...records.otherJobs, ...records.jobs], ({ id }) => id);
  const visitsByInvoice = groupBy(records.visits, ({ invoiceId }) => invoiceId ?? '');
  const extraItemsByInvoice = groupBy(records.extraItems, ({ invoiceId }) => invoiceId ?? '');
  const notesByInvoice = groupBy(records.adjustmentNotes, ({ invoiceId }) => invoiceId);

  return records.invoices.filter(isInForce).flatMap((invoice) => {
    const jobVisits = (visitsByInvoice[invoice.id] ?? []).flatMap((visit) => {
      const job = jobsById[visit.jobId];
      return job ? [{ job, visit }] : [];
    });
    return splitInvoiceByJob(invoice, {
      notes: notesByInvoice[invoice.id] ?? [],
      jobVisits,
      extraItems: extraItemsByInvoice[invoice.id] ?? [],
      business,
    });
  });
}
