import { randomUUID } from 'node:crypto';
import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import { findDemoJob } from '../support/calendar-records.ts';
import { endPoolSeries } from '../support/end-series.ts';
import { expect, test } from '../support/fixtures.ts';
import { setUpPoolRound } from '../support/pool-round.ts';
import { writeRecords } from '../support/write-records.ts';
import { captureLargeText, captureScreen } from './capture.ts';
import { buildBlankEntry, type Delivery, type MutationContext } from '@trade-service/domain';
import {
  buildFormField,
  buildSeriesSchedule,
  insertIssuedInvoice,
  insertJob,
  insertJobWithForm,
  insertVisit,
} from '@trade-service/domain/testing';

function insertFailedDelivery(
  { store, createdAt }: MutationContext,
  fields: Pick<Delivery, 'documentTable' | 'documentId' | 'purpose'>,
): Promise<void> {
  const failure = { channel: 'email', status: 'failed', failureCode: 'delivery_failed' } as const;
  return store.insert('deliveries', { ...fields, ...failure, id: randomUUID(), recipient: 'a@example.com', createdAt });
}

async function insertProblems(context: MutationContext): Promise<void> {
  const { store, business } = context;
  const visit = await insertVisit(context, { startAt: '2027-01-14T23:00:00.000Z', endAt: '2027-01-15T00:00:00.000Z' });
  await insertFailedDelivery(context, { documentTable: 'visits', documentId: visit.id, purpose: 'booking' });

  const entry = buildBlankEntry(await insertJobWithForm(context, [buildFormField('text')], 'Inspection report'));
  await store.insert('formEntries', entry);
  await insertFailedDelivery(context, { documentTable: 'formEntries', documentId: entry.id, purpose: 'document' });

  const pastTimes = { startAt: '2027-01-04T23:00:00.000Z', endAt: '2027-01-05T00:00:00.000Z' };
  await insertVisit(context, pastTimes);
  await insertJob(context, buildSeriesSchedule('FREQ=DAILY;COUNT=4', pastTimes));
  await store.update('businesses', business.id, { cardPaymentStatus: 'onboarding' });
}

test('the problems under Needs you', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  const { businessId } = await findDemoJob(phone, 'Backflow test');
  await writeBusiness(server.dependencies, businessId, insertProblems);
  await expect(phone.getText('Report not sent')).toBeVisible();

  await phone.getText('Report not sent').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'today-failed-messages');
  await phone.getText('Stripe needs more details').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-unfinished-work');
  await phone.tapButtons('Confirmation not sent');
  await captureScreen(page, 'today-confirmation-retry');
});

test("completing a round's past visits together", async ({ phone, page }) => {
  await setUpPoolRound(phone, { billing: 'per_visit', pastWeekCount: 2 });
  await phone.getButton('4 visits not completed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-unfinished-visits');
  await phone.tapButtons('4 visits not completed');
  await page.getByRole('checkbox').last().click();
  await captureLargeText(page, 'unfinished-visits');
  await captureScreen(page, 'unfinished-visits');
  await page.getByRole('checkbox').last().click();
  await phone.tapButtons('Complete 4 visits');
  await phone.getButton('Invoice Ben Okafor').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-visits-completed');
});

test('telling a client that their series has ended', async ({ phone, page }) => {
  await setUpPoolRound(phone);
  await endPoolSeries(phone);
  await expect(phone.getText("Don't send")).toBeVisible();
  await captureScreen(page, 'tell-ended-series-client');
  await phone.pickSheetRow("Don't send");
  await captureScreen(page, 'round-job-ended');
});

test('Getting started for a business that does not quote', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await writeRecords(phone, (context) => insertIssuedInvoice(context));
  await expect(phone.getText('2 steps to go')).toBeVisible();
  await captureScreen(page, 'getting-started-without-quotes');
});
