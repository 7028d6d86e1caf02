import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { addDays, getLocalDate, type DateOptions } from '../time/local-time.ts';
import { cancelVisit } from './cancelled-visits.ts';
import { listOccurrenceDates } from './expand-recurrence.ts';
import { insertMissingVisits, regenerateVisits } from './generate-visits.ts';
import { refreshJobStatus } from './job-status.ts';
import { getJobSchedule, getRecurrence, isJobOpen, type Job } from './job.ts';
import { formatRecurrenceRule, parseRecurrenceRule } from './recurrence-rule.ts';
import { isVisitUpcoming, type Visit } from './visit.ts';

export const seriesInputSchema = z.object({ jobId: idSchema });
type SeriesInput = z.infer<typeof seriesInputSchema>;

/** Adds the visits that have come within 12 months. The server runs it daily. */
export async function extendSeries(context: MutationContext, { jobId }: SeriesInput): Promise<void> {
  const job = await context.store.get('jobs', jobId);
  const schedule = getJobSchedule(job);
  if (schedule?.scheduleType !== 'recurring' || !isJobOpen(job)) return;
  const visits = await context.store.list('visits', 'jobId', jobId);
  await insertMissingVisits(context, { jobId, schedule, firstDate: getMutationDate(context) }, visits);
}

/**
 * Ends a series after today. Later visits are removed, or skipped if they had been moved or added. The first is always
 * skipped, because the message to the client, its reminder and its delivery belong to a visit.
 */
export async function endSeries(context: MutationContext, { jobId }: SeriesInput): Promise<void> {
  const { store, business } = context;
  const today = getMutationDate(context);
  const job = await store.get('jobs', jobId);
  const schedule = getJobSchedule(job);
  const recurrence = getRecurrence(job, business.timezone);
  if (!schedule || !recurrence || !isJobOpen(job)) return;

  const dateOptions = { today, timezone: business.timezone };
  const [firstLaterVisit] = selectLaterVisits(await store.list('visits', 'jobId', jobId), dateOptions);
  if (firstLaterVisit) await cancelVisit(context, firstLaterVisit);

  if (listOccurrenceDates(recurrence, { firstDate: addDays(today, 1), limit: 1 }).length > 0) {
    const rrule = formatRecurrenceRule({ ...parseRecurrenceRule(recurrence.rrule), count: null, until: today });
    await store.update('jobs', jobId, { rrule });
    await regenerateVisits(context, { jobId, schedule: { ...schedule, rrule }, firstDate: addDays(today, 1) });
  }
  for (const visit of selectLaterVisits(await store.list('visits', 'jobId', jobId), dateOptions)) {
    await cancelVisit(context, visit);
  }
  await refreshJobStatus(context, jobId);
}

/** Returns the visits that ending their series today would cancel, in time order. */
export function selectLaterVisits(visits: Visit[], { today, timezone }: DateOptions): Visit[] {
  const laterVisits = visits.filter((visit) => isVisitUpcoming(visit) && getLocalDate(visit.startAt, timezone) > today);
  return sortBy(laterVisits, ['startAt', 'id']);
}

/** Returns true if the job's series has no date after today, and its last date is before the visit. */
export function isAfterSeriesEnd(
  { job, visit }: { job: Job; visit: Visit },
  { today, timezone }: DateOptions,
): boolean {
  const recurrence = getRecurrence(job, timezone);
  if (!recurrence) return false;
  const visitDate = getLocalDate(visit.startAt, timezone);
  const firstDate = visitDate > today ? addDays(today, 1) : visitDate;
  return listOccurrenceDates(recurrence, { firstDate, limit: 1 }).length === 0;
}
