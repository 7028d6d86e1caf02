import { expect, test } from 'vitest';
import { createTestContext, insertDraftInvoice, insertIssuedInvoice, insertPaymentFor } from '../testing/index.ts';
import { getInvoiceDisplayStatus } from './invoice.ts';
import { reversePayment } from './reverse-payment.ts';

test.each([
  [10_999, 'partially_paid'],
  [11_000, 'paid'],
  [11_001, 'paid'],
])('a payment of %i cents on $110.00 gives status %s', async (paidCents, status) => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);

  await insertPaymentFor(context, invoice, paidCents);

  expect(await context.store.get('invoices', invoice.id)).toMatchObject({ paidCents, status });
});

test('a draft that is paid on the phone is issued without a number', async () => {
  const context = { ...(await createTestContext()), server: null };
  const invoice = await insertDraftInvoice(context);

  await insertPaymentFor(context, invoice, 11_000);

  expect(await context.store.get('invoices', invoice.id)).toMatchObject({
    status: 'paid',
    number: null,
    publicToken: null,
  });
});

test.each([
  ['2027-01-19', 'partially_paid'],
  ['2027-01-20', 'overdue'],
])('on %s, a part-paid invoice due on the 19th shows as %s', async (today, expected) => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertPaymentFor(context, invoice, 5000);

  expect(getInvoiceDisplayStatus(await context.store.get('invoices', invoice.id), today)).toBe(expected);
});

test('reversing a payment twice subtracts it once', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  const paymentId = await insertPaymentFor(context, invoice, 11_000);

  await reversePayment(context, { paymentId });
  await reversePayment(context, { paymentId });

  expect(await context.store.get('invoices', invoice.id)).toMatchObject({ status: 'sent', paidCents: 0 });
});
