import { randomUUID } from 'node:crypto';
import { recordCardCharge, runMutation, type CardCharge, type Invoice } from '@trade-service/domain';
import { insertAdjustmentNote, insertIssuedInvoice, insertPaymentFor, TEST_NOW } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import type { XeroDriver } from '../../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../../dev/testing/xero-test.ts';

/** Issues an invoice for $110.00 with a cash payment, and syncs. */
async function syncPaidInvoice(
  xero: XeroDriver,
  amountCents = 11_000,
): Promise<{ invoice: Invoice; paymentId: string }> {
  const invoice = await xero.owner.write(insertIssuedInvoice);
  const paymentId = await xero.owner.write((context) => insertPaymentFor(context, invoice, amountCents));
  await xero.sync();
  return { invoice, paymentId };
}

/** Records a Stripe charge of $110.00 with `refunds`, and syncs. */
async function syncCharge(xero: XeroDriver, invoice: Invoice, refunds: Partial<CardCharge['refunds'][number]>[]) {
  const charge: CardCharge = {
    reference: 'pi_1',
    amountCents: 11_000,
    paidAt: TEST_NOW,
    refunds: refunds.map((refund) => ({
      reference: 're_1',
      amountCents: 3300,
      createdAt: TEST_NOW,
      hasFailed: false,
      ...refund,
    })),
  };
  await xero.owner.write((context) => recordCardCharge(context, invoice.id, charge));
  await xero.sync();
}

test("a payment goes to its method's account, on the business's date", async ({ xero }) => {
  const AccountID = xero.organisation.accounts[0]?.AccountID ?? '';
  const { settings } = await xero.getConnection();
  await xero.setUp({ paymentAccountIds: { card: '', transfer: '', ...settings?.paymentAccountIds, cash: AccountID } });

  await syncPaidInvoice(xero);

  expect(xero.organisation.payments).toMatchObject([{ Amount: 110, Date: '2027-01-12', Account: { AccountID } }]);
});

test('a reversed payment is deleted in Xero', async ({ xero, owner }) => {
  const { paymentId } = await syncPaidInvoice(xero);
  await owner.write((context) => runMutation(context, 'reversePayment', { paymentId }));

  await xero.sync();

  expect(xero.organisation).toMatchObject({ payments: [{ Status: 'DELETED' }], invoices: [{ AmountDue: 110 }] });
  expect(await xero.listCauses()).toEqual([]);
});

test('a payment is removed before its invoice is voided', async ({ xero, owner }) => {
  const { invoice, paymentId } = await syncPaidInvoice(xero);
  await owner.write(async (context) => {
    await runMutation(context, 'reversePayment', { paymentId });
    await runMutation(context, 'voidInvoice', { invoiceId: invoice.id });
  });

  await xero.sync();

  expect(xero.organisation.invoices).toMatchObject([{ Status: 'VOIDED' }]);
});

test('the reversal of a reconciled payment is reported', async ({ xero, owner }) => {
  const { paymentId } = await syncPaidInvoice(xero);
  xero.organisation.payments.forEach((payment) => (payment.IsReconciled = true));
  await owner.write((context) => runMutation(context, 'reversePayment', { paymentId }));

  await xero.sync();

  expect(await xero.listCauses()).toMatchObject([{ code: 'reconciled' }]);
});

test('a payment removed in Xero is sent again only on Retry', async ({ xero }) => {
  const { organisation } = xero;
  await syncPaidInvoice(xero);
  organisation.deletePayment(organisation.payments[0]?.PaymentID ?? '');
  await xero.sync();
  await xero.sync();
  const causes = await xero.listCauses();

  await xero.resolve('retry');

  expect(causes).toMatchObject([{ code: 'payment_removed', amountCents: 11_000 }]);
  expect(organisation.payments).toMatchObject([{ Status: 'DELETED' }, { Status: 'AUTHORISED' }]);
});

test('an overpayment pays the invoice, and reports the rest', async ({ xero }) => {
  await syncPaidInvoice(xero, 15_000);

  expect(xero.organisation.payments).toMatchObject([{ Amount: 110 }]);
  expect(await xero.listCauses()).toEqual([{ code: 'overpaid', amountCents: 4000 }]);
});

test('refunding an overpayment ends its problem, and sends nothing', async ({ xero, owner }) => {
  const { invoice } = await syncPaidInvoice(xero, 15_000);
  const refund = { paymentId: randomUUID(), invoiceId: invoice.id, amountCents: 4000, method: 'cash' as const };
  await owner.write((context) => runMutation(context, 'recordRefund', refund));

  await xero.sync();

  expect(xero.organisation.payments).toMatchObject([{ Amount: 110 }]);
  expect(await xero.listCauses()).toEqual([]);
});

test('an adjustment note becomes a credit note that comes off the invoice', async ({ xero, owner }) => {
  await owner.write(async (context) => insertAdjustmentNote(context, await insertIssuedInvoice(context), 2500));

  await xero.sync();

  expect(xero.organisation).toMatchObject({
    creditNotes: [{ CreditNoteNumber: 'ADJ-0001', Total: 25, TotalTax: 2.27, RemainingCredit: 0 }],
    invoices: [{ AmountDue: 85 }],
  });
  expect(await xero.listCauses()).toEqual([]);
});

test('a part refund with no adjustment note asks for one', async ({ xero, owner }) => {
  await syncCharge(xero, await owner.write(insertIssuedInvoice), [{ amountCents: 3300 }]);

  expect(await xero.listCauses()).toEqual([{ code: 'refund_needs_note', amountCents: 3300 }]);
});

test('a part refund is paid from its credit note, and leaves the payment as it was', async ({ xero, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await syncCharge(xero, invoice, [{ amountCents: 3300 }]);
  await owner.write((context) => insertAdjustmentNote(context, invoice, 3300));

  await xero.sync();
  await xero.sync();

  const { creditNotes, payments } = xero.organisation;
  expect(payments).toMatchObject([
    { Amount: 110, Status: 'AUTHORISED' },
    { Amount: 33, CreditNote: { CreditNoteID: creditNotes[0]?.CreditNoteID } },
  ]);
  expect(await xero.listCauses()).toEqual([]);
});

test('a refund that later fails is deleted in Xero', async ({ xero, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await owner.write((context) => insertAdjustmentNote(context, invoice, 3300));
  await syncCharge(xero, invoice, [{ hasFailed: false }]);

  await syncCharge(xero, invoice, [{ hasFailed: true }]);

  expect(xero.organisation.listPayments()).toMatchObject([{ Amount: 110 }]);
  expect(xero.organisation.creditNotes).toMatchObject([{ RemainingCredit: 33 }]);
});

test('a full refund with no adjustment note reopens the invoice in Xero', async ({ xero, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await syncCharge(xero, invoice, []);

  await syncCharge(xero, invoice, [{ amountCents: 11_000 }]);

  expect(xero.organisation.invoices).toMatchObject([{ AmountDue: 110 }]);
  expect(await xero.listCauses()).toEqual([]);
});
