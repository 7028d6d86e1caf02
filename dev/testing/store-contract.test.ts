import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createSqliteStore } from '../../apps/mobile/src/database/sqlite-store.ts';
import { test as serverTest } from './server-test.ts';
import type { MutationContext } from '@trade-service/domain';
import {
  buildItem,
  createTestContext,
  insertClient,
  insertDraftQuote,
  insertIssuedInvoice,
  TEST_NOW,
} from '@trade-service/domain/testing';

type RunInStore = (callback: (context: MutationContext) => Promise<void>) => Promise<void>;

describe.each(['memory', 'sqlite', 'postgres'] as const)('the %s store', (storeName) => {
  const test = serverTest.extend<{ run: RunInStore }>({
    run: async ({ owner, phone }, provide) => {
      const business = await owner.store.get('businesses', owner.businessId);
      const runners: Record<typeof storeName, RunInStore> = {
        memory: async (callback) => callback(await createTestContext()),
        postgres: (callback) => owner.write(callback),
        sqlite: (callback) =>
          phone.account.database.write((transaction) =>
            callback({ store: createSqliteStore(transaction, new Set()), business, createdAt: TEST_NOW, server: null }),
          ),
      };
      await provide(runners[storeName]);
    },
  });

  test('returns dates, instants, large integers and JSON as they were written', ({ run }) =>
    run(async (context) => {
      const invoice = await insertIssuedInvoice(context);
      const row = {
        ...invoice,
        id: randomUUID(),
        number: '0042',
        publicToken: null,
        title: '["not", "json"]',
        dueDate: '2027-01-31',
        createdAt: '2027-01-11T22:00:00.120Z',
        paidCents: 3_000_000_000,
        items: [buildItem({ description: `O'Brien "王" \\ 🔧`, qty: 0.125, unitCostCents: 0 })],
      };

      await context.store.insert('invoices', row);

      expect(await context.store.get('invoices', row.id)).toEqual(row);
    }));

  test('updates the given fields only', ({ run }) =>
    run(async (context) => {
      const quote = await insertDraftQuote(context);

      await context.store.update('quotes', quote.id, { items: [], locationId: null });

      expect(await context.store.get('quotes', quote.id)).toEqual({ ...quote, items: [], locationId: null });
    }));

  test('lists the matching rows in id order', ({ run }) =>
    run(async (context) => {
      const clientId = await insertClient(context);
      const quoteIds = [];
      for (let index = 0; index < 5; index += 1) quoteIds.push((await insertDraftQuote(context, { clientId })).id);
      await insertDraftQuote(context);

      const quotes = await context.store.list('quotes', 'clientId', clientId);

      expect(quotes.map(({ id }) => id)).toEqual(quoteIds.sort());
    }));

  test('refuses a duplicate id', ({ run }) =>
    run(async (context) => {
      const quote = await insertDraftQuote(context);

      await expect(context.store.insert('quotes', quote)).rejects.toMatchObject({ code: 'duplicate_id' });
    }));

  test('refuses to update a deleted row', ({ run }) =>
    run(async (context) => {
      const quote = await insertDraftQuote(context);
      await context.store.delete('quotes', quote.id);

      await expect(context.store.update('quotes', quote.id, { title: 'x' })).rejects.toMatchObject({
        code: 'not_found',
      });
    }));

  test('inserts the id of a deleted row', ({ run }) =>
    run(async (context) => {
      const quote = await insertDraftQuote(context);
      await context.store.delete('quotes', quote.id);

      await context.store.insert('quotes', quote);

      expect(await context.store.find('quotes', quote.id)).toEqual(quote);
    }));

  test('deletes a missing row without an error', ({ run }) =>
    run(async ({ store }) => {
      await expect(store.delete('quotes', randomUUID())).resolves.toBeUndefined();
    }));
});
