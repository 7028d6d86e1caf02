import { expect, test } from './support/fixtures.ts';
import { moveSeriesWhileAddingExtras } from './support/moved-series.ts';
import { ACID, addAcid, openWaivedAcid, setUpPoolRound } from './support/pool-round.ts';
import { pickClient, saveJob } from './support/record-steps.ts';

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
  await setUpPoolRound(phone, { billing: 'per_visit' });
  await phone.tapButtons('Add extras');
  await addAcid(phone);

  await phone.tapButtons('Complete visit');

  await expect(phone.getText('Done. $85.69 to bill')).toBeVisible();
});

test('extras added after the visit was paid wait in monthly billing, without those that were paid', async ({
  phone,
}) => {
  await setUpPoolRound(phone, { billing: 'per_visit' });
  await phone.tapButtons('Add extras', 'Pool salt, 20 kg', 'Complete visit');
  await phone.pickSheetRow('Paid in cash');

  await phone.tapButtons('Done');
  await phone.pickSheetRow('Extras');
  await addAcid(phone);
  await phone.tapButtons('Close');

  await phone.openTab('Money');
  await expect(phone.getText('$19.69 ready for 1 client')).toBeVisible();
});

test("an extra whose line was removed from its invoice is not in the visit's total", async ({ phone }) => {
  await setUpPoolRound(phone, { billing: 'per_visit' });

  await openWaivedAcid(phone);

  await expect(phone.getLabelled('This visit, inc GST $66.00')).toBeVisible();
});

test('an extra moves to the new weekday when another device changes the series', async ({ phone }) => {
  await moveSeriesWhileAddingExtras(phone);

  await phone.tapButtons('Close');

  await expect(phone.getButton('Fri 22 Jan, 10:00 am')).toContainText('Algaecide');
  await expect(phone.getButton('Tue 19 Jan, 10:00 am')).toHaveCount(0);
});

test('an extra typed at one pool is in the price book at the next', async ({ phone }) => {
  await setUpPoolRound(phone);
  await phone.tapButtons('Add extras');
  await phone.addItem({ description: 'Algaecide', price: '22' });
  await phone.tapButtons('Complete visit');
  await expect(phone.getText('1 of 2 done')).toBeVisible();

  await phone.tapButtons('Add extras');

  await expect(phone.getButton('Algaecide')).toContainText('$22.00 ex GST · Material');
});

test('Save to price book turns off for an extra that would overwrite a saved item', async ({ phone }) => {
  await setUpPoolRound(phone);
  await phone.tapButtons('Add extras', 'Add item');
  const saveSwitch = phone.page.getByRole('switch', { name: 'Save to price book' });
  await expect(saveSwitch).toBeChecked();

  await phone.fillFields({ Description: ACID });

  await expect(saveSwitch).not.toBeChecked();
});

test('monthly billing completes the past visits of a round in 2 taps', async ({ phone }) => {
  await setUpPoolRound(phone, { pastWeekCount: 1 });
  await phone.page.goto(`${phone.server.url}/billing`);

  await phone.tapButtons('Complete all 2');
  await phone.confirmDialog('Complete');

  await expect(phone.getButton('Send 2 invoices')).toBeVisible();
});

test("a series' first item starts with the job's title", async ({ phone }) => {
  await setUpPoolRound(phone);
  await phone.startRecord('Job');
  await pickClient(phone, 'Ana Silva');
  await phone.fillFields({ Title: 'Spa service' });
  await phone.chooseOption('Recurring');

  await phone.tapButtons('Add item');

  await expect(phone.getLabelled('Description')).toHaveValue('Spa service');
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

test('a day skipped offline stays under Needs you until its clients are told', async ({ phone }) => {
  await setUpPoolRound(phone);
  await phone.setOffline(true);
  await phone.openTab('Calendar');
  await phone.tapButtons('Move day', 'Skip the day instead');
  await phone.setOffline(false);
  await phone.openTab('Today');

  await phone.tapButtons("Tell 2 clients you're not coming");
  await phone.pickSheetRow('Send 2 messages');

  await expect(phone.getText('Needs you')).toBeHidden();
});

test('the next client of a round takes 4 taps, and starts when the last one ends', async ({ phone }) => {
  await setUpPoolRound(phone);
  await phone.tapButtons('Ben Okafor');
  await phone.pickSheetRow('Open job');

  await phone.tapButtons('Add the next client', 'New client');
  await phone.fillFields({ Name: 'Cara Nguyen' });
  await phone.tapButtons('Save client');
  await saveJob(phone);

  for (const text of ['Billed monthly', 'Cara Nguyen', 'Tue 19 Jan, 12:00 pm']) {
    await expect(phone.getText(text)).toBeVisible();
  }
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
