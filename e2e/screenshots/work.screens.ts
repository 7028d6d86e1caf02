import { expect, test } from '../support/fixtures.ts';
import { followLink } from '../support/screen-routes.ts';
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
  await phone.chooseOption('Jobs');
  await captureScreen(page, 'work-jobs');
  await phone.tapButtons('Search');
  await captureScreen(page, 'search-empty');
  await phone.fillFields({ 'Search everything': 'priya' });
  await captureScreen(page, 'search');
  await phone.fillFields({ 'Search everything': 'zebra' });
  await captureScreen(page, 'search-no-results');
  await phone.tapButtons('Cancel', 'Create');
  await captureScreen(page, 'create-sheet');
});

test('each invoice filter with no invoice', async ({ phone, page }) => {
  await phone.setUpBusiness();

  for (const status of ['draft', 'sent', 'overdue', 'paid', 'void']) {
    await followLink(page, `/money?status=${status}`);
    await expect(phone.getText(`No ${status} invoices`)).toBeVisible();
    await captureScreen(page, `invoices-${status}-empty`);
  }
});

test('a job', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Backflow test');
  await captureScreen(page, 'visit-sheet');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Start');
  await expect(phone.getText('In progress')).toBeVisible();
  await captureScreen(page, 'today-started');
  await phone.tapButtons('Hot water replacement');
  await expect(phone.getText('Expected profit')).toBeVisible();
  await captureScreen(page, 'job');
  await phone.tapButtons('Complete visit');
  await phone.pickSheetRow('Later');
  await captureScreen(page, 'job-done');
  await phone.tapButtons('Back', 'Schedule Lena Kovač');
  await captureScreen(page, 'job-editor');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await captureScreen(page, 'date-sheet');
});

test('a client', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Clients');
  await phone.tapButtons('Bay Strata');
  await captureScreen(page, 'client');
  await phone.chooseOption('Invoices');
  await phone.getText('Annual valve service').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-history');
  await phone.tapButtons('12 Evans St, Rozelle');
  await captureScreen(page, 'location-editor');
  await phone.tapButtons('Cancel', 'Edit');
  await captureScreen(page, 'client-editor');
  await phone.tapButtons('Cancel', 'More');
  await phone.pickSheetRow('Delete client');
  await captureScreen(page, 'client-delete-blocked');
  await phone.confirmDialog('Archive');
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
