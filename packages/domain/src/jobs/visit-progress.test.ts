import { expect, test } from 'vitest';
import { createTestContext, insertJob, type TestContext } from '../testing/index.ts';
import { cancelJob } from './cancel-job.ts';
import { getOneOffVisitId, scheduleJob } from './schedule-job.ts';
import { completeVisit, reopenVisit, startVisit } from './visit-progress.ts';

const schedule = { startAt: '2027-01-11T23:00:00.000Z', endAt: '2027-01-12T01:00:00.000Z' };

async function setUpVisit(): Promise<{ context: TestContext; jobId: string; visitId: string }> {
  const context = await createTestContext();
  const { id: jobId } = await insertJob(context, schedule);
  return { context, jobId, visitId: getOneOffVisitId(jobId) };
}

test('scheduling a job again moves its one visit', async () => {
  const { context, jobId } = await setUpVisit();
  const laterSchedule = { startAt: '2027-01-13T23:00:00.000Z', endAt: '2027-01-14T01:00:00.000Z' };

  await scheduleJob(context, { jobId, schedule: laterSchedule });

  expect(await context.store.list('visits', 'jobId', jobId)).toMatchObject([laterSchedule]);
});

test('startVisit records the time of the tap and starts the job', async () => {
  const { context, jobId, visitId } = await setUpVisit();

  await startVisit({ ...context, createdAt: '2027-01-11T23:04:00.000Z' }, { visitId });

  expect(await context.store.get('visits', visitId)).toMatchObject({
    state: 'started',
    startedAt: '2027-01-11T23:04:00.000Z',
  });
  expect(await context.store.get('jobs', jobId)).toMatchObject({ status: 'in_progress' });
});

test('completing the last visit completes the job', async () => {
  const { context, jobId, visitId } = await setUpVisit();

  await completeVisit(context, { visitId });

  expect(await context.store.get('jobs', jobId)).toMatchObject({ status: 'completed' });
});

test('a late Start from another phone leaves a done visit done', async () => {
  const { context, visitId } = await setUpVisit();
  await completeVisit(context, { visitId });

  await startVisit(context, { visitId });

  expect(await context.store.get('visits', visitId)).toMatchObject({ state: 'done' });
});

test('reopenVisit restores the state before completion', async () => {
  const { context, jobId, visitId } = await setUpVisit();
  await startVisit(context, { visitId });
  await completeVisit(context, { visitId });

  await reopenVisit(context, { visitId });

  expect(await context.store.get('visits', visitId)).toMatchObject({ state: 'started', completedAt: null });
  expect(await context.store.get('jobs', jobId)).toMatchObject({ status: 'in_progress' });
});

test('the visit of a cancelled job cannot be started', async () => {
  const { context, jobId, visitId } = await setUpVisit();
  await cancelJob(context, { jobId });

  await expect(startVisit(context, { visitId })).rejects.toMatchObject({ code: 'job_closed' });
});
