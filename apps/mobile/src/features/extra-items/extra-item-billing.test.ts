import { getOccurrenceVisitId, runMutation, type Job, type MutationContext } from '@trade-service/domain';
import {
  buildAcid,
  buildItem,
  buildSeriesSchedule,
  insertDoneVisits,
  insertPoolVisit,
  issueVisitInvoice,
  saveVisitItem,
} from '@trade-service/domain/testing';
import { describe, expect } from 'vitest';
import { planInvoices } from '../../../../../dev/testing/plan-invoices.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { listUnpricedJobs } from '../billing/billing-queries.ts';
import { findJobMargin } from '../margins/margin-queries.ts';

test('extra items added on two offline phones are both in the monthly bill', async ({ owner, phone, otherPhone }) => {
  const { visit } = await owner.write(insertPoolVisit);
  for (const device of [phone, otherPhone]) await device.sync();
  for (const device of [phone, otherPhone]) {
    await device.mutate('saveExtraItem', { visit, item: buildAcid(), taxMode: 'exclusive' });
  }

  for (const device of [otherPhone, phone]) await device.sync();

  expect(await planInvoices(phone)).toMatchObject([{ totalCents: 6600 + 2 * 1969 }]);
});

test('an extra item that syncs after its visit was invoiced is in the next monthly bill', async ({ owner, phone }) => {
  const jobVisit = await owner.write(insertPoolVisit);
  await phone.sync();
  await phone.mutate('saveExtraItem', { visit: jobVisit.visit, item: buildAcid(), taxMode: 'exclusive' });
  await owner.write((context) => issueVisitInvoice(context, [jobVisit]));

  await phone.sync();

  expect(await planInvoices(phone)).toMatchObject([{ visitIds: [], totalCents: 1969 }]);
});

test('a discount added to an invoiced visit makes no invoice by itself', async ({ owner, phone }) => {
  const jobVisit = await owner.write(insertPoolVisit);
  await owner.write((context) => issueVisitInvoice(context, [jobVisit]));
  await owner.write((context) => saveVisitItem(context, jobVisit, buildAcid({ unitPriceCents: -500 })));

  await phone.sync();

  expect(await planInvoices(phone)).toEqual([]);
});

test("the phone's margin includes an extra item on a monthly invoice for two jobs", async ({ owner, phone }) => {
  const jobVisit = await owner.write(insertPoolVisit);
  await owner.write(async (context) => {
    await issueVisitInvoice(context, [jobVisit]);
    await saveVisitItem(context, jobVisit);
    await issueVisitInvoice(context, [jobVisit, await insertPoolVisit(context, { clientId: jobVisit.job.clientId })]);
  });

  await phone.sync();

  const margin = await findJobMargin(phone.account.database.reader, { jobId: jobVisit.job.id });
  expect(margin).toMatchObject({ incomeCents: 7790, materialCents: 840 });
});

test("the invoice's public page shows an extra item without its cost", async ({ server, owner }) => {
  const jobVisit = await owner.write(insertPoolVisit);
  await owner.write((context) => saveVisitItem(context, jobVisit, buildAcid({ qty: 1, unitCostCents: 4321 })));
  const { publicToken } = await owner.write((context) => issueVisitInvoice(context, [jobVisit]));

  const page = await (await fetch(`${server.url}/i/${publicToken}`)).text();

  expect(page).toContain('Tue 12 Jan: Acid');
  expect(page).not.toContain('43.21');
});

test.for(['the extra item', 'the weekday'])(
  'an extra item goes on the new weekday when %s syncs first',
  async (firstEdit, { owner, phone, otherPhone }) => {
    const { job } = await owner.write(insertPoolVisit);
    const visit = await owner.write(({ store }) => store.get('visits', getOccurrenceVisitId(job.id, '2027-01-19')));
    for (const device of [phone, otherPhone]) await device.sync();
    await phone.mutate('saveExtraItem', { visit, item: buildAcid(), taxMode: 'exclusive' });
    await otherPhone.mutate('scheduleJob', { jobId: job.id, schedule: buildSeriesSchedule('FREQ=WEEKLY;BYDAY=FR') });

    if (firstEdit === 'the weekday') await otherPhone.sync();
    for (const device of [phone, otherPhone, phone]) await device.sync();

    const { visits, extraItems } = await phone.getAllRows();
    expect(extraItems).toMatchObject([{ visitId: getOccurrenceVisitId(job.id, '2027-01-22') }]);
    expect(visits).not.toContainEqual(expect.objectContaining({ id: visit.id }));
  },
);

describe('a done visit with an extra item and no usual price', () => {
  async function insertUnpricedVisit(context: MutationContext): Promise<Job> {
    const { job, jobVisits } = await insertDoneVisits(context, [], { doneCount: 1 });
    await context.store.update('jobs', job.id, { billing: 'monthly' });
    for (const jobVisit of jobVisits) await saveVisitItem(context, jobVisit);
    return job;
  }

  test('is reported as unpriced', async ({ owner, phone }) => {
    await owner.write(insertUnpricedVisit);

    await phone.sync();

    const unpricedJobs = await listUnpricedJobs(phone.account.database.reader, { timezone: 'Australia/Sydney' });
    expect(unpricedJobs).toMatchObject([{ visitCount: 1 }]);
  });

  test('is left out of the monthly bill', async ({ owner, phone }) => {
    await owner.write(insertUnpricedVisit);

    await phone.sync();

    expect(await planInvoices(phone)).toEqual([]);
  });

  test('is billed with the item once the job has a price', async ({ owner, phone }) => {
    const { id: jobId } = await owner.write(insertUnpricedVisit);
    const changes = { items: [buildItem({ unitPriceCents: 6000 })] };
    await owner.write((context) => runMutation(context, 'updateJob', { jobId, changes, baseItemsHash: null }));

    await phone.sync();

    expect(await planInvoices(phone)).toMatchObject([{ totalCents: 6600 + 1969 }]);
  });
});
