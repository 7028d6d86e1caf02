import { expect, test } from '../support/fixtures.ts';
import { recordRejectedPayment } from '../support/record-rejected-payment.ts';
import { captureScreen } from './capture.ts';

test('working offline', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.setOffline(true);
  await phone.completeNextVisit();
  await captureScreen(page, 'today-offline');
  await phone.tap('Invoice Priya Raman');
  await phone.send('Email');
  await captureScreen(page, 'invoice-send-offline');
  await phone.tap('More');
  await phone.pick('Record payment');
  await phone.tap('Save payment');
  await captureScreen(page, 'invoice-waiting-to-sync');
  await phone.tap('Back', 'Settings', 'Sign out');
  await captureScreen(page, 'sign-out-warning');
});

test('a rejected edit', async ({ phone, page }) => {
  await phone.signInToDemo();
  await recordRejectedPayment(phone);
  await phone.tap('1 sync issue');
  await expect(phone.getText('Payment not recorded')).toBeVisible();
  await captureScreen(page, 'sync-issues');
});
