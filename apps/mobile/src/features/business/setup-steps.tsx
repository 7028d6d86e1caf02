import type { BusinessSetup, businessSetupSchema } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { FormSegmentedField, FormSelectRow, FormTextField } from '../../ui/forms/form-fields.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Text } from '../../ui/text.tsx';
import { gstCodeOptions, timezoneOptions, yesNoOptions } from './business-options.ts';
import { LogoField } from './logo-field.tsx';

interface StepProps {
  form: UseFormReturn<z.input<typeof businessSetupSchema>, unknown, BusinessSetup>;
  onSubmit: () => void;
}

export function IdentityStep({ form: { control, setValue }, onSubmit }: StepProps): ReactElement {
  const [name, logoFileId, gstRegistered] = useWatch({ control, name: ['name', 'logoFileId', 'gstRegistered'] });
  return (
    <>
      <StepHeading title="Your business" subtitle="This goes on your quotes and invoices." />
      <LogoField businessName={name} fileId={logoFileId} onChange={(fileId) => setValue('logoFileId', fileId)} />
      <FormTextField control={control} name="name" label="Business name" kind="name" autoComplete="organization" />
      <FormTextField
        control={control}
        name="abn"
        label="ABN"
        kind="digits"
        placeholder="11 digits"
        onSubmit={onSubmit}
      />
      <FormSegmentedField control={control} name="gstRegistered" label="Registered for GST?" options={yesNoOptions} />
      {gstRegistered && (
        <FormSegmentedField
          control={control}
          name="defaultGstCode"
          label="New items are usually"
          options={gstCodeOptions}
        />
      )}
    </>
  );
}

export function ContactStep({ form: { control }, onSubmit }: StepProps): ReactElement {
  const invoicePrefix = useWatch({ control, name: 'invoicePrefix' });
  return (
    <>
      <StepHeading title="How clients reach you" subtitle="You can change these any time." />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        hint="Replies to your quotes and invoices go here."
      />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" />
      <FormTextField
        control={control}
        name="invoicePrefix"
        label="Invoice prefix"
        kind="code"
        hint={`Your first invoice will be ${invoicePrefix.trim()}0001.`}
        onSubmit={onSubmit}
      />
      <Card>
        <FormSelectRow control={control} name="timezone" label="Time zone" options={timezoneOptions} />
      </Card>
    </>
  );
}

function StepHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginBottom: spacing.xs } });
