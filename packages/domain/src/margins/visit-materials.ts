import { groupBy, sortBy } from 'es-toolkit/array';
import { sortExtraItems, type ExtraItem } from '../extra-items/extra-item.ts';
import type { Job } from '../jobs/job.ts';
import { getVisitPricing } from '../jobs/visit-billing.ts';
import { getVisitLineId } from '../jobs/visit-invoice.ts';
import type { Visit } from '../jobs/visit.ts';
import type { LineItem } from '../money/line-item.ts';
import type { InvoiceShare } from './invoice-shares.ts';

/** The rows that hold one job's materials. */
export interface MaterialSources {
  job: Job;
  visits: Visit[];
  extraItems: ExtraItem[];
  shares: InvoiceShare[];
}

export interface VisitMaterial {
  /** Has the `id` of its line on the invoice. */
  item: LineItem;
  invoiceId: string | null;
  isExtra: boolean;
}

/**
 * Returns a series' materials on each visit, with its extra ones, if the visit is done or they are on an issued invoice.
 * The cost on that invoice's line, which the owner may have edited, replaces the visit's.
 */
export function listVisitMaterials({ job, visits, extraItems, shares }: MaterialSources): VisitMaterial[] {
  const linesByInvoice = new Map<string | null, LineItem[]>(shares.map(({ invoice }) => [invoice.id, invoice.items]));
  const extraMaterials = sortExtraItems(extraItems)
    .filter(({ item }) => item.kind === 'material')
    .map((extraItem) => ({ ...extraItem, isExtra: true }));
  const extraMaterialsByVisit = groupBy(extraMaterials, ({ visitId }) => visitId);

  return sortBy(visits, ['startAt']).flatMap((visit) =>
    [...listRegularMaterials(job, visit), ...(extraMaterialsByVisit[visit.id] ?? [])]
      .filter(({ invoiceId }) => visit.state === 'done' || linesByInvoice.has(invoiceId))
      .map(({ item, invoiceId, isExtra }) => {
        const invoiceLine = linesByInvoice.get(invoiceId)?.find(({ id }) => id === item.id);
        const unitCostCents = invoiceLine?.unitCostCents ?? item.unitCostCents;
        return { item: { ...item, unitCostCents }, invoiceId, isExtra };
      }),
  );
}

function listRegularMaterials(job: Job, visit: Visit): VisitMaterial[] {
  if (job.scheduleType !== 'recurring') return [];
  return getVisitPricing({ job, visit })
    .items.filter(({ kind }) => kind === 'material')
    .map((item) => ({
      item: { ...addLaterCost(item, job), id: getVisitLineId(visit, item) },
      invoiceId: visit.invoiceId,
      isExtra: false,
    }));
}

/** A done visit keeps its own copy of a line, which lacks a cost or a receipt that was entered on the job afterwards. */
function addLaterCost(item: LineItem, job: Job): LineItem {
  const jobItem = job.items.find(({ id }) => id === item.id);
  return {
    ...item,
    unitCostCents: item.unitCostCents ?? jobItem?.unitCostCents,
    expenseId: item.expenseId ?? jobItem?.expenseId,
  };
}
