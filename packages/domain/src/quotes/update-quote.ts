import { z } from 'zod';
import { assertItemsUnchanged, baseItemsHashSchema } from '../documents/content-hash.ts';
import { assertHasItems, assertValidContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertQuoteNotAccepted, quoteFieldsSchema } from './quote.ts';

export const updateQuoteInputSchema = z.object({
  quoteId: idSchema,
  changes: quoteFieldsSchema.partial(),
  baseItemsHash: baseItemsHashSchema,
});

export async function updateQuote(
  context: MutationContext,
  { quoteId, changes, baseItemsHash }: z.infer<typeof updateQuoteInputSchema>,
): Promise<void> {
  const { store, business } = context;
  const quote = await store.get('quotes', quoteId);
  const updated = { ...quote, ...changes };
  assertQuoteNotAccepted(quote);
  if (changes.items) assertItemsUnchanged(quote.items, baseItemsHash);
  await assertValidContent(context, updated);

  if (quote.status === 'draft') return store.update('quotes', quoteId, changes);

  // The first client holds the link, and would see the second client's name and address.
  if (updated.clientId !== quote.clientId) {
    throw new DomainError('quote_already_sent', `Quote ${quoteId} has status ${quote.status}; clientId cannot change`);
  }
  assertHasItems(updated);
  await store.update('quotes', quoteId, {
    ...changes,
    revision: quote.revision + 1,
    gstRegistered: business.gstRegistered,
  });
}
