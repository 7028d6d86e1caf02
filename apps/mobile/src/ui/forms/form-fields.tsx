import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { Option } from '../inputs/choice.ts';
import { Field } from '../inputs/field.tsx';
import { SegmentedControl } from '../inputs/segmented-control.tsx';
import { SelectRow } from '../inputs/select-row.tsx';
import { TextField, type TextFieldProps } from '../inputs/text-field.tsx';

// The inputs of the design system, bound to react-hook-form.

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

interface FormChoiceProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
}

export function FormSegmentedField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  hint,
  ...props
}: FormChoiceProps<Values, Name, Output> & { hint?: string }): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field label={props.label} hint={hint}>
      <SegmentedControl value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}

export function FormSelectRow<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FormChoiceProps<Values, Name, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SelectRow value={field.value} onChange={field.onChange} {...props} />;
}
