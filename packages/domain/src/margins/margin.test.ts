import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { createStageInvoice } from '../invoices/create-stage-invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildItem, createTestContext, insertDoneVisits, issueJobInvoice } from '../testing/index.ts';
import { getJobMargin, setUpPumpJob } from '../testing/margin-scenarios.ts';

test("after a deposit, the forecast is the profit on the job's whole price", async () => {
  const { context, job } = await setUpPumpJob();
  const invoiceId = createId();
  await createStageInvoice(context, { invoiceId, jobId: job.id, stage: 'deposit', amountCents: 11_000 });
  await issueInvoice(context, { invoiceId, contentHash: null });

  expect(await getJobMargin(context, job)).toMatchObject({
    marginPercent: -300,
    unbilledCents: 90_000,
    forecast: { profitCents: 60_000, marginPercent: 60 },
  });
});

test("extra work adds to the forecast, and leaves the job's price unbilled", async () => {
  const { context, job } = await setUpPumpJob();
  await issueJobInvoice(context, job, { jobId: null, extraJobId: job.id, items: [buildItem()] });

  expect(await getJobMargin(context, job)).toMatchObject({ unbilledCents: 100_000, forecast: { profitCents: 70_000 } });
});

test('a final invoice for less than the price leaves no forecast', async () => {
  const { context, job } = await setUpPumpJob();
  await issueJobInvoice(context, job, { items: [buildItem()] });

  expect((await getJobMargin(context, job)).forecast).toBeNull();
});

test('a cancelled job has no forecast', async () => {
  const { context, job } = await setUpPumpJob();
  await runMutation(context, 'cancelJob', { jobId: job.id });

  expect((await getJobMargin(context, job)).forecast).toBeNull();
});

test('a series has no forecast', async () => {
  const context = await createTestContext();
  const { job } = await insertDoneVisits(context, [buildItem()], { doneCount: 1 });

  expect((await getJobMargin(context, job)).forecast).toBeNull();
});
