import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { positiveAmountCentsSchema } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { insertPayment } from './insert-payment.ts';
import { paymentSchema } from './invoice.ts';
import { issueInvoice } from './issue-invoice.ts';

export const recordPaymentInputSchema = paymentSchema.pick({ invoiceId: true, method: true, receivedAt: true }).extend({
  paymentId: idSchema,
  amountCents: positiveAmountCentsSchema,
  /** What the user saw, in case this payment issues a draft. Null issues it as it stands, after the user has chosen to. */
  contentHash: z.string().nullable(),
});

/** Records a manual payment. A draft that is paid on the spot is issued first, without being delivered. */
export async function recordPayment(
  context: MutationContext,
  { paymentId, contentHash, ...fields }: z.infer<typeof recordPaymentInputSchema>,
): Promise<void> {
  // Money received for an invoice that is already issued is recorded whatever the phone showed. A void one is refused.
  const { status } = await context.store.get('invoices', fields.invoiceId);
  await issueInvoice(context, { invoiceId: fields.invoiceId, contentHash: status === 'draft' ? contentHash : null });
  await insertPayment(context, { ...fields, id: paymentId, reversedPaymentId: null, externalRef: null });
}
