import { groupBy, partition, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import type { Job } from '../jobs/job.ts';
import { getVisitPricing } from '../jobs/visit-billing.ts';
import type { Visit } from '../jobs/visit.ts';
import { calculateLineAmount } from '../money/calculate-totals.ts';
import type { LineItem } from '../money/line-item.ts';
import type { InvoiceShare } from './invoice-shares.ts';
import { isSameLine } from './match-lines.ts';

/** Where a line is stored. */
export interface LineReference {
  table: 'jobs' | 'invoices';
  documentId: string;
  index: number;
}

/** One use of a material. */
export interface MaterialUse {
  /** Its `qty` is the quantity that this use accounts for. */
  item: LineItem;
  /** Null on a visit of a series. */
  reference: LineReference | null;
}

export interface MaterialCost extends MaterialUse {
  /** Quantity × unit cost. */
  costCents: number;
  /** The expense that counts in place of `costCents`. */
  expense: Expense | null;
}

/** Returns the job's materials that have a cost or a receipt, then those that only its invoices have. */
export function listMaterialUses(job: Job, visits: Visit[], shares: InvoiceShare[]): MaterialUse[] {
  const [extraShares, jobShares] = partition(shares, ({ invoice }) => invoice.extraJobId === job.id);
  const jobUses = listJobUses(job, visits, shares).filter(hasCost);
  return [
    ...jobUses,
    ...subtractJobUses(jobShares.flatMap(listInvoiceUses), jobUses),
    ...extraShares.flatMap(listInvoiceUses),
  ];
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
    if (expense === null || use.reference !== null) return { ...use, costCents, expense };

    const previousCents = usedCents.get(expense.id) ?? 0;
    usedCents.set(expense.id, previousCents + costCents);
    return { ...use, costCents, expense: previousCents < getExpenseCostCents(expense) ? expense : null };
  });
}

export function calculateMaterialCost(item: LineItem): number {
  return calculateLineAmount({ ...item, unitPriceCents: item.unitCostCents ?? 0 });
}

function listInvoiceUses({ invoice, itemIndexes }: InvoiceShare): MaterialUse[] {
  return invoice.items
    .map((item, index): MaterialUse => ({ item, reference: { table: 'invoices', documentId: invoice.id, index } }))
    .filter((use, index) => itemIndexes.includes(index) && hasCost(use));
}

/** A series uses its items on each visit that is done, or that was invoiced in advance. */
function listJobUses(job: Job, visits: Visit[], shares: InvoiceShare[]): MaterialUse[] {
  if (job.scheduleType !== 'recurring') {
    return job.items.map((item, index) => ({ item, reference: { table: 'jobs', documentId: job.id, index } }));
  }
  const invoiceIds = new Set<string | null>(shares.map(({ invoice }) => invoice.id));
  const chargedVisits = visits.filter(({ state, invoiceId }) => state === 'done' || invoiceIds.has(invoiceId));
  return sortBy(chargedVisits, ['startAt']).flatMap((visit) =>
    getVisitPricing({ job, visit }).items.map((item) => ({ item: addLaterCost(item, job), reference: null })),
  );
}

/** A done visit keeps its own copy of a line, which lacks a cost or a receipt that was entered on the job afterwards. */
function addLaterCost(item: LineItem, job: Job): LineItem {
  const jobItem = job.items.find((line) => isSameLine(line, item));
  return {
    ...item,
    unitCostCents: item.unitCostCents ?? jobItem?.unitCostCents,
    expenseId: item.expenseId ?? jobItem?.expenseId,
  };
}

function hasCost({ item }: MaterialUse): boolean {
  return item.kind === 'material' && (item.unitCostCents !== undefined || item.expenseId !== undefined);
}

/**
 * Returns the quantities of `invoiceUses` that `jobUses` do not account for. An invoice's line is matched by its `id`,
 * and then by its description, which covers a line that was removed and typed again.
 */
function subtractJobUses(invoiceUses: MaterialUse[], jobUses: MaterialUse[]): MaterialUse[] {
  const countThousandths = ({ item }: MaterialUse): number => Math.round(item.qty * 1000);
  const invoiceLines = invoiceUses.map((use) => ({ ...use, thousandths: countThousandths(use) }));
  // A series repeats each line on every visit, which would make the loops below quadratic in its visits.
  const groups = groupBy(jobUses, ({ item }) => `${item.id} ${item.description}`);
  const jobLines = Object.values(groups).flatMap((uses) =>
    uses.slice(0, 1).map(({ item }) => ({ item, thousandths: sumBy(uses, countThousandths) })),
  );

  for (const isCopy of [isSameLine, hasSameDescription]) {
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

/** A series' invoice puts the visit's date before each description. */
function hasSameDescription(invoiceItem: LineItem, { description }: LineItem): boolean {
  return invoiceItem.description === description || invoiceItem.description.endsWith(`: ${description}`);
}
