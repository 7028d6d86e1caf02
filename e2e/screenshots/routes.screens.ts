// Captures every route file in each state that any screen can be in. A route that does not open fails its test.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import { seedDemoBusiness } from '../../dev/demo/seed-demo-business.ts';
import { buildPath, type RecordIds } from '../../dev/testing/app-routes.ts';
import { insertExtremeRecords } from '../support/extreme-records.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  FAILURE_TITLE,
  followLink,
  getDemoRecordIds,
  getSpinners,
  listAccountRoutes,
  listRoutes,
} from '../support/screen-routes.ts';
import { expireTrial } from '../support/subscription.ts';
import { captureFullHeight, captureLightScreen, captureScreen, waitForLayout } from './capture.ts';

/** The sections of a tab other than its first, which are screens to the user. */
const SECTION_ROUTES = [
  '/work?section=leads',
  '/work?section=jobs',
  '/work?section=projects',
  '/money?section=expenses',
  '/money?section=reports',
];
const routes = [...listAccountRoutes(), ...SECTION_ROUTES];
const recordRoutes = routes.filter((route) => route.includes('['));
const parameterlessRoutes = routes.filter((route) => !route.includes('['));

test.describe.configure({ timeout: 900_000 });

test('the routes outside the account', async ({ phone, page, server }) => {
  const outerRoutes = listRoutes().filter((route) => !routes.includes(route));
  expect(outerRoutes).toEqual(['/+not-found', '/sign-in']);

  await phone.openApp();
  await expect(phone.getButton('Continue with Google')).toBeVisible();
  await captureScreen(page, getPictureName('typical', '/sign-in'));
  await page.goto(`${server.url}/nowhere`);
  await expect(phone.getText("This link doesn't work")).toBeVisible();
  await captureScreen(page, getPictureName('typical', '/not-found'));
});

test('every route with typical data', async ({ phone, page }) => {
  await phone.signInToDemo();
  const recordIds = await getDemoRecordIds(phone);

  for (const route of routes) {
    await openLoadedRoute(page, route, recordIds);
    await captureScreen(page, getPictureName('typical', route));
  }
});

test('every route with text at 200%', async ({ phone, page }) => {
  await page.addInitScript(() => localStorage.setItem('fontScale', '2'));
  await phone.openApp();
  await expect(phone.getButton('Continue with Google')).toBeVisible();
  await captureLightScreen(page, getPictureName('large-text', '/sign-in'));
  await phone.signInToDemo();
  const recordIds = await getDemoRecordIds(phone);

  for (const route of routes) {
    await openLoadedRoute(page, route, recordIds);
    await captureFullHeight(page, getPictureName('large-text', route));
  }
});

test('every route of an empty account', async ({ phone, page }) => {
  await phone.setUpBusiness();

  for (const route of parameterlessRoutes) {
    await openLoadedRoute(page, route, {});
    await captureScreen(page, getPictureName('empty', route));
  }
});

test('every route with long names and the largest amounts', async ({ phone, page, server }) => {
  await seedDemoBusiness(server.dependencies, phone.accountName);
  const recordIds = { ...(await getDemoRecordIds(phone)), ...(await insertExtremeRecords(phone)) };
  await phone.signInToDemo();

  for (const route of routes) {
    await openLoadedRoute(page, route, recordIds);
    await captureScreen(page, getPictureName('long', route));
  }
});

test('every route offline', async ({ phone, page }) => {
  await phone.signInToDemo();
  const recordIds = await getDemoRecordIds(phone);
  await phone.setOffline(true);

  for (const route of routes) {
    await openLoadedRoute(page, route, recordIds);
    await captureLightScreen(page, getPictureName('offline', route));
  }
});

test('every route that a lapsed subscription changes', async ({ phone, page }) => {
  await phone.signInToDemo();
  const recordIds = await getDemoRecordIds(phone);
  const subscribedTexts = new Map<string, string>();
  for (const route of routes) subscribedTexts.set(route, await readRouteText(page, route, recordIds));
  await followLink(page, '/');
  await expireTrial(phone);

  for (const route of routes) {
    const isChanged = (await readRouteText(page, route, recordIds)) !== subscribedTexts.get(route);
    if (isChanged) await captureLightScreen(page, getPictureName('lapsed', route));
  }
});

test('every route of a deleted record', async ({ phone, page }) => {
  await phone.signInToDemo();
  const unknownIds = mapValues(await getDemoRecordIds(phone), () => randomUUID());

  for (const route of recordRoutes) {
    await followLink(page, buildPath(route, unknownIds));
    await waitForLayout(page);
    await expect(getSpinners(page), route).toHaveCount(0);
    expect.soft(await phone.getText(/ was deleted$/).count(), route).toBe(1);
    await captureLightScreen(page, getPictureName('deleted', route));
  }
});

for (const { state, databaseFault } of [
  { state: 'loading', databaseFault: 'hang' },
  { state: 'error', databaseFault: 'fail' },
]) {
  test(`every route that has a query, in its ${state} state`, async ({ phone, page }) => {
    await phone.signInToDemo();
    const recordIds = await getDemoRecordIds(phone);
    await followLink(page, '/search');
    await page.evaluate((fault) => sessionStorage.setItem('databaseFault', fault), databaseFault);

    for (const route of routes) {
      await followLink(page, buildPath(route, recordIds));
      await waitForLayout(page);
      const hasQuery = (await getSpinners(page).or(phone.getButton('Try again')).count()) > 0;
      if (hasQuery) await captureLightScreen(page, getPictureName(state, route));
    }
  });
}

async function openLoadedRoute(page: Page, route: string, recordIds: RecordIds): Promise<void> {
  await followLink(page, buildPath(route, recordIds));
  await waitForLayout(page);
  await expect(getSpinners(page), route).toHaveCount(0);
  expect.soft(await page.getByText(FAILURE_TITLE).allInnerTexts(), route).toEqual([]);
}

async function readRouteText(page: Page, route: string, recordIds: RecordIds): Promise<string> {
  await openLoadedRoute(page, route, recordIds);
  return page.locator('body').innerText();
}

/** Returns a name such as `routes/typical/jobs-jobId-edit`. */
function getPictureName(state: string, route: string): string {
  return `routes/${state}/${route.match(/\w+/g)?.join('-') ?? 'today'}`;
}
