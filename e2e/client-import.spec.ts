import { chooseCsv, openImport, SAMPLE_CSV } from './support/client-import.ts';
import { expect, test } from './support/fixtures.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('contacts are imported offline, without the duplicates', async ({ phone }) => {
  await phone.setOffline(true);
  await openImport(phone, 'From your contacts');

  await phone.tapButtons('Continue', 'Select all', 'Import 7 clients');

  await expect(phone.getButton('Import clients')).toBeVisible();
  await expect(phone.getText('8 Alma Ave, Enmore')).toBeVisible();
  await expect(phone.getText('Tom hot water')).toBeHidden();
});

test('a CSV file is imported, and adds nobody the second time', async ({ phone }) => {
  await openImport(phone, 'From a CSV file');
  await chooseCsv(phone, SAMPLE_CSV);
  await phone.tapButtons('Import 3 clients');
  await expect(phone.getText('8 Alma Ave, Enmore 2042')).toBeVisible();

  await openImport(phone, 'From a CSV file');
  await chooseCsv(phone, SAMPLE_CSV);

  await expect(phone.getText('Nobody new to add')).toBeVisible();
});
