import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { MAX_MOVE_COUNT } from './move-visits.ts';
import { isVisitUpcoming, visitSchema } from './visit.ts';

const bookingSchema = z.object({
  visitId: idSchema,
  /** The start that the owner saw. */
  startAt: instantSchema,
  bookingStatus: visitSchema.shape.bookingStatus.exclude(['reschedule_requested']),
});

export const setBookingStatusesInputSchema = z.object({ bookings: z.array(bookingSchema).max(MAX_MOVE_COUNT) });

/**
 * Records that the owner agreed times with clients outside the app, or undoes that.
 * A visit that has since been removed, started, moved or given a `requestedTime` is not changed.
 */
export async function setBookingStatuses(
  { store }: MutationContext,
  { bookings }: z.infer<typeof setBookingStatusesInputSchema>,
): Promise<void> {
  for (const { visitId, startAt, bookingStatus } of bookings) {
    const visit = await store.find('visits', visitId);
    const isUnchanged = visit?.startAt === startAt && isVisitUpcoming(visit) && visit.requestedTime === null;
    if (isUnchanged) await store.update('visits', visitId, { bookingStatus });
  }
}
