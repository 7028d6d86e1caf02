import { z } from 'zod';
import { unlinkExtraItems } from '../extra-items/link-extra-items.ts';
import { idSchema } from '../fields/id.ts';
import { unlinkVisits } from '../jobs/visit-billing.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertInvoiceIsDraft } from './invoice.ts';

export const deleteInvoiceInputSchema = z.object({ invoiceId: idSchema });

export async function deleteInvoice(
  { store }: MutationContext,
  { invoiceId }: z.infer<typeof deleteInvoiceInputSchema>,
): Promise<void> {
  const invoice = await store.find('invoices', invoiceId);
  if (!invoice) return;
  assertInvoiceIsDraft(invoice);
  await unlinkVisits(store, invoiceId);
  await unlinkExtraItems(store, invoiceId);
  await store.delete('invoices', invoiceId);
}
