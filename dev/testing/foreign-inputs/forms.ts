import { randomUUID } from 'node:crypto';
import type { FormMutationName } from '../random-inputs/forms.ts';
import type { TestOwner } from '../test-owner.ts';
import { answerFormField, getFormEntryId, type MutationInput } from '@trade-service/domain';
import { buildFormField, insertJobWithForm } from '@trade-service/domain/testing';

/** Returns an input for each form mutation that names rows of `owner`. */
export async function buildForeignFormInputs(
  owner: TestOwner,
): Promise<{ [Name in FormMutationName]: MutationInput<Name> }> {
  const [textField, photoField] = [buildFormField('text'), buildFormField('photo')];
  const entry = await owner.write((context) => insertJobWithForm(context, [textField, photoField]));
  await owner.write((context) => answerFormField(context, { entry, fieldId: textField.id, answer: 'Original' }));
  const { jobId, jobFormId, templateId, name, fields } = entry;
  const photo = { entry, fieldId: photoField.id, fileId: randomUUID() };

  return {
    createFormTemplate: { templateId: randomUUID(), name, fields, isDefault: false, isEveryVisit: false },
    updateFormTemplate: { templateId, changes: { name: 'Changed' }, baseItemsHash: null },
    deleteFormTemplate: { templateId },
    chooseJobForms: { jobId, formChoices: { [templateId]: false } },
    addJobForm: { jobFormId: randomUUID(), jobId, templateId },
    removeJobForm: { jobFormId },
    answerFormField: { entry, fieldId: textField.id, answer: 'Changed' },
    addFormPhoto: photo,
    removeFormPhoto: photo,
    completeFormEntry: { entry },
    deleteFormEntry: { entryId: getFormEntryId(entry) },
  };
}
