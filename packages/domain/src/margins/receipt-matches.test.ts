import { expect, test } from 'vitest';
import { createTestContext } from '../testing/index.ts';
import {
  buildMaterial,
  insertJobWithItems,
  insertProject,
  insertReceipt,
  linkFirstLine,
} from '../testing/margin-fixtures.ts';
import { getJobMargin, setUpLinkedPumpJob, setUpPumpJob } from '../testing/margin-scenarios.ts';
import { listReceiptMatches } from './receipt-matches.ts';

test.for([
  [44_000, 4000, 1],
  [40_000, 3636, 1],
  [44_001, 4000, 1],
  [44_100, 4009, 0],
] as const)(
  'a receipt of %i cents with %i of GST gives a $400 part %i matches',
  async ([amountCents, gstCents, expected]) => {
    const { context, job } = await setUpPumpJob();
    await insertReceipt(context, { jobId: job.id, amountCents, gstCents });

    expect(listReceiptMatches([await getJobMargin(context, job)])).toHaveLength(expected);
  },
);

test('a linked material is not offered another receipt', async () => {
  const { context, job } = await setUpLinkedPumpJob();
  await insertReceipt(context, { jobId: job.id });

  expect(listReceiptMatches([await getJobMargin(context, job)])).toEqual([]);
});

test('a receipt is offered to one material only', async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [buildMaterial(), buildMaterial({ description: 'Spare pump' })]);
  await insertReceipt(context, { jobId: job.id });

  expect(listReceiptMatches([await getJobMargin(context, job)])).toMatchObject([{ item: { description: 'Pump' } }]);
});

test("a receipt on the project is offered to a material of the project's job", async () => {
  const { context, job } = await setUpPumpJob();
  const expense = await insertReceipt(context, { projectId: await insertProject(context, job.clientId) });

  expect(listReceiptMatches([await getJobMargin(context, job)], [expense])).toMatchObject([{ expense }]);
});

test("a receipt on the project that one job's material has is not offered to another job", async () => {
  const { context, job } = await setUpPumpJob();
  const otherJob = await insertJobWithItems(context, [buildMaterial()], { clientId: job.clientId });
  const expense = await insertReceipt(context, { projectId: await insertProject(context, job.clientId) });
  await linkFirstLine(context, otherJob, expense.id);

  const jobMargins = [await getJobMargin(context, job), await getJobMargin(context, otherJob)];

  expect(listReceiptMatches(jobMargins, [expense])).toEqual([]);
});
