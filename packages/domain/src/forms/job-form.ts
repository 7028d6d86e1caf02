import { z } from 'zod';
import { deriveId, idSchema } from '../fields/id.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { formDefinitionSchema } from './form-template.ts';

/** A copy of a template, attached to a job. It has one entry, or one for each visit, once those are answered. */
export const jobFormSchema = formDefinitionSchema.extend({
  id: idSchema,
  jobId: idSchema,
  /** The template may have been deleted since. */
  templateId: idSchema,
  isEveryVisit: z.boolean(),
  createdAt: instantSchema,
});
export type JobForm = z.infer<typeof jobFormSchema>;

/** Returns the id of a job's first copy of a template, which is the same on every phone and on the server. */
export function getJobFormId(jobId: string, templateId: string): string {
  return deriveId(jobId, `form ${templateId}`);
}
