import { expect, test } from 'vitest';
import {
  buildSeriesSchedule,
  createTestContext,
  insertJob,
  insertVisit,
  listJobVisits,
  TEST_TIMES,
} from '../testing/index.ts';
import { cancelJob } from './cancel-job.ts';
import { scheduleJob } from './schedule-job.ts';
import { buildOneOffSchedule } from './schedule.ts';
import { completeVisit, reopenVisit, skipVisit, startVisit } from './visit-progress.ts';

test('startVisit records the time of the tap and starts the job', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);

  await startVisit({ ...context, createdAt: '2027-01-11T23:04:00.000Z' }, { visit });

  expect(await context.store.get('visits', visit.id)).toMatchObject({
    state: 'started',
    startedAt: '2027-01-11T23:04:00.000Z',
  });
  expect(await context.store.get('jobs', visit.jobId)).toMatchObject({ status: 'in_progress' });
});

test.each([
  { name: 'a one-off job', schedule: buildOneOffSchedule(TEST_TIMES), status: 'completed' },
  {
    name: 'a multi-day job',
    schedule: {
      ...buildOneOffSchedule(TEST_TIMES),
      scheduleType: 'multiday' as const,
      dates: ['2027-01-12', '2027-01-14'],
    },
    status: 'completed',
  },
  { name: 'a series of two', schedule: buildSeriesSchedule('FREQ=WEEKLY;COUNT=2'), status: 'completed' },
  { name: 'an open series', schedule: buildSeriesSchedule('FREQ=YEARLY;INTERVAL=2'), status: 'scheduled' },
])('completing every visit of $name leaves it $status', async ({ schedule, status }) => {
  const context = await createTestContext();
  const job = await insertJob(context, schedule);

  for (const visit of await listJobVisits(context.store, job.id)) await completeVisit(context, { visit });

  expect(await context.store.get('jobs', job.id)).toMatchObject({ status });
});

test('a late Start from another phone leaves a done visit done', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await completeVisit(context, { visit });

  await startVisit(context, { visit });

  expect(await context.store.get('visits', visit.id)).toMatchObject({ state: 'done' });
});

test('reopenVisit restores the state before completion', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await startVisit(context, { visit });
  await completeVisit(context, { visit });

  await reopenVisit(context, { visit });

  expect(await context.store.get('visits', visit.id)).toMatchObject({ state: 'started', completedAt: null });
  expect(await context.store.get('jobs', visit.jobId)).toMatchObject({ status: 'in_progress' });
});

test('skipping the visit of a one-off job makes it need scheduling', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);

  await skipVisit(context, { visit });

  expect(await context.store.get('jobs', visit.jobId)).toMatchObject({ status: 'draft' });
});

test('the visit of a cancelled job cannot be started', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await cancelJob(context, { jobId: visit.jobId });

  await expect(startVisit(context, { visit })).rejects.toMatchObject({ code: 'job_closed' });
});

test("completing recreates a visit that another phone's rule edit removed", async () => {
  const context = await createTestContext();
  const { id: jobId } = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=1'));
  const visits = await listJobVisits(context.store, jobId);
  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=WEEKLY;BYDAY=FR;COUNT=1') });

  for (const visit of visits) await completeVisit(context, { visit });

  expect(await listJobVisits(context.store, jobId)).toMatchObject([
    { occurrenceDate: '2027-01-12', state: 'done' },
    { occurrenceDate: '2027-01-15', state: 'planned' },
  ]);
});
