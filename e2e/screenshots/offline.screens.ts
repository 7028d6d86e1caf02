import { expect, test } from '../support/fixtures.ts';
import { recordRejectedPayment } from '../support/record-rejected-payment.ts';
import { captureScreen } from './capture.ts';

test('working offline', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.setOffline(true);
  await phone.completeNextVisit();
  await captureScreen(page, 'today-offline');
  await phone.tapButtons('Invoice Priya Raman');
  await phone.sendDocument('Email');
  await captureScreen(page, 'invoice-send-offline');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Record payment');
  await phone.tapButtons('Save payment');
  await expect(phone.getText('Paid in full')).toBeVisible();
  await captureScreen(page, 'invoice-paid-offline');
  await phone.tapButtons('Back', 'Settings', 'Sign out');
  await captureScreen(page, 'sign-out-warning');
});

test('a rejected edit', async ({ phone, page }) => {
  await phone.signInToDemo();
  await recordRejectedPayment(phone);
  await phone.tapButtons('1 sync issue');
  await expect(phone.getText('Payment not recorded')).toBeVisible();
  await captureScreen(page, 'sync-issues');
});
