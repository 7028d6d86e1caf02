import { z } from 'zod';
import { assertItemsUnchanged, baseItemsHashSchema } from '../documents/content-hash.ts';
import { assertValidContent } from '../documents/document-content.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { jobFieldsSchema } from './job.ts';
import { updateVisit } from './write-visit.ts';

export const updateJobInputSchema = z.object({
  jobId: idSchema,
  changes: jobFieldsSchema.partial(),
  baseItemsHash: baseItemsHashSchema,
});

export async function updateJob(
  context: MutationContext,
  { jobId, changes, baseItemsHash }: z.infer<typeof updateJobInputSchema>,
): Promise<void> {
  const job = await context.store.get('jobs', jobId);
  if (changes.items) assertItemsUnchanged(job.items, baseItemsHash);
  await assertValidContent(context, { ...job, ...changes });
  await context.store.update('jobs', jobId, changes);
  if (changes.clientId !== undefined && changes.clientId !== job.clientId) await revokeClientLinks(context, jobId);
}

/** The previous client's booking and tracking links would show the new client's name and address. */
async function revokeClientLinks(context: MutationContext, jobId: string): Promise<void> {
  for (const visit of await context.store.list('visits', 'jobId', jobId)) {
    await updateVisit(context, visit, {
      publicToken: null,
      bookingStatus: 'unconfirmed',
      requestedTime: null,
      ...(visit.state === 'on_way' && { state: 'planned' }),
    });
  }
}
