import { voidInvoice, type MutationContext } from '@trade-service/domain';
import {
  insertAdjustmentNote,
  insertClient,
  insertIssuedInvoice,
  insertPaymentFor,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { listAgeTotals, listDebtors } from './debt-queries.ts';

const today = '2027-03-01';

/** Mia owes $69.00 that is 41 days late and $110.00 that is not due. Tom owes $110.00 that is 41 days late. */
async function insertDebts(context: MutationContext): Promise<void> {
  const clientId = await insertClient(context, 'Mia Chen');
  const invoice = await insertIssuedInvoice(context, { clientId, dueDate: '2027-01-19' });
  await insertPaymentFor(context, invoice, 3000);
  await insertAdjustmentNote(context, invoice, 1100);
  await insertIssuedInvoice(context, { clientId, dueDate: today });
  await insertIssuedInvoice(context, { clientName: 'Tom Nguyen', dueDate: '2027-01-19' });
  await insertPaymentFor(context, await insertIssuedInvoice(context, { clientId }), 20_000);
  await voidInvoice(context, { invoiceId: (await insertIssuedInvoice(context, { clientId })).id });
}

test('balances are totalled by age, without overpaid and void invoices', async ({ owner, phone }) => {
  await owner.write(insertDebts);
  await phone.sync();

  const totals = await listAgeTotals(phone.account.database.reader, { today });

  expect(totals.filter(({ invoiceCount }) => invoiceCount > 0)).toEqual([
    { age: 'current', invoiceCount: 1, balanceCents: 11_000 },
    { age: 'upTo60', invoiceCount: 2, balanceCents: 17_900 },
  ]);
});

test('the debtors of one age are listed by balance', async ({ owner, phone }) => {
  await owner.write(insertDebts);
  await phone.sync();

  expect(await listDebtors(phone.account.database.reader, { today, age: 'upTo60' })).toMatchObject([
    { clientName: 'Tom Nguyen', balanceCents: 11_000 },
    { clientName: 'Mia Chen', balanceCents: 6900 },
  ]);
});
