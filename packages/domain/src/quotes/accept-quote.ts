import { z } from 'zod';
import { assertHasItems, getDisplayTitle } from '../documents/document-content.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import { attachDefaultForms } from '../forms/choose-job-forms.ts';
import { buildDraftJob } from '../jobs/job.ts';
import { refreshLeadStatus } from '../leads/refresh-lead-status.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { assertQuoteNotExpired, getQuotePricing } from './quote.ts';

export const acceptQuoteInputSchema = z.object({ quoteId: idSchema });

/** Accepts a quote and creates its draft job. Does nothing if the client or another phone accepted it first. */
export async function acceptQuote(
  context: MutationContext,
  { quoteId }: z.infer<typeof acceptQuoteInputSchema>,
): Promise<void> {
  const { store, business, createdAt } = context;
  const quote = await store.get('quotes', quoteId);
  if (quote.status === 'accepted') return;
  assertQuoteNotExpired(quote, getMutationDate(context));
  assertHasItems(quote);

  const jobId = getQuoteJobId(quoteId);
  const content = { ...quote, title: getDisplayTitle(quote) };
  await store.insert('jobs', { ...buildDraftJob(jobId, content, createdAt), quoteId, leadId: quote.leadId });
  await attachDefaultForms(context, jobId);
  await store.update('quotes', quoteId, {
    status: 'accepted',
    acceptedAt: createdAt,
    jobId,
    gstRegistered: getQuotePricing(quote, business).gstRegistered,
  });
  await refreshLeadStatus(store, quote.leadId);
}

export function getQuoteJobId(quoteId: string): string {
  return deriveId(quoteId, 'job');
}
