import { expenseCategoryLabels, formatDate, type Expense } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { RecordHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { NotesSection } from '../documents/notes-section.tsx';
import { AmountLines } from '../documents/totals.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { RecordXeroProblems } from '../xero/xero-problem-card.tsx';
import { ExpenseLinkRow } from './expense-link-row.tsx';
import { ExpenseMenu } from './expense-menu.tsx';
import { findExpense } from './expense-queries.ts';
import { ReceiptSection } from './receipt-section.tsx';

export function ExpenseScreen(): ReactElement {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  const query = useLiveQuery(findExpense, { expenseId });
  return (
    <RecordView query={query} noun="expense">
      {(expense) => <ExpenseView expense={expense} />}
    </RecordView>
  );
}

function ExpenseView({ expense }: { expense: Expense }): ReactElement {
  const { id, amountCents, gstCents, jobId, projectId } = expense;
  const { gstRegistered } = useBusiness();
  const gstRows = [
    { label: 'Before GST', amountCents: amountCents - gstCents },
    { label: 'GST', amountCents: gstCents },
  ];
  const headerActions = (
    <>
      <TextButton label="Edit" onPress={() => router.push(`/expenses/${id}/edit`)} />
      <ExpenseMenu expense={expense} />
    </>
  );

  return (
    <Screen header={<RecordHeader title={expense.supplier} trailing={headerActions} />}>
      <ScrollBody>
        <RecordHeading
          badge={{ label: expenseCategoryLabels[expense.category], tone: 'neutral' }}
          note={formatDate(expense.date, 'full')}
          title={expense.supplier}
        />
        <UnsyncedNotice recordId={id} />
        <RecordXeroProblems recordId={id} />
        <Card>
          <CardBody>
            <AmountLines
              rows={gstRegistered || gstCents !== 0 ? gstRows : []}
              total={{ label: amountCents < 0 ? 'Refund' : 'Total', amountCents }}
            />
          </CardBody>
          {(jobId ?? projectId) !== null && (
            <ExpenseLinkRow
              link={{ jobId, projectId }}
              onPress={() => router.push(jobId === null ? `/projects/${projectId}` : `/jobs/${jobId}`)}
            />
          )}
        </Card>
        <NotesSection title="Notes" notes={expense.notes} />
        <ReceiptSection expense={expense} />
      </ScrollBody>
    </Screen>
  );
}
