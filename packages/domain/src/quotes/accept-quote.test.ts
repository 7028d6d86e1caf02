import { expect, test } from 'vitest';
import { buildItem, createTestContext, insertSentQuote } from '../testing/index.ts';
import { acceptQuote, getQuoteJobId } from './accept-quote.ts';

test('acceptQuote creates a draft job with the same items and no times', async () => {
  const context = await createTestContext();
  const items = [buildItem({ kind: 'material', unitCostCents: 6000 })];
  const { id: quoteId } = await insertSentQuote(context, { items, taxMode: 'inclusive' });

  await acceptQuote(context, { quoteId });

  expect(await context.store.get('jobs', getQuoteJobId(quoteId))).toMatchObject({
    status: 'draft',
    items,
    taxMode: 'inclusive',
    quoteId,
    startAt: null,
  });
});

test('accepting twice gives one job and no error', async () => {
  const context = await createTestContext();
  const { id: quoteId, clientId } = await insertSentQuote(context);
  await acceptQuote(context, { quoteId });

  await acceptQuote(context, { quoteId });

  expect(await context.store.list('jobs', 'clientId', clientId)).toHaveLength(1);
});

test('the job of an untitled quote is named after its first item', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertSentQuote(context, {
    title: '',
    items: [buildItem({ description: 'Clear drain\nWith jetter' })],
  });

  await acceptQuote(context, { quoteId });

  expect(await context.store.get('jobs', getQuoteJobId(quoteId))).toMatchObject({ title: 'Clear drain' });
});

test("a quote can be accepted until the end of its expiry day in the business's time zone", async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertSentQuote(context, { expiresOn: '2027-01-12' });

  await acceptQuote({ ...context, createdAt: '2027-01-12T12:59:59.999Z' }, { quoteId });

  expect(await context.store.get('quotes', quoteId)).toMatchObject({ status: 'accepted' });
});

test('a quote cannot be accepted after its expiry day', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertSentQuote(context, { expiresOn: '2027-01-12' });

  await expect(acceptQuote({ ...context, createdAt: '2027-01-12T13:00:00.000Z' }, { quoteId })).rejects.toMatchObject({
    code: 'quote_expired',
  });
});
