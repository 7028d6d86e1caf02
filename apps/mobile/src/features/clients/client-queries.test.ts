import { buildClientInput, insertClient } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { hasNoClients, listClients } from './client-queries.ts';

test.for([
  ['', ['ana silva', 'Émile O’Brien', 'Zoe 100%']],
  ['emile', ['Émile O’Brien']],
  ["o'brien ÉMILE", ['Émile O’Brien']],
  ['0491 570 157', ['ana silva']],
  ['ana park rd', ['ana silva']],
  ['%', ['Zoe 100%']],
  ['nobody', []],
] as const)('searching clients for %j finds %j', async ([search, expected], { phone }) => {
  await phone.mutate('createClient', buildClientInput({ name: 'Zoe 100%' }));
  await phone.mutate('createClient', buildClientInput({ name: 'Émile O’Brien' }));
  await phone.mutate(
    'createClient',
    buildClientInput({
      name: 'ana silva',
      phone: '0491570157',
      location: { label: '', address: '9 Park Rd', accessNotes: '' },
    }),
  );

  const summaries = await listClients(phone.account.database.reader, { search, isArchived: false, limit: 10 });

  expect(summaries.map(({ client }) => client.name)).toEqual(expected);
});

test('hasNoClients is true for a new business', async ({ phone }) => {
  await phone.sync();

  expect(await hasNoClients(phone.account.database.reader)).toBe(true);
});

test('hasNoClients is false if the only client is archived', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    await context.store.update('clients', await insertClient(context), { isArchived: true });
  });
  await phone.sync();

  expect(await hasNoClients(phone.account.database.reader)).toBe(false);
});

test('hasNoClients is false until the first sync has ended', async ({ phone }) => {
  const { database } = phone.account;

  await database.write((transaction) => transaction.updateTable('syncState').set({ lastSyncedAt: null }).execute());

  expect(await hasNoClients(database.reader)).toBe(false);
});
