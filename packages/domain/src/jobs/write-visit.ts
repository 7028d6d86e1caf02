import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertJobNotCancelled } from './job.ts';
import type { TimeRange } from './schedule.ts';
import { buildPlannedVisit, type Visit, type VisitReference } from './visit.ts';

/** Returns the visit, recreating it as an exception if a schedule edit removed it. Refuses a cancelled job's. */
export async function getOrRecreateVisit({ store }: MutationContext, reference: VisitReference): Promise<Visit> {
  const storedVisit = await store.find('visits', reference.id);
  assertJobNotCancelled(await store.get('jobs', (storedVisit ?? reference).jobId));
  if (storedVisit) return storedVisit;

  const siblings = await store.list('visits', 'jobId', reference.jobId);
  const isDateTaken = siblings.some(({ occurrenceDate }) => occurrenceDate === reference.occurrenceDate);
  const visit = {
    ...buildPlannedVisit(reference),
    occurrenceDate: isDateTaken ? null : reference.occurrenceDate,
    isException: true,
  };
  await store.insert('visits', visit);
  return visit;
}

/** Updates a visit. If that ends the trip to it, the server erases the shared position. */
export async function updateVisit(
  { store, server }: MutationContext,
  visit: Visit,
  changes: Partial<Visit>,
): Promise<void> {
  await store.update('visits', visit.id, changes);
  if (visit.state === 'on_way' && changes.state !== undefined) await server?.enqueueTask({ name: 'endTracking' });
}

/** Returns the changes that put a visit at another time: the client has agreed to none, and nobody is on the way yet. */
export function buildTimeChanges(visit: Visit, { startAt, endAt }: TimeRange): Partial<Visit> {
  if (visit.startAt === startAt && visit.endAt === endAt) return {};
  return {
    startAt,
    endAt,
    bookingStatus: 'unconfirmed',
    requestedTime: null,
    ...(visit.state === 'on_way' && { state: 'planned' }),
  };
}
