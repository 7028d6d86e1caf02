import {
  formatReportPeriod,
  getReportPeriod,
  shiftReportPeriod,
  type ReportPeriod,
  type ReportUnit,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { Text } from '../../ui/text.tsx';

const unitOptions: Option<ReportUnit>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
];

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const today = useToday();
  const anchorDate = period.firstDate <= today && today <= period.lastDate ? today : period.lastDate;
  return (
    <View style={styles.picker}>
      <Chips
        label="Period"
        options={unitOptions}
        value={period.unit}
        onChange={(unit) => onChange(getReportPeriod(unit, anchorDate))}
      />
      <View style={styles.bar}>
        <Text variant="heading" role="heading" aria-live="polite" style={styles.title}>
          {formatReportPeriod(period)}
        </Text>
        <IconButton
          label={`Previous ${period.unit}`}
          icon={ChevronLeft}
          onPress={() => onChange(shiftReportPeriod(period, -1))}
        />
        <IconButton
          label={`Next ${period.unit}`}
          icon={ChevronRight}
          onPress={() => onChange(shiftReportPeriod(period, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginBottom: -spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1, marginLeft: spacing.xs, marginVertical: spacing.sm },
});
