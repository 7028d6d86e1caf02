import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { deleteInvoice } from '../invoices/delete-invoice.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildContent,
  buildSeriesSchedule,
  createTestContext,
  insertJob,
  insertVisit,
  type TestContext,
} from '../testing/index.ts';
import { getOccurrenceVisitId } from './generate-visits.ts';
import { buildVisitInvoiceContent } from './visit-billing.ts';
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
  const context = await createTestContext();
  const job = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=2'));
  const getJobVisit = async (date: string) => ({
    job,
    visit: await context.store.get('visits', getOccurrenceVisitId(job.id, date)),
  });

  const { items } = buildVisitInvoiceContent(
    [await getJobVisit('2027-01-12'), await getJobVisit('2027-01-19')],
    'Australia/Sydney',
  );

  expect(items.map(({ description }) => description)).toEqual(['Tue 12 Jan: Labour', 'Tue 19 Jan: Labour']);
});
