import { getOccurrenceVisitId, runMutation, type JobVisit, type MutationContext } from '@trade-service/domain';
import { buildAcid, insertPoolVisit, issueVisitInvoice, saveVisitItem } from '@trade-service/domain/testing';
import { describe, expect } from 'vitest';
import { syncAndPlanInvoices } from '../../../../../dev/testing/plan-invoices.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { isReadyToBill } from '../jobs/billing-queries.ts';
import { getNeedsYou, type NeedsYou } from '../today/needs-you-queries.ts';

const timezone = 'Australia/Sydney';
const discount = buildAcid({ qty: 1, unitPriceCents: -500 });

async function syncAndGetNeedsYou(phone: TestPhone, today = '2027-01-12'): Promise<NeedsYou> {
  await phone.sync();
  return getNeedsYou(phone.account.database.reader, { today, timezone });
}

/** Inserts a series that is billed per visit. Its visit of 12 January gets `item` after it was invoiced. */
async function insertLateItem(context: MutationContext, item = buildAcid()): Promise<JobVisit> {
  const jobVisit = await insertPoolVisit(context);
  await context.store.update('jobs', jobVisit.job.id, { billing: 'per_visit' });
  await issueVisitInvoice(context, [jobVisit]);
  await saveVisitItem(context, jobVisit, item);
  return jobVisit;
}

async function getNextVisit({ store }: MutationContext, { job }: JobVisit): Promise<JobVisit> {
  return { job, visit: await store.get('visits', getOccurrenceVisitId(job.id, '2027-01-19')) };
}

describe('an extra item on a visit that was invoiced in advance', () => {
  async function insertPrepaidVisit(context: MutationContext): Promise<JobVisit> {
    const jobVisit = await getNextVisit(context, await insertPoolVisit(context));
    await context.store.update('jobs', jobVisit.job.id, { billing: 'per_visit' });
    await issueVisitInvoice(context, [jobVisit]);
    await saveVisitItem(context, jobVisit);
    return jobVisit;
  }

  test('is left out of monthly billing until the visit starts', async ({ owner, phone }) => {
    await owner.write(insertPrepaidVisit);

    expect(await syncAndPlanInvoices(phone)).toMatchObject([{ extraItemIds: [] }]);
  });

  test('is offered for billing when the visit is completed', async ({ owner, phone }) => {
    const { visit } = await owner.write(insertPrepaidVisit);
    await phone.sync();

    await phone.mutate('completeVisit', { visit });

    expect(await isReadyToBill(phone.account.database.reader, visit.id)).toBe(true);
  });
});

describe('Today', () => {
  test('lists a late extra item of an ended series', async ({ owner, phone }) => {
    const { job, visit } = await owner.write((context) => insertLateItem(context));
    await owner.write((context) => runMutation(context, 'endSeries', { jobId: job.id }));

    expect((await syncAndGetNeedsYou(phone)).uninvoicedVisits).toMatchObject([{ visit: { id: visit.id } }]);
  });

  test('lists only the unbilled visit whose invoice a late extra item joins', async ({ owner, phone }) => {
    const { visit } = await owner.write(async (context) => getNextVisit(context, await insertLateItem(context)));
    await owner.write((context) => runMutation(context, 'completeVisit', { visit }));

    expect((await syncAndGetNeedsYou(phone)).uninvoicedVisits).toMatchObject([{ visit: { id: visit.id } }]);
  });

  test('does not list a late discount', async ({ owner, phone }) => {
    await owner.write((context) => insertLateItem(context, discount));

    expect((await syncAndGetNeedsYou(phone)).uninvoicedVisits).toEqual([]);
  });

  test('does not count a monthly client who has only a late discount', async ({ owner, phone }) => {
    const { job } = await owner.write((context) => insertLateItem(context, discount));
    await owner.write(({ store }) => store.update('jobs', job.id, { billing: 'monthly' }));

    expect(await syncAndGetNeedsYou(phone, '2027-02-01')).toMatchObject({ monthlyClientCount: 0 });
  });
});

test('a free late extra item makes no invoice by itself', async ({ owner, phone }) => {
  await owner.write((context) => insertLateItem(context, buildAcid({ unitPriceCents: 0 })));

  expect(await syncAndPlanInvoices(phone)).toEqual([]);
});

test('a late discount joins the next monthly bill after the series changes its tax mode', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    const { job, visit } = await getNextVisit(context, await insertLateItem(context, discount));
    await runMutation(context, 'updateJob', { jobId: job.id, changes: { taxMode: 'inclusive' }, baseItemsHash: null });
    await runMutation(context, 'completeVisit', { visit });
  });

  expect(await syncAndPlanInvoices(phone)).toMatchObject([{ totalCents: 6000 - 550 }]);
});

test('a late extra item keeps its total after the series changes its tax mode', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    const { job, visit } = await getNextVisit(context, await insertLateItem(context));
    await runMutation(context, 'updateJob', { jobId: job.id, changes: { taxMode: 'inclusive' }, baseItemsHash: null });
    await runMutation(context, 'completeVisit', { visit });
  });

  expect(await syncAndPlanInvoices(phone)).toMatchObject([{ totalCents: 1969 }, { totalCents: 6000 }]);
});
