import { spacing } from '@trade-service/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { formatPeriod, shiftDate, type PeriodUnit } from './calendar-period.ts';

interface PeriodBarProps {
  unit: PeriodUnit;
  selectedDate: string;
  onSelect: (date: string) => void;
  /** A control left of the arrows, which stay in one position for repeated taps. */
  children: ReactNode;
}

export function PeriodBar({ unit, selectedDate, onSelect, children }: PeriodBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Text
        variant="heading"
        role="heading"
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {formatPeriod(unit, selectedDate)}
      </Text>
      {children}
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        onPress={() => onSelect(shiftDate(selectedDate, unit, -1))}
      />
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        onPress={() => onSelect(shiftDate(selectedDate, unit, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm, marginRight: -spacing.md },
  title: { flex: 1, marginLeft: spacing.xs },
});
