import { endPoolSeries } from './support/end-series.ts';
import { expect, test } from './support/fixtures.ts';
import { addAcidAfterPayment } from './support/late-extras.ts';

test.beforeEach(({ phone }) => addAcidAfterPayment(phone));

test('Today opens an invoice for extras that were added after payment', async ({ phone }) => {
  await phone.tapButtons('Invoice Ana Silva for extras');

  await expect(phone.getText(/^Tue 12 Jan: Acid/)).toBeVisible();
});

test('an ended series offers an invoice for its unbilled extras', async ({ phone }) => {
  await endPoolSeries(phone);
  await phone.pickSheetRow("Don't send");

  await phone.tapButtons('Create invoice');

  await expect(phone.getText(/^Tue 12 Jan: Acid/)).toBeVisible();
});
