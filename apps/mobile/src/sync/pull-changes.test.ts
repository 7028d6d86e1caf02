import { randomUUID } from 'node:crypto';
import { buildClientInput, insertClient, insertDraftQuote } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../dev/testing/test-owner.ts';
import { loseRequest, TestPhone } from '../../../../dev/testing/test-phone.ts';

/** Writes 2,400 rows in transactions of 400, which takes two pages. */
async function insertTwoPages(owner: TestOwner): Promise<void> {
  for (let batch = 0; batch < 6; batch += 1) {
    await owner.write(async (context) => {
      for (let count = 0; count < 200; count += 1) await insertClient(context);
    });
  }
}

test('a first sync of several pages brings every row', async ({ owner }) => {
  await insertTwoPages(owner);

  const phone = await TestPhone.create(owner);

  expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
});

test('an interrupted pull shows nothing until it resumes and finishes', async ({ owner, phone }) => {
  await insertTwoPages(owner);
  phone.nextFetches = [fetch, loseRequest];
  await expect(phone.sync()).rejects.toMatchObject({ code: 'server_unavailable' });
  const clientsWhileInterrupted = (await phone.getAllRows()).clients;
  await phone.restart();

  await phone.sync();

  expect(clientsWhileInterrupted).toEqual([]);
  expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
});

test('a row that was deleted and inserted again is present', async ({ owner, phone }) => {
  const quote = await owner.write(insertDraftQuote);
  await owner.write(({ store }) => store.delete('quotes', quote.id));
  await owner.write(({ store }) => store.insert('quotes', quote));

  await phone.sync();

  expect(await phone.store.find('quotes', quote.id)).toEqual(quote);
});

test('a new epoch replaces the confirmed rows and keeps unsent edits', async ({ server, owner, phone }) => {
  const { database } = server.dependencies;
  const lostQuote = await owner.write(insertDraftQuote);
  await phone.sync();
  const client = buildClientInput();
  await phone.mutate('createClient', client);
  await database.deleteFrom('quotes').where('id', '=', lostQuote.id).execute();
  await database.updateTable('businesses').set({ epoch: randomUUID() }).where('id', '=', owner.businessId).execute();

  await phone.sync();

  expect(await phone.store.find('quotes', lostQuote.id)).toBeNull();
  expect(await phone.store.find('clients', client.clientId)).not.toBeNull();
});
