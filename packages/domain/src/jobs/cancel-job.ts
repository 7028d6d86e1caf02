import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { cancelVisit } from './cancelled-visits.ts';
import { assertJobOpen } from './job.ts';
import { isVisitMovable } from './visit.ts';

export const cancelJobInputSchema = z.object({ jobId: idSchema });

/** Cancels a job and skips its unfinished visits. */
export async function cancelJob(
  context: MutationContext,
  { jobId }: z.infer<typeof cancelJobInputSchema>,
): Promise<void> {
  const { store } = context;
  const job = await store.get('jobs', jobId);
  if (job.status === 'cancelled') return;
  assertJobOpen(job);

  await store.update('jobs', jobId, { status: 'cancelled' });
  for (const visit of await store.list('visits', 'jobId', jobId)) {
    if (isVisitMovable(visit)) await cancelVisit(context, visit);
  }
}
