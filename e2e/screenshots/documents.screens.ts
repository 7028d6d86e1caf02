import { INBOX_PATH } from '../../dev/server/inbox-page.ts';
import { expect, test } from '../support/fixtures.ts';
import { capturePage, captureScreen } from './capture.ts';

test('a quote', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Send quote to Sam O’Brien');
  await captureScreen(page, 'quote-editor');
  await phone.tapButtons('Pipe and fittings');
  await captureScreen(page, 'item-editor');
  await phone.fillFields({ Quantity: '0', 'Price ex GST': '1.005' });
  await phone.tapButtons('Save item');
  await captureScreen(page, 'item-editor-invalid');
  await phone.tapButtons('Cancel');
  await phone.confirmDialog('Discard');
  await phone.tapButtons('Send');
  await captureScreen(page, 'send-sheet');
  await phone.pickSheetRow('Email');
  await expect(phone.getButton('Mark accepted')).toBeVisible();
  await expect(phone.getText('Sent')).toBeVisible();
  await captureScreen(page, 'quote-sent');

  const clientPage = await phone.openLatestLink();
  await capturePage(clientPage, 'quote');
  await phone.tapButtons('Edit');
  await phone.addItem({ description: 'Returning client', price: '100', options: ['Discount'] });
  await captureScreen(page, 'quote-editor-sent');
  await phone.tapButtons('Save changes', 'View PDF');
  await page.waitForEvent('popup');
  await clientPage.getByRole('button', { name: 'Accept quote' }).click();
  await capturePage(clientPage, 'quote-revised');
  await clientPage.getByRole('button', { name: 'Accept quote' }).click();
  await capturePage(clientPage, 'quote-accepted');
  await expect(phone.getButton('Schedule job')).toBeVisible();
  await captureScreen(page, 'quote-accepted');

  await clientPage.goto(`${server.url}${INBOX_PATH}`);
  await capturePage(clientPage, 'dev-inbox');
  await clientPage.getByRole('link', { name: 'HTML version' }).click();
  await capturePage(clientPage, 'quote-email');
  await clientPage.goto(`${server.url}/q/unknown`);
  await capturePage(clientPage, 'unknown-link');
});

test('an invoice', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await phone.completeNextVisit();
  await phone.tapButtons('Invoice Priya Raman');
  await captureScreen(page, 'invoice-editor');
  await phone.getLabelled('Notes for the client').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoice-editor-end');
  server.inbox.isDown = true;
  await phone.sendDocument('Email');
  await expect(phone.getButton('Record payment')).toBeVisible();
  await expect(phone.getText("The message didn't go through. Please send it again.")).toBeVisible();
  await captureScreen(page, 'invoice-not-sent');
  server.inbox.isDown = false;
  await phone.sendDocument('Email');
  const clientPage = await phone.openLatestLink();
  await capturePage(clientPage, 'invoice');
  await captureScreen(page, 'invoice-sent');

  await phone.tapButtons('Record payment');
  await captureScreen(page, 'payment');
  await phone.tapButtons('Save payment');
  await expect(phone.getText('Paid in full')).toBeVisible();
  await captureScreen(page, 'invoice-paid');
  await clientPage.reload();
  await capturePage(clientPage, 'invoice-paid');

  await phone.tapButtons('Reverse');
  await phone.confirmDialog('Reverse payment');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Void invoice');
  await phone.confirmDialog('Void invoice');
  await expect(phone.getText('Nothing is owing on this invoice')).toBeVisible();
  await captureScreen(page, 'invoice-void');
  await phone.tapButtons('More');
  await captureScreen(page, 'invoice-void-menu');
  await expect.poll(() => clientPage.reload().then(() => clientPage.content())).toContain('This invoice was cancelled');
  await capturePage(clientPage, 'invoice-void');
});

test('an expired quote', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Work');
  await phone.chooseOption('Quotes');
  await phone.chooseOption('Expired');
  await phone.tapButtons('Corner Café');
  await expect(phone.getButton('Extend quote')).toBeVisible();
  await captureScreen(page, 'quote-expired');
  await phone.tapButtons('More');
  await captureScreen(page, 'quote-menu');
});

test("a new business's first invoice, for a client with no contact details", async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.startRecord('Invoice');
  await phone.fillFields({ Name: 'The Owners Corporation of Strata Plan 104872 Woolloomooloo Wharf' });
  await phone.tapButtons('Save client');
  await phone.addItem({ description: 'Call-out', price: '150' });
  await phone.tapButtons('Send');
  await captureScreen(page, 'send-sheet-first-invoice');
  await phone.pickSheetRow('Text message');
  await captureScreen(page, 'send-recipient');
  await phone.fillFields({ Mobile: '02 5550 1234' });
  await phone.tapButtons('Save and send');
  await captureScreen(page, 'send-recipient-invalid');
  await phone.tapButtons('Cancel');
  await phone.confirmDialog('Discard');
  await phone.setOffline(true);
  await phone.tapButtons('More');
  await captureScreen(page, 'invoice-draft-menu');
  await phone.pickSheetRow('Record payment');
  await phone.fillFields({ Amount: '0' });
  await phone.tapButtons('Save payment');
  await captureScreen(page, 'payment-invalid');
  await phone.fillFields({ Amount: '100' });
  await phone.tapButtons('Save payment');
  await expect(phone.getText('Part paid')).toBeVisible();
  await captureScreen(page, 'invoice-waiting-to-sync');
});

test('public pages of old documents', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  const { database } = server.dependencies;
  const documents = [
    { table: 'quotes', path: 'q', title: 'Water filter', name: 'quote-expired' },
    { table: 'quotes', path: 'q', title: 'Reline sewer', name: 'quote-declined' },
    { table: 'invoices', path: 'i', title: 'Burst pipe repair', name: 'invoice-overdue' },
    { table: 'invoices', path: 'i', title: 'Pump replacement', name: 'invoice-part-paid' },
  ] as const;
  for (const { table, path, title, name } of documents) {
    const { publicToken } = await database
      .selectFrom(table)
      .select('publicToken')
      .where('title', '=', title)
      .executeTakeFirstOrThrow();
    await page.goto(`${server.url}/${path}/${publicToken}`);
    await capturePage(page, name);
  }
});

test('long names and the largest amount', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.startRecord('Invoice');
  await captureScreen(page, 'client-picker');
  await phone.tapButtons('New client');
  await phone.fillFields({ Phone: '9555 1234', Email: 'sam@example' });
  await phone.tapButtons('Save client');
  await captureScreen(page, 'client-new-invalid');
  await phone.fillFields({ Phone: '' });
  await phone.fillFields({
    Name: 'The Owners Corporation of Strata Plan 104872 Woolloomooloo Wharf',
    Email: 'accounts.payable.woolloomooloo.wharf@example.com',
    Address: 'Level 14, Suite 1402, 6 Cowper Wharf Roadway, Woolloomooloo NSW 2011',
  });
  await phone.tapButtons('Save client');
  await phone.fillFields({ Title: 'Complete replacement of the hydraulic services in all residential towers' });
  await phone.addItem({
    description: 'Design, supply and installation of all hydraulic services',
    price: '10,000,000',
    options: ['GST-free'],
  });
  await captureScreen(page, 'long-invoice-editor');
  await phone.sendDocument('Email');
  await capturePage(await phone.openLatestLink(), 'long-invoice');
  await expect(phone.getButton('Record payment')).toBeVisible();
  await captureScreen(page, 'long-invoice');
  await phone.tapButtons('Back');
  await phone.openTab('Money');
  await captureScreen(page, 'long-money');
});
