import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import type { LineItem } from '../money/line-item.ts';
import type { JobMargin } from './job-margins.ts';
import { calculateMaterialCost, type LineReference } from './material-costs.ts';

/** A material and an expense that look like one purchase, entered twice. */
export interface ReceiptMatch {
  item: LineItem;
  reference: LineReference;
  expense: Expense;
}

/** Pairs each unlinked material of a job with an unlinked expense of the same amount, with or without its GST. */
export function listReceiptMatches({ job, materials, expenses }: JobMargin): ReceiptMatch[] {
  const lines = [
    ...job.items.map((item, index) => ({ item, reference: { table: 'jobs' as const, documentId: job.id, index } })),
    ...materials.flatMap(({ item, reference }) => (reference?.table === 'invoices' ? [{ item, reference }] : [])),
  ].filter(({ item }) => item.kind === 'material');
  const takenIds = new Set([...lines, ...materials].map(({ item }) => item.expenseId));

  return lines.flatMap((line) => {
    if (expenses.some(({ id }) => id === line.item.expenseId)) return [];
    const expense = expenses.find((candidate) => !takenIds.has(candidate.id) && hasSameAmount(line.item, candidate));
    if (!expense) return [];
    takenIds.add(expense.id);
    return [{ ...line, expense }];
  });
}

/** Allows one cent, since a supplier may round the GST the other way. */
function hasSameAmount(item: LineItem, expense: Expense): boolean {
  const costCents = calculateMaterialCost(item);
  const amounts = [expense.amountCents, getExpenseCostCents(expense)];
  return costCents > 0 && amounts.some((amountCents) => Math.abs(amountCents - costCents) <= 1);
}
