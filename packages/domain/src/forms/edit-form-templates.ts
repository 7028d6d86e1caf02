import { z } from 'zod';
import { baseItemsHashSchema } from '../documents/content-hash.ts';
import { DomainError } from '../errors/domain-error.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { formTemplateContentSchema, type FormTemplate } from './form-template.ts';

export const createFormTemplateInputSchema = formTemplateContentSchema.extend({ templateId: idSchema });

export async function createFormTemplate(
  { store, createdAt }: MutationContext,
  { templateId, ...content }: z.infer<typeof createFormTemplateInputSchema>,
): Promise<void> {
  await store.insert('formTemplates', { ...content, id: templateId, createdAt });
}

export const updateFormTemplateInputSchema = z.object({
  templateId: idSchema,
  changes: formTemplateContentSchema.partial(),
  /** The `hashFormFields` of the fields that the edit started from. */
  baseItemsHash: baseItemsHashSchema,
});

export async function updateFormTemplate(
  { store }: MutationContext,
  { templateId, changes, baseItemsHash }: z.infer<typeof updateFormTemplateInputSchema>,
): Promise<void> {
  const fieldsHash = hashFormFields(await store.get('formTemplates', templateId));
  if (changes.fields && baseItemsHash !== null && baseItemsHash !== fieldsHash) {
    throw new DomainError('stale_items', `baseItemsHash is ${baseItemsHash}; expected ${fieldsHash}`);
  }
  await store.update('formTemplates', templateId, changes);
}

export const deleteFormTemplateInputSchema = z.object({ templateId: idSchema });

/** Job forms and entries hold their own copy of the fields, so none of them changes. */
export async function deleteFormTemplate(
  { store }: MutationContext,
  { templateId }: z.infer<typeof deleteFormTemplateInputSchema>,
): Promise<void> {
  await store.delete('formTemplates', templateId);
}

export function hashFormFields({ id: templateId, fields }: FormTemplate): string {
  return deriveId(
    templateId,
    JSON.stringify(fields.map(({ id, type, label, isRequired }) => [id, type, label, isRequired])),
  );
}
