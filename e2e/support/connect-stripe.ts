import { expect, type Page } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';
import { submitProviderPage } from './provider-page.ts';

/** From the Integrations screen, opens the fake Stripe's onboarding form and submits it with `choice`. */
export function submitOnboarding(
  phone: PhoneDriver,
  button: string,
  choice: 'Finish setup' | 'Save for later',
): Promise<Page> {
  return submitProviderPage(phone, button, choice);
}

/** Connects Stripe from Today, and returns there. */
export async function connectStripe(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Settings', 'Integrations');
  await (await submitOnboarding(phone, 'Connect Stripe', 'Finish setup')).close();
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.tapButtons('Back', 'Back');
}
