import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const deleteJobPhotoInputSchema = z.object({ jobPhotoId: idSchema });
export const createJobPhotoInputSchema = z.object({
  jobPhotoId: idSchema,
  jobId: idSchema,
  fileId: idSchema,
  /** Given when undoing a deletion, so that the photo keeps its date. */
  createdAt: instantSchema.optional(),
});

export async function createJobPhoto(
  context: MutationContext,
  { jobPhotoId, jobId, fileId, createdAt = context.createdAt }: z.infer<typeof createJobPhotoInputSchema>,
): Promise<void> {
  await context.store.get('jobs', jobId);
  await context.store.insert('jobPhotos', { id: jobPhotoId, jobId, fileId, createdAt });
}

export async function deleteJobPhoto(
  { store }: MutationContext,
  { jobPhotoId }: z.infer<typeof deleteJobPhotoInputSchema>,
): Promise<void> {
  await store.delete('jobPhotos', jobPhotoId);
}
