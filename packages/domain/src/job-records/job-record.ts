import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { textSchema } from '../fields/text.ts';
import { instantSchema } from '../time/time-schemas.ts';

/** A dated entry in a job's log. Only the business sees it. */
export const jobNoteSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  text: textSchema.min(1, 'Write a note.'),
  createdAt: instantSchema,
});
export type JobNote = z.infer<typeof jobNoteSchema>;

export const jobPhotoSchema = z.object({ id: idSchema, jobId: idSchema, fileId: idSchema, createdAt: instantSchema });
export type JobPhoto = z.infer<typeof jobPhotoSchema>;
