import { spacing } from '@trade-service/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { formatPeriod, shiftDate, type PeriodUnit } from './calendar-period.ts';

interface PeriodBarProps {
  unit: PeriodUnit;
  selectedDate: string;
  onSelect: (date: string) => void;
  /** A control left of the arrows, which stay in one position for repeated taps. With large text it is below them. */
  children: ReactNode;
}

export function PeriodBar({ unit, selectedDate, onSelect, children }: PeriodBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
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
        {!isLargeText && children}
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
      {isLargeText && children && <View style={styles.controlRow}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm, marginRight: -spacing.md },
  controlRow: { alignItems: 'flex-start', marginLeft: -spacing.xs },
  title: { flex: 1, marginLeft: spacing.xs },
});
