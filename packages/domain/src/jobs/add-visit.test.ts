import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { buildSeriesSchedule, createTestContext, insertJob, listJobVisits } from '../testing/index.ts';
import { addVisit } from './add-visit.ts';
import { scheduleJob } from './schedule-job.ts';

const thursday14 = { startAt: '2027-01-13T23:00:00.000Z', endAt: '2027-01-14T00:00:00.000Z' };

/** A job on 12 and 19 January, with a visit added on the 14th. */
async function setUpAddedVisit() {
  const context = await createTestContext();
  const { id: jobId } = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=2'));
  const visitId = createId();
  await addVisit(context, { ...thursday14, jobId, visitId });
  return { context, jobId, visitId };
}

test('addVisit inserts a planned visit beside those of the series', async () => {
  const { context, jobId, visitId } = await setUpAddedVisit();

  expect(await listJobVisits(context.store, jobId)).toMatchObject([
    { occurrenceDate: '2027-01-12' },
    { ...thursday14, id: visitId, state: 'planned', occurrenceDate: null },
    { occurrenceDate: '2027-01-19' },
  ]);
});

test('an added visit is kept when the rule changes', async () => {
  const { context, jobId, visitId } = await setUpAddedVisit();

  await scheduleJob(context, { jobId, schedule: buildSeriesSchedule('FREQ=MONTHLY;COUNT=2') });

  expect(await context.store.get('visits', visitId)).toMatchObject(thursday14);
});
