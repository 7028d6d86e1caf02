import { z } from 'zod';
import { assertItemsUnchanged, baseItemsHashSchema } from '../documents/content-hash.ts';
import { assertValidContent } from '../documents/document-content.ts';
import { copyLinesToExtraItems } from '../extra-items/draft-lines.ts';
import { idSchema } from '../fields/id.ts';
import { copyCostsToJob } from '../margins/copy-costs-to-job.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertInvoiceIsDraft, invoiceFieldsSchema } from './invoice.ts';

export const updateInvoiceInputSchema = z.object({
  invoiceId: idSchema,
  changes: invoiceFieldsSchema.partial(),
  baseItemsHash: baseItemsHashSchema,
});

export async function updateInvoice(
  context: MutationContext,
  { invoiceId, changes, baseItemsHash }: z.infer<typeof updateInvoiceInputSchema>,
): Promise<void> {
  const invoice = await context.store.get('invoices', invoiceId);
  assertInvoiceIsDraft(invoice);
  if (changes.items) assertItemsUnchanged(invoice.items, baseItemsHash);
  await assertValidContent(context, { ...invoice, ...changes });
  await context.store.update('invoices', invoiceId, changes);
  if (changes.items) await copyCostsToJob(context.store, invoice, changes.items);
  await copyLinesToExtraItems(context, { ...invoice, ...changes });
}
