import { completeDepositJob } from '../support/deposit-job.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('pricing a call-out by amount', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.bookUnpricedJob();
  await phone.tapButtons('Start', 'Complete');
  await captureScreen(page, 'call-out-price-empty');
  await phone.fillFields({ Price: '18.000' });
  await phone.tapButtons('Paid in cash');
  await captureScreen(page, 'call-out-price-invalid');
  await phone.tapButtons('Later');
  await captureScreen(page, 'call-out-price-discard');
  await phone.confirmDialog('Keep editing');
  await phone.fillFields({ Price: '180' });
  await phone.chooseOption('Included');
  await captureScreen(page, 'call-out-price');

  await phone.tapButtons('Paid in cash');
  await phone.startRecord('Job');
  await expect(phone.getButton('New client')).toBeVisible();
  await phone.tapButtons('Sam Lee');
  await phone.fillFields({ Title: 'Leaking tap' });
  await phone.tapButtons('Save job', 'Start visit', 'Complete visit');
  await captureScreen(page, 'call-out-price-next');
});

test('adding bank details and extras to a job with an unpaid deposit', async ({ phone, page }) => {
  await completeDepositJob(phone, 'sent');
  await captureScreen(page, 'complete-no-bank-details');
  await phone.pickSheetRow('Add bank details first');
  await phone.fillFields({ BSB: '062000', 'Account number': '12345678' });
  await captureScreen(page, 'bank-details-modal');
  await phone.tapButtons('Save and continue');
  await captureScreen(page, 'complete-after-bank-details');
  await phone.pickSheetRow('Add extras');
  await phone.fillFields({ 'Other charges ex GST': '40.05' });
  await captureScreen(page, 'deposit-extras');
});

test('completing a job whose deposit is a draft', async ({ phone, page }) => {
  await completeDepositJob(phone, 'draft');
  await captureScreen(page, 'complete-draft-deposit');
});

test('pricing a call-out from the price book', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.startRecord('Job');
  await phone.tapButtons('New client');
  await phone.fillFields({ Name: 'Priya', Phone: '0491 570 156' });
  await expect(phone.getText('Already a client?')).toBeVisible();
  await captureScreen(page, 'client-duplicate');
  await phone.tapButtons('Use Priya Raman');
  await phone.fillFields({ Title: 'Burst pipe' });
  await phone.tapButtons('Save job', 'Start visit', 'Complete visit', 'Labour, per hour', 'One more Labour, per hour');
  await captureScreen(page, 'call-out-saved-items');
});

test('adding extras to a priced call-out that is paid by transfer', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Leaking tap');
  await phone.pickSheetRow('Complete');
  await phone.pickSheetRow('Add extras');
  await phone.fillFields({ 'Other charges ex GST': '40' });
  await phone.tapButtons('Labour, per hour');
  await captureScreen(page, 'call-out-extras');

  await phone.tapButtons('Paid another way');
  await phone.chooseOption('Transfer');
  await phone.tapButtons('Save payment');
  await phone.openTab('Money');
  await phone.tapButtons('INV-0142 · Leaking tap');
  await phone.getText('Payments').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'call-out-paid');
});
