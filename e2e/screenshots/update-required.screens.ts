import { seedDemoBusiness } from '../../dev/demo/seed-demo-business.ts';
import { actAsOldApp } from '../support/act-as-old-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('an app that is too old', async ({ phone, page }) => {
  await phone.signInToDemo();
  await actAsOldApp(page);
  await phone.tapButtons('Start');
  await expect(phone.getText('Update the app to sync')).toBeVisible();
  await captureScreen(page, 'today-update-required');
  await phone.tapButtons('Update the app to sync');
  await captureScreen(page, 'sync-update-required');
});

test('signing in on an app that is too old', async ({ phone, page }) => {
  await seedDemoBusiness(phone.server.dependencies, phone.accountName);
  await actAsOldApp(page);
  await phone.signIn();
  await expect(phone.getText(/too old/)).toBeVisible();
  await captureScreen(page, 'sign-in-update-required');

  await page.unrouteAll();
  await actAsOldApp(page, '**/api/sync/**');
  await phone.tapButtons('Continue with Google');
  await expect(phone.getText('Update Trade Service')).toBeVisible();
  await captureScreen(page, 'first-sync-update-required');
});
