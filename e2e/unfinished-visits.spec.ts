import { expect, test } from './support/fixtures.ts';
import { setUpPoolRound } from './support/pool-round.ts';

test("a round's past visits are completed from Today in 2 taps, offline", async ({ phone }) => {
  await setUpPoolRound(phone, { pastWeekCount: 2 });
  await phone.setOffline(true);

  await phone.tapButtons('4 visits not completed', 'Complete 4 visits');

  await expect(phone.getText('Send monthly invoices')).toBeVisible();
  await expect(phone.getText('4 visits not completed')).toBeHidden();
});

test('completed visits that are billed by themselves wait to be invoiced', async ({ phone }) => {
  await setUpPoolRound(phone, { billing: 'per_visit', pastWeekCount: 1 });

  await phone.tapButtons('2 visits not completed', 'Complete 2 visits');

  await expect(phone.getButton('Invoice Ana Silva')).toBeVisible();
  await expect(phone.getButton('Invoice Ben Okafor')).toBeVisible();
});

test('an unticked visit is not completed', async ({ phone, page }) => {
  await setUpPoolRound(phone, { pastWeekCount: 1 });
  await phone.tapButtons('2 visits not completed');

  await phone.tapElement(page.getByRole('checkbox', { name: 'Ben Okafor' }));
  await phone.tapButtons('Complete 1 visit');

  await expect(page.getByRole('checkbox')).toHaveText([/Ben Okafor/]);
});

test("a visit can be skipped from its row's actions", async ({ phone, page }) => {
  await setUpPoolRound(phone, { pastWeekCount: 1 });

  await phone.tapButtons('2 visits not completed', 'More actions for Ben Okafor');
  await phone.pickSheetRow('Skip this visit');

  await expect(page.getByRole('checkbox')).toHaveText([/Ana Silva/]);
});

test('Undo reopens the visits that were completed together', async ({ phone }) => {
  await setUpPoolRound(phone, { billing: 'per_visit', pastWeekCount: 1 });
  await phone.tapButtons('2 visits not completed', 'Complete 2 visits');
  await expect(phone.getButton('Invoice Ben Okafor')).toBeVisible();

  await phone.tapButtons('Undo');

  await expect(phone.getButton('2 visits not completed')).toBeVisible();
});
