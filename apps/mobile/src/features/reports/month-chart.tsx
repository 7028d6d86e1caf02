import { formatDate, getMonth, type DateRange, type MonthFigures } from '@trade-service/domain';
import { spacing, typography } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { formatGridValue, listGridValues } from './chart-scale.ts';

export const seriesColors = { income: 'accent', expenses: 'onBrandSecondary' } as const;

const dimmedOpacities = { income: 0.55, expenses: 0.25 };

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const LABEL_HEIGHT = typography.caption.lineHeight;
const MAX_NAMED_MONTH_COUNT = 6;

/** Pairs of bars for income and expenses. Months before `period` are dimmed. `MonthSheet` gives the same data as text. */
export function MonthChart({ months, period }: { months: MonthFigures[]; period: DateRange }): ReactElement {
  const styles = useStyles();
  const gridValues = listGridValues(months.flatMap(({ income, expenses }) => [income, expenses]));
  const scale = { topCents: Math.max(...gridValues), bottomCents: Math.min(...gridValues) };
  const nameLength = months.length > MAX_NAMED_MONTH_COUNT ? 1 : 3;

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.axis}>
        {gridValues.map((value) => (
          <Text key={value} variant="caption" color="onBrandSecondary" isNumeric allowFontScaling={false}>
            {formatGridValue(value)}
          </Text>
        ))}
      </View>
      <View style={styles.columns}>
        <View style={styles.grid}>
          {gridValues.map((value) => (
            <View key={value} style={[styles.gridLine, value === 0 && styles.zeroLine]} />
          ))}
        </View>
        {months.map(({ month, income, expenses }) => {
          const isInPeriod = month >= getMonth(period.firstDate);
          return (
            <View key={month} style={styles.column}>
              <View style={styles.bars}>
                <Bar series="income" amountCents={income} isDimmed={!isInPeriod} {...scale} />
                <Bar series="expenses" amountCents={expenses} isDimmed={!isInPeriod} {...scale} />
              </View>
              <Text
                variant={isInPeriod ? 'captionStrong' : 'caption'}
                color={isInPeriod ? 'onBrand' : 'onBrandSecondary'}
                isCentered
                allowFontScaling={false}
              >
                {formatDate(`${month}-01`, 'shortMonth').slice(0, nameLength)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface BarProps {
  series: keyof typeof seriesColors;
  amountCents: number;
  isDimmed: boolean;
  topCents: number;
  bottomCents: number;
}

function Bar({ series, amountCents, isDimmed, topCents, bottomCents }: BarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const fill = isDimmed
    ? { backgroundColor: colors.onBrandSecondary, opacity: dimmedOpacities[series] }
    : { backgroundColor: colors[seriesColors[series]] };
  const pointsPerCent = PLOT_HEIGHT / (topCents - bottomCents);
  const height = amountCents === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, Math.abs(amountCents) * pointsPerCent);
  const zeroOffset = topCents * pointsPerCent;
  const position =
    amountCents < 0 ? [styles.downBar, { top: zeroOffset }] : [styles.upBar, { top: zeroOffset - height }];
  return <View style={[styles.bar, position, fill, { height }]} />;
}

const useStyles = createStyles((colors) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between', height: PLOT_HEIGHT + LABEL_HEIGHT },
  columns: { flex: 1, flexDirection: 'row', marginTop: LABEL_HEIGHT / 2 },
  grid: { position: 'absolute', left: 0, right: 0, height: PLOT_HEIGHT + 1, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.brandSurfaceRaised },
  zeroLine: { backgroundColor: colors.onBrandSecondary, opacity: 0.5 },
  column: { flex: 1, gap: 6 },
  bars: { flexDirection: 'row', justifyContent: 'center', gap: 2, height: PLOT_HEIGHT, paddingHorizontal: 2 },

  bar: { flex: 1, maxWidth: 14 },
  upBar: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  downBar: { borderBottomLeftRadius: 4, borderBottomRightRadius: 4 },
}));
