import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';
import { submitProviderPage } from './provider-page.ts';
import { writeRecords } from './write-records.ts';
import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';

/** Puts the owner on a trial that ends in `minuteCount` minutes. */
export async function setTrialEnd(phone: PhoneDriver, minuteCount: number): Promise<void> {
  await writeRecords(phone, ({ store, business, createdAt }) =>
    store.update('businesses', business.id, {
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
  await (await submitProviderPage(phone, button, choice)).close();
}

/** Subscribes from Today's notice that the trial has ended, and returns to Today. */
export async function subscribeAfterTrial(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Your free trial has ended');
  await submitBillingPage(phone, 'Subscribe', 'Subscribe');
  await expect(phone.getText("You're subscribed")).toBeVisible();
  await phone.tapButtons('Back');
}

/** Goes offline, and resumes the app `dayCount` days later. */
export async function stayOffline(phone: PhoneDriver, dayCount: number): Promise<void> {
  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(addMinutes(phone.server.dependencies.clock.now(), dayCount * MINUTES_PER_DAY));
  await phone.page.dispatchEvent('body', 'visibilitychange', { bubbles: true });
}
