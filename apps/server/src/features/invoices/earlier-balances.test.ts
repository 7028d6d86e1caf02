import { randomUUID } from 'node:crypto';
import {
  createInvoice,
  createInvoiceInputSchema,
  createStageInvoice,
  issueInvoice,
  voidInvoice,
  type Invoice,
  type MutationContext,
} from '@trade-service/domain';
import { buildItem, insertJobWithItems, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { readPageText } from '../../../../../dev/testing/read-page-text.ts';
import { readPdfText } from '../../../../../dev/testing/read-pdf-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { SMS_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';

/** Inserts the issued $40.00 deposit INV-0001, which spans two GST codes, and the draft that deducts it. */
async function insertInvoices(context: MutationContext): Promise<{ deposit: Invoice; finalDraft: Invoice }> {
  const job = await insertJobWithItems(context, [buildItem(), buildItem({ gstCode: 'FREE' })]);
  const [depositId, invoiceId] = [randomUUID(), randomUUID()];
  await createStageInvoice(context, { invoiceId: depositId, jobId: job.id, stage: 'deposit', amountCents: 4000 });
  await issueInvoice(context, { invoiceId: depositId, contentHash: null });
  await createInvoice(context, createInvoiceInputSchema.parse({ ...job, invoiceId, jobId: job.id, dueDate: null }));
  return {
    deposit: await context.store.get('invoices', depositId),
    finalDraft: await context.store.get('invoices', invoiceId),
  };
}

/** Issues `invoice` without rendering its PDF. */
async function issueDraft(owner: TestOwner, { id }: Invoice): Promise<Invoice> {
  await owner.write((context) => issueInvoice(context, { invoiceId: id, contentHash: null }));
  return owner.store.get('invoices', id);
}

async function downloadPdfText(serverUrl: string, { publicToken }: Invoice): Promise<string> {
  const response = await fetch(`${serverUrl}/i/${publicToken}/pdf`);
  return readPdfText(Buffer.from(await response.arrayBuffer()));
}

test("the email states the deposit's balance", async ({ server, owner }) => {
  const { deposit, finalDraft } = await owner.write(insertInvoices);
  await owner.write((context) => insertPaymentFor(context, deposit, 1500));

  await owner.send('invoices', finalDraft);

  expect(server.inbox.messages[0]?.text).toContain('Also owing for this job: $25.00 on INV-0001.');
});

test("the SMS states the deposit's balance", async ({ server, owner }) => {
  const { finalDraft } = await owner.write(insertInvoices);

  await owner.send('invoices', finalDraft, { destination: SMS_DESTINATION });

  expect(server.inbox.messages[0]?.text).toContain('Also owing for this job: $40.00 on INV-0001.');
});

test('an email omits a deposit that was paid after the invoice was issued', async ({ server, owner }) => {
  const { deposit, finalDraft } = await owner.write(insertInvoices);
  await issueDraft(owner, finalDraft);
  await owner.write((context) => insertPaymentFor(context, deposit, 4000));

  await owner.send('invoices', finalDraft);

  expect(server.inbox.messages.map(({ text }) => text.includes('Also owing'))).toEqual([false]);
});

test("the PDF states the deposit's balance at issue, whatever was paid since", async ({ server, owner }) => {
  const { deposit, finalDraft } = await owner.write(insertInvoices);
  const invoice = await issueDraft(owner, finalDraft);

  await owner.write((context) => insertPaymentFor(context, deposit, 1500));

  expect(await downloadPdfText(server.url, invoice)).toContain(
    'Also owing for this job as at 12 Jan 2027: $40.00 on INV-0001. That',
  );
});

test('the PDF omits a deposit that was paid before the invoice was issued', async ({ server, owner }) => {
  const { deposit, finalDraft } = await owner.write(insertInvoices);
  await owner.write((context) => insertPaymentFor(context, deposit, 4000));

  const invoice = await issueDraft(owner, finalDraft);

  expect(await downloadPdfText(server.url, invoice)).not.toContain('Also owing');
});

test("a void invoice's PDF omits the deposit", async ({ server, owner }) => {
  const invoice = await issueDraft(owner, (await owner.write(insertInvoices)).finalDraft);

  await owner.write((context) => voidInvoice(context, { invoiceId: invoice.id }));

  expect(await downloadPdfText(server.url, invoice)).not.toContain('Also owing');
});

test("the page shows the deposit's current balance", async ({ server, owner }) => {
  const { deposit, finalDraft } = await owner.write(insertInvoices);
  const invoice = await issueDraft(owner, finalDraft);

  await owner.write((context) => insertPaymentFor(context, deposit, 1500));

  expect(await readPageText(server.url, invoice)).toMatch(/Also owing for this job .* INV-0001 \$25\.00/);
});
