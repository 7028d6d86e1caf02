import { getChangedFields, websiteContentSchema, type Website } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { useEditWebsite } from './use-website.ts';

const textFormSchema = websiteContentSchema.pick({ headline: true, tagline: true, about: true });

export function TextModal({ website, onClose }: { website: Website; onClose: () => void }): ReactElement {
  const editWebsite = useEditWebsite();
  const [original] = useState(() => textFormSchema.parse(website));
  const form = useBackedUpForm({
    backupKey: 'website text',
    schema: textFormSchema,
    defaultValues: original,
  });
  const { control } = form;

  return (
    <FormModal
      title="Headline and about"
      submitLabel="Save"
      form={form}
      onSubmit={(fields) => editWebsite(() => getChangedFields(original, fields))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="headline"
        label="Headline"
        kind="paragraph"
        hint="The first thing visitors read."
      />
      <FormTextField
        control={control}
        name="tagline"
        label="Tagline"
        kind="paragraph"
        hint="Shown under the headline, and in search results."
      />
      <FormTextField
        control={control}
        name="about"
        label="About"
        kind="article"
        hint="Who you are, and why people choose you."
      />
    </FormModal>
  );
}
