import { expect, test } from './support/fixtures.ts';

test.beforeEach(async ({ phone }) => {
  await phone.setUpBusiness();
  await phone.bookUnpricedJob();
});

test('tap budget: an unpriced call-out is started, completed and paid in cash in 4 taps, offline', async ({
  phone,
}) => {
  await phone.setOffline(true);

  await phone.tapButtons('Start', 'Complete');
  await phone.typeInFocusedField('Price', '180');
  await phone.chooseOption('Included');
  await phone.tapButtons('Paid in cash');

  await expect(phone.getText('$180.00 cash recorded')).toBeVisible();
  await phone.setOffline(false);
  await phone.openTab('Money');
  await phone.chooseOption('Paid');
  await phone.tapButtons('INV-0001 · Blocked drain');
  await expect(phone.getLabelled('GST included $16.36')).toBeVisible();
});

test('tap budget: an unpriced call-out is started, completed and invoiced in 3 taps', async ({ phone, server }) => {
  await phone.tapButtons('Start', 'Complete');
  await phone.typeInFocusedField('Price', '180');
  await phone.tapButtons('Send invoice');

  await expect.poll(() => server.inbox.messages.at(-1)?.text).toContain('Amount due: $198.00');
});
