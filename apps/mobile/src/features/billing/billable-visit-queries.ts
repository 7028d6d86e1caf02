import {
  getInvoiceTaxMode,
  getVisitPricing,
  hasLateCharges,
  isLateChargeDue,
  splitByLineLimit,
  type BillableVisit,
  type Job,
} from '@trade-service/domain';
import { groupBy, sortBy } from 'es-toolkit/array';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';

type BillableSummary = VisitSummary & BillableVisit;
type InvoiceGroup = [key: string, summaries: BillableSummary[]];

interface BillableVisitOptions {
  firstDate: string | null;
  lastDate: string | null;
  timezone: string;
  billings: Job['billing'][];
  /** The most unbilled visits to return. */
  limit?: number;
}

/** Returns the done, unbilled visits of recurring jobs and the billed visits with unbilled extra items, in time order. */
export async function listBillableVisits(
  reader: LocalReader,
  { billings, limit, ...range }: BillableVisitOptions,
): Promise<BillableSummary[]> {
  const rows = await reader.selectFrom('extraItems').select('data').where('invoiceId', 'is', null).execute();
  const extraItemsByVisit = groupBy(
    rows.map(({ data }) => parseJsonText(data)),
    ({ visitId }) => visitId,
  );
  const addExtraItems = (summary: VisitSummary): BillableSummary => ({
    ...summary,
    extraItems: extraItemsByVisit[summary.visit.id] ?? [],
  });

  const unbilledVisits = await listVisits(reader, { ...range, states: ['done'], unbilled: billings, limit });
  const lateVisits = (await listVisits(reader, { ...range, hasUnbilledExtraItem: true }))
    .map(addExtraItems)
    .filter((summary) => hasLateCharges(summary) && billings.includes(summary.job.billing));
  return sortBy([...lateVisits, ...unbilledVisits.map(addExtraItems)], [({ visit }) => visit.startAt]);
}

/**
 * Returns a visit for each invoice that series billed per visit are waiting for, in time order. A series' late charges
 * need an invoice of their own only if it has no unbilled visit.
 */
export async function listUninvoicedVisits(
  reader: LocalReader,
  options: { firstDate: string; timezone: string; limit: number },
): Promise<VisitSummary[]> {
  const summaries = await listBillableVisits(reader, { ...options, lastDate: null, billings: ['per_visit'] });
  const dueSummaries = Object.values(groupBy(summaries, ({ job }) => job.id)).flatMap((jobSummaries) => {
    const unbilledSummaries = jobSummaries.filter(isUnbilled);
    const hasOnlyLateCharges = unbilledSummaries.length === 0 && isLateChargeDue(jobSummaries);
    return hasOnlyLateCharges ? jobSummaries.slice(0, 1) : unbilledSummaries;
  });
  return sortBy(dueSummaries, [({ visit }) => visit.startAt]).slice(0, options.limit);
}

/**
 * Returns the visits of each monthly invoice, with its key. A client gets several if their visits differ in tax mode
 * or exceed the line limit.
 */
export function groupByInvoice(summaries: BillableSummary[]): InvoiceGroup[] {
  const groups = groupBy(
    summaries.filter((summary) => !isPriceMissing(summary)),
    (summary) => `${summary.client.id} ${getInvoiceTaxMode([summary])}`,
  );
  return Object.entries(groups)
    .filter(([, group]) => group.some(isUnbilled) || isLateChargeDue(group))
    .flatMap(([key, group]) => splitByLineLimit(group).map((part, index): InvoiceGroup => [`${key} ${index}`, part]));
}

/** True for an unbilled visit with no usual price. Billing its extra items alone would mark the service as billed. */
export function isPriceMissing(billableVisit: BillableVisit): boolean {
  return isUnbilled(billableVisit) && getVisitPricing(billableVisit).items.length === 0;
}

function isUnbilled({ visit }: BillableVisit): boolean {
  return visit.invoiceId === null;
}
