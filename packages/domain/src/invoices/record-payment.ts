import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { amountCentsSchema } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { insertPayment } from './insert-payment.ts';
import { paymentSchema } from './invoice.ts';
import { issueInvoice } from './issue-invoice.ts';

export const recordPaymentInputSchema = paymentSchema.pick({ invoiceId: true, method: true, receivedAt: true }).extend({
  paymentId: idSchema,
  amountCents: amountCentsSchema.positive('Enter an amount above $0.'),
  contentHash: z.string(),
});

/** Records a manual payment. A draft that is paid on the spot is issued first, without being delivered. */
export async function recordPayment(
  context: MutationContext,
  { paymentId, contentHash, ...fields }: z.infer<typeof recordPaymentInputSchema>,
): Promise<void> {
  await issueInvoice(context, { invoiceId: fields.invoiceId, contentHash });
  await insertPayment(context.store, { ...fields, id: paymentId, reversedPaymentId: null });
}
