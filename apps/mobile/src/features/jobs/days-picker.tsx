import { addDays, formatDate, getWeekStart } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { xor } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Text } from '../../ui/text.tsx';
import { DayToggle } from './day-toggle.tsx';

const WEEK_COUNT = 3;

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

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="bodyStrong">{span}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatCount(dates.length, 'day')} chosen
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
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.sm },
  weekdays: { marginTop: spacing.sm },
  weekday: { flex: 1 },
});
