import { renderGlyph } from '../../dev/scripts/render-glyph.ts';
import { buildImage } from '../../dev/testing/build-image.ts';
import { chooseImages, denyCamera, scanSampleReceipt } from '../support/choose-images.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('expenses', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Money');
  await phone.choose('Expenses');
  await captureScreen(page, 'expenses');
  await phone.tap('Export');
  await captureScreen(page, 'expenses-export');
  await page.keyboard.press('Escape');
  await phone.tap('Southern Mobile');
  await captureScreen(page, 'expense-no-receipt');
  await phone.tap('More');
  await phone.pick('Delete expense');
  await captureScreen(page, 'expense-deleted');

  await phone.setOffline(true);
  await phone.tap('Tradies Tool Shed');
  await captureScreen(page, 'expense-receipt-unavailable');
  await phone.tap('Back');
  await scanSampleReceipt(phone, 'Scan receipt');
  await phone.tap('Job or project');
  await captureScreen(page, 'expense-link-picker');
  await phone.tap('Hot water replacement');
  await captureScreen(page, 'expense-scanned');
  await phone.tap('Save expense');
  await phone.getText('11 Jan · Hot water replacement').click();
  await captureScreen(page, 'expense-offline');
  await phone.tap('Back');
  await scanSampleReceipt(phone, 'Scan receipt');
  await captureScreen(page, 'expense-duplicate');
});

test('a first expense', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.openTab('Money');
  await phone.choose('Expenses');
  await captureScreen(page, 'expenses-empty');
  await phone.tap('Add an expense');
  await captureScreen(page, 'expense-new');
  await denyCamera(phone);
  await phone.tap('Scan receipt');
  await captureScreen(page, 'camera-denied');
  await chooseImages(phone, [await buildImage(900, 1200).jpeg().toBuffer()], () => phone.pick('Choose from gallery'));
  await phone.fill({ Amount: '110', GST: '11' });
  await phone.tap('Save expense');
  await captureScreen(page, 'expense-invalid');
  await phone.fill({
    Amount: '10000000',
    GST: '909090.91',
    Supplier: 'Wolloomooloo Commercial and Industrial Plumbing Supplies Pty Ltd',
  });
  await phone.tap('Save expense');
  await captureScreen(page, 'expenses-long');
  await page.getByText(/^Wolloomooloo/).click();
  await captureScreen(page, 'expense-long');
  await phone.tap('Edit');
  await captureScreen(page, 'expense-edit');
});

test("a job's notes and photos", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Work');
  await phone.choose('Jobs');
  await phone.tap('Hot water replacement');
  await captureScreen(page, 'job-quick-actions');
  await phone.getButton('Add photo').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'job-records-empty');

  await phone.tap('Add note');
  await phone.fill({ Note: 'Old unit was rusted through at the base. Priya agreed to a new drip tray.' });
  await captureScreen(page, 'job-note');
  await phone.tap('Save note', 'Add photo');
  const glyphs = ['droplets', 'heater', 'gauge', 'wrench', 'bath', 'flame', 'house', 'plug', 'thermometer'];
  const images = await Promise.all(
    glyphs.map((name, index) =>
      renderGlyph(name, { size: 900, glyphSize: 420, color: 'white', background: `hsl(${index * 40}, 25%, 45%)` }),
    ),
  );
  await chooseImages(phone, images, () => phone.pick('Choose from gallery'));
  await expect(phone.getText('+2')).toBeVisible();
  await phone.getButton('Add photo').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'job-records');

  await phone.tap('View photo 2 of 9');
  await captureScreen(page, 'photo-viewer');
  await page.mouse.dblclick(120, 400);
  await captureScreen(page, 'photo-viewer-zoomed');
  await phone.tap('Close photo');
  await scanSampleReceipt(phone, 'Receipt');
  await phone.tap('Save expense');
  await phone.getButton('Add expense').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-expenses');
});
