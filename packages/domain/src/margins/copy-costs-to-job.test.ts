import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { hashItems } from '../documents/content-hash.ts';
import type { Job } from '../jobs/job.ts';
import type { LineItem } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildMaterial,
  buildSeriesSchedule,
  createTestContext,
  insertJobWithItems,
  type TestContext,
} from '../testing/index.ts';

const pump = buildMaterial({ id: createId() });

/** Drafts an invoice with `pump`, replaces that line with `editedLine`, and returns the job's items. */
async function editInvoiceLine(context: TestContext, job: Job, editedLine: LineItem): Promise<LineItem[]> {
  const invoiceId = createId();
  await runMutation(context, 'createInvoice', { ...job, items: [pump], invoiceId, jobId: job.id, dueDate: null });
  await runMutation(context, 'updateInvoice', { invoiceId, changes: { items: [editedLine] }, baseItemsHash: null });
  return (await context.store.get('jobs', job.id)).items;
}

/** Creates an invoice that was prefilled with `pump` and now has `line`, and returns the job's items. */
async function createEditedInvoice(context: TestContext, job: Job, line: LineItem): Promise<LineItem[]> {
  const invoice = { ...job, items: [line], invoiceId: createId(), jobId: job.id, dueDate: null };
  await runMutation(context, 'createInvoice', { ...invoice, prefilledItemsHash: hashItems([pump]) });
  return (await context.store.get('jobs', job.id)).items;
}

test("a cost changed before a new invoice's first save becomes the cost of the job's material", async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [pump]);
  const editedLine = { ...pump, unitCostCents: 45_000 };

  expect(await createEditedInvoice(context, job, editedLine)).toEqual([editedLine]);
});

test('a new invoice leaves a cost that was corrected on the job after its prefill', async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [{ ...pump, unitCostCents: 42_000 }]);

  expect(await createEditedInvoice(context, job, pump)).toEqual(job.items);
});

test("a cost changed on a job's invoice becomes the cost of the job's material", async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [pump]);

  const items = await editInvoiceLine(context, job, { ...pump, description: 'Davey pump', unitCostCents: 45_000 });

  expect(items).toEqual([{ ...pump, unitCostCents: 45_000 }]);
});

test("another edit of the invoice's line leaves a cost that was corrected on the job", async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [{ ...pump, unitCostCents: 42_000 }]);

  expect(await editInvoiceLine(context, job, { ...pump, qty: 2 })).toEqual(job.items);
});

test("a cost changed on a series' invoice leaves the series' material", async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [pump], { schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=4') });

  expect(await editInvoiceLine(context, job, { ...pump, unitCostCents: 45_000 })).toEqual([pump]);
});
