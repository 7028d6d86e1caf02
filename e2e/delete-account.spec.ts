import { expect, test } from './support/fixtures.ts';
import { PhoneDriver } from './support/phone-driver.ts';

test('deleting the account signs out both phones, and the next sign-in starts afresh', async ({ phone, browser }) => {
  await phone.signInToDemo();
  const otherPhone = new PhoneDriver(await browser.newPage(), phone.server, phone.accountName);
  await otherPhone.page.clock.setSystemTime(phone.server.dependencies.clock.now());
  await otherPhone.signInToDemo();

  await phone.tapButtons('Settings', 'Delete account');
  await expect(phone.getText('Keep your tax records for five years')).toBeVisible();
  await phone.tapButtons('Delete my account');
  await phone.confirmDialog('Delete for good');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await expect(otherPhone.getText('Your account has been deleted.')).toBeVisible();
  await otherPhone.page.close();
  await phone.tapButtons('Continue with Google');
  await expect(phone.getText('Your business')).toBeVisible();
});

test('a user who has not finished setup can delete their account', async ({ phone, server }) => {
  await phone.signIn();

  await phone.tapButtons('Delete account');
  await phone.confirmDialog('Delete for good');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  const users = server.dependencies.database.selectFrom('users').select('id').where('subject', '=', phone.accountName);
  expect(await users.execute()).toEqual([]);
});
