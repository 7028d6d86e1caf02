import { reportBounce } from '../dev/fakes/server/fake-delivery-reports.ts';
import { getAttachedPdf, readPdfText } from '../dev/testing/read-pdf-text.ts';
import { connectStripe } from './support/connect-stripe.ts';
import { expect, test } from './support/fixtures.ts';
import { pickClient, sendDeposit } from './support/record-steps.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('acceptance check 6: paying by card on the public page pays the invoice', async ({ phone }) => {
  await connectStripe(phone);
  await phone.tapButtons('Invoice Tom Nguyen');
  await phone.sendDocument('Email');
  const clientPage = await phone.openLatestLink();

  await clientPage.getByRole('button', { name: 'Pay by card' }).click();
  await clientPage.getByRole('button', { name: 'Pay $176.00' }).click();

  await expect(clientPage.getByText('This invoice has been paid in full.')).toBeVisible();
  await expect(phone.getText('Paid in full')).toBeVisible();
  await expect(phone.getText('Card via Stripe · Tue 12 Jan')).toBeVisible();
  await expect(phone.getText('Receipt sent')).toBeVisible();
});

test('reissuing a void deposit sends it again under a new number', async ({ phone }) => {
  await sendDeposit(phone);
  await phone.tapButtons('More');
  await phone.pickSheetRow('Void invoice');
  await phone.confirmDialog('Void invoice');

  await phone.tapButtons('Reissue invoice');
  await phone.sendDocument('Email');

  await expect(phone.getText('Tax Invoice INV-0143')).toBeVisible();
  await expect(phone.getLabelled('Total $179.85')).toBeVisible();
});

test('a declined card and a cancelled checkout leave the invoice unpaid', async ({ phone }) => {
  await connectStripe(phone);
  await phone.tapButtons('Invoice Tom Nguyen');
  await phone.sendDocument('Email');
  const clientPage = await phone.openLatestLink();

  for (const name of ['Pay by card', 'Use a declined card', 'Cancel'])
    await clientPage.getByRole('button', { name }).click();

  await expect(clientPage.getByText("You haven't been charged.")).toBeVisible();
  await expect(clientPage.getByRole('button', { name: 'Pay by card' })).toBeVisible();
  await expect(phone.getText('Amount due')).toBeVisible();
});

test('the app, the PDF, the public page and Stripe show the same total', async ({ phone, server }) => {
  await connectStripe(phone);
  await phone.tapButtons('Invoice Tom Nguyen');
  await phone.addItem({ description: 'Copper pipe', qty: '2.3', price: '52.50' });
  await phone.addItem({ description: 'Water', price: '10.05', options: ['GST-free'] });
  await phone.sendDocument('Email');
  const clientPage = await phone.openLatestLink();

  await expect(phone.getLabelled('GST $28.08')).toBeVisible();
  await expect(phone.getLabelled('Total $318.88')).toBeVisible();
  const pdf = getAttachedPdf(server.inbox.messages.at(-1));
  expect(await readPdfText(pdf)).toContain('GST $28.08 Total (AUD) $318.88');
  await expect(clientPage.locator('main')).toContainText(/GST\s*\$28\.08\s*Total \(AUD\)\s*\$318\.88/);
  await clientPage.getByRole('button', { name: 'Pay by card' }).click();
  await clientPage.waitForURL(`${server.stripe.url}/**`);
  expect(server.stripe.getSession(clientPage.url())).toMatchObject({ amountCents: 31_888, currency: 'aud' });
});

test('an invoice sent while Stripe is down says that it has no payment link', async ({ phone, page, server }) => {
  await connectStripe(phone);
  await phone.tapButtons('Invoice Tom Nguyen');
  server.stripe.isDown = true;

  await phone.sendDocument('Email');

  await expect(page.getByRole('status')).toContainText('sent without a payment link');
});

test('tap budget: a new quote with two saved items is sent in 8 taps', async ({ phone, server }) => {
  const search = phone.getLabelled('Search saved items');
  const taps = [
    () => phone.tapButtons('Create'),
    () => phone.pickSheetRow('Quote'),
    () => pickClient(phone, 'Mia Chen'),
    () => phone.tapButtons('Call-out and first hour'),
    () => phone.tapElement(search).then(() => search.fill('valve')),
    () => phone.tapButtons('Tempering valve'),
    () => phone.tapButtons('Send'),
    () => phone.pickSheetRow('Email'),
  ];

  for (const tap of taps) await tap();

  expect(taps).toHaveLength(8);
  await expect.poll(() => server.inbox.messages.at(-1)?.text).toContain('Total: $280.50');
});

