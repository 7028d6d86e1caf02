import { expect } from './fixtures.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { writeRecords } from './write-records.ts';
import { runMutation } from '@trade-service/domain';
import { buildSeriesSchedule, insertPoolVisit } from '@trade-service/domain/testing';

/** Adds algaecide to a series' visit of Tuesday 19 January. While Extras is open, another device moves the series to Fridays. */
export async function moveSeriesWhileAddingExtras(phone: PhoneDriver): Promise<void> {
  await phone.setUpBusiness();
  const { job } = await writeRecords(phone, (context) => insertPoolVisit(context));
  await phone.openJob(job.title);
  await phone.tapButtons('Tue 19 Jan, 10:00 am');
  await phone.pickSheetRow('Add extras');
  await phone.addItem({ description: 'Algaecide', price: '22' });
  await expect(phone.getLabelled('Extras $24.20')).toBeVisible();

  const schedule = buildSeriesSchedule('FREQ=WEEKLY;BYDAY=FR');
  await writeRecords(phone, (context) => runMutation(context, 'scheduleJob', { jobId: job.id, schedule }));
  await expect(phone.getText('The schedule has changed')).toBeVisible();
}
