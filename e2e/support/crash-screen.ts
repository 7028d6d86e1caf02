import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';

/** Opens notifications whose titles are objects, which React throws on. */
export async function crashScreen(phone: PhoneDriver): Promise<void> {
  await phone.page.route('**/api/sync/pull', async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'application/json',
      body: body.replace(/"title":"[^"]* accepted your quote"/g, '"title":{}'),
    });
  });
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Notifications');
  await expect(phone.getText('Something went wrong')).toBeVisible();
}
