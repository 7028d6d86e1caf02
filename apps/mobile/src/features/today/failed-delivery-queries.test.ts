import { randomUUID } from 'node:crypto';
import { addMinutes, buildBlankEntry, type Delivery, type MutationContext } from '@trade-service/domain';
import {
  buildFormField,
  insertIssuedInvoice,
  insertJobWithForm,
  insertPaymentFor,
  insertSentQuote,
  insertVisit,
  TEST_NOW,
  TEST_TIMES,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { listFailedBookings, listFailedDocuments, listFailedReports } from './failed-delivery-queries.ts';

function insertFailedDelivery(
  { store }: MutationContext,
  fields: Pick<Delivery, 'documentTable' | 'documentId'> & Partial<Delivery>,
): Promise<void> {
  return store.insert('deliveries', {
    id: randomUUID(),
    purpose: 'document',
    channel: 'email',
    recipient: 'priya@example.com',
    status: 'failed',
    failureCode: 'not_delivered',
    createdAt: TEST_NOW,
    ...fields,
  });
}

async function listFailedNumbers(phone: TestPhone, today = '2027-01-12'): Promise<(string | null)[]> {
  await phone.sync();
  const documents = await listFailedDocuments(phone.account.database.reader, today);
  return documents.map(({ number }) => number);
}

async function listFailedVisitIds(phone: TestPhone, earliestStartAt = TEST_NOW): Promise<string[]> {
  await phone.sync();
  const bookings = await listFailedBookings(phone.account.database.reader, earliestStartAt);
  return bookings.map(({ summary }) => summary.visit.id);
}

/** Returns the id of the visit. */
async function insertVisitWithFailure(context: MutationContext, purpose: Delivery['purpose']): Promise<string> {
  const { id } = await insertVisit(context);
  await insertFailedDelivery(context, { documentTable: 'visits', documentId: id, purpose });
  return id;
}

test('a failed delivery is listed until its invoice is paid', async ({ owner, phone }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await owner.write((context) => insertFailedDelivery(context, { documentTable: 'invoices', documentId: invoice.id }));
  const unpaidNumbers = await listFailedNumbers(phone);

  await owner.write((context) => insertPaymentFor(context, invoice, 11_000));

  expect(unpaidNumbers).toEqual([invoice.number]);
  expect(await listFailedNumbers(phone)).toEqual([]);
});

test('a failed delivery is listed until its quote expires', async ({ owner, phone }) => {
  const quote = await owner.write((context) => insertSentQuote(context, { expiresOn: '2027-02-11' }));
  await owner.write((context) => insertFailedDelivery(context, { documentTable: 'quotes', documentId: quote.id }));

  expect(await listFailedNumbers(phone, '2027-02-11')).toEqual([quote.number]);
  expect(await listFailedNumbers(phone, '2027-02-12')).toEqual([]);
});

test('a later delivery replaces a failed one', async ({ owner, phone }) => {
  const document = { documentTable: 'invoices', documentId: (await owner.write(insertIssuedInvoice)).id } as const;
  await owner.write(async (context) => {
    await insertFailedDelivery(context, document);
    const retry = { status: 'sent', failureCode: null, createdAt: addMinutes(TEST_NOW, 1) } as const;
    await insertFailedDelivery(context, { ...document, ...retry });
  });

  expect(await listFailedNumbers(phone)).toEqual([]);
});

test("a report's failed email is listed only while it is recent", async ({ owner, phone }) => {
  await owner.write(async (context) => {
    const entry = buildBlankEntry(await insertJobWithForm(context, [buildFormField('text')], 'Pool report'));
    await context.store.insert('formEntries', entry);
    await insertFailedDelivery(context, { documentTable: 'formEntries', documentId: entry.id });
  });
  await phone.sync();
  const { reader } = phone.account.database;

  expect(await listFailedReports(reader, TEST_NOW)).toMatchObject([{ entry: { name: 'Pool report' } }]);
  expect(await listFailedReports(reader, addMinutes(TEST_NOW, 1))).toEqual([]);
});

test('a failed confirmation is listed until its visit is in the past', async ({ owner, phone }) => {
  const visitId = await owner.write((context) => insertVisitWithFailure(context, 'booking'));

  expect(await listFailedVisitIds(phone, TEST_TIMES.startAt)).toEqual([visitId]);
  expect(await listFailedVisitIds(phone, TEST_TIMES.endAt)).toEqual([]);
});

test('a failed confirmation is not listed once the client has accepted', async ({ owner, phone }) => {
  const visitId = await owner.write((context) => insertVisitWithFailure(context, 'booking'));

  await owner.write(({ store }) => store.update('visits', visitId, { bookingStatus: 'accepted' }));

  expect(await listFailedVisitIds(phone)).toEqual([]);
});

test('a failed cancellation is listed while its visit is skipped', async ({ owner, phone }) => {
  const visitId = await owner.write((context) => insertVisitWithFailure(context, 'cancellation'));

  await owner.write(({ store }) => store.update('visits', visitId, { state: 'skipped' }));

  expect(await listFailedVisitIds(phone)).toEqual([visitId]);
});

test('a failed cancellation of a planned visit is not listed', async ({ owner, phone }) => {
  await owner.write((context) => insertVisitWithFailure(context, 'cancellation'));

  expect(await listFailedVisitIds(phone)).toEqual([]);
});

test('a failed On My Way notice is not listed', async ({ owner, phone }) => {
  await owner.write((context) => insertVisitWithFailure(context, 'on_my_way'));

  expect(await listFailedVisitIds(phone)).toEqual([]);
});
