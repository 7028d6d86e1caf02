import { endInBackground } from './support/end-in-background.ts';
import { expect, test } from './support/fixtures.ts';
import type { PhoneDriver } from './support/phone-driver.ts';
import { getBusinessId, writeRecords } from './support/write-records.ts';
import { updateClient } from '@trade-service/domain';

const NOTICE = 'We kept your unsaved changes';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('a half-typed client is restored, and saved once', async ({ phone }) => {
  await phone.startRecord('Client');
  await phone.fillFields({ Name: 'Sam Lee', Phone: '0491 57' });
  await endInBackground(phone);

  await phone.startRecord('Client');

  await expect(phone.getLabelled('Phone')).toHaveValue('0491 57');
  await phone.fillFields({ Phone: '0491 579 212' });
  await phone.tapButtons('Save client');
  await expect(phone.getButton('Add address')).toBeVisible();
  await endInBackground(phone);
  await expectBlankNewClient(phone);
});

test('restored changes that are discarded do not return', async ({ phone }) => {
  await phone.startRecord('Client');
  await phone.fillFields({ Name: 'Sam Lee' });
  await endInBackground(phone);
  await phone.startRecord('Client');

  await phone.tapButtons('Discard');
  await phone.confirmDialog('Discard');

  await expect(phone.getText(NOTICE)).toBeHidden();
  await phone.openApp();
  await expectBlankNewClient(phone);
});

test("a restored edit keeps another phone's change to a different field", async ({ phone }) => {
  await phone.openTab('Clients');
  await phone.tapButtons('Mia Chen', 'Edit');
  await phone.fillFields({ Notes: 'Pays late' });
  await endInBackground(phone);
  await renameClient(phone, 'Mia Chen', 'Mia Chen-Wu');

  await phone.openTab('Clients');
  await phone.tapButtons('Mia Chen-Wu', 'Edit');

  await expect(phone.getLabelled('Notes')).toHaveValue('Pays late');
  await expect(phone.getLabelled('Name')).toHaveValue('Mia Chen-Wu');
});

test("a job's restored edits are saved", async ({ phone }) => {
  await phone.openJob('Backflow test');
  await phone.tapButtons('Edit');
  await phone.fillFields({ Title: 'Backflow test and repair' });
  await endInBackground(phone);
  await phone.openJob('Backflow test');
  await phone.tapButtons('Edit');
  await expect(phone.getText(NOTICE)).toBeVisible();

  await phone.tapButtons('Save job');

  await expect(phone.page.getByRole('heading', { name: 'Backflow test and repair' })).toBeVisible();
});

test('signing out deletes the unsaved changes', async ({ phone }) => {
  await phone.startRecord('Client');
  await phone.fillFields({ Name: 'Sam Lee' });
  await endInBackground(phone);

  await phone.tapButtons('Settings', 'Sign out', 'Continue with Google');

  await expect(phone.getText('Also today')).toBeVisible();
  await expectBlankNewClient(phone);
});

async function expectBlankNewClient(phone: PhoneDriver): Promise<void> {
  await phone.startRecord('Client');
  // The match comes from a query that runs after the one for the backup.
  await phone.fillFields({ Email: 'tom@example.com' });
  await expect(phone.getText('Already a client?')).toBeVisible();
  await expect(phone.getLabelled('Name')).toHaveValue('');
}

async function renameClient(phone: PhoneDriver, name: string, newName: string): Promise<void> {
  const { id: clientId } = await phone.server.dependencies.database
    .selectFrom('clients')
    .select('id')
    .where('businessId', '=', await getBusinessId(phone))
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  await writeRecords(phone, (context) => updateClient(context, { clientId, changes: { name: newName } }));
}
