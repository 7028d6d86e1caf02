import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Row } from '../lists/row.tsx';
import { useColors } from '../theme.ts';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A card row with the platform's switch. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      title={label}
      subtitle={hint}
      lineCount={0}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.switchTrackOff, true: colors.primary }}
          ios_backgroundColor={colors.switchTrackOff}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}
