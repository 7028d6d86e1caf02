import { expect, test } from 'vitest';
import {
  buildSeriesSchedule,
  createTestContext,
  insertJob,
  insertVisit,
  listJobVisits,
  TEST_TIMES,
  type TestContext,
} from '../testing/index.ts';
import { getOccurrenceVisitId } from './generate-visits.ts';
import { moveVisits, undoVisitMoves } from './move-visits.ts';
import { scheduleJob } from './schedule-job.ts';
import { buildOneOffSchedule } from './schedule.ts';
import { endSeries, extendSeries, isAfterSeriesEnd } from './series.ts';
import { skipVisit } from './visit-progress.ts';
import type { Visit } from './visit.ts';

const thursday21 = { startAt: '2027-01-20T23:00:00.000Z', endAt: '2027-01-21T00:00:00.000Z' };
const afternoon = { startAt: '2027-01-12T03:00:00.000Z', endAt: '2027-01-12T04:00:00.000Z' };

/** A job on Tuesdays at 10 am from 12 January, and its visit of the 19th. */
async function setUpSeries(
  rrule = 'FREQ=WEEKLY;COUNT=3',
): Promise<{ context: TestContext; jobId: string; visit: Visit; listStarts: () => Promise<string[]> }> {
  const context = await createTestContext();
  const { id: jobId } = await insertJob(context, buildSeriesSchedule(rrule));
  const visit = await context.store.get('visits', getOccurrenceVisitId(jobId, '2027-01-19'));
  const listStarts = async (): Promise<string[]> =>
    (await listJobVisits(context.store, jobId)).map(({ startAt }) => startAt.slice(5, 16));
  return { context, jobId, visit, listStarts };
}

test('an open series has 12 months of visits', async () => {
  const { context, jobId } = await setUpSeries('FREQ=WEEKLY');

  const visits = await listJobVisits(context.store, jobId);

  expect([visits.length, visits.at(-1)?.occurrenceDate]).toEqual([53, '2028-01-11']);
});

test('extendSeries keeps a series 12 months ahead', async () => {
  const { context, jobId } = await setUpSeries('FREQ=WEEKLY');

  await extendSeries({ ...context, createdAt: '2027-01-26T00:00:00.000Z' }, { jobId });

  expect((await listJobVisits(context.store, jobId)).at(-1)?.occurrenceDate).toBe('2028-01-25');
});

test('moving one visit leaves the rest of its series', async () => {
  const { context, visit, listStarts } = await setUpSeries();

  await moveVisits(context, { moves: [{ visit, ...thursday21 }] });

  expect(await listStarts()).toEqual(['01-11T23:00', '01-20T23:00', '01-25T23:00']);
});

test('editing the time keeps a moved visit and does not refill its slot', async () => {
  const { context, jobId, visit, listStarts } = await setUpSeries();
  await moveVisits(context, { moves: [{ visit, ...thursday21 }] });

  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=3', afternoon) });

  expect(await listStarts()).toEqual(['01-12T03:00', '01-20T23:00', '01-26T03:00']);
});

test('editing the rule does not bring back a skipped visit', async () => {
  const { context, jobId, visit } = await setUpSeries();
  await skipVisit(context, { visit });

  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=4') });

  expect((await listJobVisits(context.store, jobId)).map(({ state }) => state)).toEqual([
    'planned',
    'skipped',
    'planned',
    'planned',
  ]);
});

