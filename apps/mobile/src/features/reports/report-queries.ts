import {
  addMonths,
  buildInvoiceHistories,
  buildLedger,
  calculateCategoryTotals,
  calculateFigures,
  calculateMonthFigures,
  getEntryCents,
  getInstantRange,
  getMonth,
  selectEntries,
  type Business,
  type CategoryTotal,
  type DateRange,
  type ExpenseCategory,
  type FigureName,
  type Figures,
  type GstBasis,
  type InvoiceHistory,
  type LedgerEntry,
  type LedgerOptions,
  type MonthFigures,
  type ReportPeriod,
} from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

const MIN_CHART_MONTH_COUNT = 6;

export interface ReportSelection {
  period: ReportPeriod;
  basis: GstBasis;
}

export interface Report extends ReportSelection {
  figures: Figures;
  categories: CategoryTotal[];
  /** The months of the period, after enough earlier ones to make six. */
  months: MonthFigures[];
}

export async function getReport(
  reader: LocalReader,
  { business, period, basis }: ReportSelection & { business: Business },
): Promise<Report> {
  const chartFirstDate = addMonths(`${getMonth(period.lastDate)}-01`, 1 - MIN_CHART_MONTH_COUNT);
  const range = {
    firstDate: chartFirstDate < period.firstDate ? chartFirstDate : period.firstDate,
    lastDate: period.lastDate,
  };
  const entries = await loadLedger(reader, { business, basis, range });
  const periodEntries = selectEntries(entries, period);
  return {
    period,
    basis,
    figures: calculateFigures(periodEntries),
    categories: calculateCategoryTotals(periodEntries),
    months: calculateMonthFigures(entries, range),
  };
}

export interface FigureSelection extends ReportSelection {
  figure: FigureName;
  /** Restricts the figure to the expenses of one category. */
  category?: ExpenseCategory;
}

/** Returns the entries that change a figure, the latest first. */
export async function listFigureEntries(
  reader: LocalReader,
  { business, period, basis, figure, category }: FigureSelection & { business: Business },
): Promise<LedgerEntry[]> {
  const entries = (await loadLedger(reader, { business, basis, range: period }))
    .filter((entry) => getEntryCents(entry, figure) !== 0)
    .filter((entry) => category === undefined || (entry.kind === 'expense' && entry.category === category));
  return entries
    .map((entry) => ({ entry, sortTime: getSortTime(entry) }))
    .sort((left, right) => right.sortTime - left.sortTime)
    .map(({ entry }) => entry);
}

/** A date parses to midnight UTC, which is that date's morning in every supported time zone. */
function getSortTime({ occurredOn }: LedgerEntry): number {
  return Date.parse('date' in occurredOn ? occurredOn.date : occurredOn.instant);
}

async function loadLedger(reader: LocalReader, options: LedgerOptions): Promise<LedgerEntry[]> {
  const { range, business } = options;
  const expenses = await reader
    .selectFrom('expenses')
    .select(['id', 'date', 'category', 'amountCents', 'gstCents', sql<string>`data ->> 'supplier'`.as('supplier')])
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate)
    .execute();
  return buildLedger({ histories: await loadInvoiceHistories(reader, range, business.timezone), expenses }, options);
}

/** Returns the history of each invoice that was issued, paid, adjusted or voided in `range`. */
async function loadInvoiceHistories(
  reader: LocalReader,
  range: DateRange,
  timezone: string,
): Promise<InvoiceHistory[]> {
  const { startAt, endAt } = getInstantRange(range, timezone);
  const isIssuedInRange = sql<boolean>`issueDate between ${range.firstDate} and ${range.lastDate}`;
  const invoiceIds = reader
    .selectFrom('payments')
    .select('invoiceId')
    .where('receivedAt', '>=', startAt)
    .where('receivedAt', '<', endAt)
    .unionAll(reader.selectFrom('adjustmentNotes').select('invoiceId').where(isIssuedInRange))
    .unionAll(reader.selectFrom('invoices').select('id as invoiceId').where(isIssuedInRange))
    .unionAll(
      reader
        .selectFrom('invoices')
        .select('id as invoiceId')
        .where('status', '=', 'void')
        .where(sql<boolean>`data ->> 'voidedAt' between ${startAt} and ${endAt}`),
    );

  const invoices = await reader.selectFrom('invoices').select('data').where('id', 'in', invoiceIds).execute();
  const payments = await reader.selectFrom('payments').select('data').where('invoiceId', 'in', invoiceIds).execute();
  const notes = await reader
    .selectFrom('adjustmentNotes')
    .select('data')
    .where('invoiceId', 'in', invoiceIds)
    .execute();
  return buildInvoiceHistories(
    invoices.map(({ data }) => parseJsonText(data)),
    payments.map(({ data }) => parseJsonText(data)),
    notes.map(({ data }) => parseJsonText(data)),
  );
}
