import { describe, expect, test } from 'vitest';
import { getOccurrenceVisitId } from '../jobs/generate-visits.ts';
import type { LineItem } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildExpenseInput,
  buildMaterial,
  createTestContext,
  insertDoneVisits,
  insertPoolVisit,
  issueVisitInvoice,
  saveVisitItem,
} from '../testing/index.ts';
import { getJobMargin } from '../testing/margin-scenarios.ts';

function editLastLine(changes: Partial<LineItem>): (items: LineItem[]) => LineItem[] {
  return (items) => items.map((item) => (item === items.at(-1) ? { ...item, ...changes } : item));
}

describe("three done visits with $8.00 of chlorine each, two of them on the series' invoice", () => {
  const chlorine = buildMaterial({ description: 'Chlorine', unitPriceCents: 1500, unitCostCents: 800 });

  test.for<[string, Partial<LineItem>, number]>([
    ['a raised unit cost counts for its visit only', { unitCostCents: 1100 }, 2700],
    ['a lowered unit cost counts for its visit only', { unitCostCents: 0 }, 1600],
    ['the cost of a reworded line counts', { description: 'Granules', unitCostCents: 1100 }, 2700],
    ['a raised quantity counts', { qty: 2 }, 3200],
    ['a raised quantity counts at the edited cost', { qty: 2, unitCostCents: 1100 }, 3800],
  ])('%s', async ([, changes, expected]) => {
    const context = await createTestContext();
    const { job, jobVisits } = await insertDoneVisits(context, [chlorine], { doneCount: 3 });

    await issueVisitInvoice(context, jobVisits.slice(0, 2), editLastLine(changes));

    expect((await getJobMargin(context, job)).materialCents).toBe(expected);
  });
});

describe('an extra material', () => {
  test('counts after its visit is done', async () => {
    const context = await createTestContext();
    const jobVisit = await insertPoolVisit(context);

    await saveVisitItem(context, jobVisit);

    expect((await getJobMargin(context, jobVisit.job)).materialCents).toBe(840);
  });

  test('counts in a receipt that is linked after it is invoiced', async () => {
    const context = await createTestContext();
    const jobVisit = await insertPoolVisit(context);
    const { id } = await saveVisitItem(context, jobVisit);
    await issueVisitInvoice(context, [jobVisit]);
    const expense = buildExpenseInput({ jobId: jobVisit.job.id });
    await runMutation(context, 'createExpense', expense);
    const { expenseId } = expense;

    await runMutation(context, 'linkMaterial', { table: 'extraItems', documentId: id, lineId: id, expenseId });

    expect((await getJobMargin(context, jobVisit.job)).materialCents).toBe(0);
  });

  test('does not count on a planned visit', async () => {
    const context = await createTestContext();
    const { job } = await insertPoolVisit(context);
    const visit = await context.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-19'));

    await saveVisitItem(context, { job, visit });

    expect((await getJobMargin(context, job)).materialCents).toBe(0);
  });

  test('is not counted twice after it is invoiced', async () => {
    const context = await createTestContext();
    const jobVisit = await insertPoolVisit(context);
    await saveVisitItem(context, jobVisit);

    await issueVisitInvoice(context, [jobVisit]);

    expect(await getJobMargin(context, jobVisit.job)).toMatchObject({ incomeCents: 7790, materialCents: 840 });
  });

  test('counts at the cost that was edited on its invoice', async () => {
    const context = await createTestContext();
    const jobVisit = await insertPoolVisit(context);
    await saveVisitItem(context, jobVisit);

    await issueVisitInvoice(context, [jobVisit], editLastLine({ unitCostCents: 500 }));

    expect((await getJobMargin(context, jobVisit.job)).materialCents).toBe(1000);
  });

  test("goes to its own job on a later invoice that has only another job's visit", async () => {
    const context = await createTestContext();
    const jobVisit = await insertPoolVisit(context);
    await issueVisitInvoice(context, [jobVisit]);
    await saveVisitItem(context, jobVisit);

    await issueVisitInvoice(context, [jobVisit, await insertPoolVisit(context, { clientId: jobVisit.job.clientId })]);

    expect(await getJobMargin(context, jobVisit.job)).toMatchObject({ incomeCents: 7790, materialCents: 840 });
  });
});
