import { sumBy } from 'es-toolkit/math';
import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import { divideAndRound } from '../money/calculate-totals.ts';
import type { MaterialCost } from './material-costs.ts';

/** Amounts exclude GST, except the costs of a business that is not registered. */
export interface Margin {
  incomeCents: number;
  expenseCents: number;
  /** Leaves out the materials that an expense paid for. */
  materialCents: number;
  costCents: number;
  profitCents: number;
  /** A whole percentage of the income. Null unless `incomeCents` is above 0. */
  marginPercent: number | null;
}

export interface MarginInput {
  incomeCents: number;
  expenses: Expense[];
  materials: MaterialCost[];
}

export function calculateMargin({ incomeCents, expenses, materials }: MarginInput, gstRegistered: boolean): Margin {
  const expenseCents = sumBy(expenses, (expense) => getExpenseCostCents(expense, gstRegistered));
  const materialCents = sumBy(materials, ({ costCents, expense }) => (expense ? 0 : costCents));
  const costCents = expenseCents + materialCents;
  const profitCents = incomeCents - costCents;
  const marginPercent = incomeCents > 0 ? divideAndRound(BigInt(profitCents) * 100n, BigInt(incomeCents)) : null;
  return { incomeCents, expenseCents, materialCents, costCents, profitCents, marginPercent };
}

export function formatMarginPercent({ marginPercent }: Pick<Margin, 'marginPercent'>): string {
  return marginPercent === null ? '—' : `${marginPercent}%`.replace('-', '−');
}
