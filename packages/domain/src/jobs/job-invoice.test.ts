import { describe, expect, test } from 'vitest';
import { calculateTotals } from '../money/calculate-totals.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildAcid,
  createTestContext,
  insertPoolVisit,
  issueVisitInvoice,
  saveVisitItem,
  TEST_TIMES,
  type TestContext,
} from '../testing/index.ts';
import { getOccurrenceVisitId } from './generate-visits.ts';
import { buildJobInvoice } from './job-invoice.ts';
import type { VisitInvoice } from './visit-invoice.ts';

async function buildInvoice({ store, business }: TestContext, jobId: string, visitId?: string): Promise<VisitInvoice> {
  const job = await store.get('jobs', jobId);
  const visits = await store.list('visits', 'jobId', jobId);
  return buildJobInvoice(
    { job, visits, extraItems: await store.list('extraItems', 'jobId', jobId), visitId },
    business,
  );
}

function listDescriptions({ content }: VisitInvoice): string[] {
  return content.items.map(({ description }) => description);
}

/** A series whose first visit got `item` after its invoice was issued. */
async function setUpLateExtraItem(item = buildAcid()) {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context);
  await issueVisitInvoice(context, [jobVisit]);
  await saveVisitItem(context, jobVisit, item);
  return { context, jobId: jobVisit.job.id };
}

test.for([
  ['exclusive', { subtotalCents: 8238, gstCents: 824, totalCents: 9062 }],
  ['inclusive', { subtotalCents: 7490, gstCents: 748, totalCents: 8238 }],
] as const)('a $60.00 visit with 2.5 × $8.95 of extras has exact totals in %s mode', async ([taxMode, expected]) => {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context, { taxMode });
  await saveVisitItem(context, jobVisit, buildAcid({ qty: 2.5 }));

  const { content } = await buildInvoice(context, jobVisit.job.id);

  expect(calculateTotals({ ...content, gstRegistered: true })).toEqual(expected);
});

test("a visit's invoice leaves out the extra items of another unbilled visit", async () => {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context);
  await saveVisitItem(context, jobVisit);

  const invoice = await buildInvoice(context, jobVisit.job.id, getOccurrenceVisitId(jobVisit.job.id, '2027-01-19'));

  expect(listDescriptions(invoice)).toEqual(['Tue 19 Jan: Pool service']);
});

test("an extra item added to an invoiced visit joins the next visit's invoice, under its own date", async () => {
  const { context, jobId } = await setUpLateExtraItem();

  const invoice = await buildInvoice(context, jobId, getOccurrenceVisitId(jobId, '2027-01-19'));

  expect(listDescriptions(invoice)).toEqual(['Tue 12 Jan: Acid', 'Tue 19 Jan: Pool service']);
});

test('an extra item added to an invoiced visit is billed alone while no visit is due', async () => {
  const { context, jobId } = await setUpLateExtraItem();

  expect(listDescriptions(await buildInvoice(context, jobId))).toEqual(['Tue 12 Jan: Acid']);
});

test('a discount added to an invoiced visit is not billed alone', async () => {
  const { context, jobId } = await setUpLateExtraItem(buildAcid({ description: 'Discount', unitPriceCents: -500 }));

  const invoice = await buildInvoice(context, jobId);

  expect(listDescriptions(invoice)).toEqual(['Tue 12 Jan: Discount', 'Tue 19 Jan: Pool service']);
});

describe('after a series changes from excluding GST to including it', () => {
  function changeTaxMode(context: TestContext, jobId: string): Promise<void> {
    return runMutation(context, 'updateJob', { jobId, changes: { taxMode: 'inclusive' }, baseItemsHash: null });
  }

  function getTotalCents({ content }: VisitInvoice): number {
    return calculateTotals({ ...content, gstRegistered: true }).totalCents;
  }

  test("a planned visit's extra item keeps its unit price, as the job's item does", async () => {
    const context = await createTestContext();
    const { job } = await insertPoolVisit(context);
    const visit = await context.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-19'));
    await saveVisitItem(context, { job, visit });
    await changeTaxMode(context, job.id);

    const { content } = await buildInvoice(context, job.id, visit.id);

    expect(content).toMatchObject({ taxMode: 'inclusive', items: [{ unitPriceCents: 6000 }, { unitPriceCents: 895 }] });
  });

  test('a done visit and its extra item keep their total', async () => {
    const context = await createTestContext();
    const jobVisit = await insertPoolVisit(context);
    await saveVisitItem(context, jobVisit);
    await changeTaxMode(context, jobVisit.job.id);

    expect(getTotalCents(await buildInvoice(context, jobVisit.job.id))).toBe(6600 + 1969);
  });

  test("a done visit's late extra item stays off the next visit's invoice", async () => {
    const { context, jobId } = await setUpLateExtraItem();
    await changeTaxMode(context, jobId);

    const invoice = await buildInvoice(context, jobId, getOccurrenceVisitId(jobId, '2027-01-19'));

    expect(listDescriptions(invoice)).toEqual(['Tue 19 Jan: Pool service']);
  });

  test("a done visit's late extra item keeps its total on an invoice of its own", async () => {
    const { context, jobId } = await setUpLateExtraItem();
    await changeTaxMode(context, jobId);

    expect(getTotalCents(await buildInvoice(context, jobId))).toBe(1969);
  });
});

test('a series that becomes a multi-day job still bills its extra items', async () => {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context);
  await saveVisitItem(context, jobVisit);
  const schedule = { ...TEST_TIMES, scheduleType: 'multiday', rrule: null, dates: ['2027-01-12', '2027-01-13'] };
  await runMutation(context, 'scheduleJob', { jobId: jobVisit.job.id, schedule });

  expect(listDescriptions(await buildInvoice(context, jobVisit.job.id))).toEqual(['Pool service', 'Tue 12 Jan: Acid']);
});
