import { scanSampleReceipt } from './support/choose-images.ts';
import { goOffline, goOnline } from './support/connection-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { readEmailedInvoice, saveBankDetails } from './support/invoice-steps.ts';
import { pickClient, saveJob } from './support/record-steps.ts';
import { visitWebsite } from './support/website-steps.ts';

test("a plumber's first day, from an empty account to a published website", async ({ phone, context, server }) => {
  test.slow();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.8525, longitude: 151.179 });

  await test.step('set up, and add the first client from Getting started', async () => {
    await phone.setUpBusiness();
    await phone.tapButtons('Add your first client');
    await phone.fillFields({ Name: 'Priya Raman', Email: 'priya@example.com', Address: '8 Bay St, Glebe NSW 2037' });
    await phone.tapButtons('Save client');

    await expect(phone.getText('3 steps to go')).toBeVisible();
  });

  await test.step('send the first quote, which the client accepts', async () => {
    await phone.tapButtons('Send your first quote');
    await phone.fillFields({ Title: 'Hot water replacement' });
    // 2.3 × $112.50 = $258.75 with $25.88 GST, and $1,249.95 with $125.00 GST.
    await phone.addItem({ description: 'Labour', qty: '2.3', price: '112.50' });
    await phone.addItem({ description: 'Storage heater, 250 L', price: '1249.95', options: ['Material'] });
    await phone.sendDocument('Email');

    const clientPage = await phone.openLatestLink();
    await expect(clientPage.getByRole('main')).toContainText(/GST\$150\.88\s*Total \(AUD\)\$1,659\.58/);
    await clientPage.getByRole('button', { name: 'Accept quote' }).click();

    await expect(phone.getButton('Schedule job')).toBeVisible();
    await phone.tapButtons('Back');
    await expect(phone.getButton('Schedule Priya Raman')).toBeVisible();
  });

  await test.step('book a call-out for a new client, and send On My Way', async () => {
    await phone.startRecord('Job');
    await pickClient(phone, 'New client');
    await phone.fillFields({
      Name: 'Tom Nguyen',
      Phone: '0491 570 156',
      Email: 'tom@example.com',
      Address: '21 King St, Newtown NSW 2042',
    });
    await phone.tapButtons('Save client');
    await phone.fillFields({ Title: 'Blocked drain' });
    await saveJob(phone);
    await phone.tapButtons('Back', 'On My Way');
    await phone.pickSheetRow('Text message');

    await expect(phone.getText('On the way')).toBeVisible();
    await expect.poll(() => server.inbox.messages.map(({ to }) => to)).toContain('+61491570156');
  });

  await test.step('complete it with a price, and add bank details on the way to sending', async () => {
    await phone.tapButtons('Start');
    await expect(phone.getText('In progress')).toBeVisible();
    await phone.tapButtons('Complete');
    await phone.typeInFocusedField('Price', '245.45');
    await phone.tapButtons('Add bank details first');
    await saveBankDetails(phone);
    await phone.tapButtons('Send invoice');

    await expect(phone.getText('INV-0001 sent')).toBeVisible();
    expect(await readEmailedInvoice(phone, 'INV-0001')).toMatch(/GST \$24\.55 Total \(AUD\) \$270\.00.*062-000/s);
  });

  await test.step('offline, book a second call-out and record its receipt', async () => {
    await goOffline(phone);
    await phone.startRecord('Job');
    await pickClient(phone, 'New client');
    await phone.fillFields({ Name: 'Mia Chen' });
    await phone.tapButtons('Save client');
    await phone.fillFields({ Title: 'Burst pipe' });
    await saveJob(phone);
    await expect(phone.getText('Waiting to sync')).toBeVisible();

    await scanSampleReceipt(phone, 'Receipt');
    await phone.tapButtons('Save expense');
    await expect(phone.getButton('Pipe & Valve Co')).toContainText('$70.40');
  });

  await test.step('offline, take cash for it', async () => {
    await phone.tapButtons('Start visit', 'Complete visit');
    await phone.typeInFocusedField('Price', '350');
    await phone.chooseOption('Included');
    await phone.tapButtons('Paid in cash');

    await expect(phone.getText('$350.00 cash recorded')).toBeVisible();
    // $350.00 less $31.82 GST, less the receipt's $64.00 ex GST.
    await expect(phone.getLabelled('Profit $254.18, margin 80%')).toBeVisible();
    await phone.tapButtons('Back');
  });

  await test.step('reconnect, and publish the website from Getting started', async () => {
    await goOnline(phone);
    await expect(phone.getText('1 step to go')).toBeVisible();
    await phone.tapButtons('Publish your website', 'Plumbing', 'Publish');
    await expect(phone.getText('Live')).toBeVisible();

    const visitorPage = await visitWebsite(phone);
    await expect(visitorPage.getByRole('button', { name: 'Send enquiry' })).toBeVisible();
    await phone.tapButtons('Back');
    await expect(phone.getButton('Schedule Priya Raman')).toBeVisible();
    await expect(phone.getText('Getting started')).toBeHidden();
  });

  await test.step("read the day's figures in Money", async () => {
    await phone.openTab('Money');
    await expect(phone.getButton('INV-0001 · Due 19 Jan')).toContainText(/\$270\.00\s*Sent/);
    await expect(phone.getButton('INV-0002 · Burst pipe')).toContainText(/\$350\.00\s*Paid/);
    await phone.chooseOption('Reports');
    // The default GST basis is cash, so the unpaid $270.00 is not counted.
    await expect(phone.getButton('Total sales')).toContainText('$350.00');
    await expect(phone.getButton('GST on sales')).toContainText('$31.82');
    await expect(phone.getButton('GST on purchases')).toContainText('$6.40');
  });
});
