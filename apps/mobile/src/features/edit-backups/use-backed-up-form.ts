import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Mode, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { EditBackup } from '../../ui/forms/restored-notice.tsx';
import { useEditBackup, type EditBackupOptions } from './use-edit-backup.ts';

export type BackedUpForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output> & {
  backup: EditBackup;
};

interface BackedUpFormOptions<Values, Output> extends Pick<
  EditBackupOptions<Values>,
  'backupKey' | 'contextFields' | 'isSameRecord'
> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  mode?: Mode;
}

/** `useForm` with an edit backup, whose notice `FormScreen` and `FormModal` show. */
export function useBackedUpForm<Values extends FieldValues, Output>({
  defaultValues,
  mode = 'onSubmit',
  ...backupOptions
}: BackedUpFormOptions<Values, Output>): BackedUpForm<Values, Output> {
  const [base] = useState(defaultValues);
  const form = useForm({
    resolver: zodResolver(backupOptions.schema),
    defaultValues: base as DefaultValues<Values>,
    mode,
  });
  const backup = useEditBackup<Values>({
    ...backupOptions,
    getSnapshot: () => ({ base, values: form.getValues() }),
    applyValues: (values) => form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true }),
    resetValues: () => form.reset(),
  });
  return { ...form, backup };
}
