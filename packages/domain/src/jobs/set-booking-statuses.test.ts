import { expect, test } from 'vitest';
import { createTestContext, insertVisit, type TestContext } from '../testing/index.ts';
import { requestReschedule } from './booking.ts';
import { moveVisits } from './move-visits.ts';
import { setBookingStatuses } from './set-booking-statuses.ts';
import type { Visit } from './visit.ts';

const thursday = { startAt: '2027-01-13T23:00:00.000Z', endAt: '2027-01-14T00:00:00.000Z' };

function confirmVisit(context: TestContext, { id, startAt }: Visit): Promise<void> {
  return setBookingStatuses(context, { bookings: [{ visitId: id, startAt, bookingStatus: 'accepted' }] });
}

test('the owner can confirm a visit for the client', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);

  await confirmVisit(context, visit);

  expect(await context.store.get('visits', visit.id)).toMatchObject({ bookingStatus: 'accepted' });
});

test('a visit that has moved since stays unconfirmed', async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await moveVisits(context, { moves: [{ visit, ...thursday }] });

  await confirmVisit(context, visit);

  expect(await context.store.get('visits', visit.id)).toMatchObject({ bookingStatus: 'unconfirmed' });
});

test("the client's reschedule request is kept", async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);
  await requestReschedule(context, { ...visit, visitId: visit.id, requestedTime: thursday.startAt });

  await confirmVisit(context, visit);

  expect(await context.store.get('visits', visit.id)).toMatchObject({ bookingStatus: 'reschedule_requested' });
});
