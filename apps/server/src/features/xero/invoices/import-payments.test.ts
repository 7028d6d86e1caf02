import { addMinutes, type Invoice } from '@trade-service/domain';
import { insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import type { XeroDriver } from '../../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../../dev/testing/xero-test.ts';
import { syncXeroIfDue } from '../schedule-syncs.ts';

/** Issues INV-0001 for $110.00, and syncs. */
async function syncInvoice(xero: XeroDriver): Promise<Invoice> {
  const invoice = await xero.owner.write(insertIssuedInvoice);
  await xero.sync();
  return invoice;
}

/** Records and syncs $50.00 here on 12 January, then records it in Xero on `xeroDate`, and syncs. */
async function recordOnBothSides(xero: XeroDriver, xeroDate = '2027-01-14'): Promise<Invoice> {
  const invoice = await syncInvoice(xero);
  await xero.owner.write((context) => insertPaymentFor(context, invoice, 5000));
  await xero.sync();
  xero.organisation.reconcilePayment('INV-0001', { Amount: 50, Date: xeroDate });
  await xero.sync();
  return invoice;
}

async function getPaidCents({ owner }: XeroDriver, { id }: Invoice): Promise<number> {
  return (await owner.store.get('invoices', id)).paidCents;
}

test('an invoice reconciled in Xero is paid here at the next poll', async ({ xero, owner, server }) => {
  const invoice = await syncInvoice(xero);
  xero.organisation.reconcilePayment('INV-0001', { Amount: 110, Date: '2027-01-11' });
  server.time.now = addMinutes(server.time.now, 15);

  await syncXeroIfDue(server.dependencies, owner);

  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid' });
  expect(await owner.store.list('payments', 'invoiceId', invoice.id)).toMatchObject([
    { amountCents: 11_000, method: 'transfer', receivedAt: '2027-01-11T01:00:00.000Z' },
  ]);
});

test('payments on several pages of results all come back', async ({ xero, owner }) => {
  const invoices = [];
  while (invoices.length < 5) invoices.push(await owner.write(insertIssuedInvoice));
  await xero.sync();
  xero.organisation.maxPageSize = 2;
  for (const { number } of invoices)
    xero.organisation.reconcilePayment(String(number), { Amount: 110, Date: '2027-01-12' });

  await xero.sync();

  expect(await Promise.all(invoices.map((invoice) => getPaidCents(xero, invoice)))).toEqual(range(5).map(() => 11_000));
});

test('our own payment never comes back, even with its reference edited', async ({ xero, owner }) => {
  const invoice = await syncInvoice(xero);
  await owner.write((context) => insertPaymentFor(context, invoice, 5000));
  await xero.sync();
  xero.organisation.payments.forEach((payment) => (payment.Reference = 'Edited'));

  await xero.sync();

  expect(await getPaidCents(xero, invoice)).toBe(5000);
  expect(await xero.listCauses()).toEqual([]);
});

test('an imported payment is neither sent back nor imported again', async ({ xero }) => {
  const invoice = await syncInvoice(xero);
  xero.organisation.reconcilePayment('INV-0001', { Amount: 50, Date: '2027-01-12' });

  await xero.sync();
  await xero.sync();

  expect(await getPaidCents(xero, invoice)).toBe(5000);
  expect(xero.organisation.payments).toHaveLength(1);
});

test('a payment removed in Xero is reversed here', async ({ xero, owner }) => {
  const invoice = await syncInvoice(xero);
  const payment = xero.organisation.reconcilePayment('INV-0001', { Amount: 110, Date: '2027-01-12' });
  await xero.sync();
  payment.IsReconciled = false;
  xero.organisation.deletePayment(payment.PaymentID);

  await xero.sync();
  await xero.sync();

  const payments = await owner.store.list('payments', 'invoiceId', invoice.id);
  expect(payments.map(({ amountCents }) => amountCents).sort()).toEqual([-11_000, 11_000]);
});

test("the owner can't reverse an imported payment while connected", async ({ xero, owner }) => {
  const invoice = await syncInvoice(xero);
  xero.organisation.reconcilePayment('INV-0001', { Amount: 110, Date: '2027-01-12' });
  await xero.sync();
  const [payment] = await owner.store.list('payments', 'invoiceId', invoice.id);

  const results = await owner.push(owner.buildMutation('reversePayment', { paymentId: payment?.id ?? '' }));

  expect(results).toMatchObject([{ rejection: { code: 'payment_made_in_xero' } }]);
});

test('a payment recorded on both sides counts once until the owner answers', async ({ xero }) => {
  const invoice = await recordOnBothSides(xero);

  expect(await getPaidCents(xero, invoice)).toBe(5000);
  expect(await xero.listCauses()).toMatchObject([
    { code: 'possible_duplicate', amountCents: 5000, localDate: '2027-01-12', xeroDate: '2027-01-14' },
  ]);
});

test('answering that it is the same payment keeps only the reconciled one in Xero', async ({ xero }) => {
  const invoice = await recordOnBothSides(xero);

  await xero.resolve('same_payment');
  await xero.sync();

  expect(await getPaidCents(xero, invoice)).toBe(5000);
  expect(xero.organisation.listPayments()).toMatchObject([{ Amount: 50, IsReconciled: true }]);
  expect(await xero.listCauses()).toEqual([]);
});

test('answering that they are two payments counts both on both sides', async ({ xero }) => {
  const invoice = await recordOnBothSides(xero);

  await xero.resolve('separate_payments');
  await xero.sync();

  expect(await getPaidCents(xero, invoice)).toBe(10_000);
  expect(xero.organisation.invoices).toMatchObject([{ AmountDue: 10 }]);
  expect(await xero.listCauses()).toEqual([]);
});

test('equal payments 8 days apart both count, with no question', async ({ xero }) => {
  const invoice = await recordOnBothSides(xero, '2027-01-20');

  expect(await getPaidCents(xero, invoice)).toBe(10_000);
  expect(await xero.listCauses()).toEqual([]);
});

test("a phone's late copy of an imported payment is not sent, and counts once", async ({ xero, owner }) => {
  const invoice = await syncInvoice(xero);
  xero.organisation.reconcilePayment('INV-0001', { Amount: 50, Date: '2027-01-12' });
  await xero.sync();
  await owner.write((context) => insertPaymentFor(context, invoice, 5000));

  await xero.sync();

  expect(await getPaidCents(xero, invoice)).toBe(5000);
  expect(xero.organisation.payments).toHaveLength(1);
  expect(await xero.listCauses()).toMatchObject([{ code: 'possible_duplicate' }]);
});
