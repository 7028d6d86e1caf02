import { radii, type ColorName } from '@trade-service/theme';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useColors } from '../../ui/theme.ts';

/** A track filled to `fraction`, which is clamped to between 0 and 1. It is decorative, so its row gives the value. */
export function ShareBar({ fraction, color = 'primary' }: { fraction: number; color?: ColorName }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
}));
