import { expect, test } from './support/fixtures.ts';
import { addAcidAfterPayment } from './support/late-extras.ts';

test.beforeEach(({ phone }) => addAcidAfterPayment(phone));

test('Today opens an invoice for extras that were added after payment', async ({ phone }) => {
  await phone.tapButtons('Invoice Ana Silva for extras');

  await expect(phone.getText(/^Tue 12 Jan: Acid/)).toBeVisible();
});

test('an ended series offers an invoice for its unbilled extras', async ({ phone }) => {
  await phone.openTab('Clients');
  await phone.tapButtons('Ana Silva', 'Pool service');
  await expect(phone.getText('Billed each visit')).toBeVisible();
  await phone.tapButtons('More');
  await phone.pickSheetRow('End series');
  await phone.confirmDialog('End series');

  await phone.tapButtons('Create invoice');

  await expect(phone.getText(/^Tue 12 Jan: Acid/)).toBeVisible();
});
