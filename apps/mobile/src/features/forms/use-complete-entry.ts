import { listMissingFields, toFormEntryReference, type FormEntry, type FormField } from '@trade-service/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { fieldTypes } from './field-types.ts';
import type { EntryEditor } from './use-entry-editor.ts';

interface EntryCompletion {
  completeEntry: AsyncAction<[]>;
  /** By field id. A required field gets an error only once the user has tried to complete the form. */
  errors: Map<string, string>;
}

export function useCompleteEntry(
  entry: FormEntry,
  { typedAnswers, flushEntry }: EntryEditor,
  onInvalid: (firstInvalidField: FormField) => void,
): EntryCompletion {
  const { mutate } = useAccount();
  const { feedback } = useServices();
  const [hasTriedCompleting, setHasTriedCompleting] = useState(false);

  function findMissingError({ id, type, isRequired }: FormField): string | undefined {
    const typed = typedAnswers[id];
    const isAnswered = typed ? typed.answer !== null : entry.answers[id] !== undefined;
    return isRequired && !isAnswered ? fieldTypes[type].missingMessage : undefined;
  }

  const errors = new Map<string, string>();
  for (const field of entry.fields) {
    const error = typedAnswers[field.id]?.error ?? (hasTriedCompleting ? findMissingError(field) : undefined);
    if (error !== undefined) errors.set(field.id, error);
  }

  const completeEntry = useAction(async () => {
    Keyboard.dismiss();
    const latestEntry = (await flushEntry()) ?? entry;
    const missingFields = listMissingFields(latestEntry);
    const invalidField = latestEntry.fields.find(
      (field) => typedAnswers[field.id]?.error !== undefined || missingFields.includes(field),
    );
    if (invalidField) {
      setHasTriedCompleting(true);
      return onInvalid(invalidField);
    }

    const isConfirmed = await feedback.confirm({
      title: 'Complete this form?',
      message: 'Its answers will be locked, and you can send it as a PDF report.',
      confirmLabel: 'Complete',
      cancelLabel: 'Keep editing',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    await mutate('completeFormEntry', { entry: toFormEntryReference(entry) });
    feedback.playSuccessHaptic();
  });

  return { completeEntry, errors };
}
