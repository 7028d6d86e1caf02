import { sumBy } from 'es-toolkit/math';
import { getExpenseCostCents, type Expense } from '../expenses/expense.ts';
import { divideAndRound } from '../money/calculate-totals.ts';
import type { InvoiceShare } from './invoice-shares.ts';
import type { MaterialCost } from './material-costs.ts';

export interface MarginSources {
  invoiceShares: InvoiceShare[];
  materials: MaterialCost[];
  expenses: Expense[];
  /** The part of the price that final invoices have yet to bill, without GST. */
  unbilledCents: number;
}

export interface Profit {
  profitCents: number;
  /** A whole percentage of the income. Null unless the income is above 0. */
  marginPercent: number | null;
}

/** Amounts exclude GST, except the costs of a business that is not registered. */
export interface Margin extends MarginSources, Profit {
  incomeCents: number;
  expenseCents: number;
  /** Leaves out the materials that an expense paid for. */
  materialCents: number;
  costCents: number;
  /** The profit at the present costs once `unbilledCents` is invoiced. Null if that is 0. */
  forecast: Profit | null;
}

export function calculateMargin(sources: MarginSources): Margin {
  const incomeCents = sumBy(sources.invoiceShares, (share) => share.incomeCents);
  const expenseCents = sumBy(sources.expenses, getExpenseCostCents);
  const materialCents = sumBy(sources.materials, ({ costCents, expense }) => (expense ? 0 : costCents));
  const costCents = expenseCents + materialCents;
  return {
    ...sources,
    ...calculateProfit(incomeCents, costCents),
    incomeCents,
    expenseCents,
    materialCents,
    costCents,
    forecast: sources.unbilledCents > 0 ? calculateProfit(incomeCents + sources.unbilledCents, costCents) : null,
  };
}

export function formatMarginPercent({ marginPercent }: Pick<Profit, 'marginPercent'>): string {
  return marginPercent === null ? '—' : `${marginPercent}%`;
}

function calculateProfit(incomeCents: number, costCents: number): Profit {
  const profitCents = incomeCents - costCents;
  const marginPercent = incomeCents > 0 ? divideAndRound(BigInt(profitCents) * 100n, BigInt(incomeCents)) : null;
  return { profitCents, marginPercent };
}
