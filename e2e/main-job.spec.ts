import { getAttachedPdf, readPdfText } from '../dev/testing/read-pdf-text.ts';
import { expect, test } from './support/fixtures.ts';
import { pickClient } from './support/record-steps.ts';

test('a new user goes from sign-in to a paid tax invoice', async ({ phone, page, server }) => {
  await phone.setUpBusiness();
  await phone.startRecord('Quote');
  await phone.fillFields({
    Name: 'Nguyễn Thị',
    Phone: '0491 570 156',
    Email: 'thi@example.com',
    Address: '1 Bay St, Glebe NSW 2037',
  });
  await phone.tapButtons('Save client');
  await phone.fillFields({ Title: 'Ceiling fan' });
  await phone.addItem({ description: 'Install fan', qty: '2.3', price: '52.50' });
  await phone.sendDocument('Text message');
  await (await phone.openLatestLink()).getByRole('button', { name: 'Accept quote' }).click();

  await phone.tapButtons('Schedule job');
  await expect(page.getByRole('button', { name: 'Date: Today · Tue 12 Jan' })).toBeVisible();
  await phone.tapButtons('Save job', 'Start visit', 'Complete visit');
  await phone.pickSheetRow('Edit invoice first');
  await phone.sendDocument('Email');
  await phone.tapButtons('Record payment', 'Save payment');

  await expect(phone.getText('Paid in full')).toBeVisible();
  const pdfText = await readPdfText(getAttachedPdf(server.inbox.messages[1]));
  expect(pdfText).toMatch(/Tax Invoice INV-0001.*Nguyễn Thị.*GST \$12\.08 Total \(AUD\) \$132\.83/);
  const clientPage = await phone.openLatestLink();
  await expect
    .poll(() => clientPage.reload().then(() => clientPage.content()))
    .toContain('This invoice has been paid in full.');
});

test('acceptance check 2: 2 × $100 GST and 1 × $50 FREE is a Tax Invoice for $270', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.startRecord('Invoice');
  await pickClient(phone, 'Ana Silva');

  await phone.addItem({ description: 'Labour', qty: '2', price: '100' });
  await phone.addItem({ description: 'Permit', price: '50', options: ['GST-free'] });

  await expect(phone.getText('Tax Invoice')).toBeVisible();
  for (const label of ['Subtotal $250.00', 'GST $20.00', 'Total $270.00'])
    await expect(phone.getLabelled(label)).toBeVisible();
  await phone.sendDocument('Text message');
  await expect((await phone.openLatestLink()).getByRole('main')).toContainText(
    /Tax Invoice.*Subtotal\$250\.00\s*GST\$20\.00\s*Total \(AUD\)\$270\.00/s,
  );
});

test('acceptance check 3: accepting from the public link makes a job with the same items', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Send quote to Sam O’Brien');
  await phone.sendDocument('Email');

  await (await phone.openLatestLink()).getByRole('button', { name: 'Accept quote' }).click();

  await expect(phone.getText('Accepted')).toBeVisible();
  await phone.tapButtons('Back');
  await phone.openJob('Ensuite rough-in');
  for (const text of ['Needs scheduling', '14 × $120.00', 'Pipe and fittings', '$2,552.00'])
    await expect(phone.getText(text)).toBeVisible();
});

test('an unregistered business sends an Invoice with no GST', async ({ phone }) => {
  await phone.setUpBusiness({ isGstRegistered: false });
  await phone.startRecord('Invoice');
  await phone.fillFields({ Name: 'Sam Lee', Email: 'sam@example.com' });
  await phone.tapButtons('Save client');
  await phone.addItem({ description: 'Mowing', price: '60' });

  await phone.sendDocument('Email');

  const clientPage = await phone.openLatestLink();
  await expect(clientPage.getByRole('heading', { level: 1 })).toHaveText('Invoice INV-0001 for Sam Lee');
  await expect(clientPage.getByRole('main')).toContainText(/Total \(AUD\)\$60\.00\s*No GST has been charged/);
});
