import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { refreshJobStatus } from './job-status.ts';
import { findOneOffDate, getOneOffVisitId } from './schedule-job.ts';
import { timeRangeSchema, type TimeRange } from './schedule.ts';
import { isVisitMovable, visitReferenceSchema, visitSchema, type Visit } from './visit.ts';
import { buildTimeChanges, getOrRecreateVisit, updateVisit } from './write-visit.ts';

export const MAX_MOVE_COUNT = 200;

export const moveVisitsInputSchema = z.object({
  moves: z.array(timeRangeSchema.safeExtend({ visit: visitReferenceSchema })).max(MAX_MOVE_COUNT),
});

/** Moves each visit by itself, leaving the rest of its series as it is. */
export async function moveVisits(
  context: MutationContext,
  { moves }: z.infer<typeof moveVisitsInputSchema>,
): Promise<void> {
  for (const { visit: reference, ...times } of moves) {
    await moveVisit(context, await getOrRecreateVisit(context, reference), times, { isException: true });
  }
}

const priorVisitSchema = visitReferenceSchema.extend(
  visitSchema.pick({ isException: true, bookingStatus: true, requestedTime: true }).shape,
);

export const undoVisitMovesInputSchema = z.object({ priorVisits: z.array(priorVisitSchema).max(MAX_MOVE_COUNT) });

/** Puts visits back as they were. The client's answer or request comes back too, unless they have since been told of the move. */
export async function undoVisitMoves(
  context: MutationContext,
  { priorVisits }: z.infer<typeof undoVisitMovesInputSchema>,
): Promise<void> {
  for (const prior of priorVisits) {
    const visit = await getOrRecreateVisit(context, prior);
    const { isException, bookingStatus, requestedTime } = prior;
    const shouldRestoreAnswer = visit.bookingStatus === 'unconfirmed' || visit.startAt === requestedTime;
    await moveVisit(context, visit, prior, {
      isException,
      ...(shouldRestoreAnswer && { bookingStatus, requestedTime }),
    });
  }
}

export async function moveVisit(
  context: MutationContext,
  visit: Visit,
  { startAt, endAt }: TimeRange,
  changes: Partial<Visit>,
): Promise<void> {
  if (!isVisitMovable(visit)) throw new DomainError('visit_finished', `Visit ${visit.id} has state ${visit.state}`);
  // A one-off job's schedule is its visit's time, so moving the visit reschedules the job.
  const job = await context.store.get('jobs', visit.jobId);
  if (job.scheduleType === 'oneoff' && visit.id === getOneOffVisitId(job.id)) {
    await context.store.update('jobs', job.id, { startAt, endAt });
    await context.store.update('visits', visit.id, { occurrenceDate: await findOneOffDate(context, job.id, startAt) });
  }
  await updateVisit(context, visit, { ...buildTimeChanges(visit, { startAt, endAt }), ...changes });
  await refreshJobStatus(context, job.id);
}
