import { sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { hashContent } from '../documents/content-hash.ts';
import { documentContentSchema } from '../documents/document-content.ts';
import { getErrorCode } from '../errors/domain-error.ts';
import type { Job } from '../jobs/job.ts';
import { calculatePercentage, calculateTotals, findTotalsError } from '../money/calculate-totals.ts';
import { gstCodeSchema, taxModeSchema } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildItem } from '../testing/builders.ts';
import {
  createTestContext,
  insertAdjustmentNote,
  insertJob,
  insertPaymentFor,
  type TestContext,
} from '../testing/test-context.ts';
import { listUnpaidDeductedInvoices } from './deductions.ts';
import { getInvoicePricing, type Invoice } from './invoice.ts';
import { issueInvoice } from './issue-invoice.ts';
import { getReplacementInvoiceId, reissueInvoice } from './reissue-invoice.ts';
import { voidInvoice } from './void-invoice.ts';

async function createDeposit(context: TestContext, job: Job, amountCents: number): Promise<string> {
  const invoiceId = createId();
  await runMutation(context, 'createStageInvoice', { invoiceId, jobId: job.id, stage: 'deposit', amountCents });
  return invoiceId;
}

async function createFinal(context: TestContext, job: Job): Promise<string> {
  const invoiceId = createId();
  await runMutation(context, 'createInvoice', {
    ...documentContentSchema.parse(job),
    invoiceId,
    jobId: job.id,
    dueDate: null,
  });
  return invoiceId;
}

async function issueDraft(context: TestContext, invoiceId: string): Promise<Invoice> {
  const contentHash = hashContent(await context.store.get('invoices', invoiceId), context.business.gstRegistered);
  await issueInvoice(context, { invoiceId, contentHash });
  return context.store.get('invoices', invoiceId);
}

const itemArbitrary = fc
  .record({
    qty: fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths / 1000),
    unitPriceCents: fc.integer({ min: -5000, max: 500_000 }),
    gstCode: fc.constantFrom(...gstCodeSchema.options),
  })
  .map(buildItem);

const pricingArbitrary = fc
  .record({
    items: fc.array(itemArbitrary, { minLength: 1, maxLength: 12 }),
    taxMode: fc.constantFrom(...taxModeSchema.options),
    gstRegistered: fc.boolean(),
  })
  .filter((pricing) => findTotalsError(pricing) === null && calculateTotals(pricing).totalCents >= 100);

test("deposits and the final invoice add up to the job's total and GST", async () => {
  const percentagesArbitrary = fc.array(fc.integer({ min: 1, max: 70 }), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(
      pricingArbitrary,
      percentagesArbitrary,
      async ({ gstRegistered, ...pricedFields }, percentages) => {
        const context = await createTestContext({ business: { gstRegistered } });
        const job = { ...(await insertJob(context, null)), ...pricedFields };
        await context.store.update('jobs', job.id, pricedFields);
        const expected = calculateTotals({ ...pricedFields, gstRegistered });

        const invoices: Invoice[] = [];
        for (const percentage of percentages) {
          try {
            const amountCents = calculatePercentage(expected.totalCents, percentage);
            invoices.push(await issueDraft(context, await createDeposit(context, job, amountCents)));
          } catch (error) {
            if (getErrorCode(error) !== 'stage_too_large') throw error;
          }
        }
        fc.pre(invoices.length > 0);
        invoices.push(await issueDraft(context, await createFinal(context, job)));

        expect(sumBy(invoices, ({ totalCents }) => totalCents ?? 0)).toBe(expected.totalCents);
        const gstCents = sumBy(
          invoices,
          (invoice) => calculateTotals(getInvoicePricing(invoice, context.business)).gstCents,
        );
        expect(gstCents).toBe(expected.gstCents);
      },
    ),
    { numRuns: 500 },
  );
});

test('a deposit totals exactly the amount asked for', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);

  const deposit = await issueDraft(context, await createDeposit(context, job, 6000));

  expect(deposit).toMatchObject({ stage: 'deposit', totalCents: 6000 });
});

