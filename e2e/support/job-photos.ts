import { expect } from '@playwright/test';
import { chooseImages } from './choose-images.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Adds `image` to a demo job, and opens the job again on a phone that lacks the file, as another device would. */
export async function openJobWithRemotePhoto(phone: PhoneDriver, image: Buffer): Promise<void> {
  const { page } = phone;
  await phone.signInToDemo();
  await phone.tapButtons('Search');
  await phone.fillFields({ 'Search everything': 'backflow' });
  await phone.tapButtons('Backflow test', 'Add photo');
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await chooseImages(phone, [image], () => phone.pickSheetRow('Choose from gallery'));
  await upload;
  await expect(phone.getButton('View photo 1 of 1')).toBeVisible();

  await page.evaluate("caches.delete('files')");
  await phone.tapButtons('Back', 'Backflow test');
  await expect(phone.getButton('View photo 1 of 1').locator('img')).toBeVisible();
}
