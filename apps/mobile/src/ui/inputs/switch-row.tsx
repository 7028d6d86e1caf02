import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Row } from '../lists/row.tsx';
import { useColors } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A card row with the platform's switch. A tap on its text also toggles it; a screen reader has the switch alone. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.texts}>
        <Row title={label} subtitle={hint} lineCount={0} />
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.lg}
        trackColor={{ false: colors.switchTrackOff, true: colors.primary }}
        ios_backgroundColor={colors.switchTrackOff}
        thumbColor={colors.onBrand}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  texts: { flex: 1 },
});
