import { expenseCsvColumns, formatCsv, type ExpenseCategory, type ExpenseCsvRow } from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

/** An omitted field does not restrict the rows. Both dates are inclusive. */
export interface ExpenseCsvFilter {
  firstDate?: string;
  lastDate?: string;
  category?: ExpenseCategory;
  jobId?: string;
  projectId?: string;
}

/** Returns the CSV of the matching expenses, oldest first, or null if none match. */
export async function buildExpensesCsv(reader: LocalReader, filter: ExpenseCsvFilter): Promise<string | null> {
  let query = reader
    .selectFrom('expenses')
    .leftJoin('jobs', 'jobs.id', 'expenses.jobId')
    .leftJoin('projects', 'projects.id', 'expenses.projectId')
    .select([
      'expenses.data',
      sql<string | null>`jobs.data ->> 'title'`.as('jobTitle'),
      sql<string | null>`projects.data ->> 'name'`.as('projectName'),
    ])
    .orderBy('expenses.date')
    .orderBy('expenses.createdAt');
  if (filter.firstDate) query = query.where('expenses.date', '>=', filter.firstDate);
  if (filter.lastDate) query = query.where('expenses.date', '<=', filter.lastDate);
  if (filter.category) query = query.where('expenses.category', '=', filter.category);
  if (filter.jobId) query = query.where('expenses.jobId', '=', filter.jobId);
  if (filter.projectId) query = query.where('expenses.projectId', '=', filter.projectId);

  const rows = (await query.execute()).map(({ data, ...names }): ExpenseCsvRow => ({
    ...names,
    expense: parseJsonText(data),
  }));
  return rows.length === 0 ? null : formatCsv(expenseCsvColumns, rows);
}
