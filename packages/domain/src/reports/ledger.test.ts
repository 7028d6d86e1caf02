import * as fc from 'fast-check';
import { v4 as createId } from 'uuid';
import { describe, expect, test } from 'vitest';
import type { Business } from '../business/business.ts';
import { recordCardCharge } from '../invoices/card-payments.ts';
import { createAdjustmentNote } from '../invoices/create-adjustment-note.ts';
import { getInvoicePricing, type Invoice } from '../invoices/invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import { recordPayment } from '../invoices/record-payment.ts';
import { recordRefund } from '../invoices/record-refund.ts';
import { reversePayment } from '../invoices/reverse-payment.ts';
import { voidInvoice } from '../invoices/void-invoice.ts';
import { buildOneOffSchedule } from '../jobs/schedule.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { gstCodeSchema, type GstCode, type LineItem } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildContent,
  buildItem,
  createTestContext,
  insertDraftInvoice,
  insertIssuedInvoice,
  insertJob,
  TEST_TIMES,
  type TestContext,
} from '../testing/index.ts';
import { toInstant } from '../time/local-time.ts';
import { calculateCategoryTotals, calculateFigures, calculateMonthFigures, type Figures } from './figures.ts';
import { buildLedger, type GstBasis, type LedgerEntry, type ReportedExpense } from './ledger.ts';
import { getReportPeriod, type DateRange } from './report-period.ts';

const JUNE_QUARTER = getReportPeriod('quarter', '2026-06-01');
const SEPTEMBER_QUARTER = getReportPeriod('quarter', '2026-07-01');
const BOTH_QUARTERS = { firstDate: JUNE_QUARTER.firstDate, lastDate: SEPTEMBER_QUARTER.lastDate };

const TAXABLE_ITEMS = [buildItem({ unitPriceCents: 100_000 })];
const MIXED_ITEMS = [buildItem({ qty: 2 }), buildItem({ unitPriceCents: 5000, gstCode: 'FREE' })];

/** One invoice, changed through the real mutations at local noon on given dates. */
class InvoiceScenario {
  readonly context: TestContext;
  readonly invoice: Invoice;

  private constructor(context: TestContext, invoice: Invoice) {
    this.context = context;
    this.invoice = invoice;
  }

  static async issue(date: string, items: LineItem[], business: Partial<Business> = {}) {
    const context = await createTestContext({ business });
    return new InvoiceScenario(context, await insertIssuedInvoice(setDate(context, date), { items }));
  }

  async pay(date: string, amountCents: number, time = '12:00') {
    const paymentId = createId();
    const receivedAt = toInstant(date, time, this.context.business.timezone);
    const input = { paymentId, invoiceId: this.invoice.id, amountCents, receivedAt, contentHash: null };
    await recordPayment(this.context, { ...input, method: 'cash' });
    return paymentId;
  }

  adjust(date: string, amountCents: number, gstCode: GstCode | null = null) {
    const input = {
      adjustmentNoteId: createId(),
      invoiceId: this.invoice.id,
      reason: 'Goodwill',
      amountCents,
      gstCode,
    };
    return createAdjustmentNote(setDate(this.context, date), input);
  }

  refund(date: string, amountCents: number) {
    const input = { paymentId: createId(), invoiceId: this.invoice.id, amountCents };
    return recordRefund(setDate(this.context, date), { ...input, method: 'cash' });
  }

  reverse(date: string, paymentId: string) {
    return reversePayment(setDate(this.context, date), { paymentId });
  }

  void(date: string) {
    return voidInvoice(setDate(this.context, date), { invoiceId: this.invoice.id });
  }

  listEntries(basis: GstBasis, range: DateRange) {
    return listEntries(this.context, [this.invoice.id], basis, range);
  }

  /** Returns G1 and 1A for the June quarter, then for the September quarter. */
  async getQuarterlyBas(basis: GstBasis) {
    const bas = [];
    for (const quarter of [JUNE_QUARTER, SEPTEMBER_QUARTER]) {
      const { sales, gstOnSales } = calculateFigures(await this.listEntries(basis, quarter));
      bas.push([sales, gstOnSales]);
    }
    return bas;
  }
}

function setDate(context: TestContext, date: string): TestContext {
  return { ...context, createdAt: toInstant(date, '12:00', context.business.timezone) };
}

async function listEntries({ store, business }: TestContext, invoiceIds: string[], basis: GstBasis, range: DateRange) {
  const histories = [];
  for (const id of invoiceIds) {
    histories.push({
      invoice: await store.get('invoices', id),
      payments: await store.list('payments', 'invoiceId', id),
      notes: await store.list('adjustmentNotes', 'invoiceId', id),
    });
  }
  return buildLedger({ histories, expenses: [] }, { business, basis, range });
}

/** Builds the value that `getQuarterlyBas` returns. */
function buildBas({ june = [0, 0], september = [0, 0] }: { june?: number[]; september?: number[] }): number[][] {
  return [june, september];
}

