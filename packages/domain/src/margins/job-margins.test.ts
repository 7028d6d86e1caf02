import * as fc from 'fast-check';
import { v4 as createId } from 'uuid';
import { describe, expect, test } from 'vitest';
import { createStageInvoice } from '../invoices/create-stage-invoice.ts';
import { getInvoicePricing } from '../invoices/invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import { voidInvoice } from '../invoices/void-invoice.ts';
import type { Job } from '../jobs/job.ts';
import { updateJob } from '../jobs/update-job.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import type { LineItem } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildItem, createTestContext, insertAdjustmentNote, type TestContext } from '../testing/index.ts';
import {
  buildMaterial,
  insertDoneVisits,
  insertJobWithItems,
  insertProject,
  insertReceipt,
  issueJobInvoice,
  issueVisitInvoice,
  linkFirstLine,
} from '../testing/margin-fixtures.ts';
import { calculateJobMargins, type JobMargin } from './job-margins.ts';
import { formatMarginPercent, type Margin } from './margin.ts';
import { calculateProjectMargin } from './project-margin.ts';
import { listReceiptMatches } from './receipt-matches.ts';

/** Returns the job's margin from every row of its client. */
async function getMargin({ store, business }: TestContext, { id, clientId }: Job): Promise<JobMargin> {
  const otherJobs = await store.list('jobs', 'clientId', clientId);
  const invoices = await store.list('invoices', 'clientId', clientId);
  const visits = await Promise.all(otherJobs.map((job) => store.list('visits', 'jobId', job.id)));
  const notes = await Promise.all(invoices.map((invoice) => store.list('adjustmentNotes', 'invoiceId', invoice.id)));
  const records = {
    jobs: [await store.get('jobs', id)],
    otherJobs,
    visits: visits.flat(),
    invoices,
    adjustmentNotes: notes.flat(),
    expenses: await store.list('expenses', 'jobId', id),
  };
  const [margin] = calculateJobMargins(records, business);
  if (!margin) throw new Error(`Job ${id} has no margin`);
  return margin;
}

const pump = buildMaterial({ id: createId() });

/** A job of $1,000.00 before GST, whose first line is a part that cost $400.00. */
async function setUpJob({ gstRegistered = true } = {}) {
  const context = await createTestContext({ business: { gstRegistered } });
  return { context, job: await insertJobWithItems(context, [pump, buildItem({ qty: 5 })]) };
}

async function setUpLinkedJob(options?: { gstRegistered: boolean }) {
  const { context, job } = await setUpJob(options);
  await issueJobInvoice(context, job);
  const expense = await insertReceipt(context, { jobId: job.id });
  await linkFirstLine(context, job, expense.id);
  return { context, job, expense };
}

describe('income', () => {
  test('the margin is a dash while the only invoice is a draft', async () => {
    const { context, job } = await setUpJob();
    await runMutation(context, 'createInvoice', { ...job, invoiceId: createId(), jobId: job.id, dueDate: null });

    expect(formatMarginPercent(await getMargin(context, job))).toBe('—');
  });

  test('an invoice for extra work adds its income, and a second part like the first', async () => {
    const { context, job } = await setUpJob();
    await issueJobInvoice(context, job);
    const extra = { ...job, invoiceId: createId(), jobId: null, extraJobId: job.id, dueDate: null };
    await runMutation(context, 'createInvoice', extra);
    await issueInvoice(context, { invoiceId: extra.invoiceId, contentHash: null });

    expect(await getMargin(context, job)).toMatchObject({ incomeCents: 200_000, materialCents: 80_000 });
  });

  test('a void invoice is left out', async () => {
    const { context, job } = await setUpJob();
    await voidInvoice(context, { invoiceId: (await issueJobInvoice(context, job)).id });

    expect(await getMargin(context, job)).toMatchObject({ incomeCents: 0, marginPercent: null });
  });

  test('a deposit and the final invoice add up to the job', async () => {
    const { context, job } = await setUpJob();
    const invoiceId = createId();
    await createStageInvoice(context, { invoiceId, jobId: job.id, stage: 'deposit', amountCents: 33_333 });
    await issueInvoice(context, { invoiceId, contentHash: null });
    await issueJobInvoice(context, job);

    expect(await getMargin(context, job)).toMatchObject({ incomeCents: 100_000, costCents: 40_000 });
  });

  test('an adjustment note comes off without its GST', async () => {
    const { context, job } = await setUpJob();
    await insertAdjustmentNote(context, await issueJobInvoice(context, job), 22_000);

    expect(await getMargin(context, job)).toMatchObject({ incomeCents: 80_000, marginPercent: 50 });
  });

  test('prices that include GST count without it', async () => {
    const context = await createTestContext();
    const job = await insertJobWithItems(context, [buildItem({ unitPriceCents: 6000 })], { taxMode: 'inclusive' });
    await issueJobInvoice(context, job);

    expect((await getMargin(context, job)).incomeCents).toBe(5455);
  });

  test('a loss has a negative margin', async () => {
    const { context, job } = await setUpJob();
    await issueJobInvoice(context, job, { items: [buildItem({ qty: 2 })] });

    expect(formatMarginPercent(await getMargin(context, job))).toBe('-100%');
  });
});

