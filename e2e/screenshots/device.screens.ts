import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('notifications without permission', async ({ phone, page }) => {
  await page.addInitScript(() => localStorage.setItem('pushPermission', 'denied'));
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Notifications');
  await expect(phone.getText('Alerts are off')).toBeVisible();
  await captureScreen(page, 'notifications-off');
});

for (const signInFault of ['cancel', 'fail']) {
  test(`sign-in with the provider's fault "${signInFault}"`, async ({ phone, page }) => {
    await page.addInitScript((fault) => localStorage.setItem('signInFault', fault), signInFault);
    await phone.signIn();
    await expect(phone.getText(/try again/i)).toBeVisible();
    await captureScreen(page, `sign-in-provider-${signInFault}`);
  });
}
