import type { Business } from '../business/business.ts';
import { getInvoicePricing } from '../invoices/invoice.ts';
import { allocateAmount, splitByGstCode, subtractPortions, sumPortions } from '../money/gst-portions.ts';
import type { GstPortion } from '../money/line-item.ts';
import { getPaymentKind, listUnreversedPayments, type InvoiceHistory, type Sale } from './sale.ts';

interface InvoiceEvent extends Pick<Sale, 'kind' | 'sourceId'> {
  instant: string;
  paidCents: number;
  /** What the event takes off the invoice. */
  reduction: GstPortion[];
}

/**
 * Returns an invoice's sales on the cash basis. Each is the change in the running total that has been paid, so part
 * payments add up to the invoice's GST exactly. An overpayment is not a sale, and an adjustment note on an amount
 * already paid reduces sales only when it is refunded.
 */
export function listCashSales(history: InvoiceHistory, business: Business): Sale[] {
  let billed = splitByGstCode(getInvoicePricing(history.invoice, business));
  let counted: GstPortion[] = [];
  let paidCents = 0;

  const sales: Sale[] = [];
  for (const { kind, sourceId, instant, ...event } of listEvents(history, billed)) {
    if (event.reduction.length > 0) billed = subtractPortions(billed, event.reduction);
    paidCents += event.paidCents;
    const nextCounted = allocatePaidAmount(paidCents, billed, counted);
    const portions = counted.length === 0 ? nextCounted : subtractPortions(nextCounted, counted);
    if (portions.length > 0) sales.push({ kind, sourceId, occurredOn: { instant }, portions });
    counted = nextCounted;
  }
  return sales;
}

/** Returns the part of `paidCents` that is a sale, given what is `billed` now and what was `counted` before. */
function allocatePaidAmount(paidCents: number, billed: GstPortion[], counted: GstPortion[]): GstPortion[] {
  const billedCents = sumPortions(billed).totalCents;
  const saleCents = Math.min(paidCents, Math.max(billedCents, sumPortions(counted).totalCents));
  if (saleCents <= 0) return [];
  if (saleCents === billedCents) return billed;
  if (saleCents < billedCents) return allocateAmount(saleCents, billed);

  const credited = subtractPortions(counted, billed);
  const refunded = subtractPortions(credited, allocateAmount(saleCents - billedCents, credited));
  return subtractPortions(counted, refunded);
}

/** Returns the events in time order. Of those at one instant, receipts come first and refunds last. */
function listEvents({ invoice, payments, notes }: InvoiceHistory, issued: GstPortion[]): InvoiceEvent[] {
  const events: InvoiceEvent[] = [];
  for (const payment of listUnreversedPayments(payments)) {
    const { id, receivedAt, amountCents } = payment;
    const kind = getPaymentKind(payment);
    events.push({ kind, sourceId: id, instant: receivedAt, paidCents: amountCents, reduction: [] });
  }
  for (const { id, createdAt, portions } of notes) {
    events.push({ kind: 'adjustment', sourceId: id, instant: createdAt, paidCents: 0, reduction: portions });
  }
  if (invoice.voidedAt !== null) {
    events.push({ kind: 'void', sourceId: invoice.id, instant: invoice.voidedAt, paidCents: 0, reduction: issued });
  }
  return events.sort(
    (left, right) =>
      Date.parse(left.instant) - Date.parse(right.instant) ||
      right.paidCents - left.paidCents ||
      (left.sourceId < right.sourceId ? -1 : 1),
  );
}
