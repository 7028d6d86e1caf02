import { differenceBy, groupBy, sortBy } from 'es-toolkit/array';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { countDaysBetween, getLocalDate, getWeekStart } from '../time/local-time.ts';
import { parseRecurrenceRule, type RecurrenceRule } from './recurrence-rule.ts';
import { isVisitUpcoming, type Visit, type VisitReference } from './visit.ts';

/**
 * Deletes the visits that have left a job's schedule. One that has extra items passes them to its replacement, and is kept
 * if it has none.
 */
export async function removeVisits(context: MutationContext, jobId: string, removedVisits: Visit[]): Promise<void> {
  const { store } = context;
  const remainingVisits = differenceBy(await store.list('visits', 'jobId', jobId), removedVisits, ({ id }) => id);
  const extraItemsByVisit = groupBy(await store.list('extraItems', 'jobId', jobId), ({ visitId }) => visitId);

  for (const visit of removedVisits) {
    const extraItems = extraItemsByVisit[visit.id];
    if (extraItems) {
      const replacement = await findReplacementVisit(context, visit, remainingVisits);
      if (!replacement) continue;
      for (const { id } of extraItems) await store.update('extraItems', id, { visitId: replacement.id });
    }
    await store.delete('visits', visit.id);
  }
}

/**
 * Returns the nearest scheduled, upcoming and unbilled visit in the week of `removedVisit`, or in its month if the series is
 * monthly or yearly. A visit of today or earlier has no replacement, because its extra items may have been supplied, and
 * neither has one after the series' end.
 */
export async function findReplacementVisit(
  context: MutationContext,
  removedVisit: VisitReference,
  candidates: Visit[],
): Promise<Visit | null> {
  const getDate = ({ startAt }: VisitReference): string => getLocalDate(startAt, context.business.timezone);
  const today = getMutationDate(context);
  const removedDate = getDate(removedVisit);
  if (removedDate <= today) return null;

  const { rrule } = await context.store.get('jobs', removedVisit.jobId);
  const rule = rrule === null ? null : parseRecurrenceRule(rrule);
  if (rule?.until && rule.until < removedDate) return null;

  const periodVisits = candidates
    .filter((visit) => visit.occurrenceDate !== null && visit.invoiceId === null && isVisitUpcoming(visit))
    .filter((visit) => getDate(visit) >= today && isSamePeriod(getDate(visit), removedDate, rule));
  const countDaysApart = (visit: Visit): number => Math.abs(countDaysBetween(removedDate, getDate(visit)));
  return sortBy(periodVisits, [countDaysApart, 'startAt', 'id'])[0] ?? null;
}

function isSamePeriod(date: string, otherDate: string, rule: RecurrenceRule | null): boolean {
  if (rule?.frequency === 'MONTHLY' || rule?.frequency === 'YEARLY') return date.slice(0, 7) === otherDate.slice(0, 7);
  return getWeekStart(date) === getWeekStart(otherDate);
}
