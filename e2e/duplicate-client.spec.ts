import { expect, test } from './support/fixtures.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('a new client with a known name can be swapped for the existing one', async ({ phone }) => {
  await phone.startRecord('Client');
  await phone.fillFields({ Name: 'dev patel' });

  await phone.tapButtons('Use Dev Patel');

  await expect(phone.getButton('Add address')).toBeVisible();
  await expect(phone.getText('19 Bourne St, Petersham')).toBeVisible();
});

test('a job for a matched client is at the address that was typed', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.startRecord('Job');
  await phone.tapButtons('New client');
  await phone.fillFields({ Name: 'P Raman', Email: 'priya@example.com', Address: '9 Park Rd, Tempe NSW 2044' });

  await phone.tapButtons('Use Priya Raman');

  await expect(phone.getButton('Save job')).toBeVisible();
  await expect(phone.getText(/^9 Park Rd, Tempe/)).toBeVisible();
});
