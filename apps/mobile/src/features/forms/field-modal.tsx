import { zodResolver } from '@hookform/resolvers/zod';
import { formFieldSchema, type FormField } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAccount } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { FieldTypePicker } from './field-type-picker.tsx';
import { fieldTypes } from './field-types.ts';

const fieldFormSchema = formFieldSchema.omit({ id: true });

const NEW_FIELD: Omit<FormField, 'id'> = { type: 'checkbox', label: '', isRequired: false };

interface FieldModalProps {
  /** Null adds a field. */
  field: FormField | null;
  onSave: (field: FormField) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FieldModal({ field, onSave, onRemove, onClose }: FieldModalProps): ReactElement {
  const { createId } = useAccount();
  const form = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: field ?? NEW_FIELD,
  });
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const isRequired = useController({ control, name: 'isRequired' }).field;

  const saveField = (values: Omit<FormField, 'id'>): void =>
    onSave({ ...values, id: values.type === field?.type ? field.id : createId() });
  const removeField = (): void => {
    onClose();
    onRemove();
  };

  return (
    <FormModal
      title={field ? 'Edit field' : 'New field'}
      submitLabel="Save field"
      form={form}
      onSubmit={saveField}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label="Question or label"
        kind="sentence"
        placeholder={fieldTypes[type.value].example}
        autoFocus={!field}
      />
      <FieldTypePicker value={type.value} onChange={type.onChange} />
      <Card>
        <SwitchRow
          label="Required"
          hint="The form can't be completed without it"
          value={isRequired.value}
          onChange={isRequired.onChange}
        />
      </Card>
      {field && <TextButton label="Remove field" color="danger" onPress={removeField} />}
    </FormModal>
  );
}
