import { endPoolSeries } from './support/end-series.ts';
import { expect, test } from './support/fixtures.ts';
import { setUpPoolRound } from './support/pool-round.ts';

test.beforeEach(({ phone }) => setUpPoolRound(phone));

test('ending a series offers to tell the client', async ({ phone, server }) => {
  await endPoolSeries(phone);

  await expect(phone.getText('Tell Ana Silva their visits are ending')).toBeVisible();
  await phone.pickSheetRow('Email');

  await expect.poll(() => server.inbox.messages[0]?.subject).toContain('Your regular visits are ending');
});

test('a series ended offline stays under Needs you until its client is told', async ({ phone, page }) => {
  await phone.setOffline(true);
  await endPoolSeries(phone);
  await expect(phone.getText("Don't send")).toBeVisible();
  await page.keyboard.press('Escape');
  await phone.setOffline(false);

  await phone.openApp();
  await phone.tapButtons("Tell 1 client you're not coming");

  await expect(phone.getText('Tell Ana Silva their visits are ending')).toBeVisible();
});

test('ending a series that has no later visit offers no message', async ({ phone }) => {
  await endPoolSeries(phone);
  await phone.pickSheetRow("Don't send");

  await phone.tapButtons('More');
  await phone.pickSheetRow('End series');
  await phone.confirmDialog('End series');
  await phone.tapButtons('More');

  await expect(phone.getText('Cancel job')).toBeVisible();
  await expect(phone.getText("Don't send")).toBeHidden();
});
