import { randomUUID } from 'node:crypto';
import {
  figureNames,
  getReportPeriod,
  recordPayment,
  sumFigure,
  voidInvoice,
  type GstBasis,
  type MutationContext,
} from '@trade-service/domain';
import {
  insertAdjustmentNote,
  insertDraftInvoice,
  insertExpense,
  insertIssuedInvoice,
  insertPaymentFor,
  TEST_NOW,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { getReport, listFigureEntries } from './report-queries.ts';

const period = getReportPeriod('quarter', '2027-01-12');

/** Issues $110.00 more than six months before `period`, so that only a later event can bring it into a report. */
function insertOldInvoice(context: MutationContext) {
  return insertIssuedInvoice({ ...context, createdAt: '2026-05-01T00:00:00.000Z' });
}

function recordPaymentAt(context: MutationContext, invoiceId: string, receivedAt: string, amountCents: number) {
  const input = { paymentId: randomUUID(), invoiceId, amountCents, receivedAt, contentHash: null };
  return recordPayment(context, { ...input, method: 'cash' });
}

async function loadSelection(owner: TestOwner, phone: TestPhone, basis: GstBasis) {
  await phone.sync();
  return { business: await phone.store.get('businesses', owner.businessId), period, basis };
}

async function loadFigures(owner: TestOwner, phone: TestPhone, basis: GstBasis) {
  return (await getReport(phone.account.database.reader, await loadSelection(owner, phone, basis))).figures;
}

test("a payment counts only up to what the invoice's earlier payments left", async ({ owner, phone }) => {
  await owner.write(async (context) => {
    const invoice = await insertOldInvoice(context);
    await recordPaymentAt(context, invoice.id, '2026-05-02T00:00:00.000Z', 5500);
    await insertPaymentFor(context, invoice, 11_000);
  });

  expect(await loadFigures(owner, phone, 'cash')).toMatchObject({ sales: 5500, gstOnSales: 500 });
});

test('a payment at 8:00 am on 1 July in Sydney is in the year that starts that day', async ({ owner, phone }) => {
  await owner.write(async (context) =>
    recordPaymentAt(context, (await insertOldInvoice(context)).id, '2026-06-30T22:00:00.000Z', 11_000),
  );
  const selection = await loadSelection(owner, phone, 'cash');
  const loadIncome = async (date: string) =>
    (await getReport(phone.account.database.reader, { ...selection, period: getReportPeriod('year', date) })).figures
      .income;

  expect([await loadIncome('2026-06-30'), await loadIncome('2026-07-01')]).toEqual([0, 10_000]);
});

test('an adjustment note on an old invoice is in the accrual figures', async ({ owner, phone }) => {
  await owner.write(async (context) => insertAdjustmentNote(context, await insertOldInvoice(context), 1100));

  expect(await loadFigures(owner, phone, 'accrual')).toMatchObject({ sales: -1100, gstOnSales: -100 });
});

test('voiding an old invoice is in the accrual figures', async ({ owner, phone }) => {
  await owner.write(async (context) => voidInvoice(context, { invoiceId: (await insertOldInvoice(context)).id }));

  expect(await loadFigures(owner, phone, 'accrual')).toMatchObject({ sales: -11_000, gstOnSales: -1000 });
});

test.for(['cash', 'accrual'] as const)(
  'an invoice paid offline counts on the %s basis before it has a number',
  async (basis, { owner, phone }) => {
    const draft = await owner.write(insertDraftInvoice);
    const selection = await loadSelection(owner, phone, basis);
    await phone.mutate('recordPayment', {
      paymentId: randomUUID(),
      invoiceId: draft.id,
      amountCents: 11_000,
      method: 'cash',
      receivedAt: TEST_NOW,
      contentHash: null,
    });

    const entries = await listFigureEntries(phone.account.database.reader, { ...selection, figure: 'sales' });

    expect(entries).toMatchObject([{ invoiceNumber: null, partyName: 'Priya Raman', basSalesCents: 11_000 }]);
  },
);

test("a quarter's chart starts three months before it, and its figures do not", async ({ owner, phone }) => {
  await owner.write((context) => insertExpense(context, { date: '2026-10-01' }));

  const { months, figures } = await getReport(phone.account.database.reader, await loadSelection(owner, phone, 'cash'));

  expect(months[0]).toEqual({ month: '2026-10', income: 0, expenses: 10_000 });
  expect(figures.expenses).toBe(0);
});

test("a category's list has only its expenses, the latest first", async ({ owner, phone }) => {
  await owner.write(async (context) => {
    await insertExpense(context, { supplier: 'Ampol', category: 'fuel', date: '2027-01-01' });
    await insertExpense(context, { supplier: 'Reece', category: 'materials' });
    await insertExpense(context, { supplier: 'BP', category: 'fuel', date: '2027-01-05' });
  });
  const selection = await loadSelection(owner, phone, 'cash');

  const entries = await listFigureEntries(phone.account.database.reader, {
    ...selection,
    figure: 'expenses',
    category: 'fuel',
  });

  expect(entries.map(({ partyName }) => partyName)).toEqual(['BP', 'Ampol']);
});

test.for(['cash', 'accrual'] as const)(
  'on the %s basis, the list behind each figure adds up to it',
  async (basis, { owner, phone }) => {
    await owner.write(async (context) => {
      const invoice = await insertIssuedInvoice(context);
      await insertPaymentFor(context, invoice, 3333);
      await insertAdjustmentNote(context, invoice, 777);
      await insertPaymentFor(context, await insertOldInvoice(context), 20_000);
      await insertExpense(context, { amountCents: 7041 });
      await insertExpense(context, { date: '2026-12-31' });
    });
    const selection = await loadSelection(owner, phone, basis);
    const { reader } = phone.account.database;

    const listTotals: Record<string, number> = {};
    for (const figure of figureNames) {
      listTotals[figure] = sumFigure(await listFigureEntries(reader, { ...selection, figure }), figure);
    }

    expect(Object.values(listTotals)).not.toContain(0);
    expect(listTotals).toEqual((await getReport(reader, selection)).figures);
  },
);
