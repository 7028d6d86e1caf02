import type { Business } from '../business/business.ts';
import { getExpenseCostCents, type Expense, type ExpenseCategory } from '../expenses/expense.ts';
import type { Invoice } from '../invoices/invoice.ts';
import { sumPortions } from '../money/gst-portions.ts';
import { listAccrualSales } from './accrual-sales.ts';
import { listCashSales } from './cash-sales.ts';
import { createMonthResolver } from './month-resolver.ts';
import { getMonth, type DateRange } from './report-period.ts';
import type { DateOrInstant, InvoiceHistory, Sale, SaleKind } from './sale.ts';

export type GstBasis = Business['gstBasis'];

export type ReportedExpense = Pick<Expense, 'id' | 'supplier' | 'date' | 'category' | 'amountCents' | 'gstCents'>;

interface EntryFields {
  key: string;
  /** `YYYY-MM`, in the business's time zone. */
  month: string;
  occurredOn: DateOrInstant;
  /** The client's or the supplier's. */
  partyName: string;
  /** The GST owed on a sale, or claimable on an expense. */
  gstCents: number;
  /** The rest of the amount: the income or the cost. */
  netCents: number;
}

export interface SaleEntry extends EntryFields {
  kind: SaleKind;
  invoiceId: string;
  /** Null until the server has numbered an invoice that was issued offline. */
  invoiceNumber: string | null;
  /** Includes GST and GST-free lines. Excludes `NONE` lines, and an invoice issued while not registered. */
  basSalesCents: number;
}

export interface ExpenseEntry extends EntryFields {
  kind: 'expense';
  expenseId: string;
  category: ExpenseCategory;
}

export type LedgerEntry = SaleEntry | ExpenseEntry;

export interface LedgerOptions {
  business: Business;
  basis: GstBasis;
  /** Covers whole months. */
  range: DateRange;
}

/** Returns the entries that fall in `range`. Every report figure is a sum over them. */
export function buildLedger(
  { histories, expenses }: { histories: InvoiceHistory[]; expenses: ReportedExpense[] },
  { business, basis, range }: LedgerOptions,
): LedgerEntry[] {
  const resolveMonth = createMonthResolver(business.timezone);
  const saleEntries = histories.flatMap((history) => {
    const sales =
      basis === 'cash' ? listCashSales(history, business) : listAccrualSales(history, business, resolveMonth);
    return sales.map((sale) => {
      const month = 'date' in sale.occurredOn ? getMonth(sale.occurredOn.date) : resolveMonth(sale.occurredOn.instant);
      return buildSaleEntry(sale, history.invoice, month);
    });
  });
  return selectEntries([...saleEntries, ...expenses.map(buildExpenseEntry)], range);
}

export function selectEntries(entries: LedgerEntry[], { firstDate, lastDate }: DateRange): LedgerEntry[] {
  const [firstMonth, lastMonth] = [getMonth(firstDate), getMonth(lastDate)];
  return entries.filter(({ month }) => month >= firstMonth && month <= lastMonth);
}

function buildSaleEntry({ kind, sourceId, occurredOn, portions }: Sale, invoice: Invoice, month: string): SaleEntry {
  const { subtotalCents, gstCents } = sumPortions(portions);
  const basPortions = invoice.seller?.gstRegistered ? portions.filter(({ gstCode }) => gstCode !== 'NONE') : [];
  return {
    key: `${kind} ${sourceId}`,
    kind,
    month,
    occurredOn,
    partyName: invoice.buyer?.name ?? '',
    gstCents,
    netCents: subtotalCents,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    basSalesCents: sumPortions(basPortions).totalCents,
  };
}

function buildExpenseEntry(expense: ReportedExpense): ExpenseEntry {
  return {
    key: expense.id,
    kind: 'expense',
    month: getMonth(expense.date),
    occurredOn: { date: expense.date },
    partyName: expense.supplier,
    gstCents: expense.gstCents,
    netCents: getExpenseCostCents(expense),
    expenseId: expense.id,
    category: expense.category,
  };
}
