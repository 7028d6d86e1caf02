import { businessFieldsSchema, formatAbn, formatPhone } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelectRow, FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { timezoneOptions } from './business-options.ts';
import { LogoField } from './logo-field.tsx';
import { useBusinessSettings } from './use-business-settings.ts';

const profileSchema = businessFieldsSchema.pick({
  logoFileId: true,
  name: true,
  abn: true,
  licence: true,
  email: true,
  phone: true,
  address: true,
  timezone: true,
});

export function ProfileScreen(): ReactElement {
  const { original, saveSettings } = useBusinessSettings();
  const form = useBackedUpForm({
    backupKey: 'business profile',
    schema: profileSchema,
    defaultValues: {
      ...profileSchema.parse(original),
      abn: formatAbn(original.abn),
      phone: formatPhone(original.phone),
    },
  });
  const { control } = form;
  const logoFileId = useWatch({ control, name: 'logoFileId' });

  return (
    <FormScreen title="Business profile" submitLabel="Save" form={form} onSubmit={saveSettings}>
      <LogoField
        businessName={original.name}
        fileId={logoFileId}
        onChange={(fileId) => form.setValue('logoFileId', fileId, { shouldDirty: true })}
      />
      <FormTextField control={control} name="name" label="Business name" kind="name" autoComplete="organization" />
      <FormTextField control={control} name="abn" label="ABN" kind="digits" />
      <FormTextField
        control={control}
        name="licence"
        label="Licence"
        kind="code"
        placeholder="Optional"
        hint="Printed on every quote and invoice."
      />
      <FormTextField control={control} name="email" label="Email" kind="email" />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" />
      <FormTextField control={control} name="address" label="Address" kind="address" placeholder="Optional" />
      <Card>
        <FormSelectRow control={control} name="timezone" label="Time zone" options={timezoneOptions} />
      </Card>
    </FormScreen>
  );
}
