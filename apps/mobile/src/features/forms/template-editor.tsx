import { formTemplateContentSchema, type FormTemplateContent } from '@trade-service/domain';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { RestoredNotice } from '../../ui/forms/restored-notice.tsx';
import { useConfirmDiscard, useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { EditorHeader, goBack } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { FieldListEditor } from './field-list-editor.tsx';
import { PreviewModal } from './preview-modal.tsx';

interface TemplateEditorProps {
  title: string;
  backupKey: string;
  initialContent: FormTemplateContent;
  onSave: (content: FormTemplateContent) => Promise<void>;
  /** Resolves true if the template was deleted. */
  onDelete?: () => Promise<boolean>;
}

export function TemplateEditor({
  title,
  backupKey,
  initialContent,
  onSave,
  onDelete,
}: TemplateEditorProps): ReactElement {
  const { control, handleSubmit, getValues, formState, backup } = useBackedUpForm({
    backupKey,
    schema: formTemplateContentSchema,
    defaultValues: initialContent,
  });
  const fields = useController({ control, name: 'fields' });
  const isDefault = useController({ control, name: 'isDefault' }).field;
  const isEveryVisit = useController({ control, name: 'isEveryVisit' }).field;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const navigateUnguarded = useLeaveGuard(formState.isDirty, useConfirmDiscard());

  const saveTemplate = useAction(
    handleSubmit(async (content) => {
      await backup.runSave(() => onSave(content));
      navigateUnguarded(goBack);
    }),
  );
  const deleteTemplate = useAction(async () => {
    if (await onDelete?.()) navigateUnguarded(goBack);
  });

  const footer = (
    <ButtonRow>
      {fields.field.value.length > 0 && (
        <Button label="Preview" icon={Eye} variant="secondary" onPress={() => setIsPreviewing(true)} />
      )}
      <Button label="Save form" shouldGrow isBusy={saveTemplate.isRunning} onPress={saveTemplate.run} />
    </ButtonRow>
  );
  return (
    <Screen header={<EditorHeader title={title} />} footer={footer}>
      <ScrollBody>
        <RestoredNotice backup={backup} />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          kind="sentence"
          placeholder="Backflow test report"
          autoFocus={initialContent.name === ''}
        />
        <Card>
          <SwitchRow
            label="Default for new jobs"
            hint="Added to every job you create or win"
            value={isDefault.value}
            onChange={isDefault.onChange}
          />
          <SwitchRow
            label="Every visit"
            hint="A fresh copy each visit, showing the last readings"
            value={isEveryVisit.value}
            onChange={isEveryVisit.onChange}
          />
        </Card>
        <FieldListEditor
          fields={fields.field.value}
          error={fields.fieldState.error?.message}
          onChange={fields.field.onChange}
        />
        {onDelete && <TextButton label="Delete form" color="danger" onPress={deleteTemplate.run} />}
      </ScrollBody>
      {isPreviewing && <PreviewModal definition={getValues()} onClose={() => setIsPreviewing(false)} />}
    </Screen>
  );
}
