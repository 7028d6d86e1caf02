import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';

/** Hides the page, as a phone call would, then ends the app and launches it on Today. */
export async function endInBackground(phone: PhoneDriver): Promise<void> {
  // Hiding also starts a sync, whose queries wait behind the backup's transaction.
  const pullResponse = phone.page.waitForResponse('**/api/sync/pull');
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await pullResponse;
  await phone.openApp();
  await expect(phone.getText('Also today')).toBeVisible();
}
