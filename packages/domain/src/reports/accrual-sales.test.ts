import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import { buildOneOffSchedule } from '../jobs/schedule.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildContent, createTestContext, insertDraftInvoice, insertJob, TEST_TIMES } from '../testing/index.ts';
import {
  BOTH_QUARTERS,
  buildBas,
  InvoiceScenario,
  listEntries,
  setDate,
  TAXABLE_ITEMS,
} from '../testing/invoice-scenario.ts';

test('an adjustment note reduces the period in which it was issued', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-28', TAXABLE_ITEMS);
  await scenario.issueAdjustmentNote('2026-07-03', 11_000);

  expect(await scenario.getQuarterlyBas('accrual')).toEqual(
    buildBas({ june: [110_000, 10_000], september: [-11_000, -1000] }),
  );
});

test('a part payment before the invoice brings the whole invoice into its period', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-07-03', TAXABLE_ITEMS);
  await scenario.recordPayment('2026-06-30', 10_000);

  expect(await scenario.getQuarterlyBas('accrual')).toEqual(buildBas({ june: [110_000, 10_000] }));
});

test('a reversed payment does not move the invoice', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-07-03', TAXABLE_ITEMS);
  await scenario.reversePayment('2026-07-04', await scenario.recordPayment('2026-06-30', 10_000));

  expect(await scenario.getQuarterlyBas('accrual')).toEqual(buildBas({ september: [110_000, 10_000] }));
});

test('an invoice voided in the month of its issue has no entry', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await scenario.voidInvoice('2026-06-30');

  expect(await scenario.listEntries('accrual', BOTH_QUARTERS)).toEqual([]);
});

test('an invoice voided in a later period reduces that period', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await scenario.voidInvoice('2026-08-15');

  expect(await scenario.getQuarterlyBas('accrual')).toEqual(
    buildBas({ june: [110_000, 10_000], september: [-110_000, -10_000] }),
  );
});

test('a draft has no entry', async () => {
  const context = setDate(await createTestContext(), '2026-06-01');
  const draft = await insertDraftInvoice(context);

  expect(await listEntries(context, [draft.id], 'accrual', BOTH_QUARTERS)).toEqual([]);
});

test('a deposit and its final invoice count the job once', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, buildOneOffSchedule(TEST_TIMES));
  const [depositId, finalId] = [createId(), createId()];
  const deposit = { invoiceId: depositId, jobId: job.id, amountCents: 3333 };
  await runMutation(context, 'createStageInvoice', { ...deposit, stage: 'deposit' });
  await issueInvoice(setDate(context, '2026-06-01'), { invoiceId: depositId, contentHash: null });
  const final = { ...buildContent(job.clientId), invoiceId: finalId, jobId: job.id, dueDate: null };
  await runMutation(context, 'createInvoice', final);
  await issueInvoice(setDate(context, '2026-07-01'), { invoiceId: finalId, contentHash: null });

  const entries = await listEntries(context, [depositId, finalId], 'accrual', BOTH_QUARTERS);

  expect(entries).toMatchObject([
    { month: '2026-06', basSalesCents: 3333, gstCents: 303 },
    { month: '2026-07', basSalesCents: 7667, gstCents: 697 },
  ]);
});
