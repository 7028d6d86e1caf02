import { formatDate, formatMoney, getMonth } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { categoryOptions } from './category-options.ts';
import { listExpensesWithTotals, type ExpenseFilter, type ExpenseListEntry } from './expense-queries.ts';
import { ExpenseRow } from './expense-row.tsx';
import { SpentCard } from './spent-card.tsx';

const NO_FILTER: ExpenseFilter = {};

const filterOptions: Option<ExpenseFilter>[] = [
  { value: NO_FILTER, label: 'All' },
  { value: { isMissingReceipt: true }, label: 'No receipt' },
  ...categoryOptions.map(({ value, label }) => ({ value: { category: value }, label })),
];

export function ExpenseList(): ReactElement {
  const [filter, setFilter] = useState(NO_FILTER);
  const query = usePagedQuery(listExpensesWithTotals, filter);
  const hasNoExpenses = filter === NO_FILTER && query.status === 'success' && query.data.length === 0;

  return (
    <CardList
      query={query}
      getKey={({ expense }) => expense.id}
      renderRow={({ expense, linkTitle }) => <ExpenseRow expense={expense} linkTitle={linkTitle} />}
      groups={{ getKey: ({ expense }) => getMonth(expense.date), renderHeader: (entry) => <MonthHeader {...entry} /> }}
      header={
        hasNoExpenses ? undefined : (
          <>
            <SpentCard exportedCategory={filter.category} />
            <Chips label="Filter" options={filterOptions} value={filter} onChange={setFilter} />
          </>
        )
      }
      emptyState={<NoExpenses filter={filter} />}
      refreshControl={useSyncRefreshControl()}
    />
  );
}

function MonthHeader({ expense, monthTotalCents }: ExpenseListEntry): ReactElement {
  const month = formatDate(expense.date, 'monthAndYear');
  const total = formatMoney(monthTotalCents);
  return (
    <View accessible role="heading" aria-label={`${month}: ${total}`} style={styles.monthHeader}>
      <Text variant="heading">{month}</Text>
      <Text variant="bodyStrong" color="textSecondary" isNumeric>
        {total}
      </Text>
    </View>
  );
}

function NoExpenses({ filter }: { filter: ExpenseFilter }): ReactElement {
  const { openNewExpense } = useCreateRecord();
  if (filter.isMissingReceipt) {
    return <EmptyState icon={CircleCheck} title="No receipts missing" message="Every expense has its receipt." />;
  }
  return (
    <EmptyState
      icon={Receipt}
      title={filter.category ? 'Nothing in this category' : 'No expenses yet'}
      message="Scan receipts as you get them, and they're ready at tax time."
      action={{ label: 'Add an expense', icon: Plus, onPress: openNewExpense }}
    />
  );
}

const styles = StyleSheet.create({
  monthHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
