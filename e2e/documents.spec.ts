import { readFile } from 'node:fs/promises';
import { readPdfText } from '../dev/testing/read-pdf-text.ts';
import { expect, test } from './support/fixtures.ts';
import { pickClient } from './support/record-steps.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('switching to prices that include GST updates the totals', async ({ phone }) => {
  await phone.tapButtons('Send quote to Sam O’Brien', 'Prices: Exclude GST');

  await phone.pickSheetRow('Include GST');

  for (const label of ['GST included $210.91', 'Total $2,320.00']) await expect(phone.getLabelled(label)).toBeVisible();
});

test('closing a draft straight after typing keeps the text', async ({ phone }) => {
  await phone.tapButtons('Send quote to Sam O’Brien');

  await phone.fillFields({ Title: 'Main bathroom' });
  await phone.tapButtons('Close');

  await expect(phone.getText('Draft · Main bathroom')).toBeVisible();
});

test('a new quote that was never edited is not kept', async ({ phone }) => {
  await phone.startRecord('Quote');
  await pickClient(phone, 'Ana Silva');

  await phone.tapButtons('Close');

  await expect(phone.getText('Also today')).toBeVisible();
  // Until its query has run again, Today shows its earlier rows, which would lack a kept draft too.
  await phone.reloadApp();
  await expect(phone.getText('Send quote to Sam O’Brien')).toBeVisible();
  await expect(phone.getText('Send quote to Ana Silva')).toBeHidden();
});

test('deleting a draft with unsaved typing removes it', async ({ phone }) => {
  await phone.tapButtons('Send quote to Sam O’Brien');
  await phone.fillFields({ Title: 'Main bathroom' });

  await phone.tapButtons('More');
  await phone.pickSheetRow('Delete draft');
  await phone.confirmDialog('Delete');

  await expect(phone.getText('Also today')).toBeVisible();
  await expect(phone.getText('Send quote to Sam O’Brien')).toBeHidden();
});

test('a failed send shows "Not sent" and can be repeated under the same number', async ({ phone, page, server }) => {
  await phone.tapButtons('Invoice Tom Nguyen');
  server.inbox.isDown = true;
  await phone.sendDocument('Text message');
  await expect(page.getByRole('status')).toContainText('Not sent');
  await phone.tapButtons('Back', 'INV-0142 not sent');
  server.inbox.isDown = false;

  await phone.sendDocument('Text message');

  await expect(page.getByRole('status')).toHaveText('INV-0142 sent');
});

test('sharing a draft quote numbers it and hands over its PDF', async ({ phone, page }) => {
  await phone.tapButtons('Send quote to Sam O’Brien');

  const [download] = await Promise.all([page.waitForEvent('download'), phone.sendDocument('Share PDF')]);

  expect(await readPdfText(await readFile(await download.path()))).toMatch(/Quote Q-0034.*Total \(AUD\) \$2,552\.00/);
});

test('an email address that is entered while sending is saved to the client', async ({ phone, server }) => {
  await phone.startRecord('Quote');
  await phone.tapButtons('New client');
  await phone.fillFields({ Name: 'Jo Marsh' });
  await phone.tapButtons('Save client', 'Call-out and first hour');
  await phone.sendDocument('Email');

  await phone.fillFields({ Email: 'jo@example.com' });
  await phone.tapButtons('Save and send');

  await expect.poll(() => server.inbox.messages.at(-1)?.to).toBe('jo@example.com');
  await expect(phone.getButton('Mark accepted')).toBeVisible();
  await phone.tapButtons('Send');
  await expect(phone.getText('jo@example.com')).toBeVisible();
});
