import { reversePayment, voidInvoice, type Invoice } from '@trade-service/domain';
import { buildItem, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildEvent } from '../../../../../dev/fakes/stripe/fake-events.ts';
import { openCheckout, sendCardInvoice } from '../../../../../dev/testing/card-payments.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';

async function listAmounts(owner: TestOwner, { id }: Invoice): Promise<number[]> {
  const payments = await owner.store.list('payments', 'invoiceId', id);
  return payments.map(({ amountCents }) => amountCents).sort((left, right) => right - left);
}

async function listNotifications(owner: TestOwner): Promise<unknown[] | undefined> {
  return (await owner.getAllRows()).notifications;
}

test('a paid session writes a card payment and pays the invoice', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const session = await openCheckout(owner, invoice);

  await stripe.deliverEvent(stripe.paySession(session));

  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid', paidCents: 11_000 });
  expect(await owner.store.list('payments', 'invoiceId', invoice.id)).toMatchObject([
    { method: 'card', amountCents: 11_000, externalRef: session.paymentIntent?.id },
  ]);
});

test('an event delivered twice at once gives one payment and one notification', async ({
  server: { stripe },
  owner,
}) => {
  const invoice = await sendCardInvoice(owner);
  const event = stripe.paySession(await openCheckout(owner, invoice));

  const statuses = await Promise.all([stripe.deliverEvent(event), stripe.deliverEvent(event)]);

  expect(statuses).toEqual([204, 204]);
  expect(await listAmounts(owner, invoice)).toEqual([11_000]);
  expect(await listNotifications(owner)).toMatchObject([{ title: 'Priya Raman paid $110.00', targetId: invoice.id }]);
});

test('a card payment emails the client a receipt', async ({ server: { stripe, inbox }, owner }) => {
  const invoice = await sendCardInvoice(owner, { items: [buildItem({ unitPriceCents: 7000 })] });

  await stripe.deliverEvent(stripe.paySession(await openCheckout(owner, invoice)));

  await expect
    .poll(() => inbox.messages.find(({ text }) => text.includes('Paid: $77.00'))?.subject)
    .toBe('Receipt for INV-0001 from Harbour Plumbing');
});

test('a refund delivered before its payment gives one payment and one reversal', async ({
  server: { stripe },
  owner,
}) => {
  const invoice = await sendCardInvoice(owner);
  const session = await openCheckout(owner, invoice);
  const [paymentEvent, refundEvent] = [stripe.paySession(session), stripe.refundSession(session, 4000)];

  await stripe.deliverEvent(refundEvent);
  await stripe.deliverEvent(paymentEvent);

  expect(await listAmounts(owner, invoice)).toEqual([11_000, -4000]);
});

test('a refund that later fails is reversed', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const session = await openCheckout(owner, invoice);
  await stripe.deliverEvent(stripe.paySession(session));
  const refundEvent = stripe.refundSession(session, 4000);
  await stripe.deliverEvent(refundEvent);
  Object.assign(stripe.refunds.at(-1) ?? {}, { status: 'failed' });

  await stripe.deliverEvent({ ...refundEvent, type: 'refund.failed' });

  expect(await listAmounts(owner, invoice)).toEqual([11_000, 4000, -4000]);
});

test('a bad signature gives no payment', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);

  const status = await stripe.deliverEvent(stripe.paySession(await openCheckout(owner, invoice)), 'whsec_other');

  expect(status).toBe(401);
  expect(await listAmounts(owner, invoice)).toEqual([]);
});

test("another business's account gives no payment", async ({ server: { stripe }, owner, otherOwner }) => {
  const invoice = await sendCardInvoice(owner);
  const otherSession = await openCheckout(otherOwner, await sendCardInvoice(otherOwner));
  const event = stripe.paySession(await openCheckout(owner, invoice));

  const status = await stripe.deliverEvent({ ...event, account: otherSession.accountId });

  expect(status).toBe(204);
  expect(await listAmounts(owner, invoice)).toEqual([]);
});

test('another currency gives no payment', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const session = Object.assign(await openCheckout(owner, invoice), { currency: 'nzd' });

  const status = await stripe.deliverEvent(stripe.paySession(session));

  expect(status).toBe(204);
  expect(await listAmounts(owner, invoice)).toEqual([]);
});

test('a completed but unpaid session gives no payment', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const session = Object.assign(await openCheckout(owner, invoice), { status: 'complete' as const });

  const status = await stripe.deliverEvent(
    buildEvent('checkout.session.completed', session.accountId, stripe.serializeSession(session)),
  );

  expect(status).toBe(204);
  expect(await listAmounts(owner, invoice)).toEqual([]);
});

test('an event from the other mode gives no payment', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);

  await stripe.deliverEvent({ ...stripe.paySession(await openCheckout(owner, invoice)), livemode: true });

  expect(await listAmounts(owner, invoice)).toEqual([]);
});

test('a failure while handling returns 500, and the retry records the payment', async ({
  server: { stripe },
  owner,
}) => {
  const invoice = await sendCardInvoice(owner);
  const event = stripe.paySession(await openCheckout(owner, invoice));
  stripe.isDown = true;
  const failedStatus = await stripe.deliverEvent(event);
  stripe.isDown = false;

  await stripe.deliverEvent(event);

  expect(failedStatus).toBe(500);
  expect(await listAmounts(owner, invoice)).toEqual([11_000]);
});

test('a card payment after a cash payment is recorded and flagged', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const event = stripe.paySession(await openCheckout(owner, invoice));
  await owner.write((context) => insertPaymentFor(context, invoice, 11_000));

  await stripe.deliverEvent(event);

  expect(await listAmounts(owner, invoice)).toEqual([11_000, 11_000]);
  expect(await listNotifications(owner)).toMatchObject([
    { body: 'INV-0001 is overpaid by $110.00. Refund it in Stripe.' },
  ]);
});

test('a card payment after a void is recorded and flagged', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const event = stripe.paySession(await openCheckout(owner, invoice));
  await owner.write((context) => voidInvoice(context, { invoiceId: invoice.id }));

  await stripe.deliverEvent(event);

  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ status: 'void', paidCents: 11_000 });
  expect(await listNotifications(owner)).toMatchObject([{ body: 'INV-0001 is void. Refund it in Stripe.' }]);
});

test('a payment that was under way when Stripe was disconnected is recorded', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  const session = await openCheckout(owner, invoice);
  await owner.request('POST', '/api/stripe/disconnect');

  await stripe.deliverEvent(stripe.paySession(session));

  expect(await listAmounts(owner, invoice)).toEqual([11_000]);
});

test('the owner cannot reverse a payment that was made through Stripe', async ({ server: { stripe }, owner }) => {
  const invoice = await sendCardInvoice(owner);
  await stripe.deliverEvent(stripe.paySession(await openCheckout(owner, invoice)));
  const [payment] = await owner.store.list('payments', 'invoiceId', invoice.id);

  const reversal = owner.write((context) => reversePayment(context, { paymentId: String(payment?.id) }));

  await expect(reversal).rejects.toMatchObject({ code: 'payment_made_in_stripe' });
});
