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
  /** A control left of the arrows, which stay in one position for repeated taps. With large text the title is above both. */
  children: ReactNode;
}

export function PeriodBar({ unit, selectedDate, onSelect, children }: PeriodBarProps): ReactElement {
  const isStacked = useIsLargeText() && Boolean(children);
  return (
    <View style={[styles.bar, isStacked && styles.wrappingBar]}>
      <Text
        variant="heading"
        role="heading"
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.title, isStacked ? styles.fullWidth : styles.growing]}
      >
        {formatPeriod(unit, selectedDate)}
      </Text>
      <View style={isStacked && styles.stackedControl}>{children}</View>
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
  wrappingBar: { flexWrap: 'wrap', paddingTop: spacing.sm },
  title: { paddingLeft: spacing.xs },
  growing: { flex: 1 },
  fullWidth: { width: '100%' },
  stackedControl: { flexGrow: 1, flexBasis: '50%', alignItems: 'flex-start', marginLeft: -spacing.xs },
});
