import { groupBy } from 'es-toolkit/array';
import type { AdjustmentNote } from '../invoices/adjustment-note.ts';
import type { Invoice, Payment } from '../invoices/invoice.ts';
import { getPaymentOrigin } from '../invoices/payment-origin.ts';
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

/** Leaves out each reversal and the payment that it reverses, which was recorded by mistake. */
export function listUnreversedPayments(payments: Payment[]): Payment[] {
  const reversals = payments.filter((payment) => getPaymentKind(payment) === 'reversal');
  const omittedIds = reversals.flatMap(({ id, reversedPaymentId }) => [id, reversedPaymentId]);
  return payments.filter(({ id }) => !omittedIds.includes(id));
}

/** A reversal corrects a mistake, whereas a refund moves money. A Stripe refund also has a `reversedPaymentId`. */
export function getPaymentKind(payment: Payment): SaleKind {
  if (payment.reversedPaymentId !== null && getPaymentOrigin(payment) !== 'stripe') return 'reversal';
  return payment.amountCents < 0 ? 'refund' : 'payment';
}
