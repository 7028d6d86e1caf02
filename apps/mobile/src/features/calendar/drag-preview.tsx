import { formatDayAndTime, joinDetails } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeOut,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { MAX_FONT_SCALE, textStyles } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import type { BlockLayout } from './block-layout.ts';
import { BlockText } from './block-text.tsx';
import { getDropOffset, type DragMotion, type DropOffset } from './drag-geometry.ts';
import { shiftTimes } from './visit-moves.ts';

const SNAP_TIMING = { duration: 70 };

// The preview stays over the drop position while the move is saved and the view updates.
const fadeOut = FadeOut.duration(200);

interface DragPreviewProps {
  block: BlockLayout;
  motion: SharedValue<DragMotion>;
}

/** The dragged block, drawn over the viewport. Its position and its time are shared values, so it renders only once. */
export function DragPreview({ block: { segment, frame, origin }, motion }: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const { feedback } = useServices();
  const { timezone } = useBusiness();
  const { visit, job, client } = segment.summary;
  const dropTimeText = useSharedValue(formatDayAndTime(visit.startAt, timezone));

  const dayCount = useDerivedValue(() => getDropOffset(motion.get(), origin).dayCount);
  const minuteCount = useDerivedValue(() => getDropOffset(motion.get(), origin).minuteCount);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -motion.get().startScrollY - motion.get().scrollDistance }],
  }));
  const blockStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          origin.axis === 'time'
            ? withTiming((minuteCount.get() / 60) * origin.hourHeight, SNAP_TIMING)
            : motion.get().translationY + motion.get().scrollDistance,
      },
    ],
  }));
  const targetRowStyle = useAnimatedStyle(() => {
    const row = origin.axis === 'date' ? origin.rows[origin.rowIndex + dayCount.get()] : undefined;
    return { top: row?.top ?? 0, height: row?.height ?? 0 };
  });

  function showOffset(offset: DropOffset): void {
    feedback.playSelectionHaptic();
    dropTimeText.set(formatDayAndTime(shiftTimes(visit, offset, timezone).startAt, timezone));
  }
  useAnimatedReaction(
    () => ({ dayCount: dayCount.get(), minuteCount: minuteCount.get() }),
    (current, previous) => {
      const isUnchanged =
        current.dayCount === (previous?.dayCount ?? 0) && current.minuteCount === (previous?.minuteCount ?? 0);
      if (!isUnchanged) scheduleOnRN(showOffset, current);
    },
  );

  return (
    <Animated.View exiting={fadeOut} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
        {origin.axis === 'date' && <Animated.View style={[styles.targetRow, targetRowStyle]} />}
        <Animated.View style={[styles.block, frame, blockStyle]}>
          <BlockText
            frame={frame}
            title={job.title}
            titleColor="onBrand"
            details={[joinDetails(client.name, job.scheduleType !== 'oneoff' && 'this visit only')]}
            detailColor="onBrand"
          />
        </Animated.View>
      </Animated.View>
      {/* The time is outside the block, which the finger can cover and which can extend beyond the viewport. */}
      <View testID="drag-banner" style={styles.banner}>
        <Animated.Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyles.secondaryStrong, styles.bannerText]}>
          {dropTimeText}
        </Animated.Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  targetRow: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.field,
  },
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
  bannerText: { color: colors.onAccent, fontVariant: ['tabular-nums'] },
}));
