import {
  expenseCsvColumns,
  formatCsv,
  selectColumns,
  type ExpenseCategory,
  type ExpenseCsvRow,
} from '@trade-service/domain';
import { sql } from 'kysely';
import { findBusiness } from '../../database/find-business.ts';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

/** An omitted field does not restrict the rows. Both dates are inclusive. */
export interface ExpenseCsvFilter {
  firstDate?: string;
  lastDate?: string;
  category?: ExpenseCategory;
}

/** Returns the CSV of the matching expenses, oldest first, or null if none match. */
export async function buildExpensesCsv(reader: LocalReader, filter: ExpenseCsvFilter): Promise<string | null> {
  let query = reader
    .selectFrom('expenses')
    .leftJoin('jobs', 'jobs.id', 'expenses.jobId')
    .leftJoin('projects', (join) =>
      join.on('projects.id', '=', sql<string>`coalesce(expenses.projectId, jobs.projectId)`),
    )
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

  const rows = (await query.execute()).map(({ data, ...names }): ExpenseCsvRow => ({
    ...names,
    expense: parseJsonText(data),
  }));
  if (rows.length === 0) return null;
  const business = await findBusiness(reader);
  const hasGst = business?.gstRegistered === true || rows.some(({ expense }) => expense.gstCents !== 0);
  return formatCsv(selectColumns(expenseCsvColumns, { hasGst }), rows);
}
