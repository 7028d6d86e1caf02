import { countDaysBetween, debtAges, formatDate, formatMoney, joinDetails, type DebtAge } from '@trade-service/domain';
import { sizes, spacing } from '@trade-service/theme';
import { sumBy } from 'es-toolkit/math';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { Amount } from './amount.tsx';
import { listDebtors, type Debt, type Debtor } from './debt-queries.ts';
import { debtAgeStyles, UNNUMBERED_INVOICE } from './report-wording.ts';
import { TotalCard } from './total-card.tsx';

const ageOptions: Option<DebtAge | undefined>[] = [
  { value: undefined, label: 'All' },
  ...debtAges.map((value) => ({ value, label: debtAgeStyles[value].label })),
];

export function DebtorsScreen(): ReactElement {
  const params = useLocalSearchParams<{ age?: string }>();
  const age = debtAges.find((option) => option === params.age);
  const query = useLiveQuery(listDebtors, { today: useToday(), age });
  const debtors = query.status === 'success' ? query.data : null;

  return (
    <Screen header={<BackHeader title="Who owes you" />}>
      <CardList
        query={query}
        getKey={({ clientId }) => clientId}
        renderRow={(debtor) => <DebtorRows debtor={debtor} />}
        header={
          <>
            <TotalCard
              label={age ? debtAgeStyles[age].label : 'Total owed'}
              amountCents={debtors && sumBy(debtors, ({ balanceCents }) => balanceCents)}
              detail={joinDetails(debtors && formatCount(debtors.length, 'client'), 'As of today')}
            />
            <Chips
              label="Age"
              options={ageOptions}
              value={age}
              onChange={(value) => router.setParams({ age: value })}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title="Nothing owing"
            message={age ? 'No unpaid invoice is this age. Choose All to see the rest.' : 'Every invoice is paid.'}
          />
        }
      />
    </Screen>
  );
}

function DebtorRows({ debtor }: { debtor: Debtor }): ReactElement {
  const [onlyDebt] = debtor.debts.length === 1 ? debtor.debts : [];
  const today = useToday();
  return (
    <View>
      <Row
        title={debtor.clientName}
        subtitle={onlyDebt ? describeDebt(onlyDebt, today) : formatCount(debtor.debts.length, 'invoice')}
        lineCount={2}
        trailing={<Amount amountCents={debtor.balanceCents} />}
        onPress={() => router.push(onlyDebt ? `/invoices/${onlyDebt.invoiceId}` : `/clients/${debtor.clientId}`)}
      />
      {!onlyDebt &&
        debtor.debts.map((debt) => (
          <Touchable
            key={debt.invoiceId}
            onPress={() => router.push(`/invoices/${debt.invoiceId}`)}
            style={styles.debt}
          >
            <Text variant="secondary" color="textSecondary" style={styles.description}>
              {describeDebt(debt, today)}
            </Text>
            <Text variant="secondary" isNumeric>
              {formatMoney(debt.balanceCents)}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

function describeDebt({ number, dueDate }: Debt, today: string): string {
  const lateDayCount = countDaysBetween(dueDate, today);
  const dueText = lateDayCount > 0 ? `${formatCount(lateDayCount, 'day')} late` : `Due ${formatDate(dueDate, 'short')}`;
  return joinDetails(number ?? UNNUMBERED_INVOICE, dueText);
}

const styles = StyleSheet.create({
  debt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.lg,
  },
  description: { flex: 1 },
});
