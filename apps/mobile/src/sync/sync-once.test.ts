import { randomUUID } from 'node:crypto';
import { answerQuote, deleteClient, DomainError, hashContent, hashItems } from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildItem,
  insertClient,
  insertDraftInvoice,
  insertDraftQuote,
  insertSentQuote,
  TEST_NOW,
} from '@trade-service/domain/testing';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import { loseRequest, loseResponse } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';
import { MAX_FAILURE_COUNT } from './sync-once.ts';

const createFixedFetch =
  (status: number, body: string): Fetch =>
  () =>
    Promise.resolve(new Response(body, { status }));

test('an edit made offline survives a restart and reaches the server', async ({ owner, phone }) => {
  const client = buildClientInput();
  await phone.mutate('createClient', client);
  await phone.restart();

  await phone.sync();

  expect(await owner.store.get('clients', client.clientId)).toMatchObject({ name: 'Priya Raman' });
  expect(await phone.listOutbox()).toEqual([]);
});

test('an edit that the phone refuses is neither applied nor queued', async ({ phone }) => {
  const quoteId = randomUUID();

  const edit = phone.mutate('createQuote', { ...buildContent(randomUUID()), quoteId, expiresOn: '2027-02-11' });

  await expect(edit).rejects.toMatchObject({ code: 'not_found' });
  expect(await phone.listOutbox()).toEqual([]);
});

test.for([
  { name: 'a lost request', fetch: loseRequest },
  { name: 'a lost response', fetch: loseResponse },
  { name: 'a 401', fetch: createFixedFetch(401, '{"code":"unauthenticated","message":""}') },
  { name: 'a 429', fetch: createFixedFetch(429, 'Too many requests') },
  { name: 'a 502', fetch: createFixedFetch(502, '<h1>Bad gateway</h1>') },
  { name: "a captive portal's page", fetch: createFixedFetch(200, '<h1>Log in to Wi-Fi</h1>') },
])('$name removes nothing from the outbox', async ({ fetch }, { phone }) => {
  await phone.mutate('createClient', buildClientInput());
  phone.nextFetches = [fetch];

  await expect(phone.sync()).rejects.toThrow(DomainError);

  expect(await phone.listOutbox()).toMatchObject([{ name: 'createClient' }]);
});

test('edits to different fields on two phones both stay', async ({ owner, phone, otherPhone }) => {
  const clientId = await owner.write(insertClient);
  await Promise.all([phone.sync(), otherPhone.sync()]);
  await phone.mutate('updateClient', { clientId, changes: { name: 'Priya Shah' } });
  await otherPhone.mutate('updateClient', { clientId, changes: { notes: 'Has a dog' } });

  await otherPhone.sync();
  await phone.sync();

  expect(await phone.store.get('clients', clientId)).toMatchObject({ name: 'Priya Shah', notes: 'Has a dog' });
});

test('an edit made during a pull is replayed over it', async ({ owner, phone }) => {
  const clientId = await owner.write(insertClient);
  phone.nextFetches = [
    async (url, options) => {
      const response = await fetch(url, options);
      await phone.mutate('updateBusiness', { changes: { name: 'Bay Plumbing' } });
      return response;
    },
  ];

  await phone.sync();

  expect(await phone.store.find('clients', clientId)).not.toBeNull();
  expect(await phone.store.get('businesses', owner.businessId)).toMatchObject({ name: 'Bay Plumbing' });
});

test('a rejected edit is reverted, and its input is kept', async ({ owner, phone }) => {
  const clientId = await owner.write(insertClient);
  await phone.sync();
  await phone.mutate('updateClient', { clientId, changes: { notes: 'Typed offline' } });
  await owner.write((context) => deleteClient(context, { clientId }));

  await phone.sync();

  expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
  expect(await phone.listIssues()).toMatchObject([
    { errorCode: 'not_found', input: JSON.stringify({ clientId, changes: { notes: 'Typed offline' } }) },
  ]);
});

test("a run of offline item edits does not overwrite another phone's items", async ({ owner, phone, otherPhone }) => {
  const { id: quoteId, items } = await owner.write(insertDraftQuote);
  await Promise.all([phone.sync(), otherPhone.sync()]);
  const [firstItems, secondItems, otherItems] = [
    [buildItem({ qty: 2 })],
    [buildItem({ qty: 3 })],
    [buildItem({ qty: 9 })],
  ];
  await phone.mutate('updateQuote', { quoteId, changes: { items: firstItems }, baseItemsHash: hashItems(items) });
  await phone.mutate('updateQuote', { quoteId, changes: { items: secondItems }, baseItemsHash: hashItems(firstItems) });
  await otherPhone.mutate('updateQuote', { quoteId, changes: { items: otherItems }, baseItemsHash: hashItems(items) });

  await otherPhone.sync();
  await phone.sync();

  expect(await owner.store.get('quotes', quoteId)).toMatchObject({ items: otherItems });
});

test('the owner accepting offline while the client accepts online gives one job and no issue', async ({
  owner,
  phone,
}) => {
  const { id: quoteId, clientId } = await owner.write(insertSentQuote);
  await phone.sync();
  await phone.mutate('acceptQuote', { quoteId });
  await owner.write((context) => answerQuote(context, { quoteId, revision: 1, answer: 'accept' }));

  await phone.sync();

  expect(await phone.store.list('jobs', 'clientId', clientId)).toHaveLength(1);
  expect(await phone.listIssues()).toEqual([]);
});

test('an invoice paid on the spot offline gets its number when it syncs', async ({ owner, phone }) => {
  const invoice = await owner.write(insertDraftInvoice);
  await phone.sync();
  const payment = { paymentId: randomUUID(), invoiceId: invoice.id, amountCents: 11_000, receivedAt: TEST_NOW };
  await phone.mutate('recordPayment', { ...payment, method: 'cash', contentHash: hashContent(invoice, true) });

  await phone.sync();

  expect(await phone.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid', number: 'INV-0001' });
});

test('an outbox beyond the count and size of one request is pushed in batches', async ({ owner, phone }) => {
  for (let count = 0; count < 210; count += 1)
    await phone.mutate('createClient', buildClientInput({ notes: '王'.repeat(count < 100 ? 10_000 : 0) }));

  await phone.sync();

  expect((await owner.getAllRows()).clients).toHaveLength(210);
});

test('a mutation that keeps failing moves to Sync issues and unblocks the rest', async ({ server, owner, phone }) => {
  await sql`alter table clients add check (name <> 'Fails in PostgreSQL')`.execute(server.dependencies.database);
  await phone.mutate('createClient', buildClientInput({ name: 'Fails in PostgreSQL' }));
  await phone.mutate('createClient', buildClientInput({ name: 'Queued behind it' }));
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) await expect(phone.sync()).rejects.toThrow(DomainError);

  await phone.sync();

  expect(await phone.listIssues()).toMatchObject([{ errorCode: 'internal_error' }]);
  expect((await phone.getAllRows()).clients).toEqual((await owner.getAllRows()).clients);
  expect((await owner.getAllRows()).clients).toMatchObject([{ name: 'Queued behind it' }]);
});
