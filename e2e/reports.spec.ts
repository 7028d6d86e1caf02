import { readFile } from 'node:fs/promises';
import { parseCsv, readArchive } from '../dev/testing/read-archive.ts';
import { expect, test } from './support/fixtures.ts';
import type { PhoneDriver } from './support/phone-driver.ts';
import { expireTrial } from './support/subscription.ts';
import { writeRecords } from './support/write-records.ts';
import { buildItem, insertExpense, insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';

/** Opens Reports on a business with $135.00 paid on a $270.00 invoice, and a $70.40 expense. */
async function openReports(phone: PhoneDriver, { isGstRegistered = true } = {}): Promise<void> {
  await phone.setUpBusiness({ isGstRegistered });
  await writeRecords(phone, async (context) => {
    const items = [buildItem({ qty: 2 }), buildItem({ unitPriceCents: 5000, gstCode: 'FREE' })];
    await insertPaymentFor(context, await insertIssuedInvoice(context, { items }), 13_500);
    await insertExpense(context, { supplier: 'Café Kovač', amountCents: 7040 });
  });
  await phone.openTab('Money');
  await phone.chooseOption('Reports');
  await expect(phone.getButton('Materials')).toBeVisible();
}

async function tapAndReadSharedFile(phone: PhoneDriver, buttonName: string): Promise<Buffer> {
  const download = phone.page.waitForEvent('download');
  await phone.tapButtons(buttonName);
  return readFile(await (await download).path());
}

test('offline, the BAS follows the basis and a figure leads to its invoice', async ({ phone }) => {
  await openReports(phone);
  await phone.setOffline(true);
  await expect(phone.getButton('1A GST on sales: $10.00')).toBeVisible();
  await expect(phone.getButton('GST to pay: $3.60')).toBeVisible();

  await phone.tapButtons('Count income: When paid (cash)');
  await phone.pickSheetRow('When invoiced (accrual)');
  await phone.tapButtons('G1 Total sales: $270.00');
  await expect(phone.getText('1 record · Inc GST · Accrual basis')).toBeVisible();
  await phone.tapButtons('Priya Raman');

  await expect(phone.getText('Payments')).toBeVisible();
});

test('a report shows a change that was made while it was hidden', async ({ phone }) => {
  await openReports(phone);
  await phone.tapButtons('Total owed: $135.00', 'Priya Raman', 'Reverse');
  await phone.confirmDialog('Reverse payment');

  await phone.tapButtons('Back', 'Back');

  await expect(phone.getButton('1A GST on sales: $0.00')).toBeVisible();
});

test('an unregistered business has no BAS, and its costs include GST', async ({ phone }) => {
  await openReports(phone, { isGstRegistered: false });

  await expect(phone.getButton('Profit: $64.60')).toBeVisible();
  await expect(phone.getText(/GST|BAS/)).toBeHidden();
});

test('the expenses CSV is shared offline', async ({ phone }) => {
  await openReports(phone);
  await phone.setOffline(true);

  const csv = await tapAndReadSharedFile(phone, 'Expenses spreadsheet');

  expect(parseCsv(csv)).toMatchObject([{ Supplier: 'Café Kovač', Total: '70.4' }]);
});

test("the accountant's ZIP is refused offline, and shared after reconnecting", async ({ phone }) => {
  await openReports(phone);
  await phone.setOffline(true);
  await phone.tapButtons('Export for your accountant', 'Export ZIP');
  await expect(phone.getText("You're offline. Try again when you have reception.")).toBeVisible();
  await phone.setOffline(false);

  const archive = readArchive(await tapAndReadSharedFile(phone, 'Try again'));

  expect(archive.paths).toContain('Invoices/INV-0001.pdf');
});

test('everything is exported while the subscription is lapsed', async ({ phone }) => {
  await phone.setUpBusiness();
  await expireTrial(phone);
  await phone.tapButtons('Settings', 'Export');

  const archive = readArchive(await tapAndReadSharedFile(phone, 'Export everything'));

  expect(archive.readCsv('Data/businesses.csv')).toMatchObject([{ name: 'Sunny Sparks' }]);
});
