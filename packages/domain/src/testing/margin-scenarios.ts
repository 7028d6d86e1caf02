import { v4 as createId } from 'uuid';
import type { Expense } from '../expenses/expense.ts';
import type { Job } from '../jobs/job.ts';
import { calculateJobMargins, type JobMargin } from '../margins/job-margins.ts';
import { buildItem } from './builders.ts';
import { buildMaterial, insertJobWithItems, insertReceipt, issueJobInvoice, linkFirstLine } from './margin-fixtures.ts';
import { createTestContext, type TestContext } from './test-context.ts';

/** Returns the job's margin from every row of its client. */
export async function getJobMargin({ store, business }: TestContext, { id, clientId }: Job): Promise<JobMargin> {
  const otherJobs = await store.list('jobs', 'clientId', clientId);
  const invoices = await store.list('invoices', 'clientId', clientId);
  const visits = await Promise.all(otherJobs.map((job) => store.list('visits', 'jobId', job.id)));
  const extraItems = await Promise.all(otherJobs.map((job) => store.list('extraItems', 'jobId', job.id)));
  const notes = await Promise.all(invoices.map((invoice) => store.list('adjustmentNotes', 'invoiceId', invoice.id)));
  const records = {
    jobs: [await store.get('jobs', id)],
    otherJobs,
    visits: visits.flat(),
    extraItems: extraItems.flat(),
    invoices,
    adjustmentNotes: notes.flat(),
    expenses: await store.list('expenses', 'jobId', id),
  };
  const [margin] = calculateJobMargins(records, business);
  if (!margin) throw new Error(`Job ${id} has no margin`);
  return margin;
}

interface JobScenario {
  context: TestContext;
  job: Job;
}

export const pump = buildMaterial({ id: createId() });

/** A job of $1,000.00 before GST, whose first line is a part that cost $400.00. */
export async function setUpPumpJob({ gstRegistered = true } = {}): Promise<JobScenario> {
  const context = await createTestContext({ business: { gstRegistered } });
  return { context, job: await insertJobWithItems(context, [pump, buildItem({ qty: 5 })]) };
}

export async function setUpLinkedPumpJob(options?: {
  gstRegistered: boolean;
}): Promise<JobScenario & { expense: Expense }> {
  const { context, job } = await setUpPumpJob(options);
  await issueJobInvoice(context, job);
  const expense = await insertReceipt(context, { jobId: job.id });
  await linkFirstLine(context, job, expense.id);
  return { context, job, expense };
}
