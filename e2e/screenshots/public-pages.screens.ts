import { kebabCase } from 'es-toolkit';
import { expect, test } from '../support/fixtures.ts';
import { createLongNameOwner } from '../support/public-pages/page-state.ts';
import { publicPages } from '../support/public-pages/public-pages.ts';
import { sendSampleEmails } from '../support/public-pages/sample-emails.ts';
import { capturePage } from './capture.ts';

for (const { name, states } of publicPages) {
  test(`each state of the ${name} page, with long names`, async ({ page, server }) => {
    for (const [stateName, { expectedText, openPage }] of Object.entries(states)) {
      await openPage(page, await createLongNameOwner(server));
      await expect(page.locator('body')).toContainText(expectedText);
      await capturePage(page, kebabCase(`long ${name} ${stateName}`));
    }
  });
}

test('each email, with long names', async ({ page, server }) => {
  for (const [index, { html }] of (await sendSampleEmails(server)).entries()) {
    await page.setContent(html);
    await capturePage(page, `long-email-${index + 1}`);
  }
});
