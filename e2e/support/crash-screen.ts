import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { seedDemoBusiness } from '../../dev/demo/seed-demo-business.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Opens a notification of an unknown kind, which makes its row throw. */
export async function crashScreen(phone: PhoneDriver): Promise<void> {
  const { dependencies } = phone.server;
  await seedDemoBusiness(dependencies, phone.accountName);
  await sql`
    update notifications set kind = 'unknown' from businesses join users on users.id = businesses.owner_uid
    where users.subject = ${phone.accountName} and notifications.business_id = businesses.id
  `.execute(dependencies.database);
  await phone.signInToDemo();
  await phone.tap('Settings', 'Notifications');
  await expect(phone.getText('Something went wrong')).toBeVisible();
}
