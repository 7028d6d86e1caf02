import { v4 as createId } from 'uuid';
import { getOccurrenceVisitId } from '../jobs/generate-visits.ts';
import type { JobVisit } from '../jobs/visit-billing.ts';
import type { LineItem, TaxMode } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildItem } from './builders.ts';
import { buildMaterial, insertDoneVisits } from './margin-fixtures.ts';

/** By default, 2 × $8.95 with a cost of $4.20 each, under a new `id`. */
export function buildAcid(overrides: Partial<LineItem> = {}): LineItem {
  const fields = { id: createId(), description: 'Acid', qty: 2, unitPriceCents: 895, unitCostCents: 420 };
  return buildMaterial({ ...fields, ...overrides });
}

/** Inserts a weekly pool service of $60.00 from 12 January, and returns its first visit, which is done. */
export async function insertPoolVisit(
  context: MutationContext,
  options: { taxMode?: TaxMode; clientId?: string } = {},
): Promise<JobVisit> {
  const items = [buildItem({ description: 'Pool service', unitPriceCents: 6000 })];
  const { job } = await insertDoneVisits(context, items, { ...options, doneCount: 1 });
  return { job, visit: await context.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-12')) };
}

/** Inserts the series of `insertPoolVisit`, and also returns its visit of 19 January, which is planned. */
export async function insertPoolSeries(
  context: MutationContext,
): Promise<{ doneVisit: JobVisit; nextVisit: JobVisit }> {
  const doneVisit = await insertPoolVisit(context);
  const { job } = doneVisit;
  const visit = await context.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-19'));
  return { doneVisit, nextVisit: { job, visit } };
}

/** Saves `item` on the visit in its job's tax mode, and returns it. */
export async function saveVisitItem(
  context: MutationContext,
  { job, visit }: JobVisit,
  item = buildAcid(),
): Promise<LineItem> {
  await runMutation(context, 'saveExtraItem', { visit, item, taxMode: job.taxMode });
  return item;
}
