import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';

/** Waits for the client picker first, because the previous screen can have a row with the same `name`. */
export async function pickClient(phone: PhoneDriver, name: string): Promise<void> {
  await expect(phone.getText('Who is it for?')).toBeVisible();
  await phone.tapButtons(name);
}

/** Waits for the job editor to close, because it shows many of the texts that the saved job does. */
export async function saveJob(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Save job');
  await expect(phone.getButton('Save job')).toBeHidden();
}

/** Sends a 10% deposit of $179.85 for the demo job that is next on Today, and stays on that invoice. */
export async function sendDeposit(phone: PhoneDriver): Promise<void> {
  await phone.openJob('Hot water replacement');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Deposit or progress invoice');
  await phone.tapButtons('Create invoice');
  await phone.sendDocument('Email');
  await expect(phone.getButton('Record payment')).toBeVisible();
}
