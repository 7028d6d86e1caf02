import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { jobNoteSchema } from './job-record.ts';

export const deleteJobNoteInputSchema = z.object({ jobNoteId: idSchema });
export const updateJobNoteInputSchema = z.object({ jobNoteId: idSchema, text: jobNoteSchema.shape.text });
export const createJobNoteInputSchema = updateJobNoteInputSchema.extend({
  jobId: idSchema,
  /** Given when undoing a deletion, so that the note keeps its date. */
  createdAt: instantSchema.optional(),
});

export async function createJobNote(
  context: MutationContext,
  { jobNoteId, jobId, text, createdAt = context.createdAt }: z.infer<typeof createJobNoteInputSchema>,
): Promise<void> {
  await context.store.get('jobs', jobId);
  await context.store.insert('jobNotes', { id: jobNoteId, jobId, text, createdAt });
}

export async function updateJobNote(
  { store }: MutationContext,
  { jobNoteId, text }: z.infer<typeof updateJobNoteInputSchema>,
): Promise<void> {
  await store.update('jobNotes', jobNoteId, { text });
}

export async function deleteJobNote(
  { store }: MutationContext,
  { jobNoteId }: z.infer<typeof deleteJobNoteInputSchema>,
): Promise<void> {
  await store.delete('jobNotes', jobNoteId);
}
