import { expect } from '@playwright/test';
import { chooseImages } from './choose-images.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Draws a looped line on the open signature pad. */
export async function drawSignature({ page }: PhoneDriver): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  // Waits for the modal's transition to end.
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box');
  const getPoint = (step: number): [number, number] => [
    box.x + 70 + step * 3.5 - 22 * Math.cos(step / 2),
    box.y + 135 + (48 - step * 0.6) * Math.sin(step / 2),
  ];
  await page.mouse.move(...getPoint(0));
  await page.mouse.down();
  for (let step = 1; step <= 60; step += 1) await page.mouse.move(...getPoint(step));
  await page.mouse.up();
}

export async function addPhotos(phone: PhoneDriver, fieldLabel: string, photos: Buffer[]): Promise<void> {
  await phone.tapButtons(`Add to ${fieldLabel}`);
  await chooseImages(phone, photos, () => phone.pickSheetRow('Choose from gallery'));
  await expect(phone.getButton(`View photo ${photos.length} of ${photos.length}`)).toBeVisible();
}

export async function completeForm(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Complete form');
  await phone.confirmDialog('Complete');
  await expect(phone.getButton('Email report')).toBeVisible();
}

export async function makeTemplateDefault(phone: PhoneDriver, name: string): Promise<void> {
  await phone.tapButtons('Settings', 'Forms', name);
  await phone.tapElement(phone.getLabelled('Default for new jobs'));
  await phone.tapButtons('Save form');
  await expect(phone.getText('Default')).toBeVisible();
  await phone.tapButtons('Back', 'Back');
}
