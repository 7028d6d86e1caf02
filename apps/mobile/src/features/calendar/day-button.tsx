import { formatDate } from '@trade-service/domain';
import { radii, sizes, spacing, type ColorName } from '@trade-service/theme';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, useIsDark } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const MAX_DOT_COUNT = 3;

interface DayButtonProps {
  date: string;
  visitCount: number;
  isSelected: boolean;
  hasWeekday?: boolean;
  isOutsideMonth?: boolean;
  onPress: () => void;
}

/** A date in the week strip or the month grid, with a dot for each of its first visits. */
export function DayButton({
  date,
  visitCount,
  isSelected,
  hasWeekday,
  isOutsideMonth,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const isToday = date === useToday();
  // The accent has too little contrast on the dark scheme's light primary.
  const selectedDotStyle = useIsDark() ? styles.onPrimaryDot : styles.accentDot;
  const numberColor: ColorName = isOutsideMonth ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'longDay')}, ${formatCount(visitCount, 'visit')}`}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      {hasWeekday && (
        <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
          {formatDate(date, 'weekdayInitial')}
        </Text>
      )}
      <Text
        variant={isOutsideMonth ? 'body' : 'heading'}
        color={isSelected ? 'onPrimary' : numberColor}
        isNumeric
        maxFontSizeMultiplier={1.5}
      >
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <View style={styles.dots}>
        {range(Math.min(visitCount, MAX_DOT_COUNT)).map((index) => (
          <View key={index} style={[styles.dot, isSelected && selectedDotStyle]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.surfaceMuted },
  selectedDay: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.primary },
  accentDot: { backgroundColor: colors.accent },
  onPrimaryDot: { backgroundColor: colors.onPrimary },
}));
