import { v4 as createId } from 'uuid';
import { toFormEntryReference, type FormEntryReference } from '../forms/form-entry.ts';
import type { FormField, FormTemplate, FormTemplateContent } from '../forms/form-template.ts';
import { getJobFormId } from '../forms/job-form.ts';
import type { Visit } from '../jobs/visit.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { insertJob } from './test-context.ts';

export function buildFormField(type: FormField['type'], overrides: Partial<FormField> = {}): FormField {
  return { id: createId(), type, label: `A ${type} field`, isRequired: false, ...overrides };
}

export async function insertFormTemplate(
  context: MutationContext,
  overrides: Partial<FormTemplateContent> = {},
): Promise<FormTemplate> {
  const templateId = createId();
  const content = { name: 'Checklist', fields: [buildFormField('checkbox')], isDefault: false, isEveryVisit: false };
  await runMutation(context, 'createFormTemplate', { ...content, ...overrides, templateId });
  return context.store.get('formTemplates', templateId);
}

export function buildEntryReference(template: FormTemplate, jobId: string, visit?: Visit): FormEntryReference {
  return toFormEntryReference({
    ...template,
    jobId,
    jobFormId: getJobFormId(jobId, template.id),
    templateId: template.id,
    visitId: visit?.id ?? null,
    visitStartAt: visit?.startAt ?? null,
  });
}

/** Inserts a job with a form of `fields`, and returns the reference of its entry, which has no row yet. */
export async function insertJobWithForm(
  context: MutationContext,
  fields: FormField[],
  name = 'Checklist',
): Promise<FormEntryReference> {
  const template = await insertFormTemplate(context, { name, fields });
  const reference = buildEntryReference(template, (await insertJob(context, null)).id);
  await runMutation(context, 'addJobForm', reference);
  return reference;
}