describe('a material and its receipt', () => {
  test('$1,000 invoiced with a $400 part, entered as a material and as its linked receipt, is a margin of 60%', async () => {
    const { context, job } = await setUpLinkedJob();

    expect(await getMargin(context, job)).toMatchObject({ profitCents: 60_000, marginPercent: 60 });
  });

  test('both count until they are linked', async () => {
    const { context, job } = await setUpJob();
    await insertReceipt(context, { jobId: job.id });

    expect(await getMargin(context, job)).toMatchObject({ materialCents: 40_000, expenseCents: 40_000 });
  });

  test("deleting the receipt brings the material's cost back", async () => {
    const { context, job, expense } = await setUpLinkedJob();
    await context.store.delete('expenses', expense.id);

    expect(await getMargin(context, job)).toMatchObject({ materialCents: 40_000, expenseCents: 0 });
  });

  test("moving the receipt off the job brings the material's cost back", async () => {
    const { context, job, expense } = await setUpLinkedJob();
    await context.store.update('expenses', expense.id, { jobId: null });

    expect(await getMargin(context, job)).toMatchObject({ materialCents: 40_000, expenseCents: 0 });
  });

  test('a business that is not registered counts the receipt with its GST', async () => {
    const { context, job } = await setUpLinkedJob({ gstRegistered: false });

    expect(await getMargin(context, job)).toMatchObject({ incomeCents: 100_000, costCents: 44_000 });
  });

  test('a cost is rounded like a price', async () => {
    const context = await createTestContext();
    const job = await insertJobWithItems(context, [buildMaterial({ qty: 2.3, unitCostCents: 5250 })]);

    expect((await getMargin(context, job)).materialCents).toBe(12_075);
  });
});

describe("materials on a job's invoice", () => {
  const valve = buildMaterial({ description: 'Valve', unitCostCents: 5000 });

  test.for<[string, LineItem[], number]>([
    ['a copy counts once', [pump], 40_000],
    ['a line typed again counts once', [buildMaterial({ id: createId() })], 40_000],
    ['a reworded copy counts once', [{ ...pump, description: 'Davey pump' }], 40_000],
    ['a reworded copy with another cost counts once', [{ ...pump, description: 'Davey', unitCostCents: 1 }], 40_000],
    ["the job's cost replaces that of its copy", [buildMaterial({ unitCostCents: 45_000 })], 40_000],
    ['a line added only on the invoice counts', [buildMaterial(), valve], 45_000],
    ['an added line with the cost of another counts', [{ ...valve, unitCostCents: 40_000 }, buildMaterial()], 80_000],
    ['a raised quantity counts', [buildMaterial({ qty: 1.5 })], 60_000],
    ['a line left off the invoice still counts', [buildItem()], 40_000],
  ])('%s', async ([, items, expected]) => {
    const { context, job } = await setUpJob();
    await issueJobInvoice(context, job, { items });

    expect((await getMargin(context, job)).materialCents).toBe(expected);
  });

  test("a cost typed only on the invoice's copy counts", async () => {
    const context = await createTestContext();
    const job = await insertJobWithItems(context, [buildMaterial({ unitCostCents: undefined })]);
    await issueJobInvoice(context, job, { items: [buildMaterial()] });

    expect((await getMargin(context, job)).materialCents).toBe(40_000);
  });

  test("an issued invoice's own material can be linked to a receipt", async () => {
    const { context, job } = await setUpJob();
    const { id: documentId } = await issueJobInvoice(context, job, { items: [valve] });
    const { id: expenseId } = await insertReceipt(context, { jobId: job.id, amountCents: 5500, gstCents: 500 });

    await runMutation(context, 'linkMaterial', {
      table: 'invoices',
      documentId,
      index: 0,
      description: 'Valve',
      expenseId,
    });

    expect((await getMargin(context, job)).costCents).toBe(45_000);
  });
});

