import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('sign-in and setup', async ({ phone, page }) => {
  await phone.open();
  await expect(phone.getButton('Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await phone.setOffline(true);
  await phone.tap('Continue with Google');
  await captureScreen(page, 'sign-in-failed');
  await phone.setOffline(false);

  await phone.tap('Continue with Google');
  await phone.fill({ 'Business name': 'Harbour Plumbing', ABN: '51 824 753 557' });
  await phone.tap('Continue');
  await captureScreen(page, 'setup-invalid');
  await phone.fill({ ABN: '51 824 753 556' });
  await phone.tap('Continue');
  await phone.fill({ Phone: '0491 570 006' });
  await captureScreen(page, 'setup-contact');

  const firstPull = Promise.withResolvers<void>();
  await page.route('**/api/sync/pull', (route) => firstPull.promise.then(() => route.abort()));
  await phone.tap('Start 7-day free trial');
  await captureScreen(page, 'first-sync');
  firstPull.resolve();
  await captureScreen(page, 'first-sync-failed');
});

test('a new business', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await captureScreen(page, 'today-empty');
  for (const tab of ['Work', 'Money', 'Clients']) {
    await phone.openTab(tab);
    await captureScreen(page, `${tab.toLowerCase()}-empty`);
  }
  await phone.create('Quote');
  await captureScreen(page, 'client-picker-empty');
  await phone.tap('New client');
  await phone.fill({ Phone: '9555 1234', Email: 'sam@example' });
  await phone.tap('Save client');
  await captureScreen(page, 'client-new-invalid');
  await phone.fill({ Name: 'Sam Lee', Phone: '', Email: '' });
  await phone.tap('Save client');
  await captureScreen(page, 'quote-new');
});

test('settings', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tap('Settings');
  await captureScreen(page, 'settings');
  for (const [row, name] of [
    ['Harbour Plumbing', 'profile'],
    ['Bank details', 'bank'],
    ['GST and invoicing', 'invoicing'],
  ] as const) {
    await phone.tap(row);
    await captureScreen(page, `settings-${name}`);
    await phone.tap('Cancel');
  }
  await phone.tap('Sync');
  await captureScreen(page, 'sync');
});
