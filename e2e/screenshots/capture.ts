import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { rootDirectory } from '../../dev/scripts/expo-cli.ts';
import { overlayPictureNames } from './overlay-pictures.ts';

export const screenshotDirectory = join(rootDirectory, 'screenshots');

const PHONE = { width: 390, height: 844 };
const MAX_VIEWPORT_HEIGHT = 5000;

const appVariants = [
  { directory: 'dark', colorScheme: 'dark', viewport: PHONE },
  { directory: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { directory: 'light', colorScheme: 'light', viewport: PHONE },
] as const;

// There is no event for the end of a modal's transition or of the re-layout after a resize.
const SETTLE_MS = 450;

/**
 * Saves the app's screen in dark, at 320 pt wide, and in light. If `name` is an overlay's, it fails unless one is open,
 * and also saves it with text at 200%.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (Object.values(overlayPictureNames).flat().includes(name)) {
    await expect(page.locator('dialog[open], [aria-modal]').last(), name).toBeVisible();
    await captureLargeText(page, name);
  }
  for (const { directory, colorScheme, viewport } of appVariants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({ path: join(screenshotDirectory, directory, `${name}.png`) });
  }
}

/** Saves the app's screen with text at 200%. The text returns to its usual size at the next resize. */
export async function captureLargeText(page: Page, name: string): Promise<void> {
  await page.evaluate(() => localStorage.setItem('fontScale', '2'));
  // A font scale applies at a resize, so this size is one that no other picture has.
  await page.setViewportSize({ width: 375, height: 812 });
  await waitForLayout(page);
  await page.screenshot({ path: join(screenshotDirectory, 'large-text', `${name}.png`) });
  await page.evaluate(() => localStorage.removeItem('fontScale'));
}

/** Saves the app's screen as it is, which is in light unless the test changed that. */
export async function captureLightScreen(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: join(screenshotDirectory, 'light', `${name}.png`) });
}

/** Saves the app's screen in light, in a viewport that is tall enough to show what would scroll. */
export async function captureFullHeight(page: Page, name: string): Promise<void> {
  const overflowHeight = await page
    .locator('#root div:not([inert] *)')
    .evaluateAll((elements) => Math.max(...elements.map((element) => element.scrollHeight - element.clientHeight)));
  await page.setViewportSize({ ...PHONE, height: Math.min(PHONE.height + overflowHeight, MAX_VIEWPORT_HEIGHT) });
  await waitForLayout(page);
  await captureLightScreen(page, name);
  await page.setViewportSize(PHONE);
}

export async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
}

/** Saves a whole public page or email, on a phone and on a desktop. */
export async function capturePage(page: Page, name: string): Promise<void> {
  for (const [directory, viewport] of Object.entries({
    'public-desktop': { width: 1280, height: 800 },
    'public-phone': PHONE,
  })) {
    await page.setViewportSize(viewport);
    // A sticky header is drawn at the scroll position.
    await page.evaluate(() => scrollTo({ top: 0, behavior: 'instant' }));
    await page.screenshot({ path: join(screenshotDirectory, directory, `${name}.png`), fullPage: true });
  }
}
