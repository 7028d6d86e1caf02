import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { listTextSchemas } from './list-text.ts';
import { useEditWebsite } from './use-website.ts';

export type ListField = keyof typeof listTextSchemas;

const wording = {
  services: { title: 'Services', label: 'The work you do', hint: 'One on each line, most important first.' },
  areas: {
    title: 'Service areas',
    label: 'Suburbs, towns or regions',
    hint: 'One on each line, or separated by commas. The first goes in your page title.',
  },
};

interface ListModalProps {
  field: ListField;
  items: string[];
  onClose: () => void;
}

export function ListModal({ field, items, onClose }: ListModalProps): ReactElement {
  const editWebsite = useEditWebsite();
  const { title, label, hint } = wording[field];
  const form = useBackedUpForm({
    backupKey: `website ${field}`,
    schema: z.object({ items: listTextSchemas[field] }),
    defaultValues: { items: items.join('\n') },
  });

  return (
    <FormModal
      title={title}
      submitLabel="Save"
      form={form}
      onSubmit={(values) => editWebsite(() => ({ [field]: values.items }))}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="items" label={label} hint={hint} kind="article" autoFocus />
    </FormModal>
  );
}
