import { AxeBuilder } from '@axe-core/playwright';
import {
  dragVisit,
  hoverCenter,
  getDragBanner,
  getVisitBlock,
  HOUR_HEIGHT,
  liftVisit,
  swipeHorizontally,
} from './support/calendar-gestures.ts';
import { addDemoJobs, listServerStarts } from './support/calendar-records.ts';
import { installCommitCounter } from './support/count-commits.ts';
import { expect, test } from './support/fixtures.ts';
import { pickClient } from './support/record-steps.ts';

test.beforeEach(async ({ phone }) => {
  await phone.signInToDemo();
  await phone.openTab('Calendar');
});

test("acceptance check 4: dragging next week's visit of a weekly job to Thursday moves only that visit", async ({
  phone,
  page,
}) => {
  const priorStarts = await listServerStarts(phone, 'Grease trap service');
  await phone.chooseOption('Week');
  await phone.tapButtons('Next week');
  const block = getVisitBlock(page, 'Grease trap service');
  await expect(block).toHaveAccessibleName(/Wed 20 Jan, 8:00 am/);
  const thursday = await hoverCenter(page.getByRole('button', { name: /^Thursday 21 January/ }));

  await dragVisit(block, thursday.y - (await hoverCenter(block)).y);

  await expect(block).toHaveAccessibleName(/Thu 21 Jan, 8:00 am – 9:00 am/);
  await expect
    .poll(() => listServerStarts(phone, 'Grease trap service'))
    .toEqual(priorStarts.with(priorStarts.indexOf('Wed 20 Jan, 8:00 am'), 'Thu 21 Jan, 8:00 am'));
  await phone.tapButtons('Next week');
  await expect(block).toHaveAccessibleName(/Wed 27 Jan, 8:00 am – 9:00 am/);
});

test("the week shows each visit's status in words", async ({ phone, page }) => {
  await phone.chooseOption('Week');

  await expect(getVisitBlock(page, 'Replace mixer')).toContainText('Asked to move');
});

test('the buttons of a job opened from a later visit act on that visit', async ({ phone, page }) => {
  await phone.chooseOption('Week');
  await phone.tapButtons('Next week');
  await phone.tapElement(page.getByRole('button', { name: /^Grease trap service, .*Wed 20 Jan/ }));

  await phone.tapButtons('Move');

  await expect(phone.getButton('Date: In 8 days · Wed 20 Jan')).toBeVisible();
});

test('a drag in the day view snaps to the quarter hour', async ({ page }) => {
  const block = getVisitBlock(page, 'Hot water replacement');

  await dragVisit(block, -HOUR_HEIGHT * 0.55);

  await expect(block).toHaveAccessibleName(/Tue 12 Jan, 9:30 am – 12:30 pm/);
});

