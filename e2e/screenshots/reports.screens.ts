import { expect, test } from '../support/fixtures.ts';
import type { PhoneDriver } from '../support/phone-driver.ts';
import { insertTradingMonths } from '../support/report-records.ts';
import { writeRecords } from '../support/write-records.ts';
import { captureScreen } from './capture.ts';
import { buildItem, insertExpense, insertIssuedInvoice } from '@trade-service/domain/testing';

async function openReports(phone: PhoneDriver): Promise<void> {
  await phone.openTab('Money');
  await phone.chooseOption('Reports');
}

async function captureFrom(phone: PhoneDriver, text: string, name: string): Promise<void> {
  await phone.getText(text).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone.page, name);
}

test('reports', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await writeRecords(phone, insertTradingMonths);
  await openReports(phone);
  await expect(phone.getButton('Materials')).toBeVisible();
  await captureScreen(page, 'reports-quarter');
  await phone.chooseOption('Year');
  await captureScreen(page, 'reports-year');
  await phone.tapButtons('Income and expenses by month');
  await captureScreen(page, 'reports-months');
  await phone.pickSheetRow('December 2026');
  await phone.chooseOption('Quarter');
  await captureFrom(phone, 'BAS', 'reports-bas');
  await captureFrom(phone, 'Who owes you', 'reports-debts');
  await captureFrom(phone, 'Tax time', 'reports-tax-time');
});

test('the lists behind reports', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await writeRecords(phone, insertTradingMonths);
  await openReports(phone);
  await phone.chooseOption('Year');
  await phone.tapButtons('Profit · ex GST');
  await captureScreen(page, 'reports-records');
  await phone.tapButtons('Back', 'Total owed');
  await captureScreen(page, 'reports-debtors');
  await phone.tapButtons('Back', 'See all 21 jobs');
  await phone.chooseOption('Lowest');
  await captureScreen(page, 'reports-jobs');
});

test('reports with no records, then with extreme ones', async ({ phone, page }) => {
  await phone.setUpBusiness({ isGstRegistered: false });
  await openReports(phone);
  await captureScreen(page, 'reports-empty');
  await captureFrom(phone, 'Expenses by category', 'reports-empty-sections');
  await phone.tapButtons('Income');
  await captureScreen(page, 'reports-records-empty');
  await phone.tapButtons('Back');

  await writeRecords(phone, async (context) => {
    const name = 'The Owners Corporation of Strata Plan 48213, Wentworth Point Waterfront';
    await insertIssuedInvoice(context, { clientName: name, items: [buildItem({ unitPriceCents: 1_000_000_000 })] });
    await insertExpense(context, { supplier: name, amountCents: 1_000_000_000, category: 'phone' });
    await insertExpense(context, { amountCents: -200_000_000, date: '2026-12-01' });
  });
  await phone.getButton('Phone and internet').waitFor();
  await phone.setOffline(true);
  await captureFrom(phone, 'Quarter', 'reports-extreme');
  await captureFrom(phone, 'Expenses by category', 'reports-extreme-sections');
  await phone.tapButtons('Total owed');
  await captureScreen(page, 'reports-debtors-extreme');
});

test('exports', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Export');
  await captureScreen(page, 'export-everything');
  await phone.tapButtons('Export for your accountant');
  await captureScreen(page, 'export-accountant');

  // Holding the request keeps the progress on screen.
  await page.route('**/api/exports/archive*', () => undefined, { times: 1 });
  await phone.tapButtons('Export ZIP');
  await expect(phone.getText('Downloading')).toBeVisible();
  await captureScreen(page, 'export-running');
  await phone.tapButtons('Cancel');
  await phone.setOffline(true);
  await captureScreen(page, 'export-offline');
  await phone.tapButtons('Export ZIP');
  await captureScreen(page, 'export-failed');
  await phone.setOffline(false);
  await phone.tapButtons('Try again');
  await expect(phone.getText('Your export is ready')).toBeVisible();
  await captureScreen(page, 'export-ready');
});
