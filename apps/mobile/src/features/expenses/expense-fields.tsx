import type { ExpenseCategory } from '@trade-service/domain';
import { sortBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { Chips } from '../../ui/inputs/chips.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { categoryOptions } from './category-options.ts';
import { ExpenseLinkPicker } from './expense-link-picker.tsx';
import { ExpenseLinkRow } from './expense-link-row.tsx';
import { ReceiptDetailsCard } from './receipt-details-card.tsx';
import type { ExpenseForm } from './use-expense-form.ts';

interface ExpenseFieldsProps {
  expenseForm: ExpenseForm;
  /** Listed first, so that it is in view, and selected until the user chooses a category. */
  defaultCategory: ExpenseCategory;
}

/** The fields below the receipt's photo. */
export function ExpenseFields({ expenseForm, defaultCategory }: ExpenseFieldsProps): ReactElement {
  const { form, values, updateValues } = expenseForm;
  const [isPickingLink, setIsPickingLink] = useState(false);

  return (
    <>
      <ReceiptDetailsCard expenseForm={expenseForm} />
      <Section title="Category">
        <Chips
          label="Category"
          options={sortBy(categoryOptions, [({ value }) => Number(value !== defaultCategory)])}
          value={values.category ?? defaultCategory}
          onChange={(category) => updateValues({ category })}
        />
      </Section>
      <Card>
        <ExpenseLinkRow
          link={{ jobId: values.jobId, projectId: values.projectId }}
          onPress={() => setIsPickingLink(true)}
        />
        <SwitchRow
          label="This is a refund"
          value={values.isRefund}
          onChange={(isRefund) => updateValues({ isRefund })}
        />
      </Card>
      <FormTextField control={form.control} name="notes" label="Notes" kind="paragraph" placeholder="Optional" />
      {isPickingLink && <ExpenseLinkPicker onSelect={updateValues} onClose={() => setIsPickingLink(false)} />}
    </>
  );
}
