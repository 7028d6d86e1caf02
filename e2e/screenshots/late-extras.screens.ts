import { expect, test } from '../support/fixtures.ts';
import { addAcidAfterPayment } from '../support/late-extras.ts';
import { captureScreen } from './capture.ts';

test('extras that were added after the visit was paid', async ({ phone, page }) => {
  await addAcidAfterPayment(phone);
  await phone.getText('Invoice Ana Silva for extras').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-late-extras');
  await phone.tapButtons('Invoice Ana Silva for extras');
  await expect(phone.getText(/^Tue 12 Jan: Acid/)).toBeVisible();
  await captureScreen(page, 'invoice-late-extras');
});
