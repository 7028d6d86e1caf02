import type { z } from 'zod';
import { assertValidContent } from '../documents/document-content.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { quoteFieldsSchema } from './quote.ts';

export const createQuoteInputSchema = quoteFieldsSchema.extend({ quoteId: idSchema });

export async function createQuote(
  context: MutationContext,
  { quoteId, ...fields }: z.infer<typeof createQuoteInputSchema>,
): Promise<void> {
  await assertValidContent(context, fields);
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
    leadId: null,
    acceptedAt: null,
    declinedAt: null,
    createdAt: context.createdAt,
  });
}
