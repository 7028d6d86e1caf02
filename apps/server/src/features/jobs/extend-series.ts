import { extendSeries } from '@trade-service/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, DatabaseSchema } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';

/** 17:00 UTC, which is after midnight and before dawn in every Australian time zone. */
export const EXTEND_SERIES_CRON = '0 17 * * *';

/** Enqueues a task for each business with an open series, so that one business's failure delays no other. */
export async function enqueueSeriesExtensions({ database, taskQueue }: Dependencies): Promise<void> {
  for (const { businessId } of await selectOpenSeries(database).select('businessId').distinct().execute()) {
    await taskQueue.enqueue(database, businessId, { name: 'extendBusinessSeries' });
  }
}

export async function extendBusinessSeries(
  dependencies: Dependencies,
  { businessId }: QueuedTask<'extendBusinessSeries'>,
): Promise<void> {
  const jobs = await selectOpenSeries(dependencies.database)
    .select('id')
    .where('businessId', '=', businessId)
    .execute();
  for (const { id } of jobs)
    await writeBusiness(dependencies, businessId, (context) => extendSeries(context, { jobId: id }));
}

function selectOpenSeries(database: Database): SelectQueryBuilder<DatabaseSchema, 'jobs', object> {
  return database
    .selectFrom('jobs')
    .where('scheduleType', '=', 'recurring')
    .where('status', 'in', ['scheduled', 'in_progress']);
}
