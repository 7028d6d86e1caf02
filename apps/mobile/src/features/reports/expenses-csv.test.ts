import { buildExpenseInput, insertJob } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { parseCsv } from '../../../../../dev/testing/read-archive.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { buildExpensesCsv } from './expenses-csv.ts';

test('an unsynced supplier refund is exported with negative numbers and its job', async ({ owner, phone }) => {
  const job = await owner.write((context) => insertJob(context, null));
  await phone.sync();
  await phone.mutate('createExpense', buildExpenseInput({ supplier: '=1+1', amountCents: -7040, jobId: job.id }));

  const csv = await buildExpensesCsv(phone.account.database.reader, {});

  expect(parseCsv(String(csv))).toMatchObject([
    { Supplier: "'=1+1", 'Amount ex GST': '-64', GST: '-6.4', Total: '-70.4', Job: 'Hot water replacement' },
  ]);
});

test('both dates of the filter are inclusive', async ({ phone }) => {
  for (const date of ['2026-12-31', '2026-11-30', '2026-12-01', '2027-01-01']) {
    await phone.mutate('createExpense', buildExpenseInput({ date }));
  }

  const csv = await buildExpensesCsv(phone.account.database.reader, {
    firstDate: '2026-12-01',
    lastDate: '2026-12-31',
  });

  expect(parseCsv(String(csv)).map((row) => row.Date)).toEqual(['2026-12-01', '2026-12-31']);
});

test('no matching expense gives no CSV', async ({ phone }) => {
  await phone.mutate('createExpense', buildExpenseInput({ category: 'fuel' }));

  expect(await buildExpensesCsv(phone.account.database.reader, { category: 'tools' })).toBeNull();
});