describe('a series', () => {
  const chlorine = buildMaterial({ description: 'Chlorine', unitPriceCents: 1500, unitCostCents: 800 });

  test('uses its materials once on each done visit, invoiced or not', async () => {
    const context = await createTestContext();
    const { job, jobVisits } = await insertDoneVisits(context, [chlorine], { doneCount: 3 });
    await issueVisitInvoice(context, jobVisits.slice(0, 2));

    expect(await getMargin(context, job)).toMatchObject({ incomeCents: 3000, materialCents: 2400 });
  });

  test('keeps the cost of a done visit when the cost changes', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [chlorine], { doneCount: 2 });
    const changes = { items: [{ ...chlorine, unitCostCents: 900 }] };
    await updateJob(context, { jobId: job.id, changes, baseItemsHash: null });

    expect((await getMargin(context, job)).materialCents).toBe(1600);
  });

  test('gives done visits a cost that is entered afterwards', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [{ ...chlorine, unitCostCents: undefined }], { doneCount: 2 });
    await updateJob(context, { jobId: job.id, changes: { items: [chlorine] }, baseItemsHash: null });

    expect((await getMargin(context, job)).materialCents).toBe(1600);
  });

  test('counts a receipt once when it is linked after the prices have changed', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [buildMaterial()], { doneCount: 1 });
    await updateJob(context, {
      jobId: job.id,
      changes: { items: [buildMaterial(), buildItem()] },
      baseItemsHash: null,
    });

    await linkFirstLine(context, job, (await insertReceipt(context, { jobId: job.id })).id);

    expect((await getMargin(context, job)).costCents).toBe(40_000);
  });

  test('has a linked receipt cover visits until its amount is used up', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [chlorine], { doneCount: 3 });
    await linkFirstLine(
      context,
      job,
      (await insertReceipt(context, { jobId: job.id, amountCents: 1760, gstCents: 160 })).id,
    );

    expect(await getMargin(context, job)).toMatchObject({ expenseCents: 1600, materialCents: 800 });
  });
});

