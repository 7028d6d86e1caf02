import { expect, test } from './support/fixtures.ts';
import { writeRecords } from './support/write-records.ts';
import { insertClient } from '@trade-service/domain/testing';

test.beforeEach(({ phone }) => phone.setUpBusiness());

test('with no clients, a new quote starts in the name field of a new client', async ({ phone }) => {
  await phone.startRecord('Quote');

  await phone.typeInFocusedField('Name', 'Sam Lee');
  await phone.tapButtons('Save client');

  await expect(phone.getButton('Add item')).toBeVisible();
  await expect(phone.getButton('Sam Lee')).toBeVisible();
});

test("Cancel on the first client's form returns to Today in one tap", async ({ phone }) => {
  await phone.startRecord('Job');
  await expect(phone.getLabelled('Name')).toBeVisible();

  await phone.tapButtons('Cancel');

  await expect(phone.getText('No visits today')).toBeVisible();
});

test("Cancel on the first client's form asks before it discards a typed name", async ({ phone }) => {
  await phone.startRecord('Job');
  await phone.fillFields({ Name: 'Sam Lee' });

  await phone.tapButtons('Cancel');
  await phone.confirmDialog('Keep editing');

  await expect(phone.getLabelled('Name')).toHaveValue('Sam Lee');
});

test("a client that syncs during typing leaves the first client's form open", async ({ phone }) => {
  await phone.startRecord('Job');
  await phone.fillFields({ Name: 'Priya Raman' });

  await writeRecords(phone, (context) => insertClient(context, 'Priya Raman'));

  await expect(phone.getButton('Use Priya Raman')).toBeVisible();
});
