import { sortBy, uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import type { Business } from '../business/business.ts';
import { getAdjustedPortions, type AdjustmentNote } from '../invoices/adjustment-note.ts';
import { getInvoicePricing, type Invoice } from '../invoices/invoice.ts';
import { buildVisitInvoiceContent, type JobVisit } from '../jobs/visit-billing.ts';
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
  /** The visits that the invoice bills. */
  jobVisits: JobVisit[];
  business: Business;
}

/**
 * Divides an invoice between its jobs. Each job gets its own lines; a discount for the whole invoice and the
 * adjustment notes are divided in proportion to those. The shares add up to the invoice.
 */
export function splitInvoiceByJob(invoice: Invoice, { notes, jobVisits, business }: ShareOptions): InvoiceShare[] {
  const incomeCents = sumPortions(getAdjustedPortions(invoice, notes, business)).subtotalCents;
  const itemIndexes = [...invoice.items.keys()];
  const soleJobId = invoice.jobId ?? invoice.extraJobId;
  if (soleJobId !== null) return [{ jobId: soleJobId, invoice, incomeCents, itemIndexes }];

  const jobIds = uniq(jobVisits.map(({ job }) => job.id)).sort();
  const lineJobIds = assignLinesToJobs(invoice.items, jobVisits, business.timezone);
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
function assignLinesToJobs(items: LineItem[], jobVisits: JobVisit[], timezone: string): (string | null)[] {
  const visitLines = sortBy(jobVisits, [({ visit }) => visit.startAt]).flatMap((jobVisit) =>
    buildVisitInvoiceContent([jobVisit], timezone).items.map((item) => ({ ...item, jobId: jobVisit.job.id })),
  );
  const unassignedLines = [...visitLines];
  let previousJobId = jobVisits[0]?.job.id ?? null;

  return items.map((item) => {
    const candidates = unassignedLines.filter(({ description }) => description === item.description);
    const match = candidates.find(({ unitPriceCents }) => unitPriceCents === item.unitPriceCents) ?? candidates[0];
    if (match) unassignedLines.splice(unassignedLines.indexOf(match), 1);
    const line = match ?? visitLines.find((visitLine) => getDatePrefix(visitLine) === getDatePrefix(item));
    if (!line && item.unitPriceCents < 0) return null;
    previousJobId = line?.jobId ?? previousJobId;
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
