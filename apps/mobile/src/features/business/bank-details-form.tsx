import { bankAccountSchema, businessFieldsSchema, formatBsb } from '@trade-service/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useBackedUpForm, type BackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { useBusinessSettings } from './use-business-settings.ts';

const bankDetailsSchema = z.object({
  bankAccount: z
    .object({ name: z.string(), bsb: z.string(), number: z.string() })
    .transform((account) => (account.bsb.trim() || account.number.trim() ? account : null))
    .pipe(bankAccountSchema.nullable()),
  payId: businessFieldsSchema.shape.payId,
});
type BankDetails = z.output<typeof bankDetailsSchema>;

interface BankDetailsForm {
  form: BackedUpForm<z.input<typeof bankDetailsSchema>, BankDetails>;
  saveBankDetails: (bankDetails: BankDetails) => Promise<void>;
}

export function useBankDetailsForm(): BankDetailsForm {
  const { original, saveSettings } = useBusinessSettings();
  const { bankAccount, payId } = original;
  const form = useBackedUpForm({
    backupKey: 'business bank details',
    schema: bankDetailsSchema,
    defaultValues: {
      bankAccount: bankAccount
        ? { ...bankAccount, bsb: formatBsb(bankAccount.bsb) }
        : { name: original.name, bsb: '', number: '' },
      payId,
    },
  });
  return { form, saveBankDetails: saveSettings };
}

export function BankDetailsFields({ form: { control } }: Pick<BankDetailsForm, 'form'>): ReactElement {
  return (
    <>
      <Text color="textSecondary">These go on your invoices, so clients can pay by transfer.</Text>
      <FormTextField control={control} name="bankAccount.name" label="Account name" kind="name" />
      <FieldPair
        first={
          <FormTextField control={control} name="bankAccount.bsb" label="BSB" kind="digits" placeholder="000-000" />
        }
        second={<FormTextField control={control} name="bankAccount.number" label="Account number" kind="digits" />}
      />
      <FormTextField
        control={control}
        name="payId"
        label="PayID"
        kind="email"
        placeholder="Optional"
        hint="The mobile, email or ABN that your bank has registered."
      />
      <Notice tone="info" icon={ShieldCheck} title="We email you whenever these change." />
    </>
  );
}
