import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Expense } from '../expenses/expense.ts';
import type { JobMargin } from './job-margins.ts';
import { calculateMargin, type Margin } from './margin.ts';
import { priceMaterialUses } from './material-costs.ts';
import { listLinkableExpenses } from './receipt-matches.ts';

/** `projectExpenses` are the expenses whose `projectId` is the project's. One that is also on a job counts once. */
export function calculateProjectMargin(jobMargins: JobMargin[], projectExpenses: Expense[]): Margin {
  return calculateMargin({
    invoiceShares: jobMargins.flatMap((margin) => margin.invoiceShares),
    materials: jobMargins.flatMap((margin) =>
      priceMaterialUses(margin.materials, listLinkableExpenses(margin, projectExpenses)),
    ),
    expenses: uniqBy([...jobMargins.flatMap((margin) => margin.expenses), ...projectExpenses], ({ id }) => id),
    unbilledCents: sumBy(jobMargins, (margin) => margin.unbilledCents),
  });
}
