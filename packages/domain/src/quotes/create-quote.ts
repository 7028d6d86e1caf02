import type { z } from 'zod';
import { assertValidContent } from '../documents/document-content.ts';
import { idSchema } from '../fields/id.ts';
import { refreshLeadStatus } from '../leads/refresh-lead-status.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { quoteFieldsSchema } from './quote.ts';

export const createQuoteInputSchema = quoteFieldsSchema.extend({ quoteId: idSchema, leadId: idSchema.optional() });

export async function createQuote(
  context: MutationContext,
  { quoteId, leadId, ...fields }: z.infer<typeof createQuoteInputSchema>,
): Promise<void> {
  await assertValidContent(context, fields);
  // The quote is kept even if another device has deleted its lead.
  const lead = leadId ? await context.store.find('leads', leadId) : null;
  await context.store.insert('quotes', {
    ...fields,
    id: quoteId,
    status: 'draft',
    revision: 1,
    gstRegistered: null,
    number: null,
    publicToken: null,
    issueDate: null,
    jobId: null,
    leadId: lead?.id ?? null,
    acceptedAt: null,
    declinedAt: null,
    createdAt: context.createdAt,
  });
  if (lead) await refreshLeadStatus(context.store, lead.id);
}
