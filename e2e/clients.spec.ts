import { expect, test } from './support/fixtures.ts';
import { saveJob } from './support/record-steps.ts';

test.beforeEach(async ({ phone }) => {
  await phone.signInToDemo();
  await phone.openTab('Clients');
});

test('deleting a client with invoices is blocked, and archives them instead', async ({ phone }) => {
  await phone.tapButtons('Mia Chen', 'More');
  await phone.pickSheetRow('Delete client');

  await phone.confirmDialog('Archive');

  await phone.tapButtons('Back');
  await expect(phone.getText('Dev Patel')).toBeVisible();
  await expect(phone.getText('Mia Chen')).toBeHidden();
  await phone.chooseOption('Archived');
  await expect(phone.getText('Mia Chen')).toBeVisible();
});

test('a client with no history can be deleted', async ({ phone }) => {
  await phone.startRecord('Client');
  await phone.fillFields({ Name: 'Added by mistake' });
  await phone.tapButtons('Save client', 'More');

  await phone.pickSheetRow('Delete client');
  await phone.confirmDialog('Delete');

  await expect(phone.getText('Ana Silva')).toBeVisible();
  await expect(phone.getText('Added by mistake')).toBeHidden();
});

test('leaving an edited client asks first, and keeps the text', async ({ phone }) => {
  await phone.tapButtons('Mia Chen', 'Edit');
  await phone.fillFields({ Notes: 'Pays late' });

  await phone.tapButtons('Cancel');
  await phone.confirmDialog('Keep editing');

  await expect(phone.getLabelled('Notes')).toHaveValue('Pays late');
});

test("a job at a client's second address shows that address's access notes", async ({ phone }) => {
  await phone.tapButtons('Bay Strata', 'New job', 'Address: 88 Darling St, Balmain');
  await phone.pickSheetRow('Rozelle block · 12 Evans St, Rozelle');

  await phone.fillFields({ Title: 'Plant room leak' });
  await saveJob(phone);

  await expect(phone.getText('Ask the building manager for the plant room key.')).toBeVisible();
});
