import { getPaymentOrigin, type Payment } from '@trade-service/domain';
import { sortBy, sumBy } from 'es-toolkit';
import type { InvoiceState } from './invoice-state.ts';

/**
 * Returns the payments and refunds that Xero should have, oldest first. Xero has no negative payment, so one that is
 * wholly reversed is left out along with its reversals. A Stripe refund stands if a credit note can account for it.
 */
export function listStandingPayments({ payments, notes }: Pick<InvoiceState, 'payments' | 'notes'>): Payment[] {
  function isCancelled(payment: Payment): boolean {
    if (notes.length > 0 && payment.amountCents > 0 && getPaymentOrigin(payment) === 'stripe') return false;
    const reversals = payments.filter((other) => other.reversedPaymentId === payment.id && !isCancelled(other));
    return payment.amountCents + sumBy(reversals, ({ amountCents }) => amountCents) === 0;
  }

  const cancelledIds = new Set(payments.filter(isCancelled).map(({ id }) => id));
  const standingPayments = payments.filter(
    ({ id, reversedPaymentId }) => !cancelledIds.has(id) && !cancelledIds.has(reversedPaymentId ?? ''),
  );
  return sortBy(standingPayments, ['receivedAt', 'id']);
}
