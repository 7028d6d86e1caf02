import type { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { refreshJobStatus } from './job-status.ts';
import { assertJobNotCancelled } from './job.ts';
import { timeRangeSchema } from './schedule.ts';
import { buildPlannedVisit } from './visit.ts';

export const addVisitInputSchema = timeRangeSchema.safeExtend({ visitId: idSchema, jobId: idSchema });

/** Adds a visit outside the job's schedule. A return visit reopens a completed job. */
export async function addVisit(
  context: MutationContext,
  { visitId, ...fields }: z.infer<typeof addVisitInputSchema>,
): Promise<void> {
  assertJobNotCancelled(await context.store.get('jobs', fields.jobId));
  await context.store.insert('visits', buildPlannedVisit({ ...fields, id: visitId, occurrenceDate: null }));
  await refreshJobStatus(context, fields.jobId);
}
