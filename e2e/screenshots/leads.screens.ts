import { range } from 'es-toolkit';
import { chooseCsv, openImport, SAMPLE_CSV } from '../support/client-import.ts';
import { expect, test } from '../support/fixtures.ts';
import { saveJob } from '../support/record-steps.ts';
import { captureScreen } from './capture.ts';

test('leads', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.getText('New lead: Thomas Nguyen').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-new-leads');
  await phone.openTab('Work');
  await phone.chooseOption('Leads');
  await captureScreen(page, 'leads');
  await phone.tapButtons('Thomas Nguyen');
  await captureScreen(page, 'lead');
  await phone.tapButtons('Status: New');
  await captureScreen(page, 'lead-status');
  await phone.pickSheetRow('New');
  await phone.tapButtons('More');
  await captureScreen(page, 'lead-menu');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Create quote');
  await captureScreen(page, 'lead-match');
  await phone.pickSheetRow('Tom Nguyen');
  await phone.addItem({ description: 'Ensuite rough-in', price: '2400' });
  await captureScreen(page, 'lead-quote');
  await phone.tapButtons('Close');
  await captureScreen(page, 'lead-quoted');
  await phone.tapButtons('Back');
  await phone.chooseOption('Won');
  await captureScreen(page, 'leads-empty');
});

test('booking a job from a lead', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('New lead: Jack Wu', 'Book a job');
  await expect(phone.getButton('Save job')).toBeVisible();
  await expect(phone.getButton('Forms: None')).toBeVisible();
  await captureScreen(page, 'lead-job');
  await phone.fillFields({ Title: 'No hot water' });
  await saveJob(phone);
  await phone.tapButtons('Back');
  await expect(phone.getButton('Open job')).toBeVisible();
  await captureScreen(page, 'lead-booked');
});

test('a lead entered offline', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.setOffline(true);
  await phone.tapButtons('Create');
  await phone.pickSheetRow('Lead');
  await phone.fillFields({ Phone: '5550', Email: 'nora@' });
  await phone.tapButtons('Save lead');
  await captureScreen(page, 'lead-invalid');
  await phone.fillFields({
    Name: 'Inner West Strata and Building Management Services Pty Ltd',
    Phone: '',
    Email: 'maintenance.requests.inner.west.strata@example.com',
  });
  await phone.tapButtons('Save lead');
  await captureScreen(page, 'lead-long-offline');
  await phone.setOffline(false);
  await page.goto(`${phone.server.url}/leads/${crypto.randomUUID()}`);
  await expect(phone.getText('This lead was deleted')).toBeVisible();
  await captureScreen(page, 'lead-deleted');
});

test('importing contacts', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Clients');
  await phone.tapButtons('Import clients');
  await captureScreen(page, 'import-sources');
  await phone.pickSheetRow('From your contacts');
  await captureScreen(page, 'contacts-intro');
  await phone.tapButtons('Continue');
  await phone.getText('Grace Okafor').click();
  await phone.getText('Ben Carter').click();
  await captureScreen(page, 'contacts');
  await phone.fillFields({ 'Name, phone or email': 'Quentin' });
  await captureScreen(page, 'contacts-no-results');
});

for (const access of ['denied', 'limited']) {
  test(`contacts with ${access} access`, async ({ phone, page }) => {
    await page.addInitScript(`localStorage.setItem('contactsAccess', '${access}')`);
    await phone.signInToDemo();
    await openImport(phone, 'From your contacts');
    await phone.tapButtons('Continue');
    await captureScreen(page, `contacts-${access}`);
  });
}

test('importing a CSV file', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.setOffline(true);
  await openImport(phone, 'From a CSV file');
  await captureScreen(page, 'csv-offline');
  await phone.setOffline(false);
  await chooseCsv(phone, 'Sam Lee,0491 570 156');
  await expect(phone.getText(/can't tell which column/)).toBeVisible();
  await captureScreen(page, 'csv-refused');
  await chooseCsv(phone, SAMPLE_CSV, 'Choose another file');
  await expect(phone.getText('3 new clients')).toBeVisible();
  await captureScreen(page, 'csv-preview');
  await phone.chooseOption('Duplicates 3');
  await captureScreen(page, 'csv-duplicates');
  await phone.chooseOption('Problems 2');
  await captureScreen(page, 'csv-problems');
});

test('a CSV import that is interrupted', async ({ phone, page }) => {
  await phone.signInToDemo();
  await page.route('**/api/clients/import', (route) => route.abort());
  await page.route('**/api/clients/import', (route) => route.continue(), { times: 1 });
  await openImport(phone, 'From a CSV file');
  await chooseCsv(phone, ['Name', ...range(2400).map((index) => `Client ${index + 1}`)].join('\n'));
  await phone.tapButtons('Import 2,400 clients');
  await expect(phone.getButton('Import the rest')).toBeVisible();
  await captureScreen(page, 'csv-interrupted');
});
