import { expect, test } from './support/fixtures.ts';
import { setUpPoolRound } from './support/pool-round.ts';

test('a day with one visit names the first visit after it', async ({ phone }) => {
  await setUpPoolRound(phone);

  await phone.tapButtons('Ben Okafor');
  await phone.pickSheetRow('Skip this visit');

  await expect(phone.getText('Nothing else today')).toBeVisible();
  await expect(phone.getText('Your next visit is Tue 19 Jan, 10:00 am with Ana Silva.')).toBeVisible();
});
