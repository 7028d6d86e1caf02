import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { getDragBanner, getVisitBlock, HOUR_HEIGHT, liftVisit, waitForGrid } from '../support/calendar-gestures.ts';
import { addDemoJobs } from '../support/calendar-records.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen, screenshotDirectory } from './capture.ts';

test.beforeEach(async ({ phone }) => {
  await phone.signInToDemo();
  await phone.openTab('Calendar');
});

test('calendar views', async ({ phone, page }) => {
  await captureGrid(page, 'calendar-day');
  await phone.chooseOption('Week');
  await captureGrid(page, 'calendar-week');
  await phone.tapButtons('Next week');
  await captureGrid(page, 'calendar-week-sparse');
  await phone.tapButtons('Go to today');
  await phone.chooseOption('Month');
  await expect(phone.getLabelled('Wednesday 27 January, 1 visit')).toBeVisible();
  await captureScreen(page, 'calendar-month');
  await phone.chooseOption('Sunday 17 January, 0 visits');
  await captureScreen(page, 'calendar-month-free-day');
  await phone.chooseOption('Day');
  await captureGrid(page, 'calendar-free-day');
  await phone.tapButtons('Go to today', 'Move day');
  await expect(phone.getText('Wed 13 Jan already has 3 visits')).toBeVisible();
  await captureScreen(page, 'calendar-move-day');
  await phone.tapButtons('Move to Wed 13 Jan');
  await expect(phone.getButton('Undo')).toBeVisible();
  await captureScreen(page, 'calendar-day-moved');
  await phone.tapButtons('Next day', 'Move day', 'Move to Thu 14 Jan', 'Tell clients');
  await captureScreen(page, 'tell-clients-sheet');
});

test('calendar overlaps', async ({ phone, page }) => {
  await addDemoJobs(phone, [
    { title: 'Replace the thermostatic mixing valves on levels 2 to 9', day: 1, time: '08:30', minutes: 180 },
    { title: 'Drop off keys', day: 1, time: '08:45', minutes: 15 },
    { title: 'Night shutdown', day: 1, time: '22:00', minutes: 240 },
  ]);
  await phone.chooseOption('Wednesday 13 January, 6 visits');
  await captureGrid(page, 'calendar-overlaps');
  await phone.tapButtons('Next day');
  await getVisitBlock(page, 'Night shutdown').scrollIntoViewIfNeeded();
  await captureGrid(page, 'calendar-overnight');
  await phone.chooseOption('Week');
  await captureGrid(page, 'calendar-week-overlaps');
});

test('calendar drag in the day view', async ({ phone, page }) => {
  await phone.tapButtons('Next day');
  const { x, y } = await liftVisit(getVisitBlock(page, 'Grease trap service'));
  await page.mouse.move(x, y + HOUR_HEIGHT * 1.25, { steps: 8 });
  await expect(getDragBanner(page)).toHaveText('Wed 13 Jan, 9:15 am');
  await captureDrag(page, 'calendar-day-drag');
});

test('calendar drag in the week view', async ({ phone, page }) => {
  await phone.chooseOption('Week');
  const { x, y } = await liftVisit(getVisitBlock(page, 'Grease trap service'));
  await page.mouse.move(x, y + 160, { steps: 8 });
  await expect(getDragBanner(page)).toHaveText('Thu 14 Jan, 8:00 am');
  await captureDrag(page, 'calendar-week-drag');
});

/** Waits for the grid first, because a colour scheme change during its first render reaches only part of the preview. */
async function captureGrid(page: Page, name: string): Promise<void> {
  await waitForGrid(page);
  await captureScreen(page, name);
}

/** Saves the screen in dark and light only, because a resize would move the grid beneath the pointer. */
async function captureDrag(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: join(screenshotDirectory, colorScheme, `${name}.png`) });
  }
}
