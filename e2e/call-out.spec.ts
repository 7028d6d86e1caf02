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

test.describe('after a call-out that was priced with GST included', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tapButtons('Start', 'Complete');
    await phone.typeInFocusedField('Price', '180');
    await phone.chooseOption('Included');
    await phone.tapButtons('Paid in cash');
    await expect(phone.getText('$180.00 cash recorded')).toBeVisible();
  });

  test('the next call-out starts with GST included', async ({ phone }) => {
    await phone.startRecord('Job');
    await expect(phone.getButton('New client')).toBeVisible();
    await phone.tapButtons('Sam Lee');
    await phone.fillFields({ Title: 'Leaking tap' });
    await phone.tapButtons('Save job', 'Start visit', 'Complete visit');

    await phone.typeInFocusedField('Price', '220');

    await expect(phone.getLabelled('GST included $20.00')).toBeVisible();
  });

  test("a new quote starts with the business's default", async ({ phone }) => {
    await phone.startRecord('Quote');
    await expect(phone.getButton('New client')).toBeVisible();
    await phone.tapButtons('Sam Lee');

    await expect(phone.getText('Exclude GST')).toBeVisible();
  });
});

test.describe('Later with an invalid price', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tapButtons('Start', 'Complete');
    await phone.typeInFocusedField('Price', '18.000');
    await phone.tapButtons('Later');
  });

  test('leaves the job on Today to be invoiced, after Discard', async ({ phone }) => {
    await phone.confirmDialog('Discard');

    await expect(phone.getText('Job done')).toBeHidden();
    await expect(phone.getText('Invoice Sam Lee')).toBeVisible();
  });

  test('keeps the text and shows its error, after Keep editing', async ({ phone }) => {
    await phone.confirmDialog('Keep editing');

    await expect(phone.getLabelled('Price')).toHaveValue('18.000');
    await expect(phone.getText('Enter an amount like 120.50, up to $10,000,000.')).toBeVisible();
  });
});
