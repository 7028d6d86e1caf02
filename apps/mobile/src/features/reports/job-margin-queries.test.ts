import { randomUUID } from 'node:crypto';
import { getReportPeriod, issueInvoice, runMutation, voidInvoice, type MutationContext } from '@trade-service/domain';
import {
  buildContent,
  buildSeriesSchedule,
  insertExpense,
  insertJob,
  listJobVisits,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { listRankedJobs } from './job-margin-queries.ts';

/** Inserts a job that is invoiced for $100.00 ex GST. */
async function insertInvoicedJob(context: MutationContext): Promise<{ jobId: string; invoiceId: string }> {
  const { id: jobId, clientId } = await insertJob(context, null);
  const invoiceId = randomUUID();
  await runMutation(context, 'createInvoice', { ...buildContent(clientId), invoiceId, jobId, dueDate: null });
  await issueInvoice(context, { invoiceId, contentHash: null });
  return { jobId, invoiceId };
}

async function loadRankedJobs(owner: TestOwner, phone: TestPhone) {
  await phone.sync();
  const business = await phone.store.get('businesses', owner.businessId);
  return listRankedJobs(phone.account.database.reader, { business, range: getReportPeriod('month', '2027-01-12') });
}

test('jobs are ranked by margin, with costs from outside the period', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    for (const amountCents of [13_200, 4400, 8800]) {
      const { jobId } = await insertInvoicedJob(context);
      await insertExpense(context, { jobId, amountCents, date: '2026-12-20' });
    }
  });

  expect((await loadRankedJobs(owner, phone)).map(({ marginPercent }) => marginPercent)).toEqual([60, 20, -20]);
});

test('a job whose invoice is void or from another period is left out', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    await voidInvoice(context, await insertInvoicedJob(context));
    await insertInvoicedJob({ ...context, createdAt: '2026-12-01T00:00:00.000Z' });
  });

  expect(await loadRankedJobs(owner, phone)).toEqual([]);
});

test('a series is found through its visit on an invoice that has no jobId', async ({ owner, phone }) => {
  const jobId = await owner.write(async (context) => {
    const job = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=1'));
    const visitIds = (await listJobVisits(context.store, job.id)).map(({ id }) => id);
    const invoice = { ...buildContent(job.clientId), invoiceId: randomUUID(), jobId: null, dueDate: null, visitIds };
    await runMutation(context, 'createInvoice', invoice);
    await issueInvoice(context, { invoiceId: invoice.invoiceId, contentHash: null });
    return job.id;
  });

  expect(await loadRankedJobs(owner, phone)).toMatchObject([{ jobId, incomeCents: 10_000 }]);
});
