import { moveVisits, setBookingStatuses, type Visit } from '@trade-service/domain';
import { insertVisit } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { listUnannouncedMoves } from './unannounced-visit-queries.ts';

const thursdayTimes = { startAt: '2027-01-13T23:00:00.000Z', endAt: '2027-01-14T00:00:00.000Z' };

async function insertMovedVisit(owner: TestOwner): Promise<Visit> {
  const visit = await owner.write(insertVisit);
  await owner.write((context) => moveVisits(context, { moves: [{ visit, ...thursdayTimes }] }));
  return visit;
}

async function listVisitIds(phone: TestPhone): Promise<string[]> {
  await phone.sync();
  const options = { today: '2027-01-12', timezone: 'Australia/Sydney' };
  return (await listUnannouncedMoves(phone.account.database.reader, options)).map(({ visit }) => visit.id);
}

test('of the unconfirmed visits, only a moved one is listed', async ({ owner, phone }) => {
  await owner.write(insertVisit);
  const movedVisit = await insertMovedVisit(owner);

  expect(await listVisitIds(phone)).toEqual([movedVisit.id]);
});

test('a moved visit that is marked as confirmed is not listed', async ({ owner, phone }) => {
  const { id: visitId } = await insertMovedVisit(owner);

  await owner.write((context) =>
    setBookingStatuses(context, { bookings: [{ visitId, startAt: thursdayTimes.startAt, bookingStatus: 'accepted' }] }),
  );

  expect(await listVisitIds(phone)).toEqual([]);
});
