import { v4 as createId } from 'uuid';
import { describe, expect, test } from 'vitest';
import { updateJob } from '../jobs/update-job.ts';
import type { LineItem } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildItem, createTestContext } from '../testing/index.ts';
import {
  buildMaterial,
  insertDoneVisits,
  insertJobWithItems,
  insertReceipt,
  issueJobInvoice,
  issueVisitInvoice,
  linkFirstLine,
} from '../testing/margin-fixtures.ts';
import { getJobMargin, pump, setUpLinkedPumpJob, setUpPumpJob } from '../testing/margin-scenarios.ts';

describe('a material and its receipt', () => {
  test('$1,000 invoiced with a $400 part, entered as a material and as its linked receipt, is a margin of 60%', async () => {
    const { context, job } = await setUpLinkedPumpJob();

    expect(await getJobMargin(context, job)).toMatchObject({ profitCents: 60_000, marginPercent: 60 });
  });

  test('both count until they are linked', async () => {
    const { context, job } = await setUpPumpJob();
    await insertReceipt(context, { jobId: job.id });

    expect(await getJobMargin(context, job)).toMatchObject({ materialCents: 40_000, expenseCents: 40_000 });
  });

  test("deleting the receipt restores the material's cost", async () => {
    const { context, job, expense } = await setUpLinkedPumpJob();
    await context.store.delete('expenses', expense.id);

    expect(await getJobMargin(context, job)).toMatchObject({ materialCents: 40_000, expenseCents: 0 });
  });

  test("moving the receipt off the job restores the material's cost", async () => {
    const { context, job, expense } = await setUpLinkedPumpJob();
    await context.store.update('expenses', expense.id, { jobId: null });

    expect(await getJobMargin(context, job)).toMatchObject({ materialCents: 40_000, expenseCents: 0 });
  });

  test('a business that is not registered counts the receipt with its GST', async () => {
    const { context, job } = await setUpLinkedPumpJob({ gstRegistered: false });

    expect(await getJobMargin(context, job)).toMatchObject({ incomeCents: 100_000, costCents: 44_000 });
  });

  test('a cost is rounded like a price', async () => {
    const context = await createTestContext();
    const job = await insertJobWithItems(context, [buildMaterial({ qty: 2.3, unitCostCents: 5250 })]);

    expect((await getJobMargin(context, job)).materialCents).toBe(12_075);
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
    const { context, job } = await setUpPumpJob();
    await issueJobInvoice(context, job, { items });

    expect((await getJobMargin(context, job)).materialCents).toBe(expected);
  });

  test("a cost typed only on the invoice's copy counts", async () => {
    const context = await createTestContext();
    const job = await insertJobWithItems(context, [buildMaterial({ unitCostCents: undefined })]);
    await issueJobInvoice(context, job, { items: [buildMaterial()] });

    expect((await getJobMargin(context, job)).materialCents).toBe(40_000);
  });

  test("an issued invoice's own material can be linked to a receipt", async () => {
    const { context, job } = await setUpPumpJob();
    const { id: documentId } = await issueJobInvoice(context, job, { items: [valve] });
    const { id: expenseId } = await insertReceipt(context, { jobId: job.id, amountCents: 5500, gstCents: 500 });

    await runMutation(context, 'linkMaterial', { table: 'invoices', documentId, lineId: valve.id, expenseId });

    expect((await getJobMargin(context, job)).costCents).toBe(45_000);
  });
});

describe('a series', () => {
  const chlorine = buildMaterial({ description: 'Chlorine', unitPriceCents: 1500, unitCostCents: 800 });

  test('uses its materials once on each done visit, invoiced or not', async () => {
    const context = await createTestContext();
    const { job, jobVisits } = await insertDoneVisits(context, [chlorine], { doneCount: 3 });
    await issueVisitInvoice(context, jobVisits.slice(0, 2));

    expect(await getJobMargin(context, job)).toMatchObject({ incomeCents: 3000, materialCents: 2400 });
  });

  test('keeps the cost of a done visit when the cost changes', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [chlorine], { doneCount: 2 });
    const changes = { items: [{ ...chlorine, unitCostCents: 900 }] };
    await updateJob(context, { jobId: job.id, changes, baseItemsHash: null });

    expect((await getJobMargin(context, job)).materialCents).toBe(1600);
  });

  test('gives done visits a cost that is entered afterwards', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [{ ...chlorine, unitCostCents: undefined }], { doneCount: 2 });
    await updateJob(context, { jobId: job.id, changes: { items: [chlorine] }, baseItemsHash: null });

    expect((await getJobMargin(context, job)).materialCents).toBe(1600);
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

    expect((await getJobMargin(context, job)).costCents).toBe(40_000);
  });

  test('offsets its materials with a linked receipt, up to the amount paid', async () => {
    const context = await createTestContext();
    const { job } = await insertDoneVisits(context, [chlorine], { doneCount: 3 });
    await linkFirstLine(
      context,
      job,
      (await insertReceipt(context, { jobId: job.id, amountCents: 1760, gstCents: 160 })).id,
    );

    expect(await getJobMargin(context, job)).toMatchObject({ expenseCents: 1600, materialCents: 800 });
  });
});
