import { expect } from './fixtures.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Ends Ana Silva's series of the pool round. */
export async function endPoolSeries(phone: PhoneDriver): Promise<void> {
  await phone.openTab('Clients');
  await phone.tapButtons('Ana Silva', 'Pool service');
  await expect(phone.getText(/^Billed (monthly|each visit)$/)).toBeVisible();
  await phone.tapButtons('More');
  await phone.pickSheetRow('End series');
  await phone.confirmDialog('End series');
}
