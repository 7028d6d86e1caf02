import { zodResolver } from '@hookform/resolvers/zod';
import {
  businessFieldsSchema,
  errorWording,
  formatNextNumber,
  isNumberUsed,
  REMINDER_DAYS,
  type Business,
  type StoreReader,
} from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import { useAccount } from '../../sync/account-context.ts';
import { FormSegmentedField, FormSelectRow, FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { gstCodeOptions, taxModeOptions, yesNoOptions } from './business-options.ts';
import { useBusinessSettings } from './use-business-settings.ts';

const paymentTermsOptions = [0, 7, 14, 21, 30, 60].map((value) => ({
  value,
  label: value === 0 ? 'On receipt' : `${value} days`,
}));

const gstBasisOptions: Option<Business['gstBasis']>[] = [
  { value: 'cash', label: 'Cash' },
  { value: 'accrual', label: 'Accrual' },
];

const storedFieldsSchema = businessFieldsSchema.pick({
  gstRegistered: true,
  defaultGstCode: true,
  defaultTaxMode: true,
  gstBasis: true,
  paymentTermsDays: true,
  invoicePrefix: true,
  hasAutomaticReminders: true,
});
const sequenceNumberTextSchema = z.string().transform(Number).pipe(businessFieldsSchema.shape.nextInvoiceNo);
const invoicingSchema = storedFieldsSchema.extend({
  nextInvoiceNo: sequenceNumberTextSchema,
  nextQuoteNo: sequenceNumberTextSchema,
});

export function InvoicingScreen(): ReactElement {
  const { database } = useAccount();
  const { original, saveSettings } = useBusinessSettings();
  const form = useForm({
    resolver: zodResolver(refuseUsedNumbers(createSqliteReader(database.reader), original)),
    defaultValues: {
      ...storedFieldsSchema.parse(original),
      nextInvoiceNo: String(original.nextInvoiceNo),
      nextQuoteNo: String(original.nextQuoteNo),
    },
  });
  const { control } = form;
  const gstRegistered = useWatch({ control, name: 'gstRegistered' });
  const { field: remindersField } = useController({ control, name: 'hasAutomaticReminders' });

  return (
    <FormScreen title="GST and invoicing" submitLabel="Save" form={form} onSubmit={saveSettings}>
      <FormSegmentedField
        control={control}
        name="gstRegistered"
        label="Registered for GST?"
        hint="Invoices you've already issued won't change."
        options={yesNoOptions}
      />
      {gstRegistered && (
        <>
          <FormSegmentedField
            control={control}
            name="defaultGstCode"
            label="New items are usually"
            options={gstCodeOptions}
          />
          <FormSegmentedField
            control={control}
            name="defaultTaxMode"
            label="My prices usually"
            options={taxModeOptions}
          />
          <FormSegmentedField
            control={control}
            name="gstBasis"
            label="GST basis on your BAS"
            options={gstBasisOptions}
          />
        </>
      )}
      <FieldPair
        first={<FormTextField control={control} name="invoicePrefix" label="Invoice prefix" kind="code" />}
        second={<FormTextField control={control} name="nextInvoiceNo" label="Next invoice number" kind="digits" />}
      />
      <FormTextField control={control} name="nextQuoteNo" label="Next quote number" kind="digits" />
      <Card>
        <FormSelectRow control={control} name="paymentTermsDays" label="Payment terms" options={paymentTermsOptions} />
        <SwitchRow
          label="Automatic reminders"
          hint={`Sent ${REMINDER_DAYS.slice(0, -1).join(', ')} and ${REMINDER_DAYS.at(-1)} days after the due date, on weekdays from 9 am to 5 pm. They stop once it's paid.`}
          value={remindersField.value}
          onChange={remindersField.onChange}
        />
      </Card>
    </FormScreen>
  );
}

/** Reports a used number beside its field, ahead of the same check in `updateBusiness`. */
function refuseUsedNumbers(store: StoreReader, original: Business): typeof invoicingSchema {
  return invoicingSchema.superRefine(async (fields, context) => {
    for (const [table, field] of [
      ['invoices', 'nextInvoiceNo'],
      ['quotes', 'nextQuoteNo'],
    ] as const) {
      const number = formatNextNumber({ ...original, ...fields }, table);
      if (fields[field] !== original[field] && (await isNumberUsed(store, table, number))) {
        context.addIssue({ code: 'custom', path: [field], message: errorWording.number_already_used });
      }
    }
  });
}