describe('$1,100 invoiced on 28 June, with $550 paid on 30 June and on 3 July', () => {
  test.for([
    ['accrual', buildBas({ june: [110_000, 10_000] })],
    ['cash', buildBas({ june: [55_000, 5000], september: [55_000, 5000] })],
  ] as const)('on the %s basis', async ([basis, expected]) => {
    const scenario = await InvoiceScenario.issue('2026-06-28', TAXABLE_ITEMS);
    await scenario.pay('2026-06-30', 55_000);
    await scenario.pay('2026-07-03', 55_000);

    expect(await scenario.getQuarterlyBas(basis)).toEqual(expected);
  });
});

describe('the cash basis', () => {
  test('$135 paid on the $270 mixed invoice carries $10.00 of GST', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', MIXED_ITEMS);
    await scenario.pay('2026-06-02', 13_500);

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [13_500, 1000] }));
  });

  test('a payment at 8:00 am on 1 July in Sydney is in the new financial year', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-28', TAXABLE_ITEMS);
    await scenario.pay('2026-07-01', 110_000, '08:00');

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ september: [110_000, 10_000] }));
  });

  test('a payment at 11:59 pm on 30 June in Perth is in the old financial year', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-28', TAXABLE_ITEMS, { timezone: 'Australia/Perth' });
    await scenario.pay('2026-06-30', 110_000, '23:59');

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [110_000, 10_000] }));
  });

  test('an unpaid invoice is not a sale', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-28', TAXABLE_ITEMS);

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
        const scenario = await InvoiceScenario.issue('2026-06-01', items);
        const totals = calculateTotals(getInvoicePricing(scenario.invoice, scenario.context.business));
        for (const amountCents of amounts) await scenario.pay('2026-06-02', amountCents);
        await scenario.pay('2026-07-02', totals.totalCents);

        const { income, gstOnSales } = calculateFigures(await scenario.listEntries('cash', BOTH_QUARTERS));
        expect([income, gstOnSales]).toEqual([totals.subtotalCents, totals.gstCents]);
      }),
    );
  });

  test('a payment that is reversed and entered again in a later period counts once', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
    await scenario.reverse('2026-07-02', await scenario.pay('2026-06-02', 55_000));
    await scenario.pay('2026-06-02', 55_000);

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [55_000, 5000] }));
  });

  test('neither an overpayment nor its refund is a sale', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
    await scenario.pay('2026-06-02', 120_000);
    await scenario.refund('2026-07-02', 10_000);

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [110_000, 10_000] }));
  });

  test('after an adjustment note on the GST-free lines, the payment carries all the GST', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', MIXED_ITEMS);
    await scenario.adjust('2026-06-02', 5000, 'FREE');
    await scenario.pay('2026-07-02', 22_000);

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ september: [22_000, 2000] }));
  });

  test('an adjustment note on a paid invoice counts when it is refunded', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
    await scenario.pay('2026-06-02', 110_000);
    await scenario.adjust('2026-06-03', 11_000);
    await scenario.refund('2026-07-02', 11_000);

    expect(await scenario.getQuarterlyBas('cash')).toEqual(
      buildBas({ june: [110_000, 10_000], september: [-11_000, -1000] }),
    );
  });

  test('a part refund of a GST-free adjustment takes back no GST', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', MIXED_ITEMS);
    await scenario.pay('2026-06-02', 27_000);
    await scenario.adjust('2026-06-03', 5000, 'FREE');
    await scenario.refund('2026-07-02', 2000);

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [27_000, 2000], september: [-2000, 0] }));
  });

  test('an adjustment note that settles a part-paid invoice corrects the GST already counted', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', MIXED_ITEMS);
    await scenario.pay('2026-06-02', 22_000);
    await scenario.adjust('2026-07-02', 5000, 'FREE');

    expect(await scenario.getQuarterlyBas('cash')).toEqual(buildBas({ june: [22_000, 1630], september: [0, 370] }));
  });

  test('a Stripe refund reduces sales', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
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
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
    await scenario.void('2026-06-02');
    const charge = { reference: 'pi_1', amountCents: 110_000, paidAt: '2026-06-03T00:00:00.000Z', refunds: [] };
    await recordCardCharge(scenario.context, scenario.invoice.id, charge);

    expect(await scenario.listEntries('cash', BOTH_QUARTERS)).toEqual([]);
  });
});

