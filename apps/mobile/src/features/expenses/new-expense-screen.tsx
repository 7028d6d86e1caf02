import { formatMoney, idSchema, parseMoney } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { ExpenseFields } from './expense-fields.tsx';
import { buildNewExpenseValues, type ExpenseFormOutput, type ExpenseFormValues } from './expense-form-values.ts';
import { findDuplicateExpense, findLastExpense } from './expense-queries.ts';
import { ReceiptField } from './receipt-field.tsx';
import { useExpenseForm } from './use-expense-form.ts';
import { useReceiptReading, type ReadingStatus } from './use-receipt-reading.ts';

const readingMessages: Record<ReadingStatus, string | null> = {
  idle: null,
  reading: 'Reading your receipt…',
  read: 'Read from your receipt. Check before saving.',
  unreadable: "We couldn't read this one. Type the details in.",
};

export function NewExpenseScreen(): ReactElement {
  const params = useLocalSearchParams<{ jobId?: string; projectId?: string; scan?: string; receiptFileId?: string }>();
  const { feedback } = useServices();
  const { mutate, createId } = useAccount();
  const [expenseId] = useState(createId);
  const link = { jobId: params.jobId ?? null, projectId: params.projectId ?? null };
  const expenseForm = useExpenseForm(null, buildNewExpenseValues(useToday(), link), useBusiness().gstRegistered);
  const { form, values } = expenseForm;
  const reading = useReceiptReading(expenseForm);
  const changeReceipt = useConcurrentAction(reading.changeReceipt);

  const initialFileId = idSchema.safeParse(params.receiptFileId).data;
  const attachInitialReceipt = useEffectEvent(changeReceipt);
  useEffect(() => {
    if (initialFileId !== undefined) attachInitialReceipt(initialFileId);
  }, [initialFileId]);

  const lastExpenseQuery = useLiveQuery(findLastExpense, { supplier: values.supplier });
  const lastExpense = lastExpenseQuery.status === 'success' ? lastExpenseQuery.data : null;
  const defaultCategory = lastExpense?.category ?? 'materials';

  // A restored expense is shown first, because a scan would replace its receipt and keep its typed amount.
  const shouldScan = params.scan === 'true' && !form.backup.isLoading && !form.backup.isRestored;

  async function saveExpense({ category, ...fields }: ExpenseFormOutput): Promise<void> {
    await mutate('createExpense', { ...fields, category: category ?? defaultCategory, expenseId });
    feedback.showToast('Expense saved', 'success');
  }

  return (
    <FormScreen title="New expense" submitLabel="Save expense" form={form} onSubmit={saveExpense}>
      <ReceiptField
        fileId={values.receiptFileId}
        destination={{ kind: 'newExpense', ...link }}
        shouldScan={shouldScan}
        onChange={changeReceipt}
      />
      <ReadingMessage message={readingMessages[reading.status]} />
      <DuplicateNotice expenseId={expenseId} values={values} />
      <ExpenseFields expenseForm={expenseForm} defaultCategory={defaultCategory} />
    </FormScreen>
  );
}

function ReadingMessage({ message }: { message: string | null }): ReactElement | null {
  if (message === null) return null;
  return (
    <View aria-live="polite" style={styles.reading}>
      <Icon glyph={ScanText} color="primary" size={16} />
      <Text variant="secondary" color="textSecondary" style={styles.readingText}>
        {message}
      </Text>
    </View>
  );
}

function DuplicateNotice({ expenseId, values }: { expenseId: string; values: ExpenseFormValues }): ReactElement | null {
  const amountCents = values.isRefund ? null : parseMoney(values.amount);
  const query = useLiveQuery(findDuplicateExpense, { date: values.date, amountCents });
  if (query.status !== 'success' || !query.data || query.data.id === expenseId) return null;
  const detail = `You have ${formatMoney(query.data.amountCents)} from ${query.data.supplier} on this date.`;
  return <Notice tone="warning" icon={Copy} title="Already entered?" detail={detail} />;
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  readingText: { flex: 1 },
});
