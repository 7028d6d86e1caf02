import { randomUUID } from 'node:crypto';
import { buildClientInput, insertSentQuote, TEST_NOW } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';

test('twenty concurrent copies of a mutation apply once', async ({ owner }) => {
  const { id: quoteId } = await owner.write(insertSentQuote);
  const mutation = owner.buildMutation('updateQuote', { quoteId, changes: { title: 'Changed' }, baseItemsHash: null });

  const results = await Promise.all(range(20).map(() => owner.push(mutation)));

  expect(results.flat()).toEqual(range(20).map(() => ({ id: mutation.id, rejection: null })));
  expect(await owner.store.get('quotes', quoteId)).toMatchObject({ revision: 2 });
});

test('a rejection blocks nothing after it', async ({ owner }) => {
  const results = await owner.push(
    owner.buildMutation('updateClient', { clientId: randomUUID(), changes: { name: 'Nobody' } }),
    owner.buildMutation('createClient', buildClientInput()),
  );

  expect(results).toMatchObject([{ rejection: { code: 'not_found' } }, { rejection: null }]);
});

test('a repeated mutation keeps its rejection although it would now succeed', async ({ owner }) => {
  const client = buildClientInput();
  const update = owner.buildMutation('updateClient', { clientId: client.clientId, changes: { name: 'Changed' } });
  await owner.push(update, owner.buildMutation('createClient', client));

  expect(await owner.push(update)).toMatchObject([{ rejection: { code: 'not_found' } }]);
});

test('a name that PostgreSQL cannot store is rejected, not failed', async ({ owner }) => {
  expect(await owner.push({ id: randomUUID(), name: 'a\0\ud83d', input: {}, createdAt: TEST_NOW })).toMatchObject([
    { rejection: { code: 'unknown_mutation' } },
  ]);
});

test.for([
  ['2027-01-05T01:00:00.000Z', '2027-01-05T01:00:00.000Z'],
  ['2031-01-01T00:00:00.000Z', TEST_NOW],
  ['1970-01-01T00:00:00.000Z', TEST_NOW],
] as const)('a phone time of %s is stored as %s', async ([createdAt, expected], { owner }) => {
  const client = buildClientInput();

  await owner.push({ ...owner.buildMutation('createClient', client), createdAt });

  expect(await owner.store.get('clients', client.clientId)).toMatchObject({ createdAt: expected });
});

test('a push of 101 mutations is refused', async ({ owner }) => {
  const mutations = range(101).map(() => owner.buildMutation('createClient', buildClientInput()));

  expect((await owner.request('POST', '/api/sync/push', { mutations })).status).toBe(400);
});