describe('the accrual basis', () => {
  test('an adjustment note reduces the period in which it was issued', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-28', TAXABLE_ITEMS);
    await scenario.adjust('2026-07-03', 11_000);

    expect(await scenario.getQuarterlyBas('accrual')).toEqual(
      buildBas({ june: [110_000, 10_000], september: [-11_000, -1000] }),
    );
  });

  test('a part payment before the invoice brings the whole invoice into its period', async () => {
    const scenario = await InvoiceScenario.issue('2026-07-03', TAXABLE_ITEMS);
    await scenario.pay('2026-06-30', 10_000);

    expect(await scenario.getQuarterlyBas('accrual')).toEqual(buildBas({ june: [110_000, 10_000] }));
  });

  test('a reversed payment does not move the invoice', async () => {
    const scenario = await InvoiceScenario.issue('2026-07-03', TAXABLE_ITEMS);
    await scenario.reverse('2026-07-04', await scenario.pay('2026-06-30', 10_000));

    expect(await scenario.getQuarterlyBas('accrual')).toEqual(buildBas({ september: [110_000, 10_000] }));
  });

  test('an invoice voided in the month of its issue has no entry', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
    await scenario.void('2026-06-30');

    expect(await scenario.listEntries('accrual', BOTH_QUARTERS)).toEqual([]);
  });

  test('an invoice voided in a later period reduces that period', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS);
    await scenario.void('2026-08-15');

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
});

describe('G1', () => {
  test('includes GST-free lines and excludes lines with no GST code, which are still income', async () => {
    const items = [...MIXED_ITEMS, buildItem({ unitPriceCents: 700, gstCode: 'NONE' })];
    const scenario = await InvoiceScenario.issue('2026-06-01', items);

    expect(calculateFigures(await scenario.listEntries('accrual', JUNE_QUARTER))).toMatchObject({
      sales: 27_000,
      income: 25_700,
    });
  });

  test('excludes an invoice issued before the business registered', async () => {
    const scenario = await InvoiceScenario.issue('2026-06-01', TAXABLE_ITEMS, { gstRegistered: false });
    scenario.context.business = { ...scenario.context.business, gstRegistered: true };

    expect(calculateFigures(await scenario.listEntries('accrual', JUNE_QUARTER))).toMatchObject({
      sales: 0,
      gstOnSales: 0,
      income: 100_000,
    });
  });
});

describe('expenses', () => {
  const expenses: ReportedExpense[] = [
    { id: 'a', supplier: 'Ampol', date: '2026-04-01', category: 'fuel', amountCents: 11_000, gstCents: 1000 },
    { id: 'b', supplier: 'Reece', date: '2026-06-30', category: 'materials', amountCents: 44_000, gstCents: 4000 },
    { id: 'c', supplier: 'Reece', date: '2026-06-30', category: 'materials', amountCents: -5500, gstCents: -500 },
    { id: 'd', supplier: 'Reece', date: '2026-07-01', category: 'materials', amountCents: 990, gstCents: 90 },
  ];

  async function listJuneQuarterEntries(gstRegistered: boolean): Promise<LedgerEntry[]> {
    const { business } = await createTestContext({ business: { gstRegistered } });
    return buildLedger({ histories: [], expenses }, { business, basis: 'cash', range: JUNE_QUARTER });
  }

  test.for([true, false])(
    'keep the GST that they were saved with when gstRegistered is now %s',
    async (gstRegistered) => {
      const expected: Partial<Figures> = { expenses: 45_000, profit: -45_000, gstOnPurchases: 4500, netGst: -4500 };
      expect(calculateFigures(await listJuneQuarterEntries(gstRegistered))).toMatchObject(expected);
    },
  );

  test('categories are net of supplier refunds, largest first', async () => {
    expect(calculateCategoryTotals(await listJuneQuarterEntries(true))).toEqual([
      { category: 'materials', amountCents: 35_000 },
      { category: 'fuel', amountCents: 10_000 },
    ]);
  });

  test('a month with no records is listed with zeros', async () => {
    const months = calculateMonthFigures(await listJuneQuarterEntries(true), JUNE_QUARTER);

    expect(months.map(({ month, expenses: expenseCents }) => [month, expenseCents])).toEqual([
      ['2026-04', 10_000],
      ['2026-05', 0],
      ['2026-06', 35_000],
    ]);
  });
});

test('once an invoice is settled, both bases have counted the same amounts', async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('payment', 'adjustment'),
    amountCents: fc.integer({ min: 1, max: 1200 }),
    gstCode: fc.constantFrom<GstCode | null>('GST', 'FREE', null),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 4 }), async (steps) => {
      const scenario = await InvoiceScenario.issue('2026-06-01', MIXED_ITEMS);
      let balanceCents = 27_000;
      for (const [index, { kind, amountCents, gstCode }] of steps.entries()) {
        const date = `2026-06-1${index}`;
        const stepCents = kind === 'payment' ? amountCents * 23 : amountCents;
        await (kind === 'payment' ? scenario.pay(date, stepCents) : scenario.adjust(date, stepCents, gstCode));
        balanceCents -= stepCents;
      }
      if (balanceCents > 0) await scenario.pay('2026-07-02', balanceCents);
      if (balanceCents < 0) await scenario.refund('2026-07-02', -balanceCents);

      const cashFigures = calculateFigures(await scenario.listEntries('cash', BOTH_QUARTERS));
      expect(cashFigures).toEqual(calculateFigures(await scenario.listEntries('accrual', BOTH_QUARTERS)));
    }),
  );
});
