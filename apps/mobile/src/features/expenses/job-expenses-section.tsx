import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { listExpenses } from './expense-queries.ts';
import { ExpenseRow } from './expense-row.tsx';

export function JobExpensesSection({ jobId }: { jobId: string }): ReactElement {
  const { openNewExpense } = useCreateRecord();
  const query = useLiveQuery(listExpenses, { jobId });
  return (
    <Section title="Expenses">
      <QueryView query={query}>
        {(summaries) => (
          <Card>
            {summaries.map(({ expense }) => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))}
            <LinkRow label="Add expense" icon={CirclePlus} onPress={() => openNewExpense({ jobId })} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
