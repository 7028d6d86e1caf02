import { expect, test } from './support/fixtures.ts';
import { recordRejectedPayment } from './support/record-rejected-payment.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('an invoice paid on the spot offline gets its number after reconnecting', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tapButtons('Invoice Tom Nguyen', 'More');
  await phone.pickSheetRow('Record payment');
  await phone.tapButtons('Save payment');
  await expect(phone.getText('Waiting to sync')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Tax Invoice INV-0142')).toBeVisible();
  await expect(phone.getText('Paid in full')).toBeVisible();
});

test('a send while offline keeps the draft, and Today lists it', async ({ phone, page }) => {
  await phone.setOffline(true);
  await phone.tapButtons('Invoice Tom Nguyen');

  await phone.sendDocument('Email');

  await expect(page.getByRole('status')).toContainText("You're offline");
  await phone.tapButtons('Close');
  await expect(phone.getText('Send invoice to Tom Nguyen')).toBeVisible();
  await expect(phone.getText('1 change will sync')).toBeVisible();
});

test('the app starts with its data and unsent edits when the server is unreachable', async ({ phone, page }) => {
  await page.route('**/api/**', (route) => route.abort());
  await phone.tapButtons('Start');
  await expect(phone.getText('In progress')).toBeVisible();

  await phone.reloadApp();

  await expect(phone.getText('In progress')).toBeVisible();
  await expect(phone.getText('1 change will sync')).toBeVisible();
});

test('a rejected edit is shown with what was typed, and can be discarded', async ({ phone }) => {
  await recordRejectedPayment(phone);

  await phone.tapButtons('1 sync issue');

  for (const text of ['This invoice is void.', 'Amount: $440.00']) await expect(phone.getText(text)).toBeVisible();
  await phone.tapButtons('Discard');
  await phone.confirmDialog('Discard');
  await expect(phone.getText('Payment not recorded')).toBeHidden();
});
