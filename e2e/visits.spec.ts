import { expect, test } from './support/fixtures.ts';
import { pickClient, saveJob } from './support/record-steps.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('acceptance check 5: a reschedule request shows on the visit and notifies the owner', async ({
  phone,
  server,
}) => {
  await phone.tapButtons('Backflow test');
  await phone.pickSheetRow('Send confirmation');
  await phone.pickSheetRow('Email');
  const clientPage = await phone.openLatestLink();

  await clientPage.getByText('Request reschedule').click();
  await clientPage.getByLabel('Preferred day').fill('2027-01-15');
  await clientPage.getByLabel('Preferred time').fill('14:30');
  await clientPage.getByRole('button', { name: 'Send request' }).click();

  await expect(clientPage.getByText('Request sent')).toBeVisible();
  await expect(phone.getText('Asked to move')).toBeVisible();
  await expect.poll(() => server.inbox.pushes.map(({ title }) => title)).toContain('Bay Strata asked to reschedule');
  await phone.tapButtons('Settings', 'Notifications', 'Bay Strata asked to reschedule');
  await expect(phone.getText(/Prefers Fri 15 Jan, 2:30\spm/)).toBeVisible();
});

test('the owner takes a requested time in one tap', async ({ phone }) => {
  await phone.tapButtons('Accept time');

  await expect(phone.getText('Moved to Thu 14 Jan, 9:00 am')).toBeVisible();
  await expect(phone.getText('Mia Chen asked to reschedule')).toBeHidden();
});

test('acceptance check 9: On My Way takes 2 taps, and the page shows a moving position until Start', async ({
  phone,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.8525, longitude: 151.179 });

  await phone.tapButtons('On My Way');
  await phone.pickSheetRow('Text message');

  const clientPage = await phone.openLatestLink({ javaScriptEnabled: true });
  await expect(clientPage.getByRole('heading')).toHaveText('About 12 minutes');
  const marker = clientPage.getByTitle('Their location');
  const firstStyle = String(await marker.getAttribute('style'));
  await context.setGeolocation({ latitude: -33.875, longitude: 151.179 });
  await expect(clientPage.getByRole('heading')).toHaveText('About 6 minutes');
  await expect(marker).not.toHaveAttribute('style', firstStyle);

  await phone.tapButtons('Start');
  await expect(clientPage.getByRole('heading')).toHaveText('Tracking ended');
});

test('with location denied, On My Way goes without a link', async ({ phone, context, server }) => {
  await context.grantPermissions([]);
  await phone.tapButtons('On My Way');
  await expect(phone.getText('Location is off, so the message goes without a map link.')).toBeVisible();

  await phone.pickSheetRow('Text message');

  await expect(phone.getText('On the way')).toBeVisible();
  await expect.poll(() => server.inbox.messages).toMatchObject([{ text: expect.not.stringContaining('http') }]);
});

test('completing a visit and sending its invoice takes 3 taps', async ({ phone, server }) => {
  await phone.tapButtons('More actions');
  await phone.pickSheetRow('Complete');
  await phone.pickSheetRow('Send invoice');

  await expect
    .poll(() => server.inbox.messages)
    .toMatchObject([{ to: 'priya@example.com', subject: 'Tax Invoice INV-0142 from Harbour Plumbing' }]);
});

test('completing a visit and recording cash takes 3 taps, and works offline', async ({ phone }) => {
  await phone.setOffline(true);

  await phone.tapButtons('Leaking tap');
  await phone.pickSheetRow('Complete');
  await phone.pickSheetRow('Paid in cash');

  await phone.setOffline(false);
  await phone.openTab('Money');
  await phone.chooseOption('Paid');
  await expect(phone.getText('INV-0142 · Leaking tap')).toBeVisible();
});

test('a recurring job is picked in plain words, with its next five dates', async ({ phone, page }) => {
  await phone.setOffline(true);
  await phone.startRecord('Job');
  await pickClient(phone, 'Mia Chen');
  await phone.fillFields({ Title: 'Pool service' });

  await phone.chooseOption('Recurring');
  await phone.tapButtons('Repeats: Every week');
  await phone.pickSheetRow('Every fortnight');
  await phone.tapElement(page.getByRole('checkbox', { name: 'Friday' }));

  await expect(phone.getText('Next: Tue 12 Jan, Fri 15 Jan, Tue 26 Jan, Fri 29 Jan, Tue 9 Feb')).toBeVisible();
  await saveJob(phone);
  for (const text of ['Every fortnight on Tue and Fri', 'Fri 29 Jan, 10:00 am'])
    await expect(phone.getText(text)).toBeVisible();
});

test("a second regular client's job is copied in one tap", async ({ phone }) => {
  await phone.startRecord('Job');
  await pickClient(phone, 'Mia Chen');

  await phone.chooseOption('Grease trap service');

  await expect(phone.getButton('Invoice: Once a month')).toBeVisible();
  await saveJob(phone);
  for (const text of ['Every week on Tuesday', 'Pump out and clean']) await expect(phone.getText(text)).toBeVisible();
});

test('a multi-day job has a visit on each chosen day', async ({ phone, page }) => {
  await phone.tapButtons('Schedule Lena Kovač');
  await phone.chooseOption('Multi-day');

  await phone.tapElement(page.getByRole('checkbox', { name: 'Monday 18 January' }));
  await saveJob(phone);

  await phone.tapButtons('Gas bayonet for the deck');
  for (const day of ['Tue 12', 'Wed 13', 'Mon 18']) await expect(phone.getText(`${day} Jan, 7:00 am`)).toBeVisible();
});

test('Move offers to tell the client the new time', async ({ phone, server }) => {
  await phone.tapButtons('Leaking tap');
  await phone.pickSheetRow('Move');
  await phone.tapButtons('Date: Today · Tue 12 Jan');
  await phone.chooseOption('Tomorrow');
  await phone.tapButtons('Move visit');

  await phone.tapButtons('Tell client');
  await phone.pickSheetRow('Text message');

  await expect.poll(() => server.inbox.messages[0]?.text).toContain('booked you in for Wed 13 Jan, 3:30 pm');
});

test('invoicing every recurring client takes 3 taps from Money', async ({ phone, server }) => {
  await phone.openTab('Money');

  await phone.tapButtons('Monthly billing', 'Send 2 invoices');
  await phone.confirmDialog('Send');

  await expect(phone.getText('2 of 2 sent')).toBeVisible();
  expect(server.inbox.messages.map(({ to }) => to)).toEqual(['accounts@example.com', 'cafe@example.com']);
  await expect((await phone.openLatestLink()).getByRole('main')).toContainText(
    /Wed 30 Dec: Pump out and clean.*Wed 6 Jan: Pump out and clean/s,
  );
});
