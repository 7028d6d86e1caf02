import {
  getMonth,
  type DateRange,
  type Expense,
  type ExpenseCategory,
  type Job,
  type Project,
} from '@trade-service/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader, LocalSchema } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { buildSearchText } from '../../database/search-text.ts';
import { findRow } from '../../database/synced-rows.ts';

export interface ExpenseFilter {
  category?: ExpenseCategory;
  isMissingReceipt?: boolean;
  jobId?: string;
  search?: string;
}

export interface ExpenseSummary {
  expense: Expense;
  /** The title of its job, or else the name of its project. */
  linkTitle: string | null;
}

const linkTitle = sql<string | null>`coalesce(
  (select data ->> 'title' from ${sql.table('jobs')} where id = expenses.jobId),
  (select data ->> 'name' from ${sql.table('projects')} where id = expenses.projectId)
)`;

/** Returns the matching expenses, the latest first. */
export async function listExpenses(
  reader: LocalReader,
  { limit, ...filter }: ExpenseFilter & { limit?: number },
): Promise<ExpenseSummary[]> {
  const expenses = await selectExpenses(reader, filter);
  let query = expenses
    .select(['data', linkTitle.as('linkTitle')])
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc');
  if (limit !== undefined) query = query.limit(limit);
  return (await query.execute()).map((row) => ({ expense: parseJsonText(row.data), linkTitle: row.linkTitle }));
}

export interface ExpenseListEntry extends ExpenseSummary {
  /** The total of the matching expenses in this one's month, including those past `limit`. */
  monthTotalCents: number;
}

export async function listExpensesWithTotals(
  reader: LocalReader,
  options: ExpenseFilter & { limit: number },
): Promise<ExpenseListEntry[]> {
  const summaries = await listExpenses(reader, options);
  const earliestDate = summaries.at(-1)?.expense.date;
  if (earliestDate === undefined) return [];

  const expenses = await selectExpenses(reader, options);
  const months = await expenses
    .select([sql<string>`substr(date, 1, 7)`.as('month'), sql<number>`sum(amountCents)`.as('totalCents')])
    .where('date', '>=', `${getMonth(earliestDate)}-01`)
    .groupBy('month')
    .execute();
  const totalsByMonth = new Map(months.map(({ month, totalCents }) => [month, totalCents]));
  return summaries.map((summary) => ({
    ...summary,
    monthTotalCents: totalsByMonth.get(getMonth(summary.expense.date)) ?? 0,
  }));
}

export function sumExpenses(
  reader: LocalReader,
  { firstDate, lastDate }: DateRange,
): Promise<Pick<Expense, 'amountCents' | 'gstCents'>> {
  return reader
    .selectFrom('expenses')
    .select([
      sql<number>`coalesce(sum(amountCents), 0)`.as('amountCents'),
      sql<number>`coalesce(sum(gstCents), 0)`.as('gstCents'),
    ])
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .executeTakeFirstOrThrow();
}

export function findExpense(reader: LocalReader, { expenseId }: { expenseId: string }): Promise<Expense | null> {
  return findRow(reader, 'expenses', expenseId);
}

/** Returns the expense last entered for `supplier`, ignoring case and accents. */
export async function findLastExpense(
  reader: LocalReader,
  { supplier }: { supplier: string },
): Promise<Expense | null> {
  const row = await reader
    .selectFrom('expenses')
    .select('data')
    .where('searchText', '=', buildSearchText('expenses', { supplier: supplier.trim() }))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? parseJsonText(row.data) : null;
}

/** Returns an expense that may be the same purchase as the one being entered. */
export async function findDuplicateExpense(
  reader: LocalReader,
  { date, amountCents }: { date: string; amountCents: number | null },
): Promise<Expense | null> {
  if (amountCents === null) return null;
  const row = await reader
    .selectFrom('expenses')
    .select('data')
    .where('date', '=', date)
    .where('amountCents', '=', amountCents)
    .limit(1)
    .executeTakeFirst();
  return row ? parseJsonText(row.data) : null;
}

export type ExpenseLink = Pick<Expense, 'jobId' | 'projectId'>;

export interface LinkedRecords {
  job: Job | null;
  project: Project | null;
  clientName: string | null;
}

export async function findLinkedRecords(
  reader: LocalReader,
  { jobId, projectId }: ExpenseLink,
): Promise<LinkedRecords> {
  const job = await findRow(reader, 'jobs', jobId);
  const project = await findRow(reader, 'projects', projectId);
  const client = await findRow(reader, 'clients', (job ?? project)?.clientId ?? null);
  return { job, project, clientName: client?.name ?? null };
}

async function selectExpenses(
  reader: LocalReader,
  { category, isMissingReceipt, jobId, search }: ExpenseFilter,
): Promise<SelectQueryBuilder<LocalSchema, 'expenses', object>> {
  let query = reader.selectFrom('expenses');
  if (category) query = query.where('category', '=', category);
  if (isMissingReceipt) query = query.where('receiptFileId', 'is', null);
  if (jobId) query = query.where('jobId', '=', jobId);
  if (search) query = query.where(await buildSearchCondition(reader, 'expenses', search));
  return query;
}
