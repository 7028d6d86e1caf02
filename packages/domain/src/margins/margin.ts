import { sumBy } from 'es-toolkit/math';
import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import { divideAndRound } from '../money/calculate-totals.ts';
import type { InvoiceShare } from './invoice-shares.ts';
import type { MaterialCost } from './material-costs.ts';

export interface MarginSources {
  invoiceShares: InvoiceShare[];
  materials: MaterialCost[];
  expenses: Expense[];
}

/** Amounts exclude GST, except the costs of a business that is not registered. */
export interface Margin extends MarginSources {
  incomeCents: number;
  expenseCents: number;
  /** Leaves out the materials that an expense paid for. */
  materialCents: number;
  costCents: number;
  profitCents: number;
  /** A whole percentage of the income. Null unless `incomeCents` is above 0. */
  marginPercent: number | null;
}

export function calculateMargin(sources: MarginSources): Margin {
  const incomeCents = sumBy(sources.invoiceShares, (share) => share.incomeCents);
  const expenseCents = sumBy(sources.expenses, getExpenseCostCents);
  const materialCents = sumBy(sources.materials, ({ costCents, expense }) => (expense ? 0 : costCents));
  const costCents = expenseCents + materialCents;
  const profitCents = incomeCents - costCents;
  const marginPercent = incomeCents > 0 ? divideAndRound(BigInt(profitCents) * 100n, BigInt(incomeCents)) : null;
  return { ...sources, incomeCents, expenseCents, materialCents, costCents, profitCents, marginPercent };
}

export function formatMarginPercent({ marginPercent }: Pick<Margin, 'marginPercent'>): string {
  return marginPercent === null ? '—' : `${marginPercent}%`;
}
