import { randomUUID } from 'node:crypto';
import { hashContent, hashItems, runMutation, updateInvoice, type Invoice } from '@trade-service/domain';
import {
  buildItem,
  buildVisitInvoiceInput,
  insertDraftInvoice,
  insertPoolVisit,
  listJobVisits,
  TEST_NOW,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../dev/testing/test-phone.ts';
import { discardSyncIssue, retrySyncIssue } from './sync-issues.ts';

/** The phone doubles a draft and takes payment for it, while another device changes its items. */
async function rejectEditAndPayment(
  owner: TestOwner,
  phone: TestPhone,
): Promise<{ invoice: Invoice; issueId: string }> {
  const invoice = await owner.write(insertDraftInvoice);
  const invoiceId = invoice.id;
  await phone.sync();
  const items = [buildItem({ qty: 2 })];
  await phone.mutate('updateInvoice', { invoiceId, changes: { items }, baseItemsHash: hashItems(invoice.items) });
  const contentHash = hashContent({ ...invoice, items }, true);
  await phone.mutate('recordPayment', {
    paymentId: randomUUID(),
    invoiceId,
    amountCents: 22_000,
    method: 'cash',
    receivedAt: TEST_NOW,
    contentHash,
  });
  await owner.write((context) =>
    updateInvoice(context, { invoiceId, changes: { items: [buildItem({ qty: 9 })] }, baseItemsHash: null }),
  );
  await phone.sync();
  const [issue] = await phone.listIssues();
  return { invoice, issueId: String(issue?.id) };
}

test('retrying an edit also retries the edits that depended on it', async ({ owner, phone }) => {
  const { invoice, issueId } = await rejectEditAndPayment(owner, phone);

  await retrySyncIssue(phone.account, issueId);
  await phone.sync();

  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid', totalCents: 22_000 });
  expect(await phone.listIssues()).toEqual([]);
});

test('retrying a paid invoice whose visit another device cancelled records its payment', async ({ owner, phone }) => {
  const { job } = await owner.write(insertPoolVisit);
  const plannedVisits = (await listJobVisits(owner.store, job.id)).filter(({ state }) => state === 'planned');
  const jobVisits = plannedVisits.slice(0, 1).map((visit) => ({ job, visit }));
  const input = await owner.write((context) => buildVisitInvoiceInput(context, jobVisits));
  const { invoiceId } = input;
  await phone.sync();
  await phone.mutate('createInvoice', input);
  const payment = { paymentId: randomUUID(), amountCents: 6600, method: 'cash', receivedAt: TEST_NOW } as const;
  await phone.mutate('recordPayment', { ...payment, invoiceId, contentHash: hashContent(input, true) });
  await owner.write((context) => runMutation(context, 'cancelJob', { jobId: job.id }));
  await phone.sync();
  const [invoiceIssue] = await phone.listIssues();

  await retrySyncIssue(phone.account, String(invoiceIssue?.id));
  await phone.sync();

  expect(invoiceIssue).toMatchObject({ name: 'createInvoice', errorCode: 'stale_items' });
  expect(await owner.store.get('invoices', invoiceId)).toMatchObject({ status: 'paid', paidCents: 6600 });
});

test('a retry that the phone refuses keeps the issue', async ({ owner, phone }) => {
  const { invoice, issueId } = await rejectEditAndPayment(owner, phone);
  await phone.mutate('deleteInvoice', { invoiceId: invoice.id });

  await expect(retrySyncIssue(phone.account, issueId)).rejects.toMatchObject({ code: 'not_found' });

  expect(await phone.listIssues()).toHaveLength(2);
});

test("retrying a payment alone records it on the other device's items", async ({ owner, phone }) => {
  const { invoice } = await rejectEditAndPayment(owner, phone);
  const [, paymentIssue] = await phone.listIssues();

  await retrySyncIssue(phone.account, String(paymentIssue?.id));
  await phone.sync();

  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ paidCents: 22_000, totalCents: 99_000 });
});

test('discarding removes that issue only', async ({ owner, phone }) => {
  const { issueId } = await rejectEditAndPayment(owner, phone);

  await discardSyncIssue(phone.account, issueId);

  expect(await phone.listIssues()).toMatchObject([{ name: 'recordPayment' }]);
});
