import { expect, test } from './support/fixtures.ts';
import { addAcid, setUpPoolRound } from './support/pool-round.ts';

test('extras added offline, in 4 taps with completing the visit, are on the monthly invoice', async ({ phone }) => {
  await setUpPoolRound(phone);
  await phone.setOffline(true);

  await phone.tapButtons('Add extras');
  await addAcid(phone);
  await phone.tapButtons('Complete visit');

  await phone.setOffline(false);
  await phone.openTab('Money');
  await phone.tapButtons('Monthly billing', 'Send 1 invoice');
  await phone.confirmDialog('Send');
  await expect((await phone.openLatestLink()).getByRole('main')).toContainText(/Tue 12 Jan: Acid.*\$85\.69/s);
});

test('extras are in the total of a visit that is billed by itself', async ({ phone }) => {
  await setUpPoolRound(phone, 'per_visit');
  await phone.tapButtons('Add extras');
  await addAcid(phone);

  await phone.tapButtons('Complete visit');

  await expect(phone.getText('Done. $85.69 to bill')).toBeVisible();
});

test('extras added after the visit was paid wait in monthly billing, without those that were paid', async ({
  phone,
}) => {
  await setUpPoolRound(phone, 'per_visit');
  await phone.tapButtons('Add extras', 'Pool salt, 20 kg', 'Complete visit');
  await phone.pickSheetRow('Paid in cash');

  await phone.tapButtons('Done');
  await phone.pickSheetRow('Extras');
  await addAcid(phone);
  await phone.tapButtons('Close');

  await phone.openTab('Money');
  await expect(phone.getText('$19.69 ready for 1 client')).toBeVisible();
});

test('skipping a visit offers to tell the client their next one', async ({ phone, server }) => {
  await setUpPoolRound(phone);
  await phone.tapButtons('More actions');
  await phone.pickSheetRow('Skip this visit');

  await phone.tapButtons('Tell client');
  await phone.pickSheetRow('Text message');

  await expect.poll(() => server.inbox.messages[0]?.text).toContain('Your next visit is Tue 19 Jan, 10:00 am.');
});

test('skipping a day and telling its clients takes 4 taps from Calendar', async ({ phone, server }) => {
  await setUpPoolRound(phone);
  await phone.openTab('Calendar');

  await phone.tapButtons('Move day', 'Skip the day instead', 'Tell clients');
  await phone.pickSheetRow('Send 2 messages');

  await expect.poll(() => server.inbox.messages.filter(({ text }) => text.includes('has cancelled'))).toHaveLength(2);
});

test('cancelling a job offers to tell the client', async ({ phone, server }) => {
  await setUpPoolRound(phone);
  await phone.tapButtons('More actions');
  await phone.pickSheetRow('Open job');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Cancel job');

  await phone.confirmDialog('Cancel job');
  await phone.pickSheetRow('Text message');

  await expect.poll(() => server.inbox.messages[0]?.text).toContain('The later visits are cancelled too.');
});