test('a final draft deducts a deposit that is issued after it was created', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const finalId = await createFinal(context, job);

  const deposit = await issueDraft(context, await createDeposit(context, job, 2200));

  expect((await issueDraft(context, finalId)).deductions).toEqual([
    {
      invoiceId: deposit.id,
      description: 'Less deposit INV-0001',
      gstCode: 'GST',
      subtotalCents: 2000,
      gstCents: 200,
      balanceAtIssueCents: 2200,
    },
  ]);
});

test('listUnpaidDeductedInvoices leaves out a deposit that is paid', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  await insertPaymentFor(context, await issueDraft(context, await createDeposit(context, job, 2200)), 2200);
  const unpaidDeposit = await issueDraft(context, await createDeposit(context, job, 3300));
  const finalInvoice = await issueDraft(context, await createFinal(context, job));

  expect(await listUnpaidDeductedInvoices(context.store, finalInvoice)).toEqual([unpaidDeposit]);
});

test('a void deposit is not deducted', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const deposit = await issueDraft(context, await createDeposit(context, job, 2200));
  const finalId = await createFinal(context, job);

  await voidInvoice(context, { invoiceId: deposit.id });

  expect((await issueDraft(context, finalId)).totalCents).toBe(11_000);
});

test('a deposit is deducted less its adjustment notes', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const deposit = await issueDraft(context, await createDeposit(context, job, 2200));
  const finalId = await createFinal(context, job);

  await insertAdjustmentNote(context, deposit, 1100);

  expect((await issueDraft(context, finalId)).totalCents).toBe(9900);
});

test('a deposit is deducted only once', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  await issueDraft(context, await createDeposit(context, job, 2200));
  const [finalId, extraId] = [await createFinal(context, job), await createFinal(context, job)];

  await issueDraft(context, finalId);

  expect((await issueDraft(context, extraId)).deductions).toEqual([]);
});

test('two drafts that together exceed the job cannot both be issued', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const [firstId, secondId] = [await createDeposit(context, job, 7000), await createDeposit(context, job, 7000)];

  await issueDraft(context, firstId);

  await expect(issueDraft(context, secondId)).rejects.toMatchObject({ code: 'stage_too_large' });
});

test('a deposit cannot be issued after the final invoice', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const depositId = await createDeposit(context, job, 2200);

  await issueDraft(context, await createFinal(context, job));

  await expect(issueDraft(context, depositId)).rejects.toMatchObject({ code: 'job_has_final_invoice' });
});

test('a deducted deposit cannot be voided', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const deposit = await issueDraft(context, await createDeposit(context, job, 2200));

  await issueDraft(context, await createFinal(context, job));

  await expect(voidInvoice(context, { invoiceId: deposit.id })).rejects.toMatchObject({ code: 'invoice_deducted' });
});

test('a reissued deposit is deducted', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const { id: invoiceId } = await issueDraft(context, await createDeposit(context, job, 2200));
  await voidInvoice(context, { invoiceId });

  await reissueInvoice(context, { invoiceId });
  await issueDraft(context, getReplacementInvoiceId(invoiceId));

  expect((await issueDraft(context, await createFinal(context, job))).totalCents).toBe(8800);
});

test('a reissued final invoice deducts the deposit', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  await issueDraft(context, await createDeposit(context, job, 2200));
  const { id: invoiceId } = await issueDraft(context, await createFinal(context, job));
  await voidInvoice(context, { invoiceId });

  await reissueInvoice(context, { invoiceId });

  expect((await issueDraft(context, getReplacementInvoiceId(invoiceId))).totalCents).toBe(8800);
});

test('a final invoice is not issued with deductions that the owner has not seen', async () => {
  const context = await createTestContext();
  const job = await insertJob(context, null);
  const deposit = await issueDraft(context, await createDeposit(context, job, 2200));
  const invoiceId = await createFinal(context, job);
  const contentHash = hashContent(await context.store.get('invoices', invoiceId), true);

  await voidInvoice(context, { invoiceId: deposit.id });

  await expect(issueInvoice(context, { invoiceId, contentHash })).rejects.toMatchObject({ code: 'stale_document' });
});
