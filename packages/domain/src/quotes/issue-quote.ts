import { assertContentUnchanged } from '../documents/content-hash.ts';
import { assertHasItems } from '../documents/document-content.ts';
import { allocateNumberAndToken } from '../documents/document-number.ts';
import { refreshLeadStatus } from '../leads/refresh-lead-status.ts';
import { assertValidTotals } from '../money/calculate-totals.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { assertQuoteNotExpired, getQuotePricing } from './quote.ts';

/** Prepares a quote for delivery. It is numbered once; sending a declined quote reopens it. */
export async function issueQuote(
  context: MutationContext,
  { quoteId, contentHash }: { quoteId: string; contentHash: string },
): Promise<void> {
  const { store, business } = context;
  const today = getMutationDate(context);
  const quote = await store.get('quotes', quoteId);
  const pricing = getQuotePricing(quote, business);
  assertContentUnchanged(quote, pricing.gstRegistered, contentHash);
  assertHasItems(quote);
  assertValidTotals(pricing);

  if (quote.status !== 'accepted') {
    assertQuoteNotExpired(quote, today);
    await store.update('quotes', quoteId, { status: 'sent', gstRegistered: pricing.gstRegistered });
    if (quote.status !== 'sent') await refreshLeadStatus(store, quote.leadId);
  }
  if (quote.number === null) {
    await store.update('quotes', quoteId, { ...(await allocateNumberAndToken(context, 'quotes')), issueDate: today });
  }
}
