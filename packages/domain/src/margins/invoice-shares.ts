import { sortBy, uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import type { Business } from '../business/business.ts';
import type { ExtraItem } from '../extra-items/extra-item.ts';
import { getAdjustedPortions, type AdjustmentNote } from '../invoices/adjustment-note.ts';
import { getInvoicePricing, type Invoice } from '../invoices/invoice.ts';
import type { JobVisit } from '../jobs/visit-billing.ts';
import { listRegularLines } from '../jobs/visit-invoice.ts';
import { calculateTotals, divideAndRound } from '../money/calculate-totals.ts';
import { sumPortions } from '../money/gst-portions.ts';
import type { LineItem } from '../money/line-item.ts';

/** The part of an invoice that belongs to one job. */
export interface InvoiceShare {
  jobId: string;
  invoice: Invoice;
  /** Excludes GST, deducted deposits and adjustment notes. */
  incomeCents: number;
  /** The job's lines, as indexes into `invoice.items`. */
  itemIndexes: number[];
}

interface ShareOptions {
  notes: AdjustmentNote[];
  /** The visits and extra items that the invoice bills. */
  jobVisits: JobVisit[];
  extraItems: ExtraItem[];
  business: Business;
}

/**
 * Divides an invoice between its jobs. Each job gets its own lines; a discount for the whole invoice and the
 * adjustment notes are divided in proportion to those. The shares add up to the invoice.
 */
export function splitInvoiceByJob(invoice: Invoice, options: ShareOptions): InvoiceShare[] {
  const { notes, jobVisits, extraItems, business } = options;
  const incomeCents = sumPortions(getAdjustedPortions(invoice, notes, business)).subtotalCents;
  const itemIndexes = [...invoice.items.keys()];
  const soleJobId = invoice.jobId ?? invoice.extraJobId;
  if (soleJobId !== null) return [{ jobId: soleJobId, invoice, incomeCents, itemIndexes }];

  const jobIds = uniq([...jobVisits.map(({ job }) => job.id), ...extraItems.map(({ jobId }) => jobId)]).sort();
  const lineJobIds = assignLinesToJobs(invoice.items, options);
  const pricing = getInvoicePricing(invoice, business);
  const weights = jobIds.map((jobId) => {
    const items = invoice.items.filter((_item, index) => lineJobIds[index] === jobId);
    return calculateTotals({ ...pricing, items }).subtotalCents;
  });
  const amounts = allocateByWeight(incomeCents, weights);
  return jobIds.map((jobId, jobIndex) => ({
    jobId,
    invoice,
    incomeCents: amounts[jobIndex] ?? 0,
    itemIndexes: itemIndexes.filter((index) => lineJobIds[index] === jobId),
  }));
}

/**
 * Returns the job id of each line, or null for a discount that no visit has. The owner may have edited the draft, so a
 * line that no visit has goes to the job visited on the date that it starts with, or else to the job of the line above.
 */
function assignLinesToJobs(items: LineItem[], { jobVisits, extraItems, business }: ShareOptions): (string | null)[] {
  const visitLines = sortBy(jobVisits, [({ visit }) => visit.startAt]).flatMap((jobVisit) =>
    listRegularLines(jobVisit, business.timezone).map((item) => ({ ...item, jobId: jobVisit.job.id })),
  );
  const jobIdsByLine = new Map([...visitLines, ...extraItems].map(({ id, jobId }) => [id, jobId]));
  let previousJobId = jobVisits[0]?.job.id ?? null;

  return items.map((item) => {
    const jobId =
      jobIdsByLine.get(item.id) ??
      visitLines.find(({ description }) => description === item.description)?.jobId ??
      visitLines.find((visitLine) => getDatePrefix(visitLine) === getDatePrefix(item))?.jobId;
    if (jobId === undefined && item.unitPriceCents < 0) return null;
    previousJobId = jobId ?? previousJobId;
    return previousJobId;
  });
}

function getDatePrefix({ description }: LineItem): string | undefined {
  return description.split(':')[0];
}

/** Rounds running totals, so the result adds up to `amountCents`. Weights that total 0 or less count as equal. */
function allocateByWeight(amountCents: number, weights: number[]): number[] {
  const shares = sum(weights) > 0 ? weights : weights.map(() => 1);
  const scaleRunningTotal = (count: number): number =>
    divideAndRound(BigInt(amountCents) * BigInt(sum(shares.slice(0, count))), BigInt(sum(shares)));
  return shares.map((_share, index) => scaleRunningTotal(index + 1) - scaleRunningTotal(index));
}
