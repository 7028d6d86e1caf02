import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { publishSite } from '../dev/testing/test-website.ts';
import { expect, test } from './support/fixtures.ts';
import { createLongNameOwner } from './support/public-pages/page-state.ts';
import { publicPages } from './support/public-pages/public-pages.ts';
import { sendSampleEmails } from './support/public-pages/sample-emails.ts';

/** WCAG's reflow criterion forbids horizontal scrolling at this width. axe does not check it. */
const REFLOW_WIDTH = 320;

test.use({ viewport: { width: REFLOW_WIDTH, height: 568 } });

async function expectAccessiblePage(page: Page, message?: string): Promise<void> {
  // Legacy mode saves opening a second page, and differs only for cross-origin frames, which no page has.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations, message).toEqual([]);
  expect(await page.evaluate('document.documentElement.scrollWidth'), message).toBe(page.viewportSize()?.width);
}

for (const { name, states } of publicPages) {
  for (const [stateName, { expectedText, openPage }] of Object.entries(states)) {
    test(`the ${name} page is accessible in the state ${stateName}`, async ({ page, server }) => {
      await openPage(page, await createLongNameOwner(server));

      await expect(page.locator('body')).toContainText(expectedText, { useInnerText: true });
      await expectAccessiblePage(page);
    });
  }
}

test("the website's desktop layout, which adds navigation, is accessible", async ({ page, server }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto(await publishSite(await createLongNameOwner(server)));

  await expectAccessiblePage(page);
});

test('every email is accessible', async ({ page, server }) => {
  const emails = await sendSampleEmails(server);

  expect(emails.length).toBeGreaterThan(0);
  for (const { subject, html } of emails) {
    await page.setContent(html);
    await expectAccessiblePage(page, subject);
  }
});