test('editing the rule keeps past visits', async () => {
  const { context, jobId, listStarts } = await setUpSeries();

  await scheduleJob(
    { ...context, createdAt: '2027-01-20T00:00:00.000Z' },
    { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;BYDAY=FR;COUNT=2') },
  );

  expect(await listStarts()).toEqual(['01-11T23:00', '01-18T23:00', '01-21T23:00']);
});

test('a visit whose date stays keeps its link, and loses its confirmation if its time changes', async () => {
  const { context, jobId, visit } = await setUpSeries();
  await context.store.update('visits', visit.id, { publicToken: 'token', bookingStatus: 'accepted' });

  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=3', afternoon) });

  expect(await context.store.get('visits', visit.id)).toMatchObject({
    publicToken: 'token',
    bookingStatus: 'unconfirmed',
  });
});

test('Undo of a move restores the time and the confirmation', async () => {
  const { context, visit } = await setUpSeries();
  const priorVisit = { ...visit, bookingStatus: 'accepted' as const };
  await context.store.update('visits', visit.id, priorVisit);
  await moveVisits(context, { moves: [{ visit, ...thursday21 }] });

  await undoVisitMoves(context, { priorVisits: [priorVisit] });

  expect(await context.store.get('visits', visit.id)).toEqual(priorVisit);
});

test('ending a series keeps today, skips the next visit and removes the rest', async () => {
  const { context, jobId } = await setUpSeries('FREQ=WEEKLY');

  await endSeries(context, { jobId });
  await extendSeries(context, { jobId });

  expect(await listJobVisits(context.store, jobId)).toMatchObject([
    { occurrenceDate: '2027-01-12', state: 'planned' },
    { occurrenceDate: '2027-01-19', state: 'skipped' },
  ]);
});

test('ending a series skips a moved visit that is not the next', async () => {
  const { context, jobId } = await setUpSeries('FREQ=WEEKLY');
  const visit = await context.store.get('visits', getOccurrenceVisitId(jobId, '2027-01-26'));
  await moveVisits(context, { moves: [{ visit, ...thursday21 }] });

  await endSeries(context, { jobId });

  expect(await context.store.get('visits', visit.id)).toMatchObject({ state: 'skipped' });
});

test.for([
  { rrule: 'FREQ=WEEKLY;UNTIL=20270112', today: '2027-01-12', expected: true },
  { rrule: 'FREQ=WEEKLY;UNTIL=20270112', today: '2027-01-19', expected: true },
  { rrule: 'FREQ=WEEKLY', today: '2027-01-12', expected: false },
  { rrule: 'FREQ=WEEKLY;COUNT=2', today: '2027-01-19', expected: false },
  { rrule: 'FREQ=DAILY;COUNT=2', today: '2027-01-12', expected: false },
])('isAfterSeriesEnd of 19 January is $expected for $rrule on $today', async ({ rrule, today, expected }) => {
  const { context, jobId, visit } = await setUpSeries();
  const job = { ...(await context.store.get('jobs', jobId)), rrule };

  expect(isAfterSeriesEnd({ job, visit }, { today, timezone: context.business.timezone })).toBe(expected);
});

test('a series that ends before it starts is refused', async () => {
  await expect(
    insertJob(await createTestContext(), buildSeriesSchedule('FREQ=WEEKLY;UNTIL=20270111')),
  ).rejects.toMatchObject({ code: 'series_empty' });
});

test('scheduling a one-off job again moves its one visit', async () => {
  const context = await createTestContext();
  const { id, jobId } = await insertVisit(context);

  await scheduleJob(context, { jobId, schedule: buildOneOffSchedule(thursday21) });

  expect(await listJobVisits(context.store, jobId)).toMatchObject([{ id, ...thursday21 }]);
});

test('a one-off job that becomes recurring keeps its visit', async () => {
  const context = await createTestContext();
  const { id, jobId } = await insertVisit(context);

  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=2') });

  expect(await listJobVisits(context.store, jobId)).toMatchObject([{ id }, { occurrenceDate: '2027-01-19' }]);
});

test('a moved one-off job that becomes recurring has one visit on its first day', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await moveVisits(context, { moves: [{ visit, ...thursday21 }] });

  await scheduleJob(context, { jobId: visit.jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=1', thursday21) });

  expect(await listJobVisits(context.store, visit.jobId)).toMatchObject([{ id: visit.id }]);
});

test('a multi-day job has one visit per chosen day', async () => {
  const context = await createTestContext();

  const job = await insertJob(context, {
    ...buildOneOffSchedule(TEST_TIMES),
    scheduleType: 'multiday',
    dates: ['2027-01-12', '2027-01-21'],
  });

  expect(await listJobVisits(context.store, job.id)).toMatchObject([TEST_TIMES, thursday21]);
});

test('changing the rule to the day that a visit was moved to adds no second visit on that day', async () => {
  const { context, jobId, visit, listStarts } = await setUpSeries();
  await moveVisits(context, { moves: [{ visit, ...thursday21 }] });

  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;BYDAY=TH;COUNT=2') });

  expect(await listStarts()).toEqual(['01-13T23:00', '01-20T23:00']);
});

test('choosing the day of a skipped one-off visit for a multi-day job restores the visit', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await skipVisit(context, { visit });
  const dates = ['2027-01-12', '2027-01-13'];

  await scheduleJob(context, {
    jobId: visit.jobId,
    schedule: { ...TEST_TIMES, scheduleType: 'multiday', rrule: null, dates },
  });

  expect((await listJobVisits(context.store, visit.jobId)).map(({ state }) => state)).toEqual(['planned', 'planned']);
});
