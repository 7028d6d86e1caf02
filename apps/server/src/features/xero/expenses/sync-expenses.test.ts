import { randomUUID } from 'node:crypto';
import { addMinutes, runMutation, type ExpenseFields } from '@trade-service/domain';
import { insertExpense } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../../../dev/testing/build-image.ts';
import type { XeroDriver } from '../../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../../dev/testing/xero-test.ts';

/** Returns the expense's id. */
async function syncExpense(xero: XeroDriver, fields: Partial<ExpenseFields> = {}): Promise<string> {
  const { id } = await xero.owner.write((context) => insertExpense(context, fields));
  await xero.sync();
  return id;
}

async function syncEdit(xero: XeroDriver, expenseId: string, changes: Partial<ExpenseFields>): Promise<void> {
  await xero.owner.write((context) => runMutation(context, 'updateExpense', { expenseId, changes }));
  await xero.sync();
}

test("an expense is money spent, on its category's account", async ({ xero }) => {
  await syncExpense(xero, { category: 'fuel', amountCents: 7040 });

  expect(xero.organisation.bankTransactions).toMatchObject([
    {
      Type: 'SPEND',
      Date: '2027-01-12',
      Total: 70.4,
      TotalTax: 6.4,
      LineItems: [{ AccountCode: '449', TaxType: 'INPUT' }],
    },
  ]);
});

test('an expense that is partly GST-free has a line for each part', async ({ xero }) => {
  await syncExpense(xero, { amountCents: 8000, gstCents: 500 });

  const [transaction] = xero.organisation.bankTransactions;
  expect(transaction).toMatchObject({ Total: 80, TotalTax: 5 });
  expect(transaction?.LineItems).toMatchObject([
    { UnitAmount: 55, TaxType: 'INPUT' },
    { UnitAmount: 25, TaxType: 'EXEMPTEXPENSES' },
  ]);
});

test('GST that a receipt rounded down by a cent stays on one line', async ({ xero }) => {
  await syncExpense(xero, { amountCents: 11_000, gstCents: 999 });

  expect(xero.organisation.bankTransactions).toMatchObject([{ TotalTax: 9.99, LineItems: [{ TaxAmount: 9.99 }] }]);
});

test("an unregistered business's expense claims no GST", async ({ xero, owner }) => {
  await owner.write((context) => runMutation(context, 'updateBusiness', { changes: { gstRegistered: false } }));

  await syncExpense(xero);

  expect(xero.organisation.bankTransactions).toMatchObject([{ LineAmountTypes: 'NoTax', Total: 110, TotalTax: 0 }]);
});

test("expenses share their supplier's contact", async ({ xero }) => {
  await syncExpense(xero, { supplier: 'Reece' });
  await syncExpense(xero, { supplier: 'REECE' });

  expect(xero.organisation.contacts).toMatchObject([{ Name: 'Reece' }]);
});

test('an edit updates the same transaction', async ({ xero }) => {
  await syncEdit(xero, await syncExpense(xero), { amountCents: 22_000, gstCents: 2000 });

  expect(xero.organisation.bankTransactions).toMatchObject([{ Total: 220, TotalTax: 20 }]);
});

test('an expense that becomes a refund is replaced by money received', async ({ xero }) => {
  await syncEdit(xero, await syncExpense(xero), { amountCents: -11_000, gstCents: -1000 });

  expect(xero.organisation.bankTransactions).toMatchObject([
    { Type: 'SPEND', Status: 'DELETED' },
    { Type: 'RECEIVE', Status: 'AUTHORISED', Total: 110, TotalTax: 10 },
  ]);
});

test('the edit of a reconciled expense is reported', async ({ xero }) => {
  const expenseId = await syncExpense(xero);
  xero.organisation.bankTransactions.forEach((transaction) => (transaction.IsReconciled = true));

  await syncEdit(xero, expenseId, { category: 'tools' });

  expect(await xero.listCauses()).toMatchObject([{ code: 'reconciled' }]);
});

test('a deleted expense is deleted in Xero, even if the response to its creation was lost', async ({
  xero,
  owner,
  server,
}) => {
  xero.organisation.routeToLoseResponse = 'PUT /BankTransactions';
  const expenseId = await syncExpense(xero);
  await owner.write((context) => runMutation(context, 'deleteExpense', { expenseId }));
  server.time.now = addMinutes(server.time.now, 7);

  await xero.sync();

  expect(xero.organisation.bankTransactions).toMatchObject([{ Status: 'DELETED' }]);
});

test('a deletion that is undone sends the expense again', async ({ xero, owner }) => {
  const expenseId = await syncExpense(xero);
  await owner.write((context) => runMutation(context, 'deleteExpense', { expenseId }));
  await xero.sync();
  await owner.write((context) => insertExpense(context, { expenseId }));

  await xero.sync();

  expect(xero.organisation.bankTransactions).toMatchObject([{ Status: 'DELETED' }, { Status: 'AUTHORISED' }]);
});

test('a receipt waits for its upload, and is then attached once', async ({ xero, owner }) => {
  const receiptFileId = randomUUID();
  const expenseId = await syncExpense(xero, { receiptFileId });
  const { waitingCounts } = await xero.getConnection();

  await owner.request('PUT', `/api/files/${receiptFileId}`, await buildImage().jpeg().toBuffer());
  await xero.sync();
  await syncEdit(xero, expenseId, { notes: 'Copper pipe' });

  const storedImage = await (await owner.request('GET', `/api/files/${receiptFileId}`)).arrayBuffer();
  expect(waitingCounts).toEqual({ receipt: 1 });
  expect(xero.organisation.bankTransactions[0]?.attachments).toEqual({ 'receipt.jpeg': Buffer.from(storedImage) });
  expect(xero.listWrites().filter((route) => route.includes('Attachments'))).toHaveLength(1);
});

test('no expense is sent while expenses are turned off', async ({ xero }) => {
  await xero.setUp({ expenses: null });

  await syncExpense(xero);

  expect(xero.listWrites()).toEqual([]);
});
