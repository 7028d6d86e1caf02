import { randomUUID } from 'node:crypto';
import type { MutationInput } from '@trade-service/domain';
import { buildExpenseInput, insertJob } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findDuplicateExpense, listExpenses, listExpensesWithTotals, sumExpenses } from './expense-queries.ts';

const TODAY = '2027-01-12';

async function addExpenses(
  phone: TestPhone,
  ...overridesList: Partial<MutationInput<'createExpense'>>[]
): Promise<LocalReader> {
  for (const overrides of overridesList) await phone.mutate('createExpense', buildExpenseInput(overrides));
  return phone.account.database.reader;
}

test("a month's total includes its expenses past the page", async ({ phone }) => {
  const reader = await addExpenses(
    phone,
    { date: '2027-01-01', amountCents: 100 },
    { date: '2026-12-31', amountCents: 200 },
    { date: '2026-12-01', amountCents: 400 },
    { date: '2026-11-30', amountCents: 800 },
  );

  const entries = await listExpensesWithTotals(reader, { limit: 2 });

  expect(entries.map(({ monthTotalCents }) => monthTotalCents)).toEqual([100, 600]);
});

test.for([{ category: 'fuel' }, { isMissingReceipt: true }, { search: 'cafe' }] as const)(
  'the filter %o applies to the rows and their total',
  async (filter, { phone }) => {
    const reader = await addExpenses(
      phone,
      { supplier: 'Roadhouse Café', category: 'fuel', amountCents: 100 },
      { receiptFileId: randomUUID() },
    );

    const entries = await listExpensesWithTotals(reader, { ...filter, limit: 40 });

    expect(entries).toMatchObject([{ expense: { supplier: 'Roadhouse Café' }, monthTotalCents: 100 }]);
  },
);

test("a job's expenses carry its title", async ({ owner, phone }) => {
  const { id: jobId } = await owner.write((context) => insertJob(context, null));
  await phone.sync();
  const reader = await addExpenses(phone, { jobId }, {});

  expect(await listExpenses(reader, { jobId })).toMatchObject([{ linkTitle: 'Hot water replacement' }]);
});

test("a period's sum is net of refunds, and includes its first and last dates", async ({ phone }) => {
  const reader = await addExpenses(
    phone,
    { date: '2026-06-30' },
    { date: '2026-07-01' },
    { date: '2026-07-31', amountCents: -1100 },
    { date: '2026-08-01' },
  );

  const totals = await sumExpenses(reader, { firstDate: '2026-07-01', lastDate: '2026-07-31' });

  expect(totals).toEqual({ amountCents: 9900, gstCents: 900 });
});

test('a duplicate has both the same date and the same amount', async ({ phone }) => {
  const reader = await addExpenses(phone, { date: '2027-01-11' }, { amountCents: 100 }, { supplier: 'Timber Yard' });

  const duplicate = await findDuplicateExpense(reader, { date: TODAY, amountCents: 11_000 });

  expect(duplicate?.supplier).toBe('Timber Yard');
});
