import type { Business } from '../business/business.ts';
import { getInvoicePricing, type Payment } from '../invoices/invoice.ts';
import { splitByGstCode, subtractPortions } from '../money/gst-portions.ts';
import type { MonthResolver } from './month-resolver.ts';
import { getMonth } from './report-period.ts';
import { listUnreversedPayments, type InvoiceHistory, type Sale } from './sale.ts';

/**
 * Returns an invoice's sales on the accrual basis: all of it in the month of its issue or first payment, whichever is
 * earlier, less each adjustment note on its own date. A void in a later month is a reduction in that month, because the
 * earlier month may already be on a lodged BAS.
 */
export function listAccrualSales(
  { invoice, payments, notes }: InvoiceHistory,
  business: Business,
  resolveMonth: MonthResolver,
): Sale[] {
  const { id: sourceId, issueDate, voidedAt } = invoice;
  if (issueDate === null) return [];
  const portions = splitByGstCode(getInvoicePricing(invoice, business));
  const firstPaidAt = findFirstPaidAt(payments);
  const isPrepaid = firstPaidAt !== undefined && resolveMonth(firstPaidAt) < getMonth(issueDate);
  const sale: Sale = isPrepaid
    ? { kind: 'prepayment', sourceId, occurredOn: { instant: firstPaidAt }, portions }
    : { kind: 'invoice', sourceId, occurredOn: { date: issueDate }, portions };

  if (voidedAt !== null) {
    if (!isPrepaid && resolveMonth(voidedAt) <= getMonth(issueDate)) return [];
    return [
      sale,
      { kind: 'void', sourceId, occurredOn: { instant: voidedAt }, portions: subtractPortions([], portions) },
    ];
  }
  const adjustments = notes.map((note): Sale => ({
    kind: 'adjustment',
    sourceId: note.id,
    occurredOn: { date: note.issueDate },
    portions: subtractPortions([], note.portions),
  }));
  return [sale, ...adjustments];
}

function findFirstPaidAt(payments: Payment[]): string | undefined {
  return listUnreversedPayments(payments)
    .filter(({ amountCents }) => amountCents > 0)
    .map(({ receivedAt }) => receivedAt)
    .sort()[0];
}
