import { groupBy } from 'es-toolkit/array';
import type { AdjustmentNote } from '../invoices/adjustment-note.ts';
import type { Invoice, Payment } from '../invoices/invoice.ts';
import type { GstPortion } from '../money/line-item.ts';

/** An invoice with all of its payments and adjustment notes, of any date. */
export interface InvoiceHistory {
  invoice: Invoice;
  payments: Payment[];
  notes: AdjustmentNote[];
}

export const saleKindLabels = {
  invoice: 'Invoice',
  prepayment: 'Paid before invoice',
  void: 'Voided',
  adjustment: 'Adjustment note',
  payment: 'Payment',
  reversal: 'Reversal',
  refund: 'Refund',
};
export type SaleKind = keyof typeof saleKindLabels;

/** One event's change to the sales of an invoice. */
export interface Sale {
  kind: SaleKind;
  /** The id of the invoice, payment or adjustment note. */
  sourceId: string;
  occurredOn: DateOrInstant;
  /** Negative on a reduction. */
  portions: GstPortion[];
}

export type DateOrInstant = { date: string } | { instant: string };

export function buildInvoiceHistories(
  invoices: Invoice[],
  payments: Payment[],
  notes: AdjustmentNote[],
): InvoiceHistory[] {
  const paymentsByInvoice = groupBy(payments, ({ invoiceId }) => invoiceId);
  const notesByInvoice = groupBy(notes, ({ invoiceId }) => invoiceId);
  return invoices.map((invoice) => ({
    invoice,
    payments: paymentsByInvoice[invoice.id] ?? [],
    notes: notesByInvoice[invoice.id] ?? [],
  }));
}

export function getPaymentKind({ amountCents, reversedPaymentId, externalRef }: Payment): SaleKind {
  if (reversedPaymentId !== null && externalRef === null) return 'reversal';
  return amountCents < 0 ? 'refund' : 'payment';
}
