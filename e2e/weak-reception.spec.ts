import type { Page } from '@playwright/test';
import { delay } from 'es-toolkit/promise';
import { seedDemoBusiness } from '../dev/demo/seed-demo-business.ts';
import { buildPath } from '../dev/testing/app-routes.ts';
import { expect, test } from './support/fixtures.ts';
import type { PhoneDriver } from './support/phone-driver.ts';
import {
  FAILURE_TITLE,
  followLink,
  getDemoRecordIds,
  getSpinners,
  listAccountRoutes,
} from './support/screen-routes.ts';

const LATENCY_MS = 5000;
const REQUEST_TIMEOUT_MS = 40_000;
/** The stall timeout, with the allowance for a small push. */
const STALL_TIMEOUT_MS = 11_000;
const PROBE_DELAY_MS = 2000;
const UNCONFIRMED_MESSAGE = "We can't tell if it was sent. Check its timeline before you send it again.";
const UNREACHABLE_MESSAGE = "We can't reach the server right now. Try again in a moment. Your draft is saved.";

test('every screen opens, and stops loading, while the connection hangs', async ({ phone, page }) => {
  await phone.signInToDemo();
  await hangRequests(page);
  await phone.reloadApp();
  await expect(phone.getText('Also today')).toBeVisible();

  for (const path of await listScreenPaths(phone)) {
    await test.step(path, async () => {
      await openScreen(page, path);
      await waitForTimeouts(page);
      await expect(page.getByText(FAILURE_TITLE)).toHaveCount(0);
    });
  }
});

test('every screen opens, and stops loading, with 5 s of latency', async ({ phone, page }) => {
  await phone.signInToDemo();
  await page.route('**/api/**', (route) => delay(LATENCY_MS).then(() => route.continue()));

  for (const path of await listScreenPaths(phone)) {
    await test.step(path, async () => {
      await openScreen(page, path);
      await expect(getSpinners(page)).toHaveCount(0, { timeout: REQUEST_TIMEOUT_MS });
      await expect(page.getByText(FAILURE_TITLE)).toHaveCount(0);
    });
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a first sync that hangs offers to try again', async ({ phone, page }) => {
  await seedDemoBusiness(phone.server.dependencies, phone.accountName);
  await hangRequests(page, '**/api/sync/**');
  await phone.signIn();
  await expect(phone.getText('Getting your business')).toBeVisible();

  await waitForTimeouts(page);

  await expect(phone.getButton('Try again')).toBeVisible();
});

test('a send that hangs ends at the stall timeout, with the draft kept', async ({ phone, page }) => {
  await phone.signInToDemo();
  await hangRequests(page);
  await phone.tapButtons('Invoice Tom Nguyen');
  await phone.sendDocument('Email');
  await expect(getSpinners(page)).toBeVisible();

  await page.clock.fastForward(STALL_TIMEOUT_MS);

  await expect(phone.getText(`Not sent. ${UNREACHABLE_MESSAGE}`)).toBeVisible();
  await phone.tapButtons('Close');
  await expect(phone.getText('Send invoice to Tom Nguyen')).toBeVisible();
});

test('a send does not wait for a stalled request once the connection has recovered', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Invoice Tom Nguyen');
  let isHanging = true;
  await page.route('**/api/**', (route) => (isHanging ? undefined : route.continue()));
  await phone.sendDocument('Email');
  await expect(phone.getText(`Not sent. ${UNREACHABLE_MESSAGE}`)).toBeVisible();
  isHanging = false;

  await phone.sendDocument('Email');

  await expect(phone.getText(/^INV-\d+ sent$/)).toBeVisible();
});

test('a publish that hangs ends at the stall timeout, with the draft kept', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Website', 'Electrical');
  await hangRequests(page);
  await phone.tapButtons('Publish');
  await expect(getSpinners(page)).toBeVisible();

  await page.clock.fastForward(STALL_TIMEOUT_MS);

  await expect(phone.getText(UNREACHABLE_MESSAGE)).toBeVisible();
  await expect(phone.getButton('Publish')).toBeEnabled();
});

test('a send that hangs after the sync ends at the stall timeout', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Invoice Tom Nguyen');
  await hangRequests(page, /\/(send|health)$/);
  const sendRequest = page.waitForRequest('**/send');
  await phone.sendDocument('Email');
  await sendRequest;

  await waitForProbeTimeout(page);

  await expect(phone.getText(UNCONFIRMED_MESSAGE)).toBeVisible();
});

test('a send whose response hung is delivered once when it is repeated', async ({ phone, page, server }) => {
  // Otherwise the poll would report the delivery, and the draft's editor would close.
  await hangRequests(page, '**/api/sync/poll');
  await phone.signInToDemo();
  await phone.tapButtons('Invoice Tom Nguyen');
  let isHanging = true;
  await page.route(/\/(send|health)$/, async (route) => {
    const response = await route.fetch();
    if (!isHanging) await route.fulfill({ response });
  });
  await phone.sendDocument('Email');
  await expect(phone.getText(UNCONFIRMED_MESSAGE)).toBeVisible({ timeout: REQUEST_TIMEOUT_MS / 2 });
  isHanging = false;

  await phone.sendDocument('Email');

  await expect(phone.getText(/^INV-\d+ sent$/)).toBeVisible();
  expect(server.inbox.messages).toHaveLength(1);
});

test('a send that takes the server 15 s completes', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Invoice Tom Nguyen');
  await page.route('**/send', (route) => delay(15_000).then(() => route.continue()));

  await phone.sendDocument('Email');

  await expect(phone.getText(/^INV-\d+ sent$/)).toBeVisible({ timeout: REQUEST_TIMEOUT_MS });
});

test('a publish that hangs after the sync ends at the stall timeout', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Website', 'Electrical');
  await hangRequests(page, /\/(publish|health)$/);
  const publishRequest = page.waitForRequest('**/publish');
  await phone.tapButtons('Publish');
  await publishRequest;

  await waitForProbeTimeout(page);

  await expect(phone.getText(UNREACHABLE_MESSAGE)).toBeVisible();
});

async function hangRequests(page: Page, pattern: string | RegExp = /\/api\/|\/health$/): Promise<void> {
  await page.route(pattern, () => undefined);
}

/** Advances the browser's clock until the first probe of a hung command has timed out. */
async function waitForProbeTimeout(page: Page): Promise<void> {
  await page.clock.fastForward(PROBE_DELAY_MS);
  await page.clock.fastForward(STALL_TIMEOUT_MS);
}

async function listScreenPaths(phone: PhoneDriver): Promise<string[]> {
  const recordIds = await getDemoRecordIds(phone);
  // Reversed, because `openScreen` needs the screen to change and the app starts on the first route.
  return listAccountRoutes()
    .reverse()
    .map((route) => buildPath(route, recordIds));
}

async function openScreen(page: Page, path: string): Promise<void> {
  const previousText = await page.locator('body').innerText();
  await followLink(page, path);
  await expect(page.locator('body')).not.toHaveText(previousText, { useInnerText: true });
}

/** Advances the browser's clock by one request timeout at a time, until no spinner is left. */
async function waitForTimeouts(page: Page): Promise<void> {
  async function countSpinnersAfterTimeout(): Promise<number> {
    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
    return getSpinners(page).count();
  }
  await expect.poll(countSpinnersAfterTimeout, { intervals: [100] }).toBe(0);
}
