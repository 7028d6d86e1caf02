import { expect, test } from '../support/fixtures.ts';
import { writeRecords } from '../support/write-records.ts';
import { connectXero, resetXero, submitConsent, syncNow, tapSyncNow } from '../support/xero-steps.ts';
import { capturePage, captureScreen } from './capture.ts';
import { updateBusiness } from '@trade-service/domain';
import { buildItem, insertExpense, insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';

const LONG_NAME = 'The Owners Corporation of Strata Plan 104729, Harbourside Residences at Pyrmont';

test('connecting Xero', async ({ phone, page, server }) => {
  resetXero(phone);
  server.xero.addOrganisation(LONG_NAME).baseCurrency = 'NZD';
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Integrations');
  await captureScreen(page, 'xero-disconnected');
  const xeroPage = await submitConsent(phone, 'Connect Xero');
  await capturePage(xeroPage, 'xero-connected');
  await xeroPage.close();
  await captureScreen(page, 'xero-unfinished');
  await phone.tapButtons('Set up Xero');
  await expect(phone.getText('Which organisation?')).toBeVisible();
  await captureScreen(page, 'xero-organisations');
  await phone.tapButtons(LONG_NAME);
  await expect(phone.getText('Not in Australian dollars')).toBeVisible();
  await captureScreen(page, 'xero-setup-wrong-currency');
  await phone.tapButtons('Choose another', 'Harbour Plumbing Pty Ltd');
  await captureScreen(page, 'xero-setup');
  await phone.getText('Other').scrollIntoViewIfNeeded();
  await captureScreen(page, 'xero-setup-expenses');
  await phone.tapButtons('Materials');
  await captureScreen(page, 'xero-setup-account');
  await phone.pickSheetRow('429 · General Expenses');
  await phone.tapButtons('Sync from');
  await phone.chooseOption('This financial year');
  await expect(phone.getText('1 Jul 2026')).toBeVisible();
  await phone.tapButtons('Start syncing');
  await expect(phone.getText('Up to date')).toBeVisible();
  await captureScreen(page, 'xero-card');
  await phone.tapButtons('Sync log and settings');
  await captureScreen(page, 'xero-log');
  await phone.setOffline(true);
  await captureScreen(page, 'xero-offline');
  await phone.tapButtons('Accounts and start date');
  await captureScreen(page, 'xero-setup-offline');
});

test('Xero problems', async ({ phone, page, server }) => {
  const organisation = resetXero(phone, LONG_NAME);
  await phone.setUpBusiness();
  await writeRecords(phone, (context) => updateBusiness(context, { changes: { hasAutomaticReminders: true } }));
  await connectXero(phone);
  await syncNow(phone);
  await captureScreen(page, 'xero-log-empty');

  await writeRecords(phone, async (context) => {
    await insertPaymentFor(context, await insertIssuedInvoice(context), 5000);
    const items = [buildItem({ unitPriceCents: 1_000_000_000, gstCode: 'FREE' })];
    await insertIssuedInvoice(context, { clientName: LONG_NAME, items });
  });
  await tapSyncNow(phone);
  await captureScreen(page, 'xero-log-long');

  organisation.reconcilePayment('INV-0001', { Amount: 50, Date: '2027-01-11' });
  organisation.lockDate = '2027-01-12';
  await writeRecords(phone, (context) => insertExpense(context, { supplier: LONG_NAME }));
  await tapSyncNow(phone);
  await captureScreen(page, 'xero-problems');
  await phone.tapButtons('Is this the same payment?');
  await captureScreen(page, 'xero-duplicate');
  await phone.tapButtons('Back');

  organisation.isDown = true;
  await tapSyncNow(phone);
  await phone.tapButtons('Back');
  await captureScreen(page, 'xero-outage');

  server.xero.grants.forEach((grant) => (grant.isRevoked = true));
  await phone.tapButtons('Sync log and settings', 'Sync now');
  await expect(phone.getButton('Reconnect')).toBeVisible();
  await phone.tapButtons('Accounts and start date');
  await expect(phone.getText("Xero isn't connected")).toBeVisible();
  await captureScreen(page, 'xero-setup-disconnected');
  await phone.tapButtons('Go to Integrations');
  await expect(phone.getText('Expired')).toBeVisible();
  await captureScreen(page, 'xero-expired');
  await phone.tapButtons('Back', 'Back');
  await captureScreen(page, 'xero-needs-you');
});

test('a server without Xero', async ({ phone, page, server: { dependencies } }) => {
  const { xeroGateway } = dependencies;
  dependencies.xeroGateway = null;
  try {
    await phone.setUpBusiness();
    await phone.tapButtons('Settings', 'Integrations');
    await expect(phone.getText("Xero isn't available right now.")).toBeVisible();
    await captureScreen(page, 'xero-unavailable');
  } finally {
    dependencies.xeroGateway = xeroGateway;
  }
});