test('the final invoice deducts the deposit', async ({ phone }) => {
  await sendDeposit(phone);
  await phone.tapButtons('Back');
  // The invoice has a More button too.
  await expect(phone.getButton('Add material')).toBeVisible();

  await phone.tapButtons('More');
  await phone.pickSheetRow('Create invoice');

  await expect(phone.getText(/^Less deposit INV-\d+$/)).toBeVisible();
  await expect(phone.getLabelled('Total $1,618.65')).toBeVisible();
});

test('completing a job says that its deposit is unpaid', async ({ phone }) => {
  await sendDeposit(phone);

  await phone.tapButtons('Back', 'Complete');

  await expect(phone.getText(/\$179\.85 invoiced earlier is also owing\.$/)).toBeVisible();
});

test('an adjustment note lowers what is overdue', async ({ phone }) => {
  await phone.tapButtons('2 invoices overdue', 'Mia Chen', 'More');
  await phone.pickSheetRow('Adjustment note');

  await phone.fillFields({ 'Amount off inc GST': '110', Reason: 'Late arrival' });
  await phone.tapButtons('Issue adjustment note');

  await expect(phone.getText('ADJ-0002 · Late arrival')).toBeVisible();
  await phone.tapButtons('Back');
  await expect(phone.getText('$1,320.00 overdue')).toBeVisible();
});

test('recording a refund clears an overpayment', async ({ phone }) => {
  await phone.tapButtons('2 invoices overdue', 'Mia Chen', 'Record payment');
  await phone.fillFields({ Amount: '450' });
  await phone.tapButtons('Save payment');
  await expect(phone.getText('Overpaid by $10.00')).toBeVisible();

  await phone.tapButtons('Record refund');
  await phone.pickSheetRow('Cash');

  await expect(phone.getText('Refunded $10.00')).toBeVisible();
  await expect(phone.getText('Overpaid by $10.00')).toBeHidden();
});

test('cash at the end of a job with a deposit is for the rest only', async ({ phone }) => {
  await sendDeposit(phone);
  await phone.tapButtons('Back', 'Back');
  await phone.openTab('Today');

  await phone.tapButtons('More actions');
  await phone.pickSheetRow('Complete');
  await phone.pickSheetRow('Paid in cash');

  await expect(phone.page.getByRole('status')).toHaveText('$1,618.65 cash recorded');
});

test('one tap sends a reminder, which the timeline shows', async ({ phone, server }) => {
  await phone.tapButtons('2 invoices overdue', 'Mia Chen');

  await phone.tapButtons('Remind');

  await expect(phone.getText('Reminder sent')).toBeVisible();
  await expect.poll(() => server.inbox.messages.at(-1)?.subject).toMatch(/^Reminder: Tax Invoice/);
});

test('a bounced email is listed on Today until the address is corrected', async ({ phone, server }) => {
  await phone.tapButtons('Invoice Tom Nguyen');
  await phone.sendDocument('Email');
  await reportBounce(server.url, await phone.getLatestDeliveryKey());
  await expect(phone.getText('Not delivered')).toBeVisible();
  await phone.tapButtons('Back', 'Email to Tom Nguyen bounced');

  await phone.fillFields({ Email: 'tom.nguyen@example.com' });
  await phone.tapButtons('Save client');

  await expect(phone.getText('Needs you')).toBeVisible();
  await expect(phone.getText('Email to Tom Nguyen bounced')).toBeHidden();
});

test('a duplicated quote is sent under a new number', async ({ phone, page }) => {
  await phone.openTab('Work');
  await phone.tapButtons('Dev Patel', 'More');

  await phone.pickSheetRow('Duplicate');
  // The original has a Send button too.
  await expect(phone.getButton('Add item')).toBeVisible();
  await phone.sendDocument('Email');

  await expect(page.getByRole('status')).toHaveText('Q-0034 sent');
  await expect(phone.getLabelled('Total $1,925.00')).toBeVisible();
});

test('a duplicated invoice is an editable draft with the same items', async ({ phone }) => {
  await phone.tapButtons('2 invoices overdue', 'Mia Chen', 'More');

  await phone.pickSheetRow('Duplicate');

  await expect(phone.getLabelled('Title')).toHaveValue('Burst pipe repair');
  await expect(phone.getLabelled('Total $440.00')).toBeVisible();
});

test('the public page copies the account number', async ({ phone, page }) => {
  await connectStripe(phone);
  await phone.tapButtons('Invoice Tom Nguyen');
  await phone.sendDocument('Email');
  const link = (await phone.openLatestLink()).url();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const clientPage = await page.context().newPage();
  await clientPage.goto(link);

  await clientPage.getByRole('button', { name: 'Copy Account number' }).click();

  await expect.poll(() => clientPage.evaluate('navigator.clipboard.readText()')).toBe('00000000');
});
