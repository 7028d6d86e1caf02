import { MINUTES_PER_DAY } from '@trade-service/domain';
import { spacing, typography } from '@trade-service/theme';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { getMinuteY, GUTTER_WIDTH } from './grid-layout.ts';
import { formatMinuteOfDay } from './minute-of-day.ts';

const ROW_HEIGHT = 2 * typography.caption.lineHeight;

/** The labelled line of each hour, from midnight to midnight, behind the blocks. */
export function HourLines({ hourHeight }: { hourHeight: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {range(25).map((hour) => (
        <View key={hour} style={[styles.row, { top: getMinuteY(hour * 60, hourHeight) - ROW_HEIGHT / 2 }]}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.label}>
            {formatMinuteOfDay((hour * 60) % MINUTES_PER_DAY)}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT },
  label: { width: GUTTER_WIDTH, paddingRight: spacing.sm, textAlign: 'right' },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
