import type { PhoneDriver } from './phone-driver.ts';
import { addAcid, setUpPoolRound } from './pool-round.ts';

/** Completes Ana Silva's visit, records its payment, and then adds $19.69 of acid to it. Ends on Today. */
export async function addAcidAfterPayment(phone: PhoneDriver): Promise<void> {
  await setUpPoolRound(phone, { billing: 'per_visit' });
  await phone.tapButtons('Add extras', 'Complete visit');
  await phone.pickSheetRow('Paid in cash');
  await phone.tapButtons('Done');
  await phone.pickSheetRow('Add extras');
  await addAcid(phone);
  await phone.tapButtons('Close');
}
