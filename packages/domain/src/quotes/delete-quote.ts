import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { refreshLeadStatus } from '../leads/refresh-lead-status.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertQuoteNotAccepted } from './quote.ts';

export const deleteQuoteInputSchema = z.object({ quoteId: idSchema });

export async function deleteQuote(
  { store }: MutationContext,
  { quoteId }: z.infer<typeof deleteQuoteInputSchema>,
): Promise<void> {
  const quote = await store.find('quotes', quoteId);
  if (!quote) return;
  assertQuoteNotAccepted(quote);
  if (quote.status !== 'draft') {
    throw new DomainError('quote_already_sent', `Quote ${quoteId} has status ${quote.status}; expected draft`);
  }
  await store.delete('quotes', quoteId);

  // A lead that the owner has marked won or lost keeps that status.
  const lead = quote.leadId === null ? null : await store.get('leads', quote.leadId);
  if (lead?.status === 'quoted') await refreshLeadStatus(store, lead.id);
}
