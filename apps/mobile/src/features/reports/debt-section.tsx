import type { DebtAge } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { useFocusedQuery } from '../../sync/use-focused-query.ts';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useColors } from '../../ui/theme.ts';
import { listAgeTotals, type AgeTotal } from './debt-queries.ts';
import { FigureRow } from './figure-row.tsx';
import { Footnote, MessageCard } from './report-text.tsx';
import { debtAgeStyles } from './report-wording.ts';

export function DebtSection(): ReactElement {
  const query = useFocusedQuery(listAgeTotals, { today: useToday() });
  return (
    <Section title="Who owes you" trailing={<Footnote>As of today</Footnote>}>
      <QueryView query={query}>
        {(totals) => <AgeCard totals={totals.filter(({ invoiceCount }) => invoiceCount > 0)} />}
      </QueryView>
    </Section>
  );
}

function AgeCard({ totals }: { totals: AgeTotal[] }): ReactElement {
  if (totals.length === 0) return <MessageCard>Nobody owes you anything.</MessageCard>;
  return (
    <Card>
      <FigureRow
        label="Total owed"
        amountCents={sumBy(totals, ({ balanceCents }) => balanceCents)}
        isTotal
        onPress={() => router.push('/reports/owed')}
      >
        <View style={styles.bar}>
          {totals.map(({ age, balanceCents }) => (
            <AgeMark key={age} age={age} style={[styles.segment, { flexGrow: balanceCents }]} />
          ))}
        </View>
      </FigureRow>
      {totals.map(({ age, balanceCents }) => (
        <FigureRow
          key={age}
          leading={<AgeMark age={age} style={styles.swatch} />}
          label={debtAgeStyles[age].label}
          amountCents={balanceCents}
          onPress={() => router.push({ pathname: '/reports/owed', params: { age } })}
        />
      ))}
    </Card>
  );
}

function AgeMark({ age, style }: { age: DebtAge; style: StyleProp<ViewStyle> }): ReactElement {
  const { color, opacity } = debtAgeStyles[age];
  return <View style={[style, { backgroundColor: useColors()[color], opacity }]} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  segment: { minWidth: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
