import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { rootDirectory } from '../../dev/scripts/expo-cli.ts';
import { listRoutePatterns, resolveDemoRecords, type RecordIds } from '../../dev/testing/app-routes.ts';
import { signIn, TestOwner } from '../../dev/testing/test-owner.ts';
import type { PhoneDriver } from './phone-driver.ts';

export const FAILURE_TITLE = /^(Something went wrong|This link doesn't work|This .* was deleted)$/;

export function listRoutes(): string[] {
  return listRoutePatterns(join(rootDirectory, 'apps/mobile/src/app'));
}

/** Returns the routes behind sign-in. */
export function listAccountRoutes(): string[] {
  return listRoutes().filter((route) => route !== '/sign-in' && route !== '/+not-found');
}

export async function getDemoRecordIds({ server, accountName }: PhoneDriver): Promise<RecordIds> {
  const owner = await TestOwner.find(server, await signIn(server.url, accountName));
  const rowsByTable = await owner.getAllRows();
  return resolveDemoRecords((table, value) =>
    Promise.resolve(rowsByTable[table]?.find((row) => Object.values(row).includes(value))),
  );
}

/** Follows a link to `path` within the running app, which is much faster than loading the page again. */
export async function followLink(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** Spinners and skeletons. A bar that shows an amount has a value. */
export function getSpinners(page: Page): Locator {
  return page.locator('[role=progressbar]:not([aria-valuenow])').filter({ visible: true });
}
