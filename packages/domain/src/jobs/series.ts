import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { addDays, getLocalDate } from '../time/local-time.ts';
import { listOccurrenceDates } from './expand-recurrence.ts';
import { insertMissingVisits, regenerateVisits } from './generate-visits.ts';
import { refreshJobStatus } from './job-status.ts';
import { getJobSchedule, getRecurrence, isJobOpen } from './job.ts';
import { formatRecurrenceRule, parseRecurrenceRule } from './recurrence-rule.ts';
import { isVisitUpcoming } from './visit.ts';
import { updateVisit } from './write-visit.ts';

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

/** Ends a series after today. Later visits are removed, or skipped if they had been moved or added. */
export async function endSeries(context: MutationContext, { jobId }: SeriesInput): Promise<void> {
  const { store, business } = context;
  const today = getMutationDate(context);
  const job = await store.get('jobs', jobId);
  const schedule = getJobSchedule(job);
  const recurrence = getRecurrence(job, business.timezone);
  if (!schedule || !recurrence || !isJobOpen(job)) return;

  if (listOccurrenceDates(recurrence, { firstDate: addDays(today, 1), limit: 1 }).length > 0) {
    const rrule = formatRecurrenceRule({ ...parseRecurrenceRule(recurrence.rrule), count: null, until: today });
    await store.update('jobs', jobId, { rrule });
    await regenerateVisits(context, { jobId, schedule: { ...schedule, rrule }, firstDate: addDays(today, 1) });
  }
  for (const visit of await store.list('visits', 'jobId', jobId)) {
    const isLater = getLocalDate(visit.startAt, business.timezone) > today;
    if (isLater && isVisitUpcoming(visit)) await updateVisit(context, visit, { state: 'skipped' });
  }
  await refreshJobStatus(context, jobId);
}
