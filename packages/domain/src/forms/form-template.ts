import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema } from '../fields/text.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const MAX_FORM_FIELD_COUNT = 100;

export const formFieldSchema = z.object({
  /** Identifies the field across edits of its template. A field whose type changes gets a new id. */
  id: idSchema,
  type: z.enum(['checkbox', 'yes_no', 'text', 'number', 'photo', 'signature']),
  label: shortTextSchema.min(1, 'Enter the question or label.'),
  isRequired: z.boolean(),
});
export type FormField = z.infer<typeof formFieldSchema>;

/** The part of a template that job forms and entries copy. */
export const formDefinitionSchema = z.object({
  name: shortTextSchema.min(1, 'Name the form.'),
  fields: z
    .array(formFieldSchema)
    .min(1, 'Add at least one field.')
    .max(MAX_FORM_FIELD_COUNT, `A form can have up to ${MAX_FORM_FIELD_COUNT} fields.`)
    .refine((fields) => new Set(fields.map(({ id }) => id)).size === fields.length, 'Each field needs its own id.'),
});
export type FormDefinition = z.infer<typeof formDefinitionSchema>;

export const formTemplateContentSchema = formDefinitionSchema.extend({
  isDefault: z.boolean(),
  isEveryVisit: z.boolean(),
});
export type FormTemplateContent = z.infer<typeof formTemplateContentSchema>;

export const formTemplateSchema = formTemplateContentSchema.extend({ id: idSchema, createdAt: instantSchema });
export type FormTemplate = z.infer<typeof formTemplateSchema>;