describe('a monthly invoice for two jobs', () => {
  /** Two visits of a pool job and one of a garden job. Their lines have the same description. */
  async function setUpJobs(poolCents = 10_000, gardenCents = 5000) {
    const context = await createTestContext();
    const pool = await insertDoneVisits(context, [buildItem({ unitPriceCents: poolCents })], { doneCount: 2 });
    const { clientId } = pool.job;
    const garden = await insertDoneVisits(context, [buildItem({ unitPriceCents: gardenCents })], {
      clientId,
      doneCount: 1,
    });
    const getMargins = (): Promise<Margin[]> => Promise.all([pool, garden].map(({ job }) => getMargin(context, job)));
    const getIncomes = async (): Promise<number[]> => (await getMargins()).map(({ incomeCents }) => incomeCents);
    return { context, jobVisits: [...pool.jobVisits, ...garden.jobVisits], getMargins, getIncomes };
  }

  test('gives each job its own lines', async () => {
    const { context, jobVisits, getIncomes } = await setUpJobs();
    await issueVisitInvoice(context, jobVisits);

    expect(await getIncomes()).toEqual([20_000, 5000]);
  });

  test('gives a line added for a date to the job visited on it', async () => {
    const { context, jobVisits, getIncomes } = await setUpJobs();
    await issueVisitInvoice(context, jobVisits, (items) => [
      buildItem({ description: 'Tue 19 Jan: Filter' }),
      ...items,
    ]);

    expect(await getIncomes()).toEqual([30_000, 5000]);
  });

  test('divides a discount in proportion', async () => {
    const { context, jobVisits, getIncomes } = await setUpJobs();
    const discount = buildItem({ description: 'Discount', unitPriceCents: -2500 });
    await issueVisitInvoice(context, jobVisits, (items) => [...items, discount]);

    expect(await getIncomes()).toEqual([18_000, 4500]);
  });

  test('counts an added material once, on the job of the line above', async () => {
    const { context, jobVisits, getMargins } = await setUpJobs();
    await issueVisitInvoice(context, jobVisits, (items) => [...items, buildMaterial()]);

    expect((await getMargins()).map(({ materialCents }) => materialCents)).toEqual([40_000, 0]);
  });

  test('has shares that add up to the invoice less its adjustment note', async () => {
    const priceArbitrary = fc.integer({ min: 100, max: 99_999 });
    await fc.assert(
      fc.asyncProperty(
        priceArbitrary,
        priceArbitrary,
        fc.integer({ min: 1, max: 300 }),
        async (pool, garden, noteCents) => {
          const { context, jobVisits, getIncomes } = await setUpJobs(pool, garden);
          const invoice = await issueVisitInvoice(context, jobVisits);
          const note = await insertAdjustmentNote(context, invoice, noteCents);

          const [poolIncome = 0, gardenIncome = 0] = await getIncomes();

          const { subtotalCents } = calculateTotals(getInvoicePricing(invoice, context.business));
          expect(poolIncome + gardenIncome).toBe(subtotalCents - (note.portions[0]?.subtotalCents ?? 0));
        },
      ),
      { numRuns: 20 },
    );
  });
});

describe('a project', () => {
  test.for([
    ['on both the job and the project', true],
    ['moved from the job to the project', false],
  ] as const)('counts a linked receipt %s once', async ([, isOnJob]) => {
    const { context, job, expense } = await setUpLinkedJob();
    const projectId = await insertProject(context, job.clientId);
    await context.store.update('expenses', expense.id, { projectId, jobId: isOnJob ? job.id : null });

    const expenses = await context.store.list('expenses', 'projectId', projectId);
    const margin = calculateProjectMargin([await getMargin(context, job)], expenses);

    expect(margin).toMatchObject({ incomeCents: 100_000, costCents: 40_000 });
  });
});

describe('listReceiptMatches', () => {
  test.for([
    [44_000, 4000, 1],
    [40_000, 3636, 1],
    [44_001, 4000, 1],
    [44_100, 4009, 0],
  ] as const)(
    'a receipt of %i cents with %i of GST gives a $400 part %i matches',
    async ([amountCents, gstCents, expected]) => {
      const { context, job } = await setUpJob();
      await insertReceipt(context, { jobId: job.id, amountCents, gstCents });

      expect(listReceiptMatches(await getMargin(context, job))).toHaveLength(expected);
    },
  );

  test('a linked material is not offered another receipt', async () => {
    const { context, job } = await setUpLinkedJob();
    await insertReceipt(context, { jobId: job.id });

    expect(listReceiptMatches(await getMargin(context, job))).toEqual([]);
  });

  test('a receipt is offered to one material only', async () => {
    const context = await createTestContext();
    const job = await insertJobWithItems(context, [buildMaterial(), buildMaterial()]);
    await insertReceipt(context, { jobId: job.id });

    expect(listReceiptMatches(await getMargin(context, job))).toMatchObject([{ reference: { index: 0 } }]);
  });
});
