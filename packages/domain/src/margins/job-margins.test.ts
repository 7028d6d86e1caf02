import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { createStageInvoice } from '../invoices/create-stage-invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import { voidInvoice } from '../invoices/void-invoice.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildItem, createTestContext, insertAdjustmentNote } from '../testing/index.ts';
import { insertJobWithItems, issueJobInvoice } from '../testing/margin-fixtures.ts';
import { getJobMargin, setUpPumpJob } from '../testing/margin-scenarios.ts';
import { formatMarginPercent } from './margin.ts';

test('the margin is a dash while the only invoice is a draft', async () => {
  const { context, job } = await setUpPumpJob();
  await runMutation(context, 'createInvoice', { ...job, invoiceId: createId(), jobId: job.id, dueDate: null });

  expect(formatMarginPercent(await getJobMargin(context, job))).toBe('—');
});

test('an invoice for extra work adds its income, and a second part like the first', async () => {
  const { context, job } = await setUpPumpJob();
  await issueJobInvoice(context, job);
  const extra = { ...job, invoiceId: createId(), jobId: null, extraJobId: job.id, dueDate: null };
  await runMutation(context, 'createInvoice', extra);
  await issueInvoice(context, { invoiceId: extra.invoiceId, contentHash: null });

  expect(await getJobMargin(context, job)).toMatchObject({ incomeCents: 200_000, materialCents: 80_000 });
});

test('a void invoice is left out', async () => {
  const { context, job } = await setUpPumpJob();
  await voidInvoice(context, { invoiceId: (await issueJobInvoice(context, job)).id });

  expect(await getJobMargin(context, job)).toMatchObject({ incomeCents: 0, marginPercent: null });
});

test('a deposit and the final invoice add up to the job', async () => {
  const { context, job } = await setUpPumpJob();
  const invoiceId = createId();
  await createStageInvoice(context, { invoiceId, jobId: job.id, stage: 'deposit', amountCents: 33_333 });
  await issueInvoice(context, { invoiceId, contentHash: null });
  await issueJobInvoice(context, job);

  expect(await getJobMargin(context, job)).toMatchObject({ incomeCents: 100_000, costCents: 40_000 });
});

test('an adjustment note comes off without its GST', async () => {
  const { context, job } = await setUpPumpJob();
  await insertAdjustmentNote(context, await issueJobInvoice(context, job), 22_000);

  expect(await getJobMargin(context, job)).toMatchObject({ incomeCents: 80_000, marginPercent: 50 });
});

test('prices that include GST count without it', async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [buildItem({ unitPriceCents: 6000 })], { taxMode: 'inclusive' });
  await issueJobInvoice(context, job);

  expect((await getJobMargin(context, job)).incomeCents).toBe(5455);
});

test('a loss has a negative margin', async () => {
  const { context, job } = await setUpPumpJob();
  await issueJobInvoice(context, job, { items: [buildItem({ qty: 2 })] });

  expect(formatMarginPercent(await getJobMargin(context, job))).toBe('-100%');
});
