import type { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { insertPayment } from './insert-payment.ts';
import { getOverpaidCents } from './invoice.ts';
import { recordPaymentInputSchema } from './record-payment.ts';

export const recordRefundInputSchema = recordPaymentInputSchema.pick({
  paymentId: true,
  invoiceId: true,
  amountCents: true,
  method: true,
});

/** Records that the owner gave an overpayment back, other than through Stripe. */
export async function recordRefund(
  context: MutationContext,
  { paymentId, invoiceId, amountCents, method }: z.infer<typeof recordRefundInputSchema>,
): Promise<void> {
  const overpaidCents = getOverpaidCents(await context.store.get('invoices', invoiceId));
  if (amountCents > overpaidCents) {
    throw new DomainError('refund_too_large', `amountCents is ${amountCents}; expected at most ${overpaidCents}`);
  }
  await insertPayment(context, {
    id: paymentId,
    invoiceId,
    amountCents: -amountCents,
    method,
    receivedAt: context.createdAt,
    reversedPaymentId: null,
    externalRef: null,
  });
}
