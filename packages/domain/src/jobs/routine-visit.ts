import type { JobVisit } from './visit-billing.ts';

/** Returns true for a series' visit at its usual time that the client was not asked to confirm. */
export function isRoutineVisit({ job, visit }: JobVisit): boolean {
  const isAtUsualTime = visit.occurrenceDate !== null && !visit.isException;
  return job.scheduleType === 'recurring' && isAtUsualTime && visit.bookingStatus === 'unconfirmed';
}
