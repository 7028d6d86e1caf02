import sharp from 'sharp';
import { renderGlyph } from '../../dev/scripts/render-glyph.ts';
import { renderReceipt, SAMPLE_RECEIPT } from '../../dev/testing/render-receipt.ts';
import { chooseImages, denyCamera, scanSampleReceipt } from '../support/choose-images.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('expenses', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Money');
  await phone.chooseOption('Expenses');
  await captureScreen(page, 'expenses');
  await phone.tapButtons('Export');
  await captureScreen(page, 'expenses-export');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Southern Mobile');
  await captureScreen(page, 'expense-no-receipt');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Delete expense');
  await expect(phone.getText('$638.90')).toBeVisible();
  await captureScreen(page, 'expense-deleted');

  await phone.setOffline(true);
  await phone.tapButtons('Tradies Tool Shed');
  await captureScreen(page, 'expense-receipt-unavailable');
  await phone.tapButtons('Back');
  await scanSampleReceipt(phone, 'Scan receipt');
  await phone.tapButtons('Job or project');
  await captureScreen(page, 'expense-link-picker');
  await phone.fillFields({ 'Job, project or client': 'zebra' });
  await captureScreen(page, 'expense-link-picker-no-results');
  await phone.fillFields({ 'Job, project or client': '' });
  await phone.tapButtons('Hot water replacement');
  await captureScreen(page, 'expense-scanned');
  await phone.tapButtons('Save expense');
  await phone.getText('11 Jan · Hot water replacement').click();
  await captureScreen(page, 'expense-offline');
  await phone.tapButtons('Back');
  await scanSampleReceipt(phone, 'Scan receipt');
  await captureScreen(page, 'expense-duplicate');
});

test('a first expense', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.openTab('Money');
  await phone.chooseOption('Expenses');
  await captureScreen(page, 'expenses-empty');
  await phone.tapButtons('Add an expense');
  await captureScreen(page, 'expense-new');
  await phone.tapButtons('Date: 12 Jan 2027');
  await captureScreen(page, 'expense-date');
  await page.keyboard.press('Escape');
  await denyCamera(phone);
  await phone.tapButtons('Scan receipt');
  await captureScreen(page, 'camera-denied');
  // The copy has no metadata, so the stand-in text recognizer reads nothing from it.
  const blurredReceipt = await sharp(await renderReceipt(SAMPLE_RECEIPT))
    .blur(8)
    .toBuffer();
  await chooseImages(phone, [blurredReceipt], () => phone.pickSheetRow('Choose from gallery'));
  await phone.fillFields({ Amount: '110', GST: '11' });
  await phone.tapButtons('Save expense');
  await captureScreen(page, 'expense-invalid');
  await phone.fillFields({
    Amount: '10000000',
    GST: '909090.91',
    Supplier: 'Wolloomooloo Commercial and Industrial Plumbing Supplies Pty Ltd',
  });
  await phone.tapButtons('Save expense');
  await expect(phone.getText('12 Jan · Materials')).toBeVisible();
  await captureScreen(page, 'expenses-long');
  await page.getByText(/^Wolloomooloo/).click();
  await captureScreen(page, 'expense-long');
  await phone.tapButtons('Edit');
  await captureScreen(page, 'expense-edit');
});

test("a job's notes and photos", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openJob('Hot water replacement');
  await captureScreen(page, 'job-quick-actions');
  await phone.getButton('Add photo').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'job-records-empty');

  await phone.tapButtons('Add note');
  await phone.fillFields({ Note: 'Old unit was rusted through at the base. Priya agreed to a new drip tray.' });
  await captureScreen(page, 'job-note');
  await phone.tapButtons('Save note', 'Add photo');
  const glyphs = ['droplets', 'heater', 'gauge', 'wrench', 'bath', 'flame', 'house', 'plug', 'thermometer'];
  const images = await Promise.all(
    glyphs.map((name, index) =>
      renderGlyph(name, { size: 900, glyphSize: 420, color: 'white', background: `hsl(${index * 40}, 25%, 45%)` }),
    ),
  );
  await chooseImages(phone, images, () => phone.pickSheetRow('Choose from gallery'));
  await expect(phone.getText('+2')).toBeVisible();
  await phone.getButton('Add photo').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'job-records');

  await phone.tapButtons('View photo 2 of 9');
  await captureScreen(page, 'photo-viewer');
  await page.mouse.dblclick(120, 400);
  await captureScreen(page, 'photo-viewer-zoomed');
  await phone.tapButtons('Close photo');
  await scanSampleReceipt(phone, 'Receipt');
  await phone.tapButtons('Save expense');
  await phone.getButton('Add expense').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-expenses');
});
