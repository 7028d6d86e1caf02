import { radii, sizes, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Card } from '../lists/card.tsx';
import { createStyles } from '../theme.ts';

const TITLE_WIDTHS = ['70%', '50%', '60%', '45%'] as const;

// Local queries usually finish within a frame or two, and a skeleton that showed at once would only flicker.
const delayedFadeIn = FadeIn.delay(150);

export function Skeleton({ rowCount }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={delayedFadeIn} accessible role="progressbar" aria-label="Loading">
      <Card>
        {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.disc} />
            <View style={styles.bars}>
              <View style={[styles.bar, { width }]} />
              <View style={styles.bar} />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  disc: { width: sizes.tile, height: sizes.tile, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  bars: { flex: 1, gap: spacing.sm },
  bar: { width: '30%', height: 12, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
}));
