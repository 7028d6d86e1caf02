import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';

// For a screen that has the offline banner. Each waits for the banner, which moves the buttons below it.

export async function goOffline(phone: PhoneDriver): Promise<void> {
  await phone.setOffline(true);
  await expect(phone.getText("You're offline")).toBeVisible();
}

export async function goOnline(phone: PhoneDriver): Promise<void> {
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.getText("You're offline")).toBeHidden();
}
