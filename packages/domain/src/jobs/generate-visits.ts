import { deriveId } from '../fields/id.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import {
  addMinutes,
  addMonths,
  countMinutesBetween,
  getLocalDate,
  getLocalTime,
  toInstant,
} from '../time/local-time.ts';
import { listOccurrenceDates } from './expand-recurrence.ts';
import { getRecurrence } from './job.ts';
import { removeVisits } from './remove-visits.ts';
import type { Schedule, TimeRange } from './schedule.ts';
import { buildPlannedVisit, type Visit } from './visit.ts';
import { buildTimeChanges, updateVisit } from './write-visit.ts';

export const SERIES_HORIZON_MONTHS = 12;

interface GenerationOptions {
  jobId: string;
  schedule: Schedule;
  /** Visits and dates before this one are left as they are. */
  firstDate: string;
}

/** Makes a multi-day or recurring job's visits match its schedule, keeping each that the owner has acted on. */
export async function regenerateVisits(context: MutationContext, options: GenerationOptions): Promise<void> {
  const visits = await context.store.list('visits', 'jobId', options.jobId);
  const dates = new Set(listScheduledDates(context, options, visits));
  const getTimes = createTimeResolver(options.schedule, context.business.timezone);
  const removedVisits: Visit[] = [];

  for (const visit of visits) {
    const { occurrenceDate, state, isException, invoiceId } = visit;
    if (occurrenceDate === null || occurrenceDate < options.firstDate) continue;
    // A multi-day job is invoiced as a whole, so its days can still change.
    const isBilledByItself = invoiceId !== null && options.schedule.scheduleType === 'recurring';
    if (state !== 'planned' || isException || isBilledByItself) continue;

    if (!dates.has(occurrenceDate)) {
      removedVisits.push(visit);
      continue;
    }
    const changes = buildTimeChanges(visit, getTimes(occurrenceDate));
    if (Object.keys(changes).length > 0) await updateVisit(context, visit, changes);
  }
  await insertMissingVisits(context, options, visits);
  await removeVisits(context, options.jobId, removedVisits);
}

/**
 * Inserts a visit for each scheduled date that has none. A moved or skipped visit still holds its date, and a visit
 * whose date has left the schedule holds the date that it was moved to.
 */
export async function insertMissingVisits(
  context: MutationContext,
  options: GenerationOptions,
  visits: Visit[],
): Promise<void> {
  const { jobId, schedule } = options;
  const scheduledDates = new Set(listScheduledDates(context, options, visits));
  const filledDates = new Set(visits.map(({ occurrenceDate }) => occurrenceDate));
  for (const { occurrenceDate, isException, state, startAt } of visits) {
    const hasLeftSchedule = occurrenceDate !== null && !scheduledDates.has(occurrenceDate);
    if (hasLeftSchedule && isException && state !== 'skipped') {
      filledDates.add(getLocalDate(startAt, context.business.timezone));
    }
  }
  const usedIds = new Set(visits.map(({ id }) => id));
  const getTimes = createTimeResolver(schedule, context.business.timezone);

  for (const occurrenceDate of scheduledDates) {
    if (filledDates.has(occurrenceDate)) continue;
    const id = getOccurrenceVisitId(jobId, occurrenceDate);
    if (!usedIds.has(id))
      await context.store.insert(
        'visits',
        buildPlannedVisit({ id, jobId, occurrenceDate, ...getTimes(occurrenceDate) }),
      );
  }
}

export function getOccurrenceVisitId(jobId: string, occurrenceDate: string): string {
  return deriveId(jobId, occurrenceDate);
}

export function getLastOccurrenceDate(visits: Visit[], minimumDate: string): string {
  return visits.reduce(
    (last, { occurrenceDate }) => (occurrenceDate !== null && occurrenceDate > last ? occurrenceDate : last),
    minimumDate,
  );
}

function listScheduledDates(
  context: MutationContext,
  { schedule, firstDate }: GenerationOptions,
  visits: Visit[],
): string[] {
  const recurrence = getRecurrence(schedule, context.business.timezone);
  if (!recurrence) return [...new Set(schedule.dates)];
  // An edit made days ago offline must not remove the visits that the server has added since.
  const lastDate = getLastOccurrenceDate(visits, addMonths(getMutationDate(context), SERIES_HORIZON_MONTHS));
  return listOccurrenceDates(recurrence, { firstDate, lastDate });
}

function createTimeResolver(schedule: Schedule, timezone: string): (date: string) => TimeRange {
  const time = getLocalTime(schedule.startAt, timezone);
  const durationMinutes = countMinutesBetween(schedule.startAt, schedule.endAt);
  return (date) => {
    const startAt = toInstant(date, time, timezone);
    return { startAt, endAt: addMinutes(startAt, durationMinutes) };
  };
}
