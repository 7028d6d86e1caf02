import { completeVisit, getOccurrenceVisitId, updateJob, voidInvoice, type Job } from '@trade-service/domain';
import { buildItem, buildSeriesSchedule, insertJob } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { syncAndPlanInvoices } from '../../../../../dev/testing/plan-invoices.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { findOmittedWork, type PlannedInvoice } from './billing-queries.ts';
import { sendPlannedInvoice, type BillingAttempt, type BillingResult } from './send-planned-invoice.ts';

/** A weekly job of $110.00 a visit, with its visits of 12 and 19 January done. */
async function insertServicedJob(owner: TestOwner, changes: Partial<Job> = {}): Promise<void> {
  await owner.write(async (context) => {
    const job = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=3'));
    await updateJob(context, { jobId: job.id, changes, baseItemsHash: null });
    for (const date of ['2027-01-12', '2027-01-19'])
      await completeVisit(context, { visit: await context.store.get('visits', getOccurrenceVisitId(job.id, date)) });
  });
}

function sendAll(phone: TestPhone, invoices: BillingAttempt[]): Promise<BillingResult[]> {
  phone.account.sync.setConditions({ isOnline: true });
  return Promise.all(invoices.map((invoice) => sendPlannedInvoice(phone.account, invoice, true)));
}

test.for([
  [null, 22_000],
  ['2027-01-18', 11_000],
] as const)('the completed visits through %s come to %i cents', async ([lastDate, totalCents], { owner, phone }) => {
  await insertServicedJob(owner);

  expect(await syncAndPlanInvoices(phone, lastDate)).toMatchObject([{ totalCents }]);
});

test('visits with more than 500 lines in all are split between invoices', async ({ owner, phone }) => {
  const items = Array.from({ length: 251 }, (_, index) => buildItem({ description: `Unit ${index}` }));
  await insertServicedJob(owner, { items });

  const results = await sendAll(phone, await syncAndPlanInvoices(phone));

  expect(results).toMatchObject([{ outcome: 'sent' }, { outcome: 'sent' }]);
});

test('two phones that bill at once send one invoice', async ({ server, owner, phone, otherPhone }) => {
  await insertServicedJob(owner);
  const [invoices, otherInvoices] = [await syncAndPlanInvoices(phone), await syncAndPlanInvoices(otherPhone)];

  const results = await Promise.all([sendAll(phone, invoices), sendAll(otherPhone, otherInvoices)]);

  expect(
    results
      .flat()
      .map(({ outcome }) => outcome)
      .sort(),
  ).toEqual(['failed', 'sent']);
  expect((await owner.getAllRows()).invoices).toHaveLength(1);
  expect(server.inbox.messages).toHaveLength(1);
});

test('voiding the invoice makes its visits billable again', async ({ owner, phone, otherPhone }) => {
  await insertServicedJob(owner);
  const [result] = await sendAll(phone, await syncAndPlanInvoices(phone));
  const plannedAfterSending = await syncAndPlanInvoices(otherPhone);

  await owner.write((context) => voidInvoice(context, { invoiceId: String(result?.invoiceId) }));

  expect(plannedAfterSending).toEqual([]);
  expect(await syncAndPlanInvoices(otherPhone)).toMatchObject([{ totalCents: 22_000 }]);
});

/** Sends `invoices` again, as the attempts that follow `results`. */
async function retryAll(phone: TestPhone, invoices: PlannedInvoice[], results: BillingResult[]) {
  await phone.sync();
  return sendAll(
    phone,
    invoices.map((invoice, index) => ({ ...invoice, invoiceId: results[index]?.invoiceId })),
  );
}

test('a retry after a failed delivery sends the same invoice', async ({ server, owner, phone }) => {
  await insertServicedJob(owner);
  const invoices = await syncAndPlanInvoices(phone);
  server.inbox.isDown = true;
  const results = await sendAll(phone, invoices);
  server.inbox.isDown = false;

  const retryResults = await retryAll(phone, invoices, results);

  expect(retryResults).toMatchObject([{ outcome: 'sent', invoiceId: results[0]?.invoiceId }]);
  expect(server.inbox.messages).toHaveLength(1);
});

test('a retry of an invoice that was delivered sends nothing', async ({ server, owner, phone }) => {
  await insertServicedJob(owner);
  const invoices = await syncAndPlanInvoices(phone);
  const results = await sendAll(phone, invoices);

  const retryResults = await retryAll(phone, invoices, results);

  expect(retryResults).toEqual(results);
  expect(server.inbox.messages).toHaveLength(1);
});

async function syncAndFindOmittedWork(phone: TestPhone, today: string) {
  await phone.sync();
  return findOmittedWork(phone.account.database.reader, { today, timezone: 'Australia/Sydney' });
}

test('a job with completed visits and no items is reported as unpriced', async ({ owner, phone }) => {
  await insertServicedJob(owner, { billing: 'monthly', items: [] });

  expect(await syncAndFindOmittedWork(phone, '2027-01-20')).toMatchObject({ unpricedJobs: [{ visitCount: 2 }] });
});

test('a past visit that was never completed is reported as unfinished', async ({ owner, phone }) => {
  await insertServicedJob(owner, { billing: 'monthly' });

  expect(await syncAndFindOmittedWork(phone, '2027-01-27')).toMatchObject({
    unpricedJobs: [],
    unfinishedVisits: [{ visit: { occurrenceDate: '2027-01-26' } }],
  });
});
