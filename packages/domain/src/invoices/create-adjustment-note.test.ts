import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { buildItem } from '../testing/builders.ts';
import {
  createTestContext,
  insertAdjustmentNote,
  insertDraftInvoice,
  insertIssuedInvoice,
  insertPaymentFor,
} from '../testing/test-context.ts';
import { createAdjustmentNote } from './create-adjustment-note.ts';
import { getBalanceCents, getInvoiceDisplayStatus, getOverpaidCents } from './invoice.ts';
import { voidInvoice } from './void-invoice.ts';

const mixedItems = [buildItem({ qty: 2 }), buildItem({ unitPriceCents: 5000, gstCode: 'FREE' })];

test('the balance is the total less payments and adjustment notes', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertPaymentFor(context, invoice, 4000);

  await insertAdjustmentNote(context, invoice, 2200);

  expect(getBalanceCents(await context.store.get('invoices', invoice.id))).toBe(4800);
});

test('notes are numbered in sequence', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);

  const notes = [await insertAdjustmentNote(context, invoice, 100), await insertAdjustmentNote(context, invoice, 100)];

  expect(notes.map(({ number }) => number)).toEqual(['ADJ-0001', 'ADJ-0002']);
});

test('a note on the whole invoice is spread over its GST codes', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context, { items: mixedItems });

  const note = await insertAdjustmentNote(context, invoice, 2700);

  expect(note.portions).toEqual([
    { gstCode: 'GST', subtotalCents: 2000, gstCents: 200 },
    { gstCode: 'FREE', subtotalCents: 500, gstCents: 0 },
  ]);
});

test('a note on the GST-free lines reduces no GST', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context, { items: mixedItems });
  const adjustmentNoteId = createId();

  await createAdjustmentNote(context, {
    adjustmentNoteId,
    invoiceId: invoice.id,
    reason: 'Returned',
    amountCents: 5000,
    gstCode: 'FREE',
  });

  const { portions } = await context.store.get('adjustmentNotes', adjustmentNoteId);
  expect(portions).toEqual([{ gstCode: 'FREE', subtotalCents: 5000, gstCents: 0 }]);
});

test('notes cannot add up to more than the invoice', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertAdjustmentNote(context, invoice, 10_000);

  await expect(insertAdjustmentNote(context, invoice, 1001)).rejects.toMatchObject({ code: 'adjustment_too_large' });
});

test('a note on a paid invoice leaves it overpaid', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertPaymentFor(context, invoice, 11_000);

  await insertAdjustmentNote(context, invoice, 1100);

  expect(getOverpaidCents(await context.store.get('invoices', invoice.id))).toBe(1100);
});

test('an unpaid invoice that is reduced to nothing shows as credited', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);

  await insertAdjustmentNote(context, invoice, 11_000);

  expect(getInvoiceDisplayStatus(await context.store.get('invoices', invoice.id), '2027-06-01')).toBe('credited');
});

test('a draft takes no note', async () => {
  const context = await createTestContext();
  const invoice = await insertDraftInvoice(context);

  await expect(insertAdjustmentNote(context, invoice, 100)).rejects.toMatchObject({ code: 'invoice_not_issued' });
});

test('an invoice with a note cannot be voided', async () => {
  const context = await createTestContext();
  const invoice = await insertIssuedInvoice(context);
  await insertAdjustmentNote(context, invoice, 100);

  await expect(voidInvoice(context, { invoiceId: invoice.id })).rejects.toMatchObject({
    code: 'invoice_has_adjustments',
  });
});
