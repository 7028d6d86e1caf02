import { expect, test } from '../support/fixtures.ts';
import { moveSeriesWhileAddingExtras } from '../support/moved-series.ts';
import { ACID, addAcid, openWaivedAcid, setUpPoolRound } from '../support/pool-round.ts';
import { captureScreen } from './capture.ts';

test('extras on a visit of a round', async ({ phone, page }) => {
  await setUpPoolRound(phone);
  await captureScreen(page, 'round-today');
  await phone.tapButtons('Add extras');
  await captureScreen(page, 'extras-empty');
  await addAcid(phone);
  await phone.addItem({ description: 'Replacement cartridge for the spa filter, with new O-rings', price: '1249.50' });
  await captureScreen(page, 'extras');
  await phone.tapButtons('Save');
  await captureScreen(page, 'round-today-extras');
  await phone.tapButtons('More actions');
  await captureScreen(page, 'round-visit-actions');
  await phone.pickSheetRow('Complete');

  await phone.openTab('Money');
  await phone.tapButtons('Monthly billing', 'Send 1 invoice');
  await phone.confirmDialog('Send');
  await expect(phone.getText('1 of 1 sent')).toBeVisible();
  await phone.tapButtons('Done');
  await phone.openTab('Today');
  await phone.tapButtons('Done');
  await phone.pickSheetRow('Extras');
  await phone.tapButtons('Pool salt, 20 kg');
  await captureScreen(page, 'extras-invoiced');
});

test('an extra whose line was removed from its invoice', async ({ phone, page }) => {
  await setUpPoolRound(phone, { billing: 'per_visit' });
  await openWaivedAcid(phone);
  await captureScreen(page, 'extras-waived');
});

test('extras of a visit that another device has replaced', async ({ phone, page }) => {
  await moveSeriesWhileAddingExtras(phone);
  await captureScreen(page, 'extras-visit-replaced');
});

test('linking an extra to a receipt', async ({ phone, page }) => {
  await setUpPoolRound(phone);
  await phone.tapButtons('Add extras');
  await addAcid(phone);
  await phone.tapButtons('Complete visit');
  await phone.openTab('Clients');
  await phone.tapButtons('Ana Silva', 'Pool service', 'Add expense');
  await phone.fillFields({ Amount: '44', Supplier: 'Pool Supplies' });
  await phone.tapButtons('Save expense');
  await phone.getText('Expenses $40').click();
  await phone.tapButtons(ACID);
  await phone.pickSheetRow('Pool Supplies');
  await expect(phone.getText('Counted in the Pool Supplies receipt')).toBeVisible();
  await captureScreen(page, 'extras-receipt');
});

test('monthly billing with past visits that were not completed', async ({ phone, page }) => {
  await setUpPoolRound(phone, { pastWeekCount: 1 });
  await page.goto(`${phone.server.url}/billing`);
  await expect(phone.getButton('Complete all 2')).toBeVisible();
  await captureScreen(page, 'billing-unfinished');
});

test('telling clients of a skip and a cancellation', async ({ phone, page }) => {
  await setUpPoolRound(phone);
  await phone.openTab('Calendar');
  await phone.tapButtons('Move day');
  await captureScreen(page, 'round-move-day');
  await phone.tapButtons('Skip the day instead');
  await phone.openTab('Today');
  await expect(phone.getText('Needs you')).toBeVisible();
  await captureScreen(page, 'round-today-skipped');
  await phone.tapButtons("Tell 2 clients you're not coming");
  await captureScreen(page, 'tell-skipped-clients');
  await phone.pickSheetRow("Don't send");

  await phone.openTab('Clients');
  await phone.tapButtons('Ana Silva', 'Pool service');
  await captureScreen(page, 'round-job');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Cancel job');
  await phone.confirmDialog('Cancel job');
  await expect(phone.getText("Don't send")).toBeVisible();
  await captureScreen(page, 'tell-cancelled-client');
});
