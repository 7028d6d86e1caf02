import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { notifyOwner } from '../notifications/notify-owner.ts';
import { formatDayAndTime } from '../time/format-time.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { moveStart } from './move-time-range.ts';
import { moveVisit } from './move-visits.ts';
import type { TimeRange } from './schedule.ts';
import { isVisitUpcoming, type Visit } from './visit.ts';

/** A visit, with the times that the person answering or sending had in front of them. */
export interface BookingInput extends TimeRange {
  visitId: string;
}

/** Records the client's Accept from the public page. */
export async function acceptBooking(context: MutationContext, input: BookingInput): Promise<void> {
  const visit = await getOpenBooking(context, input);
  if (visit.bookingStatus === 'accepted') return;
  await context.store.update('visits', visit.id, { bookingStatus: 'accepted', requestedTime: null });

  const { title, clientName } = await getJobNames(context, visit);
  await notifyOwner(context, {
    kind: 'booking_accepted',
    title: `${clientName} confirmed`,
    body: `${title}, ${formatDayAndTime(visit.startAt, context.business.timezone)}`,
    targetTable: 'jobs',
    targetId: visit.jobId,
  });
}

/** Records the client's preferred time. The visit stays where it is until the owner acts. */
export async function requestReschedule(
  context: MutationContext,
  input: BookingInput & { requestedTime: string },
): Promise<void> {
  const { requestedTime } = input;
  const visit = await getOpenBooking(context, input);
  if (requestedTime <= context.createdAt) {
    throw new DomainError(
      'requested_time_past',
      `requestedTime is ${requestedTime}; expected after ${context.createdAt}`,
    );
  }
  if (visit.requestedTime === requestedTime) return;
  await context.store.update('visits', visit.id, { bookingStatus: 'reschedule_requested', requestedTime });

  const { title, clientName } = await getJobNames(context, visit);
  await notifyOwner(context, {
    kind: 'reschedule_requested',
    title: `${clientName} asked to reschedule`,
    body: `${title}. Prefers ${formatDayAndTime(requestedTime, context.business.timezone)}`,
    targetTable: 'jobs',
    targetId: visit.jobId,
  });
}

export const acceptRequestedTimeInputSchema = z.object({ visitId: idSchema, requestedTime: instantSchema });

/** Moves a visit to the time that the client asked for. It is confirmed, unless they have asked for another since. */
export async function acceptRequestedTime(
  context: MutationContext,
  { visitId, requestedTime }: z.infer<typeof acceptRequestedTimeInputSchema>,
): Promise<void> {
  const visit = await context.store.get('visits', visitId);
  if (visit.requestedTime !== requestedTime) {
    throw new DomainError('booking_changed', `requestedTime is ${requestedTime}; expected ${visit.requestedTime}`);
  }
  const times = moveStart(visit, requestedTime);
  await moveVisit(context, visit, times, { isException: true, bookingStatus: 'accepted', requestedTime: null });
}

export function isBookingOpen(visit: Visit, now: string): boolean {
  return isVisitUpcoming(visit) && visit.endAt > now;
}

/** Returns the visit if it is still to come, and at the given times. */
export async function getOpenBooking(
  { store, createdAt }: MutationContext,
  { visitId, startAt, endAt }: BookingInput,
): Promise<Visit> {
  const visit = await store.get('visits', visitId);
  if (!isBookingOpen(visit, createdAt)) {
    throw new DomainError('booking_closed', `Visit ${visitId} has state ${visit.state} and endAt ${visit.endAt}`);
  }
  if (visit.startAt !== startAt || visit.endAt !== endAt) {
    throw new DomainError(
      'booking_changed',
      `The times are ${startAt} to ${endAt}; expected ${visit.startAt} to ${visit.endAt}`,
    );
  }
  return visit;
}

async function getJobNames(
  { store }: MutationContext,
  { jobId }: Visit,
): Promise<{ title: string; clientName: string }> {
  const { title, clientId } = await store.get('jobs', jobId);
  return { title, clientName: (await store.get('clients', clientId)).name };
}
