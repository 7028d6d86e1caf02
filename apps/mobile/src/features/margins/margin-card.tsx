import { formatMarginPercent, formatMoney, type Margin, type Profit, type ReceiptMatch } from '@trade-service/domain';
import { radii, spacing, type ColorName } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Card } from '../../ui/lists/card.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { ReceiptMatchRow } from './receipt-match-row.tsx';

interface MarginCardProps {
  margin: Margin;
  receiptMatches: ReceiptMatch[];
  onPress?: () => void;
}

/** Profit and margin, above a bar that divides the income between materials, expenses and profit. */
export function MarginCard({ margin, receiptMatches, onPress }: MarginCardProps): ReactElement {
  const isInvoiced = margin.invoiceShares.length > 0;
  const profitText = formatMoney(margin.profitCents);
  const costText = formatMoney(margin.costCents);
  // With no income and no cost, a forecast would only repeat the price.
  const forecast = isInvoiced || margin.costCents !== 0 ? margin.forecast : null;
  const summary = isInvoiced
    ? `Profit ${profitText}, margin ${formatMarginPercent(margin)}`
    : `No profit yet: nothing invoiced, costs ${costText}`;
  const label = forecast ? `${summary}. Expected profit ${formatProfit(forecast)}` : summary;
  const content = (
    <>
      <View style={styles.line}>
        {isInvoiced ? (
          <Figure label={forecast ? 'Profit so far' : 'Profit'} text={profitText} color="text" />
        ) : (
          <Figure label="Costs so far" text={costText} color="text" />
        )}
        <Figure label="Margin" text={formatMarginPercent(margin)} color={getMarginColor(margin)} isTrailing />
      </View>
      <MarginBar margin={margin} />
      <View style={styles.line}>
        <LegendEntry label={isInvoiced ? `Invoiced ${formatShortMoney(margin.incomeCents)}` : 'Not invoiced yet'} />
        <View style={styles.costLegend}>
          <LegendEntry label={`Materials ${formatShortMoney(margin.materialCents)}`} color="info" />
          <LegendEntry label={`Expenses ${formatShortMoney(margin.expenseCents)}`} color="accent" />
        </View>
      </View>
      {forecast && <ForecastLine forecast={forecast} unbilledCents={margin.unbilledCents} />}
    </>
  );

  return (
    <Card>
      {onPress ? (
        <Touchable aria-label={label} accessibilityHint="Shows the breakdown" onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.body}>
          {content}
        </View>
      )}
      {receiptMatches.map((match) => (
        <ReceiptMatchRow key={match.expense.id} {...match} />
      ))}
    </Card>
  );
}

/** Formats a profit as "$693.00 (42%)". */
export function formatProfit(profit: Profit): string {
  return `${formatMoney(profit.profitCents)} (${formatMarginPercent(profit)})`;
}

/** A margin is neutral while there is more to invoice, since a deposit rarely covers the materials. */
function getMarginColor({ marginPercent, profitCents, forecast }: Margin): ColorName {
  if (marginPercent === null || forecast !== null) return 'textSecondary';
  return profitCents < 0 ? 'danger' : 'success';
}

function ForecastLine({ forecast, unbilledCents }: { forecast: Profit; unbilledCents: number }): ReactElement {
  const { gstRegistered } = useBusiness();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[isLargeText ? styles.stack : styles.line, styles.forecast, { borderColor: colors.border }]}>
      <View>
        <Text variant="caption" color="textSecondary">
          Expected profit
        </Text>
        <Text variant="bodyStrong" color={forecast.profitCents < 0 ? 'danger' : 'success'} isNumeric>
          {formatProfit(forecast)}
        </Text>
      </View>
      <View style={!isLargeText && styles.trailingFigure}>
        <Text variant="caption" color="textSecondary">
          {gstRegistered ? 'To invoice, ex GST' : 'Left to invoice'}
        </Text>
        <Text variant="bodyStrong" isNumeric>
          {formatMoney(unbilledCents)}
        </Text>
      </View>
    </View>
  );
}

interface FigureProps {
  label: string;
  text: string;
  color: ColorName;
  isTrailing?: boolean;
}

function Figure({ label, text, color, isTrailing }: FigureProps): ReactElement {
  return (
    <View style={isTrailing && styles.trailingFigure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" color={color} isNumeric>
        {text}
      </Text>
    </View>
  );
}

/** Ends with a neutral segment for the expected profit that is not yet invoiced, so that costs keep their true share. */
function MarginBar({ margin }: { margin: Margin }): ReactElement {
  const { materialCents, expenseCents, profitCents, forecast } = margin;
  const colors = useColors();
  const unbilledProfitCents = forecast ? forecast.profitCents - Math.max(0, profitCents) : 0;
  const segments = [
    { amountCents: materialCents, backgroundColor: colors.info },
    { amountCents: expenseCents, backgroundColor: colors.accent },
    { amountCents: profitCents, backgroundColor: colors.success },
    { amountCents: unbilledProfitCents, backgroundColor: colors.border },
  ].filter(({ amountCents }) => amountCents > 0);
  return (
    <View style={[styles.bar, segments.length === 0 && { backgroundColor: colors.border }]}>
      {segments.map(({ amountCents, backgroundColor }) => (
        <View key={backgroundColor} style={[styles.segment, { flexGrow: amountCents, backgroundColor }]} />
      ))}
    </View>
  );
}

function LegendEntry({ label, color }: { label: string; color?: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.legendEntry}>
      {color && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** Drops the cents when they are zero. */
function formatShortMoney(amountCents: number): string {
  return formatMoney(amountCents).replace(/\.00$/, '');
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm, rowGap: 2 },
  stack: { gap: spacing.sm },
  trailingFigure: { alignItems: 'flex-end', marginLeft: 'auto' },
  forecast: { marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radii.round, overflow: 'hidden' },
  segment: { minWidth: 4 },
  costLegend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.md, rowGap: 2 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
