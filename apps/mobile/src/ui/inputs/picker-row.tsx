import { addDays, formatDate, formatRelativeDate, joinDetails } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import type { DateTimePickerProps } from '../../services/services.ts';
import { Button } from '../buttons/button.tsx';
import { ValueRow } from '../lists/row.tsx';
import { Sheet, useCloseSheet } from '../overlays/sheet.tsx';
import { Chips } from './chips.tsx';
import type { Option } from './choice.ts';
import { FieldError } from './field.tsx';

interface PickerRowProps extends DateTimePickerProps {
  label: string;
  displayValue: string;
  shortcuts: Option<string>[];
}

/** A card row that opens the platform's date or time picker, below shortcuts that choose in one tap. */
export function PickerRow({ label, displayValue, ...pickerProps }: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow label={label} value={displayValue} onPress={() => setIsOpen(true)} />
      {isOpen && <PickerSheet label={label} onClose={() => setIsOpen(false)} {...pickerProps} />}
    </>
  );
}

export function PickerSheet({
  label,
  onClose,
  ...pickerProps
}: Omit<PickerRowProps, 'displayValue'> & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <PickerContent {...pickerProps} />
    </Sheet>
  );
}

export function getDateShortcuts(today: string, dayOffsets: number[]): Option<string>[] {
  const dates = dayOffsets.map((dayOffset) => addDays(today, dayOffset));
  return dates.map((date) => ({ value: date, label: formatRelativeDate(date, today) }));
}

interface DateRowProps extends Omit<DateTimePickerProps, 'mode'> {
  label: string;
  today: string;
  /** The shortcuts, as days from today. */
  dayOffsets: number[];
  error?: string;
}

export function DateRow({ today, dayOffsets, error, ...props }: DateRowProps): ReactElement {
  return (
    <>
      <PickerRow
        mode="date"
        displayValue={joinDetails(formatRelativeDate(props.value, today), formatDate(props.value, 'day'))}
        shortcuts={getDateShortcuts(today, dayOffsets)}
        {...props}
      />
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}

function PickerContent({
  mode,
  value,
  onChange,
  shortcuts,
}: Omit<PickerRowProps, 'label' | 'displayValue'>): ReactElement {
  const { DateTimePicker } = useServices();
  const closeSheet = useCloseSheet();
  const [pickedValue, setPickedValue] = useState(value);
  const chooseValue = (chosenValue: string): void => closeSheet(() => onChange(chosenValue));
  return (
    <>
      <Chips label="Shortcuts" options={shortcuts} value={pickedValue} onChange={chooseValue} />
      <DateTimePicker mode={mode} value={pickedValue} onChange={setPickedValue} />
      <Button label="Done" onPress={() => chooseValue(pickedValue)} />
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
