import { buildItem } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { listSavedItems } from './price-book-queries.ts';
import { saveToPriceBook } from './save-to-price-book.ts';

test('saving a description that the price book has updates that item', async ({ phone: { account } }) => {
  await saveToPriceBook(account, buildItem({ description: 'Call-out', unitPriceCents: 15_000 }), 'exclusive');

  await saveToPriceBook(account, buildItem({ description: 'call-out', unitPriceCents: 16_000 }), 'exclusive');

  const savedItems = await listSavedItems(account.database.reader, { search: '', limit: 10 });
  expect(savedItems).toMatchObject([{ unitPriceCents: 16_000 }]);
});
