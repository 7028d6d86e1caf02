import { expect, test } from '../support/fixtures.ts';
import { pickClient } from '../support/record-steps.ts';
import { expireTrial, setTrialEnd, stayOffline, submitBillingPage } from '../support/subscription.ts';
import { capturePage, captureScreen } from './capture.ts';
import { MINUTES_PER_DAY } from '@trade-service/domain';

test('the states of a subscription', async ({ phone, page }) => {
  const captureState = async (text: string | RegExp, name: string) => {
    await expect(phone.getText(text)).toBeVisible();
    await captureScreen(page, name);
  };
  await phone.signInToDemo();
  await setTrialEnd(phone, 2 * MINUTES_PER_DAY);
  await captureState('Free trial: 2 days left', 'today-trial-ending');
  await setTrialEnd(phone, 5 * MINUTES_PER_DAY);
  await phone.tapButtons('Settings');
  await captureState('5 days left', 'settings-trial');
  await phone.tapButtons('Subscription');
  await captureState('$29.00 a month', 'subscription-trial');
  await setTrialEnd(phone, -1);
  await submitBillingPage(phone, 'Subscribe', 'Subscribe');
  await captureState("You're subscribed", 'subscription-active');
  await submitBillingPage(phone, 'Manage', 'Fail the next payment');
  await captureState('Update your card', 'subscription-payment-failed');
  await submitBillingPage(phone, 'Update card', 'Pay with a new card');
  await submitBillingPage(phone, 'Manage', 'Cancel plan');
  await captureState('Cancelled', 'subscription-cancelling');
  await submitBillingPage(phone, 'Manage', 'End it now');
  await captureState('Your subscription has ended', 'subscription-expired');
  await page.goto(`${phone.server.url}/subscription/return`);
  await capturePage(page, 'subscription-return');
});

test('a lapse', async ({ phone, page }) => {
  await phone.signInToDemo();
  await expireTrial(phone);
  await captureScreen(page, 'today-lapsed');
  await phone.tapButtons('On My Way');
  await captureScreen(page, 'subscribe-sheet');
  await phone.pickSheetRow('Not now');
  await phone.tapButtons('Start', 'Complete');
  await expect(phone.getText('Subscribe to send invoices')).toBeVisible();
  await captureScreen(page, 'complete-lapsed');
  await phone.pickSheetRow('Later');
  await phone.startRecord('Quote');
  await captureScreen(page, 'subscribe-prompt');
  await phone.tapButtons('Not now');
  await phone.setOffline(true);
  await phone.startRecord('Job');
  await captureScreen(page, 'subscribe-prompt-offline');
});

test('a subscription that could not be checked', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings');
  await expect(phone.getText("You're subscribed")).toBeVisible();
  await phone.tapButtons('Back');
  await stayOffline(phone, 4);
  await phone.tapButtons('Send quote to Sam O’Brien', 'Send');
  await captureScreen(page, 'subscription-unverified-sheet');
  await phone.pickSheetRow('Got it');
  await phone.tapButtons('Close');
  await phone.startRecord('Client');
  await captureScreen(page, 'subscription-unverified');
});

test('deleting the account', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Delete account');
  await captureScreen(page, 'delete-account');
  await phone.tapButtons('Delete my account');
  await captureScreen(page, 'delete-account-confirm');
  await phone.confirmDialog('Delete for good');
  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'delete-account-done');
  await phone.tapButtons('Continue with Google');
  await expect(phone.getText('Your business')).toBeVisible();
  await captureScreen(page, 'delete-account-setup');
});

test('a server without billing or SMS', async ({ phone, page, server: { dependencies } }) => {
  const { subscriptionGateway, smsSender } = dependencies;
  Object.assign(dependencies, { subscriptionGateway: null, smsSender: null });
  try {
    await phone.signInToDemo();
    await phone.tapButtons('Settings', 'Subscription');
    await expect(phone.getText('Subscribing is unavailable')).toBeVisible();
    await captureScreen(page, 'subscription-unavailable');
    await phone.tapButtons('Back', 'Back', 'On My Way');
    await expect(phone.getText('Email')).toBeVisible();
    await captureScreen(page, 'on-my-way-without-sms');
    await phone.pickSheetRow('Email');
    await phone.startRecord('Quote');
    await pickClient(phone, 'Priya Raman');
    await phone.addItem({ description: 'Replace the mixer', price: '180' });
    await phone.tapButtons('Send');
    await captureScreen(page, 'send-without-sms');
  } finally {
    Object.assign(dependencies, { subscriptionGateway, smsSender });
  }
});
