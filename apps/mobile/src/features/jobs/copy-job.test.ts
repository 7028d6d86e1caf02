import { randomUUID } from 'node:crypto';
import { buildDraftJob, buildOneOffSchedule, type Job } from '@trade-service/domain';
import { buildContent, buildItem, buildSeriesSchedule, TEST_NOW } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { copyJobFields } from './copy-job.ts';

/** Thursday 21 January, 2:00 pm to 2:30 pm. */
const thursday = { startAt: '2027-01-21T03:00:00.000Z', endAt: '2027-01-21T03:30:00.000Z' };
const options = { schedule: buildOneOffSchedule(thursday), timezone: 'Australia/Sydney', createId: randomUUID };

/** A job of one hour from Tuesday 12 January. */
function buildSeries(rrule: string, overrides: Partial<Job> = {}): Job {
  const draft = buildDraftJob(randomUUID(), buildContent(randomUUID()), TEST_NOW);
  return { ...draft, ...buildSeriesSchedule(rrule), status: 'scheduled', ...overrides };
}

test("a copy keeps the new job's start and takes the source's duration", () => {
  const { schedule } = copyJobFields(buildSeries('FREQ=WEEKLY'), options);

  expect(schedule).toMatchObject({ startAt: thursday.startAt, endAt: '2027-01-21T04:00:00.000Z' });
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU', 'FREQ=WEEKLY;INTERVAL=2'],
  ['FREQ=WEEKLY;BYDAY=MO,TH', 'FREQ=WEEKLY;BYDAY=MO,TH'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'FREQ=MONTHLY;BYDAY=3TH'],
  ['FREQ=WEEKLY;UNTIL=20270119', 'FREQ=WEEKLY'],
])('the rule %s is copied as %s', (rrule, expected) => {
  expect(copyJobFields(buildSeries(rrule), options).schedule).toMatchObject({ rrule: expected });
});

test("a copied material is not linked to the source's receipt", () => {
  const items = [buildItem({ kind: 'material', unitCostCents: 500, expenseId: randomUUID() })];

  const [item] = copyJobFields(buildSeries('FREQ=WEEKLY', { items }), options).items;

  expect([item?.unitCostCents, item?.expenseId]).toEqual([500, undefined]);
});

test('a job that is to be scheduled later stays unscheduled', () => {
  expect(copyJobFields(buildSeries('FREQ=WEEKLY'), { ...options, schedule: null }).schedule).toBeNull();
});
