import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { updateJob } from '../jobs/update-job.ts';
import { limits } from '../limits.ts';
import { lineItemSchema } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';

export const addJobItemInputSchema = z.object({ jobId: idSchema, item: lineItemSchema });

/** Appends a line to whatever items the job has, so that lines added on two phones are both kept. */
export async function addJobItem(
  context: MutationContext,
  { jobId, item }: z.infer<typeof addJobItemInputSchema>,
): Promise<void> {
  const { items } = await context.store.get('jobs', jobId);
  if (items.length >= limits.lineCount) {
    throw new DomainError('too_many_items', `Job ${jobId} has ${items.length} items; expected fewer`);
  }
  await updateJob(context, { jobId, changes: { items: [...items, item] }, baseItemsHash: null });
}
