import { expect, test } from 'vitest';
import { hashContent } from '../documents/content-hash.ts';
import { createTestContext, insertSentQuote } from '../testing/index.ts';
import { answerQuote } from './answer-quote.ts';
import { issueQuote } from './issue-quote.ts';
import { getQuotePricing } from './quote.ts';

test('issueQuote refuses an expiry date that the user did not see', async () => {
  const context = await createTestContext();
  const quote = await insertSentQuote(context);
  const contentHash = hashContent({ ...quote, expiresOn: '2027-06-30' }, true);

  await expect(issueQuote(context, { quoteId: quote.id, contentHash })).rejects.toMatchObject({
    code: 'stale_document',
  });
});

test('sending a declined quote again reopens it under the same number', async () => {
  const context = await createTestContext();
  const quote = await insertSentQuote(context);
  await answerQuote(context, { quoteId: quote.id, revision: 1, answer: 'decline' });

  await issueQuote(context, { quoteId: quote.id, contentHash: hashContent(quote, true) });

  expect(await context.store.get('quotes', quote.id)).toMatchObject({
    status: 'sent',
    number: 'Q-0001',
    publicToken: quote.publicToken,
  });
});

test('a sent quote keeps its price when the business registers for GST', async () => {
  const context = await createTestContext({ business: { gstRegistered: false } });
  const quote = await insertSentQuote(context);

  expect(getQuotePricing(quote, { ...context.business, gstRegistered: true }).gstRegistered).toBe(false);
});

test('a quote with a past expiry date cannot be sent', async () => {
  await expect(insertSentQuote(await createTestContext(), { expiresOn: '2027-01-11' })).rejects.toMatchObject({
    code: 'quote_expired',
  });
});
