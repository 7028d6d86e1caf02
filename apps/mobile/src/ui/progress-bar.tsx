import { radii } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme.ts';

interface ProgressBarProps {
  /** Names the bar for a screen reader. */
  label: string;
  doneCount: number;
  totalCount: number;
}

export function ProgressBar({ label, doneCount, totalCount }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * doneCount) / Math.max(totalCount, 1)}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
}));
