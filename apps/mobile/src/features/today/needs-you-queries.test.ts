import { randomUUID } from 'node:crypto';
import { addMinutes, type Delivery, type MutationContext } from '@trade-service/domain';
import { insertIssuedInvoice, insertPaymentFor, insertSentQuote, TEST_NOW } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { getNeedsYou } from './needs-you-queries.ts';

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
  const { failedDeliveries } = await getNeedsYou(phone.account.database.reader, {
    today,
    timezone: 'Australia/Sydney',
  });
  return failedDeliveries.map(({ number }) => number);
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
