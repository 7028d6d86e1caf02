import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { createTestContext, insertIssuedInvoice, insertPaymentFor, type TestContext } from '../testing/test-context.ts';
import type { Invoice } from './invoice.ts';
import { recordRefund } from './record-refund.ts';
import { reversePayment } from './reverse-payment.ts';

function refundByTransfer(context: TestContext, { id }: Invoice, amountCents: number): Promise<void> {
  return recordRefund(context, { paymentId: createId(), invoiceId: id, amountCents, method: 'transfer' });
}

test('a refund clears an overpayment and leaves the invoice paid', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertPaymentFor(context, invoice, 12_000);

  await refundByTransfer(context, invoice, 1000);

  expect(await context.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid', paidCents: 11_000 });
});

test('an overpayment cannot be refunded twice', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertPaymentFor(context, invoice, 12_000);
  await refundByTransfer(context, invoice, 1000);

  await expect(refundByTransfer(context, invoice, 1000)).rejects.toMatchObject({ code: 'refund_too_large' });
});

test('a payment cannot be reversed once part of it is refunded', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  const paymentId = await insertPaymentFor(context, invoice, 12_000);
  await refundByTransfer(context, invoice, 1000);

  await expect(reversePayment(context, { paymentId })).rejects.toMatchObject({ code: 'payment_refunded' });
});
