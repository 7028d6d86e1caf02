import { DemoWriter } from '../../dev/demo/demo-writer.ts';
import { findDemoJob } from './calendar-records.ts';
import type { PhoneDriver } from './phone-driver.ts';
import type { MutationContext } from '@trade-service/domain';

/** Signs in to the demo business, then writes more records for the client of the demo job `jobTitle` on the server. */
export async function signInWithRecords(
  phone: PhoneDriver,
  jobTitle: string,
  write: (context: MutationContext, ids: { jobId: string; clientId: string }) => Promise<unknown>,
): Promise<void> {
  await phone.signInToDemo();
  const { businessId, ...ids } = await findDemoJob(phone, jobTitle);
  const { dependencies } = phone.server;
  await new DemoWriter(dependencies, businessId).write(dependencies.clock.now(), async (context) => {
    await write(context, ids);
  });
}

export async function openProjects(phone: PhoneDriver): Promise<void> {
  await phone.openTab('Work');
  await phone.chooseOption('Projects');
}
