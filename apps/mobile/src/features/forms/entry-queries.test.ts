import { getJobFormId, type FormEntry, type FormTemplate, type Visit } from '@trade-service/domain';
import {
  buildEntryReference,
  buildFormField,
  buildSeriesSchedule,
  insertFormTemplate,
  insertJob,
  listJobVisits,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test as serverTest } from '../../../../../dev/testing/server-test.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findEntryDetail, listJobForms, listOpenEntries, listVisitEntries } from './entry-queries.ts';
import { describePreviousAnswers } from './form-wording.ts';

const timezone = 'Australia/Sydney';
const readingField = buildFormField('number');

/** A weekly job from Tuesday 12 January, with an every-visit form. */
interface Series {
  reader: LocalReader;
  jobId: string;
  jobFormId: string;
  template: FormTemplate;
  getVisit: (index: number) => Visit;
  recordReading: (visitIndex: number, answer: number) => Promise<void>;
}

const test = serverTest.extend<{ series: Series }>({
  series: async ({ owner, phone }, provide) => {
    const content = { fields: [readingField], isDefault: true, isEveryVisit: true };
    const template = await owner.write((context) => insertFormTemplate(context, content));
    const { id: jobId } = await owner.write((context) =>
      insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=6')),
    );
    await phone.sync();
    const visits = await listJobVisits(phone.store, jobId);
    const getVisit = (index: number): Visit => visits[index] ?? expect.fail(`No visit has index ${index}`);
    await provide({
      reader: phone.account.database.reader,
      jobId,
      jobFormId: getJobFormId(jobId, template.id),
      template,
      getVisit,
      recordReading: (visitIndex, answer) =>
        phone.mutate('answerFormField', {
          entry: buildEntryReference(template, jobId, getVisit(visitIndex)),
          fieldId: readingField.id,
          answer,
        }),
    });
  },
});

async function listReadings({ reader, jobFormId }: Series, today: string): Promise<unknown[]> {
  const entries = await listVisitEntries(reader, { jobFormId, today, timezone, limit: 40 });
  return entries.map(({ answers }) => answers[readingField.id]);
}

async function findEntry({ reader, jobFormId, getVisit }: Series, visitIndex: number): Promise<FormEntry | undefined> {
  return (await findEntryDetail(reader, { jobFormId, visitId: getVisit(visitIndex).id }))?.entry;
}

test.for([
  ['2027-01-19', 1],
  ['2027-01-20', 2],
  ['2027-06-01', 5],
] as const)('on %s a job shows the entry of visit %i', async ([today, visitIndex], { series }) => {
  const [summary] = await listJobForms(series.reader, { jobId: series.jobId, today, timezone });

  expect(summary?.entry?.visitId).toBe(series.getVisit(visitIndex).id);
});

test('a visit shows the three readings before it, latest first', async ({ series }) => {
  for (const visitIndex of [5, 3, 0, 1, 2]) await series.recordReading(visitIndex, visitIndex * 10);

  const detail = await findEntryDetail(series.reader, { jobFormId: series.jobFormId, visitId: series.getVisit(4).id });

  expect(describePreviousAnswers(readingField, detail?.previousEntries ?? [], timezone)).toBe(
    'Previous: 30 (2 Feb), 20 (26 Jan), 10 (19 Jan)',
  );
});

test('the list of visits has the blank ones so far and every answered one', async ({ series }) => {
  await series.recordReading(0, 7);
  await series.recordReading(4, 9);

  expect(await listReadings(series, '2027-01-19')).toEqual([9, undefined, 7]);
});

test('an entry stays on the job after a schedule edit removes its visit', async ({ phone, series }) => {
  await series.recordReading(3, 7);

  await phone.mutate('scheduleJob', { jobId: series.jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=1') });
  await phone.sync();

  expect(await phone.store.find('visits', series.getVisit(3).id)).toBeNull();
  expect(await listReadings(series, '2027-01-12')).toEqual([7, undefined]);
});

test('a recreated visit has its earlier entry', async ({ phone, series }) => {
  await series.recordReading(3, 7);
  await phone.mutate('scheduleJob', { jobId: series.jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=1') });

  await phone.mutate('scheduleJob', { jobId: series.jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=6') });

  const entries = await listOpenEntries(series.reader, { visitId: series.getVisit(3).id });
  expect(entries).toMatchObject([{ answers: { [readingField.id]: 7 } }]);
});

test('a template edit reaches only the visits with no answers', async ({ phone, series }) => {
  await series.recordReading(0, 7);
  const fields = [readingField, buildFormField('text')];

  await phone.mutate('updateFormTemplate', {
    templateId: series.template.id,
    changes: { fields },
    baseItemsHash: null,
  });

  expect([await findEntry(series, 0), await findEntry(series, 1)]).toMatchObject([
    { fields: [readingField] },
    { fields },
  ]);
});

test('a visit keeps its form after the template is deleted', async ({ phone, series }) => {
  await phone.mutate('deleteFormTemplate', { templateId: series.template.id });

  expect((await findEntry(series, 1))?.fields).toEqual([readingField]);
});

test('a removed form that has answers stays on the job', async ({ phone, series }) => {
  await series.recordReading(0, 7);

  await phone.mutate('removeJobForm', { jobFormId: series.jobFormId });

  expect(await listJobForms(series.reader, { jobId: series.jobId, today: '2027-02-01', timezone })).toMatchObject([
    { entry: { answers: { [readingField.id]: 7 } } },
  ]);
});

test('a malformed link finds no entry', async ({ series }) => {
  expect(await findEntryDetail(series.reader, { jobFormId: 'abc', visitId: null })).toBeNull();
});
