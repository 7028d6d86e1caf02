import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('tabs and search', async ({ phone, page }) => {
  await phone.signInToDemo();
  await captureScreen(page, 'today');
  await phone.getText('Send quote to Sam O’Brien').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-needs-you');
  for (const tab of ['Money', 'Clients', 'Work']) {
    await phone.openTab(tab);
    await captureScreen(page, tab.toLowerCase());
  }
  await phone.choose('Jobs');
  await captureScreen(page, 'work-jobs');
  await phone.tap('Search');
  await captureScreen(page, 'search-empty');
  await phone.fill({ 'Search everything': 'priya' });
  await captureScreen(page, 'search');
  await phone.fill({ 'Search everything': 'zebra' });
  await captureScreen(page, 'search-no-results');
  await phone.tap('Cancel', 'Create');
  await captureScreen(page, 'create-sheet');
});

test('a job', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tap('Backflow test');
  await captureScreen(page, 'visit-sheet');
  await page.keyboard.press('Escape');
  await phone.tap('Start');
  await captureScreen(page, 'today-started');
  await phone.tap('Hot water replacement');
  await captureScreen(page, 'job');
  await phone.tap('Complete visit');
  await phone.pick('Later');
  await captureScreen(page, 'job-done');
  await phone.tap('Back', 'Schedule Lena Kovač');
  await captureScreen(page, 'job-editor');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await captureScreen(page, 'date-sheet');
});

test('a client', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Clients');
  await phone.tap('Bay Strata');
  await captureScreen(page, 'client');
  await phone.choose('Invoices');
  await phone.getText('Annual valve service').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-history');
  await phone.tap('12 Evans St, Rozelle');
  await captureScreen(page, 'location-editor');
  await phone.tap('Cancel', 'Edit');
  await captureScreen(page, 'client-editor');
  await phone.tap('Cancel', 'More');
  await phone.pick('Delete client');
  await captureScreen(page, 'client-delete-blocked');
  await phone.confirm('Archive');
  await captureScreen(page, 'client-archived');
});

test('missing records', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await page.goto(`${server.url}/clients/00000000-0000-4000-8000-000000000000`);
  await expect(phone.getText('This client was deleted')).toBeVisible();
  await captureScreen(page, 'record-deleted');
  await page.goto(`${server.url}/nowhere`);
  await expect(phone.getText("This link doesn't work")).toBeVisible();
  await captureScreen(page, 'unknown-link');
});
