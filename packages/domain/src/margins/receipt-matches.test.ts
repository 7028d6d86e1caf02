import { expect, test } from 'vitest';
import { createTestContext } from '../testing/index.ts';
import { buildMaterial, insertJobWithItems, insertReceipt } from '../testing/margin-fixtures.ts';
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

    expect(listReceiptMatches(await getJobMargin(context, job))).toHaveLength(expected);
  },
);

test('a linked material is not offered another receipt', async () => {
  const { context, job } = await setUpLinkedPumpJob();
  await insertReceipt(context, { jobId: job.id });

  expect(listReceiptMatches(await getJobMargin(context, job))).toEqual([]);
});

test('a receipt is offered to one material only', async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [buildMaterial(), buildMaterial()]);
  await insertReceipt(context, { jobId: job.id });

  expect(listReceiptMatches(await getJobMargin(context, job))).toMatchObject([{ reference: { index: 0 } }]);
});
