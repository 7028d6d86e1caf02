import type { ReactElement } from 'react';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { BankDetailsFields, useBankDetailsForm } from './bank-details-form.tsx';

export function BankDetailsScreen(): ReactElement {
  const { form, saveBankDetails } = useBankDetailsForm();
  return (
    <FormScreen title="Bank details" submitLabel="Save" form={form} onSubmit={saveBankDetails}>
      <BankDetailsFields form={form} />
    </FormScreen>
  );
}
