import { getLocalDate, isVisitMovable, type Visit } from '@trade-service/domain';
import { partition } from 'es-toolkit/array';

interface DateOptions {
  today: string;
  timezone: string;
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
    unfinishedVisits.find(({ startAt }) => getLocalDate(startAt, timezone) >= today) ??
    unfinishedVisits.at(-1)
  );
}
