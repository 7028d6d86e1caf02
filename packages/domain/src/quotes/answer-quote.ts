import { getDisplayTitle } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { formatMoney } from '../money/format-money.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { notifyOwner } from '../notifications/notify-owner.ts';
import { acceptQuote } from './accept-quote.ts';
import { declineQuote } from './decline-quote.ts';
import { assertQuoteNotAccepted, assertQuoteNotExpired, getQuotePricing } from './quote.ts';

export interface AnswerQuoteInput {
  quoteId: string;
  /** The revision that the client's page showed. */
  revision: number;
  answer: 'accept' | 'decline';
}

/** Records the client's answer from the public page. */
export async function answerQuote(
  context: MutationContext,
  { quoteId, revision, answer }: AnswerQuoteInput,
): Promise<void> {
  const quote = await context.store.get('quotes', quoteId);
  assertQuoteNotAccepted(quote);
  if (quote.status === 'declined') throw new DomainError('quote_declined', `Quote ${quoteId} has status declined`);
  assertQuoteNotExpired(quote, getMutationDate(context));
  if (revision !== quote.revision) {
    throw new DomainError('quote_revised', `revision is ${revision}; expected ${quote.revision}`);
  }

  if (answer === 'accept') await acceptQuote(context, { quoteId });
  else await declineQuote(context, { quoteId });

  const client = await context.store.get('clients', quote.clientId);
  const { totalCents } = calculateTotals(getQuotePricing(quote, context.business));
  await notifyOwner(context, {
    kind: answer === 'accept' ? 'quote_accepted' : 'quote_declined',
    title: `${client.name} ${answer === 'accept' ? 'accepted' : 'declined'} your quote`,
    body: `${getDisplayTitle(quote)}, ${formatMoney(totalCents)}`,
    targetTable: 'quotes',
    targetId: quoteId,
  });
}
