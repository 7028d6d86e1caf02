import { expect, type Page } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';

/** From the Integrations screen, opens the fake Stripe's onboarding form and submits it with `choice`. */
export async function submitOnboarding(phone: PhoneDriver, button: string, choice: string): Promise<Page> {
  const [stripePage] = await Promise.all([phone.page.context().waitForEvent('page'), phone.tapButtons(button)]);
  await stripePage.getByRole('button', { name: choice }).click();
  await expect(stripePage.getByRole('link', { name: 'Back to the app' })).toBeVisible();
  return stripePage;
}

/** Connects Stripe from Today, and returns there. */
export async function connectStripe(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Settings', 'Integrations');
  await (await submitOnboarding(phone, 'Connect Stripe', 'Finish setup')).close();
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.tapButtons('Back', 'Back');
}
