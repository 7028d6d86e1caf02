import { buildSeriesSchedule, insertJob, listJobVisits } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { enqueueSeriesExtensions } from './extend-series.ts';

test("the daily task extends every business's series", async ({ server, owner, otherOwner }) => {
  const job = await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=MONTHLY')));
  const otherJob = await otherOwner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=MONTHLY')));
  server.time.now = '2027-03-12T00:00:00.000Z';

  await enqueueSeriesExtensions(server.dependencies);

  await expect.poll(async () => (await listJobVisits(owner.store, job.id)).at(-1)?.occurrenceDate).toBe('2028-03-12');
  await expect
    .poll(async () => (await listJobVisits(otherOwner.store, otherJob.id)).at(-1)?.occurrenceDate)
    .toBe('2028-03-12');
});
