import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { getQuoteJobId } from '../quotes/accept-quote.ts';
import { answerQuote } from '../quotes/answer-quote.ts';
import {
  buildContent,
  buildFormField,
  buildSeriesSchedule,
  createTestContext,
  insertClient,
  insertFormTemplate,
  insertJob,
  insertJobWithForm,
  insertSentQuote,
  type TestContext,
} from '../testing/index.ts';
import type { FormChoices } from './choose-job-forms.ts';
import { getJobFormId } from './job-form.ts';

async function listFormNames({ store }: TestContext, jobId: string): Promise<string[]> {
  return (await store.list('jobForms', 'jobId', jobId)).map(({ name }) => name).sort();
}

async function createJobWithChoices(context: TestContext, formChoices: FormChoices): Promise<string> {
  const jobId = createId();
  const content = buildContent(await insertClient(context));
  await runMutation(context, 'createJob', { ...content, jobId, schedule: null, formChoices });
  return jobId;
}

test('a new job gets the default templates only', async () => {
  const context = await createTestContext();
  await insertFormTemplate(context, { name: 'Safety', isDefault: true });
  await insertFormTemplate(context, { name: 'Sign-off' });

  const job = await insertJob(context, null);

  expect(await listFormNames(context, job.id)).toEqual(['Safety']);
});

test('a quote that the owner accepts makes a job with the default forms', async () => {
  const context = await createTestContext();
  await insertFormTemplate(context, { name: 'Safety', isDefault: true });
  const { id: quoteId } = await insertSentQuote(context);

  await runMutation(context, 'acceptQuote', { quoteId });

  expect(await listFormNames(context, getQuoteJobId(quoteId))).toEqual(['Safety']);
});

test('a quote that the client accepts makes a job with the default forms', async () => {
  const context = await createTestContext();
  await insertFormTemplate(context, { name: 'Safety', isDefault: true });
  const { id: quoteId, revision } = await insertSentQuote(context);

  await answerQuote(context, { quoteId, revision, answer: 'accept' });

  expect(await listFormNames(context, getQuoteJobId(quoteId))).toEqual(['Safety']);
});

test("a new job's choices override the defaults", async () => {
  const context = await createTestContext();
  const safety = await insertFormTemplate(context, { name: 'Safety', isDefault: true });
  const signOff = await insertFormTemplate(context, { name: 'Sign-off' });

  const jobId = await createJobWithChoices(context, { [safety.id]: false, [signOff.id]: true });

  expect(await listFormNames(context, jobId)).toEqual(['Sign-off']);
});

test('a job is created without a chosen template that has been deleted', async () => {
  const context = await createTestContext();

  const jobId = await createJobWithChoices(context, { [createId()]: true });

  expect(context.store.getAllRows()).toMatchObject({ jobs: [{ id: jobId }], jobForms: [] });
});

test('an every-visit form on a year of daily visits adds one row', async () => {
  const context = await createTestContext();
  const template = await insertFormTemplate(context, { isDefault: true, isEveryVisit: true });

  const job = await insertJob(context, buildSeriesSchedule('FREQ=DAILY'));

  expect(context.store.getAllRows()).toMatchObject({
    jobForms: [{ id: getJobFormId(job.id, template.id) }],
    formEntries: [],
  });
});

test('two phones that add the same form make one copy', async () => {
  const context = await createTestContext();
  const reference = await insertJobWithForm(context, [buildFormField('text')]);

  await runMutation(context, 'addJobForm', reference);

  expect(await listFormNames(context, reference.jobId)).toEqual(['Checklist']);
});

test('a job can have a second copy of a form', async () => {
  const context = await createTestContext();
  const reference = await insertJobWithForm(context, [buildFormField('text')]);

  await runMutation(context, 'addJobForm', { ...reference, jobFormId: createId() });

  expect(await listFormNames(context, reference.jobId)).toEqual(['Checklist', 'Checklist']);
});

test('turning a form off keeps its answers', async () => {
  const context = await createTestContext();
  const field = buildFormField('text');
  const entry = await insertJobWithForm(context, [field]);
  await runMutation(context, 'answerFormField', { entry, fieldId: field.id, answer: 'Kept' });

  await runMutation(context, 'chooseJobForms', { jobId: entry.jobId, formChoices: { [entry.templateId]: false } });

  expect(context.store.getAllRows()).toMatchObject({
    jobForms: [],
    formEntries: [{ answers: { [field.id]: 'Kept' } }],
  });
});
