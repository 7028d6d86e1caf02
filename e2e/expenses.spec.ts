import { readFile } from 'node:fs/promises';
import { buildImage } from '../dev/testing/build-image.ts';
import { renderReceipt, SAMPLE_RECEIPT } from '../dev/testing/render-receipt.ts';
import { chooseImages, denyCamera, scanSampleReceipt } from './support/choose-images.ts';
import { expect, test } from './support/fixtures.ts';
import type { PhoneDriver } from './support/phone-driver.ts';
import { getBusinessId } from './support/write-records.ts';

async function openExpenses(phone: PhoneDriver): Promise<void> {
  await phone.openTab('Money');
  await phone.chooseOption('Expenses');
}

/** Returns whether the server has the $70.40 expense, on a job and with its receipt's file. */
async function isReceiptOnServer(phone: PhoneDriver): Promise<boolean> {
  const { database, fileStorage } = phone.server.dependencies;
  const expense = await database
    .selectFrom('expenses')
    .select(['businessId', 'receiptFileId'])
    .where('businessId', '=', await getBusinessId(phone))
    .where('amountCents', '=', 7040)
    .where('jobId', 'is not', null)
    .executeTakeFirst();
  return (
    expense !== undefined && (await fileStorage.read(expense.businessId, `images/${expense.receiptFileId}`)) !== null
  );
}

test.beforeEach(({ phone }) => phone.signInToDemo());

test("acceptance check 7: a receipt scanned offline updates the job's costs, and uploads after reconnecting", async ({
  phone,
}) => {
  await phone.openJob('Hot water replacement');
  await expect(phone.getText('Expenses $0')).toBeVisible();
  await phone.setOffline(true);

  await scanSampleReceipt(phone, 'Receipt');
  await phone.tapButtons('Save expense');

  await expect(phone.getText('Expenses $64')).toBeVisible();
  await phone.tapButtons('Pipe & Valve Co');
  await expect(phone.getText('Waiting to upload')).toBeVisible();
  expect(await isReceiptOnServer(phone)).toBe(false);

  await phone.setOffline(false);

  await expect(phone.getText('Waiting to upload')).toBeHidden();
  await expect.poll(() => isReceiptOnServer(phone)).toBe(true);
});

test('a receipt saved without a connection uploads after the app restarts', async ({ phone, page }) => {
  await phone.openJob('Hot water replacement');
  // The preview needs the network to load, so only the API is cut off.
  await page.route('**/api/**', (route) => route.abort());
  await scanSampleReceipt(phone, 'Receipt');
  await phone.tapButtons('Save expense');
  await expect(phone.getText('Expenses $64')).toBeVisible();
  await phone.closeApp();
  expect(await isReceiptOnServer(phone)).toBe(false);
  await page.unroute('**/api/**');

  await phone.openApp();

  await expect.poll(() => isReceiptOnServer(phone)).toBe(true);
});

test('with the camera denied, a receipt comes from the gallery', async ({ phone }) => {
  await denyCamera(phone);
  await openExpenses(phone);
  await phone.tapButtons('Scan receipt');

  await chooseImages(phone, [await renderReceipt(SAMPLE_RECEIPT)], () => phone.pickSheetRow('Choose from gallery'));

  await expect(phone.getLabelled('Amount')).toHaveValue('$70.40');
});

test("Undo restores a deleted expense to its month's total", async ({ phone }) => {
  await openExpenses(phone);
  await phone.tapButtons('Tradies Tool Shed', 'More');
  await phone.pickSheetRow('Delete expense');
  await expect(phone.getLabelled('January 2027: $374.90')).toBeVisible();

  await phone.tapButtons('Undo');

  await expect(phone.getLabelled('January 2027: $703.90')).toBeVisible();
});

test('Export shares the filtered expenses of a period', async ({ phone, page }) => {
  await openExpenses(phone);
  await phone.chooseOption('Fuel');
  await phone.tapButtons('Export');

  const [download] = await Promise.all([page.waitForEvent('download'), phone.pickSheetRow('This quarter')]);

  const rows = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  expect(rows.slice(1)).toEqual([expect.stringMatching(/Harbour Fuel.*91\.55/)]);
});

test('the viewer moves between photos, and deletes the one in view', async ({ phone }) => {
  await phone.openJob('Hot water replacement');
  await phone.tapButtons('Add photo');
  const images = await Promise.all([buildImage().jpeg().toBuffer(), buildImage().jpeg().toBuffer()]);
  await chooseImages(phone, images, () => phone.pickSheetRow('Choose from gallery'));
  await phone.tapButtons('View photo 1 of 2', 'Next photo');
  await expect(phone.getText('2 of 2')).toBeVisible();

  await phone.tapButtons('Delete photo');

  await expect(phone.getButton('View photo 1 of 1')).toBeVisible();
  await phone.tapButtons('Undo');
  await expect(phone.getButton('View photo 2 of 2')).toBeVisible();
});
