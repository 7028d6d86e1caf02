import { describe, expect, test } from 'vitest';
import { getOccurrenceVisitId } from '../jobs/generate-visits.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildItem,
  buildSeriesSchedule,
  createTestContext,
  insertPoolVisit,
  insertVisit,
  issueJobInvoice,
  issueVisitInvoice,
  saveVisitItem,
  type TestContext,
} from '../testing/index.ts';
import type { Invoice } from './invoice.ts';
import { getReplacementInvoiceId } from './reissue-invoice.ts';

async function reissueAndGetDraft(context: TestContext, invoiceId: string): Promise<Invoice> {
  await runMutation(context, 'reissueInvoice', { invoiceId });
  return context.store.get('invoices', getReplacementInvoiceId(invoiceId));
}

function listDescriptions({ items }: Invoice): string[] {
  return items.map(({ description }) => description);
}

describe("the replacement of a series' invoice", () => {
  /** A void invoice for a done visit of 12 January, and in advance for `visit` of 19 January, which has acid. */
  async function setUpVoidInvoice() {
    const context = await createTestContext();
    const doneVisit = await insertPoolVisit(context);
    const { job } = doneVisit;
    const visit = await context.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-19'));
    const acid = await saveVisitItem(context, { job, visit });
    const { id: invoiceId } = await issueVisitInvoice(context, [doneVisit, { job, visit }]);
    await runMutation(context, 'voidInvoice', { invoiceId });
    return { context, job, visit, acid, invoiceId };
  }

  test('leaves out the lines of a visit that was skipped since', async () => {
    const { context, visit, invoiceId } = await setUpVoidInvoice();
    await runMutation(context, 'skipVisit', { visit });

    expect(listDescriptions(await reissueAndGetDraft(context, invoiceId))).toEqual(['Tue 12 Jan: Pool service']);
  });

  test('leaves a skipped visit and its extra item billable', async () => {
    const { context, visit, acid, invoiceId } = await setUpVoidInvoice();
    await runMutation(context, 'skipVisit', { visit });

    await reissueAndGetDraft(context, invoiceId);

    expect(await context.store.get('visits', visit.id)).toMatchObject({ invoiceId: null });
    expect(await context.store.get('extraItems', acid.id)).toMatchObject({ invoiceId: null });
  });

  test("leaves out a skipped visit's lines after the job's items were replaced", async () => {
    const { context, job, visit, invoiceId } = await setUpVoidInvoice();
    await runMutation(context, 'skipVisit', { visit });
    await runMutation(context, 'updateJob', { jobId: job.id, changes: { items: [buildItem()] }, baseItemsHash: null });

    expect(listDescriptions(await reissueAndGetDraft(context, invoiceId))).toEqual(['Tue 12 Jan: Pool service']);
  });

  test("keeps an extra item's price after the job changes its tax mode, as it keeps the usual price", async () => {
    const { context, job, invoiceId } = await setUpVoidInvoice();
    await runMutation(context, 'updateJob', { jobId: job.id, changes: { taxMode: 'inclusive' }, baseItemsHash: null });

    const { items } = await reissueAndGetDraft(context, invoiceId);

    expect(items.map(({ unitPriceCents }) => unitPriceCents)).toEqual([6000, 6000, 895]);
  });

  test('leaves out the lines of a visit that a schedule edit has replaced', async () => {
    const { context, job, invoiceId } = await setUpVoidInvoice();
    await runMutation(context, 'scheduleJob', { jobId: job.id, schedule: buildSeriesSchedule('FREQ=WEEKLY;BYDAY=FR') });

    expect(listDescriptions(await reissueAndGetDraft(context, invoiceId))).toEqual(['Tue 12 Jan: Pool service']);
  });
});

test("the replacement of a one-off job's invoice keeps its lines and its skipped visit", async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  const job = await context.store.get('jobs', visit.jobId);
  const { id: invoiceId } = await issueJobInvoice(context, job, { visitIds: [visit.id] });
  await runMutation(context, 'voidInvoice', { invoiceId });
  await runMutation(context, 'skipVisit', { visit });

  expect(await reissueAndGetDraft(context, invoiceId)).toMatchObject({ items: job.items, visitIds: [visit.id] });
});