test('a drag through several slots renders nothing', async ({ phone, page, server }) => {
  const getCommitCount = await installCommitCounter(page);
  // A fixed clock and no connection leave the drag as the only possible cause of a render.
  await page.clock.setFixedTime(server.dependencies.clock.now());
  await phone.reloadApp();
  await phone.openTab('Calendar');
  await phone.setOffline(true);
  await expect(phone.getText(/You're offline/)).toBeVisible();
  const { x, y } = await liftVisit(getVisitBlock(page, 'Hot water replacement'));
  await phone.waitUntilIdle();
  const priorCommitCount = await getCommitCount();

  await page.mouse.move(x, y - HOUR_HEIGHT, { steps: 8 });

  await expect(getDragBanner(page)).toHaveText('Tue 12 Jan, 9:00 am');
  expect(priorCommitCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(priorCommitCount);
});

test('Undo puts a dragged visit back', async ({ phone, page }) => {
  const block = getVisitBlock(page, 'Hot water replacement');
  await dragVisit(block, HOUR_HEIGHT);
  await expect(block).toHaveAccessibleName(/11:00 am – 2:00 pm/);

  await phone.tapButtons('Undo');

  await expect(block).toHaveAccessibleName(/10:00 am – 1:00 pm/);
});

test('a visit dragged offline reaches the server after reconnecting', async ({ phone, page }) => {
  const block = getVisitBlock(page, 'Hot water replacement');
  await phone.setOffline(true);
  await expect(phone.getText(/You're offline/)).toBeVisible();
  await dragVisit(block, -HOUR_HEIGHT);
  await expect(block).toHaveAccessibleName(/9:00 am – 12:00 pm/);

  await phone.setOffline(false);

  await expect.poll(() => listServerStarts(phone, 'Hot water replacement')).toEqual(['Tue 12 Jan, 9:00 am']);
});

test('holding a drag at the bottom edge scrolls to the end of the day', async ({ page }) => {
  const block = getVisitBlock(page, 'Hot water replacement');
  const { x } = await liftVisit(block);

  await page.mouse.move(x, 830, { steps: 8 });

  await expect(getDragBanner(page)).toHaveText('Tue 12 Jan, 11:45 pm');
  await expect(page.getByText('11 pm', { exact: true })).toBeInViewport();
});

test("a long press without a drag opens the visit's actions", async ({ phone, page }) => {
  await liftVisit(getVisitBlock(page, 'Hot water replacement'));

  await page.mouse.up();

  await expect(phone.getButton('Open job')).toBeVisible();
});

test('a done visit does not lift', async ({ page }) => {
  await hoverCenter(getVisitBlock(page, 'Blocked drain'));

  await page.mouse.down();
  await page.clock.runFor(1000);

  await expect(getDragBanner(page)).toBeHidden();
});

test("a rained-out day's unfinished visits move in 3 taps, and keep their times", async ({ phone }) => {
  await phone.tapButtons('Move day');
  await phone.chooseOption('Sat 16 Jan');
  await phone.tapButtons('Move to Sat 16 Jan');

  const titles = ['Blocked drain', 'Hot water replacement', 'Backflow test', 'Leaking tap'];
  await expect
    .poll(async () => (await Promise.all(titles.map((title) => listServerStarts(phone, title)))).flat())
    .toEqual(['Tue 12 Jan, 7:30 am', 'Sat 16 Jan, 10:00 am', 'Sat 16 Jan, 1:45 pm', 'Sat 16 Jan, 3:30 pm']);
});

test('tap budget: moving a day other than today takes 4 taps', async ({ phone }) => {
  await phone.chooseOption('Wednesday 13 January, 3 visits');
  await phone.tapButtons('Move day');
  await phone.chooseOption('Sat 16 Jan');
  await phone.tapButtons('Move to Sat 16 Jan');

  await expect(phone.getLabelled('Saturday 16 January, 3 visits')).toBeVisible();
});

test('the clients of a day moved offline are told later from Today', async ({ phone, server }) => {
  await phone.setOffline(true);
  await phone.tapButtons('Move day', 'Move to Wed 13 Jan');
  await phone.openTab('Today');
  await phone.setOffline(false);

  await phone.tapButtons('Tell 3 clients their new time');
  await phone.pickSheetRow('Send 3 messages');

  await expect.poll(() => server.inbox.messages).toHaveLength(3);
  await expect(phone.getText(/their new time$/)).toBeHidden();
});

test('one Undo puts a whole day back', async ({ phone }) => {
  await phone.tapButtons('Move day', 'Move to Wed 13 Jan');
  await expect(phone.getLabelled('Tuesday 12 January, 1 visit')).toBeVisible();

  await phone.tapButtons('Undo');

  await expect(phone.getLabelled('Tuesday 12 January, 4 visits')).toBeVisible();
});

test('tapping a visit opens its job', async ({ phone, page }) => {
  await phone.tapElement(getVisitBlock(page, 'Backflow test'));

  await expect(phone.getText('Key safe beside the bin room.')).toBeVisible();
});

test('the Move button moves a visit without dragging', async ({ phone, page }) => {
  await phone.tapButtons('Move Backflow test');
  await phone.tapElement(page.getByRole('button', { name: /^Start:/ }));
  await phone.chooseOption('3:00 pm');
  await expect(phone.getButton('Start: 3:00 pm')).toBeVisible();

  await phone.tapButtons('Move visit');

  await expect(getVisitBlock(page, 'Backflow test')).toHaveAccessibleName(/3:00 pm – 4:00 pm/);
});

test('tapping an empty slot starts a job at that time', async ({ phone, page }) => {
  await phone.tapButtons('Next day', 'Add a job, Wed 13 Jan, 10 am');
  await pickClient(phone, 'Tom Nguyen');

  await expect(page.getByRole('button', { name: /^Date:.*Wed 13 Jan/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Start.*: 10:00 am/ })).toBeVisible();
});

test('the day opens at its first visit', async ({ phone, page }) => {
  await phone.chooseOption('Thursday 14 January, 1 visit');

  await expect(getVisitBlock(page, 'Replace mixer')).toBeInViewport({ ratio: 1 });
});

test('swiping the grid left shows the next day', async ({ phone, page }) => {
  await swipeHorizontally(page, await hoverCenter(phone.getButton('Add a job, Tue 12 Jan, 9 am')), -150);

  await expect(phone.getText('Wed 13 Jan')).toBeVisible();
});

test('swiping the week strip right shows the previous week', async ({ phone, page }) => {
  await swipeHorizontally(page, await hoverCenter(phone.getLabelled('Tuesday 12 January, 4 visits')), 150);

  await expect(phone.getText('Tue 5 Jan')).toBeVisible();
});

test("Sunday's overnight visit also shows on Monday of the next week", async ({ phone, page }) => {
  await addDemoJobs(phone, [{ title: 'Night shutdown', day: 5, time: '22:00', minutes: 240 }]);

  await phone.chooseOption('Week');
  await phone.tapButtons('Next week');

  await expect(getVisitBlock(page, 'Night shutdown')).toHaveAccessibleName(/Mon 18 Jan, 10:00 pm – 2:00 am/);
});

test('the second day of an overnight visit shows its end time', async ({ phone, page }) => {
  await addDemoJobs(phone, [{ title: 'Night shutdown', day: 5, time: '22:00', minutes: 240 }]);

  await phone.chooseOption('Week');
  await phone.tapButtons('Next week');

  await expect(getVisitBlock(page, 'Night shutdown')).toContainText('Until 2:00 am');
});

test('dragging the second day of an overnight visit moves the whole visit', async ({ phone, page }) => {
  await addDemoJobs(phone, [{ title: 'Night shutdown', day: 0, time: '22:00', minutes: 240 }]);
  await phone.chooseOption('Wednesday 13 January, 4 visits');

  await dragVisit(getVisitBlock(page, 'Night shutdown'), HOUR_HEIGHT * 3);

  await expect.poll(() => listServerStarts(phone, 'Night shutdown')).toEqual(['Wed 13 Jan, 1:00 am']);
});

for (const view of ['Day', 'Week', 'Month']) {
  test(`the ${view} view has no accessibility violations`, async ({ phone, page }) => {
    await phone.chooseOption(view);
    await expect(page.getByRole('button', { name: /Backflow test/ }).last()).toBeVisible();

    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

    expect(violations).toEqual([]);
  });
}
