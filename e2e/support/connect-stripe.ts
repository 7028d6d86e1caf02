import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';
import { submitProviderPage } from './provider-page.ts';

/** Connects Stripe from Today, and returns there. */
export async function connectStripe(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Settings', 'Integrations');
  await (await submitProviderPage(phone, 'Connect Stripe', 'Finish setup')).close();
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.tapButtons('Back', 'Back');
}
