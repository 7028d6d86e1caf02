import { createPostgresReader } from '../../apps/server/src/database/postgres-store.ts';
import { DEMO_TIMEZONE, DemoWriter } from '../../dev/demo/demo-writer.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { getBusinessId } from './write-records.ts';
import { formatDayAndTime } from '@trade-service/domain';

export interface ExtraJob {
  title: string;
  /** Days from today. */
  day: number;
  time: string;
  minutes: number;
}

/** Returns the start of each visit of the demo job `title` as the server has it, such as "Wed 13 Jan, 8:00 am". */
export async function listServerStarts(phone: PhoneDriver, title: string): Promise<string[]> {
  const { businessId, jobId } = await findDemoJob(phone, title);
  const visits = await createPostgresReader(phone.server.dependencies.database, businessId).list(
    'visits',
    'jobId',
    jobId,
  );
  return visits
    .map(({ startAt }) => startAt)
    .sort()
    .map((startAt) => formatDayAndTime(startAt, DEMO_TIMEZONE));
}

/** Adds one-off jobs to the demo business on the server, restarts the app so that it pulls them, and opens the calendar. */
export async function addDemoJobs(phone: PhoneDriver, jobs: ExtraJob[]): Promise<void> {
  const { businessId, clientId } = await findDemoJob(phone, 'Backflow test');
  const demo = new DemoWriter(phone.server.dependencies, businessId);
  for (const { title, ...schedule } of jobs) {
    await demo.scheduleJob(await demo.addJob({ clientId, title, items: [] }), schedule);
  }
  await phone.reloadApp();
  await phone.openTab('Calendar');
}

export async function findDemoJob(
  phone: PhoneDriver,
  title: string,
): Promise<{ businessId: string; jobId: string; clientId: string }> {
  return phone.server.dependencies.database
    .selectFrom('jobs')
    .select(['businessId', 'id as jobId', 'clientId'])
    .where('businessId', '=', await getBusinessId(phone))
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
}
