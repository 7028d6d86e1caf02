import { actAsOldApp } from './support/act-as-old-app.ts';
import { expect, test } from './support/fixtures.ts';

test('an app that is too old says to update, and keeps its edits', async ({ phone, page }) => {
  await phone.signInToDemo();
  await actAsOldApp(page);
  await phone.tapButtons('Start');

  await phone.tapButtons('Update the app to sync');

  await expect(phone.getButton('Open the App Store')).toBeVisible();
  await expect(phone.getText(/^1 change waiting to sync/)).toBeVisible();
});
