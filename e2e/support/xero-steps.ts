import { expect, type Page } from '@playwright/test';
import type { FakeOrganisation } from '../../dev/fakes/xero/fake-organisation.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { submitProviderPage } from './provider-page.ts';
import { pickClient } from './record-steps.ts';

/** Replaces the fake Xero's organisations with one that is empty. */
export function resetXero({ server }: PhoneDriver, name = 'Harbour Plumbing Pty Ltd'): FakeOrganisation {
  server.xero.organisations.length = 0;
  return server.xero.addOrganisation(name);
}

export function submitConsent(phone: PhoneDriver, button: string, choice = 'Allow all'): Promise<Page> {
  return submitProviderPage(phone, button, choice);
}

/** Connects Xero from Today with the suggested settings, and returns there. */
export async function connectXero(phone: PhoneDriver, { startDateShortcut = '' } = {}): Promise<void> {
  await phone.tapButtons('Settings', 'Integrations');
  await (await submitConsent(phone, 'Connect Xero')).close();
  await phone.tapButtons('Set up Xero');
  if (startDateShortcut) {
    await phone.tapButtons('Sync from');
    await phone.pickSheetRow(startDateShortcut);
  }
  await phone.tapButtons('Start syncing');
  await expect(phone.getText('Up to date')).toBeVisible();
  await phone.tapButtons('Back', 'Back');
}

/** From Today, opens the sync log and taps Sync now. */
export async function syncNow(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Settings', 'Integrations', 'Sync log and settings');
  await tapSyncNow(phone);
}

export async function tapSyncNow(phone: PhoneDriver): Promise<void> {
  await Promise.all([phone.page.waitForResponse('**/api/xero/sync'), phone.tapButtons('Sync now')]);
  await expect(phone.getButton('Sync now')).toBeEnabled();
}

/** From Today, texts Ana Silva an invoice for 1.5 × $10.03 plus GST, and stays on it. */
export async function sendInvoice(phone: PhoneDriver): Promise<void> {
  await phone.startRecord('Invoice');
  await pickClient(phone, 'Ana Silva');
  await phone.addItem({ description: 'Copper pipe', qty: '1.5', price: '10.03' });
  await phone.sendDocument('Text message');
  await expect(phone.getButton('Record payment')).toBeVisible();
}
