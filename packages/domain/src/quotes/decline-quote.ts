import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { refreshLeadStatus } from '../leads/refresh-lead-status.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertQuoteNotAccepted } from './quote.ts';

export const declineQuoteInputSchema = z.object({ quoteId: idSchema });

/** Declines a sent quote. Does nothing if the client or another phone declined it first. */
export async function declineQuote(
  { store, createdAt }: MutationContext,
  { quoteId }: z.infer<typeof declineQuoteInputSchema>,
): Promise<void> {
  const quote = await store.get('quotes', quoteId);
  if (quote.status === 'declined') return;
  assertQuoteNotAccepted(quote);
  if (quote.status === 'draft') {
    throw new DomainError('quote_not_sent', `Quote ${quoteId} has status draft; expected sent`);
  }
  await store.update('quotes', quoteId, { status: 'declined', declinedAt: createdAt });
  await refreshLeadStatus(store, quote.leadId);
}
