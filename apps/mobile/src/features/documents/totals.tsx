import {
  calculateTotals,
  formatMoney,
  getDeductionLines,
  getSubtotalRows,
  type AmountRow,
  type Pricing,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { ItemRow } from './item-row.tsx';

export function Totals({ pricing }: { pricing: Pricing }): ReactElement {
  const totals = calculateTotals(pricing);
  return (
    <AmountLines rows={getSubtotalRows(totals, pricing)} total={{ label: 'Total', amountCents: totals.totalCents }} />
  );
}

/** Small labelled amounts above one large one. */
export function AmountLines({ rows, total }: { rows: AmountRow[]; total: AmountRow }): ReactElement {
  return (
    <View style={styles.totals}>
      {rows.map(({ label, amountCents }) => (
        <View key={label} accessible aria-label={`${label} ${formatMoney(amountCents)}`} style={styles.row}>
          <Text variant="secondary" color="textSecondary">
            {label}
          </Text>
          <Text variant="secondary" color="textSecondary" isNumeric>
            {formatMoney(amountCents)}
          </Text>
        </View>
      ))}
      <View accessible aria-label={`${total.label} ${formatMoney(total.amountCents)}`} style={styles.row}>
        <Text variant="heading">{total.label}</Text>
        <Text variant="title" isNumeric style={styles.total}>
          {formatMoney(total.amountCents)}
        </Text>
      </View>
    </View>
  );
}

/** The read-only items and totals of a record. */
export function ItemsSection({ pricing }: { pricing: Pricing }): ReactElement | null {
  if (pricing.items.length === 0) return null;
  return (
    <Section title="Items">
      <Card>
        {[...pricing.items, ...getDeductionLines(pricing)].map((item, index) => (
          <ItemRow key={index} item={item} gstRegistered={pricing.gstRegistered} />
        ))}
        <CardBody>
          <Totals pricing={pricing} />
        </CardBody>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Keeps the total under the other amounts when it wraps to its own line.
  total: { marginLeft: 'auto' },
});
