import { voidInvoice } from '@trade-service/domain';
import { buildItem, insertAdjustmentNote, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { openCheckout, sendCardInvoice, submitPayForm } from '../../../../../dev/testing/card-payments.ts';
import { readPageText } from '../../../../../dev/testing/read-page-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';

test('Pay charges the current balance in AUD', async ({ owner }) => {
  const invoice = await sendCardInvoice(owner);
  await owner.write((context) => insertPaymentFor(context, invoice, 4000));
  await owner.write((context) => insertAdjustmentNote(context, invoice, 1100));

  expect(await openCheckout(owner, invoice)).toMatchObject({ amountCents: 5900, currency: 'aud' });
});

test('two Pay requests at once share one session', async ({ owner }) => {
  const invoice = await sendCardInvoice(owner);

  const [firstSession, secondSession] = await Promise.all([openCheckout(owner, invoice), openCheckout(owner, invoice)]);

  expect(firstSession.id).toBe(secondSession.id);
});

test('Pay after a part payment replaces the open session', async ({ owner }) => {
  const invoice = await sendCardInvoice(owner);
  const firstSession = await openCheckout(owner, invoice);
  await owner.write((context) => insertPaymentFor(context, invoice, 4000));

  const secondSession = await openCheckout(owner, invoice);

  expect([firstSession.status, secondSession.amountCents]).toEqual(['expired', 7000]);
});

test('voiding expires the open session', async ({ owner }) => {
  const invoice = await sendCardInvoice(owner);
  const session = await openCheckout(owner, invoice);

  await owner.write((context) => voidInvoice(context, { invoiceId: invoice.id }));

  await expect.poll(() => session.status).toBe('expired');
});

test('Pay records a paid session whose webhook is late, and charges nothing more', async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);
  server.stripe.paySession(await openCheckout(owner, invoice));

  const location = await submitPayForm(owner, invoice);

  expect(location).toMatch(/^\/i\//);
  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid', paidCents: 11_000 });
});

test('Pay redirects to result=unavailable while Stripe is down', async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);
  server.stripe.isDown = true;

  expect(await submitPayForm(owner, invoice)).toBe(`/i/${invoice.publicToken}?result=unavailable`);
});

test('Pay works after an attempt that failed while Stripe was down', async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);
  server.stripe.isDown = true;
  await submitPayForm(owner, invoice);
  server.stripe.isDown = false;

  expect(await openCheckout(owner, invoice)).toMatchObject({ status: 'open' });
});

test.for([
  [49, false],
  [50, true],
  [99_999_999, true],
  [100_000_000, false],
] as const)('a balance of %i cents offers Pay by card: %s', async ([unitPriceCents, expected], { server, owner }) => {
  const invoice = await sendCardInvoice(owner, { items: [buildItem({ unitPriceCents, gstCode: 'FREE' })] });

  expect((await readPageText(server.url, invoice)).includes('Pay by card')).toBe(expected);
});

test('an invoice sent without a payment link cannot be paid by card', async ({ owner }) => {
  const invoice = await sendCardInvoice(owner, { shouldAddPaymentLink: false });

  expect(await submitPayForm(owner, invoice)).toBe(`/i/${invoice.publicToken}?result=unavailable`);
});

test('the page offers no other way to pay while a payment is being confirmed', async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);

  expect(await readPageText(server.url, invoice, '?result=paid')).not.toContain('Other ways to pay');
});

test('the page hides Pay by card while a payment is being confirmed', async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);

  const text = await readPageText(server.url, invoice, '?result=paid');

  expect(text).toContain('confirming your payment');
  expect(text).not.toContain('Pay by card');
});
