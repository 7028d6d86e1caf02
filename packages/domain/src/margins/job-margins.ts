import { groupBy, keyBy } from 'es-toolkit/array';
import type { Business } from '../business/business.ts';
import type { Expense } from '../expenses/expense.ts';
import type { AdjustmentNote } from '../invoices/adjustment-note.ts';
import { isInForce, type Invoice } from '../invoices/invoice.ts';
import type { Job } from '../jobs/job.ts';
import type { Visit } from '../jobs/visit.ts';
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
  const expensesByJob = groupBy(records.expenses, ({ jobId }) => jobId ?? '');

  return records.jobs.map((job) => {
    const invoiceShares = sharesByJob[job.id] ?? [];
    const expenses = expensesByJob[job.id] ?? [];
    const uses = listMaterialUses(job, visitsByJob[job.id] ?? [], invoiceShares);
    const materials = priceMaterialUses(uses, expenses);
    return { ...calculateMargin({ invoiceShares, materials, expenses }), job };
  });
}

function listInvoiceShares(records: MarginRecords, business: Business): InvoiceShare[] {
  const jobsById = keyBy([...records.otherJobs, ...records.jobs], ({ id }) => id);
  const visitsByInvoice = groupBy(records.visits, ({ invoiceId }) => invoiceId ?? '');
  const notesByInvoice = groupBy(records.adjustmentNotes, ({ invoiceId }) => invoiceId);

  return records.invoices.filter(isInForce).flatMap((invoice) => {
    const jobVisits = (visitsByInvoice[invoice.id] ?? []).flatMap((visit) => {
      const job = jobsById[visit.jobId];
      return job ? [{ job, visit }] : [];
    });
    return splitInvoiceByJob(invoice, { notes: notesByInvoice[invoice.id] ?? [], jobVisits, business });
  });
}
