import {
  buildExpenseInput,
  insertClient,
  insertJob,
  insertJobWithItems,
  insertProject,
} from '@trade-service/domain/testing';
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

test("an expense on a job names the job's project", async ({ owner, phone }) => {
  const job = await owner.write(async (context) => {
    const clientId = await insertClient(context);
    return insertJobWithItems(context, [], { clientId, projectId: await insertProject(context, clientId, 'Backyard') });
  });
  await phone.sync();
  await phone.mutate('createExpense', buildExpenseInput({ jobId: job.id }));

  const csv = await buildExpensesCsv(phone.account.database.reader, {});

  expect(parseCsv(String(csv))).toMatchObject([{ Project: 'Backyard' }]);
});

test('a business that is not registered gets no GST columns', async ({ owner, phone }) => {
  await owner.write(({ store }) => store.update('businesses', owner.businessId, { gstRegistered: false }));
  await phone.sync();
  await phone.mutate('createExpense', buildExpenseInput({}));

  expect(await buildExpensesCsv(phone.account.database.reader, {})).toMatch(/^\uFEFFDate,Supplier,Category,Total,Job,/);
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
