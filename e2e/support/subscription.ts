import { expect } from '@playwright/test';
import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { addMinutes } from '@trade-service/domain';

/** Puts the owner on a trial that ends in `minuteCount` minutes. The server's clock is shared, so it cannot move. */
export async function setTrialEnd({ server, accountName }: PhoneDriver, minuteCount: number): Promise<void> {
  const { businessId } = await server.dependencies.database
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'businesses.ownerUid')
    .select('businessId')
    .where('subject', '=', accountName)
    .executeTakeFirstOrThrow();
  await writeBusiness(server.dependencies, businessId, ({ store, createdAt }) =>
    store.update('businesses', businessId, {
      subscriptionState: 'trial',
      trialEndsAt: addMinutes(createdAt, minuteCount),
    }),
  );
}

/** Ends the trial, and waits for Today to say so. */
export async function expireTrial(phone: PhoneDriver): Promise<void> {
  await setTrialEnd(phone, -1);
  await expect(phone.getText('Your free trial has ended')).toBeVisible();
}

/** Taps `button`, which opens one of the fake Stripe's pages, and submits that page with `choice`. */
export async function submitBillingPage(phone: PhoneDriver, button: string, choice: string): Promise<void> {
  const [stripePage] = await Promise.all([phone.page.context().waitForEvent('page'), phone.tapButtons(button)]);
  await stripePage.getByRole('button', { name: choice, exact: true }).click();
  await expect(stripePage.getByRole('link', { name: 'Back to the app' })).toBeVisible();
  await stripePage.close();
}

/** Goes offline, and resumes the app `dayCount` days later. */
export async function stayOffline(phone: PhoneDriver, dayCount: number): Promise<void> {
  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(addMinutes(phone.server.dependencies.clock.now(), dayCount * 24 * 60));
  await phone.page.dispatchEvent('body', 'visibilitychange', { bubbles: true });
}
