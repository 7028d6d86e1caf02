import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { insertPayment } from './insert-payment.ts';
import { getPaymentOrigin, isManagedInXero } from './payment-origin.ts';

export const reversePaymentInputSchema = z.object({ paymentId: idSchema });

/** Cancels a mistaken payment with an opposite one, so that both stay on record. */
export async function reversePayment(
  context: MutationContext,
  { paymentId }: z.infer<typeof reversePaymentInputSchema>,
): Promise<void> {
  const { store, business, createdAt } = context;
  const payment = await store.get('payments', paymentId);
  if (payment.reversedPaymentId !== null) {
    throw new DomainError('payment_not_reversible', `Payment ${paymentId} is itself a reversal`);
  }
  if (getPaymentOrigin(payment) === 'stripe') {
    throw new DomainError('payment_made_in_stripe', `Payment ${paymentId} has an externalRef from Stripe`);
  }
  if (isManagedInXero(payment, await store.find('xeroConnections', business.id))) {
    throw new DomainError('payment_made_in_xero', `Payment ${paymentId} is from the connected Xero organisation`);
  }
  const reversalId = deriveId(paymentId, 'reversal');
  if (await store.find('payments', reversalId)) return;
  const { paidCents } = await store.get('invoices', payment.invoiceId);
  if (payment.amountCents > 0 && payment.amountCents > paidCents) {
    throw new DomainError('payment_refunded', `Payment ${paymentId} exceeds its invoice's paidCents ${paidCents}`);
  }

  await insertPayment(context, {
    ...payment,
    id: reversalId,
    amountCents: -payment.amountCents,
    receivedAt: createdAt,
    reversedPaymentId: paymentId,
  });
}
