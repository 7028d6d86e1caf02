import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { insertPayment } from './insert-payment.ts';

export const reversePaymentInputSchema = z.object({ paymentId: idSchema });

/** Cancels a mistaken payment with an opposite one, so that both stay on record. */
export async function reversePayment(
  { store, createdAt }: MutationContext,
  { paymentId }: z.infer<typeof reversePaymentInputSchema>,
): Promise<void> {
  const payment = await store.get('payments', paymentId);
  if (payment.reversedPaymentId !== null) {
    throw new DomainError('payment_not_reversible', `Payment ${paymentId} is itself a reversal`);
  }
  const reversalId = deriveId(paymentId, 'reversal');
  if (await store.find('payments', reversalId)) return;

  await insertPayment(store, {
    ...payment,
    id: reversalId,
    amountCents: -payment.amountCents,
    receivedAt: createdAt,
    reversedPaymentId: paymentId,
  });
}
