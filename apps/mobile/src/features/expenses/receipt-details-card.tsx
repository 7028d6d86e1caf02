import { formatDate, formatMoney, parseMoney } from '@trade-service/domain';
import { sizes } from '@trade-service/theme';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { getDateShortcuts, PickerSheet } from '../../ui/inputs/picker-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { applyEdit, removeSeparators, type ReceiptField } from './expense-form-values.ts';
import { ReceiptFieldRow, ReceiptTextRow } from './receipt-field-row.tsx';
import type { ExpenseForm } from './use-expense-form.ts';

/** The fields that a receipt can fill in. */
export function ReceiptDetailsCard({ expenseForm }: { expenseForm: ExpenseForm }): ReactElement {
  return (
    <Card>
      <AmountRow expenseForm={expenseForm} name="amount" label="Amount" />
      {expenseForm.hasGstField && <AmountRow expenseForm={expenseForm} name="gst" label="GST" />}
      <SupplierRow expenseForm={expenseForm} />
      <ExpenseDateRow expenseForm={expenseForm} />
    </Card>
  );
}

function useReceiptField({ form, values, updateValues }: ExpenseForm, name: ReceiptField): ReceiptFieldState {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    ref: field.ref,
    value: values[name],
    error: fieldState.error?.message,
    isSuggested: values.sources[name] === 'receipt',
    onChangeText: (text) => updateValues(applyEdit(form.getValues(), name, text)),
  };
}

interface ReceiptFieldState {
  ref: (input: unknown) => void;
  value: string;
  error: string | undefined;
  isSuggested: boolean;
  onChangeText: (text: string) => void;
}

interface AmountRowProps {
  expenseForm: ExpenseForm;
  name: 'amount' | 'gst';
  label: string;
}

function AmountRow({ expenseForm, name, label }: AmountRowProps): ReactElement {
  const field = useReceiptField(expenseForm, name);
  const formatAmount = (): void => {
    const amountCents = parseMoney(expenseForm.form.getValues(name));
    if (amountCents !== null && amountCents >= 0) expenseForm.updateValues({ [name]: formatMoney(amountCents) });
  };
  return (
    <ReceiptTextRow
      {...field}
      label={label}
      placeholder="$0.00"
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={(text) => field.onChangeText(removeSeparators(text, field.value))}
      onBlur={formatAmount}
    />
  );
}

function SupplierRow({ expenseForm }: { expenseForm: ExpenseForm }): ReactElement {
  return (
    <ReceiptTextRow
      {...useReceiptField(expenseForm, 'supplier')}
      label="Supplier"
      placeholder="Who you paid"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={undefined}
    />
  );
}

function ExpenseDateRow({ expenseForm }: { expenseForm: ExpenseForm }): ReactElement {
  const today = useToday();
  const { value, error, isSuggested, onChangeText } = useReceiptField(expenseForm, 'date');
  const [isPicking, setIsPicking] = useState(false);
  const dateText = formatDate(value, 'full');
  return (
    <ReceiptFieldRow label="Date" isSuggested={isSuggested} error={error}>
      <Touchable aria-label={`Date: ${dateText}`} onPress={() => setIsPicking(true)} style={styles.dateButton}>
        <Text variant="bodyStrong">{dateText}</Text>
      </Touchable>
      {isPicking && (
        <PickerSheet
          label="Date"
          mode="date"
          value={value}
          shortcuts={getDateShortcuts(today, [0, -1, -2])}
          onChange={onChangeText}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ReceiptFieldRow>
  );
}

const styles = StyleSheet.create({
  dateButton: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', minHeight: sizes.button },
});
