import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { FormTemplate } from './form-template.ts';
import { getJobFormId } from './job-form.ts';

const MAX_CHOICE_COUNT = 200;

/** By template id, whether the user turned that form on or off for a job. A template left untouched is absent. */
export const formChoicesSchema = z
  .record(idSchema, z.boolean())
  .refine((choices) => Object.keys(choices).length <= MAX_CHOICE_COUNT, `Choose up to ${MAX_CHOICE_COUNT} forms.`);
export type FormChoices = z.infer<typeof formChoicesSchema>;

/**
 * Attaches the default templates to a new job, with `formChoices` as exceptions.
 * The server reads the defaults again, so it adds one that an offline phone had not yet received.
 */
export async function attachDefaultForms(
  context: MutationContext,
  jobId: string,
  formChoices: FormChoices = {},
): Promise<void> {
  const defaultTemplates = await context.store.list('formTemplates', 'isDefault', true);
  const defaultChoices = Object.fromEntries(defaultTemplates.map(({ id }) => [id, true]));
  await applyFormChoices(context, jobId, { ...defaultChoices, ...formChoices });
}

export const chooseJobFormsInputSchema = z.object({ jobId: idSchema, formChoices: formChoicesSchema });

export async function chooseJobForms(
  context: MutationContext,
  { jobId, formChoices }: z.infer<typeof chooseJobFormsInputSchema>,
): Promise<void> {
  await context.store.get('jobs', jobId);
  await applyFormChoices(context, jobId, formChoices);
}

export const addJobFormInputSchema = z.object({ jobFormId: idSchema, jobId: idSchema, templateId: idSchema });

/** Attaches a copy of a template, even if the job has one. Does nothing if another phone added `jobFormId` first. */
export async function addJobForm(
  context: MutationContext,
  { jobFormId, jobId, templateId }: z.infer<typeof addJobFormInputSchema>,
): Promise<void> {
  const { store } = context;
  await store.get('jobs', jobId);
  if (await store.find('jobForms', jobFormId)) return;
  await insertJobForm(context, { id: jobFormId, jobId }, await store.get('formTemplates', templateId));
}

export const removeJobFormInputSchema = z.object({ jobFormId: idSchema });

/** Detaches a form. Its entries stay on the job, since another phone may have answered it meanwhile. */
export async function removeJobForm(
  { store }: MutationContext,
  { jobFormId }: z.infer<typeof removeJobFormInputSchema>,
): Promise<void> {
  await store.delete('jobForms', jobFormId);
}

/** A deleted template is skipped, so that it never costs the user the job. */
async function applyFormChoices(context: MutationContext, jobId: string, formChoices: FormChoices): Promise<void> {
  const { store } = context;
  const choices = Object.entries(formChoices);
  if (choices.length === 0) return;
  const jobForms = await store.list('jobForms', 'jobId', jobId);

  for (const [templateId, isChosen] of choices) {
    const copies = jobForms.filter((jobForm) => jobForm.templateId === templateId);
    if (!isChosen) {
      for (const { id } of copies) await store.delete('jobForms', id);
    } else if (copies.length === 0) {
      const template = await store.find('formTemplates', templateId);
      if (template) await insertJobForm(context, { id: getJobFormId(jobId, templateId), jobId }, template);
    }
  }
}

function insertJobForm(
  { store, createdAt }: MutationContext,
  key: { id: string; jobId: string },
  { id: templateId, name, fields, isEveryVisit }: FormTemplate,
): Promise<void> {
  return store.insert('jobForms', { ...key, templateId, name, fields, isEveryVisit, createdAt });
}
