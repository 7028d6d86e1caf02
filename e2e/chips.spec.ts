import { expect, test } from './support/fixtures.ts';
import { followLink } from './support/screen-routes.ts';

test('a filter that a link selects scrolls into view', async ({ phone, page }) => {
  await phone.signInToDemo();

  await followLink(page, '/money?status=void');

  await expect(page.getByRole('radio', { name: 'Void', checked: true })).toBeInViewport({ ratio: 1 });
});
