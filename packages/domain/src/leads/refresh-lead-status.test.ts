import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { hashContent } from '../documents/content-hash.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { answerQuote } from '../quotes/answer-quote.ts';
import { issueQuote } from '../quotes/issue-quote.ts';
import { buildContent } from '../testing/builders.ts';
import { insertLead } from '../testing/insert-lead.ts';
import { createTestContext, insertClient, type TestContext } from '../testing/test-context.ts';
import type { LeadStatus } from './lead.ts';

interface QuotedLead {
  context: TestContext;
  leadId: string;
  quoteId: string;
}

async function createQuotedLead(): Promise<QuotedLead> {
  const context = await createTestContext();
  const leadId = await insertLead(context);
  return { context, leadId, quoteId: await insertLeadQuote(context, leadId) };
}

async function insertLeadQuote(context: TestContext, leadId: string): Promise<string> {
  const quoteId = createId();
  const content = buildContent(await insertClient(context));
  await runMutation(context, 'createQuote', { ...content, quoteId, leadId, expiresOn: '2027-02-11' });
  return quoteId;
}

async function insertLeadJob(context: TestContext, leadId: string): Promise<string> {
  const jobId = createId();
  const content = buildContent(await insertClient(context));
  await runMutation(context, 'createJob', { ...content, jobId, leadId, schedule: null });
  return jobId;
}

async function sendQuote(context: TestContext, quoteId: string): Promise<void> {
  await issueQuote(context, { quoteId, contentHash: hashContent(await context.store.get('quotes', quoteId), true) });
}

async function getLeadStatus(context: TestContext, leadId: string): Promise<LeadStatus> {
  return (await context.store.get('leads', leadId)).status;
}

test('booking a job wins its lead', async () => {
  const context = await createTestContext();
  const leadId = await insertLead(context);

  await insertLeadJob(context, leadId);

  expect(await getLeadStatus(context, leadId)).toBe('won');
});

test('a later quote leaves a booked lead won', async () => {
  const context = await createTestContext();
  const leadId = await insertLead(context);
  await insertLeadJob(context, leadId);

  await insertLeadQuote(context, leadId);

  expect(await getLeadStatus(context, leadId)).toBe('won');
});

test("an accepted quote's job has the quote's leadId", async () => {
  const { context, leadId, quoteId } = await createQuotedLead();

  await runMutation(context, 'acceptQuote', { quoteId });

  expect(await context.store.list('jobs', 'leadId', leadId)).toMatchObject([{ quoteId }]);
});

test('deleting a lead keeps its job, without the link', async () => {
  const context = await createTestContext();
  const leadId = await insertLead(context);
  const jobId = await insertLeadJob(context, leadId);

  await runMutation(context, 'deleteLead', { leadId });

  expect(await context.store.get('jobs', jobId)).toMatchObject({ leadId: null });
});

test('a job booked from a deleted lead is saved without the link', async () => {
  const context = await createTestContext();

  const jobId = await insertLeadJob(context, createId());

  expect(await context.store.get('jobs', jobId)).toMatchObject({ leadId: null });
});

test('creating a quote moves its lead to quoted', async () => {
  const { context, leadId } = await createQuotedLead();

  expect(await getLeadStatus(context, leadId)).toBe('quoted');
});

test.for([
  ['accept', 'won'],
  ['decline', 'lost'],
] as const)("the client's answer %s moves the lead to %s", async ([answer, status]) => {
  const { context, leadId, quoteId } = await createQuotedLead();
  await sendQuote(context, quoteId);

  await answerQuote(context, { quoteId, revision: 1, answer });

  expect(await getLeadStatus(context, leadId)).toBe(status);
});

test.for([
  ['acceptQuote', 'won'],
  ['declineQuote', 'lost'],
] as const)("the owner's %s moves the lead to %s", async ([name, status]) => {
  const { context, leadId, quoteId } = await createQuotedLead();
  await sendQuote(context, quoteId);

  await runMutation(context, name, { quoteId });

  expect(await getLeadStatus(context, leadId)).toBe(status);
});

test('a draft cannot be declined', async () => {
  const { context, quoteId } = await createQuotedLead();

  await expect(runMutation(context, 'declineQuote', { quoteId })).rejects.toMatchObject({ code: 'quote_not_sent' });
});

test('declining one of two quotes leaves the lead quoted', async () => {
  const { context, leadId, quoteId } = await createQuotedLead();
  await insertLeadQuote(context, leadId);
  await sendQuote(context, quoteId);

  await runMutation(context, 'declineQuote', { quoteId });

  expect(await getLeadStatus(context, leadId)).toBe('quoted');
});

test('sending a declined quote again reopens its lead', async () => {
  const { context, leadId, quoteId } = await createQuotedLead();
  await sendQuote(context, quoteId);
  await runMutation(context, 'declineQuote', { quoteId });

  await sendQuote(context, quoteId);

  expect(await getLeadStatus(context, leadId)).toBe('quoted');
});

test('deleting the only draft moves the lead back to contacted', async () => {
  const { context, leadId, quoteId } = await createQuotedLead();

  await runMutation(context, 'deleteQuote', { quoteId });

  expect(await getLeadStatus(context, leadId)).toBe('contacted');
});

test('deleting a draft keeps a status that the owner chose', async () => {
  const { context, leadId, quoteId } = await createQuotedLead();
  await runMutation(context, 'updateLead', { leadId, changes: { status: 'lost' } });

  await runMutation(context, 'deleteQuote', { quoteId });

  expect(await getLeadStatus(context, leadId)).toBe('lost');
});

test('a late call does not move a quoted lead back to contacted', async () => {
  const { context, leadId } = await createQuotedLead();

  await runMutation(context, 'markLeadContacted', { leadId });

  expect(await getLeadStatus(context, leadId)).toBe('quoted');
});

test('deleting a lead keeps its quote', async () => {
  const { context, leadId, quoteId } = await createQuotedLead();

  await runMutation(context, 'deleteLead', { leadId });

  expect(context.store.getAllRows()).toMatchObject({ leads: [], quotes: [{ id: quoteId, leadId: null }] });
});

test('a quote for a lead that another device deleted is saved', async () => {
  const context = await createTestContext();

  const quoteId = await insertLeadQuote(context, createId());

  expect(await context.store.get('quotes', quoteId)).toMatchObject({ leadId: null });
});
