import { groupBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { expenseCategorySchema, type ExpenseCategory } from '../expenses/expense.ts';
import type { ExpenseEntry, LedgerEntry, SaleEntry } from './ledger.ts';
import { listMonths, type DateRange } from './report-period.ts';

export const figureNames = ['income', 'expenses', 'profit', 'sales', 'gstOnSales', 'gstOnPurchases', 'netGst'] as const;
export type FigureName = (typeof figureNames)[number];

interface FigureRule {
  getSaleCents?: (entry: SaleEntry) => number;
  getExpenseCents?: (entry: ExpenseEntry) => number;
}

/** `sales`, `gstOnSales` and `gstOnPurchases` are the BAS labels G1, 1A and 1B. */
const figureRules: Record<FigureName, FigureRule> = {
  income: { getSaleCents: ({ netCents }) => netCents },
  expenses: { getExpenseCents: ({ netCents }) => netCents },
  profit: { getSaleCents: ({ netCents }) => netCents, getExpenseCents: ({ netCents }) => 0 - netCents },
  sales: { getSaleCents: ({ basSalesCents }) => basSalesCents },
  gstOnSales: { getSaleCents: ({ gstCents }) => gstCents },
  gstOnPurchases: { getExpenseCents: ({ gstCents }) => gstCents },
  netGst: { getSaleCents: ({ gstCents }) => gstCents, getExpenseCents: ({ gstCents }) => 0 - gstCents },
};

/** Returns what `entry` adds to a figure. A total and the list behind it both use this, so they agree. */
export function getEntryCents(entry: LedgerEntry, figure: FigureName): number {
  const { getSaleCents, getExpenseCents } = figureRules[figure];
  return (entry.kind === 'expense' ? getExpenseCents?.(entry) : getSaleCents?.(entry)) ?? 0;
}

export type Figures = Record<FigureName, number>;

export function calculateFigures(entries: LedgerEntry[]): Figures {
  return {
    income: sumFigure(entries, 'income'),
    expenses: sumFigure(entries, 'expenses'),
    profit: sumFigure(entries, 'profit'),
    sales: sumFigure(entries, 'sales'),
    gstOnSales: sumFigure(entries, 'gstOnSales'),
    gstOnPurchases: sumFigure(entries, 'gstOnPurchases'),
    netGst: sumFigure(entries, 'netGst'),
  };
}

export interface MonthFigures extends Pick<Figures, 'income' | 'expenses'> {
  month: string;
}

export function calculateMonthFigures(entries: LedgerEntry[], range: DateRange): MonthFigures[] {
  const entriesByMonth = groupBy(entries, ({ month }) => month);
  return listMonths(range).map((month) => {
    const monthEntries = entriesByMonth[month] ?? [];
    return { month, income: sumFigure(monthEntries, 'income'), expenses: sumFigure(monthEntries, 'expenses') };
  });
}

export interface CategoryTotal {
  category: ExpenseCategory;
  amountCents: number;
}

/** Returns the categories that have expenses, largest first. */
export function calculateCategoryTotals(entries: LedgerEntry[]): CategoryTotal[] {
  const entriesByCategory = groupBy(entries, (entry) => (entry.kind === 'expense' ? entry.category : 'sale'));
  const totals = expenseCategorySchema.options
    .filter((category) => category in entriesByCategory)
    .map((category) => ({ category, amountCents: sumFigure(entriesByCategory[category], 'expenses') }));
  return orderBy(totals, ['amountCents'], ['desc']);
}

export function sumFigure(entries: LedgerEntry[], figure: FigureName): number {
  return sumBy(entries, (entry) => getEntryCents(entry, figure));
}
