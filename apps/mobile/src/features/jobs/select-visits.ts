import { getLocalDate, isVisitMovable, type DateOptions, type Visit } from '@trade-service/domain';
import { partition } from 'es-toolkit/array';

/** Returns true if work on the visit has started, or its date has come. */
export function isVisitDue({ state, startAt }: Visit, { today, timezone }: DateOptions): boolean {
  return state === 'started' || getLocalDate(startAt, timezone) <= today;
}

/** Returns true if the visit is today or later, so that its client may still be expecting it. */
export function isVisitExpected({ startAt }: Visit, { today, timezone }: DateOptions): boolean {
  return getLocalDate(startAt, timezone) >= today;
}

/** Splits the unfinished of `visits` into those that start by the end of today and those that start later. */
export function splitUnfinishedVisits(
  visits: Visit[],
  { today, timezone }: DateOptions,
): { dueVisits: Visit[]; laterVisits: Visit[] } {
  const [dueVisits, laterVisits] = partition(
    visits.filter(isVisitMovable),
    ({ startAt }) => getLocalDate(startAt, timezone) <= today,
  );
  return { dueVisits, laterVisits };
}

/**
 * Returns the unfinished visit that a job's buttons act on: that of `visitId`, or else the started one, today's, the
 * next, or the latest overdue. `visits` is in time order.
 */
export function selectCurrentVisit(
  visits: Visit[],
  { visitId, today, timezone }: DateOptions & { visitId?: string },
): Visit | undefined {
  const unfinishedVisits = visits.filter(isVisitMovable);
  return (
    unfinishedVisits.find(({ id }) => id === visitId) ??
    unfinishedVisits.findLast(({ state }) => state === 'started') ??
    unfinishedVisits.find((visit) => isVisitExpected(visit, { today, timezone })) ??
    unfinishedVisits.at(-1)
  );
}
