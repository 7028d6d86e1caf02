import { expect, test } from './support/fixtures.ts';
import { expireTrial, stayOffline, submitBillingPage } from './support/subscription.ts';

test('acceptance check 11: after the trial a new quote is blocked, until the owner subscribes', async ({ phone }) => {
  await phone.signInToDemo();
  await expireTrial(phone);

  await phone.startRecord('Quote');
  await expect(phone.getText('$29.00 a month')).toBeVisible();
  await expect(phone.getText('Who is it for?')).toBeHidden();

  await submitBillingPage(phone, 'Subscribe', 'Subscribe');
  await phone.tapButtons('Priya Raman');
  await phone.addItem({ description: 'Replace the mixer', price: '180' });
  await phone.sendDocument('Email');
  await expect(await phone.openLatestLink()).toHaveTitle(/Quote/);
});

test('a lapsed owner completes a visit and records cash', async ({ phone }) => {
  await phone.signInToDemo();
  await expireTrial(phone);

  await phone.tapButtons('Start', 'Complete');
  await expect(phone.getText('Subscribe to send invoices')).toBeVisible();
  await phone.pickSheetRow('Paid in cash');

  await phone.openTab('Money');
  await expect(phone.page.getByRole('button', { name: /INV-\d+ · Hot water replacement .* Paid$/ })).toBeVisible();
});

test('a one-tap send while lapsed sends nothing, and opens the subscription', async ({ phone, server }) => {
  await phone.signInToDemo();
  await expireTrial(phone);

  await phone.tapButtons('2 invoices overdue', 'Mia Chen', 'Remind');

  await expect(phone.getButton('Subscribe')).toBeVisible();
  expect(server.inbox.messages).toEqual([]);
});

test('after 3 days offline, creating waits for a connection', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings');
  await expect(phone.getText("You're subscribed")).toBeVisible();
  await phone.tapButtons('Back');
  await stayOffline(phone, 4);

  await phone.startRecord('Client');
  await expect(phone.getText('Connect to keep creating')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getButton('Save client')).toBeVisible();
});
