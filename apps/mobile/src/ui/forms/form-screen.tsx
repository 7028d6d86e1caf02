import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Button } from '../buttons/button.tsx';
import { EditorHeader, goBack } from '../layout/headers.tsx';
import { Screen, ScrollBody } from '../layout/screen.tsx';
import { PageModal } from '../overlays/page-modal.tsx';
import { useAction } from '../use-action.ts';
import { RestoredNotice, type EditBackup } from './restored-notice.tsx';
import { useConfirmDiscard, useGuardedClose, useLeaveGuard } from './use-leave-guard.ts';

interface FormProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Output> & { backup?: EditBackup };
  /** Receives valid values. If it throws or sets a field's error, the form stays open with what was typed. */
  onSubmit: (values: Output) => unknown;
  children: ReactNode;
}

/** A route that holds one form. It asks before discarding edits, and calls `onSaved` after a successful submit. */
export function FormScreen<Values extends FieldValues, Output>({
  onSaved = goBack,
  ...props
}: FormProps<Values, Output> & { onSaved?: () => void }): ReactElement {
  const { isDirty } = useFormState({ control: props.form.control });
  const navigateUnguarded = useLeaveGuard(isDirty, useConfirmDiscard());
  return <FormLayout {...props} onCancel={goBack} onSaved={() => navigateUnguarded(onSaved)} />;
}

interface FormModalProps<Values extends FieldValues, Output> extends FormProps<Values, Output> {
  onClose: () => void;
  /** This and `onDismiss` come from `useModalDismissal`. */
  isVisible?: boolean;
  onDismiss?: () => void;
}

/** The same form in a modal over an editor. */
export function FormModal<Values extends FieldValues, Output>({
  onClose,
  isVisible,
  onDismiss,
  ...props
}: FormModalProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: props.form.control });
  const cancelForm = useGuardedClose(isDirty, onClose);
  return (
    <PageModal hasUnsavedEdits={isDirty} isVisible={isVisible} onRequestClose={onClose} onDismiss={onDismiss}>
      <FormLayout {...props} onCancel={cancelForm} onSaved={onClose} />
    </PageModal>
  );
}

function FormLayout<Values extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  onSubmit,
  onCancel,
  onSaved,
  children,
}: FormProps<Values, Output> & { onCancel: () => void; onSaved: () => void }): ReactElement {
  const submitForm = useAction(
    form.handleSubmit(async (values) => {
      await (form.backup ? form.backup.runSave(() => onSubmit(values)) : onSubmit(values));
      const fieldNames = Object.keys(form.getValues()) as Path<Values>[];
      if (!fieldNames.some((name) => form.getFieldState(name).invalid)) onSaved();
    }),
  );
  return (
    <Screen
      header={<EditorHeader title={title} onClose={onCancel} />}
      footer={<Button label={submitLabel} isBusy={submitForm.isRunning} onPress={submitForm.run} />}
    >
      <ScrollBody>
        {form.backup && <RestoredNotice backup={form.backup} />}
        {children}
      </ScrollBody>
    </Screen>
  );
}
