import { formatDate, formatMoney } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { getAmountsOwed, listMonthlyPayments, type MonthlyTotal } from './money-queries.ts';

const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;

export function OwedCard(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const owedQuery = useLiveQuery(getAmountsOwed, { today });
  const monthsQuery = useLiveQuery(listMonthlyPayments, { today, timezone: useBusiness().timezone });
  const owed = owedQuery.status === 'success' ? owedQuery.data : null;

  return (
    <View style={styles.card}>
      <View style={styles.amounts}>
        <Text variant="secondary" color="onBrandSecondary">
          Owed to you
        </Text>
        <Text variant="largeTitle" color="onBrand" isNumeric>
          {owed ? formatMoney(owed.owedCents) : '—'}
        </Text>
        <Text variant="secondaryStrong" color={owed?.overdueCents ? 'accent' : 'onBrandSecondary'}>
          {owed ? describeOverdue(owed.overdueCents) : ' '}
        </Text>
      </View>
      {monthsQuery.status === 'success' && <PaidChart months={monthsQuery.data} />}
    </View>
  );
}

function describeOverdue(overdueCents: number): string {
  return overdueCents > 0 ? `${formatMoney(overdueCents)} overdue` : 'Nothing overdue';
}

function PaidChart({ months }: { months: MonthlyTotal[] }): ReactElement {
  const styles = useStyles();
  const maxCents = Math.max(1, ...months.map(({ paidCents }) => paidCents));
  const monthNames = months.map(({ firstDate }) => formatDate(firstDate, 'shortMonth'));
  const description = months
    .map(({ firstDate, paidCents }) => `${formatDate(firstDate, 'month')} ${formatMoney(paidCents)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Paid: ${description}`} style={styles.chart}>
      <View style={styles.bars}>
        {months.map(({ firstDate, paidCents }, index) => (
          <View
            key={firstDate}
            style={[
              styles.bar,
              index === months.length - 1 && styles.currentBar,
              { height: Math.max(MIN_BAR_HEIGHT, (paidCents / maxCents) * CHART_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="onBrandSecondary">
        Paid, {monthNames[0]} – {monthNames.at(-1)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  // The amounts take the spare width, so the chart grows only when it wraps onto a line of its own.
  amounts: { flexGrow: 100, flexShrink: 1 },
  chart: { flexGrow: 1, gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, height: CHART_HEIGHT },
  bar: { flexGrow: 1, width: 13, borderRadius: 4, backgroundColor: colors.onBrandSecondary, opacity: 0.35 },
  currentBar: { backgroundColor: colors.accent, opacity: 1 },
}));
