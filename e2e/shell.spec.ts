import { crashScreen } from './support/crash-screen.ts';
import { expect, test } from './support/fixtures.ts';

test('a deep link opens its screen, and Back leads to Today', async ({ phone, page, server }) => {
  await phone.signInToDemo();

  await page.goto(`${server.url}/settings/integrations`);
  await expect(phone.getText('Card payments')).toBeVisible();
  await phone.tapButtons('Back');

  await expect(phone.getText('Also today')).toBeVisible();
});

test('Work keeps its section while another tab is open', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.openTab('Work');
  await phone.chooseOption('Jobs');

  await phone.openTab('Clients');
  await phone.openTab('Work');

  await expect(phone.getButton('Backflow test')).toBeVisible();
});

test('after a screen throws, Start again returns to Today', async ({ phone }) => {
  await crashScreen(phone);

  await phone.tapButtons('Start again');

  await expect(phone.getText('Also today')).toBeVisible();
});

test("a record's title moves to the header when its heading scrolls away", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openJob('Hot water replacement');
  await expect(phone.getButton('Add form')).toBeVisible();
  const titles = page.getByText('Hot water replacement', { exact: true }).filter({ visible: true });
  await expect(titles).toHaveCount(1);

  await phone.getButton('Add material').scrollIntoViewIfNeeded();

  await expect(titles).toHaveCount(2);
  await expect(titles.first()).toBeInViewport();
});
