import { v4 as createId } from 'uuid';
import type { Business } from '../business/business.ts';
import { createAdjustmentNote } from '../invoices/create-adjustment-note.ts';
import type { Invoice } from '../invoices/invoice.ts';
import { recordPayment } from '../invoices/record-payment.ts';
import { recordRefund } from '../invoices/record-refund.ts';
import { reversePayment } from '../invoices/reverse-payment.ts';
import { voidInvoice } from '../invoices/void-invoice.ts';
import type { GstCode, LineItem } from '../money/line-item.ts';
import { calculateFigures } from '../reports/figures.ts';
import { buildLedger, type GstBasis, type LedgerEntry } from '../reports/ledger.ts';
import { getReportPeriod, type DateRange } from '../reports/report-period.ts';
import { toInstant } from '../time/local-time.ts';
import { buildItem, createTestContext, insertIssuedInvoice, type TestContext } from './index.ts';

export const JUNE_QUARTER = getReportPeriod('quarter', '2026-06-01');
const SEPTEMBER_QUARTER = getReportPeriod('quarter', '2026-07-01');
export const BOTH_QUARTERS = { firstDate: JUNE_QUARTER.firstDate, lastDate: SEPTEMBER_QUARTER.lastDate };

export const TAXABLE_ITEMS = [buildItem({ unitPriceCents: 100_000 })];
export const MIXED_ITEMS = [buildItem({ qty: 2 }), buildItem({ unitPriceCents: 5000, gstCode: 'FREE' })];

/** One invoice, changed through the real mutations at local noon on given dates. */
export class InvoiceScenario {
  readonly context: TestContext;
  readonly invoice: Invoice;

  private constructor(context: TestContext, invoice: Invoice) {
    this.context = context;
    this.invoice = invoice;
  }

  static async issueInvoice(
    date: string,
    items: LineItem[],
    business: Partial<Business> = {},
  ): Promise<InvoiceScenario> {
    const context = await createTestContext({ business });
    return new InvoiceScenario(context, await insertIssuedInvoice(setDate(context, date), { items }));
  }

  /** Returns the payment's id. */
  async recordPayment(date: string, amountCents: number, time = '12:00'): Promise<string> {
    const paymentId = createId();
    const receivedAt = toInstant(date, time, this.context.business.timezone);
    const input = { paymentId, invoiceId: this.invoice.id, amountCents, receivedAt, contentHash: null };
    await recordPayment(this.context, { ...input, method: 'cash' });
    return paymentId;
  }

  issueAdjustmentNote(date: string, amountCents: number, gstCode: GstCode | null = null): Promise<void> {
    const input = {
      adjustmentNoteId: createId(),
      invoiceId: this.invoice.id,
      reason: 'Goodwill',
      amountCents,
      gstCode,
    };
    return createAdjustmentNote(setDate(this.context, date), input);
  }

  recordRefund(date: string, amountCents: number): Promise<void> {
    const input = { paymentId: createId(), invoiceId: this.invoice.id, amountCents };
    return recordRefund(setDate(this.context, date), { ...input, method: 'cash' });
  }

  reversePayment(date: string, paymentId: string): Promise<void> {
    return reversePayment(setDate(this.context, date), { paymentId });
  }

  voidInvoice(date: string): Promise<void> {
    return voidInvoice(setDate(this.context, date), { invoiceId: this.invoice.id });
  }

  listEntries(basis: GstBasis, range: DateRange): Promise<LedgerEntry[]> {
    return listEntries(this.context, [this.invoice.id], basis, range);
  }

  /** Returns G1 and 1A for the June quarter, then for the September quarter. */
  async getQuarterlyBas(basis: GstBasis): Promise<number[][]> {
    const bas = [];
    for (const quarter of [JUNE_QUARTER, SEPTEMBER_QUARTER]) {
      const { sales, gstOnSales } = calculateFigures(await this.listEntries(basis, quarter));
      bas.push([sales, gstOnSales]);
    }
    return bas;
  }
}

export function setDate(context: TestContext, date: string): TestContext {
  return { ...context, createdAt: toInstant(date, '12:00', context.business.timezone) };
}

export async function listEntries(
  { store, business }: TestContext,
  invoiceIds: string[],
  basis: GstBasis,
  range: DateRange,
): Promise<LedgerEntry[]> {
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
export function buildBas({ june = [0, 0], september = [0, 0] }: { june?: number[]; september?: number[] }): number[][] {
  return [june, september];
}
