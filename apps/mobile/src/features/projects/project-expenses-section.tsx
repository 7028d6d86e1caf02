import type { Expense, JobMargin } from '@trade-service/domain';
import { orderBy } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { ExpenseRow } from '../expenses/expense-row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';

const INITIAL_EXPENSE_COUNT = 5;
const PAGE_EXPENSE_COUNT = 20;

interface ProjectExpensesSectionProps {
  projectId: string;
  /** Those of the project and of its jobs. */
  expenses: Expense[];
  jobMargins: JobMargin[];
}

export function ProjectExpensesSection({ projectId, expenses, jobMargins }: ProjectExpensesSectionProps): ReactElement {
  const { openNewExpense } = useCreateRecord();
  const [shownCount, setShownCount] = useState(INITIAL_EXPENSE_COUNT);
  const shownExpenses = orderBy(expenses, ['date', 'createdAt'], ['desc', 'desc']).slice(0, shownCount);
  // An expense on the project's only job counts in the margins of both.
  const [soleJobMargin] = jobMargins.length === 1 ? jobMargins : [];
  const link = soleJobMargin ? { jobId: soleJobMargin.job.id } : { projectId };

  return (
    <Section title="Expenses">
      <Card>
        {shownExpenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            linkTitle={jobMargins.find(({ job }) => job.id === expense.jobId)?.job.title}
          />
        ))}
        {expenses.length > shownCount && (
          <LinkRow
            label="Show earlier expenses"
            icon={ChevronDown}
            onPress={() => setShownCount(shownCount + PAGE_EXPENSE_COUNT)}
          />
        )}
        <LinkRow label="Scan receipt" icon={ScanLine} onPress={() => openNewExpense({ ...link, scan: 'true' })} />
        <LinkRow label="Add expense" icon={CirclePlus} onPress={() => openNewExpense(link)} />
      </Card>
    </Section>
  );
}
