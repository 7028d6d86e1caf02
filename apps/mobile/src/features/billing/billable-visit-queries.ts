import { getVisitPricing, hasLateCharges, type BillableVisit, type Job } from '@trade-service/domain';
import { groupBy, sortBy } from 'es-toolkit/array';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';

interface BillableVisitOptions {
  firstDate: string | null;
  lastDate: string | null;
  timezone: string;
  billings: Job['billing'][];
}

/** Returns the done, unbilled visits of recurring jobs and the billed visits with unbilled extra items, in time order. */
export async function listBillableVisits(
  reader: LocalReader,
  { billings, ...range }: BillableVisitOptions,
): Promise<(VisitSummary & BillableVisit)[]> {
  const rows = await reader.selectFrom('extraItems').select('data').where('invoiceId', 'is', null).execute();
  const extraItemsByVisit = groupBy(
    rows.map(({ data }) => parseJsonText(data)),
    ({ visitId }) => visitId,
  );
  const addExtraItems = (summary: VisitSummary): VisitSummary & BillableVisit => ({
    ...summary,
    extraItems: extraItemsByVisit[summary.visit.id] ?? [],
  });

  const unbilledVisits = await listVisits(reader, { ...range, states: ['done'], unbilled: billings });
  const lateVisits = (await listVisits(reader, { ...range, hasUnbilledExtraItem: true }))
    .map(addExtraItems)
    .filter((summary) => hasLateCharges(summary) && billings.includes(summary.job.billing));
  return sortBy([...lateVisits, ...unbilledVisits.map(addExtraItems)], [({ visit }) => visit.startAt]);
}

export function hasLines(billableVisit: BillableVisit): boolean {
  return billableVisit.extraItems.length > 0 || getVisitPricing(billableVisit).items.length > 0;
}
