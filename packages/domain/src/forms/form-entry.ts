import { z } from 'zod';
import { buyerSchema } from '../documents/parties.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { formAnswersSchema } from './form-answers.ts';
import { formDefinitionSchema } from './form-template.ts';

/**
 * Names an entry, with enough of it to create it as the user saw it, whatever has since happened to its template,
 * job form or visit.
 */
export const formEntryReferenceSchema = formDefinitionSchema.extend({
  jobId: idSchema,
  jobFormId: idSchema,
  templateId: idSchema,
  /** Both are null on a form for the whole job. */
  visitId: idSchema.nullable(),
  visitStartAt: instantSchema.nullable(),
});
export type FormEntryReference = z.infer<typeof formEntryReferenceSchema>;

/** The answers to a job form. The row is created by its first answer, so a series of visits makes no empty rows. */
export const formEntrySchema = formEntryReferenceSchema.extend({
  id: idSchema,
  answers: formAnswersSchema,
  completedAt: instantSchema.nullable(),
  /** The job's title, client and address at completion, so that a signed report never changes its subject. */
  subject: z.object({ jobTitle: z.string(), client: buyerSchema }).nullable(),
});
export type FormEntry = z.infer<typeof formEntrySchema>;

export type FormEntryKey = Pick<FormEntry, 'jobFormId' | 'visitId'>;

export function getFormEntryId({ jobFormId, visitId }: FormEntryKey): string {
  return deriveId(jobFormId, visitId ?? 'job');
}

export function toFormEntryReference(entry: FormEntryReference): FormEntryReference {
  const { jobId, jobFormId, templateId, visitId, visitStartAt, name, fields } = entry;
  return { jobId, jobFormId, templateId, visitId, visitStartAt, name, fields };
}

export function buildBlankEntry(reference: FormEntryReference): FormEntry {
  return {
    ...toFormEntryReference(reference),
    id: getFormEntryId(reference),
    answers: {},
    completedAt: null,
    subject: null,
  };
}
