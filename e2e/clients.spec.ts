import { expect, test } from './support/fixtures.ts';

test.beforeEach(async ({ phone }) => {
  await phone.signInToDemo();
  await phone.openTab('Clients');
});

test('deleting a client with invoices is blocked, and archives them instead', async ({ phone }) => {
  await phone.tap('Mia Chen', 'More');
  await phone.pick('Delete client');

  await phone.confirm('Archive');

  await phone.tap('Back');
  await expect(phone.getText('Mia Chen')).toBeHidden();
  await phone.choose('Archived');
  await expect(phone.getText('Mia Chen')).toBeVisible();
});

test('a client with no history can be deleted', async ({ phone }) => {
  await phone.create('Client');
  await phone.fill({ Name: 'Added by mistake' });
  await phone.tap('Save client', 'More');

  await phone.pick('Delete client');
  await phone.confirm('Delete');

  await expect(phone.getText('Ana Silva')).toBeVisible();
  await expect(phone.getText('Added by mistake')).toBeHidden();
});

test('leaving an edited client asks first, and keeps the text', async ({ phone }) => {
  await phone.tap('Mia Chen', 'Edit');
  await phone.fill({ Notes: 'Pays late' });

  await phone.tap('Cancel');
  await phone.confirm('Keep editing');

  await expect(phone.getLabelled('Notes')).toHaveValue('Pays late');
});

test("a job at a client's second address shows that address's access notes", async ({ phone }) => {
  await phone.tap('Bay Strata', 'New job', 'Address: 88 Darling St, Balmain');
  await phone.pick('Rozelle block · 12 Evans St, Rozelle');

  await phone.fill({ Title: 'Plant room leak' });
  await phone.tap('Save job');

  await expect(phone.getText('Ask the building manager for the plant room key.')).toBeVisible();
});
