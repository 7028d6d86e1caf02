import { reportBounce } from '../../dev/fakes/server/fake-delivery-reports.ts';
import { INBOX_PATH } from '../../dev/server/inbox-page.ts';
import { connectStripe } from '../support/connect-stripe.ts';
import { expect, test } from '../support/fixtures.ts';
import type { PhoneDriver } from '../support/phone-driver.ts';
import { submitProviderPage } from '../support/provider-page.ts';
import { sendDeposit } from '../support/record-steps.ts';
import { capturePage, captureScreen } from './capture.ts';
import { savePdf } from './save-pdf.ts';

async function saveLatestPdf({ server }: PhoneDriver, name: string): Promise<void> {
  const attachment = server.inbox.messages.at(-1)?.attachments.at(-1);
  if (!attachment) throw new Error('The latest message has no attachment');
  await savePdf(name, attachment.content);
}

test('the price book', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Price book');
  await captureScreen(page, 'price-book');
  await phone.fillFields({ 'Search saved items': 'gutter' });
  await captureScreen(page, 'price-book-no-results');
  await phone.fillFields({ 'Search saved items': '' });
  await phone.tapButtons('Tempering valve');
  await captureScreen(page, 'saved-item');
  await phone.tapButtons('Cancel', 'Back', 'GST and invoicing');
  await phone.getLabelled('Automatic reminders').click();
  await phone.getLabelled('Automatic reminders').evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, 'automatic-reminders');
  // Saved reminders would reach the inbox during a later scenario.
  await phone.getLabelled('Automatic reminders').click();
  await phone.tapButtons('Save', 'Back', 'Send quote to Sam O’Brien');
  await phone.getButton('Jet blast a drain').scrollIntoViewIfNeeded();
  await captureScreen(page, 'price-book-suggestions');
  await phone.tapButtons('Jet blast a drain', 'Reorder');
  await captureScreen(page, 'reorder-items');
  await phone.tapButtons('Done', 'Add item');
  await phone.fillFields({ Description: 'hour' });
  await captureScreen(page, 'item-suggestions');
});

test('an empty price book', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Price book');
  await captureScreen(page, 'price-book-empty');
});

test('connecting Stripe', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Integrations');
  await captureScreen(page, 'integrations');
  await (await submitProviderPage(phone, 'Connect Stripe', 'Save for later')).close();
  await captureScreen(page, 'integrations-unfinished');
  const stripePage = await submitProviderPage(phone, 'Continue setup', 'Finish setup');
  await capturePage(stripePage, 'stripe-connected');
  await stripePage.close();
  await captureScreen(page, 'integrations-connected');
  await phone.setOffline(true);
  await phone.tapButtons('Back', 'Integrations');
  await captureScreen(page, 'integrations-offline');
  await phone.tapButtons('Disconnect');
  await captureScreen(page, 'stripe-disconnect');
});

test('a deposit, paid by card and then adjusted', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await connectStripe(phone);
  await phone.openJob('Hot water replacement');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Deposit or progress invoice');
  await captureScreen(page, 'deposit');
  await phone.tapButtons('Create invoice');
  await expect(phone.getButton('Priya Raman')).toBeVisible();
  await phone.getLabelled('Add payment link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoice-payment-link');
  await phone.sendDocument('Email');
  await expect(phone.getText('INV-0142 sent')).toBeVisible();
  const clientPage = await phone.openLatestLink();
  const scriptedPage = await page.context().newPage();
  await scriptedPage.goto(clientPage.url());
  await capturePage(scriptedPage, 'invoice-card');
  await scriptedPage.goto(`${clientPage.url()}?result=unavailable`);
  await capturePage(scriptedPage, 'invoice-card-unavailable');
  await scriptedPage.goto(`${clientPage.url()}?result=paid`);
  await capturePage(scriptedPage, 'invoice-confirming');
  await scriptedPage.close();
  await clientPage.getByRole('button', { name: 'Pay by card' }).click();
  await clientPage.getByRole('button', { name: /^Pay \$/ }).click();
  await expect(phone.getText('Receipt sent')).toBeVisible();

  await phone.tapButtons('More');
  await phone.pickSheetRow('Adjustment note');
  await phone.fillFields({ 'Amount off inc GST': '55', Reason: 'Smaller unit chosen' });
  await captureScreen(page, 'adjustment-note');
  await phone.tapButtons('Issue adjustment note');
  await expect(phone.getText('ADJ-0002 · Smaller unit chosen')).toBeVisible();
  await captureScreen(page, 'invoice-overpaid');
  await phone.tapButtons('Record refund');
  await captureScreen(page, 'refund-sheet');
  await page.keyboard.press('Escape');
  await phone.tapButtons('$55.00 off');
  await captureScreen(page, 'adjustment-note-sheet');
  await page.keyboard.press('Escape');
  await phone.getText('Created').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoice-timeline');
  await clientPage.reload();
  await capturePage(clientPage, 'invoice-overpaid');
  await phone.tapButtons('Receipt');
  await expect.poll(() => server.inbox.messages.length).toBe(3);
  await saveLatestPdf(phone, 'adjustment-note');
  await clientPage.goto(`${server.url}${INBOX_PATH}/2`);
  await capturePage(clientPage, 'receipt-email');

  await phone.tapButtons('Back');
  await expect(phone.getButton('Add material')).toBeVisible();
  await phone.tapButtons('More');
  await captureScreen(page, 'job-menu-with-deposit');
  await phone.pickSheetRow('Create invoice');
  await captureScreen(page, 'final-invoice');
  await phone.sendDocument('Email');
  await expect.poll(() => server.inbox.messages.length).toBe(4);
  await saveLatestPdf(phone, 'final-invoice');
});

test('a final invoice whose deposit is unpaid', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await sendDeposit(phone);
  await phone.tapButtons('Back', 'Complete');
  await expect(phone.getText('Edit invoice first')).toBeVisible();
  await captureScreen(page, 'complete-unpaid-deposit');
  await phone.pickSheetRow('Edit invoice first');
  await phone.sendDocument('Email');
  await expect(phone.getText('Also owing for this job')).toBeVisible();
  await captureScreen(page, 'final-invoice-unpaid-deposit');
  await expect.poll(() => server.inbox.messages.length).toBe(2);
  await saveLatestPdf(phone, 'final-invoice-unpaid-deposit');
  const clientPage = await phone.openLatestLink();
  await capturePage(clientPage, 'final-invoice-unpaid-deposit');
  await clientPage.goto(`${server.url}${INBOX_PATH}/1`);
  await capturePage(clientPage, 'final-invoice-unpaid-deposit-email');
});

test('a reminder that bounces', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await phone.tapButtons('2 invoices overdue', 'Mia Chen');
  await captureScreen(page, 'invoice-overdue');
  await phone.tapButtons('More');
  await captureScreen(page, 'invoice-menu');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Remind');
  await expect(phone.getText('Reminder sent')).toBeVisible();
  const emailPage = await page.context().newPage();
  await emailPage.goto(`${server.url}${INBOX_PATH}/0`);
  await capturePage(emailPage, 'reminder-email');
  await emailPage.close();
  await reportBounce(server.url, await phone.getLatestDeliveryKey());
  await expect(phone.getText('Reminder not delivered')).toBeVisible();
  await captureScreen(page, 'invoice-bounced');
  await phone.tapButtons('Back');
  await phone.openTab('Today');
  await phone.getButton('Email to Mia Chen bounced').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-bounced');
});
