import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import type { LineItem } from '../money/line-item.ts';
import type { JobMargin } from './job-margins.ts';
import { calculateMaterialCost, type LineReference } from './material-costs.ts';

export interface StoredLine {
  item: LineItem;
  reference: LineReference;
}

/** A material and an expense that look like one purchase, entered twice. */
export interface ReceiptMatch extends StoredLine {
  expense: Expense;
}

/** Returns the expenses that can pay for a job's materials: its own, and those of `projectExpenses` that have no job. */
export function listLinkableExpenses({ expenses }: JobMargin, projectExpenses: Expense[]): Expense[] {
  return [...expenses, ...projectExpenses.filter(({ jobId }) => jobId === null)];
}

/** Pairs each unlinked material of the jobs with an unlinked expense of the same amount, with or without its GST. */
export function listReceiptMatches(jobMargins: JobMargin[], projectExpenses: Expense[] = []): ReceiptMatch[] {
  const linkedIds = new Set(
    jobMargins
      .flatMap((margin) => [...listMaterialLines(margin), ...margin.materials])
      .map(({ item }) => item.expenseId),
  );

  const matches: ReceiptMatch[] = [];
  for (const margin of jobMargins) {
    const expenses = listLinkableExpenses(margin, projectExpenses);
    for (const line of listMaterialLines(margin)) {
      if (expenses.some(({ id }) => id === line.item.expenseId)) continue;
      const expense = expenses.find((candidate) => !linkedIds.has(candidate.id) && hasSameAmount(line.item, candidate));
      if (!expense) continue;
      linkedIds.add(expense.id);
      matches.push({ ...line, expense });
    }
  }
  return matches;
}

/** Returns the job's materials, then its extra ones and those that only its invoices have. */
function listMaterialLines({ job, materials }: JobMargin): StoredLine[] {
  return [
    ...job.items.map((item): StoredLine => ({
      item,
      reference: { table: 'jobs', documentId: job.id, lineId: item.id },
    })),
    ...materials.flatMap(({ item, reference }) =>
      reference && reference.table !== 'jobs' ? [{ item, reference }] : [],
    ),
  ].filter(({ item }) => item.kind === 'material');
}

/** Allows one cent, since a supplier may round the GST the other way. */
function hasSameAmount(item: LineItem, expense: Expense): boolean {
  const costCents = calculateMaterialCost(item);
  const amounts = [expense.amountCents, getExpenseCostCents(expense)];
  return costCents > 0 && amounts.some((amountCents) => Math.abs(amountCents - costCents) <= 1);
}
