import { uniqBy } from 'es-toolkit/array';
import type { Expense } from '../expenses/expense.ts';
import type { JobMargin } from './job-margins.ts';
import { calculateMargin, type Margin } from './margin.ts';
import { priceMaterialUses } from './material-costs.ts';

/** `projectExpenses` are the expenses whose `projectId` is the project's. One that is also on a job counts once. */
export function calculateProjectMargin(jobMargins: JobMargin[], projectExpenses: Expense[]): Margin {
  const invoiceShares = jobMargins.flatMap((margin) => margin.invoiceShares);
  const expenses = uniqBy([...jobMargins.flatMap((margin) => margin.expenses), ...projectExpenses], ({ id }) => id);
  // A receipt that was moved from a job to its project still pays for its material here.
  const projectOnlyExpenses = projectExpenses.filter(({ jobId }) => jobId === null);
  const materials = jobMargins.flatMap((margin) =>
    priceMaterialUses(margin.materials, [...margin.expenses, ...projectOnlyExpenses]),
  );
  return calculateMargin({ invoiceShares, materials, expenses });
}
