import { TestOwner } from '../dev/testing/test-owner.ts';
import { publishSite } from '../dev/testing/test-website.ts';
import { expect, test } from './support/fixtures.ts';

test('a taken web address shows its error once', async ({ phone, page, server }) => {
  const takenUrl = await publishSite(await TestOwner.create(server));
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website', 'Web address');
  await phone.fillFields({ 'End of the address': String(takenUrl.split('/').at(-1)) });

  await phone.tapButtons('Save address');

  const errors = page.getByText(/^Another business has this address/);
  await errors.first().waitFor();
  // A retrying assertion would pass once a toast had timed out.
  expect(await errors.count()).toBe(1);
});
