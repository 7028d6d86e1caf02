import { expect, test } from '../support/fixtures.ts';
import { expireTrial, setTrialEnd, stayOffline, submitBillingPage } from '../support/subscription.ts';
import { capturePage, captureScreen } from './capture.ts';

const DAY_MINUTES = 24 * 60;

test('the states of a subscription', async ({ phone, page }) => {
  const captureState = async (text: string | RegExp, name: string) => {
    await expect(phone.getText(text)).toBeVisible();
    await captureScreen(page, name);
  };
  await phone.signInToDemo();
  await setTrialEnd(phone, 2 * DAY_MINUTES);
  await captureState('Free trial: 2 days left', 'today-trial-ending');
  await setTrialEnd(phone, 5 * DAY_MINUTES);
  await phone.tap('Settings');
  await captureState('5 days left', 'settings-trial');
  await phone.tap('Subscription');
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
  await phone.tap('On My Way');
  await captureScreen(page, 'subscribe-sheet');
  await phone.pick('Not now');
  await phone.tap('Start', 'Complete');
  await captureScreen(page, 'complete-lapsed');
  await phone.pick('Later');
  await phone.create('Quote');
  await captureScreen(page, 'subscribe-prompt');
  await phone.tap('Not now');
  await phone.setOffline(true);
  await phone.create('Job');
  await captureScreen(page, 'subscribe-prompt-offline');
});

test('a subscription that could not be checked', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tap('Settings');
  await expect(phone.getText("You're subscribed")).toBeVisible();
  await phone.tap('Back');
  await stayOffline(phone, 4);
  await phone.create('Client');
  await captureScreen(page, 'subscription-unverified');
});

test('deleting the account', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tap('Settings', 'Delete account');
  await captureScreen(page, 'delete-account');
  await phone.tap('Delete my account');
  await captureScreen(page, 'delete-account-confirm');
  await phone.confirm('Delete for good');
  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'delete-account-done');
  await phone.tap('Continue with Google');
  await expect(phone.getText('Your business')).toBeVisible();
  await captureScreen(page, 'delete-account-setup');
});

test('a server without billing or SMS', async ({ phone, page, server: { dependencies } }) => {
  const { subscriptionGateway, smsSender } = dependencies;
  Object.assign(dependencies, { subscriptionGateway: null, smsSender: null });
  try {
    await phone.signInToDemo();
    await phone.tap('Settings', 'Subscription');
    await expect(phone.getText('Subscribing is unavailable')).toBeVisible();
    await captureScreen(page, 'subscription-unavailable');
    await phone.tap('Back', 'Back', 'On My Way');
    await expect(phone.getText('Email')).toBeVisible();
    await captureScreen(page, 'on-my-way-without-sms');
    await phone.pick('Email');
    await phone.create('Quote');
    await phone.tap('Priya Raman');
    await phone.addItem({ description: 'Replace the mixer', price: '180' });
    await phone.tap('Send');
    await captureScreen(page, 'send-without-sms');
  } finally {
    Object.assign(dependencies, { subscriptionGateway, smsSender });
  }
});
