import { expect, test } from 'vitest';
import { updateBusiness } from '../business/update-business.ts';
import { updateClient } from '../clients/update-client.ts';
import { hashContent } from '../documents/content-hash.ts';
import { createTestContext, insertDraftInvoice, insertIssuedInvoice } from '../testing/index.ts';
import { deleteInvoice } from './delete-invoice.ts';
import { issueInvoice } from './issue-invoice.ts';
import { updateInvoice } from './update-invoice.ts';

test('issueInvoice takes the next number', async () => {
  const context = await createTestContext({ business: { nextInvoiceNo: 41 } });

  expect(await insertIssuedInvoice(context)).toMatchObject({ status: 'sent', number: 'INV-0041', totalCents: 11_000 });
});

test("issueInvoice dates the invoice in the business's time zone, due after the payment terms", async () => {
  const context = await createTestContext({ business: { paymentTermsDays: 14 } });

  expect(await insertIssuedInvoice(context)).toMatchObject({ issueDate: '2027-01-12', dueDate: '2027-01-26' });
});

test('an old draft is not issued already overdue', async () => {
  expect(await insertIssuedInvoice(await createTestContext(), { dueDate: '2027-01-05' })).toMatchObject({
    dueDate: '2027-01-12',
  });
});

test('numbering skips numbers that are in use', async () => {
  const context = await createTestContext({ business: { nextInvoiceNo: 2 } });
  await insertIssuedInvoice(context);
  await updateBusiness(context, { changes: { nextInvoiceNo: 1 } });

  const numbers = [(await insertIssuedInvoice(context)).number, (await insertIssuedInvoice(context)).number];

  expect(numbers).toEqual(['INV-0001', 'INV-0003']);
});

test('an issued invoice keeps its seller and buyer', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);

  await updateBusiness(context, { changes: { name: 'Bay Plumbing', gstRegistered: false } });
  await updateClient(context, { clientId: invoice.clientId, changes: { name: 'Priya Shah' } });

  expect(await context.store.get('invoices', invoice.id)).toMatchObject({
    seller: { name: 'Harbour Plumbing', gstRegistered: true },
    buyer: { name: 'Priya Raman', address: '14 Kent St, Newtown NSW 2042' },
  });
});

test('issueInvoice refuses content that the user did not see', async () => {
  const context = await createTestContext();
  const invoice = await insertDraftInvoice(context);
  const contentHash = hashContent({ ...invoice, taxMode: 'inclusive' }, true);

  await expect(issueInvoice(context, { invoiceId: invoice.id, contentHash })).rejects.toMatchObject({
    code: 'stale_document',
  });
});

test('an invoice that another phone issued with other content is not sent unseen', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  const contentHash = hashContent({ ...invoice, taxMode: 'inclusive' }, true);

  await expect(issueInvoice(context, { invoiceId: invoice.id, contentHash })).rejects.toMatchObject({
    code: 'stale_document',
  });
});

test('issueInvoice refuses a due date that the user did not see', async () => {
  const context = await createTestContext();
  const invoice = await insertDraftInvoice(context, { dueDate: '2027-03-01' });
  const contentHash = hashContent({ ...invoice, dueDate: '2027-02-01' }, true);

  await expect(issueInvoice(context, { invoiceId: invoice.id, contentHash })).rejects.toMatchObject({
    code: 'stale_document',
  });
});

test("a draft's hash still matches once issuing has set its due date", async () => {
  const context = await createTestContext();
  const draft = await insertDraftInvoice(context, { dueDate: null });
  const input = { invoiceId: draft.id, contentHash: hashContent(draft, true) };
  await issueInvoice(context, input);

  await expect(issueInvoice(context, input)).resolves.toBeUndefined();
});

test('issueInvoice refuses an invoice with no items', async () => {
  await expect(insertIssuedInvoice(await createTestContext(), { items: [] })).rejects.toMatchObject({
    code: 'no_items',
  });
});

test('an issued invoice cannot be edited', async () => {
  const context = await createTestContext();
  const { id: invoiceId } = await insertIssuedInvoice(context);

  await expect(
    updateInvoice(context, { invoiceId, changes: { title: 'x' }, baseItemsHash: null }),
  ).rejects.toMatchObject({ code: 'invoice_not_draft' });
});

test('an issued invoice cannot be deleted', async () => {
  const context = await createTestContext();
  const { id: invoiceId } = await insertIssuedInvoice(context);

  await expect(deleteInvoice(context, { invoiceId })).rejects.toMatchObject({ code: 'invoice_not_draft' });
});
