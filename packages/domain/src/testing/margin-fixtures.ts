import { sortBy } from 'es-toolkit/array';
import { v4 as createId } from 'uuid';
import type { Expense } from '../expenses/expense.ts';
import type { Invoice } from '../invoices/invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import type { Job } from '../jobs/job.ts';
import type { Schedule } from '../jobs/schedule.ts';
import type { JobVisit } from '../jobs/visit-billing.ts';
import { buildVisitInvoice } from '../jobs/visit-invoice.ts';
import { completeVisit } from '../jobs/visit-progress.ts';
import type { LineItem } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { runMutation, type MutationInput } from '../mutations/phone-mutations.ts';
import { buildContent, buildItem, buildSeriesSchedule } from './builders.ts';
import { insertExpense } from './expense-builders.ts';
import { insertClient, listJobVisits } from './test-context.ts';

/** By default, a part that cost $400.00 and sells for $500.00. */
export function buildMaterial(overrides: Partial<LineItem> = {}): LineItem {
  return buildItem({
    description: 'Pump',
    kind: 'material',
    unitPriceCents: 50_000,
    unitCostCents: 40_000,
    ...overrides,
  });
}

interface JobOptions extends Partial<Pick<Job, 'clientId' | 'projectId' | 'taxMode'>> {
  schedule?: Schedule;
}

export async function insertJobWithItems(
  context: MutationContext,
  items: LineItem[],
  options: JobOptions = {},
): Promise<Job> {
  const jobId = createId();
  const content = buildContent(options.clientId ?? (await insertClient(context)), { items });
  await runMutation(context, 'createJob', { ...content, jobId, schedule: null, ...options });
  return context.store.get('jobs', jobId);
}

/** Inserts a weekly series of four visits from 12 January, completes the first `doneCount`, and returns those. */
export async function insertDoneVisits(
  context: MutationContext,
  items: LineItem[],
  { doneCount, ...options }: JobOptions & { doneCount: number },
): Promise<{ job: Job; jobVisits: JobVisit[] }> {
  const job = await insertJobWithItems(context, items, {
    ...options,
    schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=4'),
  });
  const visits = (await listJobVisits(context.store, job.id)).slice(0, doneCount);
  for (const visit of visits) await completeVisit(context, { visit });
  return { job, jobVisits: visits.map((visit) => ({ job, visit })) };
}

/** Issues an invoice with the job's content, unless `overrides` replaces it. */
export function issueJobInvoice(
  context: MutationContext,
  job: Job,
  overrides: Partial<MutationInput<'createInvoice'>> = {},
): Promise<Invoice> {
  return issueNewInvoice(context, { ...job, invoiceId: createId(), jobId: job.id, dueDate: null, ...overrides });
}

/** Returns the input with which monthly billing would invoice what is unbilled on `jobVisits`. */
export async function buildVisitInvoiceInput(
  { store, business }: MutationContext,
  jobVisits: JobVisit[],
): Promise<MutationInput<'createInvoice'>> {
  const billableVisits = await Promise.all(
    jobVisits.map(async ({ job, visit }) => ({
      job,
      visit: await store.get('visits', visit.id),
      extraItems: (await store.list('extraItems', 'visitId', visit.id)).filter(({ invoiceId }) => invoiceId === null),
    })),
  );
  const [first, ...others] = sortBy(billableVisits, [({ visit }) => visit.startAt]);
  if (!first) throw new Error('jobVisits is empty; expected at least 1 visit');
  const { content, ...links } = buildVisitInvoice([first, ...others], business);
  const jobId = others.every(({ job }) => job.id === first.job.id) ? first.job.id : null;
  return { ...content, ...links, invoiceId: createId(), jobId, dueDate: null };
}

/** Issues an invoice for `jobVisits` as monthly billing does, after `editItems` has changed its lines. */
export async function issueVisitInvoice(
  context: MutationContext,
  jobVisits: JobVisit[],
  editItems = (items: LineItem[]): LineItem[] => items,
): Promise<Invoice> {
  const input = await buildVisitInvoiceInput(context, jobVisits);
  return issueNewInvoice(context, { ...input, items: editItems(input.items) });
}

export async function issueNewInvoice(
  context: MutationContext,
  input: MutationInput<'createInvoice'>,
): Promise<Invoice> {
  await runMutation(context, 'createInvoice', input);
  await issueInvoice(context, { invoiceId: input.invoiceId, contentHash: null });
  return context.store.get('invoices', input.invoiceId);
}

/** By default, the receipt of `buildMaterial`'s part: $400.00 plus $40.00 GST. */
export function insertReceipt(
  context: MutationContext,
  overrides: Partial<MutationInput<'createExpense'>>,
): Promise<Expense> {
  return insertExpense(context, { amountCents: 44_000, ...overrides });
}

export async function insertProject(context: MutationContext, clientId: string, name = 'Bathroom'): Promise<string> {
  const projectId = createId();
  await runMutation(context, 'createProject', { projectId, clientId, name });
  return projectId;
}

/** Links the job's first line, which is a material. */
export async function linkFirstLine(context: MutationContext, job: Job, expenseId: string | null): Promise<void> {
  const lineId = job.items[0]?.id;
  await runMutation(context, 'linkMaterial', { table: 'jobs', documentId: job.id, lineId, expenseId });
}
