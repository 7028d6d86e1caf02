import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { deleteInvoice } from '../invoices/delete-invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import { getReplacementInvoiceId, reissueInvoice } from '../invoices/reissue-invoice.ts';
import { voidInvoice } from '../invoices/void-invoice.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildContent,
  buildItem,
  buildSeriesSchedule,
  createTestContext,
  insertClient,
  insertJob,
  insertVisit,
  listJobVisits,
  TEST_TIMES,
  type TestContext,
} from '../testing/index.ts';
import { getOccurrenceVisitId } from './generate-visits.ts';
import { buildJobInvoice } from './job-invoice.ts';
import { scheduleJob } from './schedule-job.ts';
import { updateJob } from './update-job.ts';
import { getVisitPricing, selectVisitsToBill } from './visit-billing.ts';
import { buildVisitInvoice } from './visit-invoice.ts';
import { completeVisit, skipVisit } from './visit-progress.ts';
import type { Visit } from './visit.ts';

async function billVisit(context: TestContext, visit: Visit): Promise<string> {
  const invoiceId = createId();
  const { clientId } = await context.store.get('jobs', visit.jobId);
  await runMutation(context, 'createInvoice', {
    ...buildContent(clientId),
    invoiceId,
    jobId: visit.jobId,
    visitIds: [visit.id],
    dueDate: null,
  });
  return invoiceId;
}

/** A job of $100.00 on 12 and 19 January, and its first visit. */
async function setUpSeries() {
  const context = await createTestContext();
  const job = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=2'));
  return { context, job, visit: await context.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-12')) };
}

test('a visit cannot be on two invoices', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await billVisit(context, visit);

  await expect(billVisit(context, visit)).rejects.toMatchObject({ code: 'visit_already_billed' });
});

test('deleting its invoice makes a visit billable again', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);

  await deleteInvoice(context, { invoiceId: await billVisit(context, visit) });

  expect(await context.store.get('visits', visit.id)).toMatchObject({ invoiceId: null });
});

test("an invoice for visits lists each visit's items under its date", async () => {
  const { context, job } = await setUpSeries();
  const getJobVisit = async (date: string) => ({
    job,
    visit: await context.store.get('visits', getOccurrenceVisitId(job.id, date)),
    extraItems: [],
  });

  const { items } = buildVisitInvoice(
    [await getJobVisit('2027-01-12'), await getJobVisit('2027-01-19')],
    context.business,
  ).content;

  expect(items.map(({ description }) => description)).toEqual(['Tue 12 Jan: Labour', 'Tue 19 Jan: Labour']);
});

test('the replacement of a void invoice bills its visits', async () => {
  const { context, visit } = await setUpSeries();
  const invoiceId = await billVisit(context, visit);
  await issueInvoice(context, { invoiceId, contentHash: null });
  await voidInvoice(context, { invoiceId });

  await reissueInvoice(context, { invoiceId });

  expect(await context.store.get('visits', visit.id)).toMatchObject({ invoiceId: getReplacementInvoiceId(invoiceId) });
});

test('a price rise applies only to the visits that are not done', async () => {
  const { context, job, visit } = await setUpSeries();
  await completeVisit(context, { visit });

  const changes = { items: [buildItem({ unitPriceCents: 12_000 })] };
  await updateJob(context, { jobId: job.id, changes, baseItemsHash: null });

  const prices = (await listJobVisits(context.store, job.id)).map(
    (jobVisit) => getVisitPricing({ job: { ...job, ...changes }, visit: jobVisit }).items[0]?.unitPriceCents,
  );
  expect(prices).toEqual([10_000, 12_000]);
});

test('a series with a done visit cannot change client', async () => {
  const { context, job, visit } = await setUpSeries();
  await completeVisit(context, { visit });
  const changes = { clientId: await insertClient(context), locationId: null };

  await expect(updateJob(context, { jobId: job.id, changes, baseItemsHash: null })).rejects.toMatchObject({
    code: 'job_has_billing',
  });
});

test("a visit on a series' draft invoice cannot be skipped", async () => {
  const { context, visit } = await setUpSeries();
  await billVisit(context, visit);

  await expect(skipVisit(context, { visit })).rejects.toMatchObject({ code: 'visit_on_draft' });
});

test('an invoice for a series with no done visit bills the next one', async () => {
  const { context, job, visit } = await setUpSeries();

  expect(selectVisitsToBill(job, await listJobVisits(context.store, job.id))).toEqual([visit]);
});

test('an invoice for a one-off job bills its visit before that is done', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  const job = await context.store.get('jobs', visit.jobId);

  expect(buildJobInvoice({ job, visits: [visit], extraItems: [] }, context.business).visitIds).toEqual([visit.id]);
});

test('the days of an invoiced multi-day job can still change', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await billVisit(context, visit);
  const dates = ['2027-01-13', '2027-01-14'];

  await scheduleJob(context, {
    jobId: visit.jobId,
    schedule: { ...TEST_TIMES, scheduleType: 'multiday', rrule: null, dates },
  });

  expect((await listJobVisits(context.store, visit.jobId)).map(({ occurrenceDate }) => occurrenceDate)).toEqual(dates);
});
