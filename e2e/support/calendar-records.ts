import { createPostgresReader } from '../../apps/server/src/database/postgres-store.ts';
import { DEMO_TIMEZONE, DemoWriter } from '../../dev/demo/demo-writer.ts';
import type { PhoneDriver } from './phone-driver.ts';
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
  await phone.page.reload();
  await phone.openTab('Calendar');
}

export function findDemoJob({ server, accountName }: PhoneDriver, title: string) {
  return server.dependencies.database
    .selectFrom('jobs')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .innerJoin('users', 'users.id', 'businesses.ownerUid')
    .select(['jobs.businessId', 'jobs.id as jobId', 'jobs.clientId'])
    .where('users.subject', '=', accountName)
    .where('jobs.title', '=', title)
    .executeTakeFirstOrThrow();
}
