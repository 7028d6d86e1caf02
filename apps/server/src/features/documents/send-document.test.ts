import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sendResponseSchema, updateBusiness, type Delivery } from '@trade-service/domain';
import { insertDraftInvoice, insertDraftQuote, TEST_NOW } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { REFUSED_MOBILE } from '../../../../../dev/fakes/server/fake-sms-sender.ts';
import { getAttachedPdf, readPdfText } from '../../../../../dev/testing/read-pdf-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { SMS_DESTINATION } from '../../../../../dev/testing/test-owner.ts';
import { expireDelivery } from './finish-delivery.ts';

function buildDelivery(overrides: Partial<Delivery>): Delivery {
  return {
    ...SMS_DESTINATION,
    id: randomUUID(),
    documentTable: 'quotes',
    purpose: 'document',
    documentId: randomUUID(),
    status: 'sent',
    failureCode: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

test('an emailed invoice has text, HTML, the link and the PDF', async ({ server, owner }) => {
  const invoice = await owner.write(insertDraftInvoice);

  await owner.send('invoices', invoice);

  const { publicToken } = await owner.store.get('invoices', invoice.id);
  const linkMatcher: unknown = expect.stringContaining(`${server.url}/i/${publicToken}`);
  expect(server.inbox.messages).toMatchObject([
    {
      to: 'priya@example.com',
      from: '"Harbour Plumbing" <documents@example.com>',
      replyTo: 'hello@example.com',
      subject: 'Tax Invoice INV-0001 from Harbour Plumbing',
      text: linkMatcher,
      html: linkMatcher,
      attachments: [{ filename: 'Tax Invoice INV-0001.pdf', contentType: 'application/pdf' }],
    },
  ]);
});

test('a quote by SMS names the business and has the link', async ({ server, owner }) => {
  const quote = await owner.write(insertDraftQuote);

  await owner.send('quotes', quote, { destination: SMS_DESTINATION });

  const { publicToken } = await owner.store.get('quotes', quote.id);
  expect(server.inbox.messages).toMatchObject([
    {
      to: '+61491570156',
      text: `Harbour Plumbing sent you Quote Q-0001 for $110.00.\n${server.url}/q/${publicToken}\nQuestions? Call 0491 570 006`,
    },
  ]);
});

test('twenty concurrent sends give twenty consecutive numbers', async ({ owner }) => {
  const invoices = await Promise.all(range(20).map(() => owner.write(insertDraftInvoice)));

  const responses = await Promise.all(invoices.map((invoice) => owner.send('invoices', invoice)));

  const numbers = await Promise.all(
    responses.map(async (response) => sendResponseSchema.parse(await response.json()).number),
  );
  expect(numbers.sort()).toEqual(range(1, 21).map((index) => `INV-${String(index).padStart(4, '0')}`));
});

test('a retried send keeps its number and delivers once', async ({ server, owner }) => {
  const invoice = await owner.write(insertDraftInvoice);
  const deliveryId = randomUUID();

  const responses = await Promise.all(range(5).map(() => owner.send('invoices', invoice, { deliveryId })));

  for (const response of responses) expect(await response.json()).toMatchObject({ number: 'INV-0001' });
  expect(server.inbox.messages).toHaveLength(1);
});

test('a failed delivery keeps its number and can be sent again', async ({ server, owner }) => {
  const invoice = await owner.write(insertDraftInvoice);
  server.inbox.isDown = true;
  const failedResponse = await owner.send('invoices', invoice);
  server.inbox.isDown = false;

  const response = await owner.send('invoices', invoice);

  expect(await failedResponse.json()).toEqual({ number: 'INV-0001', status: 'failed', failureCode: 'delivery_failed' });
  expect(await response.json()).toEqual({ number: 'INV-0001', status: 'sent', failureCode: null });
});

test.for([
  [{ channel: 'email', recipient: 'bounce@example.com' }, 'recipient_refused'],
  [{ channel: 'email', recipient: 'policy@example.com' }, 'delivery_failed'],
  [{ channel: 'sms', recipient: REFUSED_MOBILE }, 'recipient_refused'],
] as const)('a send to %j fails with %s', async ([destination, failureCode], { owner }) => {
  const response = await owner.send('quotes', await owner.write(insertDraftQuote), { destination });

  expect(await response.json()).toMatchObject({ status: 'failed', failureCode });
});

test('a refused send uses no number', async ({ owner }) => {
  const invoice = await owner.write(insertDraftInvoice);
  const staleResponse = await owner.send('invoices', { ...invoice, title: 'An older title' });

  const response = await owner.send('invoices', invoice);

  expect(await staleResponse.json()).toMatchObject({ code: 'stale_document' });
  expect(await response.json()).toMatchObject({ number: 'INV-0001' });
});

test('an SMS to a landline gets a 400 that names the field', async ({ owner }) => {
  const response = await owner.send('quotes', await owner.write(insertDraftQuote), {
    destination: { channel: 'sms', recipient: '02 5550 1234' },
  });

  expect(await response.json()).toEqual({
    code: 'invalid_input',
    message: 'body/destination/recipient Enter an Australian mobile number.',
  });
});

test("the 201st SMS of the business's day is refused", async ({ owner }) => {
  const quote = await owner.write(insertDraftQuote);
  await owner.write(async ({ store }) => {
    await store.insert('deliveries', buildDelivery({ createdAt: '2027-01-11T12:59:59.999Z' }));
    for (let count = 0; count < 199; count += 1)
      await store.insert('deliveries', buildDelivery({ createdAt: '2027-01-11T13:00:00.000Z' }));
  });

  const lastAllowed = await owner.send('quotes', quote, { destination: SMS_DESTINATION });
  const firstRefused = await owner.send('quotes', quote, { destination: SMS_DESTINATION });

  expect([lastAllowed.status, firstRefused.status]).toEqual([200, 429]);
});

test('a missing PDF is rendered again from the frozen data', async ({ server, owner }) => {
  const invoice = await owner.write(insertDraftInvoice);
  await owner.send('invoices', invoice);
  await owner.write((context) => updateBusiness(context, { changes: { name: 'Bay Plumbing', gstRegistered: false } }));
  await rm(join(server.storageDirectory, owner.businessId, 'invoices', `${invoice.id}-INV-0001.pdf`));

  const response = await owner.request('GET', `/api/invoices/${invoice.id}/pdf`);

  const emailedPdf = getAttachedPdf(server.inbox.messages[0]);
  expect(await readPdfText(await response.arrayBuffer())).toBe(await readPdfText(emailedPdf));
});

test.for([
  ['sending', 'failed'],
  ['sent', 'sent'],
] as const)('expireDelivery turns %s into %s', async ([status, expected], { server, owner }) => {
  const delivery = buildDelivery({ status });
  await owner.write(({ store }) => store.insert('deliveries', delivery));

  await expireDelivery(server.dependencies, {
    name: 'expireDelivery',
    businessId: owner.businessId,
    deliveryId: delivery.id,
  });

  expect(await owner.store.get('deliveries', delivery.id)).toMatchObject({ status: expected });
});
