import { expect, test } from './support/fixtures.ts';
import { addAcid, setUpPoolRound } from './support/pool-round.ts';

test.beforeEach(async ({ phone }) => {
  await setUpPoolRound(phone, { billing: 'per_visit' });
  await phone.tapButtons('Add extras');
  await addAcid(phone);
  await phone.tapButtons('Save', 'Pool service', 'Edit');
  await expect(phone.getText('Edit job')).toBeVisible();
});

test("the price page's total includes the extras of a job that used to be a series", async ({ phone, page }) => {
  await phone.chooseOption('Multi-day');
  await phone.tapElement(page.getByRole('checkbox', { name: 'Wednesday 13 January' }));
  await phone.tapButtons('Save job');
  await expect(phone.getText('Edit job')).toBeHidden();
  await expect(phone.getText('Billed each visit')).toBeHidden();
  await phone.tapButtons('Start visit', 'Complete visit');
  await phone.pickSheetRow('Add extras');

  await phone.fillFields({ 'Other charges ex GST': '10' });

  await expect(phone.getText('$96.69')).toBeVisible();
  await phone.tapButtons('Paid in cash');
  await expect(phone.getText('$96.69 cash recorded')).toBeVisible();
});

test('the billing sheet says when a visit has extras and no usual price', async ({ phone }) => {
  await phone.tapButtons('1 × $60.00', 'Remove item', 'Save job', 'Complete');

  await expect(phone.getText('Done. $19.69 to bill')).toBeVisible();
  await expect(phone.getText(/That's the extras only/)).toBeVisible();
});
