import { z } from 'zod';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertJobOpen, scheduleSchema } from './job.ts';

export const scheduleJobInputSchema = z.object({ jobId: idSchema, schedule: scheduleSchema });

/** Sets the time of a one-off job, creating or moving its visit. */
export async function scheduleJob(
  { store }: MutationContext,
  { jobId, schedule }: z.infer<typeof scheduleJobInputSchema>,
): Promise<void> {
  const job = await store.get('jobs', jobId);
  assertJobOpen(job);
  await store.update('jobs', jobId, { ...schedule, status: job.status === 'draft' ? 'scheduled' : job.status });

  const visitId = getOneOffVisitId(jobId);
  if (await store.find('visits', visitId)) return store.update('visits', visitId, schedule);
  await store.insert('visits', {
    ...schedule,
    id: visitId,
    jobId,
    state: 'planned',
    startedAt: null,
    completedAt: null,
  });
}

export function getOneOffVisitId(jobId: string): string {
  return deriveId(jobId, 'visit');
}
