import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordCardCharge } from '../invoices/card-payments.ts';
import { getInvoicePricing } from '../invoices/invoice.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { gstCodeSchema } from '../money/line-item.ts';
import { buildItem } from '../testing/index.ts';
import { BOTH_QUARTERS, buildBas, InvoiceScenario, MIXED_ITEMS, TAXABLE_ITEMS } from '../testing/invoice-scenario.ts';
import { calculateFigures } from './figures.ts';

test('$135 paid on the $270 mixed invoice carries $10.00 of GST', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', MIXED_ITEMS);
  await scenario.recordPayment('2026-06-02', 13_500);

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [13_500, 1000] }));
});

test('a payment at 8:00 am on 1 July in Sydney is in the new financial year', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-28', TAXABLE_ITEMS);
  await scenario.recordPayment('2026-07-01', 110_000, '08:00');

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ september: [110_000, 10_000] }));
});

test('a payment at 11:59 pm on 30 June in Perth is in the old financial year', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-28', TAXABLE_ITEMS, { timezone: 'Australia/Perth' });
  await scenario.recordPayment('2026-06-30', 110_000, '23:59');

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [110_000, 10_000] }));
});

test('an unpaid invoice is not a sale', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-28', TAXABLE_ITEMS);

  expect(await scenario.listEntries('cash', BOTH_QUARTERS)).toEqual([]);
});

test("any part payments that settle an invoice add up to the invoice's GST and total", async () => {
  const itemArbitrary = fc
    .record({
      unitPriceCents: fc.integer({ min: 1, max: 99_999 }),
      gstCode: fc.constantFrom(...gstCodeSchema.options),
    })
    .map(buildItem);
  const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 4 });
  const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 20_000 }), { maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(itemsArbitrary, amountsArbitrary, async (items, amounts) => {
      const scenario = await InvoiceScenario.issueInvoice('2026-06-01', items);
      const totals = calculateTotals(getInvoicePricing(scenario.invoice, scenario.context.business));
      for (const amountCents of amounts) await scenario.recordPayment('2026-06-02', amountCents);
      await scenario.recordPayment('2026-07-02', totals.totalCents);

      const { income, gstOnSales } = calculateFigures(await scenario.listEntries('cash', BOTH_QUARTERS));
      expect([income, gstOnSales]).toEqual([totals.subtotalCents, totals.gstCents]);
    }),
  );
});

test('a payment that is reversed and entered again in a later period counts once', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await scenario.reversePayment('2026-07-02', await scenario.recordPayment('2026-06-02', 55_000));
  await scenario.recordPayment('2026-06-02', 55_000);

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [55_000, 5000] }));
});

test('neither an overpayment nor its refund is a sale', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await scenario.recordPayment('2026-06-02', 120_000);
  await scenario.recordRefund('2026-07-02', 10_000);

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [110_000, 10_000] }));
});

test('after an adjustment note on the GST-free lines, the payment carries all the GST', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', MIXED_ITEMS);
  await scenario.issueAdjustmentNote('2026-06-02', 5000, 'FREE');
  await scenario.recordPayment('2026-07-02', 22_000);

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ september: [22_000, 2000] }));
});

test('an adjustment note on a paid invoice counts when it is refunded', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await scenario.recordPayment('2026-06-02', 110_000);
  await scenario.issueAdjustmentNote('2026-06-03', 11_000);
  await scenario.recordRefund('2026-07-02', 11_000);

  expect(await scenario.getQuarterlyBas('cash')).toEqual(
    buildBas({ june: [110_000, 10_000], september: [-11_000, -1000] }),
  );
});

test('a part refund of a GST-free adjustment takes back no GST', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', MIXED_ITEMS);
  await scenario.recordPayment('2026-06-02', 27_000);
  await scenario.issueAdjustmentNote('2026-06-03', 5000, 'FREE');
  await scenario.recordRefund('2026-07-02', 2000);

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [27_000, 2000], september: [-2000, 0] }));
});

test('an adjustment note that settles a part-paid invoice corrects the GST already counted', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', MIXED_ITEMS);
  await scenario.recordPayment('2026-06-02', 22_000);
  await scenario.issueAdjustmentNote('2026-07-02', 5000, 'FREE');

  expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [22_000, 1630], september: [0, 370] }));
});

test('a Stripe refund reduces sales', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await recordCardCharge(scenario.context, scenario.invoice.id, {
    reference: 'pi_1',
    amountCents: 110_000,
    paidAt: '2026-06-02T00:00:00.000Z',
    refunds: [{ reference: 're_1', amountCents: 22_000, createdAt: '2026-07-02T00:00:00.000Z', hasFailed: false }],
  });

  expect(await scenario.getQuarterlyBas('cash')).toEqual(
    buildBas({ june: [110_000, 10_000], september: [-22_000, -2000] }),
  );
});

test('a card payment on a void invoice is not a sale', async () => {
  const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS);
  await scenario.voidInvoice('2026-06-02');
  const charge = { reference: 'pi_1', amountCents: 110_000, paidAt: '2026-06-03T00:00:00.000Z', refunds: [] };
  await recordCardCharge(scenario.context, scenario.invoice.id, charge);

  expect(await scenario.listEntries('cash', BOTH_QUARTERS)).toEqual([]);
});
