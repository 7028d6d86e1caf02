import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { addMonths, getLocalDate } from '../time/local-time.ts';
import { listOccurrenceDates } from './expand-recurrence.ts';
import { regenerateVisits, SERIES_HORIZON_MONTHS } from './generate-visits.ts';
import { refreshJobStatus } from './job-status.ts';
import { assertJobOpen, getRecurrence, type Job } from './job.ts';
import { scheduleSchema, type Schedule } from './schedule.ts';
import { buildPlannedVisit } from './visit.ts';
import { buildTimeChanges, updateVisit } from './write-visit.ts';

export const scheduleJobInputSchema = z.object({ jobId: idSchema, schedule: scheduleSchema });

/** Sets when a job happens, and creates, moves or removes its visits to match. */
export async function scheduleJob(
  context: MutationContext,
  { jobId, schedule }: z.infer<typeof scheduleJobInputSchema>,
): Promise<void> {
  const job = await context.store.get('jobs', jobId);
  assertJobOpen(job);
  if (!hasOccurrences(schedule, context.business.timezone)) {
    throw new DomainError(
      'series_empty',
      `rrule ${schedule.rrule} has no date on or after startAt ${schedule.startAt}`,
    );
  }
  await context.store.update('jobs', jobId, schedule);

  if (schedule.scheduleType === 'oneoff') {
    await upsertOneOffVisit(context, job, schedule);
  } else {
    if (job.scheduleType === 'oneoff') await restoreChosenVisit(context, jobId, schedule);
    await regenerateVisits(context, { jobId, schedule, firstDate: getFirstEditableDate(context, job, schedule) });
  }
  await refreshJobStatus(context, jobId);
}

function hasOccurrences(schedule: Schedule, timezone: string): boolean {
  const recurrence = getRecurrence(schedule, timezone);
  return !recurrence || listOccurrenceDates(recurrence, { limit: 1 }).length > 0;
}

/** A job that has had several visits cannot go back to one, since no one of them is the visit to keep. */
export function canBeOneOff({ scheduleType, status }: Job): boolean {
  return scheduleType === 'oneoff' || status === 'draft';
}

// The id does not depend on the date, so the client's link survives a change of day.
export function getOneOffVisitId(jobId: string): string {
  return deriveId(jobId, 'visit');
}

/** Returns the `occurrenceDate` of a one-off visit at `startAt`, or null if a visit of an earlier schedule holds that date. */
export async function findOneOffDate(
  { store, business }: MutationContext,
  jobId: string,
  startAt: string,
): Promise<string | null> {
  const date = getLocalDate(startAt, business.timezone);
  const visits = await store.list('visits', 'jobId', jobId);
  return visits.some(({ id, occurrenceDate }) => occurrenceDate === date && id !== getOneOffVisitId(jobId))
    ? null
    : date;
}

async function upsertOneOffVisit(context: MutationContext, job: Job, schedule: Schedule): Promise<void> {
  if (!canBeOneOff(job)) throw new DomainError('job_has_visits', `Job ${job.id} has scheduleType ${job.scheduleType}`);
  const id = getOneOffVisitId(job.id);
  const visit = await context.store.find('visits', id);
  const occurrenceDate = await findOneOffDate(context, job.id, schedule.startAt);

  if (!visit)
    return context.store.insert('visits', buildPlannedVisit({ ...schedule, id, jobId: job.id, occurrenceDate }));
  if (visit.state === 'done') throw new DomainError('visit_finished', `Visit ${id} has state done`);
  await updateVisit(context, visit, {
    ...buildTimeChanges(visit, schedule),
    ...(visit.state === 'skipped' && { state: 'planned', startedAt: null }),
    occurrenceDate,
    isException: false,
  });
}

/** Restores a skipped one-off visit whose date the owner has chosen again. */
async function restoreChosenVisit(context: MutationContext, jobId: string, schedule: Schedule): Promise<void> {
  const visit = await context.store.find('visits', getOneOffVisitId(jobId));
  const chosenDates = [getLocalDate(schedule.startAt, context.business.timezone), ...schedule.dates];
  if (visit?.state === 'skipped' && chosenDates.some((date) => date === visit.occurrenceDate)) {
    await updateVisit(context, visit, { state: 'planned', startedAt: null, isException: false });
  }
}

/** A series keeps its past, except when it is new. The days of a multi-day job are all the owner's explicit choice. */
function getFirstEditableDate(context: MutationContext, job: Job, { scheduleType }: Schedule): string {
  if (scheduleType === 'multiday') return job.scheduleType === 'recurring' ? getMutationDate(context) : '';
  return addMonths(getMutationDate(context), job.status === 'draft' ? -SERIES_HORIZON_MONTHS : 0);
}
