import { addDays, formatDate, getWeekdayIndex, getWeekStart } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { xor } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { DayToggle } from './day-toggle.tsx';

const WEEK_COUNT = 3;
const SHORTCUT_WEEK_COUNTS = [1, 2, 3];

interface DaysPickerProps {
  initialDate: string;
  /** In order. */
  dates: string[];
  onChange: (dates: string[]) => void;
}

/** Three weeks at a time, in which any days can be chosen. The platforms' pickers choose one date only. */
export function DaysPicker({ initialDate, dates, onChange }: DaysPickerProps): ReactElement {
  const today = useToday();
  const [firstDate, setFirstDate] = useState(getWeekStart(initialDate));
  const weeks = range(WEEK_COUNT).map((week) => range(7).map((day) => addDays(firstDate, week * 7 + day)));
  const span = `${formatDate(firstDate, 'short')} – ${formatDate(addDays(firstDate, WEEK_COUNT * 7 - 1), 'short')}`;
  const lastDate = dates.at(-1);
  const isLastDateHidden = lastDate !== undefined && lastDate >= addDays(firstDate, WEEK_COUNT * 7);
  const listShortcutDates = (weekCount: number): string[] => listWorkdays(initialDate, weekCount);
  const selectedWeekCount = SHORTCUT_WEEK_COUNTS.find((weekCount) => isEqual(listShortcutDates(weekCount), dates));

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="bodyStrong">{span}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatCount(dates.length, 'day')}
            {isLastDateHidden ? `, until ${formatDate(lastDate, 'short')}` : ' chosen'}
          </Text>
        </View>
        <IconButton
          label="Earlier weeks"
          icon={ChevronLeft}
          onPress={() => setFirstDate(addDays(firstDate, -WEEK_COUNT * 7))}
        />
        <IconButton
          label="Later weeks"
          icon={ChevronRight}
          onPress={() => setFirstDate(addDays(firstDate, WEEK_COUNT * 7))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {range(7).map((day) => (
          <Text key={day} variant="caption" color="textSecondary" isCentered style={styles.weekday}>
            {formatDate(addDays(firstDate, day), 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <DayToggle
              key={date}
              text={formatDate(date, 'dayOfMonth')}
              accessibleName={formatDate(date, 'longDay')}
              isChecked={dates.includes(date)}
              isMuted={date < today}
              onPress={() => onChange(xor(dates, [date]).sort())}
            />
          ))}
        </View>
      ))}
      <View style={styles.shortcuts}>
        <Text variant="secondary" color="textSecondary">
          Or every weekday for
        </Text>
        <SegmentedControl
          label="Every weekday for"
          options={SHORTCUT_WEEK_COUNTS.map((weekCount) => ({
            value: weekCount,
            label: formatCount(weekCount, 'week'),
          }))}
          value={selectedWeekCount ?? 0}
          onChange={(weekCount) => onChange(listShortcutDates(weekCount))}
        />
      </View>
    </View>
  );
}

/** Returns the Mondays to Fridays of `weekCount` weeks from `firstDate`. */
function listWorkdays(firstDate: string, weekCount: number): string[] {
  return range(weekCount * 7)
    .map((dayOffset) => addDays(firstDate, dayOffset))
    .filter((date) => getWeekdayIndex(date) < 5);
}

const styles = StyleSheet.create({
  picker: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.sm },
  weekdays: { marginTop: spacing.sm },
  weekday: { flex: 1 },
  shortcuts: { gap: spacing.xs, padding: spacing.sm },
});
