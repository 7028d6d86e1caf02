import { sortBy } from 'es-toolkit/array';
import { documentContentSchema } from '../documents/document-content.ts';
import type { ExtraItem } from '../extra-items/extra-item.ts';
import { buildExtraItemLinks } from '../extra-items/link-extra-items.ts';
import type { Job } from './job.ts';
import { selectVisitsToBill } from './visit-billing.ts';
import {
  buildVisitInvoice,
  getInvoiceTaxMode,
  hasLateCharges,
  isLateChargeDue,
  listExtraLines,
  splitByLineLimit,
  type BillableVisit,
  type InvoiceSettings,
  type VisitInvoice,
} from './visit-invoice.ts';
import type { Visit } from './visit.ts';

interface JobInvoiceSource {
  job: Job;
  visits: Visit[];
  extraItems: ExtraItem[];
  /** The one visit of a series to bill, instead of those of `selectVisitsToBill`. */
  visitId?: string;
}

/** Returns a new invoice for a job. The job's notes are private and not copied. */
export function buildJobInvoice(
  { job, visits, extraItems, visitId }: JobInvoiceSource,
  business: InvoiceSettings,
): VisitInvoice {
  const candidates = buildBillableVisits({ job, visits, extraItems });
  const [first, ...others] = job.scheduleType === 'recurring' ? selectSeriesVisits(job, candidates, visitId) : [];
  if (first) return buildVisitInvoice([first, ...others], business);

  // A multi-day job has extra items if it used to be a series.
  const billedVisits = job.scheduleType === 'recurring' ? [] : candidates;
  const extraLines = billedVisits.flatMap((visit) => listExtraLines(visit, job.taxMode, business));
  return {
    content: { ...documentContentSchema.parse(job), items: [...job.items, ...extraLines], notes: '' },
    visitIds: billedVisits.filter(({ visit }) => visit.invoiceId === null).map(({ visit }) => visit.id),
    ...buildExtraItemLinks(billedVisits.flatMap((visit) => visit.extraItems)),
  };
}

/** Returns the job's visits that are not skipped, in time order, each with its unbilled extra items. */
export function buildBillableVisits({ job, visits, extraItems }: Omit<JobInvoiceSource, 'visitId'>): BillableVisit[] {
  const unbilledItems = extraItems.filter(({ invoiceId }) => invoiceId === null);
  return sortBy(visits, ['startAt'])
    .filter(({ state }) => state !== 'skipped')
    .map((visit) => ({ job, visit, extraItems: unbilledItems.filter((item) => item.visitId === visit.id) }));
}

/** Late charges join the series' next invoice. If they are all that is due, no visit is billed in advance. */
function selectSeriesVisits(job: Job, candidates: BillableVisit[], visitId: string | undefined): BillableVisit[] {
  const canBillInAdvance = !isLateChargeDue(candidates);
  const eligibleVisits = candidates
    .map(({ visit }) => visit)
    .filter(({ id, state }) => (visitId === undefined ? state !== 'planned' || canBillInAdvance : id === visitId));
  const selectedVisits = selectVisitsToBill(job, eligibleVisits);
  const [firstGroup = []] = splitByLineLimit(
    omitOtherTaxMode(
      candidates.filter((candidate) => selectedVisits.includes(candidate.visit) || hasLateCharges(candidate)),
    ),
  );
  return firstGroup;
}

/** A late charge in the other tax mode gets an invoice of its own, because converting it would round its unit prices. */
function omitOtherTaxMode([first, ...others]: BillableVisit[]): BillableVisit[] {
  if (!first) return [];
  const taxMode = getInvoiceTaxMode([first, ...others]);
  return [first, ...others].filter(
    (candidate) => !isLateChargeDue([candidate]) || getInvoiceTaxMode([candidate]) === taxMode,
  );
}
