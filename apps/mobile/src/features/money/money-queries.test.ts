import { voidInvoice } from '@trade-service/domain';
import {
  insertAdjustmentNote,
  insertDraftInvoice,
  insertIssuedInvoice,
  insertPaymentFor,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { getAmountsOwed, type AmountsOwed } from './money-queries.ts';

async function loadAmountsOwed(phone: TestPhone, today = '2027-01-12'): Promise<AmountsOwed> {
  await phone.sync();
  return getAmountsOwed(phone.account.database.reader, { today });
}

test('the amount owed is net of payments and adjustment notes', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    const invoice = await insertIssuedInvoice(context);
    await insertPaymentFor(context, invoice, 3000);
    await insertAdjustmentNote(context, invoice, 1100);
  });

  expect(await loadAmountsOwed(phone)).toMatchObject({ owedCents: 6900 });
});

test('draft and void invoices are not owed', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    await insertDraftInvoice(context);
    await voidInvoice(context, { invoiceId: (await insertIssuedInvoice(context)).id });
  });

  expect(await loadAmountsOwed(phone)).toMatchObject({ owedCents: 0 });
});

test('the only overdue invoice is identified', async ({ owner, phone }) => {
  const { id } = await owner.write((context) => insertIssuedInvoice(context, { dueDate: '2027-01-19' }));
  await owner.write((context) => insertIssuedInvoice(context, { dueDate: '2027-01-20' }));

  expect(await loadAmountsOwed(phone, '2027-01-20')).toMatchObject({ onlyOverdueInvoiceId: id });
});

test('neither of two overdue invoices is identified', async ({ owner, phone }) => {
  await owner.write((context) => insertIssuedInvoice(context, { dueDate: '2027-01-19' }));
  await owner.write((context) => insertIssuedInvoice(context, { dueDate: '2027-01-20' }));

  expect(await loadAmountsOwed(phone, '2027-01-21')).toMatchObject({ onlyOverdueInvoiceId: null });
});

test.for([
  ['2027-01-19', 0],
  ['2027-01-20', 11_000],
] as const)(
  'on %s, an invoice due on 19 January has %i cents overdue',
  async ([today, overdueCents], { owner, phone }) => {
    await owner.write((context) => insertIssuedInvoice(context, { dueDate: '2027-01-19' }));

    expect(await loadAmountsOwed(phone, today)).toMatchObject({ overdueCents });
  },
);
