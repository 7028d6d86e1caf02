import { insertAdjustmentNote, insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { readPageText } from '../../../../../dev/testing/read-page-text.ts';
import { readPdfText } from '../../../../../dev/testing/read-pdf-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';

test('the PDF names the seller, buyer, invoice, reason and the change in price and GST', async ({ owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  const note = await owner.write((context) => insertAdjustmentNote(context, invoice, 2200));

  const text = await readPdfText(
    await (await owner.request('GET', `/api/adjustmentNotes/${note.id}/pdf`)).arrayBuffer(),
  );

  for (const expected of [
    'Adjustment Note ADJ-0001',
    'ABN 51 824 753 556',
    'Priya Raman',
    'invoice INV-0001',
    'Goodwill discount',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).toContain('Subtotal -$20.00 GST -$2.00 Total (AUD) -$22.00');
});

test("the invoice's page shows the note and the reduced balance", async ({ server, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);

  await owner.write((context) => insertAdjustmentNote(context, invoice, 2200));

  expect(await readPageText(server.url, invoice)).toMatch(
    /for Priya Raman \$88\.00 .* ADJ-0001 .* Adjustments -\$22\.00 Balance \$88\.00/,
  );
});

test("an invoice's link opens its own notes only", async ({ server, owner }) => {
  const [invoice, otherInvoice] = [await owner.write(insertIssuedInvoice), await owner.write(insertIssuedInvoice)];
  const note = await owner.write((context) => insertAdjustmentNote(context, invoice, 2200));

  const responses = await Promise.all(
    [invoice, otherInvoice].map(({ publicToken }) => fetch(`${server.url}/i/${publicToken}/adjustments/${note.id}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 404]);
});

test('emailing an invoice attaches its notes', async ({ server, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await owner.write((context) => insertAdjustmentNote(context, invoice, 2200));

  await owner.send('invoices', invoice);

  expect(server.inbox.messages[0]?.attachments.map(({ filename }) => filename)).toEqual([
    'Tax Invoice INV-0001.pdf',
    'Adjustment Note ADJ-0001.pdf',
  ]);
});
