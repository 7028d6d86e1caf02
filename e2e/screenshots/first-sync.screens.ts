import { seedDemoBusiness } from '../../dev/demo/seed-demo-business.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';
import { pullResponseSchema } from '@trade-service/domain';

test('a first sync of several pages', async ({ phone, page }) => {
  // The demo business fits one page, so that page is made to look like the first of two, and the second never arrives.
  await page.route('**/api/sync/pull', () => undefined);
  await page.route(
    '**/api/sync/pull',
    async (route) => {
      const response = await route.fetch();
      const { cursor, ...body } = pullResponseSchema.parse(await response.json());
      const version = Math.round(cursor.version * 0.4);
      await route.fulfill({
        response,
        json: { ...body, rowsByTable: {}, hasMore: true, cursor: { ...cursor, version } },
      });
    },
    { times: 1 },
  );

  await seedDemoBusiness(phone.server.dependencies, phone.accountName);
  await phone.signIn();

  await expect(phone.getText('Getting your older records')).toBeVisible();
  await expect(phone.getText('Hot water replacement')).toBeVisible();
  await captureScreen(page, 'today-first-sync');
});
