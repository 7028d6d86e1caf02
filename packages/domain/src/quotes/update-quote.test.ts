import { expect, test } from 'vitest';
import { hashItems } from '../documents/content-hash.ts';
import { buildItem, createTestContext, insertClient, insertDraftQuote, insertSentQuote } from '../testing/index.ts';
import { acceptQuote } from './accept-quote.ts';
import { updateQuote } from './update-quote.ts';

test('editing a sent quote raises its revision', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertSentQuote(context);

  await updateQuote(context, { quoteId, changes: { notes: 'Parts included' }, baseItemsHash: null });

  expect(await context.store.get('quotes', quoteId)).toMatchObject({ notes: 'Parts included', revision: 2 });
});

test('editing a draft keeps its revision', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertDraftQuote(context);

  await updateQuote(context, { quoteId, changes: { notes: 'Parts included' }, baseItemsHash: null });

  expect(await context.store.get('quotes', quoteId)).toMatchObject({ revision: 1 });
});

test('updateQuote refuses items based on a list that has changed', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertDraftQuote(context);
  const baseItemsHash = hashItems([buildItem({ qty: 9 })]);

  await expect(updateQuote(context, { quoteId, changes: { items: [] }, baseItemsHash })).rejects.toMatchObject({
    code: 'stale_items',
  });
});

test('updateQuote changes another field although the items have changed', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertDraftQuote(context);

  await updateQuote(context, { quoteId, changes: { title: 'New title' }, baseItemsHash: hashItems([]) });

  expect(await context.store.get('quotes', quoteId)).toMatchObject({ title: 'New title' });
});

test('a sent quote cannot move to another client', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertSentQuote(context);
  const changes = { clientId: await insertClient(context), locationId: null };

  await expect(updateQuote(context, { quoteId, changes, baseItemsHash: null })).rejects.toMatchObject({
    code: 'quote_already_sent',
  });
});

test("updateQuote refuses another client's location", async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertDraftQuote(context);
  const changes = { clientId: await insertClient(context) };

  await expect(updateQuote(context, { quoteId, changes, baseItemsHash: null })).rejects.toMatchObject({
    code: 'location_of_other_client',
  });
});

test('an accepted quote cannot be edited', async () => {
  const context = await createTestContext();
  const { id: quoteId } = await insertSentQuote(context);
  await acceptQuote(context, { quoteId });

  await expect(updateQuote(context, { quoteId, changes: { title: 'x' }, baseItemsHash: null })).rejects.toMatchObject({
    code: 'quote_already_accepted',
  });
});
