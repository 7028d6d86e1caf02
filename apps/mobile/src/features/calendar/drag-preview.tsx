import { formatDayAndTime, formatTime, formatTimeRange, joinDetails } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeOut,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { BlockText, getBlockSize } from './block-text.tsx';
import { getDropOffset, type DragMotion, type DropOffset } from './drag-geometry.ts';
import { getBlockFrame, GUTTER_WIDTH, TOP_PADDING, type GridMetrics } from './grid-layout.ts';
import { getDragOrigin, shiftTimes } from './visit-moves.ts';
import type { VisitSegment } from './visit-segments.ts';

const SNAP_TIMING = { duration: 70 };

// The preview stays over the drop position while the move is saved and the grid updates.
const fadeOut = FadeOut.duration(200);

interface DragPreviewProps {
  segment: VisitSegment;
  dates: string[];
  metrics: GridMetrics;
  motion: SharedValue<DragMotion>;
}

/** The dragged block, drawn over the grid's viewport. It moves on the UI thread, and renders once for each new slot. */
export function DragPreview({ segment, dates, metrics, motion }: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const { feedback } = useServices();
  const { timezone } = useBusiness();
  const [offset, setOffset] = useState<DropOffset>({ dayCount: 0, minuteCount: 0 });
  const origin = getDragOrigin(segment, dates, timezone);
  const frame = getBlockFrame({ item: segment, laneIndex: 0, laneCount: 1 }, metrics);

  const dayCount = useDerivedValue(() => getDropOffset(motion.get(), origin, metrics).dayCount);
  const minuteCount = useDerivedValue(() => getDropOffset(motion.get(), origin, metrics).minuteCount);
  const snapStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming((origin.columnIndex + dayCount.get()) * metrics.columnWidth, SNAP_TIMING) },
      { translateY: withTiming((minuteCount.get() / 60) * metrics.hourHeight, SNAP_TIMING) },
    ],
  }));
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -motion.get().startScrollY - motion.get().scrollDistance }],
  }));

  function showOffset(nextOffset: DropOffset): void {
    feedback.playSelectionHaptic();
    setOffset(nextOffset);
  }
  useAnimatedReaction(
    () => ({ dayCount: dayCount.get(), minuteCount: minuteCount.get() }),
    (current, previous) => {
      const isUnchanged =
        current.dayCount === (previous?.dayCount ?? 0) && current.minuteCount === (previous?.minuteCount ?? 0);
      if (!isUnchanged) scheduleOnRN(showOffset, current);
    },
  );

  const { visit, job } = segment.summary;
  const times = shiftTimes(visit, offset, timezone);
  const scopeNote = job.scheduleType === 'oneoff' ? null : 'this visit only';
  return (
    <Animated.View exiting={fadeOut} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.columns, scrollStyle]}>
        <Animated.View style={[styles.block, frame, snapStyle]}>
          <BlockText
            frame={frame}
            titleColor="onBrand"
            detailColor="onBrand"
            title={getBlockSize(frame) === 'compact' ? formatTime(times.startAt, timezone) : job.title}
            details={[joinDetails(formatTimeRange(times, timezone), scopeNote)]}
          />
        </Animated.View>
      </Animated.View>
      {/* The finger can cover the block's text, and a long block's text can be outside the viewport. */}
      <View testID="drag-banner" style={styles.banner}>
        <Text variant="secondaryStrong" color="onAccent" isNumeric>
          {formatDayAndTime(times.startAt, timezone)}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  columns: { position: 'absolute', top: TOP_PADDING, left: GUTTER_WIDTH },
  block: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.badge,
    backgroundColor: colors.brandSurface,
    boxShadow: '0 8px 16px rgba(0, 0, 0, 0.3)',
  },
  banner: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
