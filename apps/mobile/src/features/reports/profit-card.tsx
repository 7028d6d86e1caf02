import { formatMoney, joinDetails, type ReportPeriod } from '@trade-service/domain';
import { radii, sizes, spacing } from '@trade-service/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { MonthChart, seriesColors } from './month-chart.tsx';
import { MonthSheet } from './month-sheet.tsx';
import { openFigure } from './report-links.ts';
import type { Report } from './report-queries.ts';
import { figureLabels } from './report-wording.ts';

interface ProfitCardProps {
  report: Report;
  onSelectPeriod: (period: ReportPeriod) => void;
}

export function ProfitCard({ report, onSelectPeriod }: ProfitCardProps): ReactElement {
  const styles = useStyles();
  const { gstRegistered } = useBusiness();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { profit } = report.figures;
  const label = profit < 0 ? 'Loss' : 'Profit';

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${label}: ${formatMoney(profit)}`}
        onPress={() => openFigure({ ...report, figure: 'profit' })}
      >
        <View style={styles.headline}>
          <Text variant="secondary" color="onBrandSecondary">
            {joinDetails(label, gstRegistered && 'ex GST')}
          </Text>
          <Icon glyph={ChevronRight} color="onBrandSecondary" size={16} />
        </View>
        <Text variant="largeTitle" color="onBrand" isNumeric numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(profit)}
        </Text>
      </Touchable>
      {report.months.some(({ income, expenses }) => income !== 0 || expenses !== 0) ? (
        <Touchable aria-label="Income and expenses by month" onPress={() => setIsSheetOpen(true)}>
          <MonthChart months={report.months} period={report.period} />
        </Touchable>
      ) : (
        <Text variant="secondary" color="onBrandSecondary">
          Nothing recorded in this period. Your invoices, payments and expenses add up here.
        </Text>
      )}
      <View style={styles.tiles}>
        <SeriesTile report={report} figure="income" />
        <SeriesTile report={report} figure="expenses" />
      </View>
      {isSheetOpen && (
        <MonthSheet months={report.months} onSelect={onSelectPeriod} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

function SeriesTile({ report, figure }: { report: Report; figure: keyof typeof seriesColors }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const amountText = formatMoney(report.figures[figure]);
  return (
    <Touchable
      aria-label={`${figureLabels[figure]}: ${amountText}`}
      onPress={() => openFigure({ ...report, figure })}
      style={styles.tile}
    >
      <View style={styles.legend}>
        <View style={[styles.swatch, { backgroundColor: colors[seriesColors[figure]] }]} />
        <Text variant="secondary" color="onBrandSecondary">
          {figureLabels[figure]}
        </Text>
      </View>
      <Text variant="heading" color="onBrand" isNumeric>
        {amountText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandSurface },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.brandSurfaceRaised,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
