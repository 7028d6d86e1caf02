import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Expense } from '../expenses/expense.ts';
import type { JobMargin } from './job-margins.ts';
import { calculateMargin, type Margin } from './margin.ts';
import { priceMaterialUses } from './material-costs.ts';

export interface ProjectMargin extends Margin {
  /** Those of the project and of its jobs, each once. */
  expenses: Expense[];
}

/** `projectExpenses` are the expenses whose `projectId` is the project's. */
export function calculateProjectMargin(
  jobMargins: JobMargin[],
  projectExpenses: Expense[],
  gstRegistered: boolean,
): ProjectMargin {
  const expenses = uniqBy([...jobMargins.flatMap((margin) => margin.expenses), ...projectExpenses], ({ id }) => id);
  // A receipt that was moved from a job to its project still pays for its material here.
  const projectOnlyExpenses = projectExpenses.filter(({ jobId }) => jobId === null);
  const materials = jobMargins.flatMap((margin) =>
    priceMaterialUses(margin.materials, [...margin.expenses, ...projectOnlyExpenses], gstRegistered),
  );
  const incomeCents = sumBy(jobMargins, (margin) => margin.incomeCents);
  return { ...calculateMargin({ incomeCents, expenses, materials }, gstRegistered), expenses };
}
