import { DemoWriter } from '../../dev/demo/demo-writer.ts';
import { INBOX_PATH } from '../../dev/server/inbox-page.ts';
import { findDemoJob } from '../support/calendar-records.ts';
import { expect, test } from '../support/fixtures.ts';
import { capturePage, captureScreen } from './capture.ts';
import { getOneOffVisitId } from '@trade-service/domain';

test('On My Way', async ({ phone, page, context }) => {
  await phone.signInToDemo();
  await context.grantPermissions([]);
  await phone.tapButtons('On My Way');
  await captureScreen(page, 'on-my-way-denied');
  await page.keyboard.press('Escape');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.915, longitude: 151.165 });
  await phone.tapButtons('On My Way');
  await captureScreen(page, 'on-my-way');
  await phone.pickSheetRow('Text message');
  await expect(phone.getText('On the way')).toBeVisible();
  await captureScreen(page, 'today-on-the-way');

  const clientPage = await phone.openLatestLink({ javaScriptEnabled: true });
  await expect(clientPage.getByTitle('Their location')).toBeVisible();
  await capturePage(clientPage, 'tracking');
  await clientPage.route('**/dev/tiles/**', (route) => route.abort());
  await clientPage.reload();
  await expect(clientPage.getByTitle('Their location')).toBeVisible();
  await capturePage(clientPage, 'tracking-no-tiles');
  await phone.tapButtons('Start');
  await expect(clientPage.getByText('The location is no longer being shared.')).toBeVisible();
  await clientPage.waitForLoadState();
  await capturePage(clientPage, 'tracking-ended');

  await phone.tapButtons('Complete');
  await expect(phone.getText('Paid in cash')).toBeVisible();
  await captureScreen(page, 'complete-sheet');
});

test('a booking', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Backflow test');
  await phone.pickSheetRow('Send confirmation');
  await captureScreen(page, 'booking-sheet');
  await phone.pickSheetRow('Email');

  const clientPage = await phone.openLatestLink();
  await capturePage(clientPage, 'booking');
  await clientPage.getByText('Request reschedule').click();
  await clientPage.getByLabel('Preferred day').fill('2027-01-12');
  await clientPage.getByLabel('Preferred time').fill('07:00');
  await clientPage.getByRole('button', { name: 'Send request' }).click();
  await clientPage.waitForLoadState();
  await capturePage(clientPage, 'booking-invalid');
  await clientPage.getByLabel('Preferred day').fill('2027-01-15');
  await clientPage.getByRole('button', { name: 'Send request' }).click();
  await capturePage(clientPage, 'booking-requested');
  await clientPage.getByRole('button', { name: 'Keep this time instead' }).click();
  await capturePage(clientPage, 'booking-accepted');

  await phone.tapButtons('Pick another');
  await captureScreen(page, 'move-sheet');
  await phone.tapButtons('Start: 2:00 pm');
  await phone.chooseOption('10:00 am');
  await phone.tapButtons('Move visit');
  await expect(phone.getText('Tell 1 client their new time')).toBeVisible();
  await captureScreen(page, 'visit-moved');
  await phone.tapButtons('Settings', 'Notifications');
  await captureScreen(page, 'notifications');
});

test('a booking that can no longer be answered', async ({ phone, server }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Backflow test');
  await phone.pickSheetRow('Send confirmation');
  await phone.pickSheetRow('Email');
  const clientPage = await phone.openLatestLink();
  const { businessId, jobId } = await findDemoJob(phone, 'Backflow test');
  const demo = new DemoWriter(server.dependencies, businessId);
  const visitId = getOneOffVisitId(jobId);

  await demo.scheduleJob(jobId, { day: 2, time: '09:00', minutes: 60 });
  await clientPage.getByRole('button', { name: 'Accept this time' }).click();
  await expect(clientPage.getByText('The time has changed')).toBeVisible();
  await capturePage(clientPage, 'booking-changed');

  await demo.scheduleJob(jobId, { day: -1, time: '09:00', minutes: 60 });
  for (const [state, name] of [
    ['planned', 'booking-expired'],
    ['started', 'booking-under-way'],
    ['done', 'booking-complete'],
    ['skipped', 'booking-cancelled'],
  ] as const) {
    await demo.write(server.dependencies.clock.now(), ({ store }) => store.update('visits', visitId, { state }));
    await clientPage.goto(clientPage.url());
    await capturePage(clientPage, name);
  }

  for (const [path, name] of Object.entries({ b: 'booking-unknown', t: 'tracking-unknown' })) {
    await clientPage.goto(`${server.url}/${path}/${'A'.repeat(22)}`);
    await capturePage(clientPage, name);
  }
  await clientPage.goto(`${server.url}${INBOX_PATH}`);
  await clientPage.getByRole('link', { name: 'HTML version' }).click();
  await capturePage(clientPage, 'booking-email');
});

test('a new job', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.startRecord('Job');
  await phone.tapButtons('Mia Chen');
  await captureScreen(page, 'job-editor-recent');
  await phone.tapButtons('Save job');
  await captureScreen(page, 'job-editor-invalid');
  await phone.chooseOption('Grease trap service');
  await phone.tapButtons('Repeats: Every week');
  await captureScreen(page, 'job-repeats-sheet');
});

test('a series', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openJob('Grease trap service');
  await captureScreen(page, 'job-recurring');
  for (const [buttonName, name] of Object.entries({
    'Visit options': 'series-visit-sheet',
    More: 'job-menu',
    'Add visit': 'add-visit-sheet',
  })) {
    await phone.tapButtons(buttonName);
    await captureScreen(page, name);
    await page.keyboard.press('Escape');
  }
  await phone.tapButtons('Edit');
  await phone.getText(/^Next:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-editor-recurring');
  await phone.chooseOption('Multi-day');
  await phone.chooseOption('2 weeks');
  await captureScreen(page, 'job-editor-multi-day');
  await phone.tapButtons('Cancel');
  await phone.confirmDialog('Discard');
  await phone.tapButtons('Corner Café');
  await phone.chooseOption('Visits');
  await phone.getText('Wed 6 Jan, 8:00 am').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-visits');
});

test('swiping a visit', async ({ phone, page }) => {
  await phone.signInToDemo();
  const box = await phone.getText('Backflow test').boundingBox();
  const y = (box?.y ?? 0) + 10;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 340, y }] });
  for (let x = 320; x >= 80; x -= 20)
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await captureScreen(page, 'today-swiped');
});

test('monthly billing', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Money');
  await phone.tapButtons('Monthly billing');
  await captureScreen(page, 'billing');
  await phone.tapButtons('Send 2 invoices');
  await phone.confirmDialog('Send');
  await expect(phone.getText('2 of 2 sent')).toBeVisible();
  await captureScreen(page, 'billing-sent');
});

test('monthly billing with work left out, and a failure', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  const { businessId, clientId } = await findDemoJob(phone, 'Leaking tap');
  const demo = new DemoWriter(server.dependencies, businessId);
  await demo.addWeeklyJob({ clientId, title: 'Filter change', items: [] }, { day: -8, time: '15:00' });
  await phone.openTab('Money');
  await phone.tapButtons('Monthly billing');
  await expect(phone.getText('Filter change · 2 visits left out')).toBeVisible();
  await captureScreen(page, 'billing-unpriced');
  server.inbox.isDown = true;
  await phone.tapButtons('Send 2 invoices');
  await phone.confirmDialog('Send');
  await expect(phone.getButton('Try 2 again')).toBeVisible();
  await captureScreen(page, 'billing-failed');
});
