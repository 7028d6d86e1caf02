import { addDays, formatDate, getWeekStart } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const MAX_DOT_COUNT = 3;

interface WeekStripProps {
  selectedDate: string;
  countVisits: (date: string) => number;
  onSelect: (date: string) => void;
}

export function WeekStrip({ selectedDate, countVisits, onSelect }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const dates = range(7).map((dayOffset) => addDays(getWeekStart(selectedDate), dayOffset));

  return (
    <View>
      <View style={styles.row}>
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            visitCount={countVisits(date)}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
          {formatDate(selectedDate, 'day')}
        </Text>
        {selectedDate !== today && (
          <TextButton label="Today" accessibleName="Go to today" onPress={() => onSelect(today)} />
        )}
        <IconButton label="Previous week" icon={ChevronLeft} onPress={() => onSelect(addDays(selectedDate, -7))} />
        <IconButton label="Next week" icon={ChevronRight} onPress={() => onSelect(addDays(selectedDate, 7))} />
      </View>
    </View>
  );
}

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  visitCount: number;
  onPress: () => void;
}

function DayButton({ date, isSelected, visitCount, onPress }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const isToday = date === useToday();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'longDay')}, ${formatCount(visitCount, 'visit')}`}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} isNumeric maxFontSizeMultiplier={1.5}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <View style={styles.dots}>
        {range(Math.min(visitCount, MAX_DOT_COUNT)).map((index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radii.button },
  today: { backgroundColor: colors.surfaceMuted },
  selectedDay: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
