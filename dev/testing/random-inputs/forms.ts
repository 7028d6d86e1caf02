import { randomUUID } from 'node:crypto';
import type { PickRow } from '../pick-row.ts';
import { getJobFormId, hashFormFields, type MutationInput, type MutationName } from '@trade-service/domain';
import { buildEntryReference, buildFormField } from '@trade-service/domain/testing';

export type FormMutationName = Extract<
  MutationName,
  `${string}${'FormTemplate' | 'JobForm' | 'JobForms' | 'FormField' | 'FormPhoto' | 'FormEntry'}`
>;

export function buildRandomFormInputs(
  pickRow: PickRow,
  choice: number,
): { [Name in FormMutationName]: MutationInput<Name> | undefined } {
  const [template, job, jobForm] = [pickRow('formTemplates'), pickRow('jobs'), pickRow('jobForms')];
  const storedEntry = pickRow('formEntries');
  const isEven = choice % 2 === 0;
  const fields = [buildFormField('text', { isRequired: isEven }), buildFormField('photo')];

  const newEntry = template && job && buildEntryReference(template, job.id);
  const entry = isEven ? newEntry : (storedEntry ?? newEntry);
  const textField = entry?.fields.find(({ type }) => type === 'text');
  const photoField = entry?.fields.find(({ type }) => type === 'photo');
  const photo = entry && photoField && { entry, fieldId: photoField.id, fileId: entry.jobId };

  return {
    createFormTemplate: {
      templateId: randomUUID(),
      name: `Form ${choice}`,
      fields,
      isDefault: isEven,
      isEveryVisit: false,
    },
    updateFormTemplate: template && {
      templateId: template.id,
      changes: isEven ? { isDefault: !template.isDefault } : { fields },
      baseItemsHash: hashFormFields(template),
    },
    deleteFormTemplate: template && { templateId: template.id },
    chooseJobForms: template && job && { jobId: job.id, formChoices: { [template.id]: isEven } },
    addJobForm: template &&
      job && { jobFormId: getJobFormId(job.id, template.id), jobId: job.id, templateId: template.id },
    removeJobForm: jobForm && { jobFormId: jobForm.id },
    answerFormField: entry && textField && { entry, fieldId: textField.id, answer: `Text ${choice}` },
    addFormPhoto: photo,
    removeFormPhoto: photo,
    completeFormEntry: entry && { entry },
    deleteFormEntry: storedEntry && { entryId: storedEntry.id },
  };
}
