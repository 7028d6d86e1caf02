import { buildItem, insertAdjustmentNote, insertJobWithItems, issueJobInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { findJobMargin } from './margin-queries.ts';

test("findJobMargin takes an invoice's adjustment note off the income", async ({ owner, phone }) => {
  const jobId = await owner.write(async (context) => {
    const job = await insertJobWithItems(context, [buildItem()]);
    await insertAdjustmentNote(context, await issueJobInvoice(context, job), 2200);
    return job.id;
  });
  await phone.sync();

  expect((await findJobMargin(phone.account.database.reader, { jobId }))?.incomeCents).toBe(8000);
});
