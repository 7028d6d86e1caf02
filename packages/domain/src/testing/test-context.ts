import { v4 as createId } from 'uuid';
import { buildBusiness } from '../business/build-business.ts';
import type { Business } from '../business/business.ts';
import { getFirstLocationId } from '../clients/create-client.ts';
import { hashContent } from '../documents/content-hash.ts';
import type { DocumentContent } from '../documents/document-content.ts';
import type { AdjustmentNote } from '../invoices/adjustment-note.ts';
import type { Invoice, InvoiceFields } from '../invoices/invoice.ts';
import { issueInvoice } from '../invoices/issue-invoice.ts';
import type { Job } from '../jobs/job.ts';
import { getOneOffVisitId } from '../jobs/schedule-job.ts';
import { buildOneOffSchedule, type Schedule, type TimeRange } from '../jobs/schedule.ts';
import type { Visit } from '../jobs/visit.ts';
import type { MutationContext, Task } from '../mutations/mutation-context.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { issueQuote } from '../quotes/issue-quote.ts';
import type { Quote, QuoteFields } from '../quotes/quote.ts';
import type { StoreReader } from '../store/store.ts';
import { buildClientInput, buildContent, businessSetup, TEST_NOW, TEST_TIMES } from './builders.ts';
import { createMemoryStore, type MemoryStore } from './memory-store.ts';

export interface TestContext extends MutationContext {
  store: MemoryStore;
  enqueuedTasks: Task[];
}

/** Returns the server's context for a new business, at `TEST_NOW`. */
export async function createTestContext({
  business: overrides,
}: { business?: Partial<Business> } = {}): Promise<TestContext> {
  const store = createMemoryStore();
  const business = { ...buildBusiness(createId(), businessSetup, TEST_NOW), ...overrides };
  await store.insert('businesses', business);
  const enqueuedTasks: Task[] = [];
  return {
    store,
    business,
    createdAt: TEST_NOW,
    enqueuedTasks,
    server: {
      createId,
      createPublicToken: createId,
      enqueueTask: (task) => Promise.resolve(void enqueuedTasks.push(task)),
    },
  };
}

export async function insertClient(context: MutationContext, name = 'Priya Raman'): Promise<string> {
  const input = buildClientInput({ name });
  await runMutation(context, 'createClient', input);
  return input.clientId;
}

type WithClientName<Fields> = Partial<Fields> & { clientName?: string };

export async function insertDraftQuote(
  context: MutationContext,
  overrides: WithClientName<QuoteFields> = {},
): Promise<Quote> {
  const quoteId = createId();
  await runMutation(context, 'createQuote', {
    quoteId,
    expiresOn: '2027-02-11',
    ...(await prepareContent(context, overrides)),
  });
  return context.store.get('quotes', quoteId);
}

export async function insertSentQuote(
  context: MutationContext,
  overrides: WithClientName<QuoteFields> = {},
): Promise<Quote> {
  const quote = await insertDraftQuote(context, overrides);
  await issueQuote(context, { quoteId: quote.id, contentHash: hashContent(quote, context.business.gstRegistered) });
  return context.store.get('quotes', quote.id);
}

export async function insertJob(context: MutationContext, schedule: Schedule | null): Promise<Job> {
  const jobId = createId();
  await runMutation(context, 'createJob', { jobId, schedule, ...(await prepareContent(context, {})) });
  return context.store.get('jobs', jobId);
}

/** Returns a job's visits in time order. */
export async function listJobVisits(store: StoreReader, jobId: string): Promise<Visit[]> {
  const visits = await store.list('visits', 'jobId', jobId);
  return visits.sort((left, right) => left.startAt.localeCompare(right.startAt));
}

/** Inserts a one-off job, by default today from 10 to 11 am, and returns its visit. */
export async function insertVisit(context: MutationContext, times: TimeRange = TEST_TIMES): Promise<Visit> {
  const job = await insertJob(context, buildOneOffSchedule(times));
  return context.store.get('visits', getOneOffVisitId(job.id));
}

export async function insertDraftInvoice(
  context: MutationContext,
  overrides: WithClientName<InvoiceFields> = {},
): Promise<Invoice> {
  const invoiceId = createId();
  await runMutation(context, 'createInvoice', {
    invoiceId,
    jobId: null,
    dueDate: null,
    ...(await prepareContent(context, overrides)),
  });
  return context.store.get('invoices', invoiceId);
}

export async function insertIssuedInvoice(
  context: MutationContext,
  overrides: WithClientName<InvoiceFields> = {},
): Promise<Invoice> {
  const invoice = await insertDraftInvoice(context, overrides);
  await issueInvoice(context, {
    invoiceId: invoice.id,
    contentHash: hashContent(invoice, context.business.gstRegistered),
  });
  return context.store.get('invoices', invoice.id);
}

/** Records a cash payment, and returns its id. */
export async function insertPaymentFor(
  context: MutationContext,
  invoice: Invoice,
  amountCents: number,
): Promise<string> {
  const paymentId = createId();
  const contentHash = hashContent(invoice, context.business.gstRegistered);
  await runMutation(context, 'recordPayment', {
    paymentId,
    invoiceId: invoice.id,
    amountCents,
    method: 'cash',
    receivedAt: TEST_NOW,
    contentHash,
  });
  return paymentId;
}

export async function insertAdjustmentNote(
  context: MutationContext,
  invoice: Invoice,
  amountCents: number,
): Promise<AdjustmentNote> {
  const adjustmentNoteId = createId();
  const fields = { invoiceId: invoice.id, reason: 'Goodwill discount', amountCents, gstCode: null };
  await runMutation(context, 'createAdjustmentNote', { ...fields, adjustmentNoteId });
  return context.store.get('adjustmentNotes', adjustmentNoteId);
}

async function prepareContent(
  context: MutationContext,
  { clientName, ...overrides }: WithClientName<DocumentContent>,
): Promise<DocumentContent> {
  const clientId = overrides.clientId ?? (await insertClient(context, clientName));
  return buildContent(clientId, { locationId: getFirstLocationId(clientId), ...overrides });
}
