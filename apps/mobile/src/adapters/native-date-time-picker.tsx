import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { spacing } from '@trade-service/theme';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services/services.ts';
import { useColors } from '../ui/theme.ts';

const displays = {
  date: 'inline',
  time: Platform.OS === 'ios' ? 'spinner' : 'clock',
} as const;

/** The picker works in the phone's time zone, so wall-clock values go in and come out in that zone. */
export function NativeDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  // Android rebuilds its picker for each new value, which would return the dial to hours after every touch.
  const [initialValue] = useState(value);
  const shownValue = Platform.OS === 'android' ? initialValue : value;
  // A time is placed on a day with no daylight saving change, where every time exists.
  const localText = mode === 'date' ? `${shownValue}T12:00` : `2001-01-15T${shownValue}`;
  return (
    <DateTimePicker
      mode={mode}
      display={displays[mode]}
      presentation="inline"
      accentColor={colors.primary}
      style={Platform.OS === 'android' && styles.fullWidth}
      value={DateTime.fromISO(localText).toJSDate()}
      onValueChange={(_event, date) =>
        onChange(
          DateTime.fromJSDate(date)
            .setLocale('en-US')
            .toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Material's calendar is 360 dp wide, as are many phones, so it extends over the sheet's padding.
  fullWidth: { marginHorizontal: -spacing.lg },
});
