import { randomUUID } from 'node:crypto';
import { expect } from './fixtures.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { writeRecords } from './write-records.ts';
import {
  addMinutes,
  getFirstLocationId,
  getSavedItemFields,
  MINUTES_PER_DAY,
  runMutation,
  type Job,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildItem,
  buildMaterial,
  buildSeriesSchedule,
  TEST_TIMES,
} from '@trade-service/domain/testing';

export const ACID = 'Acid, per litre';

const chemicals = [
  buildMaterial({ description: ACID, unitPriceCents: 895, unitCostCents: 420 }),
  buildMaterial({ description: 'Pool salt, 20 kg', unitPriceCents: 1600, unitCostCents: 900 }),
  buildMaterial({ description: 'Stabiliser, per kg', unitPriceCents: 1450, unitCostCents: 700 }),
];

interface RoundOptions {
  billing?: Job['billing'];
  /** How many weeks ago the series began. Their past visits are not completed. */
  pastWeekCount?: number;
}

/** Signs in to a new business with three saved chemicals, and two weekly $60.00 pool services at 10 and 11 am today. */
export async function setUpPoolRound(
  phone: PhoneDriver,
  { billing = 'monthly', pastWeekCount = 0 }: RoundOptions = {},
): Promise<void> {
  await phone.setUpBusiness();
  await writeRecords(phone, async (context) => {
    for (const item of chemicals) {
      await runMutation(context, 'createSavedItem', {
        ...getSavedItemFields(item, 'exclusive'),
        savedItemId: randomUUID(),
      });
    }
    for (const [index, name] of ['Ana Silva', 'Ben Okafor'].entries()) {
      const { clientId, ...client } = buildClientInput({ name });
      await runMutation(context, 'createClient', { ...client, clientId });
      const items = [buildItem({ description: 'Pool service', unitPriceCents: 6000 })];
      const startAt = addMinutes(TEST_TIMES.startAt, index * 60 - pastWeekCount * 7 * MINUTES_PER_DAY);
      await runMutation(context, 'createJob', {
        ...buildContent(clientId, { title: 'Pool service', locationId: getFirstLocationId(clientId), items }),
        jobId: randomUUID(),
        billing,
        schedule: buildSeriesSchedule('FREQ=WEEKLY', { startAt, endAt: addMinutes(startAt, 60) }),
      });
    }
  });
  await expect(phone.getText('Also today')).toBeVisible();
}

/** Adds 2 litres of acid on the open Extras page, in 2 taps. */
export async function addAcid(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons(ACID, `One more ${ACID}`);
  await expect(phone.getText(/^2 × \$8\.95/)).toBeVisible();
}

/** Adds acid to a visit that is billed by itself, sends its invoice without that line, and opens the visit's Extras page. */
export async function openWaivedAcid(phone: PhoneDriver): Promise<void> {
  await phone.tapButtons('Add extras', ACID, 'Complete visit');
  await phone.pickSheetRow('Edit invoice first');
  await phone.tapButtons(`Tue 12 Jan: ${ACID}`, 'Remove item');
  await phone.sendDocument('Email');
  await expect(phone.getText('INV-0001 sent')).toBeVisible();
  await phone.tapButtons('Back', 'Done');
  await phone.pickSheetRow('Extras');
  await expect(phone.getText(/Not charged on INV-0001/)).toBeVisible();
}
