import { scanSampleReceipt } from './support/choose-images.ts';
import { expect, test } from './support/fixtures.ts';
import { connectXero, resetXero, sendInvoice, submitConsent, syncNow, tapSyncNow } from './support/xero-steps.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('an invoice, its payment and an expense each reach Xero once, with equal totals', async ({ phone }) => {
  const organisation = resetXero(phone);
  // The sample receipt is dated yesterday.
  await connectXero(phone, { startDateShortcut: 'This month' });
  await sendInvoice(phone);
  await phone.tapButtons('Record payment', 'Save payment', 'Back');
  await phone.openJob('Hot water replacement');
  await scanSampleReceipt(phone, 'Receipt');
  await phone.tapButtons('Save expense', 'Back');
  await phone.openTab('Today');

  await syncNow(phone);
  await tapSyncNow(phone);

  await expect(phone.getText('Up to date')).toBeVisible();
  const invoices = organisation.invoices.filter(({ LineItems }) => LineItems[0]?.Description === 'Copper pipe');
  expect(invoices).toMatchObject([{ Total: 16.55, TotalTax: 1.5, Status: 'PAID' }]);
  const payments = organisation.payments.filter(({ Invoice }) => Invoice?.InvoiceID === invoices[0]?.InvoiceID);
  expect(payments).toMatchObject([{ Amount: 16.55 }]);
  const transactions = organisation.bankTransactions.filter(({ Total }) => Total === 70.4);
  expect(transactions.map(({ TotalTax, attachments }) => [TotalTax, Object.keys(attachments)])).toEqual([
    [6.4, ['receipt.jpeg']],
  ]);
});

test("an invoice reconciled on the fake Xero's page shows as paid", async ({ phone, page, server }) => {
  resetXero(phone);
  await connectXero(phone);
  await sendInvoice(phone);
  await phone.tapButtons('Back');
  await syncNow(phone);
  const booksPage = await page.context().newPage();
  await booksPage.goto(`${server.url}/dev/xero`);
  await booksPage.getByRole('button', { name: 'Reconcile $16.55' }).click();
  await expect(booksPage.getByText('PAID')).toBeVisible();
  await booksPage.close();

  await tapSyncNow(phone);
  await phone.tapButtons('Payment from Xero');

  await expect(phone.getText('Paid in full')).toBeVisible();
  await expect(phone.getText(/^Recorded in Xero/)).toBeVisible();
});

test('a rejected invoice says what to do on its own screen, and Retry sends it', async ({ phone }) => {
  const organisation = resetXero(phone);
  await connectXero(phone);
  organisation.lockDate = '2027-01-31';
  await sendInvoice(phone);
  await phone.tapButtons('Back');
  await syncNow(phone);
  await phone.tapButtons('This date is locked in Xero');
  await expect(phone.getButton('Record payment')).toBeVisible();
  organisation.lockDate = '';

  await phone.tapButtons('Retry');

  await expect(phone.getText('This date is locked in Xero')).toBeHidden();
  await expect.poll(() => organisation.invoices).toHaveLength(1);
});

test('revoked access shows Reconnect, which resumes syncing', async ({ phone, server }) => {
  resetXero(phone);
  await connectXero(phone);
  server.xero.grants.forEach((grant) => (grant.isRevoked = true));
  await phone.tapButtons('Settings', 'Integrations', 'Sync log and settings', 'Sync now');

  await (await submitConsent(phone, 'Reconnect')).close();

  await expect(phone.getText('Up to date')).toBeVisible();
});

test('setup leads back to Disconnect if the only organisation does not use AUD', async ({ phone }) => {
  resetXero(phone).baseCurrency = 'NZD';
  await phone.tapButtons('Settings', 'Integrations');
  await (await submitConsent(phone, 'Connect Xero')).close();

  await phone.tapButtons('Set up Xero');
  await expect(phone.getText('Not in Australian dollars')).toBeVisible();
  await phone.tapButtons('Go to Integrations');

  await expect(phone.getButton('Disconnect Xero')).toBeVisible();
});
