import { groupBy, partition } from 'es-toolkit/array';
import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import type { Job } from '../jobs/job.ts';
import { calculateLineAmount } from '../money/calculate-totals.ts';
import type { LineItem } from '../money/line-item.ts';
import type { InvoiceShare } from './invoice-shares.ts';
import { listVisitMaterials, type MaterialSources, type VisitMaterial } from './visit-materials.ts';

/** Where a line is stored. */
export interface LineReference {
  table: 'jobs' | 'invoices' | 'extraItems';
  documentId: string;
  lineId: string;
}

/** One use of a material. */
export interface MaterialUse {
  /** Its `qty` is the quantity that this use accounts for. */
  item: LineItem;
  /** Null for a material that a series has on every visit. */
  reference: LineReference | null;
}

export interface MaterialCost extends MaterialUse {
  /** Quantity × unit cost. */
  costCents: number;
  /** The expense that counts in place of `costCents`. */
  expense: Expense | null;
}

/** Returns the job's materials that have a cost or a receipt, then those that only its invoices have. */
export function listMaterialUses(sources: MaterialSources): MaterialUse[] {
  const { job, shares } = sources;
  const [extraShares, jobShares] = partition(shares, ({ invoice }) => invoice.extraJobId === job.id);
  const visitMaterials = listVisitMaterials(sources).filter(hasCost);
  const uses =
    job.scheduleType === 'recurring'
      ? listSeriesUses(visitMaterials, jobShares)
      : listWholeJobUses(job, visitMaterials, jobShares);
  return [...uses, ...extraShares.flatMap(listInvoiceUses)];
}

/**
 * Prices each use, and pairs it with its linked expense if that is among `expenses`. A series uses a line again on each
 * visit, so there a receipt covers visits only until its amount is used up.
 */
export function priceMaterialUses(uses: MaterialUse[], expenses: Expense[]): MaterialCost[] {
  const expensesById = new Map<string | undefined, Expense>(expenses.map((expense) => [expense.id, expense]));
  const usedCents = new Map<string, number>();
  return uses.map((use) => {
    const costCents = calculateMaterialCost(use.item);
    const expense = expensesById.get(use.item.expenseId) ?? null;
    if (expense === null || !isVisitUse(use)) return { ...use, costCents, expense };

    const previousCents = usedCents.get(expense.id) ?? 0;
    usedCents.set(expense.id, previousCents + costCents);
    return { ...use, costCents, expense: previousCents < getExpenseCostCents(expense) ? expense : null };
  });
}

export function isVisitUse({ reference }: MaterialUse): boolean {
  return reference === null || reference.table === 'extraItems';
}

export function calculateMaterialCost(item: LineItem): number {
  return calculateLineAmount({ ...item, unitPriceCents: item.unitCostCents ?? 0 });
}

function listInvoiceUses({ invoice, itemIndexes }: InvoiceShare): MaterialUse[] {
  return invoice.items
    .map((item): MaterialUse => ({ item, reference: { table: 'invoices', documentId: invoice.id, lineId: item.id } }))
    .filter((use, index) => itemIndexes.includes(index) && hasCost(use));
}

/** Each invoice of a series is compared only with the visits that it bills. */
function listSeriesUses(visitMaterials: VisitMaterial[], shares: InvoiceShare[]): MaterialUse[] {
  const materialsByInvoice = groupBy(visitMaterials, ({ invoiceId }) => invoiceId ?? '');
  return [
    ...visitMaterials.map(toVisitUse),
    ...shares.flatMap((share) =>
      subtractJobUses(listInvoiceUses(share), (materialsByInvoice[share.invoice.id] ?? []).map(toVisitUse)),
    ),
  ];
}

function listWholeJobUses(job: Job, visitMaterials: VisitMaterial[], shares: InvoiceShare[]): MaterialUse[] {
  const itemUses = job.items
    .map((item): MaterialUse => ({ item, reference: { table: 'jobs', documentId: job.id, lineId: item.id } }))
    .filter(hasCost);
  const jobUses = [...itemUses, ...visitMaterials.map(toVisitUse)];
  return [...jobUses, ...subtractJobUses(shares.flatMap(listInvoiceUses), jobUses)];
}

function toVisitUse({ item, isExtra }: VisitMaterial): MaterialUse {
  return { item, reference: isExtra ? { table: 'extraItems', documentId: item.id, lineId: item.id } : null };
}

function hasCost({ item }: { item: LineItem }): boolean {
  return item.kind === 'material' && (item.unitCostCents !== undefined || item.expenseId !== undefined);
}

/**
 * Returns the quantities of `invoiceUses` that `jobUses` do not account for. An invoice's line is matched by its `id`,
 * and then by its description, which covers a line that was removed and typed again.
 */
function subtractJobUses(invoiceUses: MaterialUse[], jobUses: MaterialUse[]): MaterialUse[] {
  const countThousandths = ({ item }: MaterialUse): number => Math.round(item.qty * 1000);
  const invoiceLines = invoiceUses.map((use) => ({ ...use, thousandths: countThousandths(use) }));
  const jobLines = jobUses.map((use) => ({ ...use, thousandths: countThousandths(use) }));

  for (const isCopy of [hasSameId, hasSameDescription]) {
    for (const invoiceLine of invoiceLines) {
      for (const jobLine of jobLines) {
        const thousandths = Math.min(invoiceLine.thousandths, jobLine.thousandths);
        if (thousandths === 0 || !isCopy(invoiceLine.item, jobLine.item)) continue;
        invoiceLine.thousandths -= thousandths;
        jobLine.thousandths -= thousandths;
      }
    }
  }
  return invoiceLines
    .filter(({ thousandths }) => thousandths > 0)
    .map(({ item, reference, thousandths }) => ({ item: { ...item, qty: thousandths / 1000 }, reference }));
}

function hasSameId(invoiceItem: LineItem, { id }: LineItem): boolean {
  return invoiceItem.id === id;
}

/** A series' invoice puts the visit's date before each description. */
function hasSameDescription(invoiceItem: LineItem, { description }: LineItem): boolean {
  return invoiceItem.description === description || invoiceItem.description.endsWith(`: ${description}`);
}
