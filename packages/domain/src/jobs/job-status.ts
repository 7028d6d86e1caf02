import { getMutationDate, type MutationContext } from '../mutations/mutation-context.ts';
import { addDays } from '../time/local-time.ts';
import { listOccurrenceDates } from './expand-recurrence.ts';
import { getLastOccurrenceDate } from './generate-visits.ts';
import { getRecurrence, type Job } from './job.ts';
import { isVisitMovable, type Visit } from './visit.ts';

/** Derives the status of a job that is not cancelled from its visits. */
export async function refreshJobStatus(context: MutationContext, jobId: string): Promise<void> {
  const job = await context.store.get('jobs', jobId);
  const status = deriveStatus(context, job, await context.store.list('visits', 'jobId', jobId));
  if (status !== job.status) await context.store.update('jobs', jobId, { status });
}

function deriveStatus(context: MutationContext, job: Job, visits: Visit[]): Job['status'] {
  if (visits.some(({ state }) => state === 'started')) return 'in_progress';
  const hasUnfinishedVisit = visits.some(isVisitMovable);
  const hasDoneVisit = visits.some(({ state }) => state === 'done');

  const recurrence = getRecurrence(job, context.business.timezone);
  if (recurrence) {
    if (hasUnfinishedVisit) return 'scheduled';
    const firstDate = addDays(getLastOccurrenceDate(visits, getMutationDate(context)), 1);
    return listOccurrenceDates(recurrence, { firstDate, limit: 1 }).length > 0 ? 'scheduled' : 'completed';
  }
  if (hasUnfinishedVisit) return hasDoneVisit ? 'in_progress' : 'scheduled';
  return hasDoneVisit ? 'completed' : 'draft';
}
