import { expect, test } from '../support/fixtures.ts';
import { capturePage, captureScreen } from './capture.ts';

test('sign-in and setup', async ({ phone, page }) => {
  await phone.openApp();
  await expect(phone.getButton('Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await phone.setOffline(true);
  await phone.tapButtons('Continue with Google');
  await captureScreen(page, 'sign-in-failed');
  await phone.setOffline(false);

  await phone.tapButtons('Continue with Google');
  await phone.fillFields({ 'Business name': 'Harbour Plumbing', ABN: '51 824 753 557' });
  await phone.tapButtons('Continue');
  await captureScreen(page, 'setup-invalid');
  await phone.fillFields({ ABN: '51 824 753 556' });
  await phone.tapButtons('Continue');
  await phone.fillFields({ Phone: '0491 570 006' });
  await captureScreen(page, 'setup-contact');

  const firstPull = Promise.withResolvers<void>();
  await page.route('**/api/sync/pull', (route) => firstPull.promise.then(() => route.abort()));
  await phone.tapButtons('Start 7-day free trial');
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
  await phone.startRecord('Quote');
  await expect(phone.getButton('Save client')).toBeVisible();
  await captureScreen(page, 'client-first');
  await phone.fillFields({ Phone: '9555 1234', Email: 'sam@example' });
  await phone.tapButtons('Save client');
  await captureScreen(page, 'client-first-invalid');
  await phone.fillFields({ Name: 'Sam Lee', Phone: '', Email: '' });
  await phone.tapButtons('Save client');
  await captureScreen(page, 'quote-new');
});

test('the steps of Getting started', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Add your bank details');
  await phone.fillFields({ BSB: '062', 'Account number': '12' });
  await phone.tapButtons('Save');
  await captureScreen(page, 'settings-bank-invalid');
  await phone.fillFields({ BSB: '062-000', 'Account number': '12345678' });
  await phone.tapButtons('Save', 'Add your first client');
  await phone.fillFields({ Name: 'Sam Lee' });
  await phone.tapButtons('Save client');
  await expect(phone.getButton('Save client')).toBeHidden();
  await expect(phone.getText('First client added')).toBeVisible();
  await captureScreen(page, 'today-getting-started');

  await phone.tapButtons('Add a job', 'Sam Lee');
  await phone.fillFields({ Title: 'Ceiling fan' });
  await phone.tapButtons('Save job');
  await expect(phone.getButton('Edit')).toBeVisible();
  await phone.tapButtons('Back');
  await captureScreen(page, 'today-getting-started-with-visit');
  await phone.tapButtons('Hide Getting started');
  await captureScreen(page, 'today-getting-started-hidden');
});

test('the page on deleting an account', async ({ page, server }) => {
  await page.goto(`${server.url}/delete-account`);
  await capturePage(page, 'delete-account');
});

test('settings', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings');
  await captureScreen(page, 'settings');
  await phone.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await phone.tapButtons('Harbour Plumbing', 'Time zone: Sydney, Canberra');
  await captureScreen(page, 'time-zone-sheet');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Cancel');
  for (const [row, name] of [
    ['Harbour Plumbing', 'profile'],
    ['Bank details', 'bank'],
    ['GST and invoicing', 'invoicing'],
  ] as const) {
    await phone.tapButtons(row);
    await captureScreen(page, `settings-${name}`);
    await phone.tapButtons('Cancel');
  }
  await phone.tapButtons('Sync');
  await captureScreen(page, 'sync');
  await phone.tapButtons('Back', 'Notifications', 'Tom Nguyen declined your quote', 'Back');
  await captureScreen(page, 'notifications-partly-read');
});
