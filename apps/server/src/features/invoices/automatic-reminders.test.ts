import { randomUUID } from 'node:crypto';
import { recordCardCharge, toInstant, updateBusiness, type Invoice } from '@trade-service/domain';
import { insertDraftInvoice, insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test, type TestServer } from '../../../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { enqueueReminders, sendDueReminders } from './automatic-reminders.ts';

/** Sends an invoice that is due on Tuesday 19 January. */
async function sendInvoice(owner: TestOwner, { hasAutomaticReminders = true } = {}): Promise<Invoice> {
  await owner.write((context) => updateBusiness(context, { changes: { hasAutomaticReminders } }));
  const invoice = await owner.write(insertDraftInvoice);
  await owner.send('invoices', invoice);
  return invoice;
}

async function runReminders(server: TestServer, owner: TestOwner, date: string, time = '10:05'): Promise<void> {
  server.time.now = toInstant(date, time, 'Australia/Sydney');
  await sendDueReminders(server.dependencies, owner);
}

async function countReminders(owner: TestOwner, { id }: Invoice): Promise<number> {
  return (await owner.store.list('deliveries', 'documentId', id)).filter(({ purpose }) => purpose === 'reminder')
    .length;
}

function sendManually(owner: TestOwner, { id }: Invoice, purpose: string): Promise<Response> {
  return owner.request('POST', `/api/invoices/${id}/follow-up`, {
    deliveryId: randomUUID(),
    purpose,
    destination: EMAIL_DESTINATION,
  });
}

test('the hourly task reminds the client of the balance 3 days after the due date', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  await owner.write((context) => insertPaymentFor(context, invoice, 4000));
  server.time.now = toInstant('2027-01-22', '09:05', 'Australia/Sydney');

  await enqueueReminders(server.dependencies);

  await expect
    .poll(() => server.inbox.messages.at(-1)?.text)
    .toContain('$70.00 is still owing on Tax Invoice INV-0001');
});

test('each of the three reminders is sent once', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  const counts: number[] = [];

  for (const date of [
    '2027-01-21',
    '2027-01-22',
    '2027-01-22',
    '2027-01-28',
    '2027-01-29',
    '2027-02-12',
    '2027-03-30',
  ]) {
    await runReminders(server, owner, date);
    counts.push(await countReminders(owner, invoice));
  }

  expect(counts).toEqual([0, 1, 1, 1, 2, 3, 3]);
});

test.for([
  ['2027-01-22', '08:59'],
  ['2027-01-22', '17:00'],
  ['2027-01-23', '10:00'],
] as const)('no reminder is sent on %s at %s', async ([date, time], { server, owner }) => {
  const invoice = await sendInvoice(owner);

  await runReminders(server, owner, date, time);

  expect(await countReminders(owner, invoice)).toBe(0);
});

test('no reminder is sent until the owner turns them on', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner, { hasAutomaticReminders: false });

  await runReminders(server, owner, '2027-01-22');

  expect(await countReminders(owner, invoice)).toBe(0);
});

test('no reminder is sent for an invoice that was voided in Xero', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  const record = { recordKind: 'invoice', recordId: invoice.id, recordName: 'INV-0001' } as const;
  await owner.write(({ store, createdAt }) =>
    store.insert('xeroProblems', {
      ...record,
      id: invoice.id,
      cause: { code: 'voided_in_xero' },
      isDismissed: false,
      createdAt,
    }),
  );

  await runReminders(server, owner, '2027-01-22');

  expect(await countReminders(owner, invoice)).toBe(0);
});

test('no reminder follows payment', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  await owner.write((context) => insertPaymentFor(context, invoice, 11_000));

  await runReminders(server, owner, '2027-01-22');

  expect(await countReminders(owner, invoice)).toBe(0);
});

test('no reminder follows a card refund', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  const refunds = [{ reference: 're_1', amountCents: 11_000, createdAt: server.time.now, hasFailed: false }];
  await owner.write((context) =>
    recordCardCharge(context, invoice.id, { reference: 'pi_1', amountCents: 11_000, paidAt: server.time.now, refunds }),
  );

  await runReminders(server, owner, '2027-01-22');

  expect(await countReminders(owner, invoice)).toBe(0);
});

test('no reminder is sent for an invoice that the client never received', async ({ server, owner }) => {
  await sendInvoice(owner);
  const undeliveredInvoice = await owner.write(insertIssuedInvoice);

  await runReminders(server, owner, '2027-01-22');

  expect(await countReminders(owner, undeliveredInvoice)).toBe(0);
});

test('an automatic reminder does not closely follow one sent manually', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  server.time.now = toInstant('2027-01-21', '12:00', 'Australia/Sydney');
  await sendManually(owner, invoice, 'reminder');

  await runReminders(server, owner, '2027-01-22');

  expect(await countReminders(owner, invoice)).toBe(1);
});

test('a manual reminder is refused once the invoice is paid', async ({ owner }) => {
  const invoice = await sendInvoice(owner);
  await owner.write((context) => insertPaymentFor(context, invoice, 11_000));

  expect(await (await sendManually(owner, invoice, 'reminder')).json()).toMatchObject({ code: 'invoice_settled' });
});

test('a receipt states what was paid and what is left', async ({ server, owner }) => {
  const invoice = await sendInvoice(owner);
  await owner.write((context) => insertPaymentFor(context, invoice, 4000));

  await sendManually(owner, invoice, 'receipt');

  expect(server.inbox.messages.at(-1)?.text).toContain('Invoice total: $110.00\nPaid: $40.00\nBalance: $70.00');
});
