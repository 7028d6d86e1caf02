import { expect, type Page } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';

/** Taps `button`, submits the fake Stripe's or Xero's page with `choice`, and returns the page that follows. */
export async function submitProviderPage(phone: PhoneDriver, button: string, choice: string): Promise<Page> {
  const [providerPage] = await Promise.all([phone.page.context().waitForEvent('page'), phone.tapButtons(button)]);
  await providerPage.getByRole('button', { name: choice, exact: true }).click();
  await expect(providerPage.getByRole('link', { name: 'Back to the app' })).toBeVisible();
  return providerPage;
}
